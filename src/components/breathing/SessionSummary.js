import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { FINISH_MESSAGES } from '../../content/techniques/finishMessages';
import { useAppTheme } from '../../context/ThemeContext';
import { getSessionResult } from '../../domain/breathingSession';
import { SESSION_NOT_SAVED_MESSAGE } from '../../hooks/useBreathingSession';
import { usePlayerLayout } from '../../hooks/usePlayerLayout';
import { useSessionCue } from '../../hooks/useSessionCue';
import { formatSessionResult } from '../../utils/formatBreathing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { AnimatedMascot } from '../illustrations/mascot/AnimatedMascot';
import { PLAYER_COLORS } from './playerColors';

const MASCOT_SIZE_RATIO = 0.54;

function getFinishMessage(plan, { completed }) {
  if (plan.isRescue) {
    return FINISH_MESSAGES.rescue;
  }
  return completed ? FINISH_MESSAGES.completed : FINISH_MESSAGES.stopped;
}

/** The content of the finish screen. */
export function SessionSummary({ plan, session }) {
  const { isLargeText } = useAppTheme();
  const { pacerSize } = usePlayerLayout();
  const result = getSessionResult(plan, session.elapsedMs);
  const { pose, heading, advice } = getFinishMessage(plan, result);
  useSessionCue({
    cueId: useIsFocused() ? 'finish' : null,
    text: `${heading}\n${advice}`,
    hapticPattern: 'success',
  });

  return (
    <>
      <View style={styles.summary}>
        {!isLargeText && (
          <View style={styles.mascot}>
            <AnimatedMascot pose={pose} size={pacerSize * MASCOT_SIZE_RATIO} />
          </View>
        )}
        <AppText variant="heading" align="center" isHeading>
          {heading}
        </AppText>
        <AppText align="center">{advice}</AppText>
        <AppText
          variant="bodyStrong"
          color={PLAYER_COLORS.progressText}
          align="center"
        >
          {formatSessionResult({ ...result, technique: plan.technique.id })}
        </AppText>
      </View>
      {session.hasSaveFailed && (
        <Notice tone="amber" message={SESSION_NOT_SAVED_MESSAGE} isAlert>
          <Button
            label="Save again"
            variant="surface"
            onPress={session.retrySave}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  mascot: {
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: PLAYER_COLORS.petal,
  },
});
