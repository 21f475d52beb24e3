import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { getSessionResult } from '../../domain/breathingSession';
import { SESSION_NOT_SAVED_MESSAGE } from '../../hooks/useBreathingSession';
import { useSessionCue } from '../../hooks/useSessionCue';
import { formatSessionResult } from '../../utils/formatBreathing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { RouteButton } from '../help/RouteButton';
import { AnimatedMascot } from '../illustrations/mascot/AnimatedMascot';
import { PlayerFrame } from './PlayerFrame';
import { PlayerHelpButton } from './PlayerHelpButton';

const RESCUE_ADVICE =
  'Still short of breath? Follow your action plan and get help. Tell your clinician if this is new or happens more often.';
const PRACTICE_ADVICE =
  'Rest a moment before you stand up. Contact your clinician if your breathing has changed.';

function getOutcome(plan, { completed }) {
  if (plan.isRescue) {
    return { heading: 'Take your time', pose: 'idle' };
  }
  return completed
    ? { heading: 'Well done', pose: 'cheer' }
    : { heading: 'Session stopped', pose: 'wave' };
}

/** The finish screen. It states what was done and never judges how the user's breathing is. */
export function FinishedSession({ plan, session, onRestart }) {
  const navigation = useNavigation();
  const result = getSessionResult(plan, session.elapsedMs);
  const { heading, pose } = getOutcome(plan, result);
  const resultText = formatSessionResult({
    ...result,
    technique: plan.technique.id,
  });
  const advice = plan.isRescue ? RESCUE_ADVICE : PRACTICE_ADVICE;
  useSessionCue({
    cueId: useIsFocused() ? 'finish' : null,
    text: heading,
    hapticPattern: 'success',
  });

  return (
    <PlayerFrame
      title={plan.technique.title}
      listenText={`${heading}. ${resultText}. ${advice}`}
      footer={
        <ButtonRow weights={[1, 3]}>
          <Button label="Start again" variant="outlined" onPress={onRestart} />
          <Button label="Done" onPress={() => navigation.goBack()} />
        </ButtonRow>
      }
    >
      <View style={styles.summary}>
        <AnimatedMascot pose={pose} size={150} />
        <AppText variant="title" align="center" isHeading>
          {heading}
        </AppText>
        <AppText variant="lead" align="center">
          {resultText}
        </AppText>
      </View>
      <Card>
        <AppText>{advice}</AppText>
        <PlayerHelpButton />
        {plan.isRescue && (
          <RouteButton
            label="Recovery positions"
            routeName="RecoveryPositions"
          />
        )}
      </Card>
      {session.hasSaveFailed && (
        <Notice tone="amber" message={SESSION_NOT_SAVED_MESSAGE} isAlert>
          <Button
            label="Try again"
            variant="surface"
            onPress={session.retrySave}
          />
        </Notice>
      )}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
