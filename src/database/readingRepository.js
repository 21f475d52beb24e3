import { defineLogTable, NEWEST_FIRST } from './defineLogTable';

const readingTable = defineLogTable('readings', {
  booleanColumns: ['onOxygen'],
  jsonColumns: ['symptoms'],
});

export const getReading = readingTable.selectById;
export const getLatestReading = readingTable.selectLatest;
export const getReadingPage = readingTable.selectPage;
export const listReadingsByDateRange = readingTable.selectByDateRange;
export const saveReading = readingTable.upsertRecord;
export const deleteReading = readingTable.deleteRecord;

/** Returns the most recently recorded `o2Flow`, or null. */
export async function getLatestFlow(database) {
  const reading = await readingTable.selectRecord(
    database,
    `WHERE o2Flow IS NOT NULL ${NEWEST_FIRST}`,
  );
  return reading?.o2Flow ?? null;
}
