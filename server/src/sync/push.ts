import {
  calculateNextServerUpdatedAtMs,
  findAccount,
  lockAccount,
  requireAccount,
  updateAccount,
  type Account,
} from '../account/queries.js';
import { checkStorageLimit } from '../account/storageLimit.js';
import { runTransaction } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { releasePhotos } from '../photos/queries.js';
import { listMergeInputIds, mergeRows, type MergeResult } from './merge.js';
import { buildUpsertStatement, findRowsByIds } from './queries.js';
import type { StoredRow } from './storedRow.js';
import type { PushedRow } from './validateChanges.js';

interface PushResult {
  /** The account's `serverUpdatedAtMs` before the push. */
  previousCursorMs: number;
  /** The account's `serverUpdatedAtMs` after the push. */
  cursorMs: number;
  corrections: StoredRow[];
}

function createUnchangedResult(account: Account, corrections: StoredRow[]): PushResult {
  const cursorMs = account.serverUpdatedAtMs;
  return { previousCursorMs: cursorMs, cursorMs, corrections };
}

function sumAddedBytes(writes: MergeResult['writes']): number {
  return writes.reduce(
    (total, { row, previousRow }) => total + row.contentBytes - (previousRow?.contentBytes ?? 0),
    0,
  );
}

function listReleasedPhotoKeys(writes: MergeResult['writes']): string[] {
  return writes.flatMap(({ row, previousRow }) =>
    previousRow?.photoKey && previousRow.photoKey !== row.photoKey ? [previousRow.photoKey] : [],
  );
}

/** Merges `pushedRows` in one transaction, under the account's row lock. */
export async function pushRows(
  { config, database, clock }: Dependencies,
  userId: string,
  pushedRows: PushedRow[],
  sinceMs: number,
): Promise<PushResult> {
  if (pushedRows.length === 0) {
    return createUnchangedResult(requireAccount(await findAccount(database, userId)), []);
  }

  return runTransaction(database, async (transaction) => {
    const account = requireAccount(await lockAccount(transaction, userId));
    const storedRows = await findRowsByIds(transaction, userId, listMergeInputIds(pushedRows));
    const nowMs = clock.now();
    const { writes, corrections } = mergeRows(pushedRows, storedRows, sinceMs, nowMs);
    if (writes.length === 0) return createUnchangedResult(account, corrections);

    const addedBytes = sumAddedBytes(writes);
    checkStorageLimit(account.rowBytes, addedBytes, config.limits.maxRowStorageBytes);

    const serverUpdatedAtMs = calculateNextServerUpdatedAtMs(account, nowMs);
    const rows = writes.map(({ row }) => row);
    await transaction.execute(buildUpsertStatement(userId, rows, serverUpdatedAtMs));
    await releasePhotos(transaction, userId, listReleasedPhotoKeys(writes), nowMs);
    await updateAccount(transaction, userId, {
      serverUpdatedAtMs,
      rowBytes: account.rowBytes + addedBytes,
    });
    return {
      previousCursorMs: account.serverUpdatedAtMs,
      cursorMs: serverUpdatedAtMs,
      corrections,
    };
  });
}
