const { expect, test } = require('@playwright/test');
const { renderEmergencySheet } = require('../../src/utils/emergencySheetHtml');
const { applyVariant, openPreview } = require('./preview');

const SHEET_SIZES = {
  empty: { medicationCount: 0, contactCount: 0, planLineCount: 0 },
  typical: { medicationCount: 5, contactCount: 3, planLineCount: 2 },
  large: { medicationCount: 12, contactCount: 4, planLineCount: 4 },
  heavy: { medicationCount: 20, contactCount: 5, planLineCount: 8 },
};

function buildSheet({ medicationCount, contactCount, planLineCount }) {
  const isFilled = planLineCount > 0;
  const repeatLine = line => Array(planLineCount).fill(line).join('\n');
  const zone = {
    signs: repeatLine('More short of breath than usual.'),
    steps: repeatLine('Use my rescue inhaler and call the clinic that day.'),
  };
  return {
    name: isFilled ? 'Ruth Alvarez' : null,
    allergies: isFilled ? 'Penicillin (rash), sulfa drugs, latex' : null,
    oxygenPrescription: isFilled ? '2 L/min. Target 88% to 92%.' : null,
    contacts: Array(contactCount).fill({
      name: 'Elena Alvarez, daughter',
      phone: '(617) 555-0178',
    }),
    medications: Array(medicationCount).fill({
      name: 'Budesonide/formoterol',
      directions: '2 puffs. 8:00 AM and 8:00 PM',
    }),
    plan: isFilled ? { zones: { green: zone, yellow: zone, red: zone } } : null,
    localDate: '2027-03-30',
    updatedDate: isFilled ? '2027-03-12' : null,
  };
}

for (const [name, size] of Object.entries(SHEET_SIZES)) {
  test(`the ${name} emergency sheet prints on one page`, async ({ page }) => {
    await page.setContent(renderEmergencySheet(buildSheet(size)));
    const pdf = await page.pdf({
      path: `build/pdf/emergency-sheet-${name}.pdf`,
      preferCSSPageSize: true,
    });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test('Get Help has the emergency call on its first screenful at every text size', async ({
  page,
}) => {
  await openPreview(page, { screen: 'GetHelp', scenario: 'empty' });
  for (const fontScale of [1, 1.1, 1.3, 2, 3.571]) {
    await applyVariant(page, {
      width: 320,
      height: 568,
      colorScheme: 'light',
      fontScale,
    });
    await expect(
      page.getByRole('button', { name: 'Call 911 (US)' }),
    ).toBeInViewport({ ratio: 1 });
  }
});
