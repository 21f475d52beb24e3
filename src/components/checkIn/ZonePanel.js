import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { EmergencyCallButton } from '../help/CallButtons';
import { ZoneHeading } from './ZoneHeading';
import { ZONE_BADGES } from './ZoneMark';

const MAX_HEADING_SCALE = 1.25;

/**
 * The lead panel of a check-in result and of Get Help. The red panel has the emergency call, which
 * precedes `message` at large text sizes so that it stays on the first screenful.
 */
export function ZonePanel({ zone, title, message }) {
  const { colors, tones, isLargeText } = useAppTheme();
  const isRed = zone === 'red';
  const { content, container } = isRed
    ? { content: colors.onError, container: colors.error }
    : tones[ZONE_BADGES[zone].tone];
  const callButton = isRed && (
    <EmergencyCallButton variant="dangerSurface" style={styles.callButton} />
  );
  return (
    <View style={[styles.panel, { backgroundColor: container }]}>
      <ThemeScope maxTextScale={MAX_HEADING_SCALE}>
        <ZoneHeading
          zone={zone}
          title={title}
          variant="heading"
          color={isRed ? content : undefined}
        />
      </ThemeScope>
      {isLargeText && callButton}
      <AppText color={content}>{message}</AppText>
      {!isLargeText && callButton}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  callButton: { minHeight: 64 },
});
