import { HttpResponse } from 'msw';
import {
  createTestServices,
  parseInstant,
} from '../../../test/createTestServices';
import {
  setProviderMode,
  setUpProviderServer,
} from '../../../test/setUpProviderServer';
import {
  getAirReading,
  getLatestAirReading,
} from '../../database/airReadingRepository';
import {
  getProfile,
  insertProfile,
  updateProfile,
} from '../../database/profileRepository';
import { refreshAirReading } from '../refreshAirReading';

const providers = setUpProviderServer();
let services;

beforeEach(async () => {
  services = await createTestServices({ airNowApiKey: 'test-key' });
});

async function refreshWithProfile(changes) {
  if (changes) {
    await updateProfile(services.database, changes);
  }
  const { status } = await refreshAirReading(
    services,
    await getProfile(services.database),
  );
  return status;
}

/** Starts a refresh, runs `changeState` while its request is in flight, and waits for its end. */
async function interruptRefresh(changeState) {
  const releaseResponse = providers.deferNextResponse();
  const refreshPromise = refreshWithProfile();
  await jest.advanceTimersByTimeAsync(100);
  expect(providers.requests).toHaveLength(1);
  await changeState();
  releaseResponse();
  await refreshPromise;
}

async function getLatestArea() {
  return (await getLatestAirReading(services.database))?.reportingArea ?? null;
}

describe('request', () => {
  test('sends the ZIP, format and key to the current endpoint', async () => {
    await refreshWithProfile();
    expect(providers.requests[0].url).toContain(
      '/aq/observation/current/ziplatlong/?',
    );
    expect(providers.listQueries()).toEqual([
      { format: 'application/json', zipCode: '02134', API_KEY: 'test-key' },
    ]);
  });

  test('rounds coordinates to two decimals', async () => {
    await refreshWithProfile({ useLocation: true });
    expect(providers.listQueries()).toEqual([
      {
        format: 'application/json',
        latitude: '42.35',
        longitude: '-71.13',
        API_KEY: 'test-key',
      },
    ]);
  });

  test('returns noCoverage after a move out of the United States', async () => {
    await refreshWithProfile({ useLocation: true });
    services.location.setCoordinates({ latitude: 48.86, longitude: 2.35 });
    expect(await refreshWithProfile()).toBe('noCoverage');
  });

  test('falls back to the ZIP when location is denied', async () => {
    services.location.setStatus('denied');
    await refreshWithProfile({ useLocation: true });
    expect(providers.listQueries()).toMatchObject([{ zipCode: '02134' }]);
  });

  test.each([
    ['noLocation', false, 'granted'],
    ['locationDenied', true, 'denied'],
    ['locationUnavailable', true, 'unavailable'],
  ])(
    'is not sent when the status is %s',
    async (expectedStatus, useLocation, locationStatus) => {
      services.location.setStatus(locationStatus);
      expect(await refreshWithProfile({ zip: null, useLocation })).toBe(
        expectedStatus,
      );
      expect(providers.requests).toEqual([]);
    },
  );

  test('times out within 10 seconds', async () => {
    setProviderMode(services, 'timeout');
    const onSettled = jest.fn();
    refreshWithProfile().then(onSettled);
    await jest.advanceTimersByTimeAsync(10000);
    expect(onSettled).toHaveBeenCalledWith('failed');
  });
});

describe('cache', () => {
  beforeEach(() => refreshWithProfile());

  test.each([
    ['59 minutes', 0, '2027-03-02T09:59'],
    ['60 minutes', 1, '2027-03-02T10:00'],
    ['-1 minute', 1, '2027-03-02T08:59'],
  ])('at an age of %s causes %i requests', async (_, expectedCount, now) => {
    await services.clock.setNow(parseInstant(now));
    await refreshWithProfile();
    expect(providers.requests.slice(1)).toHaveLength(expectedCount);
  });

  test('misses after a ZIP change', async () => {
    await refreshWithProfile({ zip: '93701' });
    expect(await getLatestArea()).toBe('Fresno');
  });

  test('hits on a return to an earlier ZIP within 60 minutes', async () => {
    await refreshWithProfile({ zip: '93701' });
    await refreshWithProfile({ zip: '02134' });
    expect(providers.requests).toHaveLength(2);
    expect(await getLatestArea()).toBe('Boston');
  });

  test('drops the expired reading of an earlier location', async () => {
    await services.clock.setNow(parseInstant('2027-03-02T11:00'));
    await refreshWithProfile({ zip: '93701' });
    expect(await getAirReading(services.database, '02134')).toBeNull();
  });

  test.each([
    ['an empty list', 'noCoverage', () => HttpResponse.json([])],
    ['status 429', 'failed', () => HttpResponse.text('', { status: 429 })],
    ['an XML body', 'failed', () => HttpResponse.xml('<Observations/>')],
    ['a network error', 'failed', () => HttpResponse.error()],
  ])(
    'is kept after %s, with status %s',
    async (_, expectedStatus, createResponse) => {
      await services.clock.setNow(parseInstant('2027-03-02T11:00'));
      providers.overrideResponse(createResponse);
      expect(await refreshWithProfile()).toBe(expectedStatus);
      expect(await getLatestArea()).toBe('Boston');
    },
  );
});

describe('late response', () => {
  test('is written when the profile is unchanged', async () => {
    await interruptRefresh(() => {});
    expect(await getLatestArea()).toBe('Boston');
  });

  test('is dropped after a ZIP change', async () => {
    await interruptRefresh(() => refreshWithProfile({ zip: '93701' }));
    expect(await getLatestArea()).toBe('Fresno');
  });

  test('writes nothing after Delete all data', async () => {
    await interruptRefresh(services.database.deleteFile);
    expect(await getLatestArea()).toBeNull();
  });

  test('writes nothing into a new profile with the same ZIP', async () => {
    const profile = await getProfile(services.database);
    await interruptRefresh(async () => {
      await services.database.deleteFile();
      await insertProfile(services.database, { ...profile, id: 'new-id' });
    });
    expect(await getLatestArea()).toBeNull();
  });
});
