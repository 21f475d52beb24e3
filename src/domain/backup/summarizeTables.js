/** Returns the profile's `displayName`, and `rowCounts` by table name. */
export function summarizeTables(tables) {
  const { columns, rows } = tables.profile;
  return {
    displayName: rows[0][columns.indexOf('displayName')],
    rowCounts: Object.fromEntries(
      Object.entries(tables).map(([name, table]) => [name, table.rows.length]),
    ),
  };
}
