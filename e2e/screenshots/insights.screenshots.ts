import type { Page } from '@playwright/test';

import { captureScreenshot, openApp, test } from '../support/preview';

async function openInsights(page: Page, options: Record<string, string> = {}): Promise<void> {
  await openApp(page, options);
  await page.getByRole('tab').nth(2).click();
}

async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('insights periods', async ({ page }) => {
  await openInsights(page, { seed: 'demo', theme: 'navy' });
  await captureScreenshot(page, 'insights-week');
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
  await page.getByText('Active load').waitFor();
  await scrollBy(page, 2000);
  await captureScreenshot(page, 'insights-trends');
});

test('insights empty', async ({ page }) => {
  await openInsights(page);
  await captureScreenshot(page, 'insights-empty');
});

for (const [language, appearance] of [
  ['es', 'light'],
  ['ja', 'dark'],
] as const) {
  test(`insights at 320 wide in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openInsights(page, { seed: 'demo', language, appearance });
    await page.getByRole('radio').last().click();
    await captureScreenshot(page, `insights-${language}-1`);
    await scrollBy(page, 480);
    await captureScreenshot(page, `insights-${language}-2`);
    await scrollBy(page, 2000);
    await captureScreenshot(page, `insights-${language}-3`);
  });
}
