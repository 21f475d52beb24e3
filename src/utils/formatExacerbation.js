import dayjs from 'dayjs';
import { CARE_LABELS } from '../content/exacerbations';
import { CARE_FLAGS } from '../domain/exacerbations';
import { formatDate, formatFullDate } from './formatDate';

/** "March 6 to 10", "March 6" or "Since March 6", with years outside the year of `today`. */
export function formatExacerbationDates({ startDate, endDate }, today) {
  if (endDate === null) {
    return `Since ${formatDate(startDate, today)}`;
  }
  if (startDate === endDate) {
    return formatDate(startDate, today);
  }
  const endDay = dayjs(endDate);
  if (!endDay.isSame(startDate, 'year')) {
    return `${formatFullDate(startDate)} to ${formatFullDate(endDate)}`;
  }
  const monthTemplate = endDay.isSame(startDate, 'month') ? '' : 'MMMM ';
  const yearTemplate = endDay.isSame(today, 'year') ? '' : ', YYYY';
  return `${formatDate(startDate, endDate)} to ${endDay.format(`${monthTemplate}D${yearTemplate}`)}`;
}

/** "Steroids, hospital stay", or '' when no care is recorded. */
export function formatExacerbationCare(exacerbation) {
  return CARE_FLAGS.filter(flag => exacerbation[flag])
    .map(flag => CARE_LABELS[flag])
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}
