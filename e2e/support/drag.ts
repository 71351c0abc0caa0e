import type { Locator, Page } from '@playwright/test';

/** Longer than the list's long-press delay. */
const LONG_PRESS_MS = 700;

/** Long-presses `source`, and drops it on the upper half of `target`. */
export async function dragRowOnto(page: Page, source: Locator, target: Locator): Promise<void> {
  const targetBox = await target.boundingBox();
  if (!targetBox) throw new Error('target has no bounding box');
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  const [x, y] = [targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2];
  await page.mouse.move(x, y - 15, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}
