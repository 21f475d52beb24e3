import { createTestServices } from '../../../test/createTestServices';
import { runWithStatementFailure } from '../../../test/expectAtomicOperation';
import { createDatabase } from '../createDatabase';
import { NewerDatabaseError } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';
import { getProfile, updateProfile } from '../profileRepository';

test('a failure at any statement of a migration leaves the file unchanged', async () => {
  const { database, databaseFile } = await createTestServices({
    scenario: null,
  });
  const connection = await databaseFile.openConnection();
  const readSchemaState = () =>
    connection.getFirstAsync(
      'SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema) AS objectCount FROM pragma_user_version',
      [],
    );
  const openDatabase = () => database.runTransaction(() => {});

  for (
    let failureIndex = 0;
    await runWithStatementFailure(databaseFile, failureIndex, openDatabase);
    failureIndex += 1
  ) {
    expect(await readSchemaState()).toEqual({ version: 0, objectCount: 0 });
  }
  expect(await readSchemaState()).toMatchObject({ version: MIGRATIONS.length });
});

test('refuses a file from a newer schema version', async () => {
  const { database, databaseFile } = await createTestServices();
  await database.runStatement(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(getProfile(createDatabase(databaseFile))).rejects.toThrow(
    NewerDatabaseError,
  );
});

test('a write during a failing transaction is not rolled back with it', async () => {
  const { database } = await createTestServices();
  await Promise.allSettled([
    updateProfile(database, { zip: 'invalid' }),
    database.runStatement("UPDATE profile SET displayName = 'Ruth'"),
  ]);
  expect(await getProfile(database)).toMatchObject({
    zip: '02134',
    displayName: 'Ruth',
  });
});

test('stores SQL syntax in a value as text', async () => {
  const { database } = await createTestServices();
  const displayName = "O'Neil'); DROP TABLE profile; --";
  await updateProfile(database, { displayName });
  expect(await getProfile(database)).toMatchObject({ displayName });
});
