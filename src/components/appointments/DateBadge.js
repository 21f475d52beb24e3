import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';

/** A decorative calendar page. Text beside it must state the date. */
export function DateBadge({ localDate }) {
  const { colors, tones } = useAppTheme();
  const { content, container } = tones.violet;
  const date = dayjs(localDate);
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: container }]}>
      <AppText
        variant="secondaryStrong"
        align="center"
        color={colors.surface}
        style={[styles.month, { backgroundColor: content }]}
      >
        {date.format('MMM')}
      </AppText>
      <AppText
        variant="title"
        align="center"
        color={content}
        style={styles.day}
      >
        {date.format('D')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 68, borderRadius: RADIUS.control, overflow: 'hidden' },
  month: { paddingVertical: 2 },
  day: { padding: SPACING.sm },
});
