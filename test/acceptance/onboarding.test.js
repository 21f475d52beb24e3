import { screen } from '@testing-library/react-native';
import { readAllTables } from '../../src/database/backupRepository';
import { getProfile } from '../../src/database/profileRepository';
import { enterText, pressButton, renderApp } from '../renderApp';

const SPLASH_BUTTON = /^Meadowlark\. Your COPD companion/;

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

describe('onboarding', () => {
  test('acceptance 1: a fresh install ends on an empty Today with no seeded records', async () => {
    const { database } = await renderApp({ route: null, scenario: null });
    await pressButtons(
      SPLASH_BUTTON,
      'I understand',
      'Continue',
      'Continue',
      'Not now',
    );
    expect(screen.getByText('Add your first medication')).toBeOnTheScreen();
    const filledTables = Object.entries(await readAllTables(database)).filter(
      ([, { rows }]) => rows.length > 0,
    );
    expect(filledTables.map(([tableName]) => tableName)).toEqual([
      'profile',
      'timeZoneState',
    ]);
  });

  test('stores the trimmed name and the five-digit ZIP', async () => {
    const { database } = await renderApp({ scenario: null });
    await pressButton('I understand');
    await enterText('Name (optional)', ' Ruth ');
    await pressButton('Continue');
    await enterText('ZIP code (optional)', '02134-1234');
    await pressButtons('Continue', 'Not now');
    expect(await getProfile(database)).toMatchObject({
      displayName: 'Ruth',
      zip: '02134',
      useLocation: false,
    });
  });

  test('an invalid ZIP disables Continue', async () => {
    await renderApp({ scenario: null });
    await pressButtons('I understand', 'Continue');
    await enterText('ZIP code (optional)', '0213');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('a granted location permission stores useLocation', async () => {
    const { database } = await renderApp({ scenario: null });
    await pressButtons(
      'I understand',
      'Continue',
      'Use my location',
      'Not now',
    );
    expect((await getProfile(database)).useLocation).toBe(true);
  });

  test('a denied location permission offers the ZIP', async () => {
    await renderApp({ scenario: null, locationStatus: 'denied' });
    await pressButtons('I understand', 'Continue', 'Use my location');
    expect(screen.getByText(/enter a ZIP code instead/)).toBeOnTheScreen();
  });

  test.each([
    ['Allow reminders', 'granted'],
    ['Not now', 'undetermined'],
  ])(
    '"%s" leaves the notification permission %s',
    async (buttonName, expectedStatus) => {
      const { scheduler } = await renderApp({
        scenario: null,
        notificationStatus: 'undetermined',
      });
      await pressButtons('I understand', 'Continue', 'Continue', buttonName);
      expect(await scheduler.getPermissionStatus()).toBe(expectedStatus);
    },
  );
});
