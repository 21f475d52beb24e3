/** Arranges doses for Today. */
import { groupBy } from './collections';
import { getLocalDate, MINUTE_MS } from './dates';
import { DUE_WINDOW_MS, getDoseStatus, isDoseRecorded } from './doseStatus';

const RECENT_RECORD_MS = 10 * MINUTE_MS;

/** Keeps today's doses, and those of yesterday whose due window has not closed. */
export function selectTodayDoses(doses, now) {
  const today = getLocalDate(now);
  return doses.filter(
    dose =>
      dose.localDate === today ||
      (dose.localDate < today && now < dose.scheduledAt + DUE_WINDOW_MS),
  );
}

function needsAttention(dose, now) {
  if (isDoseRecorded(dose)) {
    return now - dose.actedAt < RECENT_RECORD_MS;
  }
  return dose.isInTimeZoneGap || getDoseStatus(dose, now) === 'due';
}

/**
 * Groups sorted doses by date and time. A group `isProminent` when it is due, is next, was just
 * recorded or fell into a time zone gap.
 */
export function groupDosesByTime(doses, now) {
  const nextDose = doses.find(dose => getDoseStatus(dose, now) === 'upcoming');
  return [...groupBy(doses, dose => `${dose.localDate}T${dose.localTime}`)].map(
    ([key, groupDoses]) => ({
      key,
      doses: groupDoses,
      isProminent:
        groupDoses.includes(nextDose) ||
        groupDoses.some(dose => needsAttention(dose, now)),
    }),
  );
}

export function excludeDeletedMedications(doses, medications) {
  return doses.filter(dose =>
    medications.some(
      ({ id, archived }) => id === dose.medicationId && !archived,
    ),
  );
}
