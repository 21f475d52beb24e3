import { readAllTables } from '../src/database/backupRepository';

const INJECTED_MESSAGE = 'injected statement failure';

/** Runs `runOperation` with its statement at `failureIndex` failing. Resolves to false if it had no such statement. */
export async function runWithStatementFailure(
  databaseFile,
  failureIndex,
  runOperation,
) {
  let statementCount = 0;
  databaseFile.setStatementListener(() => {
    statementCount += 1;
    if (statementCount === failureIndex + 1) {
      throw new Error(INJECTED_MESSAGE);
    }
  });
  const [{ reason }] = await Promise.allSettled([runOperation()]);
  databaseFile.setStatementListener(null);
  const wasInjected = statementCount > failureIndex;
  expect(reason?.message).toBe(wasInjected ? INJECTED_MESSAGE : undefined);
  return wasInjected;
}

/** Fails each statement of `runOperation` in turn, and expects the tables to change only when none fails. */
export async function expectAtomicOperation(
  { database, databaseFile },
  runOperation,
) {
  const initialTables = await readAllTables(database);
  for (
    let failureIndex = 0;
    await runWithStatementFailure(databaseFile, failureIndex, runOperation);
    failureIndex += 1
  ) {
    expect(await readAllTables(database)).toEqual(initialTables);
  }
  expect(await readAllTables(database)).not.toEqual(initialTables);
}
