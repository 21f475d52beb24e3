/** Each frozen database holds the same records as the frozen backup of its version. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS } from '../src/database/migrations';
import { BACKUP_FORMAT_VERSION } from '../src/domain/backup/parseBackup';
import { readBackupFile, restoreBackup } from '../src/services/backup';
import { createTestServices } from './createTestServices';

const readFixture = fileName =>
  readFileSync(path.join(__dirname, 'fixtures/released', fileName));
const listVersions = latestVersion =>
  Array.from({ length: latestVersion }, (_, index) => index + 1);

function openFrozenDatabase(version) {
  return createTestServices({
    scenario: null,
    databaseBytes: new Uint8Array(readFixture(`database-v${version}.sqlite`)),
  });
}

async function expectFrozenRecords({ database }, version) {
  const { tables } = JSON.parse(readFixture(`backup-v${version}.json`));
  for (const [tableName, { columns, rows: expectedRows }] of Object.entries(
    tables,
  )) {
    const rows = await database.getAllRows(
      `SELECT ${columns.join(', ')} FROM ${tableName}`,
    );
    expect(rows.map(Object.values)).toEqual(expectedRows);
  }
}

describe.each(listVersions(MIGRATIONS.length))(
  'database version %d',
  version => {
    test('opens with every record', async () => {
      await expectFrozenRecords(await openFrozenDatabase(version), version);
    });

    test('migrates to the schema of a new database', async () => {
      const readSchema = ({ database }) =>
        database.getAllRows('SELECT sql FROM sqlite_schema ORDER BY name');
      expect(await readSchema(await openFrozenDatabase(version))).toEqual(
        await readSchema(await createTestServices()),
      );
    });
  },
);

test.each(listVersions(BACKUP_FORMAT_VERSION))(
  'backup version %d restores every record',
  async version => {
    const services = await createTestServices({ scenario: null });
    services.files.setPickedFile(
      String(readFixture(`backup-v${version}.json`)),
    );
    await restoreBackup(
      services,
      await readBackupFile(services, await services.files.pickFile()),
    );
    await expectFrozenRecords(services, version);
  },
);
