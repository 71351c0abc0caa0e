import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { EmptyState } from '@Components/EmptyState';
import { EventRow } from '@Components/EventRow';
import { Column, Row } from '@Components/Layout';
import { QueryFallback } from '@Components/QueryFallback';
import { useScrollContentStyle } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/theme';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useFormatter } from '@Hooks/useFormatter';
import { capitalize } from '@Locales/formatter';
import { useNavigation } from '@react-navigation/native';
import { type EventPeriod, nearestEventsQuery } from '@Store/editorQueries';
import type { CalendarEvent } from '@Types/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

const PAGE_SIZE = 40;
const PERIODS: EventPeriod[] = ['upcoming', 'past'];

function PagedEvents({ period }: { period: EventPeriod }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(nearestEventsQuery, { period, today: useToday(), limit });
  if (!query.isSuccess) return <QueryFallback query={query} />;
  const events = query.data;

  function renderEvent({ item, index }: ListRenderItemInfo<CalendarEvent>) {
    const isFirstOfMonth = !events[index - 1]?.date.startsWith(
      item.date.slice(0, 'YYYY-MM'.length),
    );
    return (
      <Column gap="sm" style={styles.cell}>
        {isFirstOfMonth && <SectionHeader title={capitalize(formatDate(item.date, 'monthYear'))} />}
        <EventRow event={item} showsDate />
      </Column>
    );
  }

  return (
    <FlatList
      testID="event-list"
      data={events}
      renderItem={renderEvent}
      contentContainerStyle={contentStyle}
      onEndReached={() => {
        if (events.length === limit) setLimit(limit + PAGE_SIZE);
      }}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-clear"
          title={t(`routinesAndEvents.${period}EmptyTitle`)}
          message={t(`routinesAndEvents.${period}EmptyMessage`)}
        >
          <Button
            label={t('routinesAndEvents.addEvent')}
            onPress={() => navigation.navigate('EventEditor')}
          />
        </EmptyState>
      }
    />
  );
}

export function EventList() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  return (
    <>
      <Row role="radiogroup" gap="sm" isWrapping style={styles.periods}>
        {PERIODS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`routinesAndEvents.${option}`)}
            isSelected={option === period}
            onPress={() => setPeriod(option)}
          />
        ))}
      </Row>
      <PagedEvents key={period} period={period} />
    </>
  );
}

const styles = StyleSheet.create({
  periods: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
  cell: { paddingBottom: SPACING.sm },
});
