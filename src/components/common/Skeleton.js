import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { Card } from './Card';

/** The outline of `rowCount` list rows, shown while data loads. */
export function Skeleton({ rowCount = 3 }) {
  const fill = { backgroundColor: useAppTheme().tones.neutral.container };
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={styles.card}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.badge, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { width: 48, height: 48, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '80%', height: 14, borderRadius: RADIUS.pill },
  shortLine: { width: '50%' },
});
