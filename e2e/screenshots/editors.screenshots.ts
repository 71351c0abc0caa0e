import { clickButton, openEditor, openRoutinesAndEvents, selectRadio } from '../support/editors';
import { captureScreenshot, openApp, test } from '../support/preview';

const LONG_NAME = 'Estiramientos de espalda y cadera antes de desayunar en casa';

test('new routine', async ({ page }) => {
  await openApp(page);
  await openEditor(page, 'Routine');
  await captureScreenshot(page, 'routine-editor-new');
  await page.getByLabel('Name', { exact: true }).fill(`${LONG_NAME}...`);
  await selectRadio(page, 'On chosen days');
  await clickButton(page, 'Save');
  await captureScreenshot(page, 'routine-editor-invalid');
  await clickButton(page, 'New category');
  await captureScreenshot(page, 'category-new');
});

test('event editor', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await clickButton(page, /^Dentist,/);
  await selectRadio(page, '1 day before');
  await captureScreenshot(page, 'event-editor-reminder-passed');
  await clickButton(page, 'Time');
  await captureScreenshot(page, 'time-picker');
  await clickButton(page, 'Done');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await clickButton(page, 'Close');
  await captureScreenshot(page, 'event-editor-discard');
});

test('routines and events', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await openRoutinesAndEvents(page);
  await clickButton(page, /^Walk, Tue, Thu, Sat$/);
  await page.getByRole('switch', { name: /^Active/ }).click();
  await clickButton(page, 'Save');
  await captureScreenshot(page, 'routines-list-turned-off');
  await selectRadio(page, 'Events');
  await selectRadio(page, 'Past');
  await captureScreenshot(page, 'events-past');
  await selectRadio(page, 'Routines');
  await clickButton(page, /^Categories/);
  await clickButton(page, /^Morning,/);
  await clickButton(page, 'Delete category');
  await captureScreenshot(page, 'category-delete');
});

test('empty lists', async ({ page }) => {
  await openApp(page, { theme: 'khaki' });
  await openRoutinesAndEvents(page);
  await captureScreenshot(page, 'routines-list-empty');
  await clickButton(page, /^Categories/);
  await captureScreenshot(page, 'categories-empty');
  await clickButton(page, 'Back');
  await selectRadio(page, 'Events');
  await captureScreenshot(page, 'events-empty');
  await clickButton(page, 'New event');
  await captureScreenshot(page, 'event-editor-new');
});
