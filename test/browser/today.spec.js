const { expect, test } = require('@playwright/test');
const { getPreviewUrl } = require('../../scripts/lib/devServer');
const { clickButton, openPreview, waitUntilSettled } = require('./preview');

test("the preview's fontScale parameter scales text", async ({ page }) => {
  await openPreview(page, { screen: 'Today', fontScale: 2 });
  await expect(page.getByText('Short of breath?')).toHaveCSS(
    'font-size',
    '44px',
  );
});

for (const fontScale of [1, 1.3, 2, 3.571]) {
  test(`"Short of breath?" is on the first screenful of a small phone at fontScale ${fontScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page, { screen: 'Today', fontScale });
    await expect(
      page.getByRole('button', { name: 'Short of breath?' }),
    ).toBeInViewport({ ratio: 1 });
  });
}

test('Taken and Skip are equally tall at the largest text size', async ({
  page,
}) => {
  await openPreview(page, { screen: 'Today', fontScale: 3.571 });
  const getButtonHeight = name =>
    page
      .getByRole('button', { name })
      .first()
      .evaluate(button => button.offsetHeight);
  expect(await getButtonHeight(/^Taken/)).toBe(await getButtonHeight(/^Skip/));
});

test('recording a dose does not move the next dose of its group', async ({
  page,
}) => {
  await openPreview(page, {
    screen: 'Today',
    scenario: 'one-month',
    closedDays: 1,
  });
  const nextDose = page.getByRole('button', { name: /^Taken, Furosemide/ });
  await nextDose.scrollIntoViewIfNeeded();
  const initialBox = await nextDose.boundingBox();
  await clickButton(page, /^Taken, Aspirin/);
  await page.getByRole('button', { name: /^Undo, Aspirin/ }).waitFor();
  expect(await nextDose.boundingBox()).toEqual(initialBox);
});

test('content keeps a readable width on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 1366 });
  await openPreview(page, { screen: 'Today', frame: 'off' });
  const { width } = await page
    .getByRole('button', { name: 'Short of breath?' })
    .boundingBox();
  expect(width).toBeLessThanOrEqual(640);
});

test('keyboard focus skips Today while another screen covers it', async ({
  page,
}) => {
  await openPreview(page, { screen: 'Today' });
  await clickButton(page, 'Settings');
  await waitUntilSettled(page);
  await page.keyboard.press('Tab');
  await expect(
    page.getByRole('button', { name: 'Back', exact: true }),
  ).toBeFocused();
});

test('the wide preview applies its clock control to the framed app', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(
    `${getPreviewUrl()}?scenario=empty&screen=Today&now=2027-03-02T09:00&build=production`,
  );
  const app = page.frameLocator('iframe');
  await app.getByText('Tuesday, March 2').waitFor();
  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(app.getByText('Wednesday, March 3')).toBeVisible();
});
