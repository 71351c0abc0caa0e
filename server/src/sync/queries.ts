import { and, count, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection.js';
import { syncRows } from '../database/tables.js';
import { COLLECTIONS } from './rowSchemas.js';
import type { CommittedRow, StoredRow } from './storedRow.js';
import type { OutgoingRow } from './outgoingRow.js';

/** The rows of one user with `afterMs` < `serverUpdatedAtMs` <= `throughMs`. */
export interface PullRange {
  userId: string;
  afterMs: number;
  throughMs: number;
}

function matchRange({ userId, afterMs, throughMs }: PullRange) {
  return and(
    eq(syncRows.userId, userId),
    // A bound of at least 0 satisfies the condition of sync_rows_pull_index.
    gt(syncRows.serverUpdatedAtMs, Math.max(afterMs, 0)),
    lte(syncRows.serverUpdatedAtMs, throughMs),
  );
}

/**
 * Looks up each ID separately. Planner statistics never include an account that is uploading for
 * the first time, and with `id = any(...)` PostgreSQL then scans the whole account per request.
 */
export function findRowsByIds(
  executor: QueryExecutor,
  userId: string,
  ids: string[],
): Promise<CommittedRow[]> {
  const stored = executor
    .select()
    .from(syncRows)
    .where(and(eq(syncRows.userId, userId), eq(syncRows.id, sql`requested.id`)))
    // The limit keeps the planner from flattening this subquery into a join.
    .limit(COLLECTIONS.length)
    .as('stored');
  return executor
    .select({
      id: stored.id,
      collection: stored.collection,
      content: stored.content,
      contentBytes: stored.contentBytes,
      deleted: stored.deleted,
      parentId: stored.parentId,
      photoKey: stored.photoKey,
      updatedAtMs: stored.updatedAtMs,
      clampedFromMs: stored.clampedFromMs,
      serverUpdatedAtMs: stored.serverUpdatedAtMs,
    })
    .from(sql`unnest(${sql.param(ids)}::uuid[]) as requested (id)`)
    .crossJoinLateral(stored);
}

/** Sends the batch as one JSON parameter, which avoids building thousands of placeholders. */
export function buildUpsertStatement(
  userId: string,
  rows: StoredRow[],
  serverUpdatedAtMs: number,
): SQL {
  return sql`
    insert into sync_rows (
      user_id, server_updated_at_ms, id, collection, content, content_bytes, deleted,
      parent_id, photo_key, updated_at_ms, clamped_from_ms
    )
    select ${userId}, ${serverUpdatedAtMs}, batch.*
    from json_to_recordset(${JSON.stringify(rows)}) as batch (
      id uuid, collection text, content json, "contentBytes" integer, deleted boolean,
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
  `;
}

/**
 * Sums the first `maxRowCount` rows of `range` per `serverUpdatedAtMs`, in ascending order. The
 * limit is a subquery so that the planner reads the index in order; given a constant and
 * statistics that underestimate the account, it sorts the whole range.
 */
export function summarizeWrites(executor: QueryExecutor, range: PullRange, maxRowCount: number) {
  const serverUpdatedAtMs = sql`server_updated_at_ms`.mapWith(Number);
  return executor
    .select({
      serverUpdatedAtMs,
      rowCount: count(),
      byteCount: sql`sum(content_bytes)`.mapWith(Number),
    })
    .from(
      sql`(
        select server_updated_at_ms, content_bytes from sync_rows where ${matchRange(range)}
        order by server_updated_at_ms limit (select ${maxRowCount}::integer)
      ) as first_rows`,
    )
    .groupBy(serverUpdatedAtMs)
    .orderBy(serverUpdatedAtMs);
}

export async function listRowsInRange(
  executor: QueryExecutor,
  range: PullRange,
): Promise<OutgoingRow[]> {
  // `execute` needs an index signature, which a mapped type has implicitly and an interface lacks.
  const { rows } = await executor.execute<Pick<OutgoingRow, keyof OutgoingRow>>(sql`
    select collection, id, content::text as "contentJson" from sync_rows where ${matchRange(range)}
  `);
  return rows;
}
