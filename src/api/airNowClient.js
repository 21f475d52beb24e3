import { requestResource } from './httpClient';
import { parseAirNowResponse } from './parseAirNowResponse';

/** Requests the current observation for `{ zip }` or `{ latitude, longitude }`. */
export function fetchAirObservation(config, { zip, latitude, longitude }) {
  return requestResource(
    {
      baseURL: config.airNowBaseUrl,
      url: '/aq/observation/current/ziplatlong/',
      params: {
        format: 'application/json',
        ...(zip ? { zipCode: zip } : { latitude, longitude }),
        API_KEY: config.airNowApiKey,
      },
    },
    parseAirNowResponse,
  );
}
