import { loadScheduler } from '../../../../../test/native/loadScheduler';

const NOT_DETERMINED = -1;
const DENIED = 0;

describe('getPermissionStatus', () => {
  test.each([
    ['granted', 'ios', {}],
    ['undetermined', 'ios', { authorizationStatus: NOT_DETERMINED }],
    ['denied', 'ios', { authorizationStatus: DENIED }],
    ['granted', 'android', {}],
    ['undetermined', 'android', { authorizationStatus: DENIED, apiLevel: 33 }],
    ['denied', 'android', { authorizationStatus: DENIED, apiLevel: 32 }],
    ['channelBlocked', 'android', { isChannelBlocked: true, alarm: DENIED }],
    ['exactAlarmsDenied', 'android', { alarm: DENIED }],
  ])(
    'resolves to %s on %s with %j',
    async (expectedStatus, platform, options) => {
      const { scheduler } = loadScheduler(platform, options);

      expect(await scheduler.getPermissionStatus()).toBe(expectedStatus);
    },
  );

  test('resolves to denied on Android after the user refuses the prompt', async () => {
    const { scheduler } = loadScheduler('android', {
      authorizationStatus: DENIED,
    });

    await scheduler.requestPermission();

    expect(await scheduler.getPermissionStatus()).toBe('denied');
  });
});

test('requestPermission asks iOS for alerts and sound', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');

  await scheduler.requestPermission();

  expect(nativeModule.requestPermission).toHaveBeenCalledWith(
    expect.objectContaining({ alert: true, sound: true, badge: false }),
  );
});

describe('openPermissionSettings', () => {
  test.each([
    ['denied', 'openNotificationSettings', [null]],
    ['channelBlocked', 'openNotificationSettings', ['reminders']],
    ['exactAlarmsDenied', 'openAlarmPermissionSettings', []],
  ])(
    'for %s calls %s on Android',
    async (status, methodName, expectedArguments) => {
      const { scheduler, nativeModule } = loadScheduler('android');

      await scheduler.openPermissionSettings(status);

      expect(nativeModule[methodName]).toHaveBeenCalledWith(
        ...expectedArguments,
      );
    },
  );

  test('opens the app settings on iOS', async () => {
    const { scheduler, Linking } = loadScheduler('ios');

    await scheduler.openPermissionSettings('denied');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
