import { listEvents } from '@Database/eventRepository';
import { listOccurrences } from '@Database/occurrenceRepository';
import { listRecords } from '@Database/recordRepository';
import { listRoutines } from '@Database/routineRepository';
import { groupBy } from '@Domain/arrays';
import { calculateCompletion, type Completion, summarizeCompletion } from '@Domain/completion';
import { getDayRange, listDates } from '@Domain/dates';
import { type DueOccurrence, listDueOccurrences } from '@Domain/dueOccurrences';
import { getOccurrenceId } from '@Domain/occurrenceId';
import { hasContent } from '@Domain/records';
import type {
  CalendarEvent,
  CompletionRecord,
  DateRange,
  DateString,
  Occurrence,
} from '@Types/entities';

import { defineQuery } from './queries';
import { type CategorizedRoutine, loadRoutineCatalog } from './routineQueries';

export interface DaySummary {
  completion: Completion;
  eventCount: number;
  /** Unsettled makeups, counted from today on. */
  pendingMakeupCount: number;
}

export const monthQuery = defineQuery<
  Record<DateString, DaySummary>,
  { month: DateRange; today: DateString }
>({
  name: 'month',
  topics: ['routines', 'occurrences', 'events'],
  async load(reader, { month, today }) {
    const routines = await listRoutines(reader);
    const dueOccurrences = listDueOccurrences(
      routines,
      await listOccurrences(reader, month),
      month,
    );
    const dueByDate = groupBy(dueOccurrences, ({ date }) => date);
    const eventsByDate = groupBy(await listEvents(reader, month), ({ date }) => date);

    function summarizeDay(date: DateString): DaySummary {
      const due = dueByDate.get(date) ?? [];
      const makeups = due.filter(({ isMakeup, status }) => isMakeup && status === 'unsettled');
      return {
        completion: summarizeCompletion(due, today),
        eventCount: eventsByDate.get(date)?.length ?? 0,
        pendingMakeupCount: date < today ? 0 : makeups.length,
      };
    }

    return Object.fromEntries(listDates(month).map((date) => [date, summarizeDay(date)]));
  },
});

export interface AgendaItem {
  id: string;
  routine: CategorizedRoutine;
  occurrence: DueOccurrence;
  /** Earliest completion first, empty ones included. */
  records: CompletionRecord[];
  /** The records that have a note or a photo. */
  notes: CompletionRecord[];
}

function listAgendaItems(
  routine: CategorizedRoutine,
  rows: Occurrence[],
  dayRecords: CompletionRecord[],
  range: DateRange,
): AgendaItem[] {
  function createItem(occurrence: DueOccurrence): AgendaItem {
    const id = occurrence.storedRow?.id ?? getOccurrenceId(occurrence);
    const records = dayRecords.filter(({ occurrenceId }) => occurrenceId === id);
    const notes = records.filter(hasContent);
    return { id, routine, occurrence, records, notes };
  }

  const dueItems = listDueOccurrences([routine], rows, range).map(createItem);
  // A schedule change can leave a note on a blank date that is no longer due.
  const unscheduledItems = rows
    .filter((row) => row.routineId === routine.id && !dueItems.some(({ id }) => id === row.id))
    .map((row) => createItem({ ...row, storedRow: row }))
    .filter(({ notes }) => notes.length > 0);
  return [...unscheduledItems, ...dueItems];
}

interface Agenda {
  date: DateString;
  completion: Completion;
  items: AgendaItem[];
  events: CalendarEvent[];
}

export const agendaQuery = defineQuery<Agenda, { date: DateString; today: DateString }>({
  name: 'agenda',
  topics: ['categories', 'routines', 'occurrences', 'records', 'events'],
  async load(reader, { date, today }) {
    const range = getDayRange(date);
    const { routines } = await loadRoutineCatalog(reader);
    const rows = await listOccurrences(reader, range);
    const occurrenceIds = rows.map(({ id }) => id);
    const records = await listRecords(reader, occurrenceIds);
    return {
      date,
      completion: calculateCompletion(routines, rows, range, today),
      items: routines.flatMap((routine) => listAgendaItems(routine, rows, records, range)),
      events: await listEvents(reader, range),
    };
  },
});
