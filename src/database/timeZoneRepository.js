import { defineTable } from './defineTable';

const ROW_ID = 1;
const timeZoneTable = defineTable('timeZoneState', {
  booleanColumns: ['hasUnseenChange'],
});

/** Returns the time zone of the last dose sync, or null before the first. */
export function getTimeZoneState(database) {
  return timeZoneTable.selectRecord(database);
}

export function saveTimeZoneState(database, state) {
  return timeZoneTable.upsertRecord(database, { id: ROW_ID, ...state });
}

export function markTimeZoneChangeSeen(database) {
  return timeZoneTable.updateRecord(database, ROW_ID, {
    hasUnseenChange: false,
  });
}
