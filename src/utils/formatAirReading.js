import { AQI_CATEGORY_TEXT, POLLUTANT_NAMES } from '../content/airQuality';
import { getAqiCategory } from '../domain/airQuality';
import { formatDate } from './formatDate';
import { formatTime } from './formatTime';

/** Returns the `{ name, guidance }` of the category of `aqi`. */
export function getAqiText(aqi) {
  return AQI_CATEGORY_TEXT[getAqiCategory(aqi).id];
}

export function formatPollutant(parameter) {
  return POLLUTANT_NAMES.get(parameter) ?? parameter;
}

/** "9:00 AM", or "March 8, 9:00 AM" on another day. It is the reporting area's own clock time. */
export function formatObservedTime(
  { observedDate, observedTime },
  today,
  is24HourClock,
) {
  const time = formatTime(observedTime, is24HourClock);
  return observedDate === today
    ? time
    : `${formatDate(observedDate, today)}, ${time}`;
}

/** AirNow's data-use rules require the agency first, then EPA AirNow, and the word "preliminary". */
export function formatAirCredit({ reportingAgency }) {
  const agencyCredit = reportingAgency ? `${reportingAgency}, through ` : '';
  return `Data from ${agencyCredit}US EPA AirNow. The data are preliminary and may change.`;
}
