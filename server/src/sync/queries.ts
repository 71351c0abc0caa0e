import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection.js';
import { syncRows } from '../database/tables.js';
import { PAGE_TARGET_BYTES, PAGE_TARGET_ROW_COUNT } from '../limits.js';
import type { OutgoingRow, StoredRow } from './storedRow.js';

/** The rows of one user with `afterMs` < `serverUpdatedAtMs` <= `throughMs`. */
export interface PullRange {
  userId: string;
  afterMs: number;
  throughMs: number;
}

function matchRange({ userId, afterMs, throughMs }: PullRange) {
  return and(
    eq(syncRows.userId, userId),
    gt(syncRows.serverUpdatedAtMs, afterMs),
    lte(syncRows.serverUpdatedAtMs, throughMs),
  );
}

export function findRowsByIds(
  executor: QueryExecutor,
  userId: string,
  ids: string[],
): Promise<StoredRow[]> {
  return executor
    .select()
    .from(syncRows)
    .where(and(eq(syncRows.userId, userId), sql`${syncRows.id} = any(${sql.param(ids)})`));
}

/** Sends the batch as one JSON parameter, which avoids building thousands of placeholders. */
export async function upsertRows(
  transaction: QueryExecutor,
  userId: string,
  rows: StoredRow[],
  serverUpdatedAtMs: number,
): Promise<void> {
  await transaction.execute(sql`
    insert into sync_rows (
      user_id, server_updated_at_ms, id, collection, content, content_bytes, deleted,
      parent_id, photo_key, updated_at_ms, clamped_from_ms
    )
    select ${userId}, ${serverUpdatedAtMs}, batch.*
    from jsonb_to_recordset(${JSON.stringify(rows)}) as batch (
      id uuid, collection text, content jsonb, "contentBytes" integer, deleted boolean,
      "parentId" uuid, "photoKey" uuid, "updatedAtMs" bigint, "clampedFromMs" bigint
    )
    on conflict (user_id, id, collection) do update set
      server_updated_at_ms = excluded.server_updated_at_ms,
      content = excluded.content,
      content_bytes = excluded.content_bytes,
      deleted = excluded.deleted,
      parent_id = excluded.parent_id,
      photo_key = excluded.photo_key,
      updated_at_ms = excluded.updated_at_ms,
      clamped_from_ms = excluded.clamped_from_ms
  `);
}

/** Returns the `serverUpdatedAtMs` at which the first page of `range` ends. */
export async function findPageEndMs(executor: QueryExecutor, range: PullRange): Promise<number> {
  const { rows } = await executor.execute<{ pageEndMs: string }>(sql`
    select server_updated_at_ms as "pageEndMs"
    from (
      select
        server_updated_at_ms,
        row_number() over preceding_rows as row_count,
        sum(content_bytes) over preceding_rows as byte_count
      from (
        select server_updated_at_ms, content_bytes from sync_rows
        where ${matchRange(range)}
        order by server_updated_at_ms limit ${PAGE_TARGET_ROW_COUNT}
      ) as first_rows
      window preceding_rows as (order by server_updated_at_ms rows unbounded preceding)
    ) as totals
    where row_count >= ${PAGE_TARGET_ROW_COUNT} or byte_count >= ${PAGE_TARGET_BYTES}
    order by server_updated_at_ms limit 1
  `);
  return rows[0] ? Number(rows[0].pageEndMs) : range.throughMs;
}

export function listRowsInRange(executor: QueryExecutor, range: PullRange): Promise<OutgoingRow[]> {
  return executor
    .select({ collection: syncRows.collection, id: syncRows.id, content: syncRows.content })
    .from(syncRows)
    .where(matchRange(range));
}
