import { normalizeSearchText } from '@Domain/text';
import type { JournalCursor, JournalEntry, JournalFilter } from '@Types/journal';
import { and, desc, eq, not, type SQL, sql } from 'drizzle-orm';

import type { Reader } from './database';
import { journalEntries, records, routines } from './schema';

const { date, completedAt, recordId, routineId, hasPhoto, searchText } = journalEntries;

/** One condition per word. `instr` has no wildcards, so `%` and `_` match themselves. */
function createSearchConditions(query: string): SQL[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return words.map((word) => sql`instr(${searchText}, ${word}) > 0`);
}

function createCursorCondition(cursor: JournalCursor): SQL {
  return sql`(${date}, ${completedAt}, ${recordId})
    < (${cursor.date}, ${cursor.completedAt}, ${cursor.recordId})`;
}

/** Up to `limit` entries of live routines that follow `cursor`, newest first. */
export async function listJournalEntries(
  { orm }: Reader,
  filter: JournalFilter,
  { cursor, limit }: { cursor?: JournalCursor; limit: number },
): Promise<JournalEntry[]> {
  const conditions = [
    cursor && createCursorCondition(cursor),
    filter.routineId === undefined ? undefined : eq(routineId, filter.routineId),
    // A literal, because SQLite matches a partial index before it binds parameters.
    filter.isPhotoRequired ? sql`${hasPhoto} = 1` : undefined,
    ...createSearchConditions(filter.searchQuery ?? ''),
  ];
  return (
    orm
      .select({
        recordId,
        routineId,
        date,
        completedAt,
        note: records.note,
        photoKey: records.photoRemoteKey,
      })
      .from(journalEntries)
      // CROSS JOIN fixes the join order, so the scan follows the index and stops at `limit`.
      .crossJoin(routines)
      .crossJoin(records)
      .where(
        and(
          ...conditions,
          eq(routines.id, routineId),
          not(routines.deleted),
          eq(records.id, recordId),
        ),
      )
      .orderBy(desc(date), desc(completedAt), desc(recordId))
      .limit(limit)
  );
}
