import { seedScenario } from '../../../dev/sampleData';
import { createTestServices } from '../../../test/createTestServices';
import {
  setProviderMode,
  setUpProviderServer,
} from '../../../test/setUpProviderServer';
import {
  getFoodProduct,
  saveFoodName,
} from '../../database/foodProductRepository';
import { lookUpFoodProduct } from '../lookUpFoodProduct';

const BARCODE = '0034000470693';
const providers = setUpProviderServer();
let services;

beforeEach(async () => {
  services = await createTestServices();
});

function saveTypedName(barcode, lookupStatus) {
  return saveFoodName(
    services.database,
    { barcode, name: 'Typed name', lookupStatus },
    services.clock.getNow(),
  );
}

test('requests API v2 with a field filter', async () => {
  await lookUpFoodProduct(services, BARCODE);
  expect(providers.requests[0].url).toBe(
    `http://localhost/providers/normal/api/v2/product/${BARCODE}.json?fields=code,product_name,product_name_en,brands,nutriments,nutrition_data_per,serving_size,serving_quantity,quantity`,
  );
});

test.each([
  ['team@example.com', /^Meadowlark\/[\d.]+ \(team@example\.com\)$/],
  [null, /^Meadowlark\/[\d.]+$/],
])('sets User-Agent for the contact %s', async (contact, expectedPattern) => {
  services.config.openFoodFactsContact = contact;
  await lookUpFoodProduct(services, BARCODE);
  expect(providers.requests[0].headers.get('User-Agent')).toMatch(
    expectedPattern,
  );
});

test.each([
  ['empty', 'notFound'],
  ['error', 'failed'],
  ['malformed', 'failed'],
])(
  'caches nothing in provider mode %s, and returns %s',
  async (mode, expectedStatus) => {
    setProviderMode(services, mode);
    expect(await lookUpFoodProduct(services, BARCODE)).toEqual({
      status: expectedStatus,
    });
    expect(await getFoodProduct(services.database, BARCODE)).toBeNull();
  },
);

test('returns failed within 10 seconds when the provider does not respond', async () => {
  setProviderMode(services, 'timeout');
  const onSettled = jest.fn();
  lookUpFoodProduct(services, BARCODE).then(onSettled);
  await jest.advanceTimersByTimeAsync(10000);
  expect(onSettled).toHaveBeenCalledWith({ status: 'failed' });
});

test('sends no request while offline', async () => {
  await services.network.setIsOnline(false);
  expect(await lookUpFoodProduct(services, BARCODE)).toEqual({
    status: 'offline',
  });
  expect(providers.requests).toEqual([]);
});

test('sends no request for a product named after "not found"', async () => {
  await saveTypedName(BARCODE, 'notFound');
  await lookUpFoodProduct(services, BARCODE);
  expect(providers.requests).toEqual([]);
});

test('keeps a typed name when the provider has none', async () => {
  await saveTypedName('20000011', 'failed');
  await lookUpFoodProduct(services, '20000011');
  expect(await getFoodProduct(services.database, '20000011')).toMatchObject({
    name: 'Typed name',
    brand: 'Corner Market',
  });
});

test.each([
  ['Delete all data', () => {}],
  ['the profile is replaced', () => seedScenario(services, 'empty')],
])('a lookup in flight writes nothing after %s', async (_, createProfile) => {
  const releaseResponse = providers.deferNextResponse();
  const lookupPromise = lookUpFoodProduct(services, BARCODE);
  await jest.advanceTimersByTimeAsync(100);
  await services.database.deleteFile();
  await createProfile();
  releaseResponse();
  expect(await lookupPromise).toEqual({ status: 'found' });
  expect(await getFoodProduct(services.database, BARCODE)).toBeNull();
});
