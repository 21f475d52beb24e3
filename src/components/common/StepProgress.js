import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';

/** One segment per step, filled through the 1-based `stepNumber`. */
export function StepProgress({ stepNumber, stepCount }) {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor:
                index < stepNumber ? colors.primary : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});
