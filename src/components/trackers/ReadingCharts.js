import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { LOW_SPO2_DETAIL } from '../../content/symptoms';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import { formatLowReadings, formatOxygenUse } from '../../utils/formatReading';
import { ChartCard } from '../charts/ChartCard';
import { AppText } from '../common/AppText';
import { ClinicianReminder } from '../common/ClinicianReminder';

function LatestSpo2({ reading }) {
  const formatEntryTime = useEntryTimeFormatter();
  return (
    <View accessible style={styles.latest}>
      <AppText variant="display">{reading.spo2}%</AppText>
      <View style={styles.latestDetails}>
        <AppText variant="secondaryStrong">{formatEntryTime(reading)}</AppText>
        <AppText variant="secondary">{formatOxygenUse(reading)}</AppText>
      </View>
    </View>
  );
}

/** The three charts of `range`, which ends today. A low reading today puts its reminder first. */
export function ReadingCharts({ charts, range }) {
  const today = range.endDate;
  const latestReading = charts.spo2.points.at(-1);
  const lowReadings = charts.spo2.lowPoints;
  const isLowToday = lowReadings.at(-1)?.localDate === today;
  const reminder = lowReadings.length > 0 && (
    <ClinicianReminder
      title={formatLowReadings(lowReadings, today)}
      detail={LOW_SPO2_DETAIL}
    />
  );
  return (
    <>
      {isLowToday && reminder}
      <ChartCard chart={charts.spo2} range={range}>
        {latestReading && <LatestSpo2 reading={latestReading} />}
      </ChartCard>
      {!isLowToday && reminder}
      <ChartCard chart={charts.pulse} range={range} />
      <ChartCard chart={charts.breathlessness} range={range}>
        <AppText variant="secondary">
          From your daily check-ins. 0 is none, 10 is the worst.
        </AppText>
      </ChartCard>
    </>
  );
}

const styles = StyleSheet.create({
  latest: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  latestDetails: { maxWidth: '100%' },
});
