import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';

const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 26;

/** Ascending bars, filled through the 1-based `level`, that show where a Choice is on its scale. */
export function LevelBars({ level, levelCount, isSelected }) {
  const { colors } = useAppTheme();
  const backgroundColor = isSelected ? colors.onPrimary : colors.primary;
  const heightStep = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / (levelCount - 1);
  return (
    <View style={styles.bars}>
      {Array.from({ length: levelCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= level && styles.emptyBar,
            { backgroundColor, height: MIN_BAR_HEIGHT + index * heightStep },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 7, borderRadius: 3 },
  emptyBar: { opacity: 0.2 },
});
