import type { Page } from '@playwright/test';

/** A string `name` must match exactly. */
export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Clicks the first button whose name contains `name`. */
export async function clickFirstButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

export async function selectRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Opens an empty editor from the tab bar. */
export async function openEditor(page: Page, kind: 'Routine' | 'Event'): Promise<void> {
  await clickButton(page, 'Add');
  await clickButton(page, kind);
}

export async function openRoutinesAndEvents(page: Page): Promise<void> {
  await clickButton(page, 'Routines and events');
}
