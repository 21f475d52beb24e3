import { screen } from '@testing-library/react-native';
import { getLatestAirReading } from '../../src/database/airReadingRepository';
import { getLatestFoodProduct } from '../../src/database/foodProductRepository';
import { createTestServices, parseInstant } from '../createTestServices';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';
import { setUpProviderServer } from '../setUpProviderServer';

const ORIGIN = 'http://localhost/providers/normal';
const AIR_NOW_URL = `${ORIGIN}/aq/observation/current/ziplatlong/?format=application%2Fjson`;
const providers = setUpProviderServer();

/** Opens the app on `route` at `localTime`, runs `interact`, and closes the app. */
async function runSession(services, localTime, route, interact) {
  await services.clock.setNow(parseInstant(`2027-03-02T${localTime}`));
  await renderApp({ route, services });
  await interact();
  await advanceTimers(1000);
  screen.unmount();
}

async function runFullDay(services) {
  await runSession(services, '08:05', 'Today', async () => {
    await pressButton(/^All taken/);
    await pressButton('Short of breath?');
  });
  await runSession(services, '09:30', 'CheckIn', async () => {
    for (const answer of [/^8, /, 'Lots of change', /Fair/, /Poorly/]) {
      await pressControl('radio', answer);
    }
    await enterText('Note (optional)', 'Tight chest after the stairs');
    await pressButton(/^Save/);
  });
  await runSession(services, '11:00', 'ReadingForm', async () => {
    await enterText('Oxygen level (SpO₂)', '87');
    await pressControl('radio', 'No');
    await pressButton('Save');
  });
  await runSession(services, '13:00', 'FoodScanner', () =>
    pressButton('Tap to scan soup'),
  );
  await runSession(services, '15:00', 'AirLocation', async () => {
    await pressControl('radio', /Use my location/);
    await pressButton('Save');
  });
  await runSession(services, '20:30', 'SummaryPreview', () =>
    pressButton('Share PDF'),
  );
}

test('a full day of use sends only the ZIP, rounded coordinates, the key and barcodes', async () => {
  await runFullDay(
    await createTestServices({
      now: '2027-03-02T06:00',
      scenario: 'typical',
      airNowApiKey: 'test-key',
    }),
  );

  const { requests } = providers;
  expect([...new Set(requests.map(({ url }) => url))]).toEqual([
    `${AIR_NOW_URL}&zipCode=02134&API_KEY=test-key`,
    `${ORIGIN}/api/v2/product/0034000470693.json?fields=code,product_name,product_name_en,brands,nutriments,nutrition_data_per,serving_size,serving_quantity,quantity`,
    `${AIR_NOW_URL}&latitude=42.35&longitude=-71.13&API_KEY=test-key`,
  ]);
  for (const { method, body, credentials, headers } of requests) {
    expect({ method, body, credentials }).toEqual({
      method: 'GET',
      body: null,
      credentials: 'omit',
    });
    expect(['accept', 'user-agent']).toEqual(
      expect.arrayContaining([...headers.keys()]),
    );
  }
});

test('lookups in flight write nothing after Delete all data', async () => {
  const releaseResponses = [
    providers.deferNextResponse(),
    providers.deferNextResponse(),
  ];
  const { database } = await renderApp({
    route: 'FoodProduct',
    params: { barcode: '0034000470693' },
    airNowApiKey: 'test-key',
  });
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton(/Delete all data/);
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  for (const releaseResponse of releaseResponses) {
    await runAndSettle(releaseResponse);
  }

  expect(providers.requests.map(({ signal }) => signal.aborted)).toEqual([
    false,
    false,
  ]);
  expect(await getLatestAirReading(database)).toBeNull();
  expect(await getLatestFoodProduct(database)).toBeNull();
});
