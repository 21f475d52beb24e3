import fc from 'fast-check';
import { createTestServices } from '../../../test/createTestServices';
import { expectAtomicOperation } from '../../../test/expectAtomicOperation';
import { readAllTables } from '../../database/backupRepository';
import { JSON_COLUMN_SCHEMAS } from '../../domain/backup/jsonColumnSchemas';
import { BackupError, MAX_BACKUP_BYTES } from '../../domain/backup/parseBackup';
import {
  createBackupText,
  readBackupFile,
  restoreBackup,
  shareBackup,
} from '../backup';
import { deleteAllData } from '../deleteAllData';
import { loadPreferences, savePreferences } from '../preferences';

async function readBackupText(services, text, sizeBytes) {
  services.files.setPickedFile(text, sizeBytes);
  return readBackupFile(services, await services.files.pickFile());
}

async function createTypicalBackup() {
  const services = await createTestServices({ scenario: 'typical' });
  return { services, text: await createBackupText(services) };
}

function editJson(text, applyEdit) {
  const json = JSON.parse(text);
  applyEdit(json);
  return JSON.stringify(json);
}

function setCell(text, tableName, column, value) {
  return editJson(text, ({ tables }) => {
    tables[tableName].rows.at(-1)[tables[tableName].columns.indexOf(column)] =
      value;
  });
}

function reverseKeys(_, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test('ten years of records survive backup, deletion and restore', async () => {
  const services = await createTestServices({ scenario: 'ten-years' });
  const expectedJson = JSON.stringify(await readAllTables(services.database));
  const text = await createBackupText(services);
  await deleteAllData(services);
  await restoreBackup(services, await readBackupText(services, text));
  // A failing toEqual would print megabytes.
  expect(
    JSON.stringify(await readAllTables(services.database)) === expectedJson,
  ).toBe(true);
});

test('restores the preferences', async () => {
  const [source, target] = [
    await createTestServices(),
    await createTestServices(),
  ];
  await savePreferences(source, { textScale: 1.3 });
  await restoreBackup(
    target,
    await readBackupText(target, await createBackupText(source)),
  );
  expect((await loadPreferences(target)).textScale).toBe(1.3);
});

test.each([
  [
    'CRLF line ends and indentation',
    text =>
      JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['another key order', text => JSON.stringify(JSON.parse(text), reverseKeys)],
  ['a byte order mark', text => `\uFEFF${text}\n`],
])('a file with %s restores the same tables', async (_, rewriteText) => {
  const { services, text } = await createTypicalBackup();
  const target = await createTestServices();
  await restoreBackup(target, await readBackupText(target, rewriteText(text)));
  expect(await readAllTables(target.database)).toEqual(
    await readAllTables(services.database),
  );
});

test.each([
  ['a truncated file', 'incomplete', text => text.slice(0, -100)],
  ['an empty file', 'foreign', () => ''],
  ['another JSON file', 'foreign', () => '{"name":"recipes"}'],
  [
    'a newer formatVersion',
    'newer',
    text => text.replace('"formatVersion":1', '"formatVersion":2'),
  ],
  [
    'a missing table',
    'damaged',
    text => editJson(text, json => delete json.tables.readings),
  ],
  [
    'a missing profile',
    'damaged',
    text => editJson(text, json => json.tables.profile.rows.pop()),
  ],
  [
    'an unknown column',
    'damaged',
    text => text.replace('"spo2"', '"spo2) --"'),
  ],
  [
    'a value out of range',
    'damaged',
    text => setCell(text, 'readings', 'spo2', 101),
  ],
  [
    'a value of another type',
    'damaged',
    text => setCell(text, 'readings', 'takenAt', 'noon'),
  ],
  [
    'an impossible date',
    'damaged',
    text => setCell(text, 'checkIns', 'localDate', '2027-02-30'),
  ],
  [
    'a broken reference',
    'damaged',
    text => setCell(text, 'medicationUses', 'medicationId', 'unknown'),
  ],
  [
    'an invalid JSON column',
    'damaged',
    text => setCell(text, 'medications', 'times', '["25:00"]'),
  ],
])('refuses %s as %s', async (_, expectedCode, rewriteText) => {
  const { services, text } = await createTypicalBackup();
  await expect(
    readBackupText(services, rewriteText(text)),
  ).rejects.toMatchObject({ code: expectedCode });
});

test('refuses a file over the size limit before reading it', async () => {
  const services = await createTestServices();
  services.files.readText = () =>
    Promise.reject(new Error('readText must not be called'));
  await expect(
    readBackupText(services, '', MAX_BACKUP_BYTES + 1),
  ).rejects.toMatchObject({ code: 'tooLarge' });
});

test('validating a file changes no table', async () => {
  const { text } = await createTypicalBackup();
  const target = await createTestServices();
  const expectedTables = await readAllTables(target.database);
  await readBackupText(target, text);
  expect(await readAllTables(target.database)).toEqual(expectedTables);
});

test('a failure at any statement of a restore leaves the data unchanged', async () => {
  const target = await createTestServices({ scenario: 'typical' });
  const { text } = await createTypicalBackup();
  await expectAtomicOperation(target, async () =>
    restoreBackup(target, await readBackupText(target, text)),
  );
});

test('a restore onto a full disk keeps the preferences', async () => {
  const target = await createTestServices();
  const backup = await readBackupText(target, await createBackupText(target));
  await savePreferences(target, { textScale: 1.3 });
  target.databaseFile.setIsDiskFull(true);
  await expect(restoreBackup(target, backup)).rejects.toThrow('disk is full');
  expect((await loadPreferences(target)).textScale).toBe(1.3);
});

test('a failure to save the preferences keeps the records', async () => {
  const target = await createTestServices();
  const expectedTables = await readAllTables(target.database);
  const { text } = await createTypicalBackup();
  const backup = await readBackupText(target, text);
  target.settingsStorage.setEntries = () =>
    Promise.reject(new Error('write failed'));
  await expect(restoreBackup(target, backup)).rejects.toThrow('write failed');
  expect(await readAllTables(target.database)).toEqual(expectedTables);
});

test('a restored database has every table and index of the schema', async () => {
  const { services, text } = await createTypicalBackup();
  const listSchema = () =>
    services.database.getAllRows(
      'SELECT name, sql FROM sqlite_schema ORDER BY name',
    );
  const expectedSchema = await listSchema();
  await restoreBackup(services, await readBackupText(services, text));
  expect(await listSchema()).toEqual(expectedSchema);
});

test('a cancelled share does not count as a backup', async () => {
  const services = await createTestServices();
  services.sharing.shareFile = async () => 'canceled';
  await shareBackup(services);
  expect((await loadPreferences(services)).lastBackupAt).toBeNull();
});

test('every JSON column has a schema', async () => {
  const { database } = await createTestServices();
  const tables = await database.getAllRows(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'table'",
  );
  const expectedColumns = tables.flatMap(({ name, sql }) =>
    [...sql.matchAll(/json_type\((\w+)/g)].map(
      ([, column]) => `${name}.${column}`,
    ),
  );
  const columns = Object.entries(JSON_COLUMN_SCHEMAS).flatMap(
    ([name, schemas]) =>
      Object.keys(schemas).map(column => `${name}.${column}`),
  );
  expect(columns.sort()).toEqual(expectedColumns.sort());
});

test('returns a backup or a BackupError for any input', async () => {
  const services = await createTestServices();
  const text = await createBackupText(services);
  const validJson = JSON.parse(text);
  const inputArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc
      .tuple(fc.constantFrom(...Object.keys(validJson)), fc.jsonValue())
      .map(([key, value]) => JSON.stringify({ ...validJson, [key]: value })),
    fc
      .tuple(
        fc.constantFrom(...validJson.tables.profile.columns),
        fc.jsonValue(),
      )
      .map(([column, value]) => setCell(text, 'profile', column, value)),
  );
  await fc.assert(
    fc.asyncProperty(inputArbitrary, input =>
      readBackupText(services, input).then(
        backup => 'databaseImage' in backup,
        error => error instanceof BackupError,
      ),
    ),
    { seed: 1, numRuns: 300 },
  );
});
