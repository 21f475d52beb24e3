const { expect, test } = require('@playwright/test');
const { findLayoutFaults } = require('./findLayoutFaults');
const { applyVariant, openPreview } = require('./preview');

const EXPECTED_TITLES = {
  Today: /^Good morning/,
  Medications: 'My Medications',
  Breathe: 'Breathe & Move',
  Learn: 'Learn',
  MyCopd: 'My COPD',
  QuitSmoking: /^\d+\sdays/,
};
const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const LARGEST_FONT_SCALE = 3.571;
const MIN_MASCOT_SIZE = 64;

/** Runs in the page. `text` bounds the title's glyphs, including any that its element clips. */
function measureBanner(banner) {
  const title = banner.querySelector('[data-testid=banner-title]');
  const mascot = banner.querySelector('[data-testid=banner-mascot]');
  const range = document.createRange();
  range.selectNodeContents(title);
  return {
    bounds: banner.getBoundingClientRect().toJSON(),
    text: range.getBoundingClientRect().toJSON(),
    mascot: mascot.getBoundingClientRect().toJSON(),
    fontSize: parseFloat(getComputedStyle(title).fontSize),
  };
}

function expectInside(box, bounds) {
  expect(box.left).toBeGreaterThanOrEqual(bounds.left);
  expect(box.top).toBeGreaterThanOrEqual(bounds.top);
  expect(box.right).toBeLessThanOrEqual(bounds.right);
  expect(box.bottom).toBeLessThanOrEqual(bounds.bottom);
}

for (const [screen, expectedTitle] of Object.entries(EXPECTED_TITLES)) {
  test(`acceptance 12: the ${screen} banner shows its full title and the mascot at the largest text size`, async ({
    page,
  }) => {
    await openPreview(page, { screen });
    // A stack screen's banner follows that of the tab beneath it.
    const banner = page.getByTestId('banner').last();
    await expect(banner.getByTestId('banner-title')).toHaveText(expectedTitle);
    const { fontSize: defaultFontSize } = await banner.evaluate(measureBanner);

    for (const windowSize of WINDOW_SIZES) {
      await test.step(`${windowSize.width} wide`, async () => {
        await applyVariant(page, {
          ...windowSize,
          colorScheme: 'light',
          fontScale: LARGEST_FONT_SCALE,
        });
        const { bounds, text, mascot, fontSize } =
          await banner.evaluate(measureBanner);
        expect(fontSize).toBeGreaterThan(defaultFontSize);
        expect(bounds.width).toBe(windowSize.width);
        expectInside(text, bounds);
        expectInside(mascot, bounds);
        expect(mascot.height).toBeGreaterThanOrEqual(MIN_MASCOT_SIZE);
        expect(text.bottom).toBeLessThanOrEqual(mascot.top + 1);
        await expect(banner.getByTestId('banner-mascot')).toBeInViewport({
          ratio: 1,
        });
        expect(await page.evaluate(findLayoutFaults)).toEqual([]);
      });
    }
  });
}
