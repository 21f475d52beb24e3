import { splitIntoChunks } from '../domain/collections';

// Keeps a multi-row INSERT far below SQLite's limit of 32,766 parameters.
const INSERT_CHUNK_SIZE = 250;

/**
 * Returns the statements that every repository shares. A record's keys are its column names;
 * `booleanColumns` and `jsonColumns` are converted in both directions. Values are always bound.
 */
export function defineTable(
  tableName,
  { keyColumn = 'id', booleanColumns = [], jsonColumns = [] } = {},
) {
  function parseRow(row) {
    const record = { ...row };
    for (const column of booleanColumns) {
      record[column] = row[column] === 1;
    }
    for (const column of jsonColumns) {
      record[column] = JSON.parse(row[column]);
    }
    return record;
  }

  function serializeValues(record, columns) {
    return columns.map(column => {
      const value = record[column] ?? null;
      if (typeof value === 'boolean') {
        return Number(value);
      }
      return value !== null && jsonColumns.includes(column)
        ? JSON.stringify(value)
        : value;
    });
  }

  function runInsert(database, records, conflictClause = '') {
    const columns = Object.keys(records[0]);
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    return database.runStatement(
      `INSERT INTO ${tableName} (${columns.join(', ')})
       VALUES ${records.map(() => placeholders).join(', ')} ${conflictClause}`,
      records.flatMap(record => serializeValues(record, columns)),
    );
  }

  /** `clauses` is the SQL after the table name, such as 'WHERE localDate = ? ORDER BY takenAt'. */
  async function selectRecords(database, clauses = '', parameters = []) {
    const rows = await database.getAllRows(
      `SELECT * FROM ${tableName} ${clauses}`,
      parameters,
    );
    return rows.map(parseRow);
  }

  return {
    selectRecords,

    /** Returns the first matching record, or null. */
    async selectRecord(database, clauses = '', parameters = []) {
      const [record = null] = await selectRecords(
        database,
        `${clauses} LIMIT 1`,
        parameters,
      );
      return record;
    },

    /** Inserts `records`, which all have the same keys, in one transaction. */
    insertRecords(database, records) {
      return database.runTransaction(async transaction => {
        for (const chunk of splitIntoChunks(records, INSERT_CHUNK_SIZE)) {
          await runInsert(transaction, chunk);
        }
      });
    },

    upsertRecord(database, record) {
      const assignments = Object.keys(record).map(
        column => `${column} = excluded.${column}`,
      );
      return runInsert(
        database,
        [record],
        `ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
      );
    },

    updateRecord(database, key, changes) {
      const columns = Object.keys(changes);
      const assignments = columns.map(column => `${column} = ?`);
      return database.runStatement(
        `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE ${keyColumn} = ?`,
        [...serializeValues(changes, columns), key],
      );
    },

    deleteRecord(database, key) {
      return database.runStatement(
        `DELETE FROM ${tableName} WHERE ${keyColumn} = ?`,
        [key],
      );
    },
  };
}
