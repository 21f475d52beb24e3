import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * The one clock of a breathing session. It starts at once, renders once per count, and pauses when
 * the screen loses focus or the app goes to the background. `status` is 'running', 'paused' or
 * 'ended'. `onHalt(elapsedMs)` must be stable; it runs on every pause, at the end and on unmount.
 */
export function useSessionTimer({ countDurationMs, durationMs }, onHalt) {
  const { clock, appState } = useServices();
  const [status, setStatus] = useState('running');
  const [elapsedMs, setElapsedMs] = useState(0);
  const elapsedMsRef = useRef(0);

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }
    let measuredAt = clock.getNow();
    let timeoutId;

    function measureElapsedTime() {
      const now = clock.getNow();
      // The difference is negative when the phone's clock is set back.
      elapsedMsRef.current += Math.max(0, now - measuredAt);
      measuredAt = now;
      setElapsedMs(elapsedMsRef.current);
    }

    // Each delay is derived from the clock, so late timers never accumulate into drift.
    function scheduleNextCount() {
      const delayMs =
        countDurationMs - (elapsedMsRef.current % countDurationMs);
      timeoutId = setTimeout(handleCount, delayMs);
    }

    function handleCount() {
      measureElapsedTime();
      if (elapsedMsRef.current >= durationMs) {
        setStatus('ended');
      } else {
        scheduleNextCount();
      }
    }

    scheduleNextCount();
    return () => {
      clearTimeout(timeoutId);
      measureElapsedTime();
      onHalt(elapsedMsRef.current);
    };
  }, [clock, countDurationMs, durationMs, onHalt, status]);

  const pauseSession = useCallback(
    () => setStatus(current => (current === 'running' ? 'paused' : current)),
    [],
  );
  useFocusEffect(useCallback(() => pauseSession, [pauseSession]));
  useEffect(
    () =>
      appState.subscribeToChange(() => {
        if (!appState.getIsActive()) {
          pauseSession();
        }
      }),
    [appState, pauseSession],
  );

  return {
    status,
    elapsedMs,
    pauseSession,
    resumeSession: () => setStatus('running'),
    stopSession: () => setStatus('ended'),
  };
}
