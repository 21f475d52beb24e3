import { CARE_FLAGS } from '../domain/exacerbations';
import { defineTable } from './defineTable';

const exacerbationTable = defineTable('exacerbations', {
  booleanColumns: CARE_FLAGS,
});

/** Lists the records that overlap the range, oldest first. A null `endDate` is open-ended. */
export function listExacerbationsByDateRange(database, { startDate, endDate }) {
  return exacerbationTable.selectRecords(
    database,
    `INDEXED BY exacerbationsByEndDate
     WHERE ifnull(endDate, '9999-12-31') >= ? AND startDate <= ? ORDER BY startDate`,
    [startDate, endDate],
  );
}

/** Newest first. */
export function listLatestExacerbations(database, limit) {
  return exacerbationTable.selectRecords(
    database,
    'ORDER BY startDate DESC LIMIT ?',
    [limit],
  );
}

export function getExacerbation(database, id) {
  return exacerbationTable.selectRecord(database, 'WHERE id = ?', [id]);
}

export const saveExacerbation = exacerbationTable.upsertRecord;
export const deleteExacerbation = exacerbationTable.deleteRecord;
