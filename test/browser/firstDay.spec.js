const { expect, test } = require('@playwright/test');
const {
  clickButton,
  collectErrors,
  openPreview,
  pickValue,
} = require('./preview');

const FRESH_INSTALL = { scenario: null, now: '2027-03-02T09:00' };

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a new user completes the first day, which survives a restart', async ({
  page,
}) => {
  const errors = collectErrors(page);
  const expectText = text =>
    expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();

  await test.step('onboarding', async () => {
    await openPreview(page, {
      ...FRESH_INSTALL,
      notifications: 'undetermined',
    });
    await clickButton(page, 'I understand');
    await page.getByLabel('Name (optional)').fill('Ruth');
    await clickButton(page, 'Continue');
    await page.getByLabel('ZIP code (optional)').fill('02134');
    await clickButton(page, 'Continue');
    await clickButton(page, 'Allow reminders');
  });

  await test.step('medication', async () => {
    await clickButton(page, 'Add your first medication');
    await page.getByRole('textbox', { name: 'Name' }).fill('Symbicort');
    await page.getByRole('radio', { name: 'Inhaler', exact: true }).click();
    await pickValue(page, 'Time 1', '09:30');
    await clickButton(page, 'Save');
    await expectText('0 of 1 taken');
  });

  await test.step('reminder', async () => {
    await page.waitForFunction(
      () => window.preview.services.scheduler.getPendingReminders().length > 0,
    );
    await page.evaluate(() =>
      window.preview.services.clock.setNow(Date.parse('2027-03-02T09:30')),
    );
    await clickButton(
      page.getByRole('region', { name: /^Notification/ }),
      'Taken',
    );
    await expectText('1 of 1 taken');
  });

  await test.step('action plan', async () => {
    await page.getByRole('tab', { name: 'My COPD' }).click();
    await clickButton(page, /^Action Plan/);
    await clickButton(page, /my plan$/);
    await page
      .getByRole('textbox', { name: 'My red zone steps' })
      .fill('Sit up and lean forward.');
    await clickButton(page, 'Save');
    await clickButton(page, 'Back');
    await page.getByRole('tab', { name: 'Today' }).click();
  });

  await test.step('check-in', async () => {
    await clickButton(page, /^How are you today/);
    for (const [questionIndex, optionIndex] of [8, 0, 2, 2].entries()) {
      await expectText(`Question ${questionIndex + 1} of 4`);
      await page.getByRole('radio').nth(optionIndex).click();
    }
    await clickButton(page, /^Save/);
    await expectText('Sit up and lean forward.');
    await clickButton(page, 'Back to Today');
  });

  await test.step('rescue breathing', async () => {
    await clickButton(page, 'Short of breath?');
    await expectText('Breathe out');
  });

  await test.step('restart', async () => {
    await openPreview(page, { ...FRESH_INSTALL, now: '2027-03-02T10:00' });
    await expectText('Good morning, Ruth');
    await expectText('1 of 1 taken');
    await expectText('Checked in: red zone');
  });

  expect(errors).toEqual([]);
});
