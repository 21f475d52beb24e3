import { Platform } from 'react-native';
import { EventType, notifee } from './notifee';
import { OPEN_APP_ACTION_ID, parsePayload } from './notifications';

function createEvent(type, notification) {
  return {
    type,
    reminderId: notification.id,
    payload: parsePayload(notification),
  };
}

/**
 * Android stores the latest press until it is read once, so every press is read from there and
 * none is reported twice. Two other results are ignored: a button press, which its own event has
 * handled, and the launch intent's notification, which has no `pressAction` and never clears.
 */
async function consumeAndroidPress() {
  const launch = await notifee.getInitialNotification();
  return launch?.pressAction?.id === OPEN_APP_ACTION_ID
    ? createEvent('press', launch.notification)
    : null;
}

/** Resolves to null for an event that the app does not handle, such as a dismissal. */
async function readEvent({ type, detail: { notification, pressAction } }) {
  switch (type) {
    case EventType.DELIVERED:
      return createEvent('delivered', notification);
    case EventType.ACTION_PRESS:
      return createEvent(pressAction.id, notification);
    case EventType.PRESS:
      return Platform.OS === 'android'
        ? consumeAndroidPress()
        : createEvent('press', notification);
    default:
      return null;
  }
}

/** Routes each Notifee event to one of: the subscribers, the background handler, the next launch. */
export function createReminderEvents(onBackgroundEvent) {
  const listeners = new Set();
  let launchEvent = null;

  function sendToScreens(event) {
    if (listeners.size > 0) {
      listeners.forEach(listener => listener(event));
    } else if (event.type !== 'delivered') {
      launchEvent = event;
    }
  }

  // iOS reports the event that started the app here, possibly before any screen has subscribed.
  notifee.onForegroundEvent(async notifeeEvent => {
    const event = await readEvent(notifeeEvent);
    if (event) {
      sendToScreens(event);
    }
  });

  notifee.onBackgroundEvent(async notifeeEvent => {
    const event = await readEvent(notifeeEvent);
    if (event?.type === 'press') {
      sendToScreens(event);
    } else if (event) {
      await onBackgroundEvent(event);
    }
  });

  return {
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async consumeLaunchEvent() {
      const androidPress =
        Platform.OS === 'android' ? await consumeAndroidPress() : null;
      const event = androidPress ?? launchEvent;
      launchEvent = null;
      return event;
    },
  };
}
