import en from '@Locales/en.json';
import es from '@Locales/es.json';
import ja from '@Locales/ja.json';
import ko from '@Locales/ko.json';
import zh from '@Locales/zh.json';
import { expect, type Page, test as baseTest } from '@playwright/test';

export { expect };

/** Fails a test during which the page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs each failed request, which the offline and error states cause on purpose.
      const isFailedRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** A Thursday morning. */
export const DEFAULT_NOW = '2027-03-18T09:41:00Z';

/** Reserves a phone's status bar and home bar. */
async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });
}

/** Loads the preview with these query parameters. The quote is skipped unless `quote` is `show`. */
export async function loadPreview(page: Page, options: Record<string, string>): Promise<void> {
  await emulateSafeArea(page);
  const query = new URLSearchParams({ now: DEFAULT_NOW, quote: 'skip', ...options });
  await page.goto(`/?${query.toString()}`);
}

/** Loads the preview and waits for its tabs. */
export async function openApp(page: Page, options: Record<string, string> = {}): Promise<void> {
  await loadPreview(page, options);
  await expect(page.getByRole('tablist', { includeHidden: true })).toBeAttached({
    timeout: 90_000,
  });
}

/** Waits until no query is loading. */
export async function waitForContent(page: Page): Promise<void> {
  const name = new RegExp([en, es, ja, ko, zh].map(({ common }) => common.loading).join('|'));
  await expect(page.getByRole('progressbar', { name })).toHaveCount(0);
}

/** Saves `screenshots/<name>.png` after loading and transitions have finished. */
export async function captureScreenshot(page: Page, name: string): Promise<Buffer> {
  await waitForContent(page);
  await page.waitForTimeout(700);
  return page.screenshot({ path: `screenshots/${name}.png` });
}
