import { defineSampleTable } from './defineSampleTable';

const doseTable = defineSampleTable('doseEvents', {
  booleanColumns: ['isInTimeZoneGap'],
});

export const {
  insertRecords: insertDoses,
  upsertRecord: upsertDose,
  updateRecord: updateDose,
  deleteRecord: deleteDose,
} = doseTable;

export function getDose(database, id) {
  return doseTable.selectRecord(database, 'WHERE id = ?', [id]);
}

/** Lists stored doses only; services/listDoses adds the planned ones. */
export function listDosesByDateRange(database, { startDate, endDate }) {
  return doseTable.selectRecords(database, 'WHERE localDate BETWEEN ? AND ?', [
    startDate,
    endDate,
  ]);
}

export function listUnrecordedDosesSince(database, startDate) {
  return doseTable.selectRecords(
    database,
    "WHERE localDate >= ? AND status = 'due'",
    [startDate],
  );
}

/** Lists the newest `limit` doses of one medication through `endDate`, newest first. */
export function listDoseHistory(database, { medicationId, endDate, limit }) {
  return doseTable.selectRecords(
    database,
    'WHERE medicationId = ? AND localDate <= ? ORDER BY localDate DESC, localTime DESC LIMIT ?',
    [medicationId, endDate, limit],
  );
}

export function getLastTakenDose(database, medicationId) {
  return doseTable.selectRecord(
    database,
    "WHERE medicationId = ? AND status = 'taken' ORDER BY localDate DESC, localTime DESC",
    [medicationId],
  );
}
