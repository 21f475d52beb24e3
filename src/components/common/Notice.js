import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const TONE_ICONS = {
  amber: 'alert',
  red: 'alert-octagon',
  green: 'check-circle',
};

/** A tinted message, with `children` as its actions. Screen readers announce it when `isAlert`. */
export function Notice({
  tone = 'blue',
  icon,
  title,
  message,
  isAlert = false,
  children,
}) {
  const { tones, isLargeText } = useAppTheme();
  const { content } = tones[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Card tone={tone} role={isAlert ? 'alert' : undefined}>
      <View style={[styles.body, !isLargeText && styles.row]}>
        <Icon
          name={icon ?? TONE_ICONS[tone] ?? 'information'}
          size={28}
          color={content}
        />
        <View style={styles.text}>
          {Boolean(title) && (
            <AppText variant="bodyStrong" color={content}>
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText color={content}>{message}</AppText>}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: 2 },
});
