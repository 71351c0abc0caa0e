import type { syncRows } from '../database/tables.js';
import type { Collection, Row } from './rowSchemas.js';

export type StoredRow = Omit<typeof syncRows.$inferSelect, 'userId' | 'serverUpdatedAtMs'>;

export type CommittedRow = StoredRow & { serverUpdatedAtMs: number };

export interface OutgoingRow {
  collection: Collection;
  id: string;
  /** Null for a purged row. */
  contentJson: string | null;
}

export function formatRowKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}

function getParentId(content: Row): string | null {
  if ('routineId' in content) return content.routineId;
  return 'occurrenceId' in content ? content.occurrenceId : null;
}

export function createStoredRow(
  collection: Collection,
  content: Row,
  clampedFromMs: number | null,
): StoredRow {
  return {
    collection,
    id: content.id,
    content,
    contentBytes: Buffer.byteLength(JSON.stringify(content)),
    deleted: content.deleted,
    parentId: getParentId(content),
    photoKey: 'photoRemoteKey' in content ? content.photoRemoteKey : null,
    updatedAtMs: Date.parse(content.updatedAt),
    clampedFromMs,
  };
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
