import { fireEvent, screen } from '@testing-library/react-native';
import { listMedications } from '../../src/database/medicationRepository';
import {
  countDoseStatuses,
  createServicesWithMedication,
  setClock,
  takeDoses,
} from '../doseHelpers';
import { buildSupply, RESCUE_INHALER } from '../factories/medications';
import {
  advanceClock,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';

async function fillTabletForm() {
  const services = await renderApp({
    route: 'MedicationForm',
    now: '2027-03-02T09:00',
  });
  await enterText('Name', 'Prednisone');
  await pressControl('radio', 'Tablet');
  await pickValue('Time 1', '09:02');
  return services;
}

async function saveAndListMedications({ database }) {
  await pressButton('Save');
  return listMedications(database);
}

/** Opens a medication's detail at 09:00, after its 08:00 dose is taken. */
async function renderDetail(overrides) {
  const { services, medicationId } =
    await createServicesWithMedication(overrides);
  setClock(services, '2027-03-01T09:00');
  await takeDoses(services, '08:00');
  return renderApp({
    services,
    route: 'MedicationDetail',
    params: { medicationId },
  });
}

test('acceptance 3: a new medication sends a reminder whose Taken button records the dose', async () => {
  const services = await fillTabletForm();
  await pressButton('Save');
  await advanceClock(services, '2027-03-02T09:02');
  const [reminder] = services.scheduler.getDisplayedReminders();
  await runAndSettle(() =>
    services.scheduler.pressReminder(reminder.id, 'taken'),
  );
  expect(screen.getByText('Taken 9:02 AM')).toBeOnTheScreen();
});

test('acceptance 4: a deleted medication sends no further reminders', async () => {
  const services = await renderDetail();
  await pressButton('Delete');
  expect(services.scheduler.getPendingReminders()).toHaveLength(7);
  await pressButton('Delete');
  await advanceClock(services, '2027-03-02T08:00');
  expect([
    ...services.scheduler.getDisplayedReminders(),
    ...services.scheduler.getPendingReminders(),
  ]).toEqual([]);
});

describe('form', () => {
  test('Save is disabled on a blank form', async () => {
    await renderApp({ route: 'MedicationForm' });
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a duplicate time shows its error while another field is invalid', async () => {
    await fillTabletForm();
    await enterText('Name', '');
    await pressButton('Add another time');
    await pickValue('Time 2', '09:02');
    expect(screen.getByText(/^Two times are the same/)).toBeOnTheScreen();
  });

  test('a failed write keeps the values', async () => {
    const { databaseFile } = await fillTabletForm();
    databaseFile.setIsDiskFull(true);
    await pressButton('Save');
    expect(screen.getByText(/^Nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Prednisone');
  });

  test('a repeated tap on Save adds one medication', async () => {
    const { database } = await fillTabletForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await runAndSettle(() =>
      [saveButton, saveButton].forEach(button => fireEvent.press(button)),
    );
    expect(await listMedications(database)).toHaveLength(1);
  });

  test('closing a changed form asks first', async () => {
    await fillTabletForm();
    await pressButton('Close');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('saves the chosen weekdays', async () => {
    const services = await fillTabletForm();
    await pressControl('switch', 'Every day');
    await pressControl('checkbox', 'Friday');
    await pressControl('checkbox', 'Sunday');
    expect(await saveAndListMedications(services)).toMatchObject([
      { days: [0, 5] },
    ]);
  });

  test('an as-needed medication drops the hidden times', async () => {
    const services = await fillTabletForm();
    await pressControl('radio', 'As needed');
    await pressControl('switch', 'Rescue medication');
    expect(await saveAndListMedications(services)).toMatchObject([
      { times: [], isRescue: true },
    ]);
  });

  test('a stepped course ends after the sum of its days', async () => {
    const services = await fillTabletForm();
    await pressControl('switch', 'Short course');
    await pressControl('switch', 'The dose changes in steps');
    await pickValue('First day', '2027-03-10');
    await enterText('Step 1 dose', '40 mg');
    await enterText('Step 1 days', '3');
    await enterText('Step 2 dose', '20 mg');
    await enterText('Step 2 days', '2');
    expect(await saveAndListMedications(services)).toMatchObject([
      { endDate: '2027-03-14' },
    ]);
  });

  test('moving a taken dose says that the next one is tomorrow', async () => {
    await renderDetail();
    await pressButton('Edit');
    await pickValue('Time 1', '10:00');
    expect(screen.getByText('Next dose: Tomorrow, 10:00 AM')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('a history row corrects its dose', async () => {
    const services = await renderDetail();
    await pressButton('Today, 8:00 AM');
    await pressControl('radio', 'Skipped');
    await pressButton('Save');
    expect(await countDoseStatuses(services, '2027-03-01')).toEqual({
      skipped: 1,
    });
  });

  test('a use can be back-dated', async () => {
    await renderDetail(RESCUE_INHALER);
    await pressButton('Log a use');
    await pressButton('Today, 9:00 AM');
    await pickValue('Date', '2027-02-28');
    await pressButton('Save');
    expect(screen.getByText('Yesterday, 9:00 AM')).toBeOnTheScreen();
  });

  test('Resume schedules reminders again', async () => {
    const { scheduler } = await renderDetail({ pausedAt: 1 });
    await pressButton('Resume');
    expect(scheduler.getPendingReminders()).toHaveLength(7);
  });

  test('"Entered by mistake" erases the history', async () => {
    const services = await renderDetail();
    await pressButton('Delete');
    await pressButton('Entered by mistake');
    await pressButton('Erase');
    expect(await countDoseStatuses(services, '2027-03-01')).toEqual({});
  });

  test('a first supply count shows the days left', async () => {
    await renderDetail({ times: ['08:00', '20:00'] });
    await pressButton('Count your supply');
    await enterText('How many do you have now?', '120');
    await enterText('How many does one dose use?', '2');
    await pressButton('Save');
    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });

  test('"I refilled it" restores the full count', async () => {
    await renderDetail({ supply: buildSupply({ count: 10 }) });
    await pressButton('I refilled it');
    await pressButton('Save');
    expect(screen.getByText('120 puffs left')).toBeOnTheScreen();
  });
});
