import type { Transaction } from '@Database/database';
import { saveRows } from '@Database/saveRows';
import { COLLECTIONS, type EntityCollections } from '@Types/entities';

/** Saves the rows of each collection as local edits, parents first. */
export async function saveCollections(
  transaction: Transaction,
  rows: Partial<EntityCollections>,
): Promise<void> {
  for (const collection of COLLECTIONS) {
    await saveRows(transaction, collection, rows[collection] ?? []);
  }
}
