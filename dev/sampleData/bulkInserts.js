/** Multi-row inserts for sample data and tests. Each takes `(database, records)`. */
import { defineTable } from '../../src/database/defineTable';

function defineInsert(tableName, jsonColumns = []) {
  return defineTable(tableName, { jsonColumns }).insertRecords;
}

export const insertAppointments = defineInsert('appointments', ['questions']);
export const insertBreathingSessions = defineInsert('breathingSessions');
export const insertCheckIns = defineInsert('checkIns');
export const insertExacerbations = defineInsert('exacerbations');
export const insertReadings = defineInsert('readings', ['symptoms']);
export const insertSputumEntries = defineInsert('sputumEntries');
export const insertUses = defineInsert('medicationUses');
