import type { Page } from '@playwright/test';
import sharp from 'sharp';

const SUNSET_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 4 3">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#F0B27A"/><stop offset="1" stop-color="#6E4468"/></linearGradient>
    <rect width="4" height="3" fill="url(#sky)"/>
    <circle cx="2.8" cy="1.3" r="0.3" fill="#FFF3D6"/>
    <path d="M0 2.5 4 1.7V3H0Z" fill="#323F48"/>
  </svg>`;

/** Taps Library in the open note sheet and picks `image`, by default a 2400 x 1800 PNG. */
export async function pickLibraryPhoto(page: Page, image?: Buffer): Promise<void> {
  const buffer = image ?? (await sharp(Buffer.from(SUNSET_SVG)).png().toBuffer());
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await chooserPromise).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}
