import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { listStoredSessions, renderPlayer } from '../breathingPlayer';
import { advanceTimers, pressButton, runAndSettle } from '../renderApp';

const NOT_SAVED_PATTERN = /This session was not saved/;

describe('logging', () => {
  const expectedSessionsAt20Seconds = [
    {
      technique: 'pursedLip',
      cycles: 3,
      durationSeconds: 20,
      completed: false,
    },
  ];

  test.each(['Stop', 'Close', 'Get help'])(
    'logs 3 cycles, not completed, on %s at 20 s',
    async buttonName => {
      const services = await renderPlayer('pursedLip', 2);
      await advanceTimers(20000);
      await pressButton(buttonName);
      expect(await listStoredSessions(services)).toMatchObject(
        expectedSessionsAt20Seconds,
      );
    },
  );

  test('logs the session on Android back', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const services = await renderPlayer('pursedLip', 2);
    const [, handleBackPress] = addListenerSpy.mock.lastCall;
    addListenerSpy.mockRestore();
    await advanceTimers(20000);
    await runAndSettle(handleBackPress);
    expect(await listStoredSessions(services)).toMatchObject(
      expectedSessionsAt20Seconds,
    );
  });

  test('logs the session when the app goes to the background', async () => {
    const services = await renderPlayer('pursedLip', 2);
    await advanceTimers(20000);
    await runAndSettle(() => services.appState.setIsActive(false));
    expect(await listStoredSessions(services)).toMatchObject(
      expectedSessionsAt20Seconds,
    );
  });

  test('keeps one row across a pause', async () => {
    const services = await renderPlayer('controlled', 1);
    await pressButton('Pause');
    await pressButton('Resume');
    await advanceTimers(60000);
    await pressButton('Done');
    expect(await listStoredSessions(services)).toMatchObject([
      { cycles: 10, completed: true },
    ]);
  });

  test('logs Again as a second session', async () => {
    const services = await renderPlayer('controlled', 1);
    await advanceTimers(60000);
    await pressButton('Again');
    await pressButton('Stop');
    expect(await listStoredSessions(services)).toMatchObject([
      { cycles: 0 },
      { cycles: 10 },
    ]);
  });

  test.each(['Stop', 'Close'])(
    'reports a failed write on %s',
    async buttonName => {
      const { databaseFile } = await renderPlayer('pursedLip', 2);
      databaseFile.setIsDiskFull(true);
      await pressButton(buttonName);
      expect(screen.getByText(NOT_SAVED_PATTERN)).toBeOnTheScreen();
    },
  );

  test('shows no write failure over Get Help', async () => {
    const { databaseFile } = await renderPlayer('pursedLip', 2);
    databaseFile.setIsDiskFull(true);
    await pressButton('Get help');
    expect(screen.queryByText(NOT_SAVED_PATTERN)).toBeNull();
  });

  test.each([
    ['Pause', 'Close'],
    ['Stop', 'Save again'],
  ])(
    'a write that fails on %s is retried on %s',
    async (haltLabel, retryLabel) => {
      const services = await renderPlayer('pursedLip', 2);
      services.databaseFile.setIsDiskFull(true);
      await advanceTimers(20000);
      await pressButton(haltLabel);
      services.databaseFile.setIsDiskFull(false);
      await pressButton(retryLabel);
      expect(await listStoredSessions(services)).toMatchObject(
        expectedSessionsAt20Seconds,
      );
    },
  );
});
