import { useCallback, useRef } from 'react';
import { useSnackbar } from '../context/SnackbarContext';
import { useHaptics } from './useHaptics';
import { useRepeatTapGuard } from './useRepeatTapGuard';

export const SAVE_FAILURE_MESSAGE =
  'Nothing was saved. Your phone may be low on storage. Please try again.';

/**
 * Returns `recordAction({ write, message, undo })` for a one-tap write. It ignores a repeated
 * tap, confirms with a haptic and `message`, offers `undo(result)`, and reports a failure.
 * `write` and `undo` return promises that reject on failure. It resolves to true after a write.
 */
export function useRecordAction() {
  const acceptTap = useRepeatTapGuard();
  const showSnackbar = useSnackbar();
  const triggerHaptic = useHaptics();
  const isPendingRef = useRef(false);

  return useCallback(
    async ({ write, message, undo }) => {
      function reportFailure() {
        triggerHaptic('warning');
        showSnackbar({ message: SAVE_FAILURE_MESSAGE });
      }

      if (isPendingRef.current || !acceptTap()) {
        return false;
      }
      isPendingRef.current = true;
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
        isPendingRef.current = false;
      }
    },
    [acceptTap, showSnackbar, triggerHaptic],
  );
}
