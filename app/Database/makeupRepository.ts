import { getEarlierDate } from '@Domain/dates';
import { hasContent } from '@Domain/records';
import type { Draft, Occurrence } from '@Types/entities';
import { and, eq, gte, not } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Transaction } from './database';
import { listRecords } from './recordRepository';
import { saveRows } from './saveRows';
import { occurrences } from './schema';
import { isOneOf } from './storedRows';

/** Keeps a makeup that has a note or a photo, which its tombstone would hide. */
export async function deleteMakeups(
  transaction: Transaction,
  makeups: readonly Occurrence[],
): Promise<void> {
  if (makeups.length === 0) return;
  const ids = makeups.map(({ id }) => id);
  const notes = (await listRecords(transaction, ids)).filter(hasContent);
  const tombstones = makeups
    .filter(({ id }) => !notes.some(({ occurrenceId }) => occurrenceId === id))
    .map((makeup) => ({ ...makeup, deleted: true }));
  // Another device may have completed the makeup while offline, and that completion must win.
  await saveRows(transaction, 'occurrences', tombstones, { yieldsToOtherDevices: true });
}

/**
 * Deletes the pending makeup of each of `changedRows` whose status is not `moved`. Call it in the
 * transaction that writes those rows, for a local edit and for rows that sync applies.
 */
export async function deleteObsoleteMakeups(
  transaction: Transaction,
  changedRows: readonly Draft<Occurrence>[],
): Promise<void> {
  const originals = changedRows.filter((row) => !row.isMakeup && row.status !== 'moved');
  if (originals.length === 0) return;
  const pendingMakeups = await transaction.orm
    .select(entityColumns.occurrences)
    .from(occurrences)
    .where(
      and(
        isOneOf(occurrences.routineId, [...new Set(originals.map((row) => row.routineId))]),
        gte(occurrences.date, originals.map((row) => row.date).reduce(getEarlierDate)),
        eq(occurrences.isMakeup, true),
        eq(occurrences.status, 'unsettled'),
        not(occurrences.deleted),
      ),
    );
  const obsoleteMakeups = pendingMakeups.filter(({ routineId, originalDate }) =>
    originals.some((row) => row.routineId === routineId && row.date === originalDate),
  );
  await deleteMakeups(transaction, obsoleteMakeups);
}
