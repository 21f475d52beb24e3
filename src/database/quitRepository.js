import { defineTable } from './defineTable';

const QUIT_STATE_ID = 1;

const quitTable = defineTable('quitState', { booleanColumns: ['timeKnown'] });

/** Returns null when no quit date is set. */
export function getQuitState(database) {
  return quitTable.selectRecord(database);
}

export function saveQuitState(database, quitState) {
  return quitTable.upsertRecord(database, { ...quitState, id: QUIT_STATE_ID });
}

export function deleteQuitState(database) {
  return quitTable.deleteRecord(database, QUIT_STATE_ID);
}
