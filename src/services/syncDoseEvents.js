import {
  insertDoses,
  listUnrecordedDosesSince,
  upsertDose,
} from '../database/doseRepository';
import {
  advanceStoredThroughDate,
  listMedicationsStoredBefore,
} from '../database/medicationRepository';
import {
  getTimeZoneState,
  saveTimeZoneState,
} from '../database/timeZoneRepository';
import { addDays, getLocalDate, MINUTE_MS } from '../domain/dates';
import { planDoses } from '../domain/doseSchedule';
import { retimeDose } from '../domain/retimeDose';

/** Stores the current time zone. Returns how far a change of zone moved the clock forward, in ms. */
async function syncTimeZone(transaction, timeZone, now) {
  const previousState = await getTimeZoneState(transaction);
  const utcOffsetMinutes = 0 - new Date(now).getTimezoneOffset();
  const hasZoneChanged =
    previousState !== null && previousState.timeZone !== timeZone;
  if (hasZoneChanged || previousState?.utcOffsetMinutes !== utcOffsetMinutes) {
    const hasUnseenChange =
      hasZoneChanged || Boolean(previousState?.hasUnseenChange);
    await saveTimeZoneState(transaction, {
      timeZone,
      utcOffsetMinutes,
      hasUnseenChange,
    });
  }
  return hasZoneChanged
    ? Math.max(0, utcOffsetMinutes - previousState.utcOffsetMinutes) * MINUTE_MS
    : 0;
}

async function storePlannedDoses(transaction, now, clockJumpMs) {
  const today = getLocalDate(now);
  const medications = await listMedicationsStoredBefore(transaction, today);
  if (medications.length === 0) {
    return;
  }
  const doses = medications.flatMap(medication =>
    planDoses(medication, {
      startDate: medication.storedThroughDate,
      endDate: today,
    }),
  );
  const retimeFromPreviousZone = dose =>
    retimeDose({ ...dose, scheduledAt: dose.scheduledAt + clockJumpMs }, now);
  await insertDoses(
    transaction,
    clockJumpMs > 0 ? doses.map(retimeFromPreviousZone) : doses,
  );
  await advanceStoredThroughDate(transaction, today);
}

async function retimeStoredDoses(transaction, now) {
  for (const dose of await listUnrecordedDosesSince(
    transaction,
    addDays(getLocalDate(now), -1),
  )) {
    const retimedDose = retimeDose(dose, now);
    if (retimedDose !== dose) {
      await upsertDose(transaction, retimedDose);
    }
  }
}

/**
 * Stores every dose through today and follows a time zone change. Each write to a medication or a
 * dose calls this first, which fixes the past under the schedule that applied to it.
 */
export function syncDoseEvents({ database, clock }) {
  return database.runTransaction(async transaction => {
    const now = clock.getNow();
    const clockJumpMs = await syncTimeZone(
      transaction,
      clock.getTimeZone(),
      now,
    );
    await retimeStoredDoses(transaction, now);
    await storePlannedDoses(transaction, now, clockJumpMs);
  });
}
