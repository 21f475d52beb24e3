/** Records scheduled doses and as-needed uses, together with their effect on the supply. */
import { getDose, updateDose } from '../database/doseRepository';
import {
  getMedication,
  updateMedication,
} from '../database/medicationRepository';
import {
  deleteUse,
  getUse,
  upsertUse,
} from '../database/medicationUseRepository';
import { createDoseRecord, isDoseAffected } from '../domain/doseRecord';
import { getEntryTime } from '../domain/entryTime';
import { replaceIntake, updateSupplyReminder } from '../domain/supply';
import { syncDoseEvents } from './syncDoseEvents';

async function updateSupply(
  transaction,
  medication,
  { previousIntake, nextIntake, now },
) {
  if (medication.supply) {
    const supply = replaceIntake(medication.supply, previousIntake, nextIntake);
    await updateMedication(transaction, medication.id, {
      supply: updateSupplyReminder({ ...medication, supply }, now),
    });
  }
}

async function writeDoseStatus(transaction, dose, { status, actedAt, now }) {
  const medication = await getMedication(transaction, dose.medicationId);
  const takenUnits =
    dose.status === 'taken'
      ? dose.supplyUnits
      : (medication.supply?.unitsPerDose ?? 0);
  const supplyUnits = status === 'taken' ? takenUnits : 0;
  await updateDose(transaction, dose.id, {
    status,
    actedAt,
    supplyUnits,
    snoozedUntil: null,
  });
  await updateSupply(transaction, medication, {
    previousIntake: { takenAt: dose.actedAt, supplyUnits: dose.supplyUnits },
    nextIntake: { takenAt: actedAt, supplyUnits },
    now,
  });
}

/** domain/doseRecord describes `request`. */
export function recordDoses({ database, clock }, request) {
  const now = clock.getNow();
  return database.runTransaction(async transaction => {
    await syncDoseEvents({ database: transaction, clock });
    for (const doseId of request.doseIds) {
      const dose = await getDose(transaction, doseId);
      if (dose && isDoseAffected(dose, request)) {
        await writeDoseStatus(transaction, dose, {
          ...createDoseRecord(request, now),
          now,
        });
      }
    }
  });
}

/** Inserts or replaces a use. */
export function saveUse({ database, clock }, use) {
  return database.runTransaction(async transaction => {
    const medication = await getMedication(transaction, use.medicationId);
    await updateSupply(transaction, medication, {
      previousIntake: await getUse(transaction, use.id),
      nextIntake: use,
      now: clock.getNow(),
    });
    await upsertUse(transaction, use);
    return use;
  });
}

/** Records one use of an as-needed medication at the current time. */
export async function logUse(services, medicationId) {
  const { name, doseText, isRescue, supply } = await getMedication(
    services.database,
    medicationId,
  );
  const takenAt = services.clock.getNow();
  return saveUse(services, {
    id: services.ids.createId(),
    medicationId,
    takenAt,
    ...getEntryTime(takenAt),
    medicationName: name,
    doseText,
    isRescue,
    supplyUnits: supply?.unitsPerDose ?? 0,
  });
}

export function removeUse({ database, clock }, useId) {
  return database.runTransaction(async transaction => {
    const use = await getUse(transaction, useId);
    if (use) {
      const medication = await getMedication(transaction, use.medicationId);
      await updateSupply(transaction, medication, {
        previousIntake: use,
        nextIntake: null,
        now: clock.getNow(),
      });
      await deleteUse(transaction, useId);
    }
  });
}
