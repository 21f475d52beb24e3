import { loadScheduler } from '../../../../../test/native/loadScheduler';

// Notifee's numeric constants, as its native module receives them.
const ALARM_TYPES = { inexactWhileIdle: 1, exactWhileIdle: 3 };
const HIGH_IMPORTANCE = 4;
const PRIVATE_VISIBILITY = 0;

function createReminder(overrides) {
  return {
    id: 'dose-0800',
    firesAt: Date.now() + 60000,
    title: 'Time for your medicine',
    body: '1 dose is due',
    isTimeSensitive: true,
    hasDoseActions: true,
    payload: { doseIds: ['dose-1'] },
    ...overrides,
  };
}

async function scheduleOnPlatform(
  platform,
  { reminder = createReminder(), ...options } = {},
) {
  const { scheduler, nativeModule } = loadScheduler(platform, options);
  await scheduler.scheduleReminder(reminder);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger, nativeModule };
}

describe('scheduleReminder on Android', () => {
  test('sets an exact alarm at firesAt that runs while the phone is idle', async () => {
    const reminder = createReminder();

    const { trigger } = await scheduleOnPlatform('android', { reminder });

    expect(trigger).toMatchObject({
      timestamp: reminder.firesAt,
      alarmManager: { type: ALARM_TYPES.exactWhileIdle },
    });
  });

  test('sets an inexact alarm when exact alarms are denied', async () => {
    const { trigger } = await scheduleOnPlatform('android', { alarm: 0 });

    expect(trigger.alarmManager.type).toBe(ALARM_TYPES.inexactWhileIdle);
  });

  test('creates an audible channel of high importance', async () => {
    const { nativeModule, notification } = await scheduleOnPlatform('android');

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notification.android.channelId,
        importance: HIGH_IMPORTANCE,
        sound: 'default',
      }),
    );
  });

  test('marks the notification as private on the lock screen', async () => {
    const { notification } = await scheduleOnPlatform('android');

    expect(notification.android.visibility).toBe(PRIVATE_VISIBILITY);
  });

  test('uses the notification drawable as its small icon', async () => {
    const { notification } = await scheduleOnPlatform('android');

    expect(notification.android.smallIcon).toBe('ic_notification');
  });

  test('opens the app on a press', async () => {
    const { notification } = await scheduleOnPlatform('android');

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('adds Taken and Snooze buttons that do not open the app', async () => {
    const { notification } = await scheduleOnPlatform('android');

    expect(notification.android.actions).toEqual([
      { title: 'Taken', pressAction: { id: 'taken' } },
      { title: 'Snooze', pressAction: { id: 'snooze' } },
    ]);
  });

  test('adds no buttons when hasDoseActions is false', async () => {
    const { notification } = await scheduleOnPlatform('android', {
      reminder: createReminder({ hasDoseActions: false }),
    });

    expect(notification.android.actions).toBeUndefined();
  });

  test('encodes the body as HTML', async () => {
    const { notification } = await scheduleOnPlatform('android', {
      reminder: createReminder({ body: 'A <half> & B\nC' }),
    });

    expect(notification.body).toBe('A &lt;half&gt; &amp; B<br>C');
  });

  test('rejects a firesAt that is not in the future', async () => {
    const reminder = createReminder({ firesAt: Date.now() });

    await expect(scheduleOnPlatform('android', { reminder })).rejects.toThrow(
      'must be in the future',
    );
  });
});

describe('scheduleReminder on iOS', () => {
  test('registers a category whose Taken and Snooze buttons open the app', async () => {
    const { nativeModule, notification } = await scheduleOnPlatform('ios');

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: notification.ios.categoryId,
        actions: [
          { id: 'taken', title: 'Taken', foreground: true },
          { id: 'snooze', title: 'Snooze', foreground: true },
        ],
      },
    ]);
  });

  test('sets no category when hasDoseActions is false', async () => {
    const { notification } = await scheduleOnPlatform('ios', {
      reminder: createReminder({ hasDoseActions: false }),
    });

    expect(notification.ios.categoryId).toBeUndefined();
  });

  test.each([
    [true, 'timeSensitive'],
    [false, 'active'],
  ])(
    'maps isTimeSensitive=%s to the %s interruption level',
    async (isTimeSensitive, expectedLevel) => {
      const { notification } = await scheduleOnPlatform('ios', {
        reminder: createReminder({ isTimeSensitive }),
      });

      expect(notification.ios.interruptionLevel).toBe(expectedLevel);
    },
  );

  test('leaves the body as plain text', async () => {
    const { notification } = await scheduleOnPlatform('ios', {
      reminder: createReminder({ body: 'A & B' }),
    });

    expect(notification.body).toBe('A & B');
  });
});

test('cancelReminder cancels by id', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');

  await scheduler.cancelReminder('dose-0800');

  expect(nativeModule.cancelNotification).toHaveBeenCalledWith('dose-0800');
});

test('cancelAllReminders cancels pending and displayed notifications', async () => {
  const { scheduler, nativeModule } = loadScheduler('android');

  await scheduler.cancelAllReminders();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('listPendingIds resolves to the ids of the trigger notifications', async () => {
  const { scheduler, nativeModule } = loadScheduler('android');
  nativeModule.getTriggerNotificationIds.mockResolvedValue(['dose-0800']);

  expect(await scheduler.listPendingIds()).toEqual(['dose-0800']);
});

describe('listDisplayedReminders', () => {
  test('restores the payload of a scheduled reminder', async () => {
    const { notification } = await scheduleOnPlatform('android');
    const { scheduler, nativeModule } = loadScheduler('android');
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification },
    ]);

    expect(await scheduler.listDisplayedReminders()).toEqual([
      { id: 'dose-0800', payload: { doseIds: ['dose-1'] } },
    ]);
  });

  test('omits the group summary of Android', async () => {
    const { scheduler, nativeModule } = loadScheduler('android');
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: '2147483647' } },
    ]);

    expect(await scheduler.listDisplayedReminders()).toEqual([]);
  });
});
