import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { trigger } from 'react-native-haptic-feedback';
import { createFakeAppState } from '../../../../test/fakes/deviceFakes';
import { createClock } from '../createClock';
import { haptics } from '../haptics';
import { ids } from '../ids';
import { keepAwake } from '../keepAwake';
import { settingsStorage } from '../settingsStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  getRandomValues: bytes => bytes.fill(0xaa),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('clock', () => {
  const LONDON_CALENDARS = [
    { timeZone: 'Europe/London', uses24hourClock: true },
  ];

  beforeEach(() => {
    getCalendars.mockReturnValue([
      { timeZone: 'America/New_York', uses24hourClock: false },
    ]);
  });

  test('reads the time zone on every call', () => {
    const clock = createClock(createFakeAppState());

    getCalendars.mockReturnValue(LONDON_CALENDARS);

    expect(clock.getTimeZone()).toBe('Europe/London');
  });

  test('makes no native call in getIs24HourClock', () => {
    const clock = createClock(createFakeAppState());
    getCalendars.mockClear();

    clock.getIs24HourClock();

    expect(getCalendars).not.toHaveBeenCalled();
  });

  test('reads the hour format again when the app resumes', async () => {
    const appState = createFakeAppState();
    const clock = createClock(appState);
    getCalendars.mockReturnValue(LONDON_CALENDARS);

    await appState.setIsActive(true);

    expect(clock.getIs24HourClock()).toBe(true);
  });
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['inhale', 'impactHeavy'],
  ['exhale', 'notificationSuccess'],
])('haptics plays the %s pattern as %s', (pattern, expectedType) => {
  haptics.triggerHaptic(pattern);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});

test('ids builds a version 4 UUID from the bytes of expo-crypto', () => {
  expect(ids.createId()).toBe('aaaaaaaa-aaaa-4aaa-aaaa-aaaaaaaaaaaa');
});

describe('keepAwake', () => {
  test.each([
    ['activateKeepAwake', activateKeepAwakeAsync],
    ['deactivateKeepAwake', deactivateKeepAwake],
  ])('%s passes its tag', async (methodName, libraryFunction) => {
    await keepAwake[methodName]('pacer');

    expect(libraryFunction).toHaveBeenCalledWith('pacer');
  });

  test('resolves when the Android activity is destroyed', async () => {
    deactivateKeepAwake.mockRejectedValueOnce(
      new Error('activity is unavailable'),
    );

    await expect(
      keepAwake.deactivateKeepAwake('pacer'),
    ).resolves.toBeUndefined();
  });
});

describe('settingsStorage', () => {
  beforeEach(() => settingsStorage.setEntries([['themeMode', '"dark"']]));

  test('returns stored values, and null for a missing key', async () => {
    expect(
      await settingsStorage.getEntries(['themeMode', 'textScale']),
    ).toEqual([
      ['themeMode', '"dark"'],
      ['textScale', null],
    ]);
  });

  test('clearEntries removes stored values', async () => {
    await settingsStorage.clearEntries();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('does not pass an empty array to multiSet', async () => {
    await settingsStorage.setEntries([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalledWith([]);
  });
});
