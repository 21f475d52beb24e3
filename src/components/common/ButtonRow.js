import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';

/** Buttons side by side, sharing spare width by `weights`. One that does not fit wraps. */
export function ButtonRow({ weights = [], children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={child.key}
          style={[styles.cell, { flexGrow: weights[index] ?? 1 }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { maxWidth: '100%' },
});
