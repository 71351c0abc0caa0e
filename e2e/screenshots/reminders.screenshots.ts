import { captureScreenshot, openApp, test } from '../support/preview';

test('reminders off', async ({ page }) => {
  await openApp(page, { seed: 'demo', notifications: 'denied' });
  await page.getByText('Reminders are off').waitFor();
  await captureScreenshot(page, 'reminders-off-today');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreenshot(page, 'reminders-off-settings');
});

test('reminders late', async ({ page }) => {
  await openApp(page, {
    seed: 'demo',
    notifications: 'inexact',
    appearance: 'dark',
    language: 'ja',
  });
  await page.getByRole('tab').last().click();
  await captureScreenshot(page, 'reminders-late-settings-ja');
});

test('reminders not yet allowed on a narrow display', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await openApp(page, { seed: 'demo', notifications: 'undetermined', language: 'es' });
  await page.getByRole('tab').last().click();
  await captureScreenshot(page, 'reminders-prompt-settings-es');
});

test('due reminder', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { seed: 'demo' });
  await page.getByRole('checkbox').first().waitFor();
  await page.clock.fastForward('13:00:00');
  await page
    .getByRole('group', { name: /^Notification/ })
    .first()
    .waitFor();
  await captureScreenshot(page, 'reminders-due');
});
