import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { getLocalDate, MINUTE_MS } from '../domain/dates';

function floorToMinute(instant) {
  return instant - (instant % MINUTE_MS);
}

/**
 * Returns `selectValue(now)`, a primitive, and renders again when a minute tick or a return from
 * the background changes it.
 */
export function useClockValue(selectValue) {
  const { clock, appState } = useServices();
  const subscribeToClock = useCallback(
    listener => {
      const unsubscribeFromTick = clock.subscribeToMinuteTick(listener);
      const unsubscribeFromAppState = appState.subscribeToChange(listener);
      return () => {
        unsubscribeFromTick();
        unsubscribeFromAppState();
      };
    },
    [clock, appState],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    selectValue(clock.getNow()),
  );
}

/** Returns the instant at which the current minute began. */
export function useNow() {
  return useClockValue(floorToMinute);
}

/** Returns the current local date. */
export function useToday() {
  return useClockValue(getLocalDate);
}
