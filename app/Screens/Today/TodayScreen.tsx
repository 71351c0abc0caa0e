import { NoteSheet } from '@Components/NoteSheet/NoteSheet';
import { QueryFallback } from '@Components/QueryFallback';
import { Screen } from '@Components/Screen';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useSetting } from '@Hooks/useSetting';
import { type RoutineItem, todayQuery } from '@Store/todayQuery';
import type { CompletionRecord } from '@Types/entities';
import { useCallback, useState } from 'react';

import { Celebration } from './Components/Celebration';
import { LaunchQuote } from './Components/LaunchQuote';
import { NoRoutinesState } from './Components/NoRoutinesState';
import { NothingDueState } from './Components/NothingDueState';
import { TodayHeader } from './Components/TodayHeader';
import { TodayList } from './Components/TodayList';

/** A copy of the row, so that the sheet stays on its date when Today advances at midnight. */
interface NoteTarget {
  item: RoutineItem;
  record: CompletionRecord | null;
  isAfterCompletion: boolean;
}

export function TodayScreen() {
  const query = useDatabaseQuery(todayQuery, useToday());
  const isNoteSheetEnabled = useSetting('isNoteSheetEnabled');
  const [noteTarget, setNoteTarget] = useState<NoteTarget | null>(null);
  const [hasNewCompletion, setHasNewCompletion] = useState(false);
  // Placeholder data is the previous day's, and a tap on one of its rows would change that day.
  const data = query.isSuccess && !query.isPlaceholderData ? query.data : undefined;

  const openNote = useCallback((item: RoutineItem, record: CompletionRecord | null) => {
    setNoteTarget({ item, record, isAfterCompletion: false });
  }, []);
  const handleCompleted = useCallback(
    (item: RoutineItem, record: CompletionRecord) => {
      setHasNewCompletion(true);
      if (isNoteSheetEnabled) {
        setNoteTarget((target) => target ?? { item, record, isAfterCompletion: true });
      }
    },
    [isNoteSheetEnabled],
  );
  const finishCelebration = useCallback(() => setHasNewCompletion(false), []);

  function renderEmptyState() {
    if (!data) return <QueryFallback query={query} />;
    return data.routineCount === 0 ? <NoRoutinesState /> : <NothingDueState data={data} />;
  }

  function renderNoteSheet({ item, record, isAfterCompletion }: NoteTarget) {
    const latestItem = data?.items.find(({ id }) => id === item.id);
    const streak = latestItem?.type === 'routine' ? latestItem.streak : item.streak + 1;
    return (
      <NoteSheet
        occurrence={item.occurrence}
        routine={item.routine}
        record={record}
        streak={isAfterCompletion ? streak : undefined}
        onClose={() => setNoteTarget(null)}
      />
    );
  }

  return (
    <Screen>
      <TodayList
        items={data?.items ?? []}
        events={data?.events ?? []}
        header={<TodayHeader data={data} isReloading={query.isFetching} />}
        emptyState={renderEmptyState()}
        onCompleted={handleCompleted}
        onOpenNote={openNote}
      />
      {noteTarget && renderNoteSheet(noteTarget)}
      {hasNewCompletion && !noteTarget && data?.completion.completionRate === 1 && (
        <Celebration onFinish={finishCelebration} />
      )}
      <LaunchQuote />
    </Screen>
  );
}
