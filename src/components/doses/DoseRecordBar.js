import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { DoseStatusLabel } from './DoseStatusLabel';

/**
 * A recorded dose's status, with `children` as its action. As one row, it is as tall as the buttons
 * that it replaces, so that the next dose does not move under the finger.
 */
export function DoseRecordBar({ status, text, children }) {
  const { colors, tones, isLargeText } = useAppTheme();
  const backgroundColor =
    status === 'taken' ? tones.green.container : colors.background;
  return (
    <View style={[styles.bar, !isLargeText && styles.row, { backgroundColor }]}>
      <View style={isLargeText ? styles.stackedStatus : styles.inlineStatus}>
        <DoseStatusLabel status={status} text={text} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  inlineStatus: { flex: 1, paddingLeft: SPACING.lg },
  stackedStatus: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
