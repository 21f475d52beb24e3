import {
  createImageFromTables,
  InvalidTablesError,
  readAllTables,
} from '../database/backupRepository';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '../domain/backup/parseBackup';
import { summarizeTables } from '../domain/backup/summarizeTables';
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

/** Writes a backup file and opens the share sheet. Resolves to the outcome of `shareFile`. */
export async function shareBackup(services) {
  const { clock, files, sharing } = services;
  const now = clock.getNow();
  const uri = await files.writeExport(
    `Meadowlark-backup-${getLocalDate(now)}.json`,
    await createBackupText(services),
  );
  const outcome = await sharing.shareFile({
    uri,
    mimeType: 'application/json',
    title: 'Meadowlark backup',
  });
  if (outcome === 'shared') {
    await savePreferences(services, { lastBackupAt: now });
  }
  return outcome;
}

/**
 * Reads and validates a picked file without changing anything. Resolves to
 * `{ createdAt, preferences, displayName, rowCounts, databaseImage }`. A refusal is a BackupError.
 */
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
  const { createdAt, preferences, tables } = parseBackup(
    await files.readText(uri),
  );
  try {
    const databaseImage = await createImageFromTables(
      database,
      tables,
      onProgress,
    );
    return {
      createdAt,
      preferences,
      databaseImage,
      ...summarizeTables(tables),
    };
  } catch (error) {
    throw error instanceof InvalidTablesError
      ? new BackupError('damaged', error.message)
      : error;
  }
}

/** Replaces the preferences and all records with a result of readBackupFile, or on failure neither. */
export async function restoreBackup(
  services,
  { createdAt, preferences, databaseImage },
) {
  const previousPreferences = await loadPreferences(services);
  await savePreferences(services, { ...preferences, lastBackupAt: createdAt });
  try {
    await services.database.replaceFile(databaseImage);
  } catch (error) {
    await savePreferences(services, previousPreferences);
    throw error;
  }
}
