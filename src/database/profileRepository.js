import { defineTable } from './defineTable';

const profileTable = defineTable('profile', {
  booleanColumns: ['useLocation', 'remindersEnabled'],
});

/** Returns null until onboarding is finished. */
export function getProfile(database) {
  return profileTable.selectRecord(database);
}

export function insertProfile(database, profile) {
  return profileTable.insertRecords(database, [profile]);
}

export function updateProfile(database, changes) {
  return database.runTransaction(async transaction => {
    const { id } = await getProfile(transaction);
    await profileTable.updateRecord(transaction, id, changes);
  });
}
