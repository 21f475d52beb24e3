import dayjs from 'dayjs';

/** Formats 'HH:mm' as "8:05 PM" (with a no-break space), or as "20:05" on a 24-hour clock. */
export function formatTime(localTime, is24HourClock) {
  return is24HourClock
    ? localTime
    : dayjs(`2000-01-01T${localTime}`).format('h:mm\u00A0A');
}
