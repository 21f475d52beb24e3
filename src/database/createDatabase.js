import { createTaskQueue } from '../utils/createTaskQueue';
import { migrateDatabase } from './migrateDatabase';

/** The handle that a transaction's callback receives. A nested `runTransaction` joins it. */
function createTransaction(connection) {
  const transaction = {
    getAllRows: (sql, parameters = []) =>
      connection.getAllAsync(sql, parameters),
    getFirstRow: (sql, parameters = []) =>
      connection.getFirstAsync(sql, parameters),
    runStatement: (sql, parameters = []) =>
      connection.runAsync(sql, parameters),
    runTransaction: runStatements => runStatements(transaction),
  };
  return transaction;
}

async function initializeConnection(connection) {
  try {
    await connection.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
    );
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return connection;
}

/**
 * The app's handle on SQLite. It opens and migrates the file on first use, and runs one call at
 * a time because an expo-sqlite transaction captures every concurrent statement. Inside
 * `runTransaction`, use the callback's argument: a call on the outer handle would deadlock.
 */
export function createDatabase(databaseFile) {
  const enqueueTask = createTaskQueue();
  let connection = null;

  function enqueueOperation(runOperation) {
    return enqueueTask(async () => {
      connection ??= await initializeConnection(
        await databaseFile.openConnection(),
      );
      return runOperation(createTransaction(connection));
    });
  }

  /** Closes the connection before `changeFile`. The next call opens the file again. */
  function enqueueFileChange(changeFile) {
    return enqueueTask(async () => {
      await connection?.closeAsync();
      connection = null;
      await changeFile();
    });
  }

  /** Runs `runStatements` on a new, migrated database in memory, and resolves to its bytes. */
  async function createImage(runStatements) {
    const memoryConnection = await initializeConnection(
      await databaseFile.openMemoryConnection(),
    );
    try {
      await memoryConnection.withTransactionAsync(() =>
        runStatements(createTransaction(memoryConnection)),
      );
      return await memoryConnection.serializeAsync();
    } finally {
      await memoryConnection.closeAsync();
    }
  }

  return {
    getAllRows: (sql, parameters) =>
      enqueueOperation(handle => handle.getAllRows(sql, parameters)),
    getFirstRow: (sql, parameters) =>
      enqueueOperation(handle => handle.getFirstRow(sql, parameters)),
    runStatement: (sql, parameters) =>
      enqueueOperation(handle => handle.runStatement(sql, parameters)),
    runTransaction: runStatements =>
      enqueueOperation(async transaction => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await runStatements(transaction);
        });
        return result;
      }),
    createImage,
    /** Replaces the file's content with a result of `createImage`, in one transaction. */
    replaceFile: image =>
      enqueueFileChange(() => databaseFile.replaceFile(image)),
    /** Deletes the file and its journal. The next call creates an empty database. */
    deleteFile: () => enqueueFileChange(() => databaseFile.deleteFile()),
  };
}
