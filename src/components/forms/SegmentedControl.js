import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Switches between views of the same data. Each option is `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors, isLargeText } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isLargeText && styles.row,
        { backgroundColor: colors.divider },
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.rowSegment,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              variant="bodyStrong"
              align="center"
              color={isSelected ? colors.onPrimary : colors.text}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { gap: SPACING.sm, padding: SPACING.xs, borderRadius: RADIUS.card },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  rowSegment: { flex: 1 },
});
