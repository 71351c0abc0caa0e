import { z } from 'zod';
import { idSchema } from '../sync/fieldSchemas.js';

export const PHOTO_CONTENT_TYPE = 'image/jpeg';

export const photoParamsSchema = z.object({ key: idSchema });
