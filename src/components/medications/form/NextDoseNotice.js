import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { getLocalDate, getTrailingRange } from '../../../domain/dates';
import { findDoseAfterDate, sortDoses } from '../../../domain/doseSchedule';
import { getDoseStatus, isDoseOpen } from '../../../domain/doseStatus';
import { medicationFormSchema } from '../../../domain/medicationForm';
import { reconcileDoses } from '../../../domain/reconcileDoses';
import { useEntryTimeFormatter } from '../../../hooks/useEntryTimeFormatter';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { useListDosesQuery } from '../../../store/doseApi';
import { Notice } from '../../common/Notice';

const UNSAVED_MEDICATION = { id: null, pausedAt: null, archived: false };

/** Says when the next dose falls if the form is saved as it stands. */
export function NextDoseNotice({ savedMedication = UNSAVED_MEDICATION }) {
  const now = useNow();
  const today = getLocalDate(now);
  const formatTime = useTimeFormatter();
  const formatEntryTime = useEntryTimeFormatter();
  const { data: todayDoses } = useListDosesQuery(getTrailingRange(today, 1));
  const { success, output } = v.safeParse(medicationFormSchema, useWatch());
  if (!success || !todayDoses || savedMedication.pausedAt !== null) {
    return null;
  }

  const medication = { ...savedMedication, ...output };
  const storedDoses = todayDoses.filter(
    dose => dose.medicationId === medication.id,
  );
  const doses = sortDoses(
    reconcileDoses({ medication, localDate: today, storedDoses, now }),
  );
  const nextDose =
    doses.find(dose => isDoseOpen(dose, now)) ??
    findDoseAfterDate(medication, today);
  const explanations = doses
    .filter(dose => !medication.times.includes(dose.localTime))
    .map(
      dose =>
        `Today's ${formatTime(dose.localTime)} dose stays marked as ${getDoseStatus(dose, now)} and is not repeated.`,
    );
  return (
    <Notice
      icon="clock-outline"
      title={
        nextDose
          ? `Next dose: ${formatEntryTime(nextDose)}`
          : 'No doses are left in these dates.'
      }
      message={explanations.join(' ')}
    />
  );
}
