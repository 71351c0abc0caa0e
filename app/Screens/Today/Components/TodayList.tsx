import { EventRow } from '@Components/EventRow';
import { Column } from '@Components/Layout';
import { type ReorderableItem, ReorderableList } from '@Components/ReorderableList';
import { useScrollContentStyle } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/theme';
import { getCompletionTotal } from '@Domain/completion';
import { useActionRunner } from '@Hooks/useActionRunner';
import { moveRoutine } from '@Store/routineActions';
import type { CategoryItem, TodayItem } from '@Store/todayQuery';
import type { CalendarEvent } from '@Types/entities';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findDropTarget } from '../findDropTarget';
import { RoutineRow, type RoutineRowHandlers } from './RoutineRow';

/** Fills the tallest phone in the first render. */
const INITIAL_ITEM_COUNT = 14;

interface TodayListProps extends RoutineRowHandlers {
  items: TodayItem[];
  events: CalendarEvent[];
  header: ReactElement;
  emptyState: ReactElement;
}

function getItemId({ id }: TodayItem): string {
  return id;
}

function isSameRoutine(item: TodayItem, other: TodayItem): boolean {
  return (
    item.type === 'routine' && other.type === 'routine' && item.routine.id === other.routine.id
  );
}

function CategoryHeader({ item: { category, completion } }: { item: CategoryItem }) {
  const { t } = useTranslation();
  const total = getCompletionTotal(completion);
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader
        title={category?.name ?? t('common.uncategorized')}
        detail={
          total === 0
            ? t('common.status.rested')
            : t('common.countOfTotal', { done: completion.doneCount, total })
        }
      />
    </View>
  );
}

function EventSection({ events }: { events: CalendarEvent[] }) {
  const { t } = useTranslation();
  if (events.length === 0) return null;
  return (
    <Column gap="sm" style={styles.events}>
      <SectionHeader title={t('today.events')} />
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </Column>
  );
}

export function TodayList(props: TodayListProps) {
  const { items, events, header, emptyState, onCompleted, onOpenNote } = props;
  const { runAction } = useActionRunner();
  const contentStyle = useScrollContentStyle();

  const renderItem = useCallback(
    ({ item, ...dragState }: ReorderableItem<TodayItem>) =>
      item.type === 'category' ? (
        <CategoryHeader item={item} />
      ) : (
        <View style={styles.row}>
          <RoutineRow
            item={item}
            {...dragState}
            onCompleted={onCompleted}
            onOpenNote={onOpenNote}
          />
        </View>
      ),
    [onCompleted, onOpenNote],
  );

  async function saveMove(item: TodayItem, reorderedItems: TodayItem[]) {
    if (item.type !== 'routine') return false;
    const target = findDropTarget(item, items, reorderedItems);
    return runAction((runtime) => moveRoutine(runtime, { routineId: item.routine.id, ...target }));
  }

  return (
    <ReorderableList
      items={items}
      getKey={getItemId}
      renderItem={renderItem}
      minIndex={1}
      isSameGroup={isSameRoutine}
      onMove={saveMove}
      initialNumToRender={INITIAL_ITEM_COUNT}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<EventSection events={events} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  sectionHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  row: { paddingVertical: SPACING.xs },
  events: { paddingTop: SPACING.sm },
});
