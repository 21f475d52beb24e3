import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getLatestReading } from '../../src/database/readingRepository';
import { parseInstant } from '../createTestServices';
import { createReading, createTrackerServices } from '../factories/trackers';
import {
  advanceTimers,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

const SPO2_LABEL = 'Oxygen level (SpO₂)';

async function renderForm({ params, ...records } = {}) {
  return renderApp({
    route: 'ReadingForm',
    params,
    services: await createTrackerServices(records),
  });
}

function renderEditForm(reading) {
  return renderForm({ readings: [reading], params: { readingId: reading.id } });
}

async function saveOnRoomAir(label, text) {
  await enterText(label, text);
  await pressControl('radio', 'No');
  await pressButton('Save');
}

test('acceptance 6: SpO2 101 disables Save and shows the range message', async () => {
  await renderForm();
  await pressControl('radio', 'No');
  await enterText(SPO2_LABEL, '101');
  expect(screen.getByText('Enter a number from 50 to 100.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('tap budget: an SpO2 reading takes 4 taps from Today, one of which focuses the field', async () => {
  const { database } = await renderApp();
  await pressButton(/Add reading/);
  await enterText(SPO2_LABEL, '93');
  await pressControl('radio', 'No');
  await pressButton('Save');
  expect(await getLatestReading(database)).toMatchObject({
    spo2: 93,
    onOxygen: false,
    localDate: '2027-03-02',
    localTime: '09:00',
  });
});

test.each([
  [SPO2_LABEL, '48'],
  ['Pulse', '25'],
  ['Pulse', '230'],
])(
  '%s %s adds the emergency instruction to the range message',
  async (label, text) => {
    await renderForm();
    await enterText(label, text);
    expect(screen.getByText(/^Enter a number from/)).toBeOnTheScreen();
    expect(screen.getByText('Check the number')).toBeOnTheScreen();
    expect(
      screen.getByText('If it is right, call your local emergency number.'),
    ).toBeOnTheScreen();
  },
);

test('delays the messages for the prefix of a valid pulse until typing stops', async () => {
  await renderForm();
  await enterText('Pulse', '20');
  expect(screen.queryByText(/Enter a number|Check the number/)).toBeNull();
  await advanceTimers(4000);
  expect(screen.getByText('Check the number')).toBeOnTheScreen();
});

test('SpO2 87 shows the clinician reminder, the emergency instruction and Get help', async () => {
  await renderForm();
  await enterText(SPO2_LABEL, '87');
  expect(
    screen.getByText(
      /^Contact your clinician\. If it stays low.*emergency number/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
});

test.each([
  [SPO2_LABEL, '88'],
  ['Pulse', '80'],
])('%s %s alone shows no clinician reminder', async (label, text) => {
  await renderForm();
  await enterText(label, text);
  expect(screen.queryByText(/Contact your clinician/)).toBeNull();
});

test('stores a null spo2 when only the pulse is entered', async () => {
  const { database } = await renderForm();
  await saveOnRoomAir('Pulse', '80');
  expect(await getLatestReading(database)).toMatchObject({
    spo2: null,
    pulse: 80,
  });
});

test.each(['Chest pain', 'Confusion', 'Blue lips'])(
  'selecting %s shows the emergency message before Save',
  async symptomLabel => {
    await renderForm();
    await pressControl('checkbox', symptomLabel);
    expect(screen.getByText(/can be an emergency/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
  },
);

test.each(['Fever', 'Swollen ankles'])(
  'selecting %s shows the clinician reminder',
  async symptomLabel => {
    await renderForm();
    await pressControl('checkbox', symptomLabel);
    expect(screen.getByText('Contact your clinician.')).toBeOnTheScreen();
  },
);

test('scrolls the emergency message into view', async () => {
  await renderForm();
  await pressControl('checkbox', 'Chest pain');
  fireEvent(screen.getByText('You noted chest pain'), 'layout', {
    nativeEvent: { layout: { y: 900 } },
  });
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 740,
    animated: false,
  });
});

test('steps a typed flow by 0.5', async () => {
  const { database } = await renderForm();
  await enterText(SPO2_LABEL, '93');
  await pressControl('radio', 'Yes');
  await enterText('Oxygen flow', '2,5');
  await pressButton('Higher number');
  await pressButton('Save');
  expect(await getLatestReading(database)).toMatchObject({
    onOxygen: true,
    o2Flow: 3,
  });
});

test('fills in the last recorded flow only on request', async () => {
  await renderForm({
    readings: [
      createReading('2027-03-08T08:00', { onOxygen: true, o2Flow: 2 }),
      createReading('2027-03-09T08:00'),
    ],
  });
  await pressControl('radio', 'Yes');
  expect(screen.getByLabelText('Oxygen flow')).toHaveDisplayValue('');
  await pressButton('Same as last time: 2 L/min');
  expect(screen.getByLabelText('Oxygen flow')).toHaveDisplayValue('2');
});

test('stores a back-dated reading at the chosen date and time', async () => {
  const { database } = await renderForm();
  await pickValue('Date', '2027-03-08');
  await pickValue('Time', '22:15');
  await saveOnRoomAir(SPO2_LABEL, '93');
  expect(await getLatestReading(database)).toMatchObject({
    localDate: '2027-03-08',
    takenAt: parseInstant('2027-03-08T22:15'),
  });
});

test('an edit in another time zone keeps the date and instant', async () => {
  const reading = createReading('2027-03-09T00:30');
  global.setTimeZone('America/Los_Angeles');
  const { database } = await renderEditForm(reading);
  await saveOnRoomAir(SPO2_LABEL, '91');
  expect(await getLatestReading(database)).toEqual({ ...reading, spo2: 91 });
});

test('Undo removes a new reading', async () => {
  const { database } = await renderForm();
  await saveOnRoomAir(SPO2_LABEL, '93');
  await pressButton('Undo');
  expect(await getLatestReading(database)).toBeNull();
});

test('Undo restores a deleted reading', async () => {
  const reading = createReading('2027-03-09T08:00');
  const { database } = await renderEditForm(reading);
  await pressButton('Delete this reading');
  await pressButton('Delete');
  expect(await getLatestReading(database)).toBeNull();
  await pressButton('Undo');
  expect(await getLatestReading(database)).toEqual(reading);
});

test('keeps the values when the write fails', async () => {
  const { databaseFile } = await renderForm();
  databaseFile.setIsDiskFull(true);
  await saveOnRoomAir(SPO2_LABEL, '93');
  expect(screen.getByText(/^Nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(SPO2_LABEL)).toHaveDisplayValue('93');
});

test('reports a readingId that does not exist', async () => {
  await renderForm({ params: { readingId: 'deleted' } });
  expect(screen.getByText('This entry is no longer here.')).toBeOnTheScreen();
});
