import { getProfile } from '../database/profileRepository';

/**
 * Runs `writeRecords(transaction)` only if the stored profile still has `expectedValues`. A
 * response can arrive after the user has deleted all data, restored a backup or changed location.
 */
export function writeIfProfileMatches(database, expectedValues, writeRecords) {
  return database.runTransaction(async transaction => {
    const profile = await getProfile(transaction);
    const isMatch =
      profile !== null &&
      Object.entries(expectedValues).every(
        ([key, value]) => profile[key] === value,
      );
    if (isMatch) {
      await writeRecords(transaction);
    }
  });
}
