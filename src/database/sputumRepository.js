import { SPUTUM_COLORS } from '../domain/sputum';
import { defineLogTable, NEWEST_FIRST } from './defineLogTable';

const sputumTable = defineLogTable('sputumEntries', {
  booleanColumns: ['blood'],
});

export const getSputumEntry = sputumTable.selectById;
export const getLatestSputumEntry = sputumTable.selectLatest;
export const getSputumPage = sputumTable.selectPage;
export const listSputumEntriesByDateRange = sputumTable.selectByDateRange;
export const saveSputumEntry = sputumTable.upsertRecord;
export const deleteSputumEntry = sputumTable.deleteRecord;

/**
 * Returns `{ color, startDate }` for the run of same-color entries that directly precedes an
 * entry, or null when no entry precedes it. `id` is null for an entry that is not saved yet.
 */
export async function getPrecedingColorRun(database, { id, takenAt }) {
  const previousEntry = await sputumTable.selectRecord(
    database,
    `WHERE takenAt <= ?1 AND id IS NOT ?2 AND (
       takenAt < ?1 OR ?2 IS NULL OR rowid < (SELECT rowid FROM sputumEntries WHERE id = ?2)
     ) ${NEWEST_FIRST}`,
    [takenAt, id],
  );
  if (!previousEntry) {
    return null;
  }
  const { color } = previousEntry;
  const otherColors = SPUTUM_COLORS.filter(otherColor => otherColor !== color);
  const { otherColorAt } = await database.getFirstRow(
    `SELECT max(takenAt) AS otherColorAt FROM sputumEntries
     WHERE color IN (${otherColors.map(() => '?').join(', ')}) AND takenAt <= ? AND id IS NOT ?`,
    [...otherColors, previousEntry.takenAt, id],
  );
  const firstEntry = await sputumTable.selectRecord(
    database,
    'WHERE color = ? AND takenAt >= ? AND id IS NOT ? ORDER BY takenAt',
    [color, otherColorAt ?? Number.MIN_SAFE_INTEGER, id],
  );
  return { color, startDate: firstEntry.localDate };
}
