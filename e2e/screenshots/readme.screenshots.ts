import sharp from 'sharp';

import { selectRadio } from '../support/editors';
import { captureScreenshot, expect, openApp, test } from '../support/preview';

const OUTPUT_PATH = 'docs/images/screens.png';
const MAX_FILE_BYTES = 400_000;
const [WIDTH, HEIGHT, GAP, RADIUS] = [390, 844, 20, 36];

function createRoundedRectangle(attributes: string): Buffer {
  const bounds = `x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="${RADIUS}"`;
  return Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect ${bounds} ${attributes}/></svg>`,
  );
}

/** The outline separates a light screen from a light page, and a dark one from a dark page. */
function roundCorners(screenshot: Buffer): Promise<Buffer> {
  return sharp(screenshot)
    .resize(WIDTH, HEIGHT)
    .composite([
      { input: createRoundedRectangle('fill="#000"'), blend: 'dest-in' },
      { input: createRoundedRectangle('fill="none" stroke="#9A9592" stroke-width="2"') },
    ])
    .toBuffer();
}

test('the README image', async ({ page }) => {
  const images: Buffer[] = [];
  async function addScreenshot(name: string) {
    images.push(await roundCorners(await captureScreenshot(page, `readme/${name}`)));
  }

  await openApp(page, { seed: 'demo' });
  await page.getByText('Halfway there').waitFor();
  await addScreenshot('today');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('heading', { name: 'Thursday, March 18' }).waitFor();
  await addScreenshot('calendar');
  await selectRadio(page, 'Journal');
  await page.getByTestId('photo').first().locator('img').waitFor();
  await addScreenshot('journal');
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByText('Routine trends').waitFor();
  await addScreenshot('insights');
  await openApp(page, { seed: 'demo', theme: 'navy', appearance: 'dark' });
  await page.getByText('Halfway there').waitFor();
  await addScreenshot('today-navy-dark');

  const width = images.length * (WIDTH + GAP) - GAP;
  const { size } = await sharp({
    create: { width, height: HEIGHT, channels: 4, background: '#0000' },
  })
    .composite(images.map((input, index) => ({ input, left: index * (WIDTH + GAP), top: 0 })))
    .png({ palette: true, effort: 10 })
    .toFile(OUTPUT_PATH);
  expect(size).toBeLessThan(MAX_FILE_BYTES);
});
