import { useState } from 'react';
import {
  createBreathlessnessChart,
  createPulseChart,
  createSpo2Chart,
} from '../../components/charts/trackerCharts';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { HistoryList } from '../../components/trackers/HistoryList';
import { ReadingCharts } from '../../components/trackers/ReadingCharts';
import { ReadingRow } from '../../components/trackers/ReadingRow';
import { LOW_SPO2_DETAIL } from '../../content/symptoms';
import { OXIMETER_GUIDE } from '../../content/trackerGuides';
import { getTrailingRange } from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import {
  useGetChartRecordsQuery,
  useListReadingPagesInfiniteQuery,
} from '../../store/readingApi';
import { formatChartSummary } from '../../utils/formatChart';
import { formatLowReadings } from '../../utils/formatReading';

const DAY_COUNTS = [7, 30];
const RANGE_OPTIONS = DAY_COUNTS.map(value => ({
  value,
  label: `${value} days`,
}));
const EMPTY_MESSAGE =
  'Add your oxygen level, pulse or symptoms to see how they change.';

function createCharts({ readings, checkIns }, range) {
  const isInRange = record => record.localDate >= range.startDate;
  return {
    spo2: createSpo2Chart(readings.filter(isInRange)),
    pulse: createPulseChart(readings.filter(isInRange)),
    breathlessness: createBreathlessnessChart(checkIns.filter(isInRange)),
  };
}

function getListenText(charts, today) {
  const summaries = Object.values(charts).map(
    chart => `${chart.title}. ${formatChartSummary(chart)}`,
  );
  const lowReadings = charts.spo2.lowPoints;
  if (lowReadings.length > 0) {
    summaries.unshift(
      `${formatLowReadings(lowReadings, today)}. Contact your clinician. ${LOW_SPO2_DETAIL}`,
    );
  }
  return summaries.join(' ');
}

/** The Oxygen & Symptom Tracker. One query holds the longest range, so switching reads nothing. */
export function ReadingsScreen({ navigation }) {
  const today = useToday();
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const range = getTrailingRange(today, dayCount);
  const chartQuery = useGetChartRecordsQuery(
    getTrailingRange(today, DAY_COUNTS.at(-1)),
  );
  const historyQuery = useListReadingPagesInfiniteQuery();
  const charts = chartQuery.data && createCharts(chartQuery.data, range);
  const hasReadings = historyQuery.data?.pages[0].entries.length > 0;
  const hasCharts =
    Boolean(charts) && (hasReadings || chartQuery.data.checkIns.length > 0);

  const content = (
    <>
      {!hasReadings && (
        <EmptyState
          pose="chart"
          tone="blue"
          title="No readings yet"
          message={EMPTY_MESSAGE}
        />
      )}
      {hasCharts && (
        <>
          <SegmentedControl
            label="Days shown"
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
          <ReadingCharts charts={charts} range={range} />
        </>
      )}
      <ListCard>
        <ListRow
          icon="lightbulb-on-outline"
          tone="amber"
          title={OXIMETER_GUIDE.title}
          subtitle="Tips for your oximeter"
          onPress={() => navigation.navigate('OximeterGuide')}
        />
      </ListCard>
      {hasReadings && <HistoryList query={historyQuery} Row={ReadingRow} />}
    </>
  );

  return (
    <Screen
      title="Oxygen & Symptoms"
      listenText={hasCharts ? getListenText(charts, today) : EMPTY_MESSAGE}
      largeTextFooterPosition="start"
      footer={
        <Button
          label="Add reading"
          icon="plus"
          onPress={() => navigation.navigate('ReadingForm')}
        />
      }
    >
      <QueryView query={chartQuery}>
        {() => <QueryView query={historyQuery}>{() => content}</QueryView>}
      </QueryView>
    </Screen>
  );
}
