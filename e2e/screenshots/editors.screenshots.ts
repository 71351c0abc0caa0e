import type { Page } from '@playwright/test';

import { clickButton, openEditor, openRoutinesAndEvents } from '../support/editors';
import { captureScreenshot, openApp, test } from '../support/preview';

const LONG_NAME = 'Estiramientos de espalda y cadera antes de desayunar en casa';

async function selectRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('routine editor', async ({ page }) => {
  await openApp(page, { seed: 'demo', theme: 'navy' });
  await openRoutinesAndEvents(page);
  await clickButton(page, /^Strength,/);
  await captureScreenshot(page, 'routine-editor');
  await clickButton(page, 'Choose an icon');
  await captureScreenshot(page, 'routine-editor-icons');
  await selectRadio(page, 'Bicycle');
  await clickButton(page, 'Delete routine');
  await captureScreenshot(page, 'routine-editor-delete');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Close');
  await captureScreenshot(page, 'routine-editor-discard');
});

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
  await captureScreenshot(page, 'event-editor');
  await selectRadio(page, '1 day before');
  await captureScreenshot(page, 'event-editor-reminder-passed');
});

test('routines and events', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await openRoutinesAndEvents(page);
  await clickButton(page, /^Walk, Tue, Thu, Sat$/);
  await page.getByRole('switch', { name: /^Active/ }).click();
  await clickButton(page, 'Save');
  await captureScreenshot(page, 'routines-list');
  await selectRadio(page, 'Events');
  await captureScreenshot(page, 'events-upcoming');
  await selectRadio(page, 'Past');
  await captureScreenshot(page, 'events-past');
  await selectRadio(page, 'Routines');
  await clickButton(page, /^Categories/);
  await captureScreenshot(page, 'categories');
  await clickButton(page, /^Morning,/);
  await captureScreenshot(page, 'category-edit');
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

const VARIANTS = [
  {
    options: { language: 'es' },
    width: 320,
    labels: { list: 'Rutinas y eventos', events: 'Eventos', name: 'Nombre', save: 'Guardar' },
  },
  {
    options: { language: 'ja', appearance: 'dark' },
    width: 390,
    labels: { list: 'ルーティンと予定', events: '予定', name: '名前', save: '保存' },
  },
] as const;

for (const { options, width, labels } of VARIANTS) {
  test(`editors in ${options.language} at ${width} wide`, async ({ page }) => {
    const capture = (name: string) => captureScreenshot(page, `${name}-${options.language}`);
    await page.setViewportSize({ width, height: 844 });
    await openApp(page, { seed: 'demo', ...options });
    await clickButton(page, labels.list);
    await clickButton(page, /^Strength.*18:30$/);
    await page.getByLabel(labels.name, { exact: true }).fill(LONG_NAME);
    await capture('routine-editor');
    await clickButton(page, labels.save);
    await capture('routines-list');
    await selectRadio(page, labels.events);
    await capture('events-upcoming');
    await clickButton(page, /^Mom's birthday/);
    await capture('event-editor');
  });
}
