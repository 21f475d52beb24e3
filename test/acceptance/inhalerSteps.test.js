import { fireEvent, screen } from '@testing-library/react-native';
import { findInhalerDevice, INHALER_DEVICES } from '../../src/content/inhalers';
import {
  advanceTimers,
  pressButton,
  renderApp,
  runAndSettle,
} from '../renderApp';

/** Renders the steps of `deviceId`, presses Next until `stepId`, and returns the services. */
async function renderStep(deviceId, stepId, params) {
  const services = await renderApp({
    route: 'InhalerSteps',
    params: { deviceId, ...params },
  });
  const stepIndex = findInhalerDevice(deviceId).steps.findIndex(
    step => step.id === stepId,
  );
  for (let index = 0; index < stepIndex; index += 1) {
    await pressButton('Next');
  }
  return services;
}

/** Unlike pressButton, it lets no time pass. */
function pressWithoutDelay(name) {
  return runAndSettle(() =>
    fireEvent.press(screen.getByRole('button', { name })),
  );
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

function expectRemainingSeconds(seconds) {
  expect(screen.getByRole('timer')).toHaveAccessibleName(
    `${seconds} seconds left`,
  );
}

describe('navigation', () => {
  it('returns to the previous step on Android Back', async () => {
    const { steps } = findInhalerDevice('diskus');
    const { backButton } = await renderStep('diskus', steps[2].id);
    await runAndSettle(backButton.pressBack);
    expectHeading(steps[1].title);
  });

  it.each(INHALER_DEVICES)(
    'renders every step of $id, then the ending',
    async ({ id, steps }) => {
      await renderStep(id, steps[0].id);
      for (const { title } of steps) {
        expectHeading(title);
        await pressButton('Next');
      }
      expectHeading('Check with your clinician or pharmacist.');
    },
  );

  it('reports the step number as progress', async () => {
    await renderStep('diskus', 'load');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 2,
      max: 7,
    });
  });

  it('returns to the previous step on Back', async () => {
    await renderStep('diskus', 'load');
    await pressButton('Back');
    expectHeading('Slide it open');
  });

  it('returns to the overview on Back at the first step', async () => {
    await renderApp({ route: 'InhalerCoach', params: { deviceId: 'diskus' } });
    await pressButton('Start');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('closes on Done', async () => {
    await renderStep('diskus', 'rinse');
    await pressButton('Next');
    await pressButton('Done');
    expect(screen.queryByText('Diskus')).toBeNull();
  });

  it('advances one step on a double tap', async () => {
    await renderStep('diskus', 'open');
    await pressWithoutDelay('Next');
    await pressWithoutDelay('Next');
    expect(screen.getByText('Step 2 of 7')).toBeOnTheScreen();
  });

  it.each([
    ['meteredDose', 'Shake it well'],
    ['meteredDoseSpacer', 'Shake the inhaler'],
    ['softMist', 'Turn the clear base'],
    ['flexhaler', 'Twist one way, then back'],
    ['otherMultiDose', 'Load it as your leaflet shows'],
  ])('repeats %s from "%s"', async (deviceId, expectedTitle) => {
    await renderStep(deviceId, 'repeat');
    await pressButton('Repeat the steps');
    expectHeading(expectedTitle);
  });

  it('keeps the screen awake during a step', async () => {
    const { keepAwake } = await renderStep('diskus', 'open');
    expect(keepAwake.getIsAwake()).toBe(true);
  });

  it('releases the screen on Close', async () => {
    const { keepAwake } = await renderStep('diskus', 'open');
    await pressButton('Close');
    expect(keepAwake.getIsAwake()).toBe(false);
  });
});

describe('timer', () => {
  async function runHoldTimer(durationMs, params) {
    const services = await renderStep('diskus', 'hold', params);
    await pressWithoutDelay('Start timer');
    await advanceTimers(durationMs);
    return services;
  }

  it('does not start by itself', async () => {
    await renderStep('diskus', 'hold');
    await advanceTimers(3000);
    expectRemainingSeconds(10);
  });

  it('counts down in seconds', async () => {
    await runHoldTimer(3000);
    expectRemainingSeconds(7);
  });

  it('resets on Stop timer', async () => {
    await runHoldTimer(3000);
    await pressButton('Stop timer');
    expectRemainingSeconds(10);
  });

  it('triggers one success haptic at zero', async () => {
    const { haptics } = await runHoldTimer(12000);
    expect(
      haptics.patterns.filter(pattern => pattern === 'success'),
    ).toHaveLength(1);
  });

  it('announces the finish message at zero', async () => {
    const { accessibility } = await runHoldTimer(10000);
    expect(accessibility.announcements.at(-1)).toBe('Now breathe out.');
  });

  it('speaks the finish message when narrated', async () => {
    const { speech } = await runHoldTimer(10000, { isNarrated: true });
    expect(speech.utterances.at(-1).text).toBe('Now breathe out.');
  });

  it('restarts after finishing', async () => {
    await runHoldTimer(10000);
    await pressButton('Start timer again');
    expectRemainingSeconds(9);
  });

  it('is canceled by Next', async () => {
    const { haptics } = await runHoldTimer(3000);
    await pressButton('Next');
    await advanceTimers(10000);
    expect(haptics.patterns).not.toContain('success');
  });

  it('counts time that passes while JavaScript timers are suspended', async () => {
    const { clock } = await renderStep('meteredDose', 'repeat');
    await pressWithoutDelay('Start timer');
    await runAndSettle(() => clock.setNow(clock.getNow() + 44000));
    await advanceTimers(1000);
    expectRemainingSeconds(15);
  });
});

describe('speech', () => {
  it('is silent by default', async () => {
    const { speech } = await renderStep('diskus', 'load');
    expect(speech.utterances).toEqual([]);
  });

  it('reads the current step on Listen', async () => {
    const { speech } = await renderStep('softMist', 'open');
    await pressButton('Listen');
    expect(speech.utterances[0].text).toBe(
      'Open the cap.\nFlip the cap all the way open.',
    );
  });

  it('stops Listen on Next', async () => {
    const { speech } = await renderStep('diskus', 'open');
    await pressButton('Listen');
    await pressButton('Next');
    expect(speech.getIsSpeaking()).toBe(false);
  });

  it('reads each step after With voice', async () => {
    const { speech } = await renderApp({
      route: 'InhalerCoach',
      params: { deviceId: 'softMist' },
    });
    await pressButton('With voice');
    await pressButton('Next');
    expect(speech.utterances.map(({ text }) => text)).toEqual([
      expect.stringMatching(/^Turn the clear base\./),
      expect.stringMatching(/^Open the cap\./),
    ]);
  });

  it('stops narration on Turn voice off', async () => {
    const { speech } = await renderStep('diskus', 'open', { isNarrated: true });
    await pressButton('Turn voice off');
    expect(speech.getIsSpeaking()).toBe(false);
  });
});
