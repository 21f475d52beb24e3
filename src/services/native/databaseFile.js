import { File } from 'expo-file-system';
import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

const DATABASE_NAME = 'meadowlark.db';
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

async function runWithConnection(connection, runOperation) {
  try {
    await runOperation(connection);
  } finally {
    await connection.closeAsync();
  }
}

// SQLite's backup API writes the destination in one transaction, which it rolls back on failure.
async function copyToFile(sourceDatabase) {
  await runWithConnection(
    await openDatabaseAsync(DATABASE_NAME),
    destDatabase => backupDatabaseAsync({ sourceDatabase, destDatabase }),
  );
}

export const databaseFile = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
  // By default expo-sqlite returns the open connection of the same name.
  openMemoryConnection: () =>
    openDatabaseAsync(':memory:', { useNewConnection: true }),
  replaceFile: async image =>
    runWithConnection(await deserializeDatabaseAsync(image), copyToFile),
  // expo-sqlite's deleteDatabaseAsync leaves the journal files. The directory stays, because it
  // carries the iOS backup exclusion.
  async deleteFile() {
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(
        `file://${defaultDatabaseDirectory}`,
        DATABASE_NAME + suffix,
      );
      if (file.exists) {
        file.delete();
      }
    }
  },
};
