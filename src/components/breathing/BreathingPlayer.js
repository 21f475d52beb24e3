import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { useBreathingSession } from '../../hooks/useBreathingSession';
import { Screen } from '../common/Screen';
import { PhaseGuide } from './PhaseGuide';
import { PLAYER_COLORS } from './playerColors';
import { PlayerControls } from './PlayerControls';
import { SessionSummary } from './SessionSummary';
import { SpokenCuesButton } from './SpokenCuesButton';

function Session({ plan, onRestart }) {
  const { Gradient } = useServices();
  const { isLargeText } = useAppTheme();
  const session = useBreathingSession(plan);
  const hasEnded = session.status === 'ended';
  const Content = hasEnded ? SessionSummary : PhaseGuide;
  return (
    <Screen
      title={isLargeText ? null : plan.technique.title}
      exitKind="close"
      action={<SpokenCuesButton />}
      background={
        <Gradient
          colors={PLAYER_COLORS.gradient}
          style={StyleSheet.absoluteFill}
        />
      }
      scrollKey={hasEnded}
      largeTextFooterPosition="pinned"
      footer={
        <PlayerControls
          session={session}
          isRescue={plan.isRescue}
          onRestart={onRestart}
        />
      }
    >
      <Content plan={plan} session={session} />
    </Screen>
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
