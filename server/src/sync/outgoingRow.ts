import type { Collection } from './rowSchemas.js';
import { formatRowKey, type StoredRow } from './storedRow.js';

export interface OutgoingRow {
  collection: Collection;
  id: string;
  /** Null for a purged row. */
  contentJson: string | null;
}

/** Adds `corrections` to `pulledRows`, replacing the rows that are in both. */
export function addCorrections(pulledRows: OutgoingRow[], corrections: StoredRow[]): OutgoingRow[] {
  if (corrections.length === 0) return pulledRows;
  const rowsByKey = new Map(pulledRows.map((row) => [formatRowKey(row.collection, row.id), row]));
  for (const { collection, id, content } of corrections) {
    const contentJson = content && JSON.stringify(content);
    rowsByKey.set(formatRowKey(collection, id), { collection, id, contentJson });
  }
  return [...rowsByKey.values()];
}
