import type { Transaction } from '@Database/database';
import type { StoredRow } from '@Database/storedRows';
import { listQueuedRows, markRowFailed } from '@Database/syncQueueRepository';
import type { ApiSchemas } from '@Types/account';
import { type Collection, COLLECTIONS } from '@Types/entities';

const MAX_ROW_COUNT = 500;
/** A UTF-16 code unit is at most 3 bytes of UTF-8, so a body stays well under the server's 2 MB. */
const MAX_JSON_LENGTH = 300_000;

export interface QueuedRow {
  collection: Collection;
  row: StoredRow<Collection>;
}

/** Returns the rows of the next request, parents first. Marks a row that no request can hold. */
export async function selectPushBatch(transaction: Transaction): Promise<QueuedRow[]> {
  const batch: QueuedRow[] = [];
  let batchLength = 0;
  for (const collection of COLLECTIONS) {
    for (const row of await listQueuedRows(transaction, collection, MAX_ROW_COUNT - batch.length)) {
      const rowLength = JSON.stringify(row).length;
      if (rowLength > MAX_JSON_LENGTH) {
        await markRowFailed(transaction, collection, row.id, 'payload_too_large');
        continue;
      }
      batchLength += rowLength;
      if (batchLength > MAX_JSON_LENGTH) return batch;
      batch.push({ collection, row });
    }
  }
  return batch;
}

function omitDeviceFields(row: StoredRow<Collection> & { searchText?: unknown }) {
  const { revision, dirty, failureCode, searchText, isRestore, ...entity } = row;
  return isRestore ? { ...entity, isRestore } : entity;
}

export function toChanges(batch: readonly QueuedRow[]): ApiSchemas['Changes'] {
  const entries = COLLECTIONS.map((name) => [
    name,
    batch.filter(({ collection }) => collection === name).map(({ row }) => omitDeviceFields(row)),
  ]);
  return Object.fromEntries(entries) as ApiSchemas['Changes'];
}
