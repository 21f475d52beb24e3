/** Rules for `medication.supply`, the optional count of puffs, tablets or vials left. */
import * as v from 'valibot';
import { addDays, getInstant, getLocalDate, listDates } from './dates';
import { listDoseTimes } from './doseSchedule';
import { createNumberSchema } from './fieldSchemas';
import { isMedicationCurrent } from './medications';

const SUPPLY_UNITS = ['puff', 'tablet', 'vial', 'capsule', 'dose'];
export const LOW_SUPPLY_DAY_COUNT = 7;
export const SUPPLY_REMINDER_TIME = '10:00';
const MAX_SUPPLY_COUNT = 9999;

/** `count` can fall below zero, so that undoing a dose restores exactly what the dose took. */
export const storedSupplySchema = v.strictObject({
  unit: v.picklist(SUPPLY_UNITS),
  count: v.number(),
  fullCount: v.number(),
  countedAt: v.number(),
  unitsPerDose: v.pipe(v.number(), v.gtValue(0)),
  lowCount: v.nullable(v.number()),
  discardDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  reminderAt: v.nullable(v.number()),
});

export const supplyFormSchema = v.object({
  unit: v.picklist(SUPPLY_UNITS, 'Choose what you count.'),
  count: createNumberSchema({
    min: 0,
    max: MAX_SUPPLY_COUNT,
    step: 0.5,
    isRequired: true,
    message: `Enter how many are left, from 0 to ${MAX_SUPPLY_COUNT}.`,
  }),
  unitsPerDose: createNumberSchema({
    min: 0.5,
    max: 20,
    step: 0.5,
    isRequired: true,
    message: 'Enter how many one dose uses: a whole or half number up to 20.',
  }),
  lowCount: createNumberSchema({ min: 0, max: MAX_SUPPLY_COUNT }),
  discardDate: v.nullable(v.string()),
});

export function getUnitsLeft(supply) {
  return Math.max(0, supply.count);
}

function countDosesLeft(supply) {
  return Math.floor(getUnitsLeft(supply) / supply.unitsPerDose);
}

/** Returns whole days, or null for a medication without set times. */
export function countDaysLeft({ supply, times, days }) {
  const dosesPerWeek = times.length * days.length;
  return dosesPerWeek === 0
    ? null
    : Math.floor((countDosesLeft(supply) * 7) / dosesPerWeek);
}

function isCourseCovered(medication, today) {
  const remainingDates = listDates({
    startDate: addDays(today, 1),
    endDate: medication.endDate,
  });
  return (
    countDosesLeft(medication.supply) >=
    remainingDates.flatMap(date => listDoseTimes(medication, date)).length
  );
}

export function isSupplyLow(medication, today) {
  const { supply, scheduleKind, endDate } = medication;
  if (supply === null || !isMedicationCurrent(medication, today)) {
    return false;
  }
  if (scheduleKind !== 'scheduled') {
    return getUnitsLeft(supply) <= (supply.lowCount ?? 0);
  }
  return (
    countDaysLeft(medication) <= LOW_SUPPLY_DAY_COUNT &&
    !(endDate !== null && isCourseCovered(medication, today))
  );
}

export function isDiscardDateReached(medication, today) {
  return (
    Boolean(medication.supply?.discardDate) &&
    medication.supply.discardDate <= today
  );
}

/**
 * Returns the supply with its `reminderAt`: the next reminder time after it first runs low. The
 * value stays until the supply is no longer low, so each shortage has one reminder.
 */
export function updateSupplyReminder(medication, now) {
  const { supply } = medication;
  const today = getLocalDate(now);
  if (!isSupplyLow(medication, today)) {
    return supply && { ...supply, reminderAt: null };
  }
  const reminderDate =
    getInstant(today, SUPPLY_REMINDER_TIME) > now ? today : addDays(today, 1);
  return {
    ...supply,
    reminderAt:
      supply.reminderAt ?? getInstant(reminderDate, SUPPLY_REMINDER_TIME),
  };
}

/**
 * Returns the supply after one intake replaces another; each is `{ takenAt, supplyUnits }` or null.
 * An intake from before the last count is already part of that count.
 */
export function replaceIntake(supply, previousIntake, nextIntake) {
  const getDeductedUnits = intake =>
    intake && intake.takenAt >= supply.countedAt ? intake.supplyUnits : 0;
  return {
    ...supply,
    count:
      supply.count +
      getDeductedUnits(previousIntake) -
      getDeductedUnits(nextIntake),
  };
}

/** Returns the supply for the form `values`. `previousSupply` is null for a first count or a refill. */
export function createSupply(values, previousSupply, now) {
  const isCountUnchanged =
    previousSupply !== null && values.count === previousSupply.count;
  return {
    ...values,
    fullCount: Math.max(values.count, previousSupply?.fullCount ?? 0),
    countedAt: isCountUnchanged ? previousSupply.countedAt : now,
    reminderAt: previousSupply?.reminderAt ?? null,
  };
}
