import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { usePacerMotion } from '../../hooks/usePacerMotion';
import { usePlayerLayout } from '../../hooks/usePlayerLayout';
import { formatSessionProgress } from '../../utils/formatBreathing';
import { AppText } from '../common/AppText';
import { Pacer } from './Pacer';
import { PLAYER_COLORS } from './playerColors';

const PAUSED_TEXT = {
  instruction: 'Paused',
  detail: 'Resume when you are ready',
};

/** The instruction, the pacer, the count and the session's progress. */
export function PhaseGuide({ plan, position, elapsedMs, isRunning }) {
  const { isLargeText } = useAppTheme();
  const layout = usePlayerLayout();
  const motion = usePacerMotion({ position, elapsedMs, isRunning });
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
        {formatSessionProgress(plan, position)}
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
