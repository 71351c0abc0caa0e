import type { Collection, Draft, EntityByCollection, Timestamp } from '@Types/entities';

import { entityColumns } from './columns';
import type { Transaction } from './database';
import { getSettings } from './settingsRepository';
import { getStoredRowsById, upsertStoredRows } from './storedRows';

interface SaveOptions {
  /**
   * Stamps `previous + 1 ms`, or the epoch for a new row, so that the write loses to any real edit
   * from another device. For a write that the user did not make, such as setting `promptedAt`.
   */
  yieldsToOtherDevices?: boolean;
}

function hasSameContent(collection: Collection, first: object, second: object): boolean {
  const fields = Object.keys(entityColumns[collection]).filter((field) => field !== 'updatedAt');
  const serializeContent = (row: object) =>
    JSON.stringify(fields.map((field): unknown => Reflect.get(row, field)));
  return serializeContent(first) === serializeContent(second);
}

function getNextUpdatedAt(minimumMs: number, previous: Timestamp | undefined): Timestamp {
  return new Date(Math.max(minimumMs, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

/**
 * Writes a local edit: assigns `updatedAt`, increments the revision and queues the row for sync.
 * A draft that equals the stored row writes nothing. To delete, save it with `deleted: true`.
 */
export async function saveRows<C extends Collection>(
  transaction: Transaction,
  collection: C,
  drafts: readonly Draft<EntityByCollection[C]>[],
  { yieldsToOtherDevices = false }: SaveOptions = {},
): Promise<void> {
  if (drafts.length === 0) return;
  const ids = drafts.map((draft) => draft.id);
  const storedRows = await getStoredRowsById(transaction, collection, ids);
  const { clockOffsetMs } = await getSettings(transaction);
  const minimumMs = yieldsToOtherDevices ? 0 : transaction.now.getTime() + clockOffsetMs;

  const changedRows = drafts.flatMap((draft) => {
    const stored = storedRows.get(draft.id);
    if (stored && hasSameContent(collection, stored, draft)) return [];
    return {
      // TypeScript cannot see that a generic draft plus `updatedAt` is the entity.
      ...(draft as EntityByCollection[C]),
      updatedAt: getNextUpdatedAt(minimumMs, stored?.updatedAt),
      revision: (stored?.revision ?? 0) + 1,
      dirty: true,
      isRestore: stored?.isRestore ?? false,
      failureCode: null,
    };
  });
  await upsertStoredRows(transaction, collection, changedRows);
}
