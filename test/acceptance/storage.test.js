import { screen } from '@testing-library/react-native';
import { readAllTables } from '../../src/database/backupRepository';
import { createBackupText } from '../../src/services/backup';
import { loadPreferences } from '../../src/services/preferences';
import { createTestServices, parseInstant } from '../createTestServices';
import { createServicesWithRegimen } from '../doseHelpers';
import { advanceClock, enterText, pressButton, renderApp } from '../renderApp';

describe('Delete all data', () => {
  async function deleteUsedApp() {
    const services = await renderApp({
      route: 'DeleteData',
      scenario: 'typical',
    });
    await pressButton('Save a backup first');
    await pressButton('Save backup file');
    await pressButton('Back');
    await advanceClock(services, '2027-03-02T12:30');
    await enterText('Type DELETE to confirm', ' DELETE ');
    await pressButton('Delete everything');
    return services;
  }

  test.each(['', 'delete', 'DELETED'])('is disabled for %j', async text => {
    await renderApp({ route: 'DeleteData' });
    await enterText('Type DELETE to confirm', text);
    expect(
      screen.getByRole('button', { name: 'Delete everything' }),
    ).toBeDisabled();
  });

  test('leaves no record, setting, file or notification', async () => {
    const { database, settingsStorage, files, scheduler } =
      await deleteUsedApp();
    expect({
      rows: Object.values(await readAllTables(database)).flatMap(
        ({ rows }) => rows,
      ),
      settings: settingsStorage.getValues(),
      files: files.listUris(),
      notifications: [
        ...scheduler.getPendingReminders(),
        ...scheduler.getDisplayedReminders(),
      ],
    }).toEqual({ rows: [], settings: {}, files: [], notifications: [] });
  });

  test('returns to onboarding', async () => {
    await deleteUsedApp();
    expect(screen.getByText('I understand')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  async function chooseFileInOnboarding(text) {
    const services = await renderApp({
      scenario: null,
      now: '2027-03-01T07:00',
    });
    await pressButton('I understand');
    await pressButton('Restore a backup');
    services.files.setPickedFile(
      text ?? (await createBackupText(await createServicesWithRegimen())),
    );
    await pressButton('Choose a file');
    return services;
  }

  async function confirmRestore() {
    await pressButton('Restore this backup');
    await pressButton('Replace');
  }

  test('Settings shows the date of the last backup', async () => {
    await renderApp({ route: 'Settings' });
    await pressButton('Save a backup');
    await pressButton('Save backup file');
    await pressButton('Back');
    expect(screen.getByText('Last backup: March 2, 2027')).toBeOnTheScreen();
  });

  test.each([
    ['Yes, I did', parseInstant('2027-03-02T09:00:01')],
    ['Not yet', null],
  ])(
    'after an unknown share outcome, %j sets lastBackupAt to %s',
    async (answer, expectedInstant) => {
      const services = await renderApp({ route: 'SaveBackup' });
      services.sharing.shareFile = async () => 'unknown';
      await pressButton('Save backup file');
      await pressButton(answer);
      expect((await loadPreferences(services)).lastBackupAt).toBe(
        expectedInstant,
      );
    },
  );

  test('shows what a chosen file holds', async () => {
    await chooseFileInOnboarding();
    expect(screen.getByText('12 medications')).toBeOnTheScreen();
  });

  test('names the cause of a refusal', async () => {
    await chooseFileInOnboarding('name,dose');
    expect(screen.getByText(/not a Meadowlark backup/)).toBeOnTheScreen();
  });

  test('a restore opens Today with the records', async () => {
    await chooseFileInOnboarding();
    await confirmRestore();
    expect(screen.getByText('0 of 13 taken')).toBeOnTheScreen();
  });

  test('a restore from Settings replaces what Today shows', async () => {
    const { files } = await renderApp({
      route: 'RestoreBackup',
      scenario: 'typical',
    });
    files.setPickedFile(await createBackupText(await createTestServices()));
    await pressButton('Choose a file');
    await confirmRestore();
    expect(screen.getByText('Add your first medication')).toBeOnTheScreen();
  });

  test('a restore rebuilds reminders', async () => {
    const { scheduler } = await chooseFileInOnboarding();
    await confirmRestore();
    expect(scheduler.getPendingReminders()).toHaveLength(42);
  });

  test('a failed restore says that nothing changed', async () => {
    const { databaseFile } = await chooseFileInOnboarding();
    databaseFile.setIsDiskFull(true);
    await confirmRestore();
    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
  });
});

/** Each function renders the app in a failed state and returns the function that ends the fault. */
const FAULT_RENDERERS = {
  async database() {
    const services = await createTestServices();
    services.databaseFile.setStatementListener(() => {
      throw new Error('unable to open database file');
    });
    await renderApp({ services });
    return () => services.databaseFile.setStatementListener(null);
  },
  async render() {
    const Gradient = jest.fn(() => {
      throw new Error('render failure');
    });
    await renderApp({
      services: { ...(await createTestServices()), Gradient },
    });
    // React logs the error that the boundary catches.
    console.error.mockClear();
    Gradient.mockReturnValue(null);
    return () => {};
  },
};

describe.each(Object.entries(FAULT_RENDERERS))(
  'after a %s failure',
  (_, renderFault) => {
    test('rescue breathing is one tap away', async () => {
      await renderFault();
      await pressButton('Short of breath?');
      expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    });

    test('the emergency call is two taps away', async () => {
      await renderFault();
      await pressButton('Get help');
      expect(screen.getByRole('button', { name: /911/ })).toBeOnTheScreen();
    });

    test('Retry opens Today', async () => {
      const endFault = await renderFault();
      endFault();
      await pressButton('Retry');
      expect(screen.getByText('Add your first medication')).toBeOnTheScreen();
    });
  },
);

test('a database from a newer version asks for an update', async () => {
  const { database, databaseFile } = await createTestServices();
  await database.runStatement('PRAGMA user_version = 999');
  await renderApp({
    scenario: null,
    databaseBytes: databaseFile.exportBytes(),
  });
  expect(screen.getByText('Please update Meadowlark')).toBeOnTheScreen();
});
