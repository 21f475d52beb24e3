import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { ZoneHeading } from '../checkIn/ZoneHeading';
import { ZONE_BADGES } from '../checkIn/ZoneMark';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { PlanText } from './PlanText';

/** One zone of `plan`, which can be null. `isCurrent` marks the zone of today's check-in. */
export function ZoneCard({ plan, zone, isCurrent = false, textVariant }) {
  const { content, container } = useAppTheme().tones[ZONE_BADGES[zone].tone];
  const { signs, steps } = plan?.zones[zone] ?? {};
  return (
    <Card style={styles.card}>
      <View style={[styles.header, { backgroundColor: container }]}>
        <ZoneHeading zone={zone} />
        {isCurrent && (
          <AppText variant="secondaryStrong" color={content}>
            Today’s check-in
          </AppText>
        )}
      </View>
      <View style={styles.body}>
        <AppText variant="bodyStrong">My signs</AppText>
        <PlanText text={signs} variant={textVariant} />
        <Divider style={styles.divider} />
        <AppText variant="bodyStrong">My steps</AppText>
        <PlanText text={steps} variant={textVariant} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  body: { gap: SPACING.sm, padding: SPACING.lg },
  divider: { marginVertical: SPACING.xs },
});
