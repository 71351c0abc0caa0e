import { clickButton, openEditor } from '../support/editors';
import { captureScreenshot, loadPreview, openApp, test } from '../support/preview';

for (const failure of ['open', 'newerVersion']) {
  test(`the recovery screen for the ${failure} failure`, async ({ page }) => {
    await loadPreview(page, { failure });
    await page.getByText("Couldn't open your data").waitFor();
    await captureScreenshot(page, `recovery-${failure}`);
  });
}

test('a failed read', async ({ page }) => {
  await openApp(page, { failure: 'read' });
  for (const name of ['Today', 'Calendar', 'Insights']) {
    await page.getByRole('tab', { name }).click();
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreenshot(page, `load-error-${name.toLowerCase()}`);
  }
});

test('a failed save', async ({ page }) => {
  await openApp(page, { failure: 'write' });
  await openEditor(page, 'Routine');
  await page.getByRole('textbox', { name: 'Name' }).fill('Stretch');
  await clickButton(page, 'Save');
  await page.getByText("Couldn't save that").waitFor();
  await captureScreenshot(page, 'save-error');
});
