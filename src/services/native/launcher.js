import { Linking, Platform, Settings } from 'react-native';

// RescueShortcutActivity.kt opens this URL.
const ANDROID_SHORTCUT_URL = 'meadowlark://rescue-breathing';
// AppDelegate.swift sets this user default. Unlike an event, it lasts until JavaScript has loaded.
const IOS_SHORTCUT_KEY = 'isRescueShortcutPending';

function watchAndroidShortcut(listener) {
  function handleUrl(url) {
    if (url === ANDROID_SHORTCUT_URL) {
      listener();
    }
  }
  Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) =>
    handleUrl(url),
  );
  return () => subscription.remove();
}

function watchIosShortcut(listener) {
  function consumePendingShortcut() {
    if (Settings.get(IOS_SHORTCUT_KEY)) {
      Settings.set({ [IOS_SHORTCUT_KEY]: false });
      listener();
    }
  }
  consumePendingShortcut();
  const watchId = Settings.watchKeys(IOS_SHORTCUT_KEY, consumePendingShortcut);
  return () => Settings.clearWatch(watchId);
}

export const launcher = {
  watchRescueShortcut: listener =>
    Platform.OS === 'android'
      ? watchAndroidShortcut(listener)
      : watchIosShortcut(listener),
};
