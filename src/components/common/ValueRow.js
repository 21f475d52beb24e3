import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';

/** A compact line of a table: a `leading` mark, a `label` and its `value`, stacked at large text sizes. */
export function ValueRow({ leading, label, value, valueVariant }) {
  const { isLargeText } = useAppTheme();
  return (
    <View accessible style={!isLargeText && styles.row}>
      {leading}
      <AppText style={!isLargeText && styles.label}>{label}</AppText>
      <AppText variant={valueVariant}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
