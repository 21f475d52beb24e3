import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  expectPhase,
  listStoredSessions,
  renderPlayer,
} from '../breathingPlayer';
import {
  advanceClock,
  advanceTimers,
  pressButton,
  runAndSettle,
} from '../renderApp';

describe('timing', () => {
  test.each([true, false])(
    'logs 10 cycles after 60 s with isReducedMotion=%s',
    async isReducedMotion => {
      const services = await renderPlayer('controlled', 1, { isReducedMotion });
      await advanceTimers(59999);
      expectPhase('Breathe out', '4');
      await advanceTimers(1);
      expect(await listStoredSessions(services)).toMatchObject([
        {
          technique: 'controlled',
          cycles: 10,
          durationSeconds: 60,
          completed: true,
        },
      ]);
    },
  );

  test('excludes paused time', async () => {
    await renderPlayer('pursedLip', 2);
    await advanceTimers(3000);
    await pressButton('Pause');
    await advanceTimers(45000);
    await pressButton('Resume');
    expectPhase('Breathe out', '3');
  });

  test('keeps counting after the clock is set back', async () => {
    const services = await renderPlayer('pursedLip', 2);
    await advanceTimers(2000);
    await advanceClock(services, '2027-03-02T08:00');
    await advanceTimers(3000);
    expectPhase('Breathe out', '3');
  });
});

describe('pausing', () => {
  test('stays paused after a return from the background', async () => {
    const { appState } = await renderPlayer('pursedLip', 2);
    await advanceTimers(3000);
    await runAndSettle(() => appState.setIsActive(false));
    await advanceTimers(200000);
    await runAndSettle(() => appState.setIsActive(true));
    expectPhase('Paused', '2');
  });

  test('pauses while Get Help is open', async () => {
    await renderPlayer('pursedLip', 2);
    await pressButton('Get help');
    await advanceTimers(200000);
    await pressButton(/^(Back|Close)$/);
    expectPhase('Paused', '1');
  });

  test('stays paused after a double tap on Pause', async () => {
    await renderPlayer('pursedLip', 2);
    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    await advanceTimers(200);
    await pressButton('Resume');
    expectPhase('Paused', '1');
  });
});

describe('keep awake', () => {
  test('is active while the session runs', async () => {
    const { keepAwake } = await renderPlayer('pursedLip', 2);
    await advanceTimers(30000);
    expect(keepAwake.getIsAwake()).toBe(true);
  });

  test.each(['Pause', 'Stop', 'Close'])(
    'is released by %s',
    async buttonName => {
      const { keepAwake } = await renderPlayer('pursedLip', 2);
      await pressButton(buttonName);
      expect(keepAwake.getIsAwake()).toBe(false);
    },
  );
});

describe('cues', () => {
  test('triggers 10 haptics in two patterns over 5 cycles', async () => {
    const { haptics } = await renderPlayer('pursedLip', 2);
    await advanceSeconds(29);
    expect(haptics.patterns).toEqual(
      Array(5).fill(['inhale', 'exhale']).flat(),
    );
  });

  test('announces each phase to the screen reader', async () => {
    const { accessibility } = await renderPlayer('pursedLip', 2);
    await advanceSeconds(6);
    expect(accessibility.announcements).toEqual([
      'Breathe in',
      'Breathe out',
      'Breathe in',
    ]);
  });

  test('does not speak by default', async () => {
    const { speech } = await renderPlayer('pursedLip', 2);
    await advanceSeconds(2);
    expect(speech.utterances).toEqual([]);
  });

  test('replaces announcements with speech when spoken cues are on', async () => {
    const { accessibility, speech } = await renderPlayer('pursedLip', 2);
    await pressButton('Turn on spoken cues');
    await advanceSeconds(1);
    expect(speech.utterances).toMatchObject([
      { text: 'Breathe in' },
      { text: 'Breathe out' },
    ]);
    expect(accessibility.announcements).not.toContain('Breathe out');
  });

  test.each(['Pause', 'Get help', 'Close'])(
    'stops speech on %s',
    async buttonName => {
      const { speech } = await renderPlayer('pursedLip', 2);
      await pressButton('Turn on spoken cues');
      await pressButton(buttonName);
      expect(speech.getIsSpeaking()).toBe(false);
    },
  );
});
