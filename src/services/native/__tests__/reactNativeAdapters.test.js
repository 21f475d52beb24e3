import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Linking,
  Platform,
  Settings,
} from 'react-native';
import { readProjectText } from '../../../../test/native/projectFiles';
import { accessibility } from '../accessibility';
import { appState } from '../appState';
import { backButton } from '../backButton';
import { launcher } from '../launcher';
import { links } from '../links';

jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  getConstants: () => ({ settings: {} }),
  setValues: jest.fn(),
}));

const listener = jest.fn();

function emitToLastListener(eventSource, event) {
  const [, eventListener] = eventSource.addEventListener.mock.lastCall;
  eventListener(event);
}

beforeEach(() => jest.clearAllMocks());

describe('accessibility', () => {
  test('reports the current reduced motion setting, then each change', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

    accessibility.watchReducedMotion(listener);
    await jest.runAllTimersAsync();
    emitToLastListener(AccessibilityInfo, false);

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  test('queues an announcement behind the current speech', () => {
    accessibility.announceMessage('Saved');

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith('Saved', { queue: true });
  });
});

describe('appState', () => {
  test.each([
    [
      ['inactive', 'background', 'active'],
      [false, true],
    ],
    [['inactive', 'active'], []],
  ])('reports the states %j as the changes %j', (states, expectedChanges) => {
    const changes = [];
    AppState.currentState = 'active';
    appState.subscribeToChange(() => changes.push(appState.getIsActive()));

    for (const state of states) {
      AppState.currentState = state;
      emitToLastListener(AppState, state);
    }

    expect(changes).toEqual(expectedChanges);
  });
});

describe('links', () => {
  test('opens a URL in another app', async () => {
    await links.openUrl('tel:911');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
  });

  test('opens the app settings', async () => {
    await links.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('launcher on Android', () => {
  const [, shortcutUrl] = readProjectText(
    'android/app/src/main/java/com/meadowlark/copd/RescueShortcutActivity.kt',
  ).match(/SHORTCUT_URL = "(.+)"/);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    [shortcutUrl, 1],
    [null, 0],
  ])(
    'with the initial URL %s calls the listener %i times',
    async (initialUrl, expectedCallCount) => {
      Linking.getInitialURL.mockResolvedValueOnce(initialUrl);

      launcher.watchRescueShortcut(listener);
      await jest.runAllTimersAsync();

      expect(listener).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('calls the listener on a warm start', () => {
    launcher.watchRescueShortcut(listener);

    emitToLastListener(Linking, { url: shortcutUrl });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('launcher on iOS', () => {
  const [, shortcutKey] = readProjectText(
    'ios/Meadowlark/AppDelegate.swift',
  ).match(/rescueShortcutKey = "(.+)"/);
  const pressShortcut = () =>
    DeviceEventEmitter.emit('settingsUpdated', { [shortcutKey]: 1 });

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Settings.set({ [shortcutKey]: false });
  });

  test('reports a press that precedes the first watcher only to that watcher', () => {
    const laterListener = jest.fn();
    pressShortcut();

    for (const watcher of [listener, laterListener]) {
      const stopWatching = launcher.watchRescueShortcut(watcher);
      stopWatching();
    }

    expect(listener).toHaveBeenCalledTimes(1);
    expect(laterListener).not.toHaveBeenCalled();
  });

  test('calls the listener on each warm start', () => {
    const stopWatching = launcher.watchRescueShortcut(listener);

    pressShortcut();
    pressShortcut();
    stopWatching();

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

test('backButton consumes the press that it reports', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  backButton.subscribeToPress(listener);
  const [eventName, handlePress] = addEventListener.mock.lastCall;

  expect([eventName, handlePress()]).toEqual(['hardwareBackPress', true]);
  expect(listener).toHaveBeenCalled();
});
