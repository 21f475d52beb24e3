import { defineTable } from './defineTable';

const resetTable = defineTable('baselineResets');
const checkpointTable = defineTable('baselineCheckpoints');

const IN_RANGE = 'localDate BETWEEN ?1 AND ?2';

/**
 * Lists `{ metric, localDate, value }` in date order. A day with an entry of any kind has a
 * `rescueUses` sample, which can be 0. A day without entries has none.
 */
export function listBaselineSamples(database, { startDate, endDate }) {
  return database.getAllRows(
    `SELECT 'breathlessness' AS metric, localDate, breathlessness AS value
       FROM checkIns WHERE ${IN_RANGE}
     UNION ALL SELECT iif(onOxygen, 'spo2OnOxygen', 'spo2RoomAir'), localDate, spo2
       FROM readings WHERE ${IN_RANGE} AND spo2 IS NOT NULL
     UNION ALL SELECT 'rescueUses', localDate, sum(isRescue) FROM (
       SELECT localDate, isRescue FROM medicationUses WHERE ${IN_RANGE}
       UNION ALL SELECT localDate, 0 FROM checkIns WHERE ${IN_RANGE}
       UNION ALL SELECT localDate, 0 FROM readings WHERE ${IN_RANGE}
       UNION ALL SELECT localDate, 0 FROM sputumEntries WHERE ${IN_RANGE}
       UNION ALL SELECT localDate, 0 FROM breathingSessions WHERE ${IN_RANGE}
       UNION ALL SELECT DISTINCT localDate, 0 FROM doseEvents
         WHERE ${IN_RANGE} AND status IN ('taken', 'skipped')
     ) GROUP BY localDate
     ORDER BY localDate`,
    [startDate, endDate],
  );
}

export function listBaselineResets(database, { startDate, endDate }) {
  return resetTable.selectRecords(
    database,
    `WHERE ${IN_RANGE} ORDER BY localDate`,
    [startDate, endDate],
  );
}

export function deleteBaselineResets(database, resets) {
  return database.runTransaction(async transaction => {
    for (const { localDate, metric } of resets) {
      await transaction.runStatement(
        'DELETE FROM baselineResets WHERE localDate = ? AND metric = ?',
        [localDate, metric],
      );
    }
  });
}

export function saveBaselineResets(database, resets) {
  return database.runTransaction(async transaction => {
    await deleteBaselineResets(transaction, resets);
    await resetTable.insertRecords(transaction, resets);
  });
}

/** Returns the latest checkpoint on or before `localDate`, or null. */
export function getBaselineCheckpoint(database, localDate) {
  return checkpointTable.selectRecord(
    database,
    'WHERE localDate <= ? ORDER BY localDate DESC',
    [localDate],
  );
}

/** Also deletes later checkpoints, which exist only after the phone's clock was set ahead. */
export function saveBaselineCheckpoint(database, checkpoint) {
  return database.runTransaction(async transaction => {
    await transaction.runStatement(
      'DELETE FROM baselineCheckpoints WHERE localDate >= ?',
      [checkpoint.localDate],
    );
    await checkpointTable.insertRecords(transaction, [checkpoint]);
  });
}

/** Deletes the checkpoints that depend on the rows of `tableName` whose `column` has `value`. */
export function invalidateCheckpoints(transaction, tableName, column, value) {
  return transaction.runStatement(
    `DELETE FROM baselineCheckpoints
     WHERE localDate > (SELECT min(localDate) FROM ${tableName} WHERE ${column} = ?)`,
    [value],
  );
}
