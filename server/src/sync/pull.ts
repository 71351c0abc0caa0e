import type { QueryExecutor } from '../database/connection.js';
import { PAGE_TARGET_BYTES, PAGE_TARGET_ROW_COUNT } from '../limits.js';
import { listRowsInRange, summarizeWrites, type PullRange } from './queries.js';
import type { OutgoingRow } from './outgoingRow.js';

interface Page {
  rows: OutgoingRow[];
  endMs: number;
  hasMore: boolean;
}

/** Returns the `serverUpdatedAtMs` at which the first page of `range` ends. */
async function findPageEndMs(executor: QueryExecutor, range: PullRange): Promise<number> {
  let rowCount = 0;
  let byteCount = 0;
  for (const write of await summarizeWrites(executor, range, PAGE_TARGET_ROW_COUNT)) {
    rowCount += write.rowCount;
    byteCount += write.byteCount;
    if (rowCount >= PAGE_TARGET_ROW_COUNT || byteCount >= PAGE_TARGET_BYTES) {
      return write.serverUpdatedAtMs;
    }
  }
  return range.throughMs;
}

/**
 * Needs no lock. Writers commit in `serverUpdatedAtMs` order, so nothing can enter `range` any
 * more; a row that is rewritten meanwhile moves past it, where the next pull finds it.
 */
export async function pullPage(executor: QueryExecutor, range: PullRange): Promise<Page> {
  if (range.afterMs >= range.throughMs) return { rows: [], endMs: range.throughMs, hasMore: false };
  const endMs = await findPageEndMs(executor, range);
  const rows = await listRowsInRange(executor, { ...range, throughMs: endMs });
  return { rows, endMs, hasMore: endMs < range.throughMs };
}
