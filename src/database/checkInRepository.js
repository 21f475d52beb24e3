import { defineSampleTable } from './defineSampleTable';

const checkInTable = defineSampleTable('checkIns', { keyColumn: 'localDate' });

/** Oldest first. */
export function listCheckInsByDateRange(database, { startDate, endDate }) {
  return checkInTable.selectRecords(
    database,
    'WHERE localDate BETWEEN ? AND ? ORDER BY localDate',
    [startDate, endDate],
  );
}

export function getCheckIn(database, localDate) {
  return checkInTable.selectRecord(database, 'WHERE localDate = ?', [
    localDate,
  ]);
}

/** Deletes the check-ins of `localDates` and inserts `checkIns`, in one transaction. */
export function replaceCheckIns(database, { localDates, checkIns }) {
  return database.runTransaction(async transaction => {
    for (const localDate of localDates) {
      await checkInTable.deleteRecord(transaction, localDate);
    }
    for (const checkIn of checkIns) {
      await checkInTable.upsertRecord(transaction, checkIn);
    }
  });
}
