import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext';

const SECOND_MS = 1000;
const POLL_INTERVAL_MS = 100;

/**
 * Counts down on request, then calls `onFinish`. `status` is 'idle', 'running' or 'finished'.
 * The remaining time comes from the clock, so time in the background counts.
 */
export function useCountdown(durationSeconds, onFinish) {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(null);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const startedStatus = remainingSeconds > 0 ? 'running' : 'finished';
  const status = startedAt === null ? 'idle' : startedStatus;
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }
    const intervalId = setInterval(() => {
      const elapsedMs = Math.max(clock.getNow() - startedAt, 0);
      setElapsedSeconds(Math.floor(elapsedMs / SECOND_MS));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, startedAt, status]);

  useEffect(() => {
    if (status === 'finished') {
      handleFinish();
    }
  }, [status]);

  function resetCountdown(nextStartedAt) {
    setStartedAt(nextStartedAt);
    setElapsedSeconds(0);
  }

  return {
    status,
    remainingSeconds,
    startCountdown: () => resetCountdown(clock.getNow()),
    stopCountdown: () => resetCountdown(null),
  };
}
