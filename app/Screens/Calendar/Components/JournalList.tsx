import { QueryFallback } from '@Components/QueryFallback';
import { ScreenScrollView, useScrollContentStyle } from '@Components/Screen';
import { indexById } from '@Domain/arrays';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useScrollToTop } from '@react-navigation/native';
import { journalPageQuery } from '@Store/journalQueries';
import type { CategorizedRoutine } from '@Store/routineQueries';
import type { JournalFilter } from '@Types/journal';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';

import { type JournalPageState, useJournalPages } from '../hooks/useJournalPages';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalPage } from './JournalPage';

interface JournalListProps {
  routines: CategorizedRoutine[];
  filter: JournalFilter;
  onChangeFilter: (filter: JournalFilter) => void;
}

/**
 * The list's items are pages, and a page holds its entries only while it is mounted. Virtualization
 * therefore releases the rows as well as the views, without moving the scroll position.
 */
export function JournalList({ routines, filter, onChangeFilter }: JournalListProps) {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlatList<JournalPageState>>(null);
  const routinesById = useMemo(() => indexById(routines), [routines]);
  const firstPageQuery = useDatabaseQuery(journalPageQuery, { filter });
  const { pages, setNextCursor, setPageHeight } = useJournalPages(filter);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  if (!firstPageQuery.data?.entries.length) {
    return (
      <ScreenScrollView onScrollBeginDrag={Keyboard.dismiss}>
        {firstPageQuery.isSuccess ? (
          <JournalEmptyState filter={filter} onChangeFilter={onChangeFilter} />
        ) : (
          <QueryFallback query={firstPageQuery} />
        )}
      </ScreenScrollView>
    );
  }

  return (
    <FlatList
      ref={listRef}
      aria-label={t('journal.entries')}
      data={pages}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <JournalPage
          page={item}
          pageIndex={index}
          filter={filter}
          routinesById={routinesById}
          onLoad={setNextCursor}
          onMeasure={setPageHeight}
        />
      )}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={7}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { paddingTop: 0 }]}
    />
  );
}
