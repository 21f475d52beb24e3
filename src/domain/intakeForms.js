/** Schemas of the forms that correct a dose or an as-needed use. */
import * as v from 'valibot';
import { countDaysBetween, getInstant } from './dates';
import {
  createEntryTimeSchema,
  createPastTimeCheck,
  ENTRY_TIME_ENTRIES,
  getEntryTime,
  getTakenAt,
} from './entryTime';

export function getDoseValues(dose, status, now) {
  const takenAt =
    dose.status === 'taken' ? dose.actedAt : Math.min(dose.scheduledAt, now);
  return { status: status ?? dose.status, ...getEntryTime(takenAt) };
}

/** The output is `{ status, actedAt }`, where only a taken dose has `actedAt`. */
export function createDoseSchema(dose, now) {
  const takenSchema = v.pipe(
    v.object({ status: v.literal('taken'), ...ENTRY_TIME_ENTRIES }),
    createPastTimeCheck(now),
    v.forward(
      v.check(
        ({ localDate }) =>
          Math.abs(countDaysBetween(dose.localDate, localDate)) <= 1,
        'Choose a date within one day of this dose.',
      ),
      ['localDate'],
    ),
    v.transform(({ status, localDate, localTime }) => ({
      status,
      actedAt: getInstant(localDate, localTime),
    })),
  );
  const notTakenSchema = v.object({ status: v.picklist(['skipped', 'due']) });
  return v.lazy(values =>
    values.status === 'taken' ? takenSchema : notTakenSchema,
  );
}

/** The output is the use at its corrected time. */
export function createUseSchema(use, now) {
  return v.pipe(
    createEntryTimeSchema(now, use),
    v.transform(values => ({
      ...use,
      ...values,
      takenAt: getTakenAt(values, use),
    })),
  );
}
