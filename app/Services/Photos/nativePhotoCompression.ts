import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@Constants/limits';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { CapturedPhoto } from './photoServices';

/** The cache files that the picker and the encoder create. Neither library deletes its own. */
export interface TemporaryFiles {
  read(uri: string): Promise<Uint8Array>;
  remove(uri: string): void;
}

/** Tried in order. Only noise-like images need the smaller sizes to fit `MAX_PHOTO_BYTES`. */
const ENCODINGS = [
  { maxEdge: MAX_PHOTO_EDGE_PIXELS, quality: 0.8 },
  { maxEdge: MAX_PHOTO_EDGE_PIXELS, quality: 0.6 },
  { maxEdge: MAX_PHOTO_EDGE_PIXELS, quality: 0.4 },
  { maxEdge: 1200, quality: 0.4 },
  { maxEdge: 640, quality: 0.4 },
];

async function renderImage(
  uri: string,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Re-encodes the image as a JPEG, which drops its location data. It never upscales. */
export async function compressPhoto(uri: string, files: TemporaryFiles): Promise<CapturedPhoto> {
  // The picker's dimensions can be 0 or ignore the EXIF orientation; the decoded image's are exact.
  const original = await renderImage(uri);
  const { width, height } = original;
  original.release();

  for (const { maxEdge, quality } of ENCODINGS) {
    const size = width >= height ? { width: maxEdge } : { height: maxEdge };
    const image = await renderImage(uri, Math.max(width, height) > maxEdge ? size : undefined);
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    image.release();
    const bytes = await files.read(saved.uri);
    if (bytes.length <= MAX_PHOTO_BYTES) return { uri: saved.uri, bytes };
    files.remove(saved.uri);
  }
  throw new Error(
    `Image of ${width}x${height} pixels exceeds ${MAX_PHOTO_BYTES} bytes at every quality`,
  );
}
