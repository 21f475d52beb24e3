/** Reads and replaces every table. Table and column names come from the schema, never from a file. */
import { splitIntoChunks } from '../domain/collections';
import { defineTable } from './defineTable';

const PROGRESS_CHUNK_SIZE = 2000;
const REJECTED_ROW_PATTERN =
  /constraint failed|cannot store|datatype mismatch|malformed JSON/i;

export class InvalidTablesError extends Error {
  name = 'InvalidTablesError';
}

/** Lists `{ tableName, columns }` in creation order, so a table follows the tables it refers to. */
async function listTableSchemas(transaction) {
  const rows = await transaction.getAllRows(
    `SELECT name AS tableName,
       (SELECT json_group_array(info.name) FROM pragma_table_info(entry.name) AS info) AS columnsJson
     FROM sqlite_schema AS entry WHERE type = 'table' ORDER BY rowid`,
  );
  return rows.map(({ tableName, columnsJson }) => ({
    tableName,
    columns: JSON.parse(columnsJson),
  }));
}

/** Returns `{ [tableName]: { columns, rows } }`, where a row is an array of stored values. */
export function readAllTables(database) {
  return database.runTransaction(async transaction => {
    const tables = {};
    for (const { tableName, columns } of await listTableSchemas(transaction)) {
      const rows = await transaction.getAllRows(`SELECT * FROM ${tableName}`);
      tables[tableName] = {
        columns,
        rows: rows.map(row => columns.map(column => row[column])),
      };
    }
    return tables;
  });
}

function assertSameNames(subject, names, expectedNames) {
  if (String([...names].sort()) !== String([...expectedNames].sort())) {
    throw new InvalidTablesError(
      `${subject} must match the schema: names=${names}, expectedNames=${expectedNames}`,
    );
  }
}

function createRecord(columns, row) {
  const record = {};
  columns.forEach((column, index) => {
    record[column] = row[index];
  });
  return record;
}

/** Call inside a transaction. `onProgress` receives the inserted fraction of all rows. */
export async function replaceAllTables(transaction, tables, onProgress) {
  const schemas = await listTableSchemas(transaction);
  assertSameNames(
    'tables',
    Object.keys(tables),
    schemas.map(({ tableName }) => tableName),
  );
  for (const { tableName, columns } of [...schemas].reverse()) {
    assertSameNames(
      `columns of ${tableName}`,
      tables[tableName].columns,
      columns,
    );
    await transaction.runStatement(`DELETE FROM ${tableName}`);
  }

  const totalRowCount = Object.values(tables).reduce(
    (sum, { rows }) => sum + rows.length,
    0,
  );
  let insertedRowCount = 0;
  for (const { tableName } of schemas) {
    const { columns, rows } = tables[tableName];
    for (const chunk of splitIntoChunks(rows, PROGRESS_CHUNK_SIZE)) {
      await defineTable(tableName).insertRecords(
        transaction,
        chunk.map(row => createRecord(columns, row)),
      );
      insertedRowCount += chunk.length;
      onProgress?.(insertedRowCount / totalRowCount);
    }
  }
}

/** Checks `tables` against every type and constraint of the schema by inserting them and rolling back. */
export async function validateTables(database, tables, onProgress) {
  try {
    await database.runTransaction(async transaction => {
      await transaction.runStatement('SAVEPOINT validation');
      await replaceAllTables(transaction, tables, onProgress);
      await transaction.runStatement('ROLLBACK TO validation');
    });
  } catch (error) {
    throw REJECTED_ROW_PATTERN.test(error.message)
      ? new InvalidTablesError(error.message)
      : error;
  }
}
