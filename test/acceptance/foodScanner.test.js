import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  renderScanner,
  scanCode,
  SOUP_CODE,
  SOUP_NAME,
  typeBarcode,
} from '../foodScanner';
import { enterText, pressButton, renderApp, runAndSettle } from '../renderApp';
import { setProviderMode, setUpProviderServer } from '../setUpProviderServer';

const providers = setUpProviderServer();

async function saveName(name) {
  await pressButton('Type its name');
  await enterText('Food name', name);
  await pressButton('Save');
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('lookup', () => {
  test('acceptance 10: shows a scanned product from the cache while offline', async () => {
    const services = await renderScanner();
    await scanCode(services, 'upc-a', SOUP_CODE);
    await pressButton('Scan another food');
    await runAndSettle(() => services.network.setIsOnline(false));
    await scanCode(services, 'ean-13', `0${SOUP_CODE}`);
    expectHeading(SOUP_NAME);
    expect(providers.requests).toHaveLength(1);
    expect(
      await services.database.getAllRows('SELECT * FROM foodProducts'),
    ).toHaveLength(1);
  });

  test('sends one request and one haptic for a code in many frames', async () => {
    const services = await renderScanner();
    await scanCode(services, 'upc-a', SOUP_CODE);
    expect(providers.requests).toHaveLength(1);
    expect(services.haptics.patterns).toEqual(['success']);
  });

  test('ignores the same code directly after a return to the scanner', async () => {
    const services = await renderScanner();
    await scanCode(services, 'upc-a', SOUP_CODE);
    await pressButton('Back');
    await runAndSettle(() => services.camera.scanCode('upc-a', SOUP_CODE));
    expectHeading('Food Scanner');
  });

  test('sends no request for a cached product while online', async () => {
    await renderScanner({ scenario: 'typical' });
    await typeBarcode('2000000000022');
    expectHeading('Plain Greek Yogurt');
    expect(providers.requests).toEqual([]);
  });

  test('shows sodium per serving and per 100 g for digits typed with spaces', async () => {
    await renderScanner();
    await typeBarcode('0 34000 47069 3');
    expect(screen.getByText('882 mg')).toBeOnTheScreen();
    expect(screen.getByText('360 mg')).toBeOnTheScreen();
  });

  test('requests the expansion of a UPC-E', async () => {
    await scanCode(await renderScanner(), 'upc-e', '04963406');
    expect(providers.requests[0].url).toContain('/0049000006346.json');
  });

  test('distinguishes an absent nutrient from a nutrient of 0', async () => {
    await renderApp({
      route: 'FoodProduct',
      params: { barcode: '0049000006346' },
    });
    expect(screen.getByText('Not listed')).toBeOnTheScreen();
    expect(screen.getByText('0 g')).toBeOnTheScreen();
  });

  test('rejects a wrong check digit without a request', async () => {
    await renderScanner();
    await typeBarcode('034000470694');
    expect(screen.getByText(/do not match a barcode/)).toBeOnTheScreen();
    expect(providers.requests).toEqual([]);
  });

  test('rejects a QR code without a request', async () => {
    await scanCode(await renderScanner(), 'qr', SOUP_CODE);
    expect(screen.getByText(/That is a QR code/)).toBeOnTheScreen();
    expect(providers.requests).toEqual([]);
  });

  test('saves a typed name after "Product not found"', async () => {
    await renderScanner();
    await typeBarcode('2000000000046');
    expectHeading('Product not found');
    await saveName('Pickles');
    expectHeading('Pickles');
  });

  test('loads the product on Retry after a failure', async () => {
    const services = await renderScanner();
    setProviderMode(services, 'error');
    await typeBarcode(SOUP_CODE);
    setProviderMode(services, 'normal');
    await pressButton('Retry');
    expectHeading(SOUP_NAME);
  });

  test('looks up a product that was named after a network failure', async () => {
    const services = await renderScanner({ isOnline: false });
    await scanCode(services, 'upc-a', SOUP_CODE);
    await saveName('My soup');
    await pressButton('Scan another food');
    await runAndSettle(() => services.network.setIsOnline(true));
    await scanCode(services, 'upc-a', SOUP_CODE);
    expectHeading(SOUP_NAME);
  });
});

describe('camera', () => {
  test('stops, with its torch, when the screen loses focus', async () => {
    const { camera } = await renderScanner();
    await pressButton('Turn light on');
    expect(camera.getViewProps()).toMatchObject({
      isActive: true,
      isTorchOn: true,
    });
    await typeBarcode(SOUP_CODE);
    expect(camera.getViewProps()).toMatchObject({
      isActive: false,
      isTorchOn: false,
    });
  });

  test('is removed while the keyboard is visible', async () => {
    const { camera } = await renderScanner();
    const keyboardEvent = { endCoordinates: { screenY: 500, height: 344 } };
    await runAndSettle(() =>
      DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent),
    );
    expect(camera.getViewProps()).toBeNull();
    await runAndSettle(() =>
      DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent),
    );
    expect(camera.getViewProps().isActive).toBe(true);
  });

  test('restarts on Retry after a camera error', async () => {
    const { camera } = await renderScanner();
    await runAndSettle(() => camera.getViewProps().onError());
    await pressButton('Retry');
    expect(camera.getViewProps().isActive).toBe(true);
  });

  test('stops in the background', async () => {
    const { appState, camera } = await renderScanner();
    await runAndSettle(() => appState.setIsActive(false));
    expect(camera.getViewProps().isActive).toBe(false);
  });

  test('starts only after the user asks for it and grants the permission', async () => {
    const { camera } = await renderScanner({ cameraStatus: 'undetermined' });
    expect(camera.getViewProps()).toBeNull();
    await pressButton('Use the camera');
    expect(camera.getViewProps().isActive).toBe(true);
  });

  test('starts on a return from the system settings with the permission', async () => {
    const { appState, camera } = await renderScanner({
      cameraStatus: 'denied',
    });
    await pressButton('Open settings');
    camera.setPermissionStatus('granted');
    await runAndSettle(() => appState.setIsActive(true));
    expect(camera.getViewProps().isActive).toBe(true);
  });

  test('starts when the device list arrives late', async () => {
    const { camera } = await renderScanner({ cameraStatus: 'noCamera' });
    camera.setPermissionStatus('granted');
    await runAndSettle(camera.emitDeviceChange);
    expect(camera.getViewProps().isActive).toBe(true);
  });

  test.each(['denied', 'noCamera'])(
    'with status %s leaves typed lookups available',
    async cameraStatus => {
      await renderScanner({ cameraStatus });
      await typeBarcode(SOUP_CODE);
      expectHeading(SOUP_NAME);
    },
  );
});

describe('with a full disk', () => {
  beforeEach(async () => {
    const services = await renderScanner();
    services.databaseFile.setIsDiskFull(true);
    await scanCode(services, 'upc-a', SOUP_CODE);
  });

  test('shows the nutrients of a scanned product', () => {
    expect(screen.getAllByText('Sodium')[0]).toBeOnTheScreen();
  });

  test('says that the product was not saved', () => {
    expect(screen.getByText(/This food was not saved/)).toBeOnTheScreen();
  });

  test('has no Delete button for the unsaved product', () => {
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});
