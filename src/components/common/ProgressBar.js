import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { RADIUS } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';

/** `progress` is from 0 to 1. The bar is decorative: text beside it must state the value. */
export function ProgressBar({ progress, color, style }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.bar, style]}>
      <PaperProgressBar
        animatedValue={progress}
        color={color}
        style={[styles.bar, { backgroundColor: colors.divider }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADIUS.pill },
});
