import type { Page } from '@playwright/test';

import { dragRowOnto } from './support/drag';
import { clickButton } from './support/editors';
import { expect, openApp, test } from './support/preview';
import { addRoutine, completeRoutine, getCheckbox, getRoutineButton } from './support/today';

function openOnMarch(page: Page, day: number) {
  return openApp(page, { now: `2027-03-${String(day).padStart(2, '0')}T08:00:00Z` });
}

async function expectRowOrder(page: Page, names: string[]) {
  const rows = page.getByRole('button', { name: /streak \d+$/ });
  await expect(rows).toHaveText(names.map((name) => new RegExp(name)));
}

test('acceptance check 3: a Monday and Wednesday routine is not listed on Tuesday', async ({
  page,
}) => {
  await openOnMarch(page, 2);
  await addRoutine(page, 'Swim', ['Monday', 'Wednesday']);

  await expect(page.getByText('Nothing due today')).toBeVisible();
  await expect(getCheckbox(page, 'Swim')).toBeHidden();

  await openOnMarch(page, 3);
  await expect(getCheckbox(page, 'Swim')).toBeVisible();
});

test('acceptance check 4: B dragged above A stays there after a reload', async ({ page }) => {
  await openApp(page);
  await addRoutine(page, 'Alpha');
  await addRoutine(page, 'Bravo');
  await expectRowOrder(page, ['Alpha', 'Bravo']);

  await dragRowOnto(page, getRoutineButton(page, 'Bravo'), getRoutineButton(page, 'Alpha'));
  // The progress card follows the stored order, and the rows follow the drop at once.
  await expect(page.getByText('Next: Bravo')).toBeVisible();
  await page.reload();

  await expectRowOrder(page, ['Bravo', 'Alpha']);
});

test('a routine dragged into another category stays there after a reload', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  const source = getRoutineButton(page, 'Read 20 pages');

  await dragRowOnto(page, source, getRoutineButton(page, 'Glass of water'));
  await expect(page.getByText('2 of 3')).toBeVisible();
  await page.reload();

  await expectRowOrder(page, ['Stretch', 'Read 20 pages', 'Glass of water', 'Walk']);
});

test('acceptance check 5: a day moved to tomorrow is a makeup and is not asked again', async ({
  page,
}) => {
  await openOnMarch(page, 9);
  await addRoutine(page, 'Stretch');
  await openOnMarch(page, 10);
  await expect(page.getByText('How did Stretch go?')).toBeVisible();

  await clickButton(page, 'Missed it');
  await clickButton(page, /^Move once/);
  await clickButton(page, 'Tomorrow');
  await expect(page.getByText('Makeup added for Thu, Mar 11')).toBeVisible();
  await page.reload();

  await expect(page.getByText('A fresh start')).toBeVisible();
  await expect(page.getByText('How did Stretch go?')).toBeHidden();
  await openOnMarch(page, 11);
  await expect(getCheckbox(page, 'Stretch, makeup for Tue, Mar 9')).toBeVisible();
});

test('acceptance check 6: resting yesterday keeps a 3-day streak, and today makes it 4', async ({
  page,
}) => {
  for (const day of [1, 2, 3]) {
    await openOnMarch(page, day);
    if (day === 1) await addRoutine(page, 'Stretch');
    await completeRoutine(page, 'Stretch');
  }
  await openOnMarch(page, 5);
  await expect(page.getByText('Did it or Rested keeps your 3-day streak.')).toBeVisible();

  await clickButton(page, 'Rested');
  await expect(page.getByText('A fresh start')).toBeVisible();
  await completeRoutine(page, 'Stretch');

  await expect(getRoutineButton(page, 'Stretch')).toHaveAccessibleName(/streak 4$/);
});

test('a double click on a checkbox completes the routine and opens the note sheet', async ({
  page,
}) => {
  await openApp(page, { seed: 'demo' });

  await getCheckbox(page, 'Walk').dblclick();
  await clickButton(page, 'Skip');

  await expect(getCheckbox(page, 'Walk')).toBeChecked();
});
