import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { ZONE_LABELS } from '../../content/checkIn';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { ZONE_BADGES, ZoneMark } from './ZoneMark';

/** The zone's mark beside its name, or beside `title`. `color` replaces the zone's colors. */
export function ZoneHeading({
  zone,
  title = ZONE_LABELS[zone],
  variant = 'subheading',
  color,
}) {
  const { tones } = useAppTheme();
  return (
    <View style={styles.row}>
      <ZoneMark
        zone={zone}
        size={variant === 'heading' ? 38 : 30}
        color={color}
      />
      <AppText
        variant={variant}
        color={color ?? tones[ZONE_BADGES[zone].tone].content}
        isHeading
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
