import type { DateString, Occurrence } from '@Types/entities';
import { and, eq, exists, gte, isNotNull, ne, not, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { occurrences, records } from './schema';
import { isOneOf } from './storedRows';

/**
 * Originals that changed to another status after their pending makeup, dated `start` or later, was
 * written. An older original is excluded: the row that says `moved` may be on a later page.
 */
export async function listOriginalsChangedSinceMove(
  { orm }: Reader,
  routineIds: readonly string[],
  start: DateString,
): Promise<Occurrence[]> {
  const makeups = alias(occurrences, 'makeups');
  const rows = await orm
    .select({ original: occurrences })
    .from(makeups)
    .crossJoin(occurrences)
    .where(
      and(
        isOneOf(makeups.routineId, routineIds),
        gte(makeups.date, start),
        eq(makeups.status, 'unsettled'),
        not(makeups.deleted),
        eq(occurrences.routineId, makeups.routineId),
        eq(occurrences.date, makeups.originalDate),
        not(occurrences.isMakeup),
        ne(occurrences.status, 'moved'),
        gte(occurrences.updatedAt, makeups.updatedAt),
      ),
    );
  return rows.map(({ original }) => original);
}

/** The deleted makeups among `ids` that have a live note or photo. */
export async function listDeletedMakeupsWithContent(
  { orm }: Reader,
  ids: readonly string[],
): Promise<Occurrence[]> {
  const recordsWithContent = orm
    .select({ id: records.id })
    .from(records)
    .where(
      and(
        eq(records.occurrenceId, occurrences.id),
        not(records.deleted),
        or(isNotNull(records.note), isNotNull(records.photoRemoteKey)),
      ),
    );
  return orm
    .select(entityColumns.occurrences)
    .from(occurrences)
    .where(
      and(
        isOneOf(occurrences.id, ids),
        eq(occurrences.isMakeup, true),
        eq(occurrences.deleted, true),
        exists(recordsWithContent),
      ),
    );
}
