import { MINUTE_MS } from '../domain/dates';

/** Calls `listener` at the start of each minute of `getNow`. Returns the unsubscribe function. */
export function subscribeToMinuteTick(getNow, listener) {
  let timeoutId;
  function scheduleTick() {
    timeoutId = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (getNow() % MINUTE_MS),
    );
  }
  scheduleTick();
  return () => clearTimeout(timeoutId);
}
