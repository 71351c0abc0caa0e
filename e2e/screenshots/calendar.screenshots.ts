import type { Page } from '@playwright/test';

import en from '../../app/Locales/en.json';
import es from '../../app/Locales/es.json';
import ja from '../../app/Locales/ja.json';
import { captureScreenshot, openApp, test } from '../support/preview';

const tapButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function openCalendar(page: Page, options: Record<string, string>, text = en) {
  await openApp(page, options);
  await page.getByRole('tab', { name: text.calendar.title }).click();
}

test('month', async ({ page }) => {
  await openCalendar(page, { seed: 'demo', theme: 'khaki' });
  await captureScreenshot(page, 'calendar-month');
  await tapButton(page, 'March 2027');
  await captureScreenshot(page, 'calendar-month-picker');
  await page.getByRole('radio', { name: 'March 2027' }).click();
  await page.getByRole('radio', { name: /March 17/ }).click();
  await page.getByRole('heading', { name: /March 17/ }).waitFor();
  await tapButton(page, /^Stretch, Done/);
  await captureScreenshot(page, 'calendar-status-sheet');
  await page.getByRole('radio', { name: 'Missed' }).click();
  await tapButton(page, /^Move once/);
  await tapButton(page, /March 20/);
  await page.getByRole('radio', { name: /March 20/ }).click();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'calendar-makeup');
  await tapButton(page, /^Stretch, Planned, Makeup/);
  await captureScreenshot(page, 'calendar-future-sheet');
});

test('journal', async ({ page }) => {
  await openCalendar(page, { seed: 'demo', appearance: 'dark' });
  await page.getByRole('radio', { name: 'Journal' }).click();
  await page.getByTestId('photo').first().locator('img').waitFor();
  await captureScreenshot(page, 'journal');
  await tapButton(page, /^Photo for/);
  await captureScreenshot(page, 'photo-viewer');
  await tapButton(page, 'Close');
  await tapButton(page, 'Search notes');
  await page.getByRole('searchbox').fill('cafe');
  await captureScreenshot(page, 'journal-search');
  await page.getByRole('searchbox').fill('kayak');
  await captureScreenshot(page, 'journal-no-results');
});

test('day detail and routine detail', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await tapButton(page, /^Thursday, March 18/);
  await captureScreenshot(page, 'day-detail');
  await tapButton(page, /^Stretch, Done/);
  await tapButton(page, 'View history');
  await captureScreenshot(page, 'routine-detail');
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
  await tapButton(page, /^Photo for/);
  await captureScreenshot(page, 'photo-viewer-missing');
  await tapButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Glass of water' }).click();
  await captureScreenshot(page, 'journal-filter-no-results');
});

test('a new routine with a long name', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await openApp(page);
  await tapButton(page, 'Create a routine');
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Practice the cello for twenty minutes before breakfast, slow');
  await tapButton(page, 'Save');
  await tapButton(page, /^Thursday, March 18/);
  await captureScreenshot(page, 'day-detail-long-name');
  await tapButton(page, /, To do$/);
  await tapButton(page, 'View history');
  await captureScreenshot(page, 'routine-detail-empty');
});

test('empty states', async ({ page }) => {
  await openCalendar(page, { theme: 'navy' });
  await captureScreenshot(page, 'calendar-empty');
  await page.getByRole('radio', { name: 'Journal' }).click();
  await captureScreenshot(page, 'journal-empty');
});

for (const [language, text, appearance] of [
  ['es', es, 'light'],
  ['ja', ja, 'dark'],
] as const) {
  test(`320 wide in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 700 });
    await openCalendar(page, { seed: 'demo', theme: 'navy', language, appearance }, text);
    await tapButton(page, text.calendar.previousMonth);
    await captureScreenshot(page, `calendar-month-${language}`);
    await page.getByRole('radio', { name: text.journal.title }).click();
    await captureScreenshot(page, `journal-${language}`);
    await tapButton(page, /hips felt looser/);
    await captureScreenshot(page, `day-detail-${language}`);
    await tapButton(page, /^Walk, /);
    await tapButton(page, text.day.openHistory);
    await captureScreenshot(page, `routine-detail-${language}`);
  });
}
