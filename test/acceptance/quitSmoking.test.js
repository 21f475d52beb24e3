import { screen, within } from '@testing-library/react-native';
import { getQuitState } from '../../src/database/quitRepository';
import { parseInstant } from '../createTestServices';
import { createTrackerServices } from '../factories/trackers';
import {
  advanceClock,
  enterText,
  pickValue,
  pressButton,
  renderApp,
} from '../renderApp';

const NOW = '2027-01-09T09:00';
const QUIT = { localDate: '2027-01-06' };

async function renderWithQuit(quit, route = 'QuitSmoking') {
  return renderApp({
    route,
    services: await createTrackerServices({ now: NOW, quit }),
  });
}

async function saveQuitDate(buttonName, localDate) {
  await pressButton(buttonName);
  await pickValue('Quit date', localDate);
  await pressButton('Save');
}

function listMilestoneTitles(status) {
  return screen
    .getAllByRole('listitem')
    .filter(item => within(item).queryByText(status))
    .map(item => within(item).getByText(/^\d+ [a-z]+$/).props.children);
}

test('acceptance 7: a quit date 3 days ago reaches 72 hours, with 2 weeks next', async () => {
  await renderWithQuit(null);
  await saveQuitDate('Set a quit date', '2027-01-06');
  expect(screen.getByTestId('banner-title')).toHaveTextContent(
    '3 days 9 hours',
  );
  expect(listMilestoneTitles('Reached')).toEqual([
    '20 minutes',
    '12 hours',
    '24 hours',
    '48 hours',
    '72 hours',
  ]);
  expect(listMilestoneTitles('Next')).toEqual(['2 weeks']);
});

test('acceptance 8: a future quit date reaches no milestone and shows "Starts in"', async () => {
  await renderWithQuit(null);
  await saveQuitDate('Set a quit date', '2027-01-14');
  expect(screen.getByText('Starts in 5 days')).toBeOnTheScreen();
  expect(listMilestoneTitles('Reached')).toEqual([]);
});

test('shows 11 milestones without a status when no date is set', async () => {
  await renderWithQuit(null);
  expect(screen.getAllByRole('listitem')).toHaveLength(11);
  expect(listMilestoneTitles(/^(Reached|Next|Upcoming)$/)).toEqual([]);
});

test('shows the date and remaining time of the next milestone', async () => {
  await renderWithQuit(QUIT);
  expect(listMilestoneTitles('January 20')).toEqual(['2 weeks']);
  expect(screen.getByText('11 days to go')).toBeOnTheScreen();
});

test('shows the finished state after the last milestone', async () => {
  await renderWithQuit({ localDate: '2005-06-01' });
  expect(screen.getByText('Every milestone reached')).toBeOnTheScreen();
  expect(listMilestoneTitles('Reached')).toHaveLength(11);
});

test('advances the counter with the clock', async () => {
  const services = await renderWithQuit(QUIT);
  await advanceClock(services, '2027-01-10T01:00');
  expect(screen.getByTestId('banner-title')).toHaveTextContent('4 days 1 hour');
});

test('keeps the picker selection when the clock ticks', async () => {
  const services = await renderWithQuit(QUIT);
  await pressButton(/Change details/);
  await pressButton(/^Time, /);
  await enterText('Or type it', '18:30');
  await advanceClock(services, '2027-01-09T09:05');
  await pressButton('Done');
  await pressButton('Save');
  expect(await getQuitState(services.database)).toMatchObject({
    quitAt: parseInstant('2027-01-06T18:30'),
    timeKnown: true,
  });
});

test('counts from midnight after the time is removed', async () => {
  const { database } = await renderWithQuit(
    { ...QUIT, localTime: '18:30' },
    'QuitForm',
  );
  await pressButton('Remove time');
  await pressButton('Save');
  expect(await getQuitState(database)).toMatchObject({
    quitAt: parseInstant('2027-01-06T00:00'),
    timeKnown: false,
  });
});

test('keeps quitAt when the savings are edited in another time zone', async () => {
  const { database } = await renderWithQuit(QUIT, 'QuitForm');
  const { quitAt } = await getQuitState(database);
  global.setTimeZone('America/Los_Angeles');
  await enterText('Cigarettes a day', '20');
  await pressButton('Save');
  expect(await getQuitState(database)).toMatchObject({
    quitAt,
    cigarettesPerDay: 20,
  });
});

test('shows savings only after the user enters what they smoked', async () => {
  await renderWithQuit(QUIT);
  expect(screen.queryByText('cigarettes avoided')).toBeNull();
  await pressButton(/Change details/);
  await enterText('Cigarettes a day', '16');
  await enterText('Price of a pack of 20', '10');
  await pressButton('Save');
  expect(screen.getByText('54')).toBeOnTheScreen();
  expect(screen.getByText('$27')).toBeOnTheScreen();
});

test('a restart replaces the date and time and keeps the savings inputs', async () => {
  const savingsInputs = { cigarettesPerDay: 10, packPrice: 9.5 };
  const { database } = await renderWithQuit({
    ...QUIT,
    localTime: '18:30',
    ...savingsInputs,
  });
  await saveQuitDate(/Start again/, '2027-01-09');
  expect(await getQuitState(database)).toMatchObject({
    localDate: '2027-01-09',
    localTime: null,
    ...savingsInputs,
  });
});

test('clears the quit date after confirmation', async () => {
  await renderWithQuit(QUIT);
  await pressButton(/Clear quit date/);
  await pressButton('Clear');
  expect(
    screen.getByRole('button', { name: 'Set a quit date' }),
  ).toBeOnTheScreen();
});

test('opens the dialer with the quit line', async () => {
  const { links } = await renderWithQuit(null);
  await pressButton('Call 1-800-QUIT-NOW');
  expect(links.openedUrls).toEqual(['tel:18007848669']);
});

test('Today shows the counter when a quit date is set', async () => {
  await renderWithQuit(QUIT, 'Today');
  expect(screen.getByText('3 days smoke-free')).toBeOnTheScreen();
  expect(screen.getByText('Next milestone: 2 weeks')).toBeOnTheScreen();
});

test('Today shows no counter without a quit date', async () => {
  await renderWithQuit(null, 'Today');
  expect(screen.queryByText(/smoke-free|Starts in/)).toBeNull();
});
