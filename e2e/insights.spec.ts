import { recordFirstDays } from './support/insights';
import { expect, openApp, test } from './support/preview';

test('acceptance check 12: with 3 days of data the suggestion needs 7 days', async ({ page }) => {
  await recordFirstDays(page);
  await expect(page.getByText('A suggestion needs 7 days')).toBeVisible();
  await expect(page.getByText('4 days to go')).toBeVisible();
  await expect(page.getByText('3 of 4 completed · 1 left today')).toBeVisible();
});

test('dragging across the chart selects the bar under the pointer', async ({ page }) => {
  await openApp(page, { seed: 'demo' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: /^Tuesday, March 2:/ }).hover();
  await page.mouse.down();
  for (const name of [/^Saturday, March 6:/, /^Tuesday, March 9:/, /^Wednesday, March 10:/]) {
    await page.getByRole('button', { name }).hover();
  }
  await page.mouse.up();
  await expect(page.getByText('Wed, Mar 10', { exact: true })).toBeVisible();
});
