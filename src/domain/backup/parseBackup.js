import * as v from 'valibot';
import { preferencesSchema } from '../preferences';
import { JSON_COLUMN_SCHEMAS } from './jsonColumnSchemas';

export const BACKUP_FORMAT = 'meadowlark-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 100 * 1000 * 1000;

// The year 9999 in epoch milliseconds. No stored number is larger than an instant.
const MAX_CELL_MAGNITUDE = 253370764800000;

/** `code` is 'tooLarge', 'incomplete', 'foreign', 'newer' or 'damaged'. */
export class BackupError extends Error {
  name = 'BackupError';

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

function isStoredValue(value) {
  return (
    value === null ||
    typeof value === 'string' ||
    (typeof value === 'number' && Math.abs(value) < MAX_CELL_MAGNITUDE)
  );
}

const tableSchema = v.pipe(
  v.object({ columns: v.array(v.string()), rows: v.custom(Array.isArray) }),
  v.check(
    ({ columns, rows }) =>
      rows.every(
        row =>
          Array.isArray(row) &&
          row.length === columns.length &&
          row.every(isStoredValue),
      ),
    'each row must have one text, number or null for each column',
  ),
);

const backupSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  createdAt: v.pipe(v.number(), v.check(isStoredValue)),
  preferences: preferencesSchema,
  tables: v.pipe(
    v.record(v.string(), tableSchema),
    v.check(
      tables => tables.profile?.rows.length === 1,
      'tables.profile must have one row',
    ),
  ),
});

function parseJson(text) {
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError(
      text.includes(BACKUP_FORMAT) ? 'incomplete' : 'foreign',
      error.message,
    );
  }
}

function parseWithSchema(schema, value) {
  const { output, issues } = v.safeParse(schema, value, { abortEarly: true });
  if (issues) {
    throw new BackupError('damaged', v.summarize(issues));
  }
  return output;
}

function assertJsonColumns(tables) {
  for (const [tableName, { columns, rows }] of Object.entries(tables)) {
    for (const [column, schema] of Object.entries(
      JSON_COLUMN_SCHEMAS[tableName] ?? {},
    )) {
      const columnIndex = columns.indexOf(column);
      parseWithSchema(
        v.array(v.nullable(v.pipe(v.string(), v.parseJson(), schema))),
        rows.map(row => row[columnIndex]),
      );
    }
  }
}

/** Returns `{ createdAt, preferences, tables }`, or throws a BackupError. */
export function parseBackup(text) {
  const json = parseJson(text);
  if (json?.format !== BACKUP_FORMAT) {
    throw new BackupError('foreign', `format must be "${BACKUP_FORMAT}"`);
  }
  if (
    Number.isInteger(json.formatVersion) &&
    json.formatVersion > BACKUP_FORMAT_VERSION
  ) {
    throw new BackupError(
      'newer',
      `formatVersion must not exceed ${BACKUP_FORMAT_VERSION}: formatVersion=${json.formatVersion}`,
    );
  }
  const backup = parseWithSchema(backupSchema, json);
  assertJsonColumns(backup.tables);
  return backup;
}
