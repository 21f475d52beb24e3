import {
  deleteDose,
  insertDoses,
  listDosesByDateRange,
} from '../database/doseRepository';
import {
  getMedication,
  upsertMedication,
} from '../database/medicationRepository';
import { addDays, getLocalDate, listDates } from '../domain/dates';
import { reconcileDoses } from '../domain/reconcileDoses';
import { updateSupplyReminder } from '../domain/supply';
import { syncDoseEvents } from './syncDoseEvents';

async function reconcileStoredDoses(transaction, medication, now) {
  // A late dose of yesterday can still be due.
  const range = {
    startDate: addDays(getLocalDate(now), -1),
    endDate: medication.storedThroughDate,
  };
  const dosesInRange = await listDosesByDateRange(transaction, range);
  for (const localDate of listDates(range)) {
    const storedDoses = dosesInRange.filter(
      dose =>
        dose.medicationId === medication.id && dose.localDate === localDate,
    );
    const doses = reconcileDoses({ medication, localDate, storedDoses, now });
    for (const replacedDose of storedDoses.filter(
      dose => !doses.includes(dose),
    )) {
      await deleteDose(transaction, replacedDose.id);
    }
    await insertDoses(
      transaction,
      doses.filter(dose => !storedDoses.includes(dose)),
    );
  }
}

/** Stores the medication that `buildMedication(transaction, now)` returns, with its open doses. */
function writeMedication({ database, clock }, buildMedication) {
  return database.runTransaction(async transaction => {
    await syncDoseEvents({ database: transaction, clock });
    const now = clock.getNow();
    const medication = await buildMedication(transaction, now);
    await upsertMedication(transaction, {
      ...medication,
      supply: updateSupplyReminder(medication, now),
    });
    await reconcileStoredDoses(transaction, medication, now);
    return medication.id;
  });
}

/** `fields` is the output of medicationFormSchema. Resolves to the new id. */
export function addMedication(services, fields) {
  return writeMedication(services, (transaction, now) => ({
    id: services.ids.createId(),
    supply: null,
    createdAt: now,
    pausedAt: null,
    archived: false,
    storedThroughDate: getLocalDate(now),
    ...fields,
  }));
}

/** Applies `changes` from now on: an edit, a pause, a resume, a supply count or archiving. */
export function changeMedication(services, medicationId, changes) {
  return writeMedication(services, async transaction => ({
    ...(await getMedication(transaction, medicationId)),
    ...changes,
  }));
}
