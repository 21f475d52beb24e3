import { createFakeSettingsStorage } from '../fakes/createFakeSettingsStorage';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
const NATIVE_METHOD_NAMES = [
  'addListener',
  'cancelAllNotifications',
  'cancelAllNotificationsWithIds',
  'cancelNotification',
  'createChannel',
  'createTriggerNotification',
  'getDisplayedNotifications',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotificationIds',
  'isChannelBlocked',
  'openAlarmPermissionSettings',
  'openNotificationSettings',
  'removeListeners',
  'requestPermission',
  'setNotificationCategories',
];

function createNativeModuleMock({ apiLevel, settings, isChannelBlocked }) {
  const nativeModule = Object.fromEntries(
    NATIVE_METHOD_NAMES.map(name => [name, jest.fn(async () => null)]),
  );
  nativeModule.ANDROID_API_LEVEL = apiLevel;
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
  nativeModule.isChannelBlocked.mockResolvedValue(isChannelBlocked);
  return nativeModule;
}

const flushPromises = () => new Promise(setImmediate);

/**
 * Loads the Scheduler on Notifee's real JavaScript, which validates every argument, over a mock
 * of its native module. Notifee reads the platform when it is imported, so the modules are reset.
 */
export function loadScheduler(
  platform,
  {
    apiLevel = 34,
    authorizationStatus = 1,
    alarm = 1,
    isChannelBlocked = false,
  } = {},
) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  const nativeModule = createNativeModuleMock({
    apiLevel,
    settings: { authorizationStatus, android: { alarm } },
    isChannelBlocked,
  });
  const taskProviders = new Map();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => taskProviders.set(name, provider));

  const {
    createScheduler,
  } = require('../../src/services/native/scheduler/createScheduler');
  const onBackgroundEvent = jest.fn();
  return {
    scheduler: createScheduler({
      settingsStorage: createFakeSettingsStorage(),
      onBackgroundEvent,
    }),
    nativeModule,
    onBackgroundEvent,
    Linking,
    emitForegroundEvent(event) {
      DeviceEventEmitter.emit(EVENT_NAME, event);
      return flushPromises();
    },
    emitBackgroundEvent(event) {
      if (platform === 'android') {
        const runHeadlessTask = taskProviders.get(EVENT_NAME)();
        return runHeadlessTask(event);
      }
      DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
      return flushPromises();
    },
  };
}
