/**
 * Calendar arithmetic. An instant is epoch milliseconds, a local date is 'YYYY-MM-DD' and a
 * local time is 'HH:mm'. Local dates and times sort and compare as strings.
 */

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

// These two run for every listed record, where dayjs's format is too slow.
export function getLocalDate(instant) {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export function getLocalTime(instant) {
  const date = new Date(instant);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/**
 * Returns the instant of a wall-clock time in the current time zone. A time that daylight
 * saving skips moves forward by the gap, and a time that it repeats is the first occurrence.
 */
export function getInstant(localDate, localTime = '00:00') {
  const [year, month, day] = localDate.split('-').map(Number);
  const [hour, minute] = localTime.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

// Date.parse reads a date-only string as UTC, where every day has 24 hours.
export function addDays(localDate, dayCount) {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getDayOfMonth(localDate) {
  return Number(localDate.slice(8));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

/** Lists every local date of an inclusive range. */
export function listDates({ startDate, endDate }) {
  const length = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns the inclusive range of `dayCount` days that ends on `endDate`. */
export function getTrailingRange(endDate, dayCount) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}
