import type { Page } from '@playwright/test';

import { expect, openApp } from './preview';

/** Creates a routine on a Monday, completes it on three days, and opens Insights on the fourth. */
export async function recordFirstDays(page: Page): Promise<void> {
  await openApp(page, { now: '2027-03-15T08:00:00Z' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('button', { name: 'Create a routine' }).last().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Stretch');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: "See today's routines" })).toBeVisible();

  for (const date of ['2027-03-15', '2027-03-16', '2027-03-17']) {
    await openApp(page, { now: `${date}T09:00:00Z` });
    await page.getByRole('checkbox', { name: 'Stretch' }).click();
    await page.getByRole('button', { name: 'Skip' }).waitFor();
  }
  await openApp(page, { now: '2027-03-18T09:00:00Z' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByText('Active load').waitFor();
}
