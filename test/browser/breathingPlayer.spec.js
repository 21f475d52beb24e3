const { expect, test } = require('@playwright/test');
const {
  applyVariant,
  clickButton,
  openPreview,
  waitUntilSettled,
} = require('./preview');

const MEASUREMENT_SECONDS = 6;
const MAX_COMMITS_PER_SECOND = 2;

/** Runs in the page before React loads. React reports every commit to this hook. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => {
      window.commitCount += 1;
    },
  };
}

/** Runs in the page. Counts React commits and distinct pacer frames for `seconds`. */
async function measurePacer(pacer, seconds) {
  const initialCommitCount = window.commitCount;
  const frames = new Set();
  const observer = new MutationObserver(() => frames.add(pacer.innerHTML));
  observer.observe(pacer, { attributes: true, subtree: true });
  await new Promise(resolve => setTimeout(resolve, seconds * 1000));
  observer.disconnect();
  return {
    commitCount: window.commitCount - initialCommitCount,
    frameCount: frames.size,
  };
}

test.describe('with motion', () => {
  test.beforeEach(async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await page.addInitScript(installCommitCounter);
    await openPreview(page, { screen: 'RescueBreathing' });
    // The queries of Today, beneath the player, commit during the first cycle.
    await page.getByText(/^Breath [2-9]$/).waitFor();
  });

  test('the pacer animates with at most 2 React commits a second', async ({
    page,
  }) => {
    const { commitCount, frameCount } = await page
      .getByTestId('pacer')
      .evaluate(measurePacer, MEASUREMENT_SECONDS);
    expect(commitCount).toBeGreaterThan(0);
    expect(commitCount).toBeLessThanOrEqual(
      MAX_COMMITS_PER_SECOND * MEASUREMENT_SECONDS,
    );
    expect(frameCount).toBeGreaterThan(2 * commitCount);
  });

  test('the pacer is still while paused', async ({ page }) => {
    await clickButton(page, 'Pause');
    await waitUntilSettled(page);
    const { frameCount } = await page
      .getByTestId('pacer')
      .evaluate(measurePacer, 2);
    expect(frameCount).toBe(0);
  });
});

for (const fontScale of [1, 3.571]) {
  test(`the instruction, pacer and controls fit 320 by 568 at fontScale ${fontScale}`, async ({
    page,
  }) => {
    await openPreview(page, { screen: 'RescueBreathing' });
    await applyVariant(page, {
      width: 320,
      height: 568,
      colorScheme: 'light',
      fontScale,
    });
    for (const testId of ['player-instruction', 'pacer', 'player-count']) {
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
    }
    for (const name of ['Pause', 'Stop', 'Get help']) {
      await expect(page.getByRole('button', { name })).toBeInViewport({
        ratio: 1,
      });
    }
  });
}
