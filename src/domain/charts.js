/** Chart geometry as fractions of the plot, from 0 to 1. A point has `localDate` and `value`. */
import { countDaysBetween } from './dates';

const MAX_TICK_COUNT = 6;

/** Uses the stored wall-clock time, so a time zone change moves no point. The default is noon. */
export function getTimeFraction(
  { localDate, localTime = '12:00' },
  { startDate, endDate },
) {
  const [hours, minutes] = localTime.split(':').map(Number);
  const dayOffset =
    countDaysBetween(startDate, localDate) + (hours + minutes / 60) / 24;
  return dayOffset / (countDaysBetween(startDate, endDate) + 1);
}

export function getValueFraction(value, ticks) {
  return (value - ticks[0]) / (ticks.at(-1) - ticks[0]);
}

/**
 * Lists ascending ticks that cover `min`, `max` and every value. One tick is `max`, and the
 * interval is the first of `steps` that needs at most MAX_TICK_COUNT ticks.
 */
export function listAxisTicks(values, { min, max, steps }) {
  const candidates = steps.map(step => {
    const countBelow = Math.ceil((max - Math.min(min, ...values)) / step);
    const countAbove = Math.ceil((Math.max(max, ...values) - max) / step);
    return Array.from(
      { length: countBelow + 1 + countAbove },
      (_, index) => max + (index - countBelow) * step,
    );
  });
  return (
    candidates.find(ticks => ticks.length <= MAX_TICK_COUNT) ??
    candidates.at(-1)
  );
}

/** Splits chronological `points` wherever a whole day has none, so no line crosses that day. */
export function splitAtGaps(points) {
  const segments = [];
  points.forEach((point, index) => {
    if (
      index === 0 ||
      countDaysBetween(points[index - 1].localDate, point.localDate) > 1
    ) {
      segments.push([]);
    }
    segments.at(-1).push(point);
  });
  return segments;
}

/** Returns a point for each record whose `valueKey` is not null. */
export function listPoints(records, valueKey) {
  return records
    .filter(record => record[valueKey] !== null)
    .map(record => ({ ...record, value: record[valueKey] }));
}
