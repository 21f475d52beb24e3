import { fireEvent, screen } from '@testing-library/react-native';
import { insertCheckIns } from '../../dev/sampleData/bulkInserts';
import { listCheckInsByDateRange } from '../../src/database/checkInRepository';
import { answerQuestions, completeCheckIn } from '../checkInSteps';
import { createTestServices } from '../createTestServices';
import { addTestActionPlan, buildCheckIn } from '../factories/checkIns';
import {
  advanceClock,
  advanceTimers,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function listStoredCheckIns() {
  return listCheckInsByDateRange(services.database, {
    startDate: '2027-01-01',
    endDate: '2027-12-31',
  });
}

function openCheckIn(params) {
  return renderApp({ services, route: 'CheckIn', params });
}

async function openStoredCheckIn(overrides) {
  await insertCheckIns(services.database, [buildCheckIn(overrides)]);
  await renderApp({ services, route: 'CheckInResult' });
}

function pressWithoutDelay(name) {
  return runAndSettle(() =>
    fireEvent.press(screen.getByRole('radio', { name })),
  );
}

describe('questions', () => {
  test('preselects no answer', async () => {
    await openCheckIn();
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(11);
  });

  test('returns to the previous question on Android Back', async () => {
    await openCheckIn();
    await pressControl('radio', '3, Moderate');
    await runAndSettle(services.backButton.pressBack);
    expect(screen.getByRole('radio', { name: '3, Moderate' })).toBeChecked();
  });

  test('ignores a second tap before the step advances', async () => {
    await openCheckIn();
    await pressWithoutDelay('3, Moderate');
    await advanceTimers(399);
    await pressWithoutDelay('7, Strong');
    expect(screen.getByRole('radio', { name: '3, Moderate' })).toBeChecked();
  });

  test('advances 400 ms after an answer', async () => {
    await openCheckIn();
    await pressWithoutDelay('3, Moderate');
    await advanceTimers(400);
    expect(screen.getByText('Question 2 of 4')).toBeVisible();
  });

  test('keeps the answer after Back', async () => {
    await openCheckIn();
    await pressControl('radio', '0, None');
    await pressButton('Back');
    expect(screen.getByRole('radio', { name: '0, None' })).toBeChecked();
  });

  test('asks before discarding answers', async () => {
    await openCheckIn();
    await pressControl('radio', '0, None');
    await pressButton('Close');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('tap budget: a green check-in returns to Today in 6 taps', async () => {
    await renderApp({ services });
    await pressButton(/How are you today/);
    await completeCheckIn(3);
    expect(screen.getByText('Checked in: green zone')).toBeVisible();
  });

  test('acceptance 5: breathlessness 8 shows the red zone, plan steps and clinician reminder', async () => {
    await addTestActionPlan(services);
    await openCheckIn();
    await completeCheckIn(8);
    expect(screen.getByText('Red zone')).toBeVisible();
    expect(screen.getByText('Unlock the door')).toBeVisible();
    expect(screen.getByText(/contact your clinician/)).toBeVisible();
  });

  test('shows a plan prompt and the emergency button for red without a plan', async () => {
    await openStoredCheckIn({ breathlessness: 8 });
    expect(screen.getByText('Add my red zone steps')).toBeVisible();
    expect(screen.getByText('Call 911 (US)')).toBeVisible();
  });

  test('shows the yellow steps for sputumChange lots', async () => {
    await addTestActionPlan(services);
    await openCheckIn();
    await completeCheckIn(0, 'Lots of change');
    expect(screen.getByText('Call the clinic')).toBeVisible();
  });

  test.each([3, 6, 8])(
    'opens Get Help in one tap from the result of breathlessness %i',
    async breathlessness => {
      await openStoredCheckIn({ breathlessness });
      await pressButton('Get help');
      expect(screen.getByText('Emergency signs')).toBeVisible();
    },
  );

  test('deletes a green check-in on Undo', async () => {
    await openCheckIn();
    await completeCheckIn(3);
    await pressButton('Undo');
    expect(await listStoredCheckIns()).toEqual([]);
  });

  test('stores the local date at 20:30', async () => {
    await advanceClock(services, '2027-03-02T20:30');
    await openCheckIn();
    await completeCheckIn(3);
    expect(await listStoredCheckIns()).toMatchObject([
      { localDate: '2027-03-02' },
    ]);
  });

  test.each([
    ['2027-02-27', '2027-02-27'],
    ['2027-03-03', '2027-03-02'],
  ])('stores the route date %s as %s', async (localDate, expectedDate) => {
    await openCheckIn({ localDate });
    await completeCheckIn(3);
    expect(await listStoredCheckIns()).toMatchObject([
      { localDate: expectedDate },
    ]);
  });

  test('keeps the form when the write fails', async () => {
    await openCheckIn();
    await answerQuestions(3);
    await enterText('Note (optional)', 'Tired');
    services.databaseFile.setIsDiskFull(true);
    await pressButton('Save');
    expect(screen.getByText(/Nothing was saved/)).toBeVisible();
    expect(screen.getByDisplayValue('Tired')).toBeVisible();
  });

  test('offers a new check-in on Today after midnight', async () => {
    await insertCheckIns(services.database, [buildCheckIn()]);
    await renderApp({ services });
    await advanceClock(services, '2027-03-03T00:01');
    expect(screen.getByText('How are you today?')).toBeVisible();
  });
});

describe('second check-in of a day', () => {
  beforeEach(async () => {
    await openStoredCheckIn({ breathlessness: 8, note: 'Bad morning' });
    await pressButton('Check in again');
    await answerQuestions(6);
  });

  test('disables Save until the lower zone is explained', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test.each([
    ['Things changed', 'red'],
    ['It was a mistake', 'yellow'],
  ])('stores one row after "%s" with peakZone %s', async (label, peakZone) => {
    await pressControl('radio', new RegExp(label));
    await pressButton('Save');
    expect(await listStoredCheckIns()).toMatchObject([
      { zone: 'yellow', peakZone, note: 'Bad morning' },
    ]);
  });

  test('shows "red earlier" on Today', async () => {
    await pressControl('radio', /Things changed/);
    await pressButton('Save');
    await pressButton('Back to Today');
    expect(screen.getByText(/yellow zone, red earlier/)).toBeVisible();
  });
});

describe('stored check-in', () => {
  test('updates one answer', async () => {
    await openStoredCheckIn();
    await pressButton('Edit answers');
    await pressButton(/Energy/);
    await pressControl('radio', 'Very low');
    await pressButton('Save');
    expect(await listStoredCheckIns()).toEqual([buildCheckIn({ energy: 1 })]);
  });

  test('moves to another date with its peakZone', async () => {
    await openStoredCheckIn({ peakZone: 'red' });
    await pressButton('Edit answers');
    await pickValue('Date', '2027-03-01');
    await pressButton('Save');
    expect(await listStoredCheckIns()).toMatchObject([
      { localDate: '2027-03-01', peakZone: 'red' },
    ]);
  });

  test('is deleted after confirmation', async () => {
    await openStoredCheckIn();
    await pressButton('Delete this check-in');
    await pressButton('Delete');
    expect(await listStoredCheckIns()).toEqual([]);
  });

  test('is restored when its replacement is undone', async () => {
    await openStoredCheckIn();
    await pressButton('Check in again');
    await completeCheckIn(1);
    await pressButton('Undo');
    expect(await listStoredCheckIns()).toEqual([buildCheckIn()]);
  });
});
