import type { Page } from '@playwright/test';

/** Creates the daily routine "Stretch" with the editor's default reminder, 08:00. */
export async function addRoutineWithReminder(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Routine', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Stretch');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('checkbox', { name: 'Stretch' }).waitFor();
}
