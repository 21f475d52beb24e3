/** Converts reminders to Notifee's notifications, and back. */
import { escape } from 'html-escaper';
import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from './notifee';

// Notifee opens the app for this press action id, and for no other.
export const OPEN_APP_ACTION_ID = 'default';

// Each id is also the type of the event that the button produces.
const DOSE_ACTIONS = [
  { id: 'taken', title: 'Taken' },
  { id: 'snooze', title: 'Snooze' },
];

// Android 8 and later read these from the channel; Android 7 reads them from the notification.
const ANDROID_ALERT_OPTIONS = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  sound: 'default',
};

export const ANDROID_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  ...ANDROID_ALERT_OPTIONS,
};

// iOS can lose a background action when the app is not running, so these buttons open the app.
export const IOS_DOSE_CATEGORY = {
  id: 'dose',
  actions: DOSE_ACTIONS.map(action => ({ ...action, foreground: true })),
};

const ANDROID_DOSE_ACTIONS = DOSE_ACTIONS.map(({ id, title }) => ({
  title,
  pressAction: { id },
}));

// Notifee parses notification text as HTML on Android.
function encodeText(text) {
  return Platform.OS === 'android'
    ? escape(text).replaceAll('\n', '<br>')
    : text;
}

export function createNotification({
  id,
  title,
  body,
  isTimeSensitive,
  hasDoseActions,
  payload = null,
}) {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { payload: JSON.stringify(payload) },
    android: {
      ...ANDROID_ALERT_OPTIONS,
      channelId: ANDROID_CHANNEL.id,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      pressAction: { id: OPEN_APP_ACTION_ID },
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      }),
      ...(hasDoseActions && { actions: ANDROID_DOSE_ACTIONS }),
    },
    ios: {
      sound: 'default',
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      ...(hasDoseActions && { categoryId: IOS_DOSE_CATEGORY.id }),
    },
  };
}

/** Returns false for the group summary that Android adds to an app's displayed notifications. */
export function isReminderNotification(notification) {
  return notification.data?.payload !== undefined;
}

export function parsePayload(notification) {
  return JSON.parse(notification.data.payload);
}
