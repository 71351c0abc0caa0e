import { getEarlierDate } from '@Domain/dates';
import { hasContent } from '@Domain/records';
import type { DateString, Draft, Occurrence } from '@Types/entities';
import { and, eq, gte } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader, Transaction } from './database';
import { listRecords } from './recordRepository';
import { saveRows } from './saveRows';
import { occurrences } from './schema';
import { isOneOf } from './storedRows';

/** The routines' unsettled makeups from `start` on, tombstones included. */
export async function listStoredPendingMakeups(
  { orm }: Reader,
  routineIds: readonly string[],
  start: DateString,
): Promise<Occurrence[]> {
  return orm
    .select(entityColumns.occurrences)
    .from(occurrences)
    .where(
      and(
        isOneOf(occurrences.routineId, routineIds),
        gte(occurrences.date, start),
        eq(occurrences.isMakeup, true),
        eq(occurrences.status, 'unsettled'),
      ),
    );
}

/** The routines' live, unsettled makeups from `start` on. */
export async function listPendingMakeups(
  reader: Reader,
  routineIds: readonly string[],
  start: DateString,
): Promise<Occurrence[]> {
  const makeups = await listStoredPendingMakeups(reader, routineIds, start);
  return makeups.filter(({ deleted }) => !deleted);
}

/** Keeps a makeup that has a note or a photo, which its tombstone would hide. */
export async function deleteMakeups(
  transaction: Transaction,
  makeups: readonly Occurrence[],
): Promise<void> {
  if (makeups.length === 0) return;
  const ids = makeups.map(({ id }) => id);
  const recordsWithContent = (await listRecords(transaction, ids)).filter(hasContent);
  const tombstones = makeups
    .filter(({ id }) => !recordsWithContent.some(({ occurrenceId }) => occurrenceId === id))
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
  const routineIds = [...new Set(originals.map((row) => row.routineId))];
  const start = originals.map((row) => row.date).reduce(getEarlierDate);
  const pendingMakeups = await listPendingMakeups(transaction, routineIds, start);
  const obsoleteMakeups = pendingMakeups.filter(({ routineId, originalDate }) =>
    originals.some((row) => row.routineId === routineId && row.date === originalDate),
  );
  await deleteMakeups(transaction, obsoleteMakeups);
}
