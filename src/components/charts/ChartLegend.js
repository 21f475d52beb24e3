import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { AppText } from '../common/AppText';

/** Each item is `{ label, marker }`, where `marker` is an element. */
export function ChartLegend({ items }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, marker }) => (
        <View key={label} style={styles.item}>
          {marker}
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  item: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
