// Renders every icon in assets/icons from assets/mark.svg and the theme tokens.
import { mkdir, readFile } from 'node:fs/promises';

import tokens from '@Constants/tokens.json';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets/icons';
const WHITE = '#FFFFFF';
/** The splash screen appears before the theme is known, so its mark is neutral. */
const SPLASH_COLOR = '#8A8587';
/** Keeps the mark inside the safe zone of an Android adaptive icon. */
const ADAPTIVE_SCALE = 0.46;
/** Android launcher shortcuts: repeat arrows and a calendar. */
const SHORTCUT_PATHS = {
  'shortcut-routine':
    'M37 49v-1a6 6 0 0 1 6-6h20m-5-5 5 5-5 5M63 51v1a6 6 0 0 1-6 6H37m5 5-5-5 5-5',
  'shortcut-event': 'M37 40h26v23H37ZM37 47h26M44 36v4M56 36v4',
};
const SHORTCUT_STROKE = `fill="none" stroke="${WHITE}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"`;

function createMarkLayer(markSvg: string, scale: number, color: string): string {
  const size = scale * 100;
  const offset = (100 - size) / 2;
  return markSvg.replace(
    '<svg',
    `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" color="${color}"`,
  );
}

function createGradientLayer({
  heroStart,
  heroEnd,
}: {
  heroStart: string;
  heroEnd: string;
}): string {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${heroStart}"/><stop offset="1" stop-color="${heroEnd}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>`;
}

async function writePng(name: string, size: number, ...layers: string[]): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${layers.join('')}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function generateIcons(): Promise<void> {
  const markSvg = await readFile('assets/mark.svg', 'utf8');
  const iconMark = createMarkLayer(markSvg, 0.72, WHITE);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const [themeName, { light }] of Object.entries(tokens.themes)) {
    const gradient = createGradientLayer(light);
    await writePng(themeName, 1024, gradient, iconMark);
    await writePng(`${themeName}-preview`, 264, gradient, iconMark);
    await writePng(`${themeName}-background`, 432, gradient);
  }
  // Android tints the same image for its monochrome icon.
  await writePng('foreground', 1024, createMarkLayer(markSvg, ADAPTIVE_SCALE, WHITE));
  for (const [name, pathData] of Object.entries(SHORTCUT_PATHS)) {
    await writePng(name, 432, `<path d="${pathData}" ${SHORTCUT_STROKE}/>`);
  }
  await writePng('notification', 96, createMarkLayer(markSvg, 1, WHITE));
  await writePng('splash', 512, createMarkLayer(markSvg, 1, SPLASH_COLOR));
}

void generateIcons();
