import type { Page } from '@playwright/test';

import { clickButton } from '../support/editors';
import { captureScreenshot, DEFAULT_NOW, expect, openApp, test } from '../support/preview';
import { addRoutine, completeRoutine } from '../support/today';

/** The morning after `DEFAULT_NOW`, when the demo's two evening routines are still blank. */
const NEXT_MORNING = '2027-03-19T07:30:00Z';

/** Seeds the demo at `DEFAULT_NOW` and opens it again at `now`. */
async function openDemoLater(page: Page, now: string, options: Record<string, string> = {}) {
  await openApp(page, { seed: 'demo', now: DEFAULT_NOW });
  await openApp(page, { seed: 'demo', now, ...options });
}

test('all done', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await completeRoutine(page, 'Read 20 pages');
  await completeRoutine(page, 'Walk');
  await expect(page.getByTestId('celebration')).toBeAttached();
  await page.waitForTimeout(400);
  await page.screenshot({ path: 'screenshots/today-celebration.png' });
  await expect(page.getByTestId('celebration')).not.toBeAttached();
  await captureScreenshot(page, 'today-all-done');
});

test('50 routines', async ({ page }) => {
  test.slow();
  await openApp(page, { seed: 'large' });
  await page.getByRole('checkbox').first().waitFor();
  await captureScreenshot(page, 'today-50-routines');
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByText('Routine trends').evaluate((heading) => heading.scrollIntoView());
  await captureScreenshot(page, 'insights-50-routines');
});

test('no routines', async ({ page }) => {
  await openApp(page, { theme: 'khaki' });
  await expect(page.getByText('No routines yet')).toBeVisible();
  await captureScreenshot(page, 'today-no-routines');
});

test('nothing due', async ({ page }) => {
  await openApp(page);
  await addRoutine(page, 'Swim', ['Monday', 'Wednesday']);
  await page.reload();
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await captureScreenshot(page, 'today-nothing-due');
});

test('missed day, its resolutions and a makeup', async ({ page }) => {
  await openDemoLater(page, NEXT_MORNING, { theme: 'navy', appearance: 'dark' });
  await expect(page.getByText('How did Read 20 pages go?')).toBeVisible();
  await captureScreenshot(page, 'today-missed-day');

  await clickButton(page, 'Missed it');
  await expect(page.getByRole('dialog')).toBeVisible();

  await clickButton(page, /^Move once/);

  await page.getByRole('dialog').getByRole('button', { name: 'Today' }).click();
  await clickButton(page, 'Rested');
  await expect(page.getByText(/^How did/)).toBeHidden();
  await page.getByText('Makeup for Thu, Mar 18').scrollIntoViewIfNeeded();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 400);
  await captureScreenshot(page, 'today-makeup');
});

test('rested today', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await clickButton(page, /^Thursday, March 18/);
  await clickButton(page, /^Walk/);
  await page.getByRole('radio', { name: 'Rested' }).click();
  await expect(
    page.getByRole('button', { name: /^Walk, Rested/, includeHidden: true }),
  ).toBeAttached();
  await page.reload();
  await expect(page.getByText('Resting today')).toBeVisible();
  await captureScreenshot(page, 'today-rested');
});

test('many missed days, narrow, in Spanish', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openDemoLater(page, '2027-03-21T09:00:00Z', { language: 'es' });
  await expect(page.getByText(/^Descansé en las/)).toBeVisible();
  await captureScreenshot(page, 'today-rest-all-es-320');
});

test('a 60-character name, narrow', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  await addRoutine(page, 'Practice the violin scales and two études before the commute');
  await openApp(page, { now: NEXT_MORNING });
  await expect(page.getByText(/^How did Practice/)).toBeVisible();
  await captureScreenshot(page, 'today-long-question-320');

  await clickButton(page, 'Did it');
  await expect(page.getByText('A fresh start')).toBeVisible();
  await page.mouse.wheel(0, 400);
  await captureScreenshot(page, 'today-long-name-320');
});
