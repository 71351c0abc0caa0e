import { listJournalEntries } from '@Database/journalRepository';
import type { JournalCursor, JournalEntry, JournalFilter } from '@Types/journal';

import { defineQuery } from './queries';

export const JOURNAL_PAGE_SIZE = 10;

interface JournalPageParameters {
  filter: JournalFilter;
  /** The last entry of the previous page; undefined for the first page. */
  cursor?: JournalCursor;
}

interface JournalPage {
  entries: JournalEntry[];
  /** Null on the last page. */
  nextCursor: JournalCursor | null;
}

export const journalPageQuery = defineQuery<JournalPage, JournalPageParameters>({
  name: 'journalPage',
  topics: ['routines', 'occurrences', 'records'],
  async load(reader, { filter, cursor }) {
    const rows = await listJournalEntries(reader, filter, { cursor, limit: JOURNAL_PAGE_SIZE + 1 });
    const entries = rows.slice(0, JOURNAL_PAGE_SIZE);
    const lastEntry = entries.at(-1);
    if (!lastEntry || rows.length === entries.length) return { entries, nextCursor: null };
    const { date, completedAt, recordId } = lastEntry;
    return { entries, nextCursor: { date, completedAt, recordId } };
  },
});
