import type { FailedItem, LocalDataCounts } from '@Types/account';
import { and, count, eq, isNotNull, not, type SQL, sql } from 'drizzle-orm';

import type { Reader } from './database';
import { categories, events, occurrences, records, routines } from './schema';

async function countLiveRows(
  { orm }: Reader,
  table: typeof categories | typeof routines | typeof events,
): Promise<number> {
  const [row] = await orm.select({ rowCount: count() }).from(table).where(not(table.deleted));
  return row?.rowCount ?? 0;
}

/** Joins a record to its routine, which hides the record when it is deleted. */
function isVisibleRecord(): SQL | undefined {
  return and(
    not(records.deleted),
    eq(occurrences.id, records.occurrenceId),
    eq(routines.id, occurrences.routineId),
    not(routines.deleted),
  );
}

export async function countLocalData(reader: Reader): Promise<LocalDataCounts> {
  const [completions] = await reader.orm
    .select({ completionCount: count() })
    .from(occurrences)
    .innerJoin(routines, and(eq(routines.id, occurrences.routineId), not(routines.deleted)))
    .where(and(eq(occurrences.status, 'done'), not(occurrences.deleted)));
  const [content] = await reader.orm
    .select({ noteCount: count(records.note), photoCount: count(records.photoRemoteKey) })
    .from(records)
    .crossJoin(occurrences)
    .crossJoin(routines)
    .where(isVisibleRecord());
  return {
    categoryCount: await countLiveRows(reader, categories),
    routineCount: await countLiveRows(reader, routines),
    eventCount: await countLiveRows(reader, events),
    completionCount: completions?.completionCount ?? 0,
    noteCount: content?.noteCount ?? 0,
    photoCount: content?.photoCount ?? 0,
  };
}

/** The photos that a screen can show. */
export async function listVisiblePhotoKeys({ orm }: Reader): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ key: records.photoRemoteKey })
    .from(records)
    .crossJoin(occurrences)
    .crossJoin(routines)
    .where(and(isNotNull(records.photoRemoteKey), isVisibleRecord()));
  return rows.flatMap(({ key }) => key ?? []);
}

type FailedItemValues = [FailedItem['kind'], string, string, string | null, string | null];

export async function listFailedItems({ orm }: Reader, maxCount: number): Promise<FailedItem[]> {
  const isFailed = sql`item.dirty = 1 and item.failure_code is not null`;
  const joinRoutine = sql`left join routines on routines.id = occurrences.routine_id`;
  const rows = await orm.values<FailedItemValues>(sql`
    select 'categories', id, failure_code, name, null from categories as item where ${isFailed}
    union all
    select 'routines', id, failure_code, name, null from routines as item where ${isFailed}
    union all
    select 'events', id, failure_code, title, date from events as item where ${isFailed}
    union all
    select 'occurrences', item.id, item.failure_code, routines.name, item.date
    from occurrences as item left join routines on routines.id = item.routine_id
    where ${isFailed}
    union all
    select 'records', item.id, item.failure_code, routines.name, occurrences.date
    from records as item left join occurrences on occurrences.id = item.occurrence_id ${joinRoutine}
    where ${isFailed}
    union all
    select 'photos', records.id, item.failure_code, routines.name, occurrences.date
    from photo_uploads as item
    cross join records on records.photo_remote_key = item.key and not records.deleted
    left join occurrences on occurrences.id = records.occurrence_id ${joinRoutine}
    where item.failure_code is not null
    limit ${maxCount}`);
  return rows.map(([kind, id, failureCode, title, date]) => ({
    kind,
    id,
    failureCode,
    title,
    date,
  }));
}
