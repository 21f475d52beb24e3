import { AIR_CACHE_TTL_MS } from '../domain/airQuality';
import { defineTable } from './defineTable';

const airReadingTable = defineTable('airReadings', {
  jsonColumns: ['otherPollutants'],
});

export function getAirReading(database, locationKey) {
  return airReadingTable.selectRecord(database, 'WHERE locationKey = ?', [
    locationKey,
  ]);
}

/** Returns the reading saved last. It orders by `id`, which a clock change cannot affect. */
export function getLatestAirReading(database) {
  return airReadingTable.selectRecord(
    database,
    'WHERE id = (SELECT max(id) FROM airReadings)',
  );
}

/** Makes `reading` the latest, and deletes expired rows so that no location history builds up. */
export function saveAirReading(database, reading, now) {
  return database.runTransaction(async transaction => {
    await transaction.runStatement(
      'DELETE FROM airReadings WHERE locationKey = ? OR fetchedAt NOT BETWEEN ? AND ?',
      [reading.locationKey, now - AIR_CACHE_TTL_MS, now],
    );
    await airReadingTable.insertRecords(transaction, [
      { ...reading, id: null },
    ]);
  });
}
