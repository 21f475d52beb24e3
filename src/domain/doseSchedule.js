/** Computes doses from a medication's schedule. */
import { sortBy } from './collections';
import { addDays, getInstant, getWeekday, listDates } from './dates';
import { getDoseText, isMedicationCurrent } from './medications';

const LOCAL_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** A dose has the same id before and after it is stored, and in every time zone. */
export function createDose(medication, { localDate, localTime, slotIndex }) {
  return {
    id: `${localDate}/${slotIndex}/${medication.id}`,
    medicationId: medication.id,
    localDate,
    slotIndex,
    localTime,
    scheduledAt: getInstant(localDate, localTime),
    medicationName: medication.name,
    doseText: getDoseText(medication, localDate),
    status: 'due',
    actedAt: null,
    supplyUnits: 0,
    snoozedUntil: null,
    isInTimeZoneGap: false,
  };
}

export function getDoseDate(doseId) {
  return doseId.slice(0, LOCAL_DATE_LENGTH);
}

export function listDoseTimes(medication, localDate) {
  const hasDoses =
    isMedicationCurrent(medication, localDate) &&
    medication.days.includes(getWeekday(localDate));
  return hasDoses ? medication.times : [];
}

/** Lists the doses of the range that are not stored yet: those after `storedThroughDate`. */
export function planDoses(medication, { startDate, endDate }) {
  const firstUnstoredDate = addDays(medication.storedThroughDate, 1);
  const dates = listDates({
    startDate: startDate > firstUnstoredDate ? startDate : firstUnstoredDate,
    endDate,
  });
  return dates.flatMap(localDate =>
    listDoseTimes(medication, localDate).map((localTime, slotIndex) =>
      createDose(medication, { localDate, localTime, slotIndex }),
    ),
  );
}

/** Returns the first dose on a date after `localDate`, or null. */
export function findDoseAfterDate(medication, localDate) {
  const startDate =
    medication.startDate !== null && medication.startDate > localDate
      ? medication.startDate
      : addDays(localDate, 1);
  const doseDate = listDates({
    startDate,
    endDate: addDays(startDate, 6),
  }).find(date => listDoseTimes(medication, date).length > 0);
  return doseDate
    ? createDose(medication, {
        localDate: doseDate,
        localTime: medication.times[0],
        slotIndex: 0,
      })
    : null;
}

export function sortDoses(doses) {
  const getSortKey = dose =>
    `${dose.localDate} ${dose.localTime} ${dose.medicationName.toLowerCase()} ${dose.id}`;
  return sortBy(doses, getSortKey);
}
