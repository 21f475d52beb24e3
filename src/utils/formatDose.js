import { getLocalDate, getLocalTime } from '../domain/dates';
import { getDoseStatus } from '../domain/doseStatus';
import { formatShortDate } from './formatDate';
import { formatTime } from './formatTime';

const DOSE_STATUS_LABELS = {
  upcoming: 'Later',
  due: 'Due now',
  missed: 'Missed (not recorded)',
  taken: 'Taken',
  skipped: 'Skipped',
};

/** "Taken 8:05 AM", with the date when the dose was taken on another day, or the status in words. */
export function formatDoseStatus(dose, now, is24HourClock) {
  const status = getDoseStatus(dose, now);
  if (status === 'missed' && dose.isInTimeZoneGap) {
    return 'Not recorded because the time zone changed';
  }
  if (status !== 'taken') {
    return DOSE_STATUS_LABELS[status];
  }
  const takenDate = getLocalDate(dose.actedAt);
  const takenText = `Taken ${formatTime(getLocalTime(dose.actedAt), is24HourClock)}`;
  return takenDate === dose.localDate
    ? takenText
    : `${takenText}, ${formatShortDate(takenDate)}`;
}
