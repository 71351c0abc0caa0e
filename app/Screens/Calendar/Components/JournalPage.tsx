import { JournalCard } from '@Components/JournalCard';
import { Column } from '@Components/Layout';
import { QueryFallback } from '@Components/QueryFallback';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/theme';
import { useCompletionTimeLabel } from '@Hooks/useCompletionTimeLabel';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useDateLabels } from '@Hooks/useDateLabels';
import { JOURNAL_PAGE_SIZE, journalPageQuery } from '@Store/journalQueries';
import type { CategorizedRoutine } from '@Store/routineQueries';
import type { JournalCursor, JournalFilter } from '@Types/journal';
import { Fragment, memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JournalPageState } from '../hooks/useJournalPages';

const ESTIMATED_PAGE_HEIGHT = JOURNAL_PAGE_SIZE * 100;

interface JournalPageProps {
  page: JournalPageState;
  pageIndex: number;
  filter: JournalFilter;
  routinesById: Map<string, CategorizedRoutine>;
  onLoad: (pageIndex: number, nextCursor: JournalCursor | null) => void;
  onMeasure: (pageIndex: number, height: number) => void;
}

export const JournalPage = memo(function JournalPage(props: JournalPageProps) {
  const { page, pageIndex, filter, routinesById, onLoad, onMeasure } = props;
  const { getRelativeDateLabel } = useDateLabels();
  const getCompletionTimeLabel = useCompletionTimeLabel();
  const query = useDatabaseQuery(journalPageQuery, { filter, cursor: page.cursor });
  const nextCursor = query.isPlaceholderData ? undefined : query.data?.nextCursor;

  // A new `filter` resets the pages, so the cursor is reported again even if it is unchanged.
  useEffect(() => {
    if (nextCursor !== undefined) onLoad(pageIndex, nextCursor);
  }, [filter, nextCursor, onLoad, pageIndex]);

  if (!query.isSuccess) {
    return (
      <View key="fallback" style={{ minHeight: page.height ?? ESTIMATED_PAGE_HEIGHT }}>
        <View>
          <QueryFallback query={query} />
        </View>
      </View>
    );
  }

  const { entries } = query.data;
  return (
    <Column
      gap="md"
      style={styles.page}
      onLayout={({ nativeEvent }) => onMeasure(pageIndex, nativeEvent.layout.height)}
    >
      {entries.map((entry, index) => {
        const routine = routinesById.get(entry.routineId);
        const previousDate = (entries[index - 1] ?? page.cursor)?.date;
        return (
          <Fragment key={entry.recordId}>
            {entry.date !== previousDate && (
              <SectionHeader title={getRelativeDateLabel(entry.date)} />
            )}
            {routine && (
              <JournalCard
                entry={entry}
                routine={routine}
                detail={getCompletionTimeLabel(entry.date, entry.completedAt)}
              />
            )}
          </Fragment>
        );
      })}
    </Column>
  );
});

const styles = StyleSheet.create({
  page: { paddingBottom: SPACING.md },
});
