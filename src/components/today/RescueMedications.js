import { getTrailingRange } from '../../domain/dates';
import { isMedicationCurrent } from '../../domain/medications';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import { useToday } from '../../hooks/useNow';
import { useListMedicationsQuery } from '../../store/medicationApi';
import {
  useListUseHistoryQuery,
  useListUsesQuery,
} from '../../store/medicationUseApi';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { MedicationRow } from '../medications/MedicationRow';

function RescueMedicationCard({ medication, today }) {
  const formatEntryTime = useEntryTimeFormatter();
  const { data: todayUses } = useListUsesQuery(getTrailingRange(today, 1));
  const { data: [lastUse] = [] } = useListUseHistoryQuery({
    medicationId: medication.id,
    limit: 1,
  });
  const useCount = todayUses?.filter(
    use => use.medicationId === medication.id,
  ).length;
  const countText =
    useCount === 0
      ? 'No uses logged today'
      : `${formatCount(useCount, 'use')} today`;
  return (
    <ListCard>
      <MedicationRow
        medication={medication}
        subtitle={todayUses ? countText : 'Rescue medication'}
        canLogUse
      >
        {lastUse && (
          <AppText variant="secondary">{`Last: ${formatEntryTime(lastUse)}`}</AppText>
        )}
      </MedicationRow>
    </ListCard>
  );
}

/** A card for each rescue medication, with today's count and one-tap logging. */
export function RescueMedications() {
  const today = useToday();
  const { data: medications = [] } = useListMedicationsQuery();
  return medications
    .filter(
      medication =>
        medication.isRescue && isMedicationCurrent(medication, today),
    )
    .map(medication => (
      <RescueMedicationCard
        key={medication.id}
        medication={medication}
        today={today}
      />
    ));
}
