/** The `localDate` and `localTime` values that every back-datable form shares. */
import * as v from 'valibot';
import { getInstant, getLocalDate, getLocalTime } from './dates';

export const ENTRY_TIME_ENTRIES = {
  localDate: v.string('Choose a date.'),
  localTime: v.string('Choose a time.'),
};

export function getEntryTime(instant) {
  return { localDate: getLocalDate(instant), localTime: getLocalTime(instant) };
}

/**
 * Returns the instant of the form `values`. When they still equal those of the stored `entry`, it
 * keeps that entry's `takenAt`, which may come from another time zone.
 */
export function getTakenAt({ localDate, localTime }, entry) {
  const isUnchanged =
    entry?.localDate === localDate && entry.localTime === localTime;
  return isUnchanged ? entry.takenAt : getInstant(localDate, localTime);
}

/** A pipe action for an object schema. It refuses a time after `now`; `entry` is optional. */
export function createPastTimeCheck(now, entry) {
  return v.forward(
    v.partialCheck(
      [['localDate'], ['localTime']],
      values =>
        getTakenAt(values, entry) <= Math.max(now, entry?.takenAt ?? now),
      'Choose a time that is not in the future.',
    ),
    ['localTime'],
  );
}

/** The schema of a form that edits only the date and time of the stored `entry`. */
export function createEntryTimeSchema(now, entry) {
  return v.pipe(v.object(ENTRY_TIME_ENTRIES), createPastTimeCheck(now, entry));
}
