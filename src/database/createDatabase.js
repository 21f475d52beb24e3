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

/**
 * The app's handle on SQLite. It opens and migrates the file on first use, and runs one call at
 * a time because an expo-sqlite transaction captures every concurrent statement. Inside
 * `runTransaction`, use the callback's argument: a call on the outer handle would deadlock.
 */
export function createDatabase(databaseFile) {
  const enqueueTask = createTaskQueue();
  let connection = null;

  async function openConnection() {
    const newConnection = await databaseFile.openConnection();
    try {
      await newConnection.execAsync(
        'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
      );
      await migrateDatabase(newConnection);
    } catch (error) {
      await newConnection.closeAsync();
      throw error;
    }
    return newConnection;
  }

  function enqueueOperation(runOperation) {
    return enqueueTask(async () => {
      connection ??= await openConnection();
      return runOperation(createTransaction(connection));
    });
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
    /** Deletes the file and its journal. The next call creates an empty database. */
    deleteFile: () =>
      enqueueTask(async () => {
        await connection?.closeAsync();
        connection = null;
        await databaseFile.deleteFile();
      }),
  };
}
