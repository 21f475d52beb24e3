import { useState } from 'react';
import { ThemeScope } from '../../context/ThemeContext';
import { useBreathingSession } from '../../hooks/useBreathingSession';
import { ActiveSession } from './ActiveSession';
import { FinishedSession } from './FinishedSession';

function Session({ plan, onRestart }) {
  const session = useBreathingSession(plan);
  return session.status === 'ended' ? (
    <FinishedSession plan={plan} session={session} onRestart={onRestart} />
  ) : (
    <ActiveSession plan={plan} session={session} />
  );
}

/** Plays `plan` at once, then shows the finish screen. `plan` must keep its identity between renders. */
export function BreathingPlayer({ plan }) {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <ThemeScope colorScheme="dark">
      <Session
        key={restartCount}
        plan={plan}
        onRestart={() => setRestartCount(restartCount + 1)}
      />
    </ThemeScope>
  );
}
