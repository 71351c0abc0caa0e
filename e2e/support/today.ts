import type { Page } from '@playwright/test';

import { clickButton, openEditor } from './editors';
import { expect } from './preview';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** The part of a routine's row that opens its detail and starts a drag. */
export function getRoutineButton(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, .*streak`) });
}

/** Creates an uncategorized routine in the editor; daily without `weekdays`. */
export async function addRoutine(page: Page, name: string, weekdays?: string[]): Promise<void> {
  await openEditor(page, 'Routine');
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.fill(name);
  if (weekdays) {
    await page.getByRole('radio', { name: 'On chosen days' }).click();
    for (const weekday of WEEKDAYS) {
      await getCheckbox(page, weekday).setChecked(weekdays.includes(weekday));
    }
  }
  await clickButton(page, 'Save');
  await expect(nameField).toBeHidden();
}

/** Checks the routine off and skips the note sheet. */
export async function completeRoutine(page: Page, name: string): Promise<void> {
  await getCheckbox(page, name).click();
  await clickButton(page, 'Skip');
}
