import dayjs from 'dayjs';
import { ZONE_LABELS } from '../content/checkIn';
import { formatDate, formatWeekdayDate } from './formatDate';

export const MARK_LABELS = {
  ...ZONE_LABELS,
  log: 'Reading or mucus',
  appointment: 'Appointment',
  exacerbation: 'Flare-up',
};

/** "Today, March 30" or "Monday, March 8", with the year when it differs from the year of `today`. */
export function formatDayTitle(localDate, today) {
  const dayName =
    localDate === today ? 'Today' : dayjs(localDate).format('dddd');
  return `${dayName}, ${formatDate(localDate, today).replace(' ', '\u00A0')}`;
}

/** "Monday, March 8. Red zone. Flare-up" */
export function formatDayMarks(localDate, marks) {
  return [
    formatWeekdayDate(localDate),
    ...marks.map(mark => MARK_LABELS[mark]),
  ].join('. ');
}
