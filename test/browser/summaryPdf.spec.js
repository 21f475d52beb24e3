/** Prints the summary with Chromium. The PDFs stay in build/pdf/ for a look at each page. */
const { randomUUID } = require('node:crypto');
const { expect, test } = require('@playwright/test');
const initSqlJs = require('sql.js');
const { seedScenario } = require('../../dev/sampleData');
const { createDatabase } = require('../../src/database/createDatabase');
const { loadSummary } = require('../../src/services/loadSummary');
const {
  renderSummaryHtml,
} = require('../../src/utils/summary/renderSummaryHtml');
const { addHeavyMonth } = require('../factories/heavyMonth');
const { createFakeClock } = require('../fakes/createFakeClock');
const { createFakeDatabaseFile } = require('../fakes/createFakeDatabaseFile');

// US Letter inside its margins is 720 by 960 CSS pixels. The rest is a reserve for other engines.
const PAGE_AREA = { width: 675, height: 900 };
const MONTHS = {
  empty: { scenario: 'empty' },
  typical: { scenario: 'typical' },
  heavy: { scenario: 'one-month', addRecords: addHeavyMonth },
};

async function renderMonth({ scenario, addRecords }) {
  const services = {
    clock: createFakeClock(new Date('2027-03-30T09:30').getTime()),
    database: createDatabase(createFakeDatabaseFile(await initSqlJs())),
    ids: { createId: () => randomUUID() },
  };
  await seedScenario(services, scenario);
  await addRecords?.(services);
  return renderSummaryHtml(await loadSummary(services));
}

for (const [name, month] of Object.entries(MONTHS)) {
  test(`the ${name} summary has a one-page overview and no horizontal overflow`, async ({
    page,
  }) => {
    await page.setViewportSize(PAGE_AREA);
    await page.emulateMedia({ media: 'print' });
    await page.setContent(await renderMonth(month));
    await page.pdf({
      path: `build/pdf/summary-${name}.pdf`,
      preferCSSPageSize: true,
    });

    const overviewBox = await page.locator('.overview').boundingBox();
    const contentWidth = await page.evaluate(
      () => document.documentElement.scrollWidth,
    );
    expect(overviewBox.height).toBeLessThanOrEqual(PAGE_AREA.height);
    expect(contentWidth).toBeLessThanOrEqual(PAGE_AREA.width);
  });
}
