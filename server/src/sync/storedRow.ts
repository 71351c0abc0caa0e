import type { syncRows } from '../database/tables.js';
import type { Collection, Row } from './rowSchemas.js';

export type StoredRow = Omit<typeof syncRows.$inferSelect, 'userId' | 'serverUpdatedAtMs'>;

export type CommittedRow = StoredRow & { serverUpdatedAtMs: number };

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
