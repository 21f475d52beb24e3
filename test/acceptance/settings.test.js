import { screen } from '@testing-library/react-native';
import { COLOR_SCHEMES } from '../../src/config/colors';
import { MILESTONES } from '../../src/content/milestones';
import { getSource } from '../../src/content/sources';
import { createServicesWithRegimen, formatFireTime } from '../doseHelpers';
import {
  advanceClock,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

const renderSettings = options => renderApp({ route: 'Settings', ...options });

test('the text size applies to other screens', async () => {
  await renderSettings();
  await pressControl('radio', 'Largest');
  await pressButton('Back');
  expect(screen.getByText('Get help')).toHaveStyle({ fontSize: 23 });
});

test('the dark theme applies to other screens', async () => {
  await renderSettings();
  await pressControl('radio', 'Dark');
  await pressButton('Back');
  expect(screen.getByText('Medications')).toHaveStyle({
    color: COLOR_SCHEMES.dark.colors.heading,
  });
});

test('Listen uses the speech speed', async () => {
  const { speech } = await renderSettings();
  await pressControl('radio', 'Slow');
  await pressButton('Listen');
  expect(speech.utterances).toMatchObject([{ rate: 0.7 }]);
});

test('Listen stops when its screen closes', async () => {
  const { speech } = await renderSettings();
  await pressButton('Listen');
  await pressButton('Back');
  expect(speech.getIsSpeaking()).toBe(false);
});

test('no haptic follows once vibration is off', async () => {
  const { haptics } = await renderSettings();
  await pressControl('switch', 'Vibration');
  const expectedCount = haptics.patterns.length;
  await pressControl('radio', 'Dark');
  expect(haptics.patterns).toHaveLength(expectedCount);
});

test('the master switch cancels all reminders', async () => {
  const { scheduler } = await renderSettings({
    services: await createServicesWithRegimen(),
  });
  await pressControl('switch', 'Daily check-in reminder');
  await pressControl('switch', 'All reminders');
  expect(scheduler.getPendingReminders()).toEqual([]);
});

test('the check-in reminder follows its time', async () => {
  const { scheduler } = await renderSettings();
  await pressControl('switch', 'Daily check-in reminder');
  await pickValue('Check-in time', '19:30');
  expect(formatFireTime(scheduler.getPendingReminders()[0])).toBe(
    '2027-03-02T19:30',
  );
});

test('the test reminder is displayed', async () => {
  const services = await renderSettings();
  await pressButton('Send a test reminder');
  await advanceClock(services, '2027-03-02T09:01');
  expect(services.scheduler.getDisplayedReminders()).toMatchObject([
    { title: 'This is a test reminder' },
  ]);
});

test('the name appears in the greeting', async () => {
  await renderApp({ route: 'NameForm' });
  await enterText('Name of the person with COPD', 'Ruth');
  await pressButton('Save');
  expect(screen.getByText('Good morning, Ruth')).toBeOnTheScreen();
});

test('"Show tips again" restores a dismissed tip', async () => {
  await renderApp();
  await pressButton('Got it');
  expect(screen.queryByText('Got it')).toBeNull();
  await pressButton('Settings');
  await pressButton('Show tips again');
  await pressButton('Back');
  expect(screen.getByText('Got it')).toBeOnTheScreen();
});

test('About lists the sources of every milestone', async () => {
  await renderApp({ route: 'About' });
  await pressButton('Quit-smoking milestones');
  const sourceNames = MILESTONES.flatMap(milestone => milestone.sourceIds).map(
    id => getSource(id).name,
  );
  expect(
    sourceNames.filter(name => screen.queryAllByText(name).length === 0),
  ).toEqual([]);
});
