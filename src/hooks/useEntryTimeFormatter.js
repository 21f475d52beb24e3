import { formatRelativeDate } from '../utils/formatDate';
import { useToday } from './useNow';
import { useTimeFormatter } from './useTimeFormatter';

/** Returns a function that formats an entry's `localDate` and `localTime` as "Today, 8:10 AM". */
export function useEntryTimeFormatter() {
  const today = useToday();
  const formatLocalTime = useTimeFormatter();
  return ({ localDate, localTime }) =>
    `${formatRelativeDate(localDate, today)}, ${formatLocalTime(localTime)}`;
}
