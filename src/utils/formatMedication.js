import dayjs from 'dayjs';
import {
  ALL_WEEKDAYS,
  getCourseProgress,
  getDoseText,
  getMedicationState,
} from '../domain/medications';
import { countDaysLeft, getUnitsLeft } from '../domain/supply';
import { formatDate } from './formatDate';
import { formatCount, formatList } from './formatText';
import { formatTime } from './formatTime';

/** `template` is 'ddd' for "Mon" or 'dddd' for "Monday". */
export function formatWeekday(weekday, template) {
  return dayjs('2000-01-02').day(weekday).format(template);
}

/** "8:00 AM and 8:00 PM", "9:00 AM on Mon and Thu", "As needed" or "Continuous" */
export function formatSchedule({ scheduleKind, times, days }, is24HourClock) {
  if (scheduleKind !== 'scheduled') {
    return scheduleKind === 'asNeeded' ? 'As needed' : 'Continuous';
  }
  const timesText = formatList(
    times.map(localTime => formatTime(localTime, is24HourClock)),
  );
  return days.length === ALL_WEEKDAYS.length
    ? timesText
    : `${timesText} on ${formatList(days.map(weekday => formatWeekday(weekday, 'ddd')))}`;
}

/** "day 2 of 5", or null for a medication that is not a course. */
export function formatCourseDay(medication, localDate) {
  if (
    medication.endDate === null ||
    localDate < medication.startDate ||
    localDate > medication.endDate
  ) {
    return null;
  }
  const { dayNumber, dayCount } = getCourseProgress(medication, localDate);
  return `day ${dayNumber} of ${dayCount}`;
}

/** Says why a medication has no doses today, or returns null for a current one. */
export function formatMedicationState(medication, today) {
  switch (getMedicationState(medication, today)) {
    case 'archived':
      return 'Deleted, history kept';
    case 'finished':
      return `Course ended ${formatDate(medication.endDate, today)}`;
    case 'paused':
      return 'Paused';
    case 'notStarted':
      return `Starts ${formatDate(medication.startDate, today)}`;
    default:
      return null;
  }
}

/** "40 mg, 9:00 AM, day 2 of 5" */
export function formatMedicationSummary(medication, today, is24HourClock) {
  const parts = [
    getDoseText(medication, today),
    formatSchedule(medication, is24HourClock),
    formatCourseDay(medication, today),
  ];
  return (
    formatMedicationState(medication, today) ??
    parts
      .filter(Boolean)
      .join(medication.scheduleKind === 'scheduled' ? ', ' : '. ')
  );
}

export function formatUnitsLeft(supply) {
  return `${formatCount(getUnitsLeft(supply), supply.unit)} left`;
}

/** "6 days left", or the count for a medication without set times or with less than a day. */
export function formatSupplyLeft(medication) {
  const dayCount = countDaysLeft(medication);
  return dayCount
    ? `${formatCount(dayCount, 'day')} left`
    : formatUnitsLeft(medication.supply);
}
