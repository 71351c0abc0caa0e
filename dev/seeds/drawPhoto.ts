import { encode } from 'jpeg-js';

import { getCyclicItem } from './random';

type Rgb = readonly [number, number, number];

const WIDTH = 800;
const HEIGHT = 600;
const JPEG_QUALITY = 0.85;
const SUN_RADIUS = 46;
const SUN_COLOR: Rgb = [255, 244, 214];
const RIDGE_COUNT = 4;

const PALETTES: { zenith: Rgb; horizon: Rgb; ground: Rgb }[] = [
  { zenith: [150, 96, 128], horizon: [250, 184, 124], ground: [44, 48, 66] },
  { zenith: [84, 146, 206], horizon: [208, 230, 240], ground: [34, 72, 78] },
  { zenith: [140, 178, 150], horizon: [240, 232, 170], ground: [40, 70, 48] },
  { zenith: [52, 56, 112], horizon: [232, 140, 132], ground: [26, 26, 52] },
  { zenith: [160, 174, 190], horizon: [236, 226, 214], ground: [62, 78, 88] },
];

/** `ratio` is clamped to 0 to 1. */
function mixColors(from: Rgb, to: Rgb, ratio: number): Rgb {
  const weight = Math.min(1, Math.max(0, ratio));
  const mixChannel = (index: 0 | 1 | 2) => from[index] + (to[index] - from[index]) * weight;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

function getRidgeY(x: number, ridgeIndex: number, variant: number): number {
  const phase = variant * 1.7 + ridgeIndex * 2.3;
  const wave = Math.sin(x / 170 + phase) * 30 + Math.sin(x / 61 + phase * 3) * 9;
  return HEIGHT * (0.56 + ridgeIndex * 0.1) + wave;
}

function drawLandscape(variant: number): Uint8ClampedArray<ArrayBuffer> {
  const { zenith, horizon, ground } = getCyclicItem(PALETTES, variant);
  const sun = { x: WIDTH * (0.66 - ((variant * 0.13) % 0.36)), y: HEIGHT * 0.4 };
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 4).fill(255);
  for (let x = 0; x < WIDTH; x += 1) {
    const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => ({
      y: getRidgeY(x, index, variant),
      color: mixColors(horizon, ground, 0.4 + index * 0.2),
    }));
    for (let y = 0; y < HEIGHT; y += 1) {
      const sunDistance = Math.hypot(x - sun.x, y - sun.y) - SUN_RADIUS;
      const sunlight = Math.max(1 - sunDistance, 0.45 - sunDistance / 400);
      let color = mixColors(mixColors(zenith, horizon, y / (HEIGHT * 0.6)), SUN_COLOR, sunlight);
      for (const ridge of ridges) {
        if (y > ridge.y) color = mixColors(color, ridge.color, y - ridge.y);
      }
      pixels.set(color, (y * WIDTH + x) * 4);
    }
  }
  return pixels;
}

/** A JPEG of hills under a sun. Each `variant` has another palette and skyline. */
export async function drawPhoto(variant: number): Promise<Uint8Array> {
  const data = drawLandscape(variant);
  // jpeg-js needs Node's Buffer, so a browser uses its own encoder.
  if (typeof OffscreenCanvas === 'undefined') {
    return new Uint8Array(encode({ data, width: WIDTH, height: HEIGHT }, JPEG_QUALITY * 100).data);
  }
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  canvas.getContext('2d')?.putImageData(new ImageData(data, WIDTH, HEIGHT), 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}
