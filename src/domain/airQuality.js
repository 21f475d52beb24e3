import * as v from 'valibot';
import { HOUR_MS } from './dates';
import { zipSchema } from './profile';

export const AIR_CACHE_TTL_MS = HOUR_MS;

/** EPA's categories in ascending order. An AQI above the last `maxAqi` is still hazardous. */
export const AQI_CATEGORIES = [
  { id: 'good', minAqi: 0, maxAqi: 50 },
  { id: 'moderate', minAqi: 51, maxAqi: 100 },
  { id: 'sensitive', minAqi: 101, maxAqi: 150 },
  { id: 'unhealthy', minAqi: 151, maxAqi: 200 },
  { id: 'veryUnhealthy', minAqi: 201, maxAqi: 300 },
  { id: 'hazardous', minAqi: 301, maxAqi: 500 },
];

export const aqiSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** The stored value of airReadings.otherPollutants. */
export const otherPollutantsSchema = v.array(
  v.object({ parameter: v.string(), aqi: aqiSchema }),
);

export const airLocationFormSchema = v.object({
  useLocation: v.boolean(),
  zip: zipSchema,
});

export function getAqiCategory(aqi) {
  return (
    AQI_CATEGORIES.find(({ maxAqi }) => aqi <= maxAqi) ?? AQI_CATEGORIES.at(-1)
  );
}

/** Rounds to two decimals, about 1 km, so the exact position never leaves the phone. */
export function roundCoordinates({ latitude, longitude }) {
  return {
    latitude: Number(latitude.toFixed(2)),
    longitude: Number(longitude.toFixed(2)),
  };
}

/** Returns the cache key of `{ zip }` or `{ latitude, longitude }`. */
export function getLocationKey({ zip, latitude, longitude }) {
  return zip ?? `${latitude},${longitude}`;
}

/** A negative age means that the clock was set back, so the real age is unknown. */
export function isAirReadingFresh({ fetchedAt }, now) {
  const ageMs = now - fetchedAt;
  return ageMs >= 0 && ageMs < AIR_CACHE_TTL_MS;
}
