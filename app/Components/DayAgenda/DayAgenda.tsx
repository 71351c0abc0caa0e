import { getCompletionTotal } from '@Domain/completion';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useNavigation } from '@react-navigation/native';
import { type AgendaItem, agendaQuery } from '@Store/calendarQueries';
import type { DateString } from '@Types/entities';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyCard } from '../EmptyCard';
import { EventRow } from '../EventRow';
import { Column } from '../Layout';
import { QueryFallback } from '../QueryFallback';
import { SectionHeader } from '../SectionHeader';
import { OccurrenceCard } from './OccurrenceCard';
import { OccurrenceEditor } from './OccurrenceEditor';

export interface AgendaHeaderProps {
  title: string;
  /** "2 of 4"; undefined when nothing counts on this date. */
  progressLabel?: string;
  completionRate: number | null;
}

interface DayAgendaProps {
  date: DateString;
  Header?: ComponentType<AgendaHeaderProps>;
}

function CompactHeader({ title, progressLabel }: AgendaHeaderProps) {
  return <SectionHeader title={title} detail={progressLabel} />;
}

/** One day's occurrences, notes, photos and events, for the month view and for Day detail. */
export function DayAgenda({ date: requestedDate, Header = CompactHeader }: DayAgendaProps) {
  const { t } = useTranslation();
  const { getDateLabel } = useDateLabels();
  const navigation = useNavigation();
  const query = useDatabaseQuery(agendaQuery, { date: requestedDate, today: useToday() });
  // A copy, so that a typed note survives midnight and a sync that removes the item from the list.
  const [openedItem, setOpenedItem] = useState<AgendaItem | null>(null);

  if (!query.isSuccess) return <QueryFallback query={query} />;

  const { date, completion, items, events } = query.data;
  const total = getCompletionTotal(completion);
  const editedItem = items.find(({ id }) => id === openedItem?.id) ?? openedItem;

  return (
    <Column gap="md">
      <Header
        title={getDateLabel(date)}
        completionRate={completion.completionRate}
        progressLabel={
          total > 0 ? t('common.countOfTotal', { done: completion.doneCount, total }) : undefined
        }
      />
      <Column gap="sm">
        {items.length + events.length === 0 && <EmptyCard icon="cafe" message={t('day.empty')} />}
        {items.map((item) => (
          <OccurrenceCard key={item.id} item={item} onEdit={setOpenedItem} />
        ))}
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Column>
      <Button
        label={t('day.addEvent')}
        icon="add"
        variant="soft"
        onPress={() => navigation.navigate('EventEditor', { date: requestedDate })}
      />
      {editedItem && <OccurrenceEditor item={editedItem} onClose={() => setOpenedItem(null)} />}
    </Column>
  );
}
