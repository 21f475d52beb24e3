/** The part of expo-sqlite's SQLiteDatabase that the app calls, on a sql.js database. */
export function createFakeConnection(
  sqlite,
  { onStatement, onCommit, onClose },
) {
  let isInTransaction = false;

  // Like expo-sqlite, this reads the column names once. sql.js's row objects read them for each row.
  async function getAllAsync(sql, parameters) {
    await onStatement(sql, parameters);
    const [{ columns, values = [] } = {}] = sqlite.exec(sql, parameters);
    return values.map(cells => {
      const row = {};
      columns.forEach((column, index) => {
        row[column] = cells[index];
      });
      return row;
    });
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
        onCommit?.();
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
      onCommit?.();
    },
    serializeAsync: async () => sqlite.export(),
    closeAsync: async () => onClose?.(),
  };
}
