import type { DateRange, DateString, Occurrence } from '@Types/entities';
import { and, between, eq, ne, not } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { occurrences } from './schema';
import { isOneOf } from './storedRows';

/** Live rows in `range`, unsorted. Without `routineIds` it includes deleted routines' rows. */
export async function listOccurrences(
  { orm }: Reader,
  { start, end }: DateRange,
  routineIds?: readonly string[],
): Promise<Occurrence[]> {
  return orm
    .select(entityColumns.occurrences)
    .from(occurrences)
    .where(
      and(
        routineIds && isOneOf(occurrences.routineId, routineIds),
        between(occurrences.date, start, end),
        not(occurrences.deleted),
      ),
    );
}

export async function findOccurrence({ orm }: Reader, id: string): Promise<Occurrence | null> {
  const [occurrence] = await orm
    .select(entityColumns.occurrences)
    .from(occurrences)
    .where(and(eq(occurrences.id, id), not(occurrences.deleted)));
  return occurrence ?? null;
}

/** Live rows of these routines on these dates, unsorted. */
export async function listOccurrencesOnDates(
  { orm }: Reader,
  routineIds: readonly string[],
  dates: readonly DateString[],
): Promise<Occurrence[]> {
  return orm
    .select(entityColumns.occurrences)
    .from(occurrences)
    .where(
      and(
        isOneOf(occurrences.routineId, routineIds),
        isOneOf(occurrences.date, dates),
        not(occurrences.deleted),
      ),
    );
}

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
