import type { Transaction } from '@Database/database';
import { saveRows } from '@Database/saveRows';
import type { EntityByCollection } from '@Types/entities';

/** Saves the result of `planMove`. A row that is only renumbered yields to another device's edit. */
export async function saveReorderedRows<C extends 'categories' | 'routines'>(
  transaction: Transaction,
  collection: C,
  rows: readonly EntityByCollection[C][],
  movedId: string,
): Promise<void> {
  const movedRows = rows.filter(({ id }) => id === movedId);
  const renumberedRows = rows.filter(({ id }) => id !== movedId);
  await saveRows(transaction, collection, movedRows);
  await saveRows(transaction, collection, renumberedRows, { yieldsToOtherDevices: true });
}
