import { screen } from '@testing-library/react-native';
import { saveFoodName } from '../../src/database/foodProductRepository';
import { createTestServices } from '../createTestServices';
import {
  renderScanner,
  scanCode,
  SOUP_CODE,
  SOUP_NAME,
  typeBarcode,
} from '../foodScanner';
import { enterText, pressButton, renderApp } from '../renderApp';
import { setUpProviderServer } from '../setUpProviderServer';

const providers = setUpProviderServer();

function listProductNames() {
  return screen
    .queryAllByLabelText(/^Delete /)
    .map(button => button.props.accessibilityLabel.replace('Delete ', ''));
}

test.each([
  ['yogurt CLOVER', ['Plain Greek Yogurt']],
  ['6346', ['Cola']],
  ['%', []],
])('filters by "%s"', async (searchText, expectedNames) => {
  await renderApp({ route: 'FoodHistory', scenario: 'typical' });
  await enterText('Search saved foods', searchText);
  expect(listProductNames()).toEqual(expectedNames);
});

test('lists a rescanned product first', async () => {
  await scanCode(
    await renderScanner({ scenario: 'typical' }),
    'upc-e',
    '04963406',
  );
  await pressButton('Back');
  await pressButton('All saved foods');
  expect(listProductNames()[0]).toBe('Cola');
});

test('restores a deleted product on Undo', async () => {
  await renderApp({ route: 'FoodHistory', scenario: 'typical' });
  await pressButton('Delete Cola');
  expect(listProductNames()).not.toContain('Cola');
  await pressButton('Undo');
  expect(listProductNames()).toContain('Cola');
});

test('does not request a product again when its own screen deletes it', async () => {
  await renderScanner();
  await typeBarcode(SOUP_CODE);
  await pressButton('Delete');
  expect(screen.queryByText(SOUP_NAME)).toBeNull();
  expect(providers.requests).toHaveLength(1);
});

test('loads 15 products a page', async () => {
  const services = await createTestServices();
  for (let index = 0; index < 16; index += 1) {
    const entry = {
      barcode: String(10000000 + index),
      name: `Food ${index}`,
      lookupStatus: 'notFound',
    };
    await saveFoodName(services.database, entry, index);
  }
  await renderApp({ route: 'FoodHistory', services });
  expect(listProductNames()).toHaveLength(15);
  await pressButton('Show more');
  expect(listProductNames()).toHaveLength(16);
});
