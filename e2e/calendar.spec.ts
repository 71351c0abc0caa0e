import type { Page } from '@playwright/test';

import { pickLibraryPhoto } from './support/photos';
import { expect, openApp, test } from './support/preview';

type Position = [x: number, y: number];

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openCalendar(page: Page, options?: Record<string, string>) {
  await openApp(page, options);
  await page.getByRole('tab', { name: 'Calendar' }).click();
}

async function dragPointer(page: Page, [startX, startY]: Position, [endX, endY]: Position) {
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 12 });
  await page.mouse.up();
}

async function pinchOut(page: Page, [x, y]: Position) {
  const session = await page.context().newCDPSession(page);
  for (let radius = 40; radius <= 160; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: x + offset, y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 2: a completion shows its note, its photo and a full ring', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Create a routine').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Stretch');
  await getButton(page, 'Save').click();

  await page.getByRole('checkbox', { name: 'Stretch' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('10 min');
  await pickLibraryPhoto(page);
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await expect(page.getByRole('radio', { name: /March 18, 1 of 1 done/ })).toBeChecked();
  await expect(getButton(page, 'Stretch, Done, 10 min')).toBeVisible();
  const thumbnail = getButton(page, /^Photo for Stretch/).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 1600);
});

test('a swipe, the picker and the Today button change the month', async ({ page }) => {
  await openCalendar(page);
  await page.getByRole('radio', { name: /March 18/ }).hover();

  await dragPointer(page, [330, 300], [90, 300]);
  await getButton(page, 'April 2027').click();
  await getButton(page, 'Previous year').click();
  await page.getByRole('radio', { name: 'December 2026' }).click();
  await expect(page.getByRole('heading', { name: 'Tuesday, December 1, 2026' })).toBeVisible();

  await getButton(page, 'Back to today').click();
  await expect(page.getByRole('radio', { name: /March 18/ })).toBeChecked();
});

test('an event added from a selected day gets its dot', async ({ page }) => {
  await openCalendar(page);

  await page.getByRole('radio', { name: /March 25/ }).click();
  await getButton(page, 'Add event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', { name: 'Thursday, March 25, 1 event' })).toBeChecked();
  await expect(getButton(page, /^Dentist/)).toBeVisible();
});

test('the journal pages to its oldest entry, and a search ignores case and accents', async ({
  page,
}) => {
  await openCalendar(page, { seed: 'demo' });
  await page.getByRole('radio', { name: 'Journal' }).click();
  const list = page.getByLabel('Notes and photos');
  const oldestHeading = list.getByRole('heading', { name: /December/ });
  await list.hover();
  await expect(oldestHeading).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    expect(await oldestHeading.count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 40_000 });

  await getButton(page, 'Search notes').click();
  await page.getByRole('searchbox').pressSequentially('CAFE');
  await expect(list.getByRole('button')).toHaveText([/café/]);
});

test('the photo viewer zooms, pans and closes with a swipe', async ({ page }) => {
  await openCalendar(page, { seed: 'demo' });
  await getButton(page, /^Photo for Stretch/).click();
  const viewer = page.getByRole('dialog', { name: 'Photo' });
  const getBounds = () => viewer.getByRole('img').first().boundingBox();
  await expect.poll(getBounds).toMatchObject({ x: 0, width: 390 });

  await page.mouse.dblclick(195, 420, { delay: 30 });
  await expect.poll(getBounds).toMatchObject({ width: 975 });
  await dragPointer(page, [20, 300], [380, 600]);
  await expect.poll(getBounds).toMatchObject({ x: 0, width: 975 });

  await page.mouse.dblclick(195, 420, { delay: 30 });
  await expect.poll(getBounds).toMatchObject({ x: 0, width: 390 });
  await pinchOut(page, [195, 420]);
  await expect.poll(async () => (await getBounds())?.width).toBeGreaterThan(600);

  await page.mouse.dblclick(195, 420, { delay: 30 });
  await expect.poll(getBounds).toMatchObject({ x: 0, width: 390 });
  await dragPointer(page, [195, 350], [195, 650]);
  await expect(viewer).toBeHidden();
});
