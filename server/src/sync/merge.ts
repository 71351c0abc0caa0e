import { MINUTE_MS } from '../time.js';
import { createStoredRow, formatRowKey, type CommittedRow, type StoredRow } from './storedRow.js';
import type { PushedRow } from './validateChanges.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface MergeResult {
  /** Each row to write, with the stored row that it replaces. */
  writes: { row: StoredRow; previousRow: StoredRow | undefined }[];
  /** The final version of each pushed row that lost, was clamped or is purged. */
  corrections: StoredRow[];
}

/** Returns the IDs of the stored rows that `mergeRows` reads. */
export function listMergeInputIds(pushedRows: PushedRow[]): string[] {
  const ids = new Set<string>();
  for (const { content } of pushedRows) {
    ids.add(content.id);
    if ('routineId' in content) ids.add(content.routineId);
  }
  return [...ids];
}

/**
 * An occurrence's ID is derived from its date. Once its routine is restored, the user must be able
 * to complete that date again, although the backup did not contain it.
 */
function canClearPurgeMarker({ content, isRestore }: PushedRow, rows: Map<string, StoredRow>) {
  if (isRestore) return true;
  if (!('routineId' in content)) return false;
  return Boolean(rows.get(formatRowKey('routines', content.routineId))?.content);
}

/** Returns the row to store, or null when `currentRow` wins. */
function resolveConflict(
  { collection, content }: PushedRow,
  currentRow: StoredRow | undefined,
  isCurrentRowUnseen: boolean,
  nowMs: number,
): StoredRow | null {
  const pushedAtMs = Date.parse(content.updatedAt);
  // Clamping a retry to a later time would let it overwrite edits made since the first attempt.
  if (pushedAtMs === currentRow?.clampedFromMs) return null;

  // A delayed request can arrive after a later edit from the same clock. Clamping would reverse
  // their order, so they are compared as pushed, unless the client has pulled the stored row.
  const isAhead = pushedAtMs > nowMs + MAX_CLOCK_SKEW_MS;
  if (isAhead && isCurrentRowUnseen && pushedAtMs < (currentRow?.clampedFromMs ?? 0)) return null;

  const row = isAhead
    ? createStoredRow(
        collection,
        { ...content, updatedAt: new Date(nowMs).toISOString() },
        pushedAtMs,
      )
    : createStoredRow(collection, content, currentRow?.clampedFromMs ?? null);
  return currentRow?.content && currentRow.updatedAtMs >= row.updatedAtMs ? null : row;
}

/** Applies `pushedRows` in order, so the same ID may occur more than once. */
export function mergeRows(
  pushedRows: PushedRow[],
  storedRows: CommittedRow[],
  sinceMs: number,
  nowMs: number,
): MergeResult {
  const previousRows = new Map(
    storedRows.map((row) => [formatRowKey(row.collection, row.id), row]),
  );
  const currentRows = new Map<string, StoredRow>(previousRows);
  const correctedKeys = new Set<string>();

  for (const pushedRow of pushedRows) {
    const key = formatRowKey(pushedRow.collection, pushedRow.content.id);
    const currentRow = currentRows.get(key);
    const staysPurged =
      currentRow?.content === null && !canClearPurgeMarker(pushedRow, currentRows);
    const isUnseen = (previousRows.get(key)?.serverUpdatedAtMs ?? 0) > sinceMs;
    const row = staysPurged ? null : resolveConflict(pushedRow, currentRow, isUnseen, nowMs);
    if (row) currentRows.set(key, row);
    if (row?.content?.updatedAt !== pushedRow.content.updatedAt) correctedKeys.add(key);
  }

  const result: MergeResult = { writes: [], corrections: [] };
  for (const [key, row] of currentRows) {
    const previousRow = previousRows.get(key);
    if (row !== previousRow) result.writes.push({ row, previousRow });
    if (correctedKeys.has(key)) result.corrections.push(row);
  }
  return result;
}
