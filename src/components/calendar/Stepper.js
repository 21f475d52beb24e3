import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

/** A `title` with buttons that call `onStep(-1)` and `onStep(1)`. `unit` is 'day' or 'month'. */
export function Stepper({ title, unit, onStep }) {
  const { isLargeText } = useAppTheme();
  const heading = (
    <AppText
      variant="subheading"
      align="center"
      isHeading
      style={!isLargeText && styles.inlineTitle}
    >
      {title}
    </AppText>
  );
  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          tone="green"
          label={`Previous ${unit}`}
          onPress={() => onStep(-1)}
        />
        {!isLargeText && heading}
        <IconButton
          icon="chevron-right"
          tone="green"
          label={`Next ${unit}`}
          onPress={() => onStep(1)}
        />
      </View>
      {isLargeText && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  inlineTitle: { flex: 1 },
});
