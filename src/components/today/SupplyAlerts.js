import { isMedicationCurrent } from '../../domain/medications';
import { isDiscardDateReached, isSupplyLow } from '../../domain/supply';
import { useToday } from '../../hooks/useNow';
import { DATA_ONLY } from '../../store/hookOptions';
import { useListMedicationsQuery } from '../../store/medicationApi';
import { ListCard } from '../common/Card';
import { MedicationRow } from '../medications/MedicationRow';
import { SupplyMeter } from '../medications/SupplyMeter';

/** Lists the medications that run low or have reached their discard date. */
export function SupplyAlerts() {
  const today = useToday();
  const { data: medications = [] } = useListMedicationsQuery(
    undefined,
    DATA_ONLY,
  );
  return medications
    .filter(
      medication =>
        isMedicationCurrent(medication, today) &&
        (isSupplyLow(medication, today) ||
          isDiscardDateReached(medication, today)),
    )
    .map(medication => (
      <ListCard key={medication.id}>
        <MedicationRow medication={medication} subtitle="Time to get a refill">
          <SupplyMeter medication={medication} today={today} />
        </MedicationRow>
      </ListCard>
    ));
}
