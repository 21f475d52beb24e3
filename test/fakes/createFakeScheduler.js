import { createEmitter } from './createEmitter';

const MAX_PENDING_COUNT = 50;

/**
 * An in-memory Scheduler with the phones' limits.
 * A reminder is `{ id, firesAt, title, body, isTimeSensitive, hasDoseActions, payload }`, where
 * `payload` is any JSON value. An event is `{ type, reminderId, payload }`, where `type` is
 * 'delivered', 'press', 'taken' or 'snooze'. A permission status is 'granted', 'undetermined',
 * 'denied', 'channelBlocked' or 'exactAlarmsDenied'.
 */
export function createFakeScheduler(
  clock,
  initialPermissionStatus = 'granted',
) {
  const pendingReminders = new Map();
  const displayedReminders = new Map();
  const events = createEmitter();
  let permissionStatus = initialPermissionStatus;
  let launchEvent = null;

  function removeDisplayedReminder(reminderId, type) {
    const { payload } = displayedReminders.get(reminderId);
    displayedReminders.delete(reminderId);
    return { type, reminderId, payload };
  }

  const getPendingReminders = () =>
    [...pendingReminders.values()].sort(
      (first, second) => first.firesAt - second.firesAt,
    );

  return {
    /** Replaces a pending reminder with the same id. */
    async scheduleReminder(reminder) {
      const now = clock.getNow();
      if (reminder.firesAt <= now) {
        throw new Error(
          `firesAt must be after now: firesAt=${reminder.firesAt}, now=${now}`,
        );
      }
      if (
        !pendingReminders.has(reminder.id) &&
        pendingReminders.size >= MAX_PENDING_COUNT
      ) {
        throw new Error(
          `pending reminders must not exceed ${MAX_PENDING_COUNT}: id=${reminder.id}`,
        );
      }
      pendingReminders.set(reminder.id, reminder);
    },
    /** Cancels the reminder whether it is pending or displayed. */
    async cancelReminder(id) {
      pendingReminders.delete(id);
      displayedReminders.delete(id);
    },
    async cancelAllReminders() {
      pendingReminders.clear();
      displayedReminders.clear();
    },
    listPendingIds: async () => [...pendingReminders.keys()],
    listDisplayedReminders: async () =>
      [...displayedReminders.values()].map(({ id, payload }) => ({
        id,
        payload,
      })),
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      permissionStatus =
        permissionStatus === 'undetermined' ? 'granted' : permissionStatus;
    },
    /** Opens the system setting that corrects `status`. */
    async openPermissionSettings(status) {
      this.openedSettings.push(status);
    },
    /** Reports events while the app is in the foreground. */
    subscribeToEvents: events.addListener,
    /** Resolves once to the event that brought the app to the foreground, and to null otherwise. */
    async consumeLaunchEvent() {
      const event = launchEvent;
      launchEvent = null;
      return event;
    },

    openedSettings: [],
    getPendingReminders,
    getDisplayedReminders: () => [...displayedReminders.values()],
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    fireDueReminders() {
      const canDisplay = ['granted', 'exactAlarmsDenied'].includes(
        permissionStatus,
      );
      for (const reminder of getPendingReminders().filter(
        ({ firesAt }) => firesAt <= clock.getNow(),
      )) {
        pendingReminders.delete(reminder.id);
        if (canDisplay) {
          displayedReminders.set(reminder.id, reminder);
        }
      }
    },
    pressReminder: (reminderId, type) =>
      events.emitEvent(removeDisplayedReminder(reminderId, type)),
    pressReminderWhileClosed(reminderId, type) {
      launchEvent = removeDisplayedReminder(reminderId, type);
    },
    dismissReminder: reminderId => displayedReminders.delete(reminderId),
  };
}
