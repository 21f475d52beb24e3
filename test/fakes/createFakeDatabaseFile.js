const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE)/;

/** The part of expo-sqlite's SQLiteDatabase that the app calls, on a sql.js database. */
function createConnection(sqlite, { onStatement, onCommit }) {
  let isInTransaction = false;

  async function getAllAsync(sql, parameters) {
    await onStatement(sql, parameters);
    const rows = [];
    sqlite.each(sql, parameters, row => rows.push(row));
    return rows;
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) =>
      (await getAllAsync(sql, parameters))[0] ?? null,
    async execAsync(sql) {
      await onStatement(sql, []);
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      await onStatement(sql, parameters);
      sqlite.run(sql, parameters);
      const changes = sqlite.getRowsModified();
      if (!isInTransaction) {
        onCommit();
      }
      return { changes };
    },
    async withTransactionAsync(runStatements) {
      sqlite.run('BEGIN');
      isInTransaction = true;
      try {
        await runStatements();
        sqlite.run('COMMIT');
      } catch (error) {
        sqlite.run('ROLLBACK');
        throw error;
      } finally {
        isInTransaction = false;
      }
      onCommit();
    },
    async closeAsync() {},
  };
}

/**
 * A database file on real SQLite, in memory. `saveBytes` receives the file after each commit. With
 * `yieldToEventLoop`, each statement completes in a later task, as it does on expo-sqlite's thread.
 */
export function createFakeDatabaseFile(
  SQL,
  { initialBytes, saveBytes, yieldToEventLoop } = {},
) {
  let sqlite = new SQL.Database(initialBytes);
  let statementListener = null;

  function exportBytes() {
    const bytes = sqlite.export();
    // export() reopens the database, which resets its pragmas.
    sqlite.run('PRAGMA foreign_keys = ON');
    return bytes;
  }

  const saveFile = () => saveBytes?.(exportBytes());

  function rejectWrite(sql) {
    if (WRITE_STATEMENT_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
  }

  return {
    openConnection: async () =>
      createConnection(sqlite, {
        async onStatement(sql, parameters) {
          await yieldToEventLoop?.();
          await statementListener?.(sql, parameters);
        },
        onCommit: saveFile,
      }),
    async deleteFile() {
      sqlite.close();
      sqlite = new SQL.Database();
      saveFile();
    },

    exportBytes,
    /** `listener(sql, parameters)` runs before each statement, and fails it by throwing. */
    setStatementListener(listener) {
      statementListener = listener;
    },
    setIsDiskFull(isDiskFull) {
      statementListener = isDiskFull ? rejectWrite : null;
    },
  };
}
