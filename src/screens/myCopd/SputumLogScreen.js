import { Button } from '../../components/common/Button';
import { ClinicianReminder } from '../../components/common/ClinicianReminder';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { HistoryList } from '../../components/trackers/HistoryList';
import { SputumColorStrip } from '../../components/trackers/SputumColorStrip';
import { SputumRow } from '../../components/trackers/SputumRow';
import { getTrailingRange } from '../../domain/dates';
import { findRecentBloodEntry } from '../../domain/sputum';
import { useColorFinding } from '../../hooks/useColorFinding';
import { useToday } from '../../hooks/useNow';
import {
  useListSputumEntriesQuery,
  useListSputumPagesInfiniteQuery,
} from '../../store/sputumApi';
import { formatDate, formatRelativeDate } from '../../utils/formatDate';
import { formatSputumEntry } from '../../utils/formatSputum';

const STRIP_DAY_COUNT = 30;
const EMPTY_MESSAGE =
  'Sputum is the mucus you cough up. Log it to notice changes early.';
const BLOOD_DETAIL =
  'If you are coughing up blood now, call your emergency number.';

/** Returns the props of each ClinicianReminder that the log shows. */
function useReminders(recentEntries, latestEntry, today) {
  const colorTitle = useColorFinding(latestEntry);
  const bloodEntry = latestEntry?.blood
    ? latestEntry
    : findRecentBloodEntry(recentEntries, today);
  return [
    bloodEntry && {
      tone: 'red',
      title: `Blood in your mucus on ${formatDate(bloodEntry.localDate, today)}`,
      detail: BLOOD_DETAIL,
    },
    colorTitle && { title: colorTitle },
  ].filter(Boolean);
}

function getListenText(reminders, latestEntry, today) {
  return [
    ...reminders.map(
      ({ title, detail = '' }) => `${title}. Contact your clinician. ${detail}`,
    ),
    `Your last entry. ${formatRelativeDate(latestEntry.localDate, today)}: ${formatSputumEntry(latestEntry)}.`,
  ].join(' ');
}

/** The Sputum Log: its clinician reminders, a color strip and the history. */
export function SputumLogScreen({ navigation }) {
  const today = useToday();
  const range = getTrailingRange(today, STRIP_DAY_COUNT);
  const rangeQuery = useListSputumEntriesQuery(range);
  const historyQuery = useListSputumPagesInfiniteQuery();
  const latestEntry = historyQuery.data?.pages[0].entries[0];
  const reminders = useReminders(rangeQuery.data ?? [], latestEntry, today);

  function renderContent() {
    if (!latestEntry) {
      return (
        <EmptyState
          pose="chart"
          tone="amber"
          title="No entries yet"
          message={EMPTY_MESSAGE}
        />
      );
    }
    return (
      <>
        {reminders.map(reminder => (
          <ClinicianReminder key={reminder.title} {...reminder} />
        ))}
        <QueryView query={rangeQuery}>
          {entries => <SputumColorStrip entries={entries} range={range} />}
        </QueryView>
        <HistoryList query={historyQuery} Row={SputumRow} />
      </>
    );
  }

  return (
    <Screen
      title="Sputum Log"
      listenText={
        latestEntry
          ? getListenText(reminders, latestEntry, today)
          : EMPTY_MESSAGE
      }
      largeTextFooterPosition="start"
      footer={
        <Button
          label="Log mucus"
          icon="plus"
          onPress={() => navigation.navigate('SputumForm')}
        />
      }
    >
      <QueryView query={historyQuery}>{renderContent}</QueryView>
    </Screen>
  );
}
