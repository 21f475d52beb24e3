import { fetchAirObservation } from '../api/airNowClient';
import {
  getAirReading,
  getLatestAirReading,
  saveAirReading,
} from '../database/airReadingRepository';
import {
  getLocationKey,
  isAirReadingFresh,
  roundCoordinates,
} from '../domain/airQuality';
import { writeIfProfileMatches } from './writeIfProfileMatches';

/** Returns `{ location }`, or the `{ status }` that explains why there is none. */
async function resolveLocation(services, { zip, useLocation }) {
  const position = useLocation ? await services.location.getPosition() : null;
  if (position?.status === 'granted') {
    return { location: roundCoordinates(position) };
  }
  if (zip) {
    return { location: { zip } };
  }
  if (!position) {
    return { status: 'noLocation' };
  }
  return {
    status:
      position.status === 'denied' ? 'locationDenied' : 'locationUnavailable',
  };
}

function saveLatestReading(
  { database, clock },
  { id, zip, useLocation },
  reading,
) {
  return writeIfProfileMatches(
    database,
    { id, zip, useLocation },
    transaction => saveAirReading(transaction, reading, clock.getNow()),
  );
}

async function refreshLocation(services, profile, location) {
  const { clock, config, database, network } = services;
  const locationKey = getLocationKey(location);
  const cachedReading = await getAirReading(database, locationKey);
  if (cachedReading && isAirReadingFresh(cachedReading, clock.getNow())) {
    const latestReading = await getLatestAirReading(database);
    if (latestReading?.locationKey !== locationKey) {
      await saveLatestReading(services, profile, cachedReading);
    }
    return 'current';
  }
  if (!network.getIsOnline()) {
    return 'offline';
  }
  const { status, observation } = await fetchAirObservation(config, location);
  if (status !== 'found') {
    return status;
  }
  await saveLatestReading(services, profile, {
    ...observation,
    locationKey,
    fetchedAt: clock.getNow(),
  });
  return 'current';
}

/**
 * Brings the cache up to date for the location in `profile`. Returns `{ status, locationKey }`;
 * `status` is 'current' or a key of AIR_PROBLEMS, and `locationKey` is null without a location.
 */
export async function refreshAirReading(services, profile) {
  if (!services.config.airNowApiKey) {
    return { status: 'noApiKey', locationKey: null };
  }
  const { location, status } = await resolveLocation(services, profile);
  if (!location) {
    return { status, locationKey: null };
  }
  return {
    status: await refreshLocation(services, profile, location),
    locationKey: getLocationKey(location),
  };
}
