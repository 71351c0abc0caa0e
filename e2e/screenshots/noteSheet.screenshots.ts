import { pickLibraryPhoto } from '../support/photos';
import { captureScreenshot, openApp, test } from '../support/preview';

test('note sheet', async ({ page }) => {
  await openApp(page, { seed: 'demo', camera: 'denied' });
  await page.getByRole('checkbox', { name: 'Walk' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Went the long way by the river');

  await page.getByRole('button', { name: 'Camera' }).click();
  await captureScreenshot(page, 'note-camera-denied');

  await pickLibraryPhoto(page);
  await captureScreenshot(page, 'note-with-photo');

  await page.getByRole('button', { name: 'Skip' }).click();
  await captureScreenshot(page, 'note-discard');
});
