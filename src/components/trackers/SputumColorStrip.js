import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { SPUTUM_COLOR_LABELS, SPUTUM_SWATCHES } from '../../content/sputum';
import { useAppTheme } from '../../context/ThemeContext';
import { groupBy } from '../../domain/collections';
import { listDates } from '../../domain/dates';
import { SPUTUM_COLORS } from '../../domain/sputum';
import { formatSputumEntry } from '../../utils/formatSputum';
import { formatCount } from '../../utils/formatText';
import { ChartLegend } from '../charts/ChartLegend';
import { ChartValues } from '../charts/ChartValues';
import { DateAxis } from '../charts/DateAxis';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SputumSwatch } from './SputumSwatch';

const MARKER_SIZE = 18;

function BloodMarker() {
  return (
    <Icon name="water" size={MARKER_SIZE} color={useAppTheme().colors.error} />
  );
}

function DayBar({ entries = [] }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.day}>
      {entries.some(entry => entry.blood) && (
        <View style={styles.bloodMarker}>
          <BloodMarker />
        </View>
      )}
      {entries.length === 0 ? (
        <View style={[styles.dot, { backgroundColor: colors.outline }]} />
      ) : (
        <View style={[styles.bar, { borderColor: colors.outline }]}>
          {entries.map(({ id, color }) => (
            <View
              key={id}
              style={[
                styles.segment,
                { backgroundColor: SPUTUM_SWATCHES[color] },
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function listLegendItems(entries) {
  const countDays = isMatch =>
    new Set(entries.filter(isMatch).map(entry => entry.localDate)).size;
  return [
    ...SPUTUM_COLORS.map(color => ({
      name: SPUTUM_COLOR_LABELS[color],
      dayCount: countDays(entry => entry.color === color),
      marker: <SputumSwatch color={color} size={MARKER_SIZE} />,
    })),
    {
      name: 'Blood',
      dayCount: countDays(entry => entry.blood),
      marker: <BloodMarker />,
    },
  ]
    .filter(({ dayCount }) => dayCount > 0)
    .map(({ name, dayCount, marker }) => ({
      label: `${name}: ${formatCount(dayCount, 'day')}`,
      marker,
    }));
}

/** One bar for each day of `range`, divided among the colors of that day's `entries`. */
export function SputumColorStrip({ entries, range }) {
  const dates = listDates(range);
  const entriesByDate = groupBy(entries, entry => entry.localDate);
  return (
    <Card>
      <View>
        <AppText variant="subheading" isHeading>
          Mucus color
        </AppText>
        <AppText variant="secondary">
          Recorded on {entriesByDate.size} of the last {dates.length} days.
        </AppText>
      </View>
      <View accessible role="img" aria-label="Mucus color chart">
        <View style={styles.strip}>
          {dates.map(localDate => (
            <DayBar key={localDate} entries={entriesByDate.get(localDate)} />
          ))}
        </View>
        <DateAxis range={range} />
      </View>
      {entries.length > 0 && (
        <>
          <ChartLegend items={listLegendItems(entries)} />
          <ChartValues
            title="Mucus color"
            points={entries}
            range={range}
            formatPoint={formatSputumEntry}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 56,
    flexDirection: 'row',
    gap: 1,
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
  },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bloodMarker: { position: 'absolute', top: -MARKER_SIZE, width: MARKER_SIZE },
  dot: { width: 3, height: 3, borderRadius: RADIUS.pill },
  bar: {
    flex: 1,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: SPACING.xs,
  },
  segment: { flex: 1 },
});
