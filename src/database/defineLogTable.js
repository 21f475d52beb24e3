import { defineSampleTable } from './defineSampleTable';

// `takenAt` has a resolution of one minute, so `rowid` orders the entries within a minute.
export const NEWEST_FIRST = 'ORDER BY takenAt DESC, rowid DESC';

/** Extends defineSampleTable for a table whose records have an indexed `takenAt` and `localDate`. */
export function defineLogTable(tableName, options) {
  const table = defineSampleTable(tableName, options);
  return {
    ...table,

    selectById: (database, id) =>
      table.selectRecord(database, 'WHERE id = ?', [id]),

    selectLatest: database => table.selectRecord(database, NEWEST_FIRST),

    /** Returns the records of an inclusive range, oldest first. */
    selectByDateRange: (database, { startDate, endDate }) =>
      table.selectRecords(
        database,
        'WHERE localDate BETWEEN ? AND ? ORDER BY localDate, takenAt, rowid',
        [startDate, endDate],
      ),

    /** Returns `{ entries, hasMore }`, newest first. */
    async selectPage(database, { offset, limit }) {
      const records = await table.selectRecords(
        database,
        `${NEWEST_FIRST} LIMIT ? OFFSET ?`,
        [limit + 1, offset],
      );
      return {
        entries: records.slice(0, limit),
        hasMore: records.length > limit,
      };
    },
  };
}
