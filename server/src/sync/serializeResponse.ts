import { COLLECTIONS } from './rowSchemas.js';
import type { PurgedRow, SyncResponse } from './schemas.js';
import type { OutgoingRow } from './outgoingRow.js';

type ResponseFields = Omit<SyncResponse, 'changes' | 'purgedRows'>;

/**
 * Returns a `SyncResponse` as JSON. Rows are embedded as the JSON text that PostgreSQL stores:
 * parsing and serializing them again would be most of this process's work in a pull.
 */
export function serializeResponse(fields: ResponseFields, rows: OutgoingRow[]): string {
  const purgedRows: PurgedRow[] = rows
    .filter((row) => row.contentJson === null)
    .map(({ collection, id }) => ({ collection, id }));
  const collectionMembers = COLLECTIONS.map((collection) => {
    const rowTexts = rows
      .filter((row) => row.collection === collection && row.contentJson !== null)
      .map((row) => row.contentJson);
    return `"${collection}":[${rowTexts.join(',')}]`;
  });

  const otherMembers = JSON.stringify({ ...fields, purgedRows }).slice(1, -1);
  return `{${otherMembers},"changes":{${collectionMembers.join(',')}}}`;
}
