import { addDays } from '../../src/domain/dates';

const SEVERITY_CYCLE_DAYS = 120;
const SEVERITY_BY_DAYS_AGO = { 0: 1, 1: 1, 20: 1, 21: 1, 22: 2, 23: 2, 24: 1 };

/**
 * The days that every area's sample records share, oldest first. `severity` is 0 on a baseline
 * day, 1 on a day with more symptoms and 2 at the peak of an exacerbation.
 */
export function listSampleDays(today, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const daysAgo = dayCount - 1 - index;
    return {
      localDate: addDays(today, -daysAgo),
      daysAgo,
      severity: SEVERITY_BY_DAYS_AGO[daysAgo % SEVERITY_CYCLE_DAYS] ?? 0,
    };
  });
}

/** Picks one of `values` by an integer `seed`, so a day has the same records in every scenario. */
export function pickSample(values, seed) {
  const fraction = Math.abs(Math.sin(seed + 1) * 10000) % 1;
  return values[Math.floor(fraction * values.length)];
}
