import { defineLogTable } from './defineLogTable';

const readingTable = defineLogTable('readings', {
  booleanColumns: ['onOxygen'],
  jsonColumns: ['symptoms'],
});

export const getReading = readingTable.selectById;
export const getLatestReading = readingTable.selectLatest;
export const getReadingPage = readingTable.selectPage;
export const listReadingsByDateRange = readingTable.selectByDateRange;
export const insertReadings = readingTable.insertRecords;
export const saveReading = readingTable.upsertRecord;
export const deleteReading = readingTable.deleteRecord;
