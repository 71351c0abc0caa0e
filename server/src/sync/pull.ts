import type { QueryExecutor } from '../database/connection.js';
import { findPageEndMs, listRowsInRange, type PullRange } from './queries.js';
import type { OutgoingRow } from './storedRow.js';

export interface Page {
  rows: OutgoingRow[];
  endMs: number;
  hasMore: boolean;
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
