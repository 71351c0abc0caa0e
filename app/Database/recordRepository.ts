import type { CompletionRecord } from '@Types/entities';
import { and, not } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { records } from './schema';
import { isOneOf } from './storedRows';

/** Live records of these occurrences, earliest completion first. */
export async function listRecords(
  { orm }: Reader,
  occurrenceIds: readonly string[],
): Promise<CompletionRecord[]> {
  return orm
    .select(entityColumns.records)
    .from(records)
    .where(and(isOneOf(records.occurrenceId, occurrenceIds), not(records.deleted)))
    .orderBy(records.completedAt, records.id);
}
