import { defineTable } from './defineTable';

const emergencyInfoTable = defineTable('emergencyInfo', {
  jsonColumns: ['contacts'],
});

/** Returns null until the user saves the form. */
export function getEmergencyInfo(database) {
  return emergencyInfoTable.selectRecord(database, 'WHERE id = 1');
}

export function saveEmergencyInfo(database, emergencyInfo) {
  return emergencyInfoTable.upsertRecord(database, { ...emergencyInfo, id: 1 });
}
