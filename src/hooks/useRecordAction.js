import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useHaptics } from './useHaptics';

// A hand with a tremor often taps twice within this interval.
const REPEAT_TAP_INTERVAL_MS = 500;

export const SAVE_FAILURE_MESSAGE =
  'Nothing was saved. Your phone may be low on storage. Please try again.';

/**
 * Returns `recordAction({ write, message, undo })` for a one-tap write. It ignores a repeated
 * tap, confirms with a haptic and `message`, offers `undo(result)`, and reports a failure.
 * `write` and `undo` return promises that reject on failure. It resolves to true after a write.
 */
export function useRecordAction(repeatIntervalMs = REPEAT_TAP_INTERVAL_MS) {
  const { clock } = useServices();
  const showSnackbar = useSnackbar();
  const triggerHaptic = useHaptics();
  const lastTap = useRef({ tappedAt: -Infinity, isPending: false });

  function reportFailure() {
    triggerHaptic('warning');
    showSnackbar({ message: SAVE_FAILURE_MESSAGE });
  }

  return async function recordAction({ write, message, undo }) {
    const tappedAt = clock.getNow();
    if (
      lastTap.current.isPending ||
      Math.abs(tappedAt - lastTap.current.tappedAt) < repeatIntervalMs
    ) {
      return false;
    }
    lastTap.current = { tappedAt, isPending: true };
    try {
      const result = await write();
      triggerHaptic('success');
      if (message) {
        showSnackbar({
          message,
          onUndo: undo && (() => undo(result).catch(reportFailure)),
        });
      }
      return true;
    } catch {
      reportFailure();
      return false;
    } finally {
      lastTap.current.isPending = false;
    }
  };
}
