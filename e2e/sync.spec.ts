import type { Page } from '@playwright/test';

import { openAccountScreen, test, waitForSync } from './support/account';
import { clickButton } from './support/editors';
import { pickLibraryPhoto } from './support/photos';
import { expect, openApp } from './support/preview';

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

test('acceptance check 11: a completion made offline reaches the other device', async ({
  page: deviceA,
  browser,
  accountOptions,
}) => {
  await openApp(deviceA, { ...accountOptions, seed: 'demo' });
  await openAccountScreen(deviceA);
  await clickButton(deviceA, 'Sign in with Google');
  await clickButton(deviceA, 'Merge into my account');
  await waitForSync(deviceA);
  await clickButton(deviceA, 'Back');

  const contextB = await browser.newContext();
  const deviceB = await contextB.newPage();
  await openApp(deviceB, accountOptions);
  await openAccountScreen(deviceB);
  await clickButton(deviceB, 'Sign in with Google');
  await waitForSync(deviceB);
  await clickButton(deviceB, 'Back');
  await openTab(deviceB, 'Today');
  await expect(deviceB.getByRole('checkbox', { name: 'Walk' })).not.toBeChecked();

  await deviceA.context().setOffline(true);
  await openTab(deviceA, 'Today');
  await deviceA.getByRole('checkbox', { name: 'Walk' }).click();
  await deviceA.getByLabel('Note', { exact: true }).fill('Around the lake, no signal');
  await pickLibraryPhoto(deviceA);
  await clickButton(deviceA, 'Save');
  await openAccountScreen(deviceA);
  await expect(deviceA.getByText('1 photo waiting')).toBeVisible();
  await deviceA.context().setOffline(false);
  await waitForSync(deviceA);

  // A cold start, which also shows that the session is stored.
  await deviceB.reload();
  await expect(deviceB.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
  await openTab(deviceB, 'Calendar');
  await deviceB.getByRole('radio', { name: 'Journal' }).click();
  await expect(deviceB.getByText('Around the lake, no signal')).toBeVisible();
  await deviceB
    .getByRole('button', { name: /photo.*Walk/i })
    .first()
    .click();
  await expect(deviceB.locator('img').last()).toHaveJSProperty('naturalWidth', 1600);
  await contextB.close();
});
