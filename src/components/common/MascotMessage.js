import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { Mascot } from '../illustrations/mascot/Mascot';
import { AppText } from './AppText';
import { Card } from './Card';

/** The mascot with a speech bubble. */
export function MascotMessage({ pose = 'wave', message, children }) {
  const { isLargeText } = useAppTheme();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <Mascot pose={pose} size={92} />
      <Card style={isLargeText ? styles.bubbleBelow : styles.bubbleBeside}>
        <AppText>{message}</AppText>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  bubbleBeside: { flex: 1, borderBottomLeftRadius: SPACING.xs },
  bubbleBelow: { borderTopLeftRadius: SPACING.xs },
});
