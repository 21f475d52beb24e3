import dayjs from 'dayjs';
import { getAppointmentDate, getAppointmentTime } from '../domain/appointments';
import { countDaysBetween } from '../domain/dates';
import { formatDate, formatRelativeDate } from './formatDate';
import { formatTime } from './formatTime';

/** "Friday, April 2 at 10:30 AM", with the year when it differs from the year of `today`. */
export function formatAppointmentStart(appointment, today, is24HourClock) {
  const localDate = getAppointmentDate(appointment);
  const timeText = formatTime(getAppointmentTime(appointment), is24HourClock);
  return `${dayjs(localDate).format('dddd')}, ${formatDate(localDate, today)} at ${timeText}`;
}

/** "In 3 days", "Tomorrow", "Today", "Yesterday" or "3 days ago". */
export function formatAppointmentCountdown(appointment, today) {
  const localDate = getAppointmentDate(appointment);
  const dayCount = countDaysBetween(today, localDate);
  if (Math.abs(dayCount) <= 1) {
    return formatRelativeDate(localDate, today);
  }
  return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}
