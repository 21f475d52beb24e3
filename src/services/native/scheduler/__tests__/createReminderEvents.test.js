import { loadScheduler } from '../../../../../test/native/loadScheduler';

const notification = {
  id: 'dose-0800',
  data: { payload: '{"doseId":"dose-1"}' },
};
const DISMISSAL = { type: 0, detail: { notification } };
const PRESS = {
  type: 1,
  detail: { notification, pressAction: { id: 'default' } },
};
const SNOOZE = {
  type: 2,
  detail: { notification, pressAction: { id: 'snooze' } },
};
const DELIVERY = { type: 3, detail: { notification } };
const APP_BLOCK = { type: 4, detail: { blocked: true } };

function createExpectedEvent(type) {
  return { type, reminderId: 'dose-0800', payload: { doseId: 'dose-1' } };
}

function loadSubscribedScheduler(platform) {
  const context = loadScheduler(platform);
  const listener = jest.fn();
  const unsubscribe = context.scheduler.subscribeToEvents(listener);
  return { ...context, listener, unsubscribe };
}

describe('in the foreground', () => {
  test.each([
    ['delivered', DELIVERY],
    ['press', PRESS],
    ['snooze', SNOOZE],
  ])('reports a %s event to the subscriber', async (type, notifeeEvent) => {
    const { listener, emitForegroundEvent } = loadSubscribedScheduler('ios');

    await emitForegroundEvent(notifeeEvent);

    expect(listener.mock.calls).toEqual([[createExpectedEvent(type)]]);
  });

  test.each([
    ['a dismissal', DISMISSAL],
    ['an event without a notification', APP_BLOCK],
  ])('ignores %s', async (description, notifeeEvent) => {
    const { listener, emitForegroundEvent } =
      loadSubscribedScheduler('android');

    await emitForegroundEvent(notifeeEvent);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribe', async () => {
    const { listener, unsubscribe, emitForegroundEvent } =
      loadSubscribedScheduler('ios');
    unsubscribe();

    await emitForegroundEvent(SNOOZE);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('in the background', () => {
  test.each([
    ['delivered', 'android', DELIVERY],
    ['snooze', 'android', SNOOZE],
    ['snooze', 'ios', SNOOZE],
  ])(
    'passes a %s event only to onBackgroundEvent on %s',
    async (type, platform, notifeeEvent) => {
      const { listener, onBackgroundEvent, emitBackgroundEvent } =
        loadSubscribedScheduler(platform);

      await emitBackgroundEvent(notifeeEvent);

      expect(onBackgroundEvent.mock.calls).toEqual([
        [createExpectedEvent(type)],
      ]);
      expect(listener).not.toHaveBeenCalled();
    },
  );

  test('settles the Android headless task with the result of onBackgroundEvent', async () => {
    const { onBackgroundEvent, emitBackgroundEvent } = loadScheduler('android');
    onBackgroundEvent.mockRejectedValue(new Error('database is locked'));

    await expect(emitBackgroundEvent(SNOOZE)).rejects.toThrow(
      'database is locked',
    );
  });

  test.each(['android', 'ios'])(
    'reports a press once, to the subscriber, on %s',
    async platform => {
      const { scheduler, nativeModule, listener, emitBackgroundEvent } =
        loadSubscribedScheduler(platform);
      nativeModule.getInitialNotification.mockResolvedValueOnce(PRESS.detail);

      await emitBackgroundEvent(PRESS);

      expect(listener.mock.calls).toEqual([[createExpectedEvent('press')]]);
      expect(await scheduler.consumeLaunchEvent()).toBeNull();
    },
  );
});

describe('consumeLaunchEvent', () => {
  test.each(['android', 'ios'])(
    'resolves once to a background press that had no subscriber on %s',
    async platform => {
      const { scheduler, nativeModule, emitBackgroundEvent } =
        loadScheduler(platform);
      nativeModule.getInitialNotification.mockResolvedValueOnce(PRESS.detail);

      await emitBackgroundEvent(PRESS);

      expect(await scheduler.consumeLaunchEvent()).toEqual(
        createExpectedEvent('press'),
      );
      expect(await scheduler.consumeLaunchEvent()).toBeNull();
    },
  );

  test('resolves to the iOS button press that started the app', async () => {
    const { scheduler, emitForegroundEvent } = loadScheduler('ios');

    await emitForegroundEvent(SNOOZE);

    expect(await scheduler.consumeLaunchEvent()).toEqual(
      createExpectedEvent('snooze'),
    );
  });

  test('resolves to the stored Android press when its event never reached JavaScript', async () => {
    const { scheduler, nativeModule } = loadScheduler('android');
    nativeModule.getInitialNotification.mockResolvedValueOnce(PRESS.detail);

    expect(await scheduler.consumeLaunchEvent()).toEqual(
      createExpectedEvent('press'),
    );
  });

  test.each([
    ['a stored button press', SNOOZE.detail],
    ['the notification of the launch intent', { notification }],
  ])(
    'does not replay %s on Android',
    async (description, initialNotification) => {
      const { scheduler, nativeModule } = loadScheduler('android');
      nativeModule.getInitialNotification.mockResolvedValue(
        initialNotification,
      );

      expect(await scheduler.consumeLaunchEvent()).toBeNull();
    },
  );

  test('resolves to null after a delivery', async () => {
    const { scheduler, emitForegroundEvent } = loadScheduler('ios');

    await emitForegroundEvent(DELIVERY);

    expect(await scheduler.consumeLaunchEvent()).toBeNull();
  });
});
