import dayjs from 'dayjs';
import { getAppointmentDate } from './appointments';
import { groupRecordsByDay } from './dailyRecords';
import { getLocalDate } from './dates';

export function getMonthRange(localDate) {
  const date = dayjs(localDate);
  return {
    startDate: getLocalDate(date.startOf('month')),
    endDate: getLocalDate(date.endOf('month')),
  };
}

export function addMonths(localDate, monthCount) {
  return getLocalDate(dayjs(localDate).add(monthCount, 'month'));
}

/** Returns the date to select in the month of `localDate`: `today`, or else the 1st. */
export function getDefaultDate(localDate, today) {
  const { startDate, endDate } = getMonthRange(localDate);
  return today >= startDate && today <= endDate ? today : startDate;
}

/** Returns each day of `range` with its records. An ongoing exacerbation lasts through `today`. */
export function createCalendarDays(
  { appointments, exacerbations, ...logs },
  range,
  today,
) {
  return groupRecordsByDay(range, logs).map(day => ({
    ...day,
    appointments: appointments.filter(
      appointment => getAppointmentDate(appointment) === day.localDate,
    ),
    exacerbations: exacerbations.filter(
      ({ startDate, endDate }) =>
        day.localDate >= startDate && day.localDate <= (endDate ?? today),
    ),
  }));
}

/** Lists the marks of a calendar day. A check-in's mark is its most severe zone. */
export function listDayMarks(day) {
  return [
    day.checkIns[0]?.peakZone,
    day.readings.length + day.sputumEntries.length > 0 && 'log',
    day.appointments.length > 0 && 'appointment',
    day.exacerbations.length > 0 && 'exacerbation',
  ].filter(Boolean);
}
