import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import {
  advanceTimers,
  pressButton,
  renderApp,
  runAndSettle,
} from '../renderApp';

const SPLASH_BUTTON = /^Meadowlark\. Your COPD companion/;

function stallStatements({ databaseFile }, shouldStall) {
  databaseFile.setStatementListener(
    sql => shouldStall(sql) && new Promise(() => {}),
  );
}

describe('splash', () => {
  test('covers Today for 1.5 s', async () => {
    await renderApp({ route: null, isReducedMotion: false });
    await advanceTimers(1200);
    await advanceTimers(299);
    expect(screen.queryByText('Short of breath?')).toBeNull();
    await advanceTimers(1);
    expect(screen.getByText('Short of breath?')).toBeOnTheScreen();
  });

  test('a tap skips it', async () => {
    await renderApp({ route: null });
    await pressButton(SPLASH_BUTTON);
    expect(screen.queryByTestId('splash')).toBeNull();
  });
});

describe('loading Today behind the splash', () => {
  test.each([
    ['the doses', /^\d+ of \d+ taken$/],
    ['the check-in', /^Checked in/],
    ['the rescue uses', /^\d+ uses? today$/],
    ['the smoke-free counter', /^Next milestone/],
  ])(
    'shows %s with no statement after Today mounts',
    async (_, expectedText) => {
      const services = await createTestServices({ scenario: 'typical' });
      stallStatements(services, () =>
        screen.queryByTestId('banner', { includeHiddenElements: true }),
      );
      await renderApp({ services, route: null });
      await pressButton(SPLASH_BUTTON);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('a failed query does not hold the splash', async () => {
    const services = await createTestServices();
    services.databaseFile.setStatementListener(sql => {
      if (sql.includes('doseEvents')) {
        throw new Error('disk I/O error');
      }
    });
    await renderApp({ services, route: null });
    await advanceTimers(1200);
    await advanceTimers(300);
    expect(screen.getByText('Short of breath?')).toBeOnTheScreen();
  });
});

describe('launcher shortcut', () => {
  test.each(['empty', null])(
    'opens the player with no splash wait in scenario %s',
    async scenario => {
      await renderApp({ route: null, scenario, isLaunchedByShortcut: true });
      expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    },
  );

  test("does not wait for Today's records", async () => {
    const services = await createTestServices({ isLaunchedByShortcut: true });
    stallStatements(services, sql => sql.includes('doseEvents'));
    await renderApp({ services, route: null });
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  test('opens the player over a running app', async () => {
    const { launcher } = await renderApp({ route: 'Settings' });
    await runAndSettle(launcher.pressRescueShortcut);
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });
});
