const { clickButton } = require('../preview');

const SOUP_BARCODE = '0034000470693';
const UNLISTED_BARCODE = '2000000000046';

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function changeZip(page, zip) {
  await page.getByRole('button', { name: /Change area/ }).click();
  await fillField(page, 'ZIP code', zip);
  await clickButton(page, 'Save');
}

function chooseLocation(page) {
  return page.getByRole('radio', { name: /Use my location/ }).click();
}

async function saveLocationWithStatus(page, status) {
  await page.getByRole('button', { name: /Change area/ }).click();
  await chooseLocation(page);
  await fillField(page, 'ZIP code', '');
  await page.evaluate(
    value => window.preview.services.location.setStatus(value),
    status,
  );
  await clickButton(page, 'Save');
}

async function saveFoodName(page) {
  await clickButton(page, 'Type its name');
  await fillField(page, 'Food name', 'Farm stand pickles');
  await clickButton(page, 'Save');
}

/** A state that is ready once `expectedText` shows, after the optional `interact(page)`. */
function defineState(name, query, expectedText, interact) {
  return {
    name: `lookups-${name}`,
    query,
    async prepare(page) {
      await interact?.(page);
      await waitForText(page, expectedText);
    },
  };
}

function createProductQuery(barcode, query) {
  return {
    screen: 'FoodProduct',
    scenario: 'empty',
    params: { barcode },
    ...query,
  };
}

const AIR = { screen: 'AirQuality', scenario: 'empty' };
const CACHED_AIR = { screen: 'AirQuality' };
const AREA = { screen: 'AirLocation', scenario: 'empty' };
const SCANNER = { screen: 'FoodScanner', scenario: 'empty' };
const HISTORY = { screen: 'FoodHistory' };

module.exports = [
  defineState('air-good', AIR, 'Observed'),
  defineState('air-sensitive', AIR, 'Phoenix', page =>
    changeZip(page, '85001'),
  ),
  defineState('air-hazardous', AIR, 'Bend', page => changeZip(page, '97701')),
  defineState('air-loading', { ...AIR, providers: 'timeout' }, 'Change area'),
  defineState(
    'air-stale-offline',
    { ...CACHED_AIR, network: 'offline' },
    'No new reading',
  ),
  defineState(
    'air-stale-error',
    { ...CACHED_AIR, providers: 'error' },
    'No new reading',
  ),
  defineState(
    'air-stale-no-coverage',
    { ...CACHED_AIR, providers: 'empty' },
    'No readings for this area',
  ),
  defineState(
    'air-offline',
    { ...AIR, network: 'offline' },
    'Air quality unavailable',
  ),
  defineState(
    'air-unavailable',
    { ...AIR, providers: 'malformed' },
    'Air quality unavailable',
  ),
  defineState(
    'air-no-key',
    { ...AIR, airNowKey: 'none' },
    'Air quality unavailable',
  ),
  defineState(
    'air-no-coverage',
    { ...AIR, providers: 'empty' },
    'No readings for this area',
  ),
  defineState('air-no-location', AIR, 'See the air near you', page =>
    changeZip(page, ''),
  ),
  defineState('air-invalid-zip', AIR, 'Check your ZIP code', page =>
    changeZip(page, '00000'),
  ),
  defineState(
    'air-location-denied',
    { ...AIR, providers: 'empty' },
    'Allow location',
    page => saveLocationWithStatus(page, 'denied'),
  ),
  defineState(
    'air-location-unavailable',
    AIR,
    'Your location was not found',
    page => saveLocationWithStatus(page, 'unavailable'),
  ),

  defineState(
    'chip-stale',
    { screen: 'Today', network: 'offline', now: '2027-03-30T00:30' },
    'as of',
  ),
  defineState('chip-sensitive', AIR, 'Air: Unhealthy', async page => {
    await changeZip(page, '85001');
    await clickButton(page, 'Back');
  }),
  defineState(
    'chip-unavailable',
    { screen: 'Today', scenario: 'empty', providers: 'error' },
    'Air quality unavailable',
  ),

  defineState('area-form', AREA, 'Use a ZIP code'),
  defineState('area-invalid', AREA, '5 digits', page =>
    fillField(page, 'ZIP code', '021'),
  ),
  defineState(
    'area-denied',
    { ...AREA, location: 'denied' },
    'Open settings',
    chooseLocation,
  ),

  defineState('scanner-recent', { screen: 'FoodScanner' }, 'Oat Drink'),
  defineState(
    'scanner-offline',
    { ...SCANNER, network: 'offline' },
    'You are offline',
  ),
  defineState(
    'scanner-permission',
    { ...SCANNER, camera: 'undetermined' },
    'Use the camera',
  ),
  defineState(
    'scanner-denied',
    { ...SCANNER, camera: 'denied' },
    'Open settings',
  ),
  defineState(
    'scanner-no-camera',
    { ...SCANNER, camera: 'noCamera' },
    'No camera found',
  ),
  defineState(
    'scanner-camera-error',
    SCANNER,
    'The camera stopped',
    async page => {
      await page.waitForFunction(() =>
        window.preview.services.camera.getViewProps(),
      );
      await page.evaluate(() =>
        window.preview.services.camera.getViewProps().onError(),
      );
    },
  ),
  defineState(
    'scanner-invalid-codes',
    SCANNER,
    'That is a QR code',
    async page => {
      await clickButton(page, 'Turn light on');
      await fillField(page, 'Barcode', '034000470694');
      await clickButton(page, 'Look up');
      await page.evaluate(() =>
        window.preview.services.camera.scanCode('qr', 'text'),
      );
    },
  ),

  defineState('product-found', SCANNER, 'Per serving', page =>
    clickButton(page, 'Tap to scan soup'),
  ),
  defineState(
    'product-drink',
    createProductQuery('0049000006346'),
    'Per 100 ml',
  ),
  defineState(
    'product-prepared',
    createProductQuery('2000000000039'),
    'as prepared',
  ),
  defineState('product-no-data', createProductQuery('20000011'), 'Not listed'),
  defineState(
    'product-loading',
    createProductQuery(SOUP_BARCODE, { providers: 'timeout' }),
    'Food facts',
  ),
  defineState(
    'product-not-found',
    createProductQuery(UNLISTED_BARCODE),
    'Product not found',
  ),
  defineState(
    'product-failed',
    createProductQuery(SOUP_BARCODE, { providers: 'error' }),
    'Retry',
  ),
  defineState(
    'product-offline',
    createProductQuery(SOUP_BARCODE, { network: 'offline' }),
    'Retry',
  ),
  defineState(
    'product-disk-full',
    createProductQuery(SOUP_BARCODE, { storage: 'full' }),
    'Nothing was saved',
  ),
  defineState(
    'product-name-form',
    createProductQuery(UNLISTED_BARCODE),
    'Food name',
    page => clickButton(page, 'Type its name'),
  ),
  defineState(
    'product-name-only',
    createProductQuery(SOUP_BARCODE, { network: 'offline' }),
    'You typed this name',
    saveFoodName,
  ),
  defineState(
    'product-no-params',
    { screen: 'FoodProduct', scenario: 'empty' },
    'No food chosen',
  ),

  defineState('history-filled', HISTORY, 'Oat Drink'),
  defineState(
    'history-empty',
    { ...HISTORY, scenario: 'empty' },
    'No saved foods yet',
  ),
  defineState('history-no-match', HISTORY, 'No saved food matches', page =>
    fillField(page, 'Search saved foods', 'bread'),
  ),
];
