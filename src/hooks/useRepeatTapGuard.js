import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';

// A hand with a tremor often taps twice within this interval.
const REPEAT_TAP_INTERVAL_MS = 500;

/** Returns `acceptTap()`, which is false for a tap that closely follows an accepted one. */
export function useRepeatTapGuard(intervalMs = REPEAT_TAP_INTERVAL_MS) {
  const { clock } = useServices();
  const acceptedAtRef = useRef(-Infinity);
  return function acceptTap() {
    const now = clock.getNow();
    if (Math.abs(now - acceptedAtRef.current) < intervalMs) {
      return false;
    }
    acceptedAtRef.current = now;
    return true;
  };
}
