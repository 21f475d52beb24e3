import { defineTable } from './defineTable';

const medicationTable = defineTable('medications', {
  booleanColumns: ['isRescue', 'reminderOn', 'archived'],
  jsonColumns: ['times', 'days', 'courseSteps', 'supply'],
});

/** Includes archived medications. */
export function listMedications(database) {
  return medicationTable.selectRecords(
    database,
    'ORDER BY name COLLATE NOCASE, createdAt',
  );
}

export function getMedication(database, id) {
  return medicationTable.selectRecord(database, 'WHERE id = ?', [id]);
}

/** `deleteMedication` also deletes the medication's doses and uses. */
export const {
  upsertRecord: upsertMedication,
  updateRecord: updateMedication,
  deleteRecord: deleteMedication,
} = medicationTable;

export function listMedicationsStoredBefore(database, localDate) {
  return medicationTable.selectRecords(
    database,
    'WHERE storedThroughDate < ?',
    [localDate],
  );
}

export function advanceStoredThroughDate(database, localDate) {
  return database.runStatement(
    'UPDATE medications SET storedThroughDate = ? WHERE storedThroughDate < ?',
    [localDate, localDate],
  );
}
