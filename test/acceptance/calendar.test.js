import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { saveBreathingSession } from '../../src/database/breathingRepository';
import { getCheckIn } from '../../src/database/checkInRepository';
import { listCalendarDays } from '../../src/services/listCalendarDays';
import { loadSummary } from '../../src/services/loadSummary';
import { createTestServices } from '../createTestServices';
import { buildCheckIn } from '../factories/checkIns';
import { createSummaryServices } from '../factories/summary';
import {
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';

const NOW = '2027-03-30T09:30';

function renderCalendar(scenario) {
  return renderApp({ route: 'HealthCalendar', now: NOW, scenario });
}

function selectDay(name) {
  return pressControl('radio', name);
}

function resizeWindow(changes) {
  const window = { ...Dimensions.get('window'), ...changes };
  return runAndSettle(() => Dimensions.set({ window }));
}

describe('month grid', () => {
  it.each([
    'Pacific/Pago_Pago',
    'America/New_York',
    'UTC',
    'Pacific/Kiritimati',
  ])('selects 03-30 for a tap on 03-30 in %s', async timeZone => {
    global.setTimeZone(timeZone);
    const services = await createSummaryServices({
      now: '2027-04-01T00:05',
      checkIns: [buildCheckIn({ localDate: '2027-03-30', breathlessness: 6 })],
    });
    await renderApp({ route: 'HealthCalendar', services });
    await pressButton('Previous month');
    await selectDay('30');
    expect(screen.getByText('Tuesday, March 30')).toBeOnTheScreen();
    expect(screen.getByText('Check-in: yellow zone')).toBeOnTheScreen();
  });

  it('names the marks of a day in its accessibility label', async () => {
    await renderCalendar('typical');
    expect(
      screen.getByLabelText(
        'Sunday, March 7. Red zone. Reading or mucus. Flare-up',
      ),
    ).toBeOnTheScreen();
  });

  it('marks an appointment that is added on the selected day', async () => {
    await renderCalendar('empty');
    await pressButton('Next month');
    await selectDay('Friday, April 9');
    await pressButton('Add appointment');
    await enterText('Who will you see?', 'Dr. Reyes');
    await pickValue('Time', '10:00');
    await pressButton('Save');
    expect(
      screen.getByLabelText('Friday, April 9. Appointment'),
    ).toBeOnTheScreen();
  });
});

describe('selected day', () => {
  it.each([
    ['check-in', /Check-in: /, 'Your answers'],
    ['exacerbation', /March 6 to 10/, 'Delete this flare-up'],
    ['reading', /room air/, 'Delete this reading'],
    ['sputum entry', /Large amount/, 'Delete this entry'],
    ['dose', /Prednisone/, /Skipped|I skipped/],
    ['medication use', /3:30.AM/, /^Delete this/],
  ])('opens the %s from its row', async (_, rowName, expectedText) => {
    await renderCalendar('typical');
    await selectDay(/March 8/);
    await pressButton(rowName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('adds a check-in to a past day', async () => {
    const { database } = await renderCalendar('empty');
    await selectDay('Friday, March 12');
    await pressButton(/Add a check-in/);
    for (const answer of [/^2\b/, /No change/, /Fair/, /So-so/]) {
      await pressControl('radio', answer);
    }
    await pressButton(/^Save/);
    expect(await getCheckIn(database, '2027-03-12')).toMatchObject({
      breathlessness: 2,
    });
  });

  it('offers no check-in for a future day', async () => {
    await renderCalendar('empty');
    await selectDay('Wednesday, March 31');
    expect(screen.queryByText('Add a check-in')).toBeNull();
  });

  it('lists a future dose without a control that records it', async () => {
    await renderCalendar('typical');
    await selectDay('Wednesday, March 31');
    expect(screen.getByText('Spiriva')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Spiriva/ })).toBeNull();
  });

  it('shows the dose of that day in a stepped course', async () => {
    await renderCalendar('typical');
    await selectDay(/March 10/);
    expect(screen.getByText('20 mg, 9:00 AM')).toBeOnTheScreen();
  });

  it('opens the form of a breathing session', async () => {
    const services = await createSummaryServices();
    await saveBreathingSession(services.database, {
      id: 'session-1',
      technique: 'pursedLip',
      isRescue: false,
      startedAt: services.clock.getNow(),
      localDate: '2027-03-30',
      localTime: '09:30',
      durationSeconds: 60,
      cycles: 10,
      completed: true,
    });
    await renderApp({ route: 'HealthCalendar', services });
    await pressButton(/Pursed-lip breathing/);
    expect(screen.getByText('Delete this session')).toBeOnTheScreen();
  });
});

describe.each([
  ['a width of 320', { width: 320 }],
  ['a font scale of 2', { fontScale: 2 }],
])('at %s', (_, windowChanges) => {
  beforeEach(async () => {
    await renderCalendar('typical');
    await resizeWindow(windowChanges);
  });

  it('steps by day into the next month', async () => {
    for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
      await pressButton('Next day');
    }
    expect(screen.getByText('Dr. Okafor')).toBeOnTheScreen();
  });

  it('opens a day from the month list', async () => {
    await pressControl('radio', 'Month');
    await pressButton(/March 17/);
    expect(screen.getByText('Dr. Lindqvist')).toBeOnTheScreen();
  });
});

it('reads the calendar and the summary without scanning a table that grows daily', async () => {
  const services = await createTestServices({ now: NOW, scenario: 'typical' });
  const statements = [];
  services.databaseFile.setStatementListener((...statement) =>
    statements.push(statement),
  );
  const { range } = await loadSummary(services);
  await listCalendarDays(services, { range, today: range.endDate });
  services.databaseFile.setStatementListener(null);

  const plans = await Promise.all(
    statements.map(([sql, parameters]) =>
      services.database.getAllRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  expect(
    plans
      .flat()
      .map(step => step.detail)
      .join('\n'),
  ).not.toMatch(
    /SCAN (appointments|breathingSessions|checkIns|doseEvents|medicationUses|readings|sputumEntries)/,
  );
});
