import { screen } from '@testing-library/react-native';
import { insertBreathingSessions } from '../../dev/sampleData/bulkInserts';
import { RECOVERY_POSITIONS } from '../../src/content/recoveryPositions';
import { TECHNIQUES } from '../../src/content/techniques';
import { MINUTE_MS } from '../../src/domain/dates';
import {
  advanceSeconds,
  expectPhase,
  listStoredSessions,
  renderPlayer,
} from '../breathingPlayer';
import { createTestServices } from '../createTestServices';
import { buildBreathingSession } from '../factories/breathingSessions';
import {
  advanceTimers,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';

async function renderTabWithSessions(sessions) {
  const services = await createTestServices();
  await insertBreathingSessions(services.database, sessions);
  return renderApp({ route: 'Breathe', services });
}

describe('rescue breathing', () => {
  test('tap budget: rescue breathing starts 1 tap from Today', async () => {
    await renderApp();
    await pressButton(/Short of breath\?/);
    expectPhase('Breathe in', '2');
  });

  test('is still running after 30 minutes', async () => {
    await renderApp({ route: 'RescueBreathing' });
    await advanceTimers(30 * MINUTE_MS);
    expect(screen.getByText('Breath 301')).toBeOnTheScreen();
  });

  test('reaches the emergency call button in one tap', async () => {
    await renderApp({ route: 'RescueBreathing' });
    await pressButton('Not easing? Get help');
    expect(screen.getByRole('button', { name: /911/ })).toBeOnTheScreen();
  });

  test('logs a completed rescue session on Stop', async () => {
    const services = await renderApp({ route: 'RescueBreathing' });
    await advanceTimers(20000);
    await pressButton('Stop');
    expect(await listStoredSessions(services)).toMatchObject([
      { technique: 'pursedLip', isRescue: true, cycles: 3, completed: true },
    ]);
  });

  test('points to the action plan and the clinician after Stop', async () => {
    await renderApp({ route: 'RescueBreathing' });
    await pressButton('Stop');
    expect(
      screen.getByText(/follow your action plan.*Contact your clinician/),
    ).toBeOnTheScreen();
  });

  test('runs before onboarding', async () => {
    await renderApp({
      route: null,
      scenario: null,
      isLaunchedByShortcut: true,
    });
    await advanceSeconds(2);
    expectPhase('Breathe out', '1');
  });

  test('runs when the database cannot be opened', async () => {
    const services = await createTestServices();
    services.databaseFile.setStatementListener(() => {
      throw new Error('unable to open database file');
    });
    await renderApp({ services });
    await pressButton('Short of breath?');
    expectPhase('Breathe in', '2');
  });

  test('restarts a paused session when the launcher shortcut is used', async () => {
    const { launcher } = await renderApp({ route: 'RescueBreathing' });
    await pressButton('Pause');
    await runAndSettle(launcher.pressRescueShortcut);
    expectPhase('Breathe in', '1');
  });
});

describe('techniques', () => {
  test.each(TECHNIQUES)(
    'the $id card opens its posture and when to stop',
    async ({ title, posture, whenToStop }) => {
      await renderApp({ route: 'Breathe' });
      await pressButton(new RegExp(title));
      for (const text of [posture, ...whenToStop]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
      }
    },
  );

  test('uses the chosen pace and length after a restart', async () => {
    const services = await renderApp({ route: 'TechniqueIntro' });
    await pressControl('radio', 'Slower');
    await pressControl('radio', '5 min');
    screen.unmount();
    await renderApp({ route: 'TechniqueIntro', services });
    await pressButton(/^Start/);
    expect(screen.getByText('Breath 1 of 40')).toBeOnTheScreen();
  });

  test('huff cough ends after the chosen number of rounds', async () => {
    await renderPlayer('huffCough', 2);
    await advanceTimers(10 * MINUTE_MS);
    expect(screen.getByText('2 rounds in 3 min 10 sec')).toBeOnTheScreen();
  });

  test('paced breathing counts steps', async () => {
    await renderPlayer('paced', 2);
    await advanceTimers(4000);
    expectPhase('Breathe out', 'Step 3');
  });

  test.each([
    [8, 'shoulderRolls', 'Shoulders up'],
    [37, 'neckTurns', 'Look right'],
    [87, 'chestOpener', 'Arms wide'],
    [116, 'trunkTurns', 'Turn right'],
    [166, 'kneeLifts', 'Right knee up'],
    [216, 'toeLifts', 'Right toes up'],
  ])(
    'seated movement at %i s shows the %s figure',
    async (seconds, movementId, instruction) => {
      await renderPlayer('seatedMovement', 3);
      await advanceTimers(seconds * 1000);
      expectPhase(instruction, '1');
      expect(
        screen.getByTestId(`movement-${movementId}`, {
          includeHiddenElements: true,
        }),
      ).toBeOnTheScreen();
    },
  );
});

describe('recent sessions', () => {
  const session = buildBreathingSession('2027-03-01T08:00');

  async function deleteSession() {
    await pressButton(/Yesterday/);
    await pressButton('Delete this session');
    await pressButton('Delete');
  }

  test('back-dates a session', async () => {
    const services = await renderTabWithSessions([session]);
    await pressButton(/Yesterday/);
    await pickValue('Date', '2027-02-27');
    await pressButton('Save');
    expect(await listStoredSessions(services)).toEqual([
      { ...buildBreathingSession('2027-02-27T08:00'), id: session.id },
    ]);
  });

  test('lists a session on return from the player', async () => {
    await renderApp({ route: 'Breathe' });
    await pressButton('Try pursed-lip breathing');
    await pressButton(/^Start/);
    await advanceTimers(19000);
    await pressButton('Stop');
    await pressButton('Done');
    expect(
      screen.getByText('3 breaths in 20 sec, stopped early'),
    ).toBeOnTheScreen();
  });

  test('deletes a session', async () => {
    const services = await renderTabWithSessions([session]);
    await deleteSession();
    expect(await listStoredSessions(services)).toEqual([]);
  });

  test('restores a deleted session on Undo', async () => {
    const services = await renderTabWithSessions([session]);
    await deleteSession();
    await pressButton('Undo');
    expect(await listStoredSessions(services)).toEqual([session]);
  });

  test('shows sessions in pages of 5', async () => {
    await renderTabWithSessions(
      Array.from({ length: 7 }, (_, hour) =>
        buildBreathingSession(`2027-03-01T0${hour}:00`),
      ),
    );
    expect(screen.getAllByText('20 breaths in 2 min')).toHaveLength(5);
    await pressButton('Show older');
    expect(screen.getAllByText('20 breaths in 2 min')).toHaveLength(7);
  });
});

test('the tab opens a page with every recovery position', async () => {
  await renderApp({ route: 'Breathe' });
  await pressButton(/Recovery positions/);
  for (const { title } of RECOVERY_POSITIONS) {
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  }
});
