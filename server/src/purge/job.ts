import { calculateNextServerUpdatedAtMs, lockAccount, updateAccount } from '../account/queries.js';
import { deleteExpiredRefreshTokens } from '../auth/queries.js';
import { runTransaction, type QueryExecutor } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { DAY_MS } from '../time.js';
import {
  deleteUnreferencedPhotos,
  disableNestedLoops,
  listUserIdsToPurge,
  replaceRowsWithMarkers,
} from './queries.js';

export const RETENTION_MS = 30 * DAY_MS;

export type PurgeDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger'>;

interface PurgeOptions {
  retentionMs?: number;
  /** Stops the job before the next account. */
  signal?: AbortSignal;
}

interface PurgeSummary {
  rowCount: number;
  photoCount: number;
  failedAccountCount: number;
}

async function purgeAccount(
  transaction: QueryExecutor,
  userId: string,
  cutoffMs: number,
  nowMs: number,
) {
  const account = await lockAccount(transaction, userId);
  if (!account) return { rowCount: 0, photoCount: 0 };
  await disableNestedLoops(transaction);

  const serverUpdatedAtMs = calculateNextServerUpdatedAtMs(account, nowMs);
  // Purging one generation makes its children purgeable: routines, then occurrences, then records.
  const generations = [];
  do {
    generations.push(
      await replaceRowsWithMarkers(transaction, userId, cutoffMs, serverUpdatedAtMs),
    );
  } while (generations.at(-1)?.length);
  const rows = generations.flat();

  const photoKeys = rows.flatMap(({ photoKey }) => photoKey ?? []);
  const photos = await deleteUnreferencedPhotos(transaction, userId, cutoffMs, photoKeys);

  await updateAccount(transaction, userId, {
    serverUpdatedAtMs: rows.length > 0 ? serverUpdatedAtMs : account.serverUpdatedAtMs,
    rowBytes: rows.reduce((bytes, row) => bytes - row.contentBytes, account.rowBytes),
    photoBytes: photos.reduce((bytes, photo) => bytes - photo.byteLength, account.photoBytes),
  });
  return { rowCount: rows.length, photoCount: photos.length };
}

/**
 * Erases expired tombstones, photos and refresh tokens. Replicas may run it concurrently: each
 * account is purged under its row lock, and a second run finds nothing to do.
 */
export async function purgeExpiredData(
  { database, clock, logger }: PurgeDependencies,
  { retentionMs = RETENTION_MS, signal }: PurgeOptions = {},
): Promise<PurgeSummary> {
  const cutoffMs = clock.now() - retentionMs;
  const summary = { rowCount: 0, photoCount: 0, failedAccountCount: 0 };

  for (const userId of await listUserIdsToPurge(database, cutoffMs)) {
    if (signal?.aborted) return summary;
    try {
      const { rowCount, photoCount } = await runTransaction(database, (transaction) =>
        purgeAccount(transaction, userId, cutoffMs, clock.now()),
      );
      summary.rowCount += rowCount;
      summary.photoCount += photoCount;
    } catch (error) {
      summary.failedAccountCount += 1;
      logger.error({ err: error, userId }, 'account purge failed');
    }
  }
  await deleteExpiredRefreshTokens(database, clock.now());
  return summary;
}
