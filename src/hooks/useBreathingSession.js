import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { createSessionRecord } from '../domain/breathingSession';
import { useSaveBreathingSessionMutation } from '../store/breathingApi';
import { ERROR_ONLY } from '../store/hookOptions';
import { useKeepAwake } from './useKeepAwake';
import { useSessionTimer } from './useSessionTimer';

export const SESSION_NOT_SAVED_MESSAGE =
  'This session was not saved. Your phone may be low on storage.';

/**
 * Runs `plan`, keeps the screen awake, and writes the session's one row each time the timer
 * halts, so a session survives even if the system ends the app in the background.
 */
export function useBreathingSession(plan) {
  const { clock, ids } = useServices();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [saveSession, { isError: hasSaveFailed }] =
    useSaveBreathingSessionMutation(ERROR_ONLY);
  const [id] = useState(() => ids.createId());
  const [startedAt] = useState(() => clock.getNow());
  const isClosingRef = useRef(false);

  const saveProgress = useCallback(
    async elapsedMs => {
      const { error } = await saveSession(
        createSessionRecord({ id, startedAt, plan, elapsedMs }),
      );
      // A failure is not reported on a pause, where the message would cover Get Help.
      if (error && isClosingRef.current) {
        showSnackbar({ message: SESSION_NOT_SAVED_MESSAGE });
      }
    },
    [id, plan, saveSession, showSnackbar, startedAt],
  );
  const timer = useSessionTimer(plan, saveProgress);
  const { status, elapsedMs } = timer;
  useKeepAwake(status === 'running');

  // A running session is saved when its timer unmounts.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        isClosingRef.current = true;
        if (status === 'paused' && hasSaveFailed) {
          saveProgress(elapsedMs);
        }
      }),
    [elapsedMs, hasSaveFailed, navigation, saveProgress, status],
  );

  return { ...timer, hasSaveFailed, retrySave: () => saveProgress(elapsedMs) };
}
