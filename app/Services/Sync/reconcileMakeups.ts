import type { Transaction } from '@Database/database';
import {
  listDeletedMakeupsWithContent,
  listOriginalsChangedSinceMove,
} from '@Database/makeupConflictRepository';
import { deleteObsoleteMakeups } from '@Database/makeupRepository';
import { saveRows } from '@Database/saveRows';
import { getEarlierDate } from '@Domain/dates';
import type { EntityCollections, Occurrence } from '@Types/entities';

/** Either row of a move can be the pulled one: the original or its makeup. */
async function deleteMakeupsOfChangedOriginals(
  transaction: Transaction,
  pulledRows: readonly Occurrence[],
): Promise<void> {
  if (pulledRows.length === 0) return;
  const routineIds = [...new Set(pulledRows.map(({ routineId }) => routineId))];
  const start = pulledRows.map(({ date }) => date).reduce(getEarlierDate);
  const originals = await listOriginalsChangedSinceMove(transaction, routineIds, start);
  await deleteObsoleteMakeups(transaction, originals);
}

/** Undeletes a makeup that one device deleted as pending while another added a note or a photo. */
async function restoreMakeupsWithContent(
  transaction: Transaction,
  { occurrences, records }: EntityCollections,
): Promise<void> {
  const ids = [...occurrences.map(({ id }) => id), ...records.map((row) => row.occurrenceId)];
  if (ids.length === 0) return;
  const makeups = await listDeletedMakeupsWithContent(transaction, ids);
  const drafts = makeups.map((makeup) => ({ ...makeup, deleted: false }));
  await saveRows(transaction, 'occurrences', drafts, { yieldsToOtherDevices: true });
}

/** Applies the rules that span two rows, which merging each row alone cannot keep. */
export async function reconcileMakeups(
  transaction: Transaction,
  pulledRows: EntityCollections,
): Promise<void> {
  await deleteMakeupsOfChangedOriginals(transaction, pulledRows.occurrences);
  await restoreMakeupsWithContent(transaction, pulledRows);
}
