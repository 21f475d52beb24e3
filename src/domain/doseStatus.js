import { groupBy } from './collections';
import { HOUR_MS } from './dates';

export const DUE_WINDOW_MS = 2 * HOUR_MS;

export function isDoseRecorded(dose) {
  return dose.status !== 'due';
}

/** Returns 'upcoming', 'due', 'missed', 'taken' or 'skipped'. Only the last two are stored as such. */
export function getDoseStatus(dose, now) {
  if (isDoseRecorded(dose)) {
    return dose.status;
  }
  if (now < dose.scheduledAt) {
    return 'upcoming';
  }
  return dose.isInTimeZoneGap || now >= dose.scheduledAt + DUE_WINDOW_MS
    ? 'missed'
    : 'due';
}

/** Returns a Map from each result of getDoseStatus that occurs to its doses. */
export function groupDosesByStatus(doses, now) {
  return groupBy(doses, dose => getDoseStatus(dose, now));
}

/** An open dose is upcoming or due. Every other dose is history, which an edit never changes. */
export function isDoseOpen(dose, now) {
  return ['upcoming', 'due'].includes(getDoseStatus(dose, now));
}
