import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';
}

/** Applies every migration after the file's `user_version`, all in one transaction. */
export async function migrateDatabase(connection) {
  const { user_version: fileVersion } = await connection.getFirstAsync(
    'PRAGMA user_version',
    [],
  );
  const schemaVersion = MIGRATIONS.length;
  if (fileVersion > schemaVersion) {
    throw new NewerDatabaseError(
      `fileVersion must not exceed schemaVersion: fileVersion=${fileVersion}, schemaVersion=${schemaVersion}`,
    );
  }
  if (fileVersion === schemaVersion) {
    return;
  }
  await connection.withTransactionAsync(async () => {
    for (const statement of MIGRATIONS.slice(fileVersion).flat()) {
      await connection.execAsync(statement);
    }
    await connection.execAsync(`PRAGMA user_version = ${schemaVersion}`);
  });
}
