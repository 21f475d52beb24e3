/** Playwright helpers that the browser tests and the scripts share. */
const { getPreviewUrl } = require('../../scripts/lib/devServer');

const DEFAULT_QUERY = {
  scenario: 'typical',
  now: '2027-03-30T09:10',
  build: process.env.PREVIEW_BUILD ?? 'production',
};
// The first request waits for Metro to build the bundle.
const LOAD_TIMEOUT_MS = 480000;
const QUIET_PERIOD_MS = 120;

const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'America/New_York',
  locale: 'en-US',
  reducedMotion: 'reduce',
};

/** Resolves once the page is idle, its DOM has stopped changing and its images are decoded. */
function waitUntilSettled(page) {
  return page.evaluate(async quietPeriodMs => {
    let previousHtml;
    for (
      let attemptCount = 0;
      attemptCount < 15 && previousHtml !== document.body.innerHTML;
      attemptCount += 1
    ) {
      previousHtml = document.body.innerHTML;
      await new Promise(resolve =>
        requestIdleCallback(() => setTimeout(resolve, quietPeriodMs), {
          timeout: 1000,
        }),
      );
    }
    await Promise.allSettled([...document.images].map(image => image.decode()));
  }, QUIET_PERIOD_MS);
}

/** Loads the preview with `query` over DEFAULT_QUERY. A null value removes the parameter. */
async function navigateToPreview(page, query) {
  const entries = Object.entries({ ...DEFAULT_QUERY, ...query })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => [
      name,
      name === 'params' ? JSON.stringify(value) : value,
    ]);
  await page.goto(`${getPreviewUrl()}?${new URLSearchParams(entries)}`, {
    timeout: LOAD_TIMEOUT_MS,
  });
}

/** Like navigateToPreview, and resolves once the first screen has settled. */
async function openPreview(page, query) {
  await navigateToPreview(page, query);
  await page
    .locator('#root [role]')
    .first()
    .waitFor({ state: 'attached', timeout: 90000 });
  await waitUntilSettled(page);
}

/** Opens one entry of test/browser/states/. */
async function openState(page, { query, prepare }) {
  await openPreview(page, query);
  if (prepare) {
    await prepare(page);
    await page.mouse.move(0, 0);
    await waitUntilSettled(page);
  }
}

/** Changes the window size, color scheme and font scale without a reload. */
async function applyVariant(page, { width, height, colorScheme, fontScale }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(value => window.preview.setFontScale(value), fontScale);
  await waitUntilSettled(page);
}

/** Returns an array that collects the page's console errors and uncaught exceptions. */
function collectErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    // Chromium logs each 4xx and 5xx response, which the provider fakes return on purpose.
    if (
      message.type() === 'error' &&
      !message.location().url.includes('/providers/')
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Sets a DateField to 'YYYY-MM-DD' or a TimeField to 'HH:mm'. */
async function pickValue(page, label, value) {
  await clickButton(page, new RegExp(`^${label}, `));
  await page.getByLabel('Or type it').fill(value);
  await clickButton(page, 'Done');
}

module.exports = {
  applyVariant,
  clickButton,
  collectErrors,
  CONTEXT_OPTIONS,
  fillField,
  navigateToPreview,
  openPreview,
  openState,
  pickValue,
  waitUntilSettled,
};
