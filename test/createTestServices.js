import initSqlJs from 'sql.js';
import { seedScenario } from '../dev/sampleData';
import { createFakeDatabaseFile } from './fakes/createFakeDatabaseFile';
import { createFakeServices } from './fakes/createFakeServices';

const sqlModulePromise = initSqlJs();

/** Parses 'YYYY-MM-DDTHH:mm' in the current time zone. */
export function parseInstant(localDateTime) {
  return new Date(localDateTime).getTime();
}

/** Fake services on real SQLite, seeded with `scenario`; null is a fresh install. */
export async function createTestServices({
  now = '2027-03-02T09:00',
  scenario = 'empty',
  databaseBytes,
  ...options
} = {}) {
  const services = createFakeServices({
    now: parseInstant(now),
    databaseFile: createFakeDatabaseFile(await sqlModulePromise, {
      initialBytes: databaseBytes,
    }),
    providerUrl: 'http://localhost/providers/normal',
    // Without a key Today makes no request, so only the lookup tests need msw.
    airNowApiKey: null,
    isReducedMotion: true,
    ...options,
  });
  if (scenario) {
    await seedScenario(services, scenario);
  }
  return services;
}
