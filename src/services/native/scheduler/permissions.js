import { Linking, Platform } from 'react-native';
import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  notifee,
} from './notifee';
import { ANDROID_CHANNEL } from './notifications';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';
const FIRST_PROMPTING_API_LEVEL = 33;

/** `settings` is the result of `notifee.getNotificationSettings`. Always false on iOS. */
export function areExactAlarmsDenied(settings) {
  return settings.android.alarm === AndroidNotificationSetting.DISABLED;
}

// Android reports DENIED both before its prompt and after a refusal.
async function checkIsAndroidPromptPending(settingsStorage) {
  if (
    Platform.OS !== 'android' ||
    Platform.Version < FIRST_PROMPTING_API_LEVEL
  ) {
    return false;
  }
  const [[, hasPrompted]] = await settingsStorage.getEntries([
    HAS_PROMPTED_KEY,
  ]);
  return hasPrompted === null;
}

export async function getPermissionStatus(settingsStorage) {
  const settings = await notifee.getNotificationSettings();
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) {
    return (await checkIsAndroidPromptPending(settingsStorage))
      ? 'undetermined'
      : 'denied';
  }
  if (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) {
    return 'channelBlocked';
  }
  return areExactAlarmsDenied(settings) ? 'exactAlarmsDenied' : 'granted';
}

export async function requestPermission(settingsStorage) {
  await notifee.requestPermission({ badge: false, carPlay: false });
  await settingsStorage.setEntries([[HAS_PROMPTED_KEY, 'true']]);
}

export function openPermissionSettings(status) {
  // Notifee's settings links do nothing on iOS.
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  if (status === 'exactAlarmsDenied') {
    return notifee.openAlarmPermissionSettings();
  }
  return notifee.openNotificationSettings(
    status === 'channelBlocked' ? ANDROID_CHANNEL.id : undefined,
  );
}
