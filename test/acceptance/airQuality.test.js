import { screen } from '@testing-library/react-native';
import { updateProfile } from '../../src/database/profileRepository';
import { createTestServices } from '../createTestServices';
import {
  advanceClock,
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';
import { setProviderMode, setUpProviderServer } from '../setUpProviderServer';

const providers = setUpProviderServer();

async function renderAirQuality({
  route = 'AirQuality',
  mode = 'normal',
  profile,
  ...options
} = {}) {
  const services = await createTestServices({
    airNowApiKey: 'test-key',
    ...options,
  });
  setProviderMode(services, mode);
  if (profile) {
    await updateProfile(services.database, profile);
  }
  await renderApp({ route, services });
  await advanceTimers(1000);
  return services;
}

async function goOfflineUntil(services, localDateTime) {
  await runAndSettle(() => services.network.setIsOnline(false));
  await advanceClock(services, localDateTime);
}

async function changeZip(zip) {
  await pressButton(/Change area/);
  await enterText('ZIP code', zip);
  await pressButton('Save');
}

function expectTexts(...texts) {
  for (const text of texts) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }
}

describe('Air Quality screen', () => {
  test('shows the highest pollutant with its guidance and credit', async () => {
    await renderAirQuality({ profile: { zip: '93701' } });
    expect(screen.getByLabelText('Air Quality Index 158')).toBeOnTheScreen();
    expectTexts(
      'Fresno',
      'Observed 9:00 AM ET',
      'Main pollutant: Fine particles (PM2.5)',
      'Ozone',
      'Avoid long or hard activity outside.',
      /San Joaquin Valley APCD, through US EPA AirNow.*preliminary/,
    );
  });

  test('acceptance 9: shows a 2-hour-old reading with its "as of" time while offline', async () => {
    const services = await renderAirQuality({ route: 'Today' });
    await goOfflineUntil(services, '2027-03-02T11:00');
    await pressButton(/Air: /);
    expect(screen.getByLabelText('Air Quality Index 42')).toBeOnTheScreen();
    expectTexts('Last reading, as of 9:00 AM ET', /You are offline/);
    expect(providers.requests).toHaveLength(1);
  });

  test.each([
    [{ mode: 'error' }, 'Air quality unavailable'],
    [{ mode: 'malformed' }, 'Air quality unavailable'],
    [{ isOnline: false }, 'Air quality unavailable'],
    [{ mode: 'empty' }, /AirNow covers places in the United States/],
    [{ profile: { zip: '00000' } }, 'Check your ZIP code'],
    [{ profile: { zip: null } }, /Readings cover the United States only/],
  ])('with %j shows %s', async (options, expectedText) => {
    await renderAirQuality(options);
    expectTexts(expectedText);
  });

  test('is unavailable and sends no request without an API key', async () => {
    await renderAirQuality({ airNowApiKey: null });
    expectTexts('Air quality unavailable');
    expect(providers.requests).toEqual([]);
  });

  test('loads a reading on Retry', async () => {
    const services = await renderAirQuality({ mode: 'error' });
    setProviderMode(services, 'normal');
    await pressButton('Retry');
    expectTexts('Boston');
  });

  test('answers Refresh from a fresh cache', async () => {
    await renderAirQuality();
    await pressButton('Refresh');
    expectTexts(/^Up to date/);
    expect(providers.requests).toHaveLength(1);
  });

  test('requests a new reading after a ZIP change', async () => {
    await renderAirQuality();
    await changeZip('93701-1234');
    expectTexts('Fresno', 'ZIP code 93701');
  });

  test('keeps the old reading under its own area after an offline ZIP change', async () => {
    await goOfflineUntil(await renderAirQuality(), '2027-03-02T09:05');
    await changeZip('93701');
    expectTexts('Boston', 'Last reading, as of 9:00 AM ET');
  });

  test('opens the system settings from "Allow location" while the permission is denied', async () => {
    const { links } = await renderAirQuality({
      profile: { zip: null, useLocation: true },
      locationStatus: 'denied',
    });
    await pressButton('Allow location');
    expect(links.openedUrls).toEqual(['app-settings:']);
  });

  test('keeps the ZIP choice when the location permission is denied', async () => {
    await renderAirQuality({ route: 'AirLocation', locationStatus: 'denied' });
    await pressControl('radio', /Use my location/);
    expectTexts('Location is turned off');
    expect(screen.getByRole('radio', { name: /Use a ZIP code/ })).toBeChecked();
  });
});

describe('Today chip', () => {
  test('shows the category and AQI of a fresh reading without "as of"', async () => {
    await renderAirQuality({ route: 'Today', profile: { zip: '93701' } });
    expectTexts('Air: Unhealthy, 158');
    expect(screen.queryByText(/as of/)).toBeNull();
  });

  test('shows the cached reading while the request is pending', async () => {
    await renderAirQuality({
      route: 'Today',
      scenario: 'typical',
      mode: 'timeout',
    });
    expect(providers.requests).toHaveLength(1);
    expectTexts('Air: Good, 38', 'as of 7:00 AM');
  });

  test('includes the date of a reading from another day', async () => {
    await goOfflineUntil(
      await renderAirQuality({ route: 'Today' }),
      '2027-03-03T08:00',
    );
    expectTexts('as of March 2, 9:00 AM');
  });

  test('names the area of a reading for another ZIP', async () => {
    await renderAirQuality({
      route: 'Today',
      scenario: 'typical',
      isOnline: false,
      profile: { zip: '93701' },
    });
    expectTexts('Boston, as of 7:00 AM');
  });

  test.each([
    [{ mode: 'error' }, 'Air quality unavailable'],
    [{ scenario: 'typical', profile: { zip: null } }, 'Air: Add your area'],
    [{ scenario: 'typical', profile: { zip: '00000' } }, 'Air: Check your ZIP'],
  ])('with %j shows "%s"', async (options, expectedText) => {
    await renderAirQuality({ route: 'Today', ...options });
    expectTexts(expectedText);
  });

  test('refreshes when the connection returns', async () => {
    const { network } = await renderAirQuality({
      route: 'Today',
      isOnline: false,
    });
    await runAndSettle(() => network.setIsOnline(true));
    expectTexts('Air: Good, 42');
  });

  test('refreshes once when the cache expires', async () => {
    await advanceClock(
      await renderAirQuality({ route: 'Today' }),
      '2027-03-02T10:01',
    );
    expect(providers.requests).toHaveLength(2);
  });

  test('does not retry a failed request on the next minute tick', async () => {
    await advanceClock(
      await renderAirQuality({ route: 'Today', mode: 'error' }),
      '2027-03-02T09:05',
    );
    expect(providers.requests).toHaveLength(1);
  });

  test('defers a refresh until the app is in the foreground', async () => {
    const services = await renderAirQuality({ route: 'Today' });
    await runAndSettle(() => services.appState.setIsActive(false));
    await advanceClock(services, '2027-03-02T12:00');
    expect(providers.requests).toHaveLength(1);
    await runAndSettle(() => services.appState.setIsActive(true));
    expect(providers.requests).toHaveLength(2);
  });
});
