import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { pickLibraryPhoto } from './support/photos';
import { expect, openApp, test } from './support/preview';

test('a large, noisy image becomes a JPEG within 1600 pixels and 500 KB', async ({ page }) => {
  const size = { width: 2400, height: 1800, channels: 3 } as const;
  const noise = await sharp(randomBytes(2400 * 1800 * 3), { raw: size })
    .jpeg()
    .toBuffer();
  await openApp(page, { seed: 'demo' });
  await page.getByRole('checkbox', { name: 'Walk' }).click();

  await pickLibraryPhoto(page, noise);

  const previewUri = await page.getByRole('dialog').locator('img').getAttribute('src');
  const bytes = await page.evaluate(
    async (uri) => [...new Uint8Array(await (await fetch(uri)).arrayBuffer())],
    previewUri ?? '',
  );
  const { format, width } = await sharp(Buffer.from(bytes)).metadata();
  expect(format).toBe('jpeg');
  expect(width).toBeLessThanOrEqual(1600);
  expect(bytes.length).toBeLessThanOrEqual(500_000);
});
