import { type Collection, COLLECTIONS, type DateRange, type SyncedEntity } from '@Types/entities';
import { and, count, eq, gt, isNotNull, max, min, not, type SQL, sql } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { occurrences, records, routines, syncedTables } from './schema';

const hasLiveRoutine = sql`exists (select 1 from ${routines}
  where ${and(eq(routines.id, occurrences.routineId), not(routines.deleted))})`;

const hasLiveOccurrence = sql`exists (select 1 from ${occurrences}
  where ${and(eq(occurrences.id, records.occurrenceId), not(occurrences.deleted), hasLiveRoutine)})`;

const PARENT_CONDITIONS: Partial<Record<Collection, SQL>> = {
  occurrences: hasLiveRoutine,
  records: hasLiveOccurrence,
};

/** An export leaves out tombstones and the children of deleted rows. */
function isExported(collection: Collection): SQL | undefined {
  return and(not(syncedTables[collection].deleted), PARENT_CONDITIONS[collection]);
}

export async function countExportRows({ orm }: Reader): Promise<number> {
  let totalRowCount = 0;
  for (const collection of COLLECTIONS) {
    const [result] = await orm
      .select({ rowCount: count() })
      .from(syncedTables[collection])
      .where(isExported(collection));
    totalRowCount += result?.rowCount ?? 0;
  }
  return totalRowCount;
}

/** The next `pageSize` entities after `afterId`, by ID. */
export async function listExportPage(
  { orm }: Reader,
  collection: Collection,
  afterId: string,
  pageSize: number,
): Promise<SyncedEntity[]> {
  const table = syncedTables[collection];
  return orm
    .select(entityColumns[collection])
    .from(table)
    .where(and(gt(table.id, afterId), isExported(collection)))
    .orderBy(table.id)
    .limit(pageSize);
}

export async function listExportPhotoKeys({ orm }: Reader): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ key: records.photoRemoteKey })
    .from(records)
    .where(and(isNotNull(records.photoRemoteKey), isExported('records')));
  return rows.flatMap(({ key }) => key ?? []);
}

/** From the first exported occurrence to the last; null when there is none. */
export async function findExportDateRange({ orm }: Reader): Promise<DateRange | null> {
  const [range] = await orm
    .select({ start: min(occurrences.date), end: max(occurrences.date) })
    .from(occurrences)
    .where(isExported('occurrences'));
  return range?.start && range.end ? { start: range.start, end: range.end } : null;
}
