import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { startRealServer } from '@Test/support/realServer';

import { clickFirstButton } from './editors';
import { expect, test as previewTest } from './preview';

/** `accountOptions` are the preview options for a new account on the worker's own real server. */
export const test = previewTest.extend<
  { accountOptions: { api: string; account: string } },
  { apiUrl: string }
>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from the pattern.
    async ({}, runTests) => {
      const server = await startRealServer();
      await runTests(server.baseUrl);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  accountOptions: ({ apiUrl }, runTest) =>
    runTest({ api: apiUrl, account: `tester.${randomUUID().slice(0, 4)}@example.com` }),
});

export async function openAccountScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickFirstButton(page, /Sync across your devices|@example\.com|Sign-in is unavailable/);
}

export async function waitForSync(page: Page): Promise<void> {
  await expect(page.getByText('Up to date')).toBeVisible();
}
