import type { Transaction } from '@Database/database';
import { getSettings, saveSettings } from '@Database/settingsRepository';
import type { ApiSchemas } from '@Types/account';
import { COLLECTIONS } from '@Types/entities';

import { ApiError } from '../Api/apiError';
import type { Session } from '../Auth/session';
import type { Clock } from '../Device/deviceServices';
import { applyResponse } from './applyResponse';
import { type QueuedRow, selectPushBatch, toChanges } from './pushBatch';

/** A longer round trip means that the app was suspended or the device clock was changed. */
const MAX_CLOCK_SAMPLE_DURATION_MS = 30_000;

export interface SyncProgress {
  sentRowCount: number;
  receivedRowCount: number;
}

type SyncRequestSender = (
  request: ApiSchemas['SyncRequest'],
) => Promise<ApiSchemas['SyncResponse']>;

/** One request's rows with its response. */
interface Exchange {
  batch: readonly QueuedRow[];
  response: ApiSchemas['SyncResponse'];
  /** Null when the round trip gave no reliable measurement. */
  clockOffsetMs: number | null;
}

export async function exchangeRows(
  clock: Clock,
  sendRequest: SyncRequestSender,
  since: string | null,
  batch: readonly QueuedRow[] = [],
): Promise<Exchange> {
  const sentAtMs = clock.getNow().getTime();
  const response = await sendRequest({ since, changes: toChanges(batch) });
  const receivedAtMs = clock.getNow().getTime();
  const isReliable = Math.abs(receivedAtMs - sentAtMs) <= MAX_CLOCK_SAMPLE_DURATION_MS;
  const clockOffsetMs = isReliable ? Date.parse(response.serverClockTime) - receivedAtMs : null;
  return { batch, response, clockOffsetMs };
}

/** Commits the rows and the cursor together. */
export async function saveExchange(
  transaction: Transaction,
  { batch, response, clockOffsetMs }: Exchange,
): Promise<void> {
  await saveSettings(transaction, {
    syncCursor: response.serverTime,
    ...(clockOffsetMs !== null && { clockOffsetMs }),
  });
  await applyResponse(transaction, batch, response);
}

/** Excludes the server's corrections of the pushed rows. */
function countPulledRows({ batch, response }: Exchange): number {
  const pushedIds = new Set(batch.map(({ row }) => row.id));
  const ids = COLLECTIONS.flatMap((collection) => response.changes[collection].map(({ id }) => id));
  return ids.filter((id) => !pushedIds.has(id)).length;
}

/** Pushes and pulls until the queue is empty and the last page is applied. */
export async function syncRows(
  session: Session,
  clock: Clock,
  onProgress: (progress: SyncProgress) => void,
): Promise<void> {
  const sendRequest: SyncRequestSender = (request) =>
    session.request((api, authorization) => api.sync(authorization, request));
  const progress = { sentRowCount: 0, receivedRowCount: 0 };
  let since = (await session.write(getSettings)).syncCursor;
  let batch = await session.write(selectPushBatch);
  let hasMore = true;

  while (hasMore || batch.length > 0) {
    const exchange = await exchangeRows(clock, sendRequest, since, batch).catch(
      async (error: unknown) => {
        // A full account refuses the push, but its other devices' changes must still arrive.
        if (error instanceof ApiError && error.code === 'storage_limit_exceeded') {
          await pullRows(session, clock, sendRequest, since);
        }
        throw error;
      },
    );
    ({ hasMore, serverTime: since } = exchange.response);
    progress.sentRowCount += batch.length;
    progress.receivedRowCount += countPulledRows(exchange);
    batch = await session.write(async (transaction) => {
      await saveExchange(transaction, exchange);
      // Rows pushed between pages would come back on a later page.
      if (exchange.response.hasMore) return [];
      const nextBatch = await selectPushBatch(transaction);
      if (nextBatch.length === 0) {
        await saveSettings(transaction, { lastSyncAt: transaction.now.toISOString() });
      }
      return nextBatch;
    });
    onProgress({ ...progress });
  }
}

async function pullRows(
  session: Session,
  clock: Clock,
  sendRequest: SyncRequestSender,
  since: string | null,
): Promise<void> {
  const exchange = await exchangeRows(clock, sendRequest, since);
  await session.write((transaction) => saveExchange(transaction, exchange));
  const { hasMore, serverTime } = exchange.response;
  if (hasMore) await pullRows(session, clock, sendRequest, serverTime);
}
