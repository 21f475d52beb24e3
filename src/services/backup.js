import {
  InvalidTablesError,
  readAllTables,
  replaceAllTables,
  validateTables,
} from '../database/backupRepository';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '../domain/backup/parseBackup';
import { getLocalDate } from '../domain/dates';
import { loadPreferences, savePreferences } from './preferences';

export async function createBackupText(services) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: services.clock.getNow(),
    preferences: await loadPreferences(services),
    tables: await readAllTables(services.database),
  });
}

/** Writes a backup file and opens the share sheet. Resolves to false when the user cancels. */
export async function shareBackup(services) {
  const { clock, files, sharing } = services;
  const now = clock.getNow();
  const uri = await files.writeExport(
    `Meadowlark-backup-${getLocalDate(now)}.json`,
    await createBackupText(services),
  );
  const isShared = await sharing.shareFile({
    uri,
    mimeType: 'application/json',
    title: 'Meadowlark backup',
  });
  if (isShared) {
    await savePreferences(services, { lastBackupAt: now });
  }
  return isShared;
}

/** Reads and validates a picked file without changing anything. A refusal is a BackupError. */
export async function readBackupFile(
  { files, database },
  { uri, sizeBytes },
  onProgress,
) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `sizeBytes must not exceed ${MAX_BACKUP_BYTES}: sizeBytes=${sizeBytes}`,
    );
  }
  const backup = parseBackup(await files.readText(uri));
  try {
    await validateTables(database, backup.tables, onProgress);
  } catch (error) {
    throw error instanceof InvalidTablesError
      ? new BackupError('damaged', error.message)
      : error;
  }
  return backup;
}

/** Replaces all records in one transaction, which a failure to save the preferences also rolls back. */
export function restoreBackup(
  services,
  { tables, preferences, createdAt },
  onProgress,
) {
  return services.database.runTransaction(async transaction => {
    await replaceAllTables(transaction, tables, onProgress);
    await savePreferences(services, {
      ...preferences,
      lastBackupAt: createdAt,
    });
  });
}
