import { invalidateCheckpoints } from './baselineRepository';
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

export const {
  upsertRecord: upsertMedication,
  updateRecord: updateMedication,
} = medicationTable;

/** Also deletes the medication's doses and uses. */
export function deleteMedication(database, id) {
  return database.runTransaction(async transaction => {
    for (const tableName of ['doseEvents', 'medicationUses']) {
      await invalidateCheckpoints(transaction, tableName, 'medicationId', id);
    }
    await medicationTable.deleteRecord(transaction, id);
  });
}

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
