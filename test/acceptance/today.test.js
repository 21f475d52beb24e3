import { fireEvent, screen } from '@testing-library/react-native';
import {
  countDoseStatuses,
  createServicesWithMedication,
  createServicesWithRegimen,
  listDosesOn,
  setClock,
  takeDoses,
} from '../doseHelpers';
import { RESCUE_INHALER } from '../factories/medications';
import {
  advanceClock,
  pickValue,
  pressButton,
  renderApp,
  runAndSettle,
} from '../renderApp';

const HIDDEN = { includeHiddenElements: true };

async function renderTodayAt(localDateTime, medicationOverrides) {
  const { services } = await createServicesWithMedication(medicationOverrides);
  setClock(services, localDateTime);
  return renderApp({ services });
}

function pressWithoutPause(name) {
  return runAndSettle(() =>
    fireEvent.press(screen.getByRole('button', { name })),
  );
}

test('acceptance 2: the sky is sunrise at 07:00 and night with stars at 21:00', async () => {
  const services = await renderApp({ now: '2027-03-02T07:00' });
  expect(screen.getByTestId('sky-sunrise', HIDDEN)).toBeOnTheScreen();
  await advanceClock(services, '2027-03-02T21:00');
  expect(screen.getByTestId('sky-night', HIDDEN)).toContainElement(
    screen.getAllByTestId('stars', HIDDEN)[0],
  );
});

describe('doses', () => {
  test('tap budget: one tap records a dose with its time', async () => {
    await renderTodayAt('2027-03-01T08:05');
    await pressButton('Taken');
    expect(screen.getByText('Taken 8:05 AM')).toBeOnTheScreen();
  });

  test('tap budget: one tap records a time group', async () => {
    const services = await createServicesWithRegimen();
    setClock(services, '2027-03-01T08:05');
    await renderApp({ services });
    await pressButton('All taken');
    expect(screen.getByText('7 of 13 taken')).toBeOnTheScreen();
  });

  test('Skip records a skipped dose', async () => {
    const services = await renderTodayAt('2027-03-01T08:05');
    await pressButton('Skip');
    expect(await countDoseStatuses(services, '2027-03-01')).toEqual({
      skipped: 1,
    });
  });

  test('Undo makes a taken dose due again', async () => {
    await renderTodayAt('2027-03-01T08:05');
    await pressButton('Taken');
    await pressButton(/^Undo, Prednisone/);
    expect(screen.getByText('Due now')).toBeOnTheScreen();
  });

  test('the second tap of a double tap does not undo the dose', async () => {
    const services = await renderTodayAt('2027-03-01T08:05');
    await pressWithoutPause('Taken');
    await pressWithoutPause(/^Undo, Prednisone/);
    expect(await countDoseStatuses(services, '2027-03-01')).toEqual({
      taken: 1,
    });
  });

  test('the second tap of a double tap does not hit Undo in the message', async () => {
    const services = await renderTodayAt('2027-03-01T08:05');
    await pressWithoutPause('Taken');
    await runAndSettle(() => fireEvent.press(screen.getByLabelText('Undo')));
    expect(await countDoseStatuses(services, '2027-03-01')).toEqual({
      taken: 1,
    });
  });

  test('the message closes when another screen opens', async () => {
    await renderTodayAt('2027-03-01T08:05');
    await pressButton('Taken');
    await pressButton('Get help');
    expect(screen.queryByText('Prednisone taken.')).toBeNull();
  });

  test('a failed write leaves the dose due', async () => {
    const { databaseFile } = await renderTodayAt('2027-03-01T08:05');
    databaseFile.setIsDiskFull(true);
    await pressButton('Taken');
    expect(screen.getByText('Due now')).toBeOnTheScreen();
  });

  test('a failed write says that nothing was saved', async () => {
    const { databaseFile } = await renderTodayAt('2027-03-01T08:05');
    databaseFile.setIsDiskFull(true);
    await pressButton('Taken');
    expect(screen.getByText(/^Nothing was saved/)).toBeOnTheScreen();
  });

  test('a due dose shows as missed after 2 hours', async () => {
    await advanceClock(
      await renderTodayAt('2027-03-01T09:59'),
      '2027-03-01T10:00',
    );
    expect(screen.getByText('Missed (not recorded)')).toBeOnTheScreen();
  });

  test('a missed dose points to the leaflet or pharmacist', async () => {
    await renderTodayAt('2027-03-01T10:30');
    expect(
      screen.getByText(/leaflet or ask your pharmacist/),
    ).toBeOnTheScreen();
  });

  test('"I took it" records the chosen time', async () => {
    await renderTodayAt('2027-03-01T10:30');
    await pressButton('I took it');
    await pickValue('Time', '08:05');
    await pressButton('Save');
    expect(screen.getByText('Taken 8:05 AM')).toBeOnTheScreen();
  });

  test('"I took it" refuses a future time', async () => {
    await renderTodayAt('2027-03-01T10:30');
    await pressButton('I took it');
    await pickValue('Time', '10:31');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a 22:30 dose taken at 00:10 belongs to the previous day', async () => {
    const services = await renderTodayAt('2027-03-03T00:10', {
      times: ['22:30'],
    });
    await pressButton(/^Taken, Prednisone, Yesterday/);
    expect(
      await listDosesOn(services, '2027-03-02', '2027-03-03'),
    ).toMatchObject([{ status: 'taken' }, { status: 'due' }]);
  });

  test('a stepped course shows the dose and day number of today', async () => {
    await renderTodayAt('2027-03-11T07:00', {
      startDate: '2027-03-10',
      endDate: '2027-03-14',
      courseSteps: [
        { doseText: '40 mg', dayCount: 1 },
        { doseText: '20 mg', dayCount: 4 },
      ],
    });
    expect(screen.getByText('20 mg, day 2 of 5')).toBeOnTheScreen();
  });
});

describe('midnight', () => {
  test('an open app shows the doses of the new day', async () => {
    const services = await renderTodayAt('2027-03-01T08:05');
    await pressButton('Taken');
    await advanceClock(services, '2027-03-02T00:00');
    expect(screen.getByText('0 of 1 taken')).toBeOnTheScreen();
  });

  test('a resumed app shows the new date without a timer tick', async () => {
    const { appState } = await renderTodayAt('2027-03-01T23:00');
    await runAndSettle(() => appState.setIsActive(false));
    jest.setSystemTime(Date.now() + 8 * 60 * 60 * 1000);
    await runAndSettle(() => appState.setIsActive(true));
    expect(screen.getByText('Tuesday, March 2')).toBeOnTheScreen();
  });
});

describe('rescue medication', () => {
  test('tap budget: one tap logs a use with its time', async () => {
    await renderTodayAt('2027-03-01T08:05', RESCUE_INHALER);
    await pressButton('Log a use');
    expect(screen.getByText('Last: 8:05 AM')).toBeOnTheScreen();
  });

  test('a repeated tap logs one use', async () => {
    await renderTodayAt('2027-03-01T08:05', RESCUE_INHALER);
    await pressButton('Log a use');
    await pressButton('Logged');
    expect(screen.getByText('1 use today')).toBeOnTheScreen();
  });

  test('an as-needed medication without isRescue is not on Today', async () => {
    await renderTodayAt('2027-03-01T08:05', {
      ...RESCUE_INHALER,
      isRescue: false,
    });
    expect(screen.queryByText('Log a use')).toBeNull();
  });
});

describe('after eastward travel', () => {
  async function renderAfterTravel() {
    global.setTimeZone('America/Los_Angeles');
    const { services } = await createServicesWithMedication({
      times: ['08:00', '12:00'],
    });
    await takeDoses(services, '08:00');
    await renderApp({ services });
    global.setTimeZone('America/New_York');
    await advanceClock(services, '2027-03-01T13:00');
    return services;
  }

  test.each([
    /^Reminders follow your phone's clock/,
    'Not recorded because the time zone changed',
    'Last taken: Today, 10:00 AM',
  ])('Today shows %s', async expectedText => {
    await renderAfterTravel();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the dismissed notice does not return', async () => {
    const services = await renderAfterTravel();
    await pressButton('OK');
    await advanceClock(services, '2027-03-15T09:00');
    expect(screen.queryByText('Your time zone changed')).toBeNull();
  });
});
