import express, { Router } from 'express';
import { getUserId } from '../auth/authenticate.js';
import type { Dependencies } from '../dependencies.js';
import { parseBody } from '../http/validation.js';
import { MAX_SYNC_BODY_BYTES } from '../limits.js';
import { pullPage } from './pull.js';
import { pushRows } from './push.js';
import { syncEnvelopeSchema } from './schemas.js';
import { serializeResponse } from './serializeResponse.js';
import { validateChanges } from './validateChanges.js';
import { addCorrections } from './outgoingRow.js';

export function createSyncRouter(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  const parseJson = express.json({ limit: MAX_SYNC_BODY_BYTES });

  return Router().post('/', parseJson, async (request, response) => {
    const userId = getUserId(response);
    const { since, changes } = parseBody(syncEnvelopeSchema, request);
    const { pushedRows, rejectedRows } = validateChanges(changes);

    const sinceMs = since === null ? 0 : Date.parse(since);
    const push = await pushRows(dependencies, userId, pushedRows, sinceMs);
    // The range ends before the push, so the client does not download its own rows.
    const page = await pullPage(database, {
      userId,
      afterMs: sinceMs,
      throughMs: push.previousCursorMs,
    });

    const fields = {
      serverTime: new Date(page.hasMore ? page.endMs : push.cursorMs).toISOString(),
      serverClockTime: new Date(clock.now()).toISOString(),
      hasMore: page.hasMore,
      rejectedRows,
    };
    const rows = addCorrections(page.rows, push.corrections);
    response.type('json').send(serializeResponse(fields, rows));
  });
}
