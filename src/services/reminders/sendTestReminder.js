export const TEST_REMINDER_ID = 'test';
export const TEST_REMINDER_DELAY_SECONDS = 5;

/** Uses the same trigger and channel as a dose reminder, so it tests their delivery. */
export function sendTestReminder({ scheduler, clock }) {
  return scheduler.scheduleReminder({
    id: TEST_REMINDER_ID,
    firesAt: clock.getNow() + TEST_REMINDER_DELAY_SECONDS * 1000,
    title: 'This is a test reminder',
    body: 'Your reminders will look and sound like this.',
    isTimeSensitive: true,
    hasDoseActions: false,
    payload: { kind: 'test' },
  });
}
