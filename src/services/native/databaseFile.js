import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'meadowlark.db';
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export const databaseFile = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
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
