/** Writes a PNG of every screen state in every variant; docs/development.md lists the options. */
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { chromium } = require('@playwright/test');
const {
  applyVariant,
  collectErrors,
  CONTEXT_OPTIONS,
  openState,
} = require('../test/browser/preview');
const { SCREEN_STATES } = require('../test/browser/states');
const { getLaunchOptions } = require('./lib/chromium');
const { runWithDevServer } = require('./lib/devServer');

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/screenshots');
const MAX_PAGE_HEIGHT = 6000;

const { values: options } = parseArgs({
  options: {
    states: { type: 'string', default: '.' },
    sizes: { type: 'string', default: '390x844,320x568' },
    themes: { type: 'string', default: 'light,dark' },
    scales: { type: 'string', default: '1,2,3.571' },
    full: { type: 'boolean', default: false },
    workers: {
      type: 'string',
      default: String(Math.ceil(os.availableParallelism() / 2)),
    },
  },
});

function listVariants() {
  return options.sizes.split(',').flatMap(size => {
    const [width, height] = size.split('x').map(Number);
    return options.scales.split(',').flatMap(scale =>
      options.themes.split(',').map(colorScheme => ({
        width,
        height,
        colorScheme,
        fontScale: Number(scale),
      })),
    );
  });
}

/** Runs in the page. Returns how much taller the window must be to show all scrolling content. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('#root div')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden=true]'),
  );
  return Math.max(
    0,
    ...scrollViews.map(element => element.scrollHeight - element.clientHeight),
  );
}

async function captureState(browser, state) {
  const page = await browser.newPage(CONTEXT_OPTIONS);
  const errors = collectErrors(page);
  try {
    await openState(page, state);
    for (const variant of listVariants()) {
      await applyVariant(page, variant);
      if (options.full) {
        const height = Math.min(
          variant.height + (await page.evaluate(measureHiddenHeight)),
          MAX_PAGE_HEIGHT,
        );
        await applyVariant(page, { ...variant, height });
      }
      const fileName = `${state.name}.${variant.width}-${variant.colorScheme}-${variant.fontScale}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
  } catch (error) {
    errors.push(error.message);
  }
  await page.close();
  if (errors.length > 0) {
    console.error(`${state.name}: ${errors.join('\n')}`);
    process.exitCode = 1;
  }
}

runWithDevServer(async () => {
  const browser = await chromium.launch(getLaunchOptions());
  const pendingStates = SCREEN_STATES.filter(({ name }) =>
    new RegExp(options.states).test(name),
  );
  console.log(
    `Capturing ${pendingStates.length} states into ${OUTPUT_DIRECTORY}`,
  );
  async function runWorker() {
    while (pendingStates.length > 0) {
      await captureState(browser, pendingStates.shift());
    }
  }
  await Promise.all(Array.from({ length: Number(options.workers) }, runWorker));
  await browser.close();
});
