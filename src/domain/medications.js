import { countDaysBetween } from './dates';

export const MEDICATION_TYPES = [
  'inhaler',
  'nebulizer',
  'tablet',
  'oxygen',
  'other',
];
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Returns 'archived', 'finished', 'paused', 'notStarted' or 'current'. */
export function getMedicationState(
  { archived, pausedAt, startDate, endDate },
  localDate,
) {
  if (archived) {
    return 'archived';
  }
  if (endDate !== null && localDate > endDate) {
    return 'finished';
  }
  if (pausedAt !== null) {
    return 'paused';
  }
  return startDate !== null && localDate < startDate ? 'notStarted' : 'current';
}

export function isMedicationCurrent(medication, localDate) {
  return getMedicationState(medication, localDate) === 'current';
}

export function isMedicationPast(medication, localDate) {
  return ['archived', 'finished'].includes(
    getMedicationState(medication, localDate),
  );
}

/** Returns the dose text of a date. Outside a stepped course it is that of the nearest step. */
export function getDoseText({ doseText, startDate, courseSteps }, localDate) {
  if (courseSteps.length === 0) {
    return doseText;
  }
  let dayIndex = countDaysBetween(startDate, localDate);
  for (const step of courseSteps) {
    if (dayIndex < step.dayCount) {
      return step.doseText;
    }
    dayIndex -= step.dayCount;
  }
  return courseSteps.at(-1).doseText;
}

/** For a course, which is a medication with a start and an end date. `dayNumber` is 1-based. */
export function getCourseProgress({ startDate, endDate }, localDate) {
  return {
    dayNumber: countDaysBetween(startDate, localDate) + 1,
    dayCount: countDaysBetween(startDate, endDate) + 1,
  };
}
