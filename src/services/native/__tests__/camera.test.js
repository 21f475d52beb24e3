import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const BACK_DEVICE = {
  id: 'back-0',
  position: 'back',
  hasTorch: true,
  physicalDevices: ['wide-angle-camera'],
};

// Only the native modules are faked, so the installed library's JavaScript runs. It reads them on import.
NativeModules.CameraView = {
  getCameraPermissionStatus: jest.fn(),
  requestCameraPermission: jest.fn(),
};
NativeModules.CameraDevices = {
  getConstants: () => ({ availableCameraDevices: [] }),
  addListener() {},
  removeListeners() {},
};
const { camera } = require('../camera');

function setDevices(devices) {
  DeviceEventEmitter.emit('CameraDevicesChanged', devices);
}

function renderNativeProps(props) {
  render(<camera.CameraView isActive isTorchOn={false} {...props} />);
  return screen.root.props;
}

beforeEach(() => setDevices([BACK_DEVICE]));

describe('CameraView', () => {
  test('scans product and QR codes with the back camera', () => {
    expect(renderNativeProps()).toMatchObject({
      cameraId: 'back-0',
      isActive: true,
      codeScannerOptions: {
        codeTypes: ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'qr'],
      },
    });
  });

  test.each([
    ['on', true, true],
    ['off', false, true],
    ['off', true, false],
  ])(
    'sets torch to %s when isActive is %s and hasTorch is %s',
    (expectedTorch, isActive, hasTorch) => {
      setDevices([{ ...BACK_DEVICE, hasTorch }]);
      expect(renderNativeProps({ isActive, isTorchOn: true }).torch).toBe(
        expectedTorch,
      );
    },
  );

  test.each([
    [
      'renames the iOS type upce',
      [{ type: 'upce', value: '04963406' }],
      [{ type: 'upc-e', value: '04963406' }],
    ],
    [
      'prefers a product code to a QR code',
      [
        { type: 'qr', value: 'text' },
        { type: 'ean-8', value: '20000011' },
      ],
      [{ type: 'ean-8', value: '20000011' }],
    ],
    ['ignores a code without a value', [{ type: 'ean-13' }], []],
  ])('%s', (_, codes, expectedCodes) => {
    const onCodeScanned = jest.fn();
    renderNativeProps({ onCodeScanned }).onCodeScanned({
      nativeEvent: { codes },
    });
    expect(onCodeScanned.mock.calls.flat()).toEqual(expectedCodes);
  });
});

describe('permission', () => {
  function setLibraryStatus(platform, libraryStatus) {
    jest.replaceProperty(Platform, 'OS', platform);
    NativeModules.CameraView.getCameraPermissionStatus.mockReturnValue(
      libraryStatus,
    );
  }

  test.each([
    ['ios', 'granted', 'granted'],
    ['ios', 'not-determined', 'undetermined'],
    ['ios', 'denied', 'denied'],
    ['ios', 'restricted', 'denied'],
    ['android', 'granted', 'granted'],
  ])('on %s maps %s to %s', (platform, libraryStatus, expectedStatus) => {
    setLibraryStatus(platform, libraryStatus);
    expect(camera.getPermissionStatus()).toBe(expectedStatus);
  });

  test('on android is denied only after a request', async () => {
    setLibraryStatus('android', 'denied');
    expect(camera.getPermissionStatus()).toBe('undetermined');
    expect(await camera.requestPermission()).toBe('denied');
  });

  test('is noCamera without a back camera', () => {
    setDevices([{ ...BACK_DEVICE, position: 'front' }]);
    expect(camera.getPermissionStatus()).toBe('noCamera');
  });
});

test('subscribeToDeviceChange calls its listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = camera.subscribeToDeviceChange(listener);
  setDevices([]);
  unsubscribe();
  setDevices([BACK_DEVICE]);
  expect(listener).toHaveBeenCalledTimes(1);
});
