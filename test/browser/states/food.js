const { defineState } = require('../defineState');
const { clickButton, fillField } = require('../preview');

const SOUP_BARCODE = '0034000470693';
const UNLISTED_BARCODE = '2000000000046';
const SCANNER = { screen: 'FoodScanner', scenario: 'empty' };
const HISTORY = { screen: 'FoodHistory' };

async function saveFoodName(page) {
  await clickButton(page, 'Type its name');
  await fillField(page, 'Food name', 'Farm stand pickles');
  await clickButton(page, 'Save');
}

function createProductQuery(barcode, query) {
  return {
    screen: 'FoodProduct',
    scenario: 'empty',
    params: { barcode },
    ...query,
  };
}

module.exports = [
  defineState('food-scanner-recent', { screen: 'FoodScanner' }, 'Oat Drink'),
  defineState(
    'food-scanner-offline',
    { ...SCANNER, network: 'offline' },
    'You are offline',
  ),
  defineState(
    'food-scanner-permission',
    { ...SCANNER, camera: 'undetermined' },
    'Use the camera',
  ),
  defineState(
    'food-scanner-denied',
    { ...SCANNER, camera: 'denied' },
    'Open settings',
  ),
  defineState(
    'food-scanner-no-camera',
    { ...SCANNER, camera: 'noCamera' },
    'No camera found',
  ),
  defineState(
    'food-scanner-camera-error',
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
    'food-scanner-invalid-codes',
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

  defineState('food-product-found', SCANNER, 'Per serving', page =>
    clickButton(page, 'Tap to scan soup'),
  ),
  defineState(
    'food-product-drink',
    createProductQuery('0049000006346'),
    'Per 100 ml',
  ),
  defineState(
    'food-product-prepared',
    createProductQuery('2000000000039'),
    'as prepared',
  ),
  defineState(
    'food-product-no-data',
    createProductQuery('20000011'),
    'Not listed',
  ),
  defineState(
    'food-product-loading',
    createProductQuery(SOUP_BARCODE, { providers: 'timeout' }),
    'Food facts',
  ),
  defineState(
    'food-product-not-found',
    createProductQuery(UNLISTED_BARCODE),
    'Product not found',
  ),
  defineState(
    'food-product-failed',
    createProductQuery(SOUP_BARCODE, { providers: 'error' }),
    'Retry',
  ),
  defineState(
    'food-product-offline',
    createProductQuery(SOUP_BARCODE, { network: 'offline' }),
    'Retry',
  ),
  defineState(
    'food-product-disk-full',
    createProductQuery(SOUP_BARCODE, { storage: 'full' }),
    'This food was not saved',
  ),
  defineState(
    'food-product-name-form',
    createProductQuery(UNLISTED_BARCODE),
    'Food name',
    page => clickButton(page, 'Type its name'),
  ),
  defineState(
    'food-product-name-only',
    createProductQuery(SOUP_BARCODE, { network: 'offline' }),
    'You typed this name',
    saveFoodName,
  ),
  defineState(
    'food-product-no-params',
    { screen: 'FoodProduct', scenario: 'empty' },
    'No food chosen',
  ),

  defineState('food-history-filled', HISTORY, 'Oat Drink'),
  defineState(
    'food-history-empty',
    { ...HISTORY, scenario: 'empty' },
    'No saved foods yet',
  ),
  defineState('food-history-no-match', HISTORY, 'No saved food matches', page =>
    fillField(page, 'Search saved foods', 'bread'),
  ),
];
