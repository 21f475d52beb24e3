/**
 * Appointments and their prep, `{ appointment, questions, notes }`. The unscheduled prep has a
 * null `appointment`, and a null `appointmentId` addresses it.
 */
import { getAppointmentDate } from '../domain/appointments';
import { defineTable } from './defineTable';

const appointmentTable = defineTable('appointments', {
  booleanColumns: ['reminderOn'],
  jsonColumns: ['questions'],
});
const unscheduledPrepTable = defineTable('unscheduledPrep', {
  jsonColumns: ['questions'],
});
const UNSCHEDULED_PREP_ID = 1;

export function getAppointment(database, appointmentId) {
  return appointmentTable.selectRecord(database, 'WHERE id = ?', [
    appointmentId,
  ]);
}

/** Returns the first appointment on or after `today`, or null. */
export function getNextAppointment(database, today) {
  return appointmentTable.selectRecord(
    database,
    'WHERE startsAt >= ? ORDER BY startsAt',
    [today],
  );
}

export function listAppointmentsByDateRange(database, { startDate, endDate }) {
  return appointmentTable.selectRecords(
    database,
    'WHERE startsAt BETWEEN ? AND ? ORDER BY startsAt',
    [`${startDate}T00:00`, `${endDate}T23:59`],
  );
}

export function deleteAppointment(database, appointmentId) {
  return appointmentTable.deleteRecord(database, appointmentId);
}

/** Returns null when no appointment has `appointmentId`. */
export async function getPrep(database, appointmentId) {
  if (appointmentId === null) {
    const { questions = [], notes = null } =
      (await unscheduledPrepTable.selectRecord(database)) ?? {};
    return { appointment: null, questions, notes };
  }
  const appointment = await getAppointment(database, appointmentId);
  return (
    appointment && {
      appointment,
      questions: appointment.questions,
      notes: appointment.notes,
    }
  );
}

/** Returns the prep of `appointmentId`, or else of the next appointment, or else the unscheduled one. */
export async function findPrep(database, { appointmentId, today }) {
  const requestedPrep =
    appointmentId && (await getPrep(database, appointmentId));
  if (requestedPrep) {
    return requestedPrep;
  }
  const nextAppointment = await getNextAppointment(database, today);
  return getPrep(database, nextAppointment?.id ?? null);
}

/** Applies `getChanges(prep)` in one transaction, so concurrent changes never overwrite each other. */
export function updatePrep(database, appointmentId, getChanges) {
  return database.runTransaction(async transaction => {
    const prep = await getPrep(transaction, appointmentId);
    if (!prep) {
      throw new Error(`appointment not found: appointmentId=${appointmentId}`);
    }
    const changes = getChanges(prep);
    if (prep.appointment) {
      await appointmentTable.updateRecord(transaction, appointmentId, changes);
    } else {
      await unscheduledPrepTable.upsertRecord(transaction, {
        id: UNSCHEDULED_PREP_ID,
        ...changes,
      });
    }
  });
}

/** Inserts or updates `appointment`. One on or after `today` receives the unscheduled prep. */
export function saveAppointment(database, appointment, today) {
  return database.runTransaction(async transaction => {
    await appointmentTable.upsertRecord(transaction, appointment);
    if (getAppointmentDate(appointment) < today) {
      return;
    }
    const unscheduledPrep = await getPrep(transaction, null);
    await updatePrep(transaction, appointment.id, ({ questions, notes }) => ({
      questions: [...questions, ...unscheduledPrep.questions],
      notes:
        [notes, unscheduledPrep.notes].filter(Boolean).join('\n\n') || null,
    }));
    await unscheduledPrepTable.deleteRecord(transaction, UNSCHEDULED_PREP_ID);
  });
}
