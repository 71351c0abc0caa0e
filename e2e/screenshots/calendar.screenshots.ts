import type { Page } from '@playwright/test';

import { clickFirstButton } from '../support/editors';
import { captureScreenshot, openApp, test } from '../support/preview';

async function openCalendar(page: Page, options: Record<string, string>) {
  await openApp(page, options);
  await page.getByRole('tab', { name: 'Calendar' }).click();
}

test('a makeup', async ({ page }) => {
  await openCalendar(page, { seed: 'demo', theme: 'khaki' });
  await page.getByRole('radio', { name: /March 17/ }).click();
  await page.getByRole('heading', { name: /March 17/ }).waitFor();
  await clickFirstButton(page, /^Stretch, Done/);
  await page.getByRole('radio', { name: 'Missed' }).click();
  await clickFirstButton(page, /^Move once/);
  await clickFirstButton(page, /March 20/);
  await page.getByRole('radio', { name: /March 20/ }).click();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'calendar-makeup');
  await clickFirstButton(page, /^Stretch, Planned, Makeup/);
  await captureScreenshot(page, 'calendar-future-sheet');
});

test('journal search', async ({ page }) => {
  await openCalendar(page, { seed: 'demo', appearance: 'dark' });
  await page.getByRole('radio', { name: 'Journal' }).click();
  await clickFirstButton(page, 'Search notes');
  await page.getByRole('searchbox').fill('cafe');
  await captureScreenshot(page, 'journal-search');
  await page.getByRole('searchbox').fill('kayak');
  await captureScreenshot(page, 'journal-no-results');
});

test('missing photo files', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await page.evaluate(async () => {
    for (const cacheName of await caches.keys()) {
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) await cache.delete(request);
    }
  });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: 'Journal' }).click();
  await page.getByRole('checkbox', { name: 'With photos' }).click();
  await captureScreenshot(page, 'journal-missing-photo');
  await clickFirstButton(page, /^Photo for/);
  await captureScreenshot(page, 'photo-viewer-missing');
  await clickFirstButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Glass of water' }).click();
  await captureScreenshot(page, 'journal-filter-no-results');
});

test('a new routine with a long name', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await openApp(page);
  await clickFirstButton(page, 'Create a routine');
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Practice the cello for twenty minutes before breakfast, slow');
  await clickFirstButton(page, 'Save');
  await clickFirstButton(page, /^Thursday, March 18/);
  await captureScreenshot(page, 'day-detail-long-name');
  await clickFirstButton(page, /, To do$/);
  await clickFirstButton(page, 'View history');
  await captureScreenshot(page, 'routine-detail-empty');
});

test('empty states', async ({ page }) => {
  await openCalendar(page, { theme: 'navy' });
  await captureScreenshot(page, 'calendar-empty');
  await page.getByRole('radio', { name: 'Journal' }).click();
  await captureScreenshot(page, 'journal-empty');
});
