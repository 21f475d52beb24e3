import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { splitIntoChunks } from '../../domain/collections';

/** Equal columns. A short last row fills the width; a child with `flexGrow: 1` fills its row's height. */
export function Grid({ columnCount = 2, largeTextColumnCount = 1, children }) {
  const { isLargeText } = useAppTheme();
  const rows = splitIntoChunks(
    Children.toArray(children),
    isLargeText ? largeTextColumnCount : columnCount,
  );
  return (
    <View style={styles.grid}>
      {rows.map(cells => (
        <View key={cells[0].key} style={styles.row}>
          {cells.map(cell => (
            <View key={cell.key} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
