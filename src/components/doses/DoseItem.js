import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import {
  getDoseStatus,
  isDoseOpen,
  isDoseRecorded,
} from '../../domain/doseStatus';
import { formatDoseStatus } from '../../utils/formatDose';
import { formatCourseDay } from '../../utils/formatMedication';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ListRow } from '../common/ListRow';
import { MedicationBadge } from '../medications/MedicationBadge';
import { DoseRecordBar } from './DoseRecordBar';
import { DoseStatusLabel } from './DoseStatusLabel';
import { LastTakenText } from './LastTakenText';

/** One dose and its buttons. When it `isAlone` at its time, it also shows `timeText`. */
export const DoseItem = memo(function DoseItemView({
  dose,
  medication,
  timeText,
  isAlone,
  now,
  actions,
}) {
  const { clock } = useServices();
  const status = getDoseStatus(dose, now);
  const details = [dose.doseText, formatCourseDay(medication, dose.localDate)];
  const statusText = formatDoseStatus(dose, now, clock.getIs24HourClock());
  const getLabelProps = label => ({
    label,
    accessibilityLabel: `${label}, ${dose.medicationName}, ${timeText}`,
  });

  return (
    <View style={styles.item}>
      <ListRow
        leading={<MedicationBadge type={medication.type} />}
        title={dose.medicationName}
        subtitle={details.filter(Boolean).join(', ')}
        trailing={
          isAlone && (
            <AppText variant="bodyStrong" align="right" style={styles.time}>
              {timeText}
            </AppText>
          )
        }
        trailingWidthEm={isAlone ? 5 : 0}
        style={styles.summary}
      >
        {(status === 'missed' || (isAlone && status === 'due')) && (
          <DoseStatusLabel status={status} text={statusText} />
        )}
      </ListRow>
      {isDoseOpen(dose, now) && (
        <ButtonRow weights={[3, 1]}>
          <Button
            {...getLabelProps('Taken')}
            icon="check"
            variant={isAlone && status === 'due' ? 'primary' : 'outlined'}
            onPress={() => actions.markDoses([dose], 'taken')}
          />
          <Button
            {...getLabelProps('Skip')}
            variant="tonal"
            onPress={() => actions.markDoses([dose], 'skipped')}
          />
        </ButtonRow>
      )}
      {isDoseRecorded(dose) && (
        <DoseRecordBar status={status} text={statusText}>
          <Button
            {...getLabelProps('Undo')}
            variant="text"
            onPress={() => actions.undoDose(dose)}
          />
        </DoseRecordBar>
      )}
      {status === 'missed' && dose.isInTimeZoneGap && (
        <LastTakenText medicationId={dose.medicationId} />
      )}
      {status === 'missed' && (
        <Button
          {...getLabelProps('I took it')}
          variant="tonal"
          onPress={() => actions.recordLateDoses([dose])}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: SPACING.md, padding: SPACING.lg },
  summary: { padding: 0 },
  time: { flexShrink: 1 },
});
