/** Reminders for supplies, appointments and the daily check-in. */
import { APPOINTMENT_REMINDER_TIME, getAppointmentDate } from '../appointments';
import { addDays, getInstant, listDates } from '../dates';
import { LOW_SUPPLY_DAY_COUNT, SUPPLY_REMINDER_TIME } from '../supply';

/** The id includes `firesAt`, so a reminder that moves never leaves its old trigger pending. */
function createPlainReminder({ key, firesAt, title, body, payload }) {
  return {
    id: `${key}-${firesAt}`,
    firesAt,
    title,
    body,
    isTimeSensitive: false,
    hasDoseActions: false,
    payload,
  };
}

function listMedicationSupplyReminders(
  { id, name, supply: { reminderAt, discardDate } },
  showMedicationNames,
) {
  const subject = showMedicationNames ? name : 'One of your medicines';
  const payload = { kind: 'supply', medicationId: id };
  return [
    reminderAt && {
      key: `supply-${id}`,
      firesAt: reminderAt,
      title: 'Time to get a refill',
      body: `${subject} is running low.`,
      payload,
    },
    discardDate && {
      key: `discard-${id}`,
      firesAt: getInstant(
        addDays(discardDate, -LOW_SUPPLY_DAY_COUNT),
        SUPPLY_REMINDER_TIME,
      ),
      title: 'A discard date is near',
      body: `${subject} reaches its discard date in ${LOW_SUPPLY_DAY_COUNT} days.`,
      payload,
    },
  ]
    .filter(Boolean)
    .map(createPlainReminder);
}

export function listSupplyReminders({ medications, preferences }) {
  return medications
    .filter(({ supply, archived }) => supply !== null && !archived)
    .flatMap(medication =>
      listMedicationSupplyReminders(
        medication,
        preferences.showMedicationNames,
      ),
    );
}

export function listAppointmentReminders({ appointments }) {
  return appointments
    .filter(appointment => appointment.reminderOn)
    .map(appointment =>
      createPlainReminder({
        key: `appointment-${appointment.id}`,
        firesAt: getInstant(
          addDays(getAppointmentDate(appointment), -1),
          APPOINTMENT_REMINDER_TIME,
        ),
        title: 'You have an appointment tomorrow',
        body: 'Tap to see your questions and your summary.',
        payload: { kind: 'appointment', appointmentId: appointment.id },
      }),
    );
}

export function listCheckInReminders({
  checkIns,
  preferences: { checkInReminderTime },
  range,
}) {
  if (checkInReminderTime === null) {
    return [];
  }
  return listDates(range)
    .filter(
      localDate => !checkIns.some(checkIn => checkIn.localDate === localDate),
    )
    .map(localDate =>
      createPlainReminder({
        key: 'checkIn',
        firesAt: getInstant(localDate, checkInReminderTime),
        title: 'How are you today?',
        body: 'Your check-in has four quick questions.',
        payload: { kind: 'checkIn' },
      }),
    );
}
