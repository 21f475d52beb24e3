import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { Mascot } from '../illustrations/mascot/Mascot';
import { AppText } from './AppText';
import { Card } from './Card';

/** The mascot in `pose` (or `picture`), a title, one sentence, and `children` as the action. */
export function EmptyState({
  pose = 'idle',
  tone = 'green',
  picture,
  title,
  message,
  children,
}) {
  const { tones } = useAppTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        {picture ?? (
          <View
            style={[styles.circle, { backgroundColor: tones[tone].container }]}
          >
            <Mascot pose={pose} size={120} />
          </View>
        )}
      </View>
      {Boolean(title) && (
        <AppText variant="subheading" align="center" isHeading>
          {title}
        </AppText>
      )}
      <AppText align="center">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xl },
  picture: { alignItems: 'center' },
  circle: { padding: SPACING.lg, borderRadius: RADIUS.pill },
});
