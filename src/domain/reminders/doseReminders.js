import { groupBy } from '../collections';
import { MINUTE_MS } from '../dates';
import { isDoseOpen, isDoseRecorded } from '../doseStatus';

export const SNOOZE_DURATION_MS = 10 * MINUTE_MS;

function getReminderBody(doses, showMedicationNames) {
  if (showMedicationNames) {
    const names = doses.map(({ medicationName, doseText }) =>
      doseText ? `${medicationName} (${doseText})` : medicationName,
    );
    return `${names.join(', ')}.`;
  }
  return doses.length === 1
    ? '1 dose is due.'
    : `${doses.length} doses are due.`;
}

function createDoseReminder(id, firesAt, doses, showMedicationNames) {
  return {
    id,
    firesAt,
    title:
      doses.length === 1 ? 'Time for your medicine' : 'Time for your medicines',
    body: getReminderBody(doses, showMedicationNames),
    isTimeSensitive: true,
    hasDoseActions: doses.length === 1,
    payload: { kind: 'doses', doseIds: doses.map(dose => dose.id) },
  };
}

/** One reminder for each distinct time with open doses, and one for each snoozed dose. */
export function listDoseReminders({
  doses,
  medications,
  preferences: { showMedicationNames },
  now,
}) {
  const remindedIds = new Set(
    medications
      .filter(
        ({ reminderOn, archived, pausedAt }) =>
          reminderOn && !archived && pausedAt === null,
      )
      .map(({ id }) => id),
  );
  const unrecordedDoses = doses.filter(
    dose => remindedIds.has(dose.medicationId) && !isDoseRecorded(dose),
  );
  const openDosesByInstant = groupBy(
    unrecordedDoses.filter(dose => isDoseOpen(dose, now)),
    dose => dose.scheduledAt,
  );
  return [
    ...[...openDosesByInstant].map(([scheduledAt, group]) =>
      createDoseReminder(
        `doses-${scheduledAt}`,
        scheduledAt,
        group,
        showMedicationNames,
      ),
    ),
    ...unrecordedDoses
      .filter(dose => dose.snoozedUntil !== null)
      .map(dose =>
        createDoseReminder(
          `snooze-${dose.snoozedUntil}-${dose.id}`,
          dose.snoozedUntil,
          [dose],
          showMedicationNames,
        ),
      ),
  ];
}
