import { screen } from '@testing-library/react-native';
import { getLatestSputumEntry } from '../../src/database/sputumRepository';
import {
  createReading,
  createSputumEntry,
  createTrackerServices,
} from '../factories/trackers';
import {
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

async function renderTracker(route, records) {
  return renderApp({ route, services: await createTrackerServices(records) });
}

async function chooseOptions(...labels) {
  for (const label of labels) {
    await pressControl('radio', label);
  }
}

describe('Oxygen & Symptoms', () => {
  const renderReadings = (...readings) =>
    renderTracker('Readings', { readings });

  test('replaces the empty state with the reminder after saving SpO2 87', async () => {
    await renderReadings();
    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
    await pressButton('Add reading');
    await enterText('Oxygen level (SpO₂)', '87');
    await chooseOptions('No');
    await pressButton('Save');
    expect(screen.getByText('A reading today was below 88%')).toBeOnTheScreen();
  });

  test('shows no reminder for SpO2 88 or a null spo2', async () => {
    await renderReadings(
      createReading('2027-03-09T08:00', { spo2: 88 }),
      createReading('2027-03-10T08:00', { spo2: null }),
    );
    expect(screen.getByText('Pulse 78')).toBeOnTheScreen();
    expect(screen.queryByText(/Contact your clinician/)).toBeNull();
  });

  test('leaves a null pulse out of the mean', async () => {
    await renderReadings(
      createReading('2027-03-08T08:00', { pulse: 80 }),
      createReading('2027-03-09T08:00', { pulse: null }),
      createReading('2027-03-10T08:00', { pulse: 100 }),
    );
    expect(
      screen.getByText('2 readings from 80 to 100, average 90.'),
    ).toBeOnTheScreen();
  });

  test('averages SpO2 on oxygen and on room air separately', async () => {
    await renderReadings(
      createReading('2027-03-08T08:00', { spo2: 94, onOxygen: true }),
      createReading('2027-03-09T08:00', { spo2: 96, onOxygen: true }),
      createReading('2027-03-10T08:00', { spo2: 89 }),
    );
    expect(
      screen.getByText(
        'On oxygen: 2 readings from 94% to 96%, average 95%. Room air: 1 reading at 89%.',
      ),
    ).toBeOnTheScreen();
  });

  test('includes a reading that is 7 days old only in the 30 day range', async () => {
    await renderReadings(
      createReading('2027-03-03T08:00'),
      createReading('2027-03-04T08:00'),
    );
    expect(screen.getByText('1 reading at 78.')).toBeOnTheScreen();
    await chooseOptions('30 days');
    expect(screen.getByText('2 readings at 78.')).toBeOnTheScreen();
  });

  test('lists the values and gaps of a chart as text', async () => {
    await renderReadings(
      createReading('2027-03-09T08:00', { onOxygen: true, o2Flow: 2 }),
    );
    await pressButton('Show as a list: Oxygen level');
    expect(screen.getByText('93% on oxygen at 2 L/min')).toBeOnTheScreen();
    expect(screen.getAllByText('None recorded')).toHaveLength(6);
  });

  test('charts the breathlessness of check-ins', async () => {
    await renderApp({ route: 'Readings', scenario: 'typical' });
    expect(screen.getByLabelText('Breathlessness chart')).toBeOnTheScreen();
  });

  test('loads older history on request', async () => {
    await renderReadings(
      ...[1, 2, 3, 4, 5, 6].map(day =>
        createReading(`2027-03-0${day}T08:00`, { pulse: 70 + day }),
      ),
    );
    expect(screen.queryByText('93%, pulse 71')).toBeNull();
    await pressButton('Show older');
    expect(screen.getByText('93%, pulse 71')).toBeOnTheScreen();
    expect(screen.queryByText('Show older')).toBeNull();
  });

  test('Listen speaks the reminder before the chart summaries', async () => {
    const { speech } = await renderReadings(
      createReading('2027-03-08T08:00', { spo2: 86 }),
    );
    await pressButton('Listen');
    expect(speech.utterances[0].text).toMatch(
      /^A reading on March 8 was below 88%\. Contact your clinician\..*1 reading at 86%/,
    );
  });
});

describe('Sputum Log', () => {
  const renderLog = (...sputumEntries) =>
    renderTracker('SputumLog', { sputumEntries });

  test('preselects no answer and disables Save', async () => {
    await renderTracker('SputumForm');
    expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('selecting blood shows the emergency message before Save', async () => {
    await renderTracker('SputumForm');
    await chooseOptions('Yes');
    expect(screen.getByText(/can be an emergency/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
  });

  test('shows the reminder after saving a first entry that is yellow', async () => {
    await renderLog();
    await pressButton('Log mucus');
    await chooseOptions('Yellow', 'Medium', 'Thick', 'No');
    await pressButton('Save');
    expect(screen.getByText('Yellow and thick')).toBeOnTheScreen();
    expect(screen.getByText('You noted yellow mucus')).toBeOnTheScreen();
  });

  test('names both colors of a change, ordered by takenAt', async () => {
    await renderLog(
      createSputumEntry('2027-03-09T08:00', { color: 'clear' }),
      createSputumEntry('2027-03-08T08:00', { color: 'green' }),
    );
    expect(
      screen.getByText('Mucus changed from green to clear'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/better|worse/i)).toBeNull();
  });

  test('compares a back-dated entry with the entry before its date', async () => {
    await renderTracker('SputumForm', {
      sputumEntries: [
        createSputumEntry('2027-03-05T08:00'),
        createSputumEntry('2027-03-09T08:00', { color: 'green' }),
      ],
    });
    await chooseOptions('Green');
    await pickValue('Date', '2027-03-07');
    expect(
      screen.getByText('Mucus changed from white to green'),
    ).toBeOnTheScreen();
  });

  test('dates a run of green entries from its first entry', async () => {
    await renderLog(
      createSputumEntry('2027-03-08T08:00', { color: 'green' }),
      createSputumEntry('2027-03-09T08:00', { color: 'green' }),
    );
    expect(screen.getByText('Green mucus since March 8')).toBeOnTheScreen();
    expect(screen.getByText('Contact your clinician.')).toBeOnTheScreen();
  });

  test('shows no reminder when white continues', async () => {
    await renderLog(
      createSputumEntry('2027-03-08T08:00'),
      createSputumEntry('2027-03-09T08:00'),
    );
    expect(screen.getByText('White: 2 days')).toBeOnTheScreen();
    expect(screen.queryByText(/Contact your clinician/)).toBeNull();
  });

  test('keeps the blood reminder after a later entry without blood', async () => {
    await renderLog(
      createSputumEntry('2027-03-09T08:00', { blood: true }),
      createSputumEntry('2027-03-10T08:00'),
    );
    expect(
      screen.getByText('Blood in your mucus on March 9'),
    ).toBeOnTheScreen();
  });

  test('updates an edited entry', async () => {
    const entry = createSputumEntry('2027-03-09T08:00');
    const { database } = await renderLog(entry);
    await pressButton(/White and thin/);
    await chooseOptions('Large');
    await pressButton('Save');
    expect(await getLatestSputumEntry(database)).toEqual({
      ...entry,
      amount: 'large',
    });
  });

  test('returns to the empty state after deleting the only entry', async () => {
    await renderLog(createSputumEntry('2027-03-09T08:00'));
    await pressButton(/White and thin/);
    await pressButton('Delete this entry');
    await pressButton('Delete');
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });
});
