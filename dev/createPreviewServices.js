import { get as getStoredValue, set as setStoredValue } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { DAY_MS } from '../src/domain/dates';
import { createFakeDatabaseFile } from '../test/fakes/createFakeDatabaseFile';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { createFakeSettingsStorage } from '../test/fakes/createFakeSettingsStorage';
import { connectBrowserFeatures } from './connectBrowserFeatures';
import { seedScenario } from './sampleData';

const STORAGE_FAULTS = {
  full: ({ databaseFile }) => databaseFile.setIsDiskFull(true),
  stalled: ({ databaseFile }) =>
    databaseFile.setStatementListener(() => new Promise(() => {})),
  unreadable: ({ databaseFile }) =>
    databaseFile.setStatementListener(() => {
      throw new Error('unable to open database file');
    }),
};

const { port1, port2 } = new MessageChannel();
const pendingResolvers = [];
port1.onmessage = () => pendingResolvers.shift()();

// Unlike a timer, a message is not clamped to 4 ms.
function yieldToEventLoop() {
  port2.postMessage(null);
  return new Promise(resolve => pendingResolvers.push(resolve));
}

async function createPersistentStorage(SQL) {
  return {
    databaseFile: createFakeDatabaseFile(SQL, {
      yieldToEventLoop,
      initialBytes: await getStoredValue('database'),
      saveBytes: bytes => setStoredValue('database', bytes),
    }),
    settingsStorage: createFakeSettingsStorage({
      initialValues: await getStoredValue('settings'),
      saveValues: values => setStoredValue('settings', values),
    }),
  };
}

/** Builds the fakes for the preview's `query` parameters, which docs/development.md lists. */
export async function createPreviewServices(query) {
  const SQL = await initSqlJs({ locateFile: () => '/preview/sql-wasm.wasm' });
  const storage = query.scenario
    ? { databaseFile: createFakeDatabaseFile(SQL, { yieldToEventLoop }) }
    : await createPersistentStorage(SQL);
  const services = createFakeServices({
    ...storage,
    now: query.now ? new Date(query.now).getTime() : Date.now(),
    providerUrl: `${location.origin}/providers/${query.providers ?? 'normal'}`,
    airNowApiKey: query.airNowKey === 'none' ? null : undefined,
    notificationStatus: query.notifications,
    cameraStatus: query.camera,
    locationStatus: query.location,
    isOnline: query.network !== 'offline',
    is24HourClock: query.clock === '24',
    isReducedMotion: matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  if (query.scenario) {
    await seedScenario(services, query.scenario);
  }
  services.clock.setNow(
    services.clock.getNow() + Number(query.closedDays ?? 0) * DAY_MS,
  );
  STORAGE_FAULTS[query.storage]?.(services);
  return connectBrowserFeatures(services);
}
