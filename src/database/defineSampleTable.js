import { invalidateCheckpoints } from './baselineRepository';
import { defineTable } from './defineTable';

/** Extends defineTable for a table of baseline samples: a write invalidates the later checkpoints. */
export function defineSampleTable(tableName, options) {
  const table = defineTable(tableName, options);
  const { keyColumn = 'id' } = options;

  function writeRecord(database, key, runWrite) {
    return database.runTransaction(async transaction => {
      // A write can move the record to another date, so both dates count.
      await invalidateCheckpoints(transaction, tableName, keyColumn, key);
      await runWrite(transaction);
      await invalidateCheckpoints(transaction, tableName, keyColumn, key);
    });
  }

  return {
    ...table,
    upsertRecord: (database, record) =>
      writeRecord(database, record[keyColumn], transaction =>
        table.upsertRecord(transaction, record),
      ),
    updateRecord: (database, key, changes) =>
      writeRecord(database, key, transaction =>
        table.updateRecord(transaction, key, changes),
      ),
    deleteRecord: (database, key) =>
      writeRecord(database, key, transaction =>
        table.deleteRecord(transaction, key),
      ),
  };
}
