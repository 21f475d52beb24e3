const { expect, test } = require('@playwright/test');
const { openPreview, openState } = require('./preview');
const { SCREEN_STATES } = require('./states');

test.use({ viewport: { width: 320, height: 568 } });

for (const [stateName, text, buttonName] of [
  ['breathing-finish-unsaved', 'follow your action plan', 'Done'],
  ['inhaler-step-wait-running', 'If you were prescribed', 'Repeat the steps'],
  ['onboarding-1-welcome', 'Call your local emergency number', 'I understand'],
  ['settings-backup', 'It has no password', 'Save backup file'],
]) {
  test(`${stateName} shows its warning together with "${buttonName}"`, async ({
    page,
  }) => {
    await openState(
      page,
      SCREEN_STATES.find(({ name }) => name === stateName),
    );
    await page
      .getByRole('button', { name: buttonName })
      .scrollIntoViewIfNeeded();
    await expect(page.getByText(text)).toBeInViewport({ ratio: 0.99 });
  });
}

test('a selection moves no other choice', async ({ page }) => {
  await openPreview(page, { screen: 'SputumForm' });
  const largeChoice = page.getByRole('radio', { name: 'Large' });
  await largeChoice.scrollIntoViewIfNeeded();
  const expectedBox = await largeChoice.boundingBox();
  await page.getByRole('radio', { name: 'Medium' }).check();
  expect(await largeChoice.boundingBox()).toEqual(expectedBox);
});
