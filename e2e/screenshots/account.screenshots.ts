import en from '@Locales/en.json';
import es from '@Locales/es.json';
import ja from '@Locales/ja.json';
import type { Page, Route } from '@playwright/test';
import type { ApiSchemas } from '@Types/account';

import { openAccountScreen, test, waitForSync } from '../support/account';
import { clickButton, clickFirstButton } from '../support/editors';
import { captureScreenshot, expect, openApp } from '../support/preview';

function respondWith(status: number, json: unknown = {}) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return (route: Route) => route.fulfill({ status, json, headers });
}

/** Holds the requests for `url` after the first `skipCount` until the returned function is called. */
async function holdRequests(page: Page, url: string, skipCount = 0) {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  let requestCount = 0;
  await page.route(url, async (route) => {
    if (requestCount++ >= skipCount) await release;
    await route.fallback();
  });
  return () => releaseRequests();
}

/** Makes the server reject the first routine and record of each push. */
function corruptRows(route: Route) {
  const body = route.request().postDataJSON() as ApiSchemas['SyncRequest'];
  const { routines, records } = body.changes;
  for (const row of [...routines.slice(0, 1), ...records.slice(0, 1)]) row.updatedAt = 'invalid';
  return route.fallback({ postData: body });
}

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreenshot(page, `account-${name}`);
}

async function cancelDialog(page: Page, label = 'Cancel') {
  const dialogs = page.getByRole('dialog', { includeHidden: true });
  const dialogCount = await dialogs.count();
  await page.getByRole('button', { name: label }).last().click();
  // A closing dialog keeps its buttons until it has faded out.
  await expect(dialogs).toHaveCount(dialogCount - 1);
}

/** Uploads the demo from `firstDevice`, and leaves both devices on the Account screen. */
async function signInOnBothDevices(
  firstDevice: Page,
  secondDevice: Page,
  options: Record<string, string>,
) {
  await openApp(firstDevice, { ...options, seed: 'demo' });
  await openAccountScreen(firstDevice);
  await clickButton(firstDevice, 'Sign in with Google');
  await clickButton(firstDevice, 'Merge into my account');
  await waitForSync(firstDevice);

  await openApp(secondDevice, options);
  await openAccountScreen(secondDevice);
  await clickButton(secondDevice, 'Sign in with Google');
  await waitForSync(secondDevice);
}

test('signing in and the sync states', async ({ page, accountOptions }) => {
  await openApp(page, { ...accountOptions, seed: 'demo' });
  await openAccountScreen(page);
  await clickButton(page, 'Sign in with Google');
  await clickButton(page, "Discard this phone's data");
  await captureWithText(page, 'discard', /can't be undone/);
  await cancelDialog(page);

  await page.route('**/sync', corruptRows);
  const releaseRows = await holdRequests(page, '**/sync', 1);
  const releasePhotos = await holdRequests(page, '**/photos/*');
  await clickButton(page, 'Merge into my account');
  await captureWithText(page, 'first-sync', /^Sent [1-9]/);
  releaseRows();
  await captureWithText(page, 'uploading-photos', 'Uploading photos…');
  releasePhotos();
  await captureWithText(page, 'failed-items', "Some changes weren't synced");
  await clickButton(page, /^Sign out/);
  await clickButton(page, 'Remove from this phone');
  await captureWithText(page, 'unsent-changes', /haven't synced/);
  await cancelDialog(page);
  await cancelDialog(page);
  await page.unrouteAll({ behavior: 'wait' });
  await clickButton(page, 'Retry these');
  await captureWithText(page, 'synced', 'Up to date');

  await page.route('**/sync', respondWith(503));
  await clickButton(page, 'Sync now');
  await captureWithText(page, 'server-error', 'The server had a problem');
  await page.context().setOffline(true);
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('checkbox', { name: 'Walk' }).click();
  await clickButton(page, 'Skip');
  await openAccountScreen(page);
  await captureWithText(page, 'offline', '2 changes waiting');
  await clickButton(page, 'Back');
  await captureScreenshot(page, 'account-settings-card');
  await clickButton(page, /^Delete all data/);
  await captureWithText(page, 'delete-all-data', /haven't synced/);
  await cancelDialog(page);

  await page.route(/\/(sync|auth\/refresh)$/, respondWith(401));
  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'Today' }).click();
  await captureWithText(page, 'session-expired', /You were signed out/);
  await clickButton(page, /Sync has stopped/);
  await captureWithText(page, 'sign-in-again', /belongs to/);
});

test('a second device', async ({ page, browser, accountOptions }) => {
  const firstDevice = await browser.newPage();
  await signInOnBothDevices(firstDevice, page, accountOptions);
  await firstDevice.close();

  await page.route('**/photos/*', respondWith(503));
  const releasePhotos = await holdRequests(page, '**/photos/*');
  await clickButton(page, /^Sign out/);
  await clickButton(page, 'Keep a copy on this phone');
  await captureWithText(page, 'downloading-photos', /^Downloading photos/);
  releasePhotos();
  await captureWithText(page, 'missing-photos', /couldn't be downloaded/);
  await cancelDialog(page);
  await cancelDialog(page);

  await page.route('**/account', (route) => route.abort());
  await clickButton(page, /^Delete account/);
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await clickButton(page, 'Delete account');
  await captureWithText(page, 'deletion-unconfirmed', /couldn't be confirmed/);
});

test('an event that another device deletes during an edit', async ({
  page,
  browser,
  accountOptions,
}) => {
  const otherDevice = await browser.newPage();
  await signInOnBothDevices(otherDevice, page, accountOptions);
  for (const device of [page, otherDevice]) {
    await clickButton(device, 'Back');
    await device.getByRole('tab', { name: 'Today' }).click();
    await clickButton(device, /^Dentist,/);
  }
  await page.context().setOffline(true);

  await clickButton(otherDevice, 'Delete event');
  const pushResponse = otherDevice.waitForResponse(
    (response) => response.request().postData()?.includes('Dentist') ?? false,
  );
  await clickButton(otherDevice, 'Delete');
  await pushResponse;
  await otherDevice.close();

  await page.context().setOffline(false);
  await captureWithText(page, 'deleted-elsewhere', 'This was deleted on another device');
});

test('a build without a server', async ({ page }) => {
  await openApp(page, { api: 'none' });
  await openAccountScreen(page);
  await captureWithText(page, 'unavailable', /has no sync server/);
});

for (const [language, strings, width, appearance] of [
  ['en', en, 390, 'light'],
  ['es', es, 320, 'light'],
  ['ja', ja, 390, 'dark'],
] as const) {
  test(`the sheets in ${language}`, async ({ page, accountOptions }) => {
    const { account, common, tabs } = strings;
    await page.setViewportSize({ width, height: width === 320 ? 568 : 844 });
    await openApp(page, { ...accountOptions, seed: 'demo', language, appearance });
    await page.getByRole('tab', { name: tabs.settings }).click();
    await clickFirstButton(page, account.signIn.cardTitle);
    await clickFirstButton(page, account.signIn.button);
    await captureWithText(page, `${language}-merge`, account.merge.title);
    await clickFirstButton(page, account.merge.merge);
    await captureWithText(page, `${language}-synced`, account.status.synced);
    await clickFirstButton(page, account.signOut.subtitle);
    await expect(page.getByRole('button', { name: account.signOut.keep })).toBeEnabled();
    await captureScreenshot(page, `account-${language}-sign-out`);
    await cancelDialog(page, common.cancel);
    await clickFirstButton(page, account.deleteAccount.subtitle);
    await captureScreenshot(page, `account-${language}-delete-account`);
  });
}
