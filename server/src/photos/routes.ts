import express, { Router } from 'express';
import { findAccount, lockAccount, requireAccount, updateAccount } from '../account/queries.js';
import { checkStorageLimit } from '../account/storageLimit.js';
import { getUserId } from '../auth/authenticate.js';
import { runTransaction } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import { parseBody, parseInput } from '../http/validation.js';
import { MAX_PHOTO_BYTES } from '../limits.js';
import { findPhoto, getPhotoByteLength, upsertPhoto } from './queries.js';
import {
  hasJpegSignature,
  PHOTO_CONTENT_TYPE,
  photoBodySchema,
  photoParamsSchema,
} from './schemas.js';

export function createPhotoRouter({ config, database, clock }: Dependencies): Router {
  const parseJpeg = express.raw({ type: PHOTO_CONTENT_TYPE, limit: MAX_PHOTO_BYTES });
  const router = Router();

  router.put('/:key', parseJpeg, async (request, response) => {
    const userId = getUserId(response);
    const { key } = parseInput(photoParamsSchema, request.params);
    const data = parseBody(photoBodySchema, request, PHOTO_CONTENT_TYPE);
    if (!hasJpegSignature(data)) {
      throw new ProblemError('unsupported_media_type', 'The body is not a JPEG image');
    }

    await runTransaction(database, async (transaction) => {
      const account = requireAccount(await lockAccount(transaction, userId));
      const addedBytes = data.length - (await getPhotoByteLength(transaction, userId, key));
      checkStorageLimit(account.photoBytes, addedBytes, config.limits.maxPhotoStorageBytes);
      await upsertPhoto(transaction, {
        userId,
        key,
        data,
        lastReferencedAt: new Date(clock.now()),
      });
      await updateAccount(transaction, userId, { photoBytes: account.photoBytes + addedBytes });
    });
    response.status(204).end();
  });

  router.get('/:key', async (request, response) => {
    const { key } = parseInput(photoParamsSchema, request.params);
    const account = requireAccount(await findAccount(database, getUserId(response)));
    const data = await findPhoto(database, account.id, key);
    if (!data) throw new ProblemError('not_found', `No photo has the key ${key}`);
    response.type(PHOTO_CONTENT_TYPE).send(data);
  });

  return router;
}
