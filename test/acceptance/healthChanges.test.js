import { screen } from '@testing-library/react-native';
import {
  insertCheckIns,
  insertExacerbations,
  insertReadings,
  insertSputumEntries,
} from '../../dev/sampleData/bulkInserts';
import { getTrailingRange, listDates } from '../../src/domain/dates';
import { completeCheckIn } from '../checkInSteps';
import { createTestServices } from '../createTestServices';
import {
  addDailyCheckIns,
  buildCheckIn,
  buildExacerbation,
} from '../factories/checkIns';
import { createReading, createSputumEntry } from '../factories/trackers';
import {
  advanceClock,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

const TODAY = '2027-03-02';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function addReading({ localDate = TODAY, ...overrides }) {
  return insertReadings(services.database, [
    createReading(`${localDate}T08:00`, overrides),
  ]);
}

describe('clinician reminder on Today', () => {
  test('is absent for SpO2 88 and a green check-in', async () => {
    await addReading({ spo2: 88 });
    await addDailyCheckIns(services, [3], TODAY);
    await renderApp({ services });
    expect(screen.queryByText(/^Today you recorded/)).toBeNull();
  });

  test('stays for SpO2 84 after a green check-in', async () => {
    await addReading({ spo2: 84 });
    await renderApp({ services, route: 'CheckIn' });
    await completeCheckIn(3);
    expect(
      screen.getByText('Today you recorded an oxygen level of 84%'),
    ).toBeVisible();
    expect(screen.getByText(/If it stays low/)).toBeVisible();
  });

  test('stays for blood in sputum with a green check-in', async () => {
    await insertSputumEntries(services.database, [
      createSputumEntry(`${TODAY}T08:00`, { blood: true }),
    ]);
    await addDailyCheckIns(services, [3], TODAY);
    await renderApp({ services });
    expect(screen.getByText(/blood in your mucus/)).toBeVisible();
  });

  test('offers the emergency call for an emergency symptom', async () => {
    await addReading({ symptoms: ['cough', 'chestPain'] });
    await renderApp({ services });
    expect(screen.getByText('Call 911 (US)')).toBeVisible();
  });

  test('joins all findings in one reminder', async () => {
    await addReading({ spo2: 87, symptoms: ['confusion'] });
    await insertCheckIns(services.database, [
      buildCheckIn({ peakZone: 'red' }),
    ]);
    await renderApp({ services });
    expect(screen.getByText(/^Today you recorded/)).toHaveTextContent(
      'Today you recorded confusion, an oxygen level of 87% and a red zone check-in',
    );
  });

  test('appears for fever', async () => {
    await addReading({ symptoms: ['fever'] });
    await renderApp({ services });
    expect(screen.getByText('Today you recorded fever')).toBeVisible();
  });

  test('appears for a sputum color finding', async () => {
    await insertSputumEntries(services.database, [
      createSputumEntry(`${TODAY}T08:00`, { color: 'green' }),
    ]);
    await renderApp({ services });
    expect(screen.getByText('You noted green mucus')).toBeVisible();
  });

  test('ends at midnight', async () => {
    await addReading({ spo2: 84 });
    await renderApp({ services });
    await advanceClock(services, '2027-03-03T00:00');
    expect(screen.queryByText(/^Today you recorded/)).toBeNull();
  });
});

describe('baseline card on Today', () => {
  const CHANGE_TEXT = /Breathlessness 6 today\. Your usual is 3\./;
  const RAISED_VALUES = [...Array(14).fill(3), 6, 6];

  async function openResetDialog() {
    await addDailyCheckIns(services, RAISED_VALUES, TODAY);
    await renderApp({ services });
    await pressButton('This is my new usual');
  }

  test('appears after the second raised check-in', async () => {
    await addDailyCheckIns(services, RAISED_VALUES.slice(0, -1), '2027-03-01');
    await renderApp({ services, route: 'CheckIn' });
    await completeCheckIn(6);
    await pressButton('Back to Today');
    expect(screen.getByText(CHANGE_TEXT)).toBeVisible();
  });

  test('says nothing about the baseline without a change', async () => {
    await addDailyCheckIns(services, Array(16).fill(3), TODAY);
    await renderApp({ services });
    expect(screen.queryByText(/usual/)).toBeNull();
  });

  test('disappears after a reset', async () => {
    await openResetDialog();
    await pressButton('Make it my usual');
    expect(screen.queryByText(CHANGE_TEXT)).toBeNull();
  });

  test('returns when the reset is undone', async () => {
    await openResetDialog();
    await pressButton('Make it my usual');
    await pressButton('Undo');
    expect(screen.getByText(CHANGE_TEXT)).toBeVisible();
  });

  test('keeps the change of a metric that was not selected for the reset', async () => {
    for (const localDate of listDates(getTrailingRange(TODAY, 10))) {
      await addReading({ localDate, spo2: localDate === TODAY ? 90 : 95 });
    }
    await openResetDialog();
    await pressControl('checkbox', /^Breathlessness/);
    await pressButton('Make it my usual');
    expect(
      screen.getByText(/^Oxygen level 90% on room air today/),
    ).toBeVisible();
  });

  test('appears in the typical scenario', async () => {
    await renderApp({ scenario: 'typical' });
    expect(
      screen.getByText(/Breathlessness 4 today\. Your usual is 2\./),
    ).toBeVisible();
  });
});

describe('exacerbation history', () => {
  async function openHistory(exacerbations) {
    await insertExacerbations(services.database, exacerbations);
    await renderApp({ services, route: 'Exacerbations' });
  }

  test('lists a new record with its care', async () => {
    await openHistory([]);
    await pressButton('Add a flare-up');
    await pickValue('First day', '2027-02-10');
    await pressControl('radio', 'Yes');
    await pickValue('Last day', '2027-02-14');
    await pressControl('checkbox', 'Steroids');
    await pressControl('checkbox', 'Hospital stay');
    await pressButton('Save');
    expect(screen.getByText('5 days. Steroids, hospital stay.')).toBeVisible();
  });

  test('ends an ongoing record', async () => {
    await openHistory([buildExacerbation({ endDate: null })]);
    await pressButton(/Since February 10/);
    await pressControl('radio', 'Yes');
    await pickValue('Last day', '2027-02-20');
    await pressButton('Save');
    expect(screen.getByText('February 10 to 20')).toBeVisible();
  });

  test('shows the empty state after the last record is deleted', async () => {
    await openHistory([buildExacerbation()]);
    await pressButton(/February 10/);
    await pressButton('Delete this flare-up');
    await pressButton('Delete');
    expect(screen.getByText('No flare-ups recorded')).toBeVisible();
  });

  test('loads earlier records on request', async () => {
    const dates = listDates(getTrailingRange('2024-05-06', 6));
    await openHistory(
      dates.map(date => buildExacerbation({ startDate: date, endDate: date })),
    );
    await pressButton('Show earlier flare-ups');
    expect(screen.getByText('May 1, 2024')).toBeVisible();
  });
});
