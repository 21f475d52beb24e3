import dayjs from 'dayjs';
import { countDaysBetween } from '../domain/dates';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "March 8, 2027" */
export function formatFullDate(localDate) {
  return dayjs(localDate).format('MMMM D, YYYY');
}

/** "March 8", with the year when it differs from the year of `today`. */
export function formatDate(localDate, today) {
  return localDate.slice(0, 4) === today.slice(0, 4)
    ? dayjs(localDate).format('MMMM D')
    : formatFullDate(localDate);
}

/** "Mar 8" */
export function formatShortDate(localDate) {
  return dayjs(localDate).format('MMM D');
}

/** "Monday, March 8" */
export function formatWeekdayDate(localDate) {
  return dayjs(localDate).format('dddd, MMMM D');
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatRelativeDate(localDate, today) {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, localDate)] ??
    formatDate(localDate, today)
  );
}
