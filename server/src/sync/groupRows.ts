import type { Collection, Row } from './rowSchemas.js';
import type { Changes, PurgedRow } from './schemas.js';
import { formatRowKey, type OutgoingRow } from './storedRow.js';

/** Groups rows as a response lists them. Of several versions of a row, the last one is kept. */
export function groupRows(rows: OutgoingRow[]): { changes: Changes; purgedRows: PurgedRow[] } {
  const uniqueRows = new Map(rows.map((row) => [formatRowKey(row.collection, row.id), row]));
  const changes: Record<Collection, Row[]> = {
    categories: [],
    routines: [],
    occurrences: [],
    records: [],
    events: [],
  };
  const purgedRows: PurgedRow[] = [];
  for (const { collection, id, content } of uniqueRows.values()) {
    if (content) changes[collection].push(content);
    else purgedRows.push({ collection, id });
  }
  // Each row passed the schema of its collection before it was stored.
  return { changes: changes as Changes, purgedRows };
}
