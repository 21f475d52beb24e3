import { addDays, getDayOfMonth } from '../../domain/dates';
import { formatShortDate } from '../formatDate';

/** "Mar 8", or "8" when `previousDate` has already named the month. */
function formatFollowingDate(localDate, previousDate) {
  return localDate.slice(0, 7) === previousDate?.slice(0, 7)
    ? String(getDayOfMonth(localDate))
    : formatShortDate(localDate);
}

/** "Mar 6", "Mar 6–10" or "Mar 30–Apr 2" */
export function formatDateRun({ startDate, endDate }, previousDate) {
  const startText = formatFollowingDate(startDate, previousDate);
  return startDate === endDate
    ? startText
    : `${startText}–${formatFollowingDate(endDate, startDate)}`;
}

/** Formats ascending local dates as "Mar 6–10, 29, Apr 2". */
export function formatDateRuns(localDates) {
  const runs = [];
  for (const localDate of localDates) {
    if (runs.at(-1)?.endDate === addDays(localDate, -1)) {
      runs.at(-1).endDate = localDate;
    } else {
      runs.push({ startDate: localDate, endDate: localDate });
    }
  }
  return runs
    .map((run, index) => formatDateRun(run, runs[index - 1]?.endDate))
    .join(', ');
}
