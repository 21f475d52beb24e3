/**
 * Reads and writes every table. Rows cross to and from SQLite as JSON text, which is several times
 * faster than one value at a time. Table and column names come from the schema, never from a file.
 */
import { splitIntoChunks } from '../domain/collections';

const PROGRESS_CHUNK_SIZE = 5000;
const REJECTED_ROW_PATTERN =
  /constraint failed|cannot store|datatype mismatch|malformed JSON/i;

export class InvalidTablesError extends Error {
  name = 'InvalidTablesError';
}

/** Lists `{ tableName, columns }` in creation order, so a table follows the tables it refers to. */
async function listTableSchemas(transaction) {
  const rows = await transaction.getAllRows(
    `SELECT name AS tableName,
       (SELECT json_group_array(json_array(info.name, info.type))
        FROM pragma_table_info(entry.name) AS info) AS columnsJson
     FROM sqlite_schema AS entry WHERE type = 'table' ORDER BY rowid`,
  );
  return rows.map(({ tableName, columnsJson }) => {
    const columnTypes = JSON.parse(columnsJson);
    return {
      tableName,
      columnTypes,
      columns: columnTypes.map(([column]) => column),
    };
  });
}

// json_array rounds a REAL to 15 digits. quote keeps all of them, and writes NULL in capitals.
function getJsonExpression([column, type]) {
  return type === 'REAL' ? `json(lower(quote(${column})))` : column;
}

/** Returns `{ [tableName]: { columns, rows } }`, where a row is an array of stored values. */
export function readAllTables(database) {
  return database.runTransaction(async transaction => {
    const tables = {};
    for (const { tableName, columns, columnTypes } of await listTableSchemas(
      transaction,
    )) {
      const { rowsJson } = await transaction.getFirstRow(
        `SELECT json_group_array(json_array(${columnTypes.map(getJsonExpression)})) AS rowsJson FROM ${tableName}`,
      );
      tables[tableName] = { columns, rows: JSON.parse(rowsJson) };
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

function insertRows(transaction, { tableName, columns }, fileColumns, rows) {
  return transaction.runStatement(
    `WITH source AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(CAST(? AS TEXT)))
     INSERT INTO ${tableName}
     SELECT ${columns.map(column => `jsonb_extract(cells, '$[${fileColumns.indexOf(column)}]')`)} FROM source`,
    // Bytes are copied into SQLite, where a string would be transcoded on the way.
    [new TextEncoder().encode(JSON.stringify(rows))],
  );
}

/** Fills an empty database. Creating the indexes last is faster than updating them for each row. */
async function insertAllTables(transaction, tables, onProgress) {
  const schemas = await listTableSchemas(transaction);
  assertSameNames(
    'tables',
    Object.keys(tables),
    schemas.map(({ tableName }) => tableName),
  );
  const indexes = await transaction.getAllRows(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL",
  );
  for (const { name } of indexes) {
    await transaction.runStatement(`DROP INDEX ${name}`);
  }

  const totalRowCount = Object.values(tables).reduce(
    (sum, { rows }) => sum + rows.length,
    0,
  );
  let insertedRowCount = 0;
  for (const schema of schemas) {
    const { columns, rows } = tables[schema.tableName];
    assertSameNames(`columns of ${schema.tableName}`, columns, schema.columns);
    for (const chunk of splitIntoChunks(rows, PROGRESS_CHUNK_SIZE)) {
      await insertRows(transaction, schema, columns, chunk);
      insertedRowCount += chunk.length;
      onProgress?.(insertedRowCount / totalRowCount);
    }
  }
  for (const { sql } of indexes) {
    await transaction.runStatement(sql);
  }
}

/**
 * Resolves to the bytes of a new database that holds `tables`, which thereby pass every type and
 * constraint of the schema. `onProgress` receives the inserted fraction of all rows.
 */
export async function createImageFromTables(database, tables, onProgress) {
  try {
    return await database.createImage(transaction =>
      insertAllTables(transaction, tables, onProgress),
    );
  } catch (error) {
    throw REJECTED_ROW_PATTERN.test(error.message)
      ? new InvalidTablesError(error.message)
      : error;
  }
}
