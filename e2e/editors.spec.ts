import { dragRowOnto } from './support/drag';
import { clickButton, openEditor, openRoutinesAndEvents } from './support/editors';
import { expect, openApp, test } from './support/preview';

test('acceptance check 1: a new routine is on Today under Morning, also after a reload', async ({
  page,
}) => {
  await openApp(page);
  await clickButton(page, 'Create a routine');
  await page.getByLabel('Name', { exact: true }).fill('Stretch');
  await clickButton(page, 'New category');
  await page.getByLabel('Category name').fill('Morning');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('radio', { name: 'Morning' })).toBeChecked();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Save' }).dblclick();

  const row = page.getByRole('button', { name: /^Stretch,.*streak 0$/ });
  await expect(row).toHaveCount(1);
  await page.reload();

  await expect(row).toHaveCount(1);
  await expect(page.getByRole('heading', { name: 'Morning' })).toBeVisible();
});

test('an event with a time and a reminder is on Today after a reload', async ({ page }) => {
  await openApp(page);
  await openEditor(page, 'Event');
  await page.getByLabel('Title').fill('Dentist');
  await page.getByRole('switch', { name: 'All day' }).click();
  await clickButton(page, 'Time');
  await page.getByRole('dialog').getByLabel('Time').fill('15:30');
  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: '1 hour before' }).click();
  await clickButton(page, 'Save');

  const row = page.getByRole('button', { name: 'Dentist, 15:30, 1 hour before' });
  await expect(row).toBeVisible();
  await page.reload();

  await expect(row).toBeVisible();
});

test('a dragged category is first on Today after a reload', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await openRoutinesAndEvents(page);
  await clickButton(page, /^Categories/);
  const rows = page.getByRole('button', { name: /, \d routines?$/ });

  await dragRowOnto(page, rows.last(), rows.first());
  await expect(rows).toHaveText([/Evening/, /Morning/, /Fitness/]);
  await clickButton(page, 'Back');
  await expect(page.getByRole('heading', { name: /^(Morning|Evening)$/ }).first()).toHaveText(
    'Evening',
  );
  await page.reload();

  await expect(page.getByRole('heading', { name: /^(Morning|Evening)$/ })).toHaveText([
    'Evening',
    'Morning',
  ]);
});
