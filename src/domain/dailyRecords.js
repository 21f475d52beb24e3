import { groupBy } from './collections';
import { listDates } from './dates';

/**
 * Returns one object for each date of `range`: its `localDate` and, under each key of
 * `recordLists`, the records of that list with the same `localDate`.
 */
export function groupRecordsByDay(range, recordLists) {
  const groupings = Object.entries(recordLists).map(([key, records]) => [
    key,
    groupBy(records, record => record.localDate),
  ]);
  return listDates(range).map(localDate => ({
    localDate,
    ...Object.fromEntries(
      groupings.map(([key, groups]) => [key, groups.get(localDate) ?? []]),
    ),
  }));
}
