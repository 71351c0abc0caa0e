import { expect, openApp, test } from './support/preview';

test('acceptance check 9: Navy changes the colors and the app icon', async ({ page }) => {
  await openApp(page);
  const createButton = page.getByRole('button', { name: 'Add', exact: true });
  await expect(createButton).toHaveCSS('background-color', 'rgb(142, 31, 61)');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Navy' }).click();

  await expect(createButton).toHaveCSS('background-color', 'rgb(34, 64, 127)');
  await expect(page.locator('body')).toHaveAttribute('data-app-icon', 'navy');
});

test('acceptance check 10: the tabs and the quote appear in Japanese', async ({ page }) => {
  await openApp(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('tab')).toContainText(['今日', 'カレンダー', '分析', '設定']);

  await openApp(page, { now: '2027-03-19T08:00:00Z', quote: 'show' });
  await expect(page.getByRole('dialog', { name: '今日のことば' })).toContainText(/[ぁ-ん]。/);
});
