import { createFakeConnection } from './createFakeConnection';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE)/;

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
  let isDiskFull = false;

  function exportBytes() {
    const bytes = sqlite.export();
    // export() reopens the database, which resets its pragmas.
    sqlite.run('PRAGMA foreign_keys = ON');
    return bytes;
  }

  const saveFile = () => saveBytes?.(exportBytes());

  function setFileBytes(bytes) {
    sqlite.close();
    sqlite = new SQL.Database(bytes);
    saveFile();
  }

  function assertDiskHasSpace() {
    if (isDiskFull) {
      throw new Error('database or disk is full');
    }
  }

  async function beginStatement(sql, parameters) {
    await yieldToEventLoop?.();
    await statementListener?.(sql, parameters);
  }

  return {
    openConnection: async () =>
      createFakeConnection(sqlite, {
        async onStatement(sql, parameters) {
          await beginStatement(sql, parameters);
          if (WRITE_STATEMENT_PATTERN.test(sql)) {
            assertDiskHasSpace();
          }
        },
        onCommit: saveFile,
      }),
    async openMemoryConnection() {
      const memorySqlite = new SQL.Database();
      return createFakeConnection(memorySqlite, {
        onStatement: beginStatement,
        onClose: () => memorySqlite.close(),
      });
    },
    async replaceFile(image) {
      assertDiskHasSpace();
      setFileBytes(image);
    },
    deleteFile: async () => setFileBytes(undefined),

    exportBytes,
    /** `listener(sql, parameters)` runs before each statement, and fails it by throwing. */
    setStatementListener(listener) {
      statementListener = listener;
    },
    setIsDiskFull(value) {
      isDiskFull = value;
    },
  };
}
