import { z } from 'zod';
import { idSchema } from '../sync/fieldSchemas.js';

export const PHOTO_CONTENT_TYPE = 'image/jpeg';

export const photoParamsSchema = z.object({ key: idSchema });

export const photoBodySchema = z.instanceof(Buffer);

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function hasJpegSignature(data: Buffer): boolean {
  return data.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}
