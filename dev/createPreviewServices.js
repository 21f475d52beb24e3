import { DAY_MS } from '../src/domain/dates';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { connectBrowserFeatures } from './connectBrowserFeatures';

const STORAGE_FAULTS = {
  full: ({ databaseFile }) => databaseFile.setIsDiskFull(true),
  stalled: ({ databaseFile }) =>
    databaseFile.setStatementListener(() => new Promise(() => {})),
  unreadable: ({ databaseFile }) =>
    databaseFile.setStatementListener(() => {
      throw new Error('unable to open database file');
    }),
};

/** Builds the fakes for the preview's `query` parameters, which docs/development.md lists. */
export function createPreviewServices(query, storage, now) {
  const services = createFakeServices({
    ...storage,
    now: now + Number(query.closedDays ?? 0) * DAY_MS,
    providerUrl: `${location.origin}/providers/${query.providers ?? 'normal'}`,
    airNowApiKey: query.airNowKey === 'none' ? null : undefined,
    notificationStatus: query.notifications,
    cameraStatus: query.camera,
    locationStatus: query.location,
    isOnline: query.network !== 'offline',
    is24HourClock: query.clock === '24',
    isReducedMotion: matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  STORAGE_FAULTS[query.storage]?.(services);
  return connectBrowserFeatures(services);
}
