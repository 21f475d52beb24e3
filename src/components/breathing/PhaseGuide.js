import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { getSessionPosition } from '../../domain/breathingSession';
import { usePacerMotion } from '../../hooks/usePacerMotion';
import { usePlayerLayout } from '../../hooks/usePlayerLayout';
import { useSessionCue } from '../../hooks/useSessionCue';
import { listProgressLabels } from '../../utils/formatBreathing';
import { AppText } from '../common/AppText';
import { Pacer } from './Pacer';
import { PLAYER_COLORS } from './playerColors';

const HAPTIC_PATTERNS = {
  inhale: 'inhale',
  exhale: 'exhale',
  rest: 'selection',
};
const PAUSED_TEXT = {
  instruction: 'Paused',
  detail: 'Resume when you are ready',
};

/** The running or paused session. Text, picture, voice and haptics all follow one position. */
export function PhaseGuide({ plan, session: { status, elapsedMs } }) {
  const { isLargeText } = useAppTheme();
  const layout = usePlayerLayout();
  const isRunning = status === 'running';
  const position = getSessionPosition(plan, elapsedMs);
  const motion = usePacerMotion({ position, elapsedMs, isRunning });
  useSessionCue({
    cueId: isRunning ? position.phaseStartMs : null,
    text: position.phase.cue,
    hapticPattern: HAPTIC_PATTERNS[position.phase.kind],
  });

  const { countsSteps } = plan.technique;
  const { instruction, detail } = isRunning ? position.phase : PAUSED_TEXT;
  const detailText = (
    <AppText
      variant={layout.detailVariant}
      align="center"
      style={{ minHeight: layout.detailMinHeight }}
    >
      {detail}
    </AppText>
  );

  return (
    <View style={styles.guide}>
      <View>
        <AppText
          variant={layout.instructionVariant}
          align="center"
          isHeading
          testID="player-instruction"
        >
          {instruction}
        </AppText>
        {!isLargeText && detailText}
      </View>
      <View style={[styles.pacerGroup, layout.isCountBeside && styles.row]}>
        {layout.isCountBeside && !isLargeText && <View style={styles.side} />}
        <Pacer
          size={layout.pacerSize}
          position={position}
          motion={motion}
          countsSteps={countsSteps}
        />
        <AppText
          variant={layout.countVariant}
          align="center"
          testID="player-count"
          style={layout.isCountBeside && styles.side}
        >
          {countsSteps && !layout.isCountBeside
            ? `Step ${position.countNumber}`
            : position.countNumber}
        </AppText>
      </View>
      {isLargeText && detailText}
      <AppText
        variant="bodyStrong"
        color={PLAYER_COLORS.progressText}
        align="center"
      >
        {listProgressLabels(plan, position).join(isLargeText ? '\n' : ' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  pacerGroup: { alignItems: 'center', gap: SPACING.sm },
  row: { flexDirection: 'row', gap: 0 },
  side: { flex: 1 },
});
