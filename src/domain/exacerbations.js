import dayjs from 'dayjs';
import * as v from 'valibot';
import { addDays, getLocalDate } from './dates';
import { createOptionalTextSchema } from './fieldSchemas';

/** The boolean columns that say what care an exacerbation needed. */
export const CARE_FLAGS = [
  'tookSteroids',
  'tookAntibiotics',
  'hadEmergencyVisit',
  'hadHospitalStay',
];

/** Returns the 12 months that end on `today`. */
export function getExacerbationYearRange(today) {
  const previousYearDate = getLocalDate(dayjs(today).subtract(1, 'year'));
  return { startDate: addDays(previousYearDate, 1), endDate: today };
}

export function countExacerbations(exacerbations) {
  const countFlag = flag =>
    exacerbations.filter(exacerbation => exacerbation[flag]).length;
  return {
    totalCount: exacerbations.length,
    steroidCount: countFlag('tookSteroids'),
    antibioticCount: countFlag('tookAntibiotics'),
    emergencyVisitCount: countFlag('hadEmergencyVisit'),
    hospitalStayCount: countFlag('hadHospitalStay'),
  };
}

/** `exacerbation` is undefined for a new record. */
export function getExacerbationFormValues(exacerbation) {
  return {
    startDate: exacerbation?.startDate ?? null,
    hasEnded: exacerbation ? exacerbation.endDate !== null : null,
    endDate: exacerbation?.endDate ?? null,
    careFlags: CARE_FLAGS.filter(flag => exacerbation?.[flag]),
    note: exacerbation?.note ?? '',
  };
}

/** The output is a record without its id. `endDate` is null while the exacerbation is ongoing. */
export function createExacerbationFormSchema(today) {
  const createEndDateCheck = (isValid, message) =>
    v.forward(
      v.check(values => !values.hasEnded || isValid(values), message),
      ['endDate'],
    );
  const futureMessage = 'Choose today or an earlier day.';
  return v.pipe(
    v.object({
      startDate: v.pipe(
        v.string('Choose the day it started.'),
        v.maxValue(today, futureMessage),
      ),
      hasEnded: v.boolean('Choose if it is over.'),
      endDate: v.nullable(v.string()),
      careFlags: v.array(v.picklist(CARE_FLAGS)),
      note: createOptionalTextSchema(),
    }),
    createEndDateCheck(
      ({ endDate }) => endDate !== null,
      'Choose the day it ended.',
    ),
    createEndDateCheck(
      ({ startDate, endDate }) => endDate >= startDate,
      'The last day cannot be before the first day.',
    ),
    createEndDateCheck(({ endDate }) => endDate <= today, futureMessage),
    v.transform(({ startDate, hasEnded, endDate, careFlags, note }) => ({
      startDate,
      endDate: hasEnded ? endDate : null,
      ...Object.fromEntries(
        CARE_FLAGS.map(flag => [flag, careFlags.includes(flag)]),
      ),
      note,
    })),
  );
}
