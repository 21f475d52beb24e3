import {
  insertReadings,
  insertSputumEntries,
} from '../../dev/sampleData/bulkInserts';
import { saveQuitState } from '../../src/database/quitRepository';
import { createQuitState } from '../../src/domain/quit';
import { createTestServices, parseInstant } from '../createTestServices';

function createLogEntry(localDateTime) {
  const [localDate, localTime] = localDateTime.split('T');
  return {
    id: localDateTime,
    takenAt: parseInstant(localDateTime),
    localDate,
    localTime,
  };
}

/** `localDateTime` is 'YYYY-MM-DDTHH:mm', and is also the default id. */
export function createReading(localDateTime, overrides) {
  return {
    ...createLogEntry(localDateTime),
    spo2: 93,
    pulse: 78,
    o2Flow: null,
    onOxygen: false,
    symptoms: [],
    ...overrides,
  };
}

/** `localDateTime` is 'YYYY-MM-DDTHH:mm', and is also the default id. */
export function createSputumEntry(localDateTime, overrides) {
  return {
    ...createLogEntry(localDateTime),
    color: 'white',
    amount: 'small',
    thickness: 'thin',
    blood: false,
    ...overrides,
  };
}

/** Test services whose database holds the given records. `quit` goes to createQuitState. */
export async function createTrackerServices({
  now = '2027-03-10T09:00',
  readings = [],
  sputumEntries = [],
  quit,
} = {}) {
  const services = await createTestServices({ now });
  await insertReadings(services.database, readings);
  await insertSputumEntries(services.database, sputumEntries);
  if (quit) {
    await saveQuitState(services.database, createQuitState(quit));
  }
  return services;
}
