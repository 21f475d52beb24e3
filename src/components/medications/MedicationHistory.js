import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { sortBy } from '../../domain/collections';
import { getLocalDate } from '../../domain/dates';
import { getDoseStatus } from '../../domain/doseStatus';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import { useNow } from '../../hooks/useNow';
import { useListDoseHistoryQuery } from '../../store/doseApi';
import { useListUseHistoryQuery } from '../../store/medicationUseApi';
import { formatDoseStatus } from '../../utils/formatDose';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { SectionHeader } from '../common/SectionHeader';
import { DOSE_STATUS_MARKS } from '../doses/DoseStatusLabel';

const PAGE_SIZE = 7;

function HistoryRow({ entry, status, statusText, onPress }) {
  const formatEntryTime = useEntryTimeFormatter();
  return (
    <ListRow
      {...DOSE_STATUS_MARKS[status]}
      title={formatEntryTime(entry)}
      subtitle={[statusText, entry.doseText].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

/** A medication's doses and as-needed uses, newest first. Each opens its correction form. */
export function MedicationHistory({ medicationId, isHiddenWhenEmpty }) {
  const navigation = useNavigation();
  const is24HourClock = useServices().clock.getIs24HourClock();
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const page = { medicationId, limit: visibleCount + 1 };
  const dosesQuery = useListDoseHistoryQuery({
    ...page,
    endDate: getLocalDate(now),
  });
  const usesQuery = useListUseHistoryQuery(page);

  function renderEntry(entry) {
    return 'takenAt' in entry ? (
      <HistoryRow
        key={entry.id}
        entry={entry}
        status="taken"
        statusText="Used"
        onPress={() =>
          navigation.navigate('MedicationUseForm', { useId: entry.id })
        }
      />
    ) : (
      <HistoryRow
        key={entry.id}
        entry={entry}
        status={getDoseStatus(entry, now)}
        statusText={formatDoseStatus(entry, now, is24HourClock)}
        onPress={() => navigation.navigate('DoseForm', { doseIds: [entry.id] })}
      />
    );
  }

  function renderHistory(doses, uses) {
    const entries = sortBy(
      [...doses, ...uses],
      entry => entry.localDate + entry.localTime,
    ).reverse();
    if (entries.length === 0 && isHiddenWhenEmpty) {
      return null;
    }
    return (
      <>
        <SectionHeader
          title="Dose history"
          detail={entries.length > 0 && 'Tap one to correct it'}
        />
        <ListCard>
          {entries.length === 0 && (
            <ListRow
              icon="history"
              tone="neutral"
              title="Nothing here yet"
              subtitle="Each dose will be listed here."
            />
          )}
          {entries.slice(0, visibleCount).map(renderEntry)}
        </ListCard>
        {entries.length > visibleCount && (
          <Button
            label="Show earlier doses"
            variant="text"
            onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return (
    <QueryView query={dosesQuery}>
      {doses => (
        <QueryView query={usesQuery}>
          {uses => renderHistory(doses, uses)}
        </QueryView>
      )}
    </QueryView>
  );
}
