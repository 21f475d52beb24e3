import { subscribeToMinuteTick } from '../../src/utils/subscribeToMinuteTick';
import { createEmitter } from './createEmitter';

/** A clock that starts at `initialNow`, runs with the JavaScript timers, and jumps on `setNow`. */
export function createFakeClock(initialNow, { is24HourClock = false } = {}) {
  const jumps = createEmitter();
  let offsetMs = initialNow - Date.now();
  const getNow = () => Date.now() + offsetMs;
  return {
    getNow,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getIs24HourClock: () => is24HourClock,
    subscribeToMinuteTick(listener) {
      const unsubscribeFromTicks = subscribeToMinuteTick(getNow, listener);
      const unsubscribeFromJumps = jumps.addListener(listener);
      return () => {
        unsubscribeFromTicks();
        unsubscribeFromJumps();
      };
    },

    setNow(now) {
      offsetMs = now - Date.now();
      return jumps.emitEvent();
    },
  };
}
