import { defineTable } from './defineTable';

const actionPlanTable = defineTable('actionPlan', { jsonColumns: ['zones'] });

/** Returns null until the user saves a plan. */
export function getActionPlan(database) {
  return actionPlanTable.selectRecord(database, 'WHERE id = 1');
}

export function saveActionPlan(database, plan) {
  return actionPlanTable.upsertRecord(database, { ...plan, id: 1 });
}
