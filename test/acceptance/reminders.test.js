import { screen } from '@testing-library/react-native';
import { handleReminderEvent } from '../../src/services/reminders/handleReminderEvent';
import {
  createServicesWithRegimen,
  rebuildAndListReminders,
  setClock,
} from '../doseHelpers';
import {
  advanceTimers,
  pressButton,
  renderApp,
  runAndSettle,
} from '../renderApp';

async function displayReminderAt(localTime) {
  const services = await createServicesWithRegimen();
  await rebuildAndListReminders(services);
  setClock(services, `2027-03-01T${localTime}`);
  return {
    services,
    reminder: services.scheduler.getDisplayedReminders().at(-1),
  };
}

test('opening the app schedules the reminders', async () => {
  const { scheduler } = await renderApp({
    services: await createServicesWithRegimen(),
  });
  await advanceTimers(1000);
  expect(scheduler.getPendingReminders()).toHaveLength(42);
});

test('resuming the app schedules the reminders', async () => {
  const { scheduler, appState } = await renderApp({
    services: await createServicesWithRegimen(),
  });
  await advanceTimers(1000);
  await runAndSettle(() => appState.setIsActive(false));
  await scheduler.cancelAllReminders();
  await runAndSettle(() => appState.setIsActive(true));
  await advanceTimers(1000);
  expect(scheduler.getPendingReminders()).toHaveLength(42);
});

test('a group reminder opens its list at a cold start', async () => {
  const { services, reminder } = await displayReminderAt('08:00');
  services.scheduler.pressReminderWhileClosed(reminder.id, 'press');
  await renderApp({ services, route: null });
  expect(screen.getAllByRole('button', { name: /^Taken, / })).toHaveLength(7);
});

test('Taken records the dose at a cold start', async () => {
  const { services, reminder } = await displayReminderAt('12:00');
  services.scheduler.pressReminderWhileClosed(reminder.id, 'taken');
  await renderApp({ services });
  expect(screen.getByText('Taken 12:00 PM')).toBeOnTheScreen();
});

test('Today shows a dose that the background handler recorded', async () => {
  const { services, reminder } = await displayReminderAt('12:00');
  await renderApp({ services });
  await runAndSettle(() => services.appState.setIsActive(false));
  await handleReminderEvent(services, {
    type: 'taken',
    payload: reminder.payload,
  });
  await runAndSettle(() => services.appState.setIsActive(true));
  expect(screen.getByText('Taken 12:00 PM')).toBeOnTheScreen();
});

describe.each([
  ['denied', 'Notifications are off'],
  ['channelBlocked', 'Reminders are blocked'],
  ['exactAlarmsDenied', 'Reminders may come late'],
])('permission status %s', (notificationStatus, expectedTitle) => {
  const renderRoute = async route =>
    renderApp({
      route,
      services: await createServicesWithRegimen({ notificationStatus }),
    });

  test.each(['Today', 'Medications'])('%s names the cause', async route => {
    await renderRoute(route);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('the banner opens the matching system setting', async () => {
    const { scheduler } = await renderRoute('Medications');
    await pressButton('Open phone settings');
    expect(scheduler.openedSettings).toEqual([notificationStatus]);
  });
});

test('the banner disappears when the user returns with the permission', async () => {
  const { scheduler, appState } = await renderApp({
    route: 'Medications',
    notificationStatus: 'denied',
  });
  await runAndSettle(() => appState.setIsActive(false));
  scheduler.setPermissionStatus('granted');
  await runAndSettle(() => appState.setIsActive(true));
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('a failed rebuild shows a banner', async () => {
  const services = await createServicesWithRegimen();
  services.scheduler.scheduleReminder = () =>
    Promise.reject(new Error('alarm refused'));
  await renderApp({ services });
  await advanceTimers(1000);
  expect(screen.getByText('Reminders were not set')).toBeOnTheScreen();
});
