import { captureScreenshot, openApp, test } from '../support/preview';

test('create sheet', async ({ page }) => {
  await openApp(page, { seed: 'demo', appearance: 'dark' });
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await captureScreenshot(page, 'create-sheet');
});
