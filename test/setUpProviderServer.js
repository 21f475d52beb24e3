import { http } from 'msw';
import { setupServer } from 'msw/native';
import { createProviderHandlers } from './fakes/providerHandlers';

const OBSERVED_AT = '2027-03-02T09:00';

/** Serves the provider fakes to the tests of the calling file, and records every request. */
export function setUpProviderServer() {
  const server = setupServer(...createProviderHandlers(() => OBSERVED_AT));
  const requests = [];
  server.events.on('request:start', ({ request }) => requests.push(request));

  beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
  beforeEach(() => {
    server.resetHandlers();
    requests.length = 0;
  });
  afterAll(() => server.close());

  return {
    requests,
    listQueries: () =>
      requests.map(({ url }) => Object.fromEntries(new URL(url).searchParams)),
    /** Answers every later request with `createResponse()`. */
    overrideResponse: createResponse =>
      server.use(http.get('*', createResponse)),
    /** Delays the response to the next request until the returned function is called. */
    deferNextResponse() {
      let releaseResponse;
      const releasePromise = new Promise(resolve => {
        releaseResponse = resolve;
      });
      server.use(http.get('*', () => releasePromise, { once: true }));
      return () => releaseResponse();
    },
  };
}

/** Switches both providers of `services` to a mode of createProviderHandlers. */
export function setProviderMode({ config }, mode) {
  config.airNowBaseUrl = `http://localhost/providers/${mode}`;
  config.openFoodFactsBaseUrl = config.airNowBaseUrl;
}
