import { useCallback, useRef } from 'react';
import { useServices } from '../context/ServicesContext';

// A hand with a tremor often taps twice within this interval.
export const REPEAT_TAP_INTERVAL_MS = 500;

/** Returns `acceptTap()`, which is false for a tap that closely follows an accepted one. */
export function useRepeatTapGuard() {
  const { clock } = useServices();
  const acceptedAtRef = useRef(-Infinity);
  return useCallback(() => {
    const now = clock.getNow();
    if (Math.abs(now - acceptedAtRef.current) < REPEAT_TAP_INTERVAL_MS) {
      return false;
    }
    acceptedAtRef.current = now;
    return true;
  }, [clock]);
}
