import type { DateString, Occurrence } from '@Types/entities';
import { and, eq, gte, ne, not } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { occurrences } from './schema';
import { isOneOf } from './storedRows';

export async function hasSettledOccurrence(
  { orm }: Reader,
  routineIds: readonly string[],
): Promise<boolean> {
  const { id, routineId, status, deleted } = occurrences;
  const rows = await orm
    .select({ id })
    .from(occurrences)
    .where(and(isOneOf(routineId, routineIds), ne(status, 'unsettled'), not(deleted)))
    .limit(1);
  return rows.length > 0;
}

/** The routine's pending makeups from `start` on, tombstones included. */
export async function listStoredPendingMakeups(
  { orm }: Reader,
  routineId: string,
  start: DateString,
): Promise<Occurrence[]> {
  return orm
    .select(entityColumns.occurrences)
    .from(occurrences)
    .where(
      and(
        eq(occurrences.routineId, routineId),
        gte(occurrences.date, start),
        eq(occurrences.isMakeup, true),
        eq(occurrences.status, 'unsettled'),
      ),
    );
}
