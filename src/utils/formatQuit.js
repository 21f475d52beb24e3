import { countDaysBetween, getLocalDate, MINUTE_MS } from '../domain/dates';
import { calculateQuitProgress, splitMinutes } from '../domain/quit';
import { formatCount } from './formatText';

/** "7,892" */
export function formatInteger(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

function formatDays(dayCount) {
  return dayCount === 1 ? '1 day' : `${formatInteger(dayCount)} days`;
}

/** Returns the largest unit and the one below it: ["3 days", "9 hours"] or ["12 minutes"]. */
export function formatDurationParts({ days, hours, minutes }) {
  const hourText = formatCount(hours, 'hour');
  const minuteText = formatCount(minutes, 'minute');
  if (days > 0) {
    return [formatDays(days), hourText];
  }
  return hours > 0 ? [hourText, minuteText] : [minuteText];
}

/** "11 days", "5 hours" or "12 minutes": the nearest whole number of the largest unit. */
export function formatRoundedDuration(totalMinutes) {
  const { days, hours, minutes } = splitMinutes(totalMinutes);
  if (days > 0) {
    return formatDays(Math.round(days + hours / 24));
  }
  return hours > 0
    ? formatCount(Math.round(hours + minutes / 60), 'hour')
    : formatCount(minutes, 'minute');
}

/** "3 days smoke-free". Before the start it counts calendar days, and hours on the day itself. */
export function formatQuitStatus(quitState, now) {
  const progress = calculateQuitProgress(quitState, now);
  if (progress.hasStarted) {
    return `${formatDurationParts(progress)[0]} smoke-free`;
  }
  const dayCount = countDaysBetween(getLocalDate(now), quitState.localDate);
  const remainingMinutes = Math.ceil((quitState.quitAt - now) / MINUTE_MS);
  return `Starts in ${dayCount > 0 ? formatDays(dayCount) : formatRoundedDuration(remainingMinutes)}`;
}
