import fc from 'fast-check';
import { parseOpenFoodFactsResponse } from '../parseOpenFoodFactsResponse';
import { ProviderError } from '../ProviderError';

test.each([
  [
    'reads the four nutrients per 100 g',
    {
      nutriments: {
        'energy-kcal_100g': 45,
        salt_100g: 0.1,
        'saturated-fat_100g': 0.2,
        proteins_100g: 1,
      },
    },
    {
      energyKcal100g: 45,
      salt100g: 0.1,
      satFat100g: 0.2,
      protein100g: 1,
      basisUnit: 'g',
      isPrepared: false,
    },
  ],
  [
    'returns null for absent fields',
    {},
    { name: null, brand: null, salt100g: null, servingSize: null },
  ],
  ['accepts "" as nutriments', { nutriments: '' }, { salt100g: null }],
  [
    'returns null for a "" amount',
    { nutriments: { salt_100g: '' } },
    { salt100g: null },
  ],
  [
    'returns null for a negative amount',
    { nutriments: { salt_100g: -1 } },
    { salt100g: null },
  ],
  ['keeps an amount of 0', { nutriments: { salt_100g: 0 } }, { salt100g: 0 }],
  [
    'parses a numeric string',
    { nutriments: { salt_100g: '0.72' } },
    { salt100g: 0.72 },
  ],
  [
    'prefers product_name',
    { product_name: 'Avena', product_name_en: 'Oats' },
    { name: 'Avena' },
  ],
  [
    'falls back to product_name_en',
    { product_name: '', product_name_en: 'Oats' },
    { name: 'Oats' },
  ],
  [
    'selects the first brand',
    { brands: 'Acme, Acme Group' },
    { brand: 'Acme' },
  ],
  [
    'ignores a key without a basis suffix',
    { nutriments: { salt: 2 } },
    { salt100g: null, saltServing: null },
  ],
  [
    'converts energy_100g from kJ',
    { nutriments: { energy_100g: 418.4 } },
    { energyKcal100g: expect.closeTo(100) },
  ],
  [
    'derives salt from sodium',
    { nutriments: { sodium_100g: 0.4 } },
    { salt100g: 1 },
  ],
  [
    'marks prepared-only values',
    { nutriments: { salt_prepared_100g: 0.8 } },
    { salt100g: 0.8, isPrepared: true },
  ],
  [
    'never mixes prepared and unprepared values',
    { nutriments: { proteins_100g: 7, salt_prepared_100g: 0.8 } },
    { salt100g: null, isPrepared: false },
  ],
  [
    'scales values by serving_quantity',
    { serving_quantity: '50', nutriments: { salt_100g: 2 } },
    { saltServing: 1 },
  ],
  [
    'prefers a listed serving value',
    { serving_quantity: 50, nutriments: { salt_100g: 2, salt_serving: 1.1 } },
    { saltServing: 1.1 },
  ],
  [
    'never scales prepared values',
    { serving_quantity: 50, nutriments: { salt_prepared_100g: 2 } },
    { saltServing: null },
  ],
  [
    'uses ml for nutrition_data_per 100ml',
    { nutrition_data_per: '100ml' },
    { basisUnit: 'ml' },
  ],
  [
    'uses ml for a serving given by volume',
    { serving_size: '1 can (12 fl oz)' },
    { basisUnit: 'ml' },
  ],
  [
    'uses ml for a package given by volume',
    { serving_size: '1 glass', quantity: '1,5 L' },
    { basisUnit: 'ml' },
  ],
  [
    'prefers the unit of the serving to that of the package',
    { serving_size: '15 g', quantity: '500 ml' },
    { basisUnit: 'g' },
  ],
  [
    'uses g for a serving that also has a mass',
    { serving_size: '30 g with 125 ml milk' },
    { basisUnit: 'g' },
  ],
])('%s', (_, product, expectedProduct) => {
  expect(
    parseOpenFoodFactsResponse({ status: 200, data: { status: 1, product } })
      .product,
  ).toMatchObject(expectedProduct);
});

test.each([200, 404])('returns notFound for HTTP %i with status 0', status => {
  expect(parseOpenFoodFactsResponse({ status, data: { status: 0 } })).toEqual({
    status: 'notFound',
  });
});

test.each([
  [429, '<html>Too many requests</html>'],
  [404, '<html>Not found</html>'],
  [500, { status: 0 }],
  [200, { status: 1 }],
  [200, ''],
])('throws ProviderError for HTTP %i with %j', (status, data) => {
  expect(() => parseOpenFoodFactsResponse({ status, data })).toThrow(
    ProviderError,
  );
});

function isStorableValue(value) {
  return typeof value === 'number'
    ? Number.isFinite(value) && value >= 0
    : value === null || ['string', 'boolean'].includes(typeof value);
}

test('returns storable values or throws ProviderError for any response', () => {
  const anyValue = fc.oneof(
    fc.jsonValue(),
    fc.double(),
    fc.double().map(String),
  );
  const nutrientKey = fc.constantFrom(
    'energy_100g',
    'salt_100g',
    'sodium_serving',
    'proteins_prepared_100g',
  );
  const product = fc.record(
    {
      product_name: anyValue,
      brands: anyValue,
      serving_size: anyValue,
      serving_quantity: anyValue,
      nutriments: fc.oneof(anyValue, fc.dictionary(nutrientKey, anyValue)),
    },
    { requiredKeys: [] },
  );
  const response = fc.record({
    status: fc.constantFrom(200, 200, 404, 500),
    data: fc.oneof(
      fc.jsonValue(),
      fc.record({ status: fc.constant(1), product }),
    ),
  });
  fc.assert(
    fc.property(response, input => {
      try {
        const result = parseOpenFoodFactsResponse(input);
        return (
          result.status === 'notFound' ||
          Object.values(result.product).every(isStorableValue)
        );
      } catch (error) {
        return error instanceof ProviderError;
      }
    }),
    { seed: 5, numRuns: 400 },
  );
});
