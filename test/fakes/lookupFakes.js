/** Fakes of what the lookups depend on. In each, the members after the blank line are for tests. */
import { createEmitter } from './createEmitter';

export function createFakeNetwork(isInitiallyOnline = true) {
  const changes = createEmitter();
  let isOnline = isInitiallyOnline;
  return {
    /** True while the state is unknown. */
    getIsOnline: () => isOnline,
    subscribeToChange: changes.addListener,

    setIsOnline(value) {
      isOnline = value;
      return changes.emitEvent();
    },
  };
}

/** `status` is 'granted', 'denied' or 'unavailable'. */
export function createFakeLocation(initialStatus = 'granted') {
  let status = initialStatus;
  let coordinates = { latitude: 42.353612, longitude: -71.132245 };
  return {
    /** Shows the system prompt, and resolves to true when location is allowed. */
    requestPermission: async () => status !== 'denied',
    /** Never prompts and never rejects. */
    getPosition: async () =>
      status === 'granted' ? { status, ...coordinates } : { status },

    setStatus(value) {
      status = value;
    },
    setCoordinates(value) {
      coordinates = value;
    },
  };
}
