import { defineSampleTable } from './defineSampleTable';

const medicationUseTable = defineSampleTable('medicationUses', {
  booleanColumns: ['isRescue'],
});

export const { upsertRecord: upsertUse, deleteRecord: deleteUse } =
  medicationUseTable;

export function getUse(database, id) {
  return medicationUseTable.selectRecord(database, 'WHERE id = ?', [id]);
}

export function listUsesByDateRange(database, { startDate, endDate }) {
  return medicationUseTable.selectRecords(
    database,
    'WHERE localDate BETWEEN ? AND ? ORDER BY localDate, takenAt',
    [startDate, endDate],
  );
}

/** Lists the newest `limit` uses of one medication, newest first. */
export function listUseHistory(database, { medicationId, limit }) {
  return medicationUseTable.selectRecords(
    database,
    'WHERE medicationId = ? ORDER BY takenAt DESC LIMIT ?',
    [medicationId, limit],
  );
}
