import { useServices } from '../../context/ServicesContext';
import { isMedicationCurrent } from '../../domain/medications';
import { formatMedicationSummary } from '../../utils/formatMedication';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { MedicationRow } from './MedicationRow';
import { SupplyMeter } from './SupplyMeter';

export function MedicationGroup({ title, medications, today }) {
  const is24HourClock = useServices().clock.getIs24HourClock();
  if (medications.length === 0) {
    return null;
  }

  function renderRow(medication) {
    const isCurrent = isMedicationCurrent(medication, today);
    return (
      <MedicationRow
        key={medication.id}
        medication={medication}
        subtitle={formatMedicationSummary(medication, today, is24HourClock)}
        canLogUse={isCurrent && medication.scheduleKind === 'asNeeded'}
      >
        {isCurrent && medication.supply && (
          <SupplyMeter medication={medication} today={today} />
        )}
      </MedicationRow>
    );
  }

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{medications.map(renderRow)}</ListCard>
    </>
  );
}
