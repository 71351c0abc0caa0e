import type { Collection } from '@Types/entities';
import { and, count, eq, isNotNull, isNull, not, sql } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { syncedTables } from './schema';
import { isOneOf, type StoredRow } from './storedRows';

/** A literal, because SQLite matches the partial index only against the same expression. */
const IS_DIRTY = sql`dirty = 1`;

/** Dirty rows that the server has not rejected. */
export async function listQueuedRows<C extends Collection>(
  { orm }: Reader,
  collection: C,
  maxRowCount: number,
): Promise<StoredRow<C>[]> {
  const table = syncedTables[collection];
  const rows = await orm
    .select()
    .from(table)
    .where(and(IS_DIRTY, isNull(table.failureCode)))
    .limit(maxRowCount);
  // Drizzle cannot narrow the row type from the generic `collection`.
  return rows as unknown as StoredRow<C>[];
}

export async function countDirtyRows({ orm }: Reader) {
  const counts = { queuedCount: 0, failedCount: 0 };
  for (const table of Object.values(syncedTables)) {
    const [row] = await orm
      .select({ dirtyCount: count(), failedCount: count(table.failureCode) })
      .from(table)
      .where(IS_DIRTY);
    const { dirtyCount = 0, failedCount = 0 } = row ?? {};
    counts.queuedCount += dirtyCount - failedCount;
    counts.failedCount += failedCount;
  }
  return counts;
}

/** Publishes no change topic: the content is the same, so no screen needs to reload. */
export async function markRowsSynced(
  { orm }: Transaction,
  collection: Collection,
  ids: readonly string[],
): Promise<void> {
  const table = syncedTables[collection];
  await orm.update(table).set({ dirty: false, isRestore: false }).where(isOneOf(table.id, ids));
}

export async function markRowFailed(
  { orm }: Transaction,
  collection: Collection,
  id: string,
  failureCode: string,
): Promise<void> {
  const table = syncedTables[collection];
  await orm.update(table).set({ failureCode }).where(eq(table.id, id));
}

export async function requeueFailedRows({ orm }: Transaction): Promise<void> {
  for (const table of Object.values(syncedTables)) {
    await orm
      .update(table)
      .set({ failureCode: null })
      .where(and(IS_DIRTY, isNotNull(table.failureCode)));
  }
}

/** Keeps each `updatedAt`, so a row that the account already has merges by its real age. */
export async function enqueueAllRows({ orm }: Transaction): Promise<void> {
  for (const table of Object.values(syncedTables)) {
    await orm.update(table).set({ dirty: true, failureCode: null });
  }
}

/** Erases the rows without tombstones. A dirty row stays until the server has answered its push. */
export async function eraseSyncedRows(
  { orm, change }: Transaction,
  collection: Collection,
  ids: readonly string[],
): Promise<void> {
  const table = syncedTables[collection];
  await orm.delete(table).where(and(isOneOf(table.id, ids), not(table.dirty)));
  change.topics.add(collection);
}
