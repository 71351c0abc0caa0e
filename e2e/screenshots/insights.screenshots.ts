import type { Page } from '@playwright/test';

import { recordFirstDays } from '../support/insights';
import { captureScreenshot, openApp, test } from '../support/preview';

async function openInsights(page: Page, options: Record<string, string> = {}): Promise<void> {
  await openApp(page, options);
  await page.getByRole('tab').nth(2).click();
  // The bars and the rate animate after the first load.
  await page.waitForTimeout(1500);
}

test('insights periods', async ({ page }) => {
  await openInsights(page, { seed: 'demo', theme: 'navy' });
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: /^Wednesday, March 17:/ }).click();
  await captureScreenshot(page, 'insights-month-selected-bar');
  await page.getByRole('radio', { name: 'Quarter' }).click();
  await captureScreenshot(page, 'insights-quarter');
  await page.getByRole('button', { name: 'Previous quarter' }).click();
  await page.getByRole('button', { name: 'Remove Friday' }).click();
  await captureScreenshot(page, 'insights-earlier-quarter-applied');
});

test('insights trends', async ({ page }) => {
  await openInsights(page, { seed: 'demo', theme: 'khaki', appearance: 'dark' });
  await page.getByText('Active load').evaluate((heading) => heading.scrollIntoView());
  await captureScreenshot(page, 'insights-trends');
});

test('insights suggestions', async ({ page }) => {
  await openInsights(page, { seed: 'demo' });
  await page.getByRole('button', { name: 'Remove Friday' }).click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await openInsights(page, { seed: 'demo', now: '2027-03-22T09:00:00Z' });
  await captureScreenshot(page, 'insights-highlight');

  await page.getByRole('button', { name: /Walk/ }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Move the reminder for Walk').waitFor();
  await captureScreenshot(page, 'insights-move-reminder');

  await openInsights(page, { seed: 'demo', now: '2027-04-14T09:00:00Z' });
  await captureScreenshot(page, 'insights-reduce-routine');
  await page.getByRole('button', { name: 'Turn off' }).click();
  await captureScreenshot(page, 'insights-turned-off');
});

test('insights in the first week', async ({ page }) => {
  await openInsights(page);
  await captureScreenshot(page, 'insights-empty');
  await recordFirstDays(page);
  await captureScreenshot(page, 'insights-needs-7-days');
});
