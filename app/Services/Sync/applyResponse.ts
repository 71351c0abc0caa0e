import type { Transaction } from '@Database/database';
import { getStoredRowsById, upsertStoredRows } from '@Database/storedRows';
import { eraseSyncedRows, markRowFailed, markRowsSynced } from '@Database/syncQueueRepository';
import { groupBy } from '@Domain/arrays';
import type { ApiSchemas } from '@Types/account';
import { type Collection, COLLECTIONS, type EntityByCollection } from '@Types/entities';

import type { QueuedRow } from './pushBatch';
import { reconcileMakeups } from './reconcileMakeups';

/**
 * A restored row has its backup's `updatedAt`, so it loses to the tombstone that it is meant to undo.
 * It is stamped just after that tombstone and stays queued. A later `updatedAt` of its own is not
 * kept: that one may be in the future, where the server clamps it to a time before the tombstone.
 */
async function restampRestoredRows<C extends Collection>(
  transaction: Transaction,
  collection: C,
  pulledRows: readonly EntityByCollection[C][],
): Promise<void> {
  const tombstones = pulledRows.filter(({ deleted }) => deleted);
  if (tombstones.length === 0) return;
  const ids = tombstones.map(({ id }) => id);
  const localRows = await getStoredRowsById(transaction, collection, ids);
  const rows = tombstones.flatMap(({ id, updatedAt }) => {
    const local = localRows.get(id);
    if (!local?.dirty || !local.isRestore || local.deleted) return [];
    const updatedAtMs = Date.parse(updatedAt) + 1;
    return {
      ...local,
      updatedAt: new Date(updatedAtMs).toISOString(),
      revision: local.revision + 1,
    };
  });
  await upsertStoredRows(transaction, collection, rows);
}

/** A row that was edited while the request was in flight stays queued. */
async function acknowledgePush(
  transaction: Transaction,
  batch: readonly QueuedRow[],
  rejectedRows: readonly ApiSchemas['RejectedRow'][],
): Promise<void> {
  for (const [collection, queuedRows] of groupBy(batch, (queued) => queued.collection)) {
    const ids = queuedRows.map(({ row }) => row.id);
    const currentRows = await getStoredRowsById(transaction, collection, ids);
    const acceptedIds: string[] = [];
    for (const { row } of queuedRows) {
      const current = currentRows.get(row.id);
      if (current?.revision !== row.revision || current.updatedAt !== row.updatedAt) continue;
      const rejection = rejectedRows.find(
        (rejected) => rejected.collection === collection && rejected.id === row.id,
      );
      if (rejection) {
        await markRowFailed(transaction, collection, row.id, rejection.code);
      } else {
        acceptedIds.push(row.id);
      }
    }
    await markRowsSynced(transaction, collection, acceptedIds);
  }
}

/** A pulled row replaces the local one unless that is dirty and newer. */
async function applyPulledRows<C extends Collection>(
  transaction: Transaction,
  collection: C,
  pulledRows: readonly EntityByCollection[C][],
): Promise<void> {
  if (pulledRows.length === 0) return;
  const ids = pulledRows.map(({ id }) => id);
  const localRows = await getStoredRowsById(transaction, collection, ids);
  const rows = pulledRows.flatMap((pulled) => {
    const local = localRows.get(pulled.id);
    if (local?.dirty && local.updatedAt > pulled.updatedAt) return [];
    const revision = local?.revision ?? 0;
    return { ...pulled, revision, dirty: false, isRestore: false, failureCode: null };
  });
  await upsertStoredRows(transaction, collection, rows);
}

/**
 * The acknowledgement precedes the pulled rows. It makes the pushed rows clean, so that the
 * server's version replaces one that lost a conflict, was clamped or is purged.
 */
export async function applyResponse(
  transaction: Transaction,
  batch: readonly QueuedRow[],
  { changes, rejectedRows, purgedRows }: ApiSchemas['SyncResponse'],
): Promise<void> {
  for (const collection of COLLECTIONS) {
    await restampRestoredRows(transaction, collection, changes[collection]);
  }
  await acknowledgePush(transaction, batch, rejectedRows);
  for (const collection of COLLECTIONS) {
    await applyPulledRows(transaction, collection, changes[collection]);
  }
  for (const [collection, rows] of groupBy(purgedRows, (row) => row.collection)) {
    const ids = rows.map(({ id }) => id);
    await eraseSyncedRows(transaction, collection, ids);
  }
  await reconcileMakeups(transaction, changes);
}
