import { get as getStoredValue, set as setStoredValue } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { v4 as createUuid } from 'uuid';
import { createDatabase } from '../src/database/createDatabase';
import { createFakeDatabaseFile } from '../test/fakes/createFakeDatabaseFile';
import { createFakeSettingsStorage } from '../test/fakes/createFakeSettingsStorage';
import { seedScenario } from './sampleData';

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

async function createScenarioBytes(SQL, scenario, now) {
  const databaseFile = createFakeDatabaseFile(SQL);
  await seedScenario(
    {
      database: createDatabase(databaseFile),
      clock: { getNow: () => now },
      ids: { createId: () => createUuid() },
    },
    scenario,
  );
  return databaseFile.exportBytes();
}

async function getCachedScenarioBytes(SQL, scenario, now) {
  const cacheKey = `${scenario} ${now}`;
  let bytes = await getStoredValue(cacheKey);
  if (!bytes) {
    bytes = await createScenarioBytes(SQL, scenario, now);
    await setStoredValue(cacheKey, bytes);
  }
  return bytes;
}

/** The preview's storage fakes: the records of `scenario` up to `now`, or without one the browser's. */
export async function createPreviewStorage({ scenario, scenarioCache }, now) {
  const SQL = await initSqlJs({ locateFile: () => '/preview/sql-wasm.wasm' });
  if (!scenario) {
    return createPersistentStorage(SQL);
  }
  const getBytes =
    scenarioCache === 'on' ? getCachedScenarioBytes : createScenarioBytes;
  return {
    databaseFile: createFakeDatabaseFile(SQL, {
      yieldToEventLoop,
      initialBytes: await getBytes(SQL, scenario, now),
    }),
  };
}
