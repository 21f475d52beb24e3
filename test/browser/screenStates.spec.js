const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');
const { findLayoutFaults } = require('./findLayoutFaults');
const { applyVariant, collectErrors, openState } = require('./preview');
const { SCREEN_STATES } = require('./states');

const LAYOUT_VARIANTS = [
  { width: 390, height: 844, colorScheme: 'light', fontScale: 1 },
  { width: 390, height: 844, colorScheme: 'light', fontScale: 1.3 },
  { width: 320, height: 568, colorScheme: 'dark', fontScale: 1 },
  { width: 320, height: 568, colorScheme: 'dark', fontScale: 3.571 },
  { width: 390, height: 844, colorScheme: 'dark', fontScale: 3.571 },
];
// These rules concern web documents and keyboards, and have no counterpart on a phone.
const WEB_ONLY_AXE_RULES = [
  'page-has-heading-one',
  'scrollable-region-focusable',
];

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(WEB_ONLY_AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no accessibility, layout or console faults`, async ({
    page,
  }) => {
    const errors = collectErrors(page);
    await openState(page, state);
    if (!state.name.includes('loading')) {
      await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
      ).toHaveCount(0);
    }
    expect.soft(await listAxeViolations(page)).toEqual([]);
    for (const variant of LAYOUT_VARIANTS) {
      await applyVariant(page, variant);
      expect
        .soft(await page.evaluate(findLayoutFaults), JSON.stringify(variant))
        .toEqual([]);
    }
    expect(errors).toEqual([]);
  });
}
