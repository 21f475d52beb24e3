import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { PermissionsAndroid, Platform } from 'react-native';
import { createConfig } from '../createConfig';
import { createLocation } from '../createLocation';
import { createNetwork } from '../createNetwork';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['airNowApiKey', 'EXPO_PUBLIC_AIRNOW_API_KEY'],
  ['openFoodFactsContact', 'EXPO_PUBLIC_OPEN_FOOD_FACTS_CONTACT'],
])('config.%s', (key, variableName) => {
  afterEach(() => delete process.env[variableName]);

  test(`is the value of ${variableName}`, () => {
    process.env[variableName] = 'value';

    expect(createConfig()[key]).toBe('value');
  });

  test('is null when the variable is empty', () => {
    process.env[variableName] = '';

    expect(createConfig()[key]).toBeNull();
  });
});

describe('network', () => {
  function emitConnectionState(isConnected) {
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    listener({ isConnected, isInternetReachable: false });
  }

  test('turns off the reachability request', () => {
    createNetwork();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected=%s to isOnline=%s', (isConnected, expectedIsOnline) => {
    const network = createNetwork();

    emitConnectionState(isConnected);

    expect(network.getIsOnline()).toBe(expectedIsOnline);
  });

  test('notifies a subscriber only when isOnline changes', () => {
    const listener = jest.fn();
    createNetwork().subscribeToChange(listener);

    [true, false, false].forEach(emitConnectionState);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('location on iOS', () => {
  const ERROR_CODES = {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  };

  function mockPosition(coords) {
    Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
      onSuccess({ coords }),
    );
  }

  function mockPositionError(codeName) {
    Geolocation.getCurrentPosition.mockImplementationOnce(
      (onSuccess, onError) =>
        onError({ ...ERROR_CODES, code: ERROR_CODES[codeName] }),
    );
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('turns off the automatic prompt and background updates', () => {
    createLocation();

    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({
        skipPermissionRequests: true,
        enableBackgroundLocationUpdates: false,
      }),
    );
  });

  test('getPosition resolves to only the latitude and the longitude', async () => {
    mockPosition({ latitude: 42.35, longitude: -71.13, altitude: 9 });

    expect(await createLocation().getPosition()).toEqual({
      status: 'granted',
      latitude: 42.35,
      longitude: -71.13,
    });
  });

  test.each([
    ['PERMISSION_DENIED', 'denied'],
    ['POSITION_UNAVAILABLE', 'unavailable'],
    ['TIMEOUT', 'unavailable'],
  ])('getPosition maps %s to %s', async (codeName, status) => {
    mockPositionError(codeName);

    expect(await createLocation().getPosition()).toEqual({ status });
  });

  test('requestPermission resolves to true when the user accepts the prompt', async () => {
    Geolocation.requestAuthorization.mockImplementationOnce(onSuccess =>
      onSuccess(),
    );

    expect(await createLocation().requestPermission()).toBe(true);
  });

  test('requestPermission resolves to true after an earlier acceptance', async () => {
    mockPosition({ latitude: 42.35, longitude: -71.13 });

    expect(await createLocation().requestPermission()).toBe(true);
  });

  test('requestPermission resolves to false after an earlier refusal', async () => {
    mockPositionError('PERMISSION_DENIED');

    expect(await createLocation().requestPermission()).toBe(false);
  });
});

describe('location on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('requestPermission asks for only the coarse location', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

    await createLocation().requestPermission();

    expect(PermissionsAndroid.request.mock.calls).toEqual([
      [PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION],
    ]);
  });

  test.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ])('requestPermission maps %s to %s', async (result, expectedIsAllowed) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

    expect(await createLocation().requestPermission()).toBe(expectedIsAllowed);
  });

  test('getPosition resolves to denied without the permission', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    expect(await createLocation().getPosition()).toEqual({ status: 'denied' });
  });
});
