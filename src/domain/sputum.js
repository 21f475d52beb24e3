import * as v from 'valibot';
import { getTrailingRange } from './dates';
import { createPastTimeCheck, ENTRY_TIME_ENTRIES } from './entryTime';

const BLOOD_REMINDER_DAY_COUNT = 7;
const DISCOLORED_COLORS = ['yellow', 'green', 'brown'];

export const SPUTUM_COLORS = ['clear', 'white', ...DISCOLORED_COLORS];

/** `entry` is the stored record, when the form edits one. */
export function createSputumFormSchema(now, entry) {
  return v.pipe(
    v.object({
      color: v.picklist(SPUTUM_COLORS, 'Choose a color.'),
      amount: v.picklist(['small', 'medium', 'large'], 'Choose an amount.'),
      thickness: v.picklist(['thin', 'thick'], 'Choose thin or thick.'),
      blood: v.boolean('To save, say if you saw any blood.'),
      ...ENTRY_TIME_ENTRIES,
    }),
    createPastTimeCheck(now, entry),
  );
}

/**
 * Returns why `color` needs the clinician reminder, or null.
 * @param precedingRun `{ color, startDate }` of the entries directly before; null for a first entry
 */
export function getColorFinding(color, precedingRun) {
  if (precedingRun && precedingRun.color !== color) {
    return { kind: 'changed', color, previousColor: precedingRun.color };
  }
  if (!DISCOLORED_COLORS.includes(color)) {
    return null;
  }
  return precedingRun
    ? { kind: 'continued', color, startDate: precedingRun.startDate }
    : { kind: 'first', color };
}

/** Returns the last of the chronological `entries` that has blood and is under a week old. */
export function findRecentBloodEntry(entries, today) {
  const { startDate } = getTrailingRange(today, BLOOD_REMINDER_DAY_COUNT);
  return entries.findLast(entry => entry.blood && entry.localDate >= startDate);
}
