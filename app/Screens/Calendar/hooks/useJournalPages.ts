import type { JournalCursor, JournalFilter } from '@Types/journal';
import { useCallback, useState } from 'react';

/** All that stays in memory of a page that is scrolled out of view. */
export interface JournalPageState {
  /** Undefined for the first page. */
  cursor?: JournalCursor;
  /** The measured height, which the page occupies while its entries load again. */
  height?: number;
}

const INITIAL_PAGES: JournalPageState[] = [{}];

function linkNextPage(pages: JournalPageState[], pageIndex: number, cursor: JournalCursor | null) {
  const nextPage = pages[pageIndex + 1];
  if (cursor === null) return nextPage ? pages.slice(0, pageIndex + 1) : pages;
  if (!nextPage) return [...pages, { cursor }];
  if (nextPage.cursor?.recordId === cursor.recordId) return pages;
  return pages.map((page) => (page === nextPage ? { ...page, cursor } : page));
}

/**
 * The pages found so far for `filter`. Each loaded page reports where the next one starts, so a
 * write that shifts a boundary leaves neither a gap nor a duplicate.
 */
export function useJournalPages(filter: JournalFilter) {
  const [state, setState] = useState({ filter, pages: INITIAL_PAGES });
  if (state.filter !== filter) setState({ filter, pages: INITIAL_PAGES });

  const updatePages = useCallback((update: (pages: JournalPageState[]) => JournalPageState[]) => {
    setState((current) => {
      const pages = update(current.pages);
      return pages === current.pages ? current : { ...current, pages };
    });
  }, []);

  const setNextCursor = useCallback(
    (pageIndex: number, cursor: JournalCursor | null) =>
      updatePages((pages) =>
        pageIndex < pages.length ? linkNextPage(pages, pageIndex, cursor) : pages,
      ),
    [updatePages],
  );

  const setPageHeight = useCallback(
    (pageIndex: number, height: number) =>
      updatePages((pages) =>
        pages.map((page, index) => (index === pageIndex ? { ...page, height } : page)),
      ),
    [updatePages],
  );

  return { pages: state.pages, setNextCursor, setPageHeight };
}
