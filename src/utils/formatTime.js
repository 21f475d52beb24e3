/**
 * Formats 'HH:mm' as "8:05 PM" (with a no-break space), or as "20:05" on a 24-hour clock. It runs
 * for every listed record, where dayjs is too slow.
 */
export function formatTime(localTime, is24HourClock) {
  if (is24HourClock) {
    return localTime;
  }
  const [hourText, minuteText] = localTime.split(':');
  const hour = Number(hourText);
  return `${hour % 12 || 12}:${minuteText}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}
