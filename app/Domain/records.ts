import type { CompletionRecord } from '@Types/entities';

/** False for a record that holds only a completion time. */
export function hasContent(record: Pick<CompletionRecord, 'note' | 'photoRemoteKey'>): boolean {
  return record.note !== null || record.photoRemoteKey !== null;
}
