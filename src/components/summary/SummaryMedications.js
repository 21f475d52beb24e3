import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import { formatRegimen, formatUsage } from '../../utils/summary/formatOverview';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { MedicationBadge } from '../medications/MedicationBadge';
import { SummarySection } from './SummarySection';

function DoseCounts({ takenCount, skippedCount, missedCount, totalCount }) {
  return (
    <>
      <ProgressBar progress={takenCount / totalCount} style={styles.bar} />
      <AppText variant="secondaryStrong">{`Taken ${takenCount} of ${totalCount}`}</AppText>
      <AppText variant="secondary">{`Skipped ${skippedCount}, missed ${missedCount}`}</AppText>
    </>
  );
}

function MedicationRow({ row, summary }) {
  const { name, type, isRescue } = row.medication;
  const usageText = formatUsage(row);
  return (
    <ListRow
      leading={<MedicationBadge type={type} isRescue={isRescue} />}
      title={name}
      subtitle={formatRegimen(row, summary)}
      accessible
    >
      {row.doseCounts && <DoseCounts {...row.doseCounts} />}
      {usageText && <AppText variant="secondaryStrong">{usageText}</AppText>}
    </ListRow>
  );
}

export function SummaryMedications({ summary }) {
  const rows = summary.medicationRows;
  return (
    <SummarySection title="Medications" isEmpty={rows.length === 0}>
      <ListCard>
        {rows.map(row => (
          <MedicationRow key={row.medication.id} row={row} summary={summary} />
        ))}
      </ListCard>
    </SummarySection>
  );
}

const styles = StyleSheet.create({ bar: { marginVertical: SPACING.xs } });
