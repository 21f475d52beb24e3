import { getLocalDate, getTrailingRange } from '../../domain/dates';
import {
  excludeDeletedMedications,
  selectTodayDoses,
} from '../../domain/doseGroups';
import { useNow } from '../../hooks/useNow';
import { useListDosesQuery } from '../../store/doseApi';
import { useListMedicationsQuery } from '../../store/medicationApi';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { SectionHeader } from '../common/SectionHeader';
import { DoseGroupList } from '../doses/DoseGroupList';
import { NoMedications } from '../medications/NoMedications';

function DoseSection({ recentDoses, medications, now }) {
  const doses = excludeDeletedMedications(
    selectTodayDoses(recentDoses, now),
    medications,
  );
  const takenCount = doses.filter(dose => dose.status === 'taken').length;
  const hasMedications = medications.some(medication => !medication.archived);
  return (
    <>
      <SectionHeader
        title="Medications"
        detail={doses.length > 0 && `${takenCount} of ${doses.length} taken`}
      />
      {!hasMedications && <NoMedications />}
      {hasMedications && doses.length === 0 && (
        <ListCard>
          <ListRow
            icon="calendar-check-outline"
            title="No doses set for today"
            subtitle="Your full list is in My Medications."
          />
        </ListCard>
      )}
      <DoseGroupList doses={doses} medications={medications} now={now} />
    </>
  );
}

export function TodayDoses() {
  const now = useNow();
  const dosesQuery = useListDosesQuery(getTrailingRange(getLocalDate(now), 2));
  const medicationsQuery = useListMedicationsQuery();
  return (
    <QueryView query={medicationsQuery} skeletonRowCount={2}>
      {medications => (
        <QueryView query={dosesQuery} skeletonRowCount={2}>
          {recentDoses => (
            <DoseSection
              recentDoses={recentDoses}
              medications={medications}
              now={now}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
