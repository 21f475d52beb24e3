import { createReminderEvents } from './createReminderEvents';
import { AlarmType, notifee, TriggerType } from './notifee';
import {
  ANDROID_CHANNEL,
  createNotification,
  IOS_DOSE_CATEGORY,
  isReminderNotification,
  parsePayload,
} from './notifications';
import {
  areExactAlarmsDenied,
  getPermissionStatus,
  openPermissionSettings,
  requestPermission,
} from './permissions';

// Without the permission, Notifee sets no exact alarm and reports no error.
async function getAlarmType() {
  return areExactAlarmsDenied(await notifee.getNotificationSettings())
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function listDisplayedReminders() {
  const displayedNotifications = await notifee.getDisplayedNotifications();
  return displayedNotifications
    .map(({ notification }) => notification)
    .filter(isReminderNotification)
    .map(notification => ({
      id: notification.id,
      payload: parsePayload(notification),
    }));
}

/** The Scheduler on Notifee. test/fakes/createFakeScheduler.js documents its contract. */
export function createScheduler({ settingsStorage, onBackgroundEvent }) {
  let isConfigured = false;

  // Each of the two calls does nothing on the other platform.
  async function configureNotifications() {
    if (!isConfigured) {
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.setNotificationCategories([IOS_DOSE_CATEGORY]);
      isConfigured = true;
    }
  }

  return {
    async scheduleReminder(reminder) {
      await configureNotifications();
      await notifee.createTriggerNotification(createNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.firesAt,
        alarmManager: { type: await getAlarmType() },
      });
    },
    cancelReminder: id => notifee.cancelNotification(id),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    listDisplayedReminders,
    getPermissionStatus: () => getPermissionStatus(settingsStorage),
    requestPermission: () => requestPermission(settingsStorage),
    openPermissionSettings,
    ...createReminderEvents(onBackgroundEvent),
  };
}
