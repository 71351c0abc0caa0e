import type { Reader } from '@Database/database';
import { listEvents } from '@Database/eventRepository';
import { listOccurrences } from '@Database/occurrenceRepository';
import { listRecords } from '@Database/recordRepository';
import { groupBy, indexById } from '@Domain/arrays';
import { calculateCompletion, type Completion, summarizeCompletion } from '@Domain/completion';
import { addDays, getDayRange, getPeriodRange, listDates } from '@Domain/dates';
import { type DueOccurrence, listDueOccurrences } from '@Domain/dueOccurrences';
import { getPromptRange, listUnsettledOccurrences } from '@Domain/missedDays';
import { getOccurrenceId } from '@Domain/occurrenceId';
import type {
  CalendarEvent,
  Category,
  CompletionRecord,
  DateString,
  Occurrence,
} from '@Types/entities';

import { defineQuery } from './queries';
import { type CategorizedRoutine, loadRoutineCatalog } from './routineQueries';
import { loadCurrentStreaks } from './streaks';

/** Every active schedule repeats within a week, and a makeup is at most a week ahead. */
const LOOKAHEAD_DAY_COUNT = 7;

export interface RoutineOccurrence {
  occurrence: DueOccurrence;
  routine: CategorizedRoutine;
}

export interface RoutineItem extends RoutineOccurrence {
  type: 'routine';
  id: string;
  records: CompletionRecord[];
  streak: number;
}

export interface CategoryItem {
  type: 'category';
  id: string;
  category: Category | null;
  completion: Completion;
}

export type TodayItem = CategoryItem | RoutineItem;

export interface DayCompletion extends Completion {
  date: DateString;
}

export interface TodayData {
  today: DateString;
  routineCount: number;
  activeRoutineCount: number;
  /** Each category that has something due, followed by its routines. */
  items: TodayItem[];
  completion: Completion;
  week: DayCompletion[];
  events: CalendarEvent[];
  /** Past occurrences for the missed-day card, most recent first. */
  unsettled: RoutineOccurrence[];
  /** The first pending occurrence from today on. */
  next: RoutineOccurrence | null;
}

function attachRoutines(
  occurrences: readonly DueOccurrence[],
  routines: readonly CategorizedRoutine[],
): RoutineOccurrence[] {
  const routinesById = indexById(routines);
  return occurrences.flatMap((occurrence) => {
    const routine = routinesById.get(occurrence.routineId);
    return routine ? { occurrence, routine } : [];
  });
}

async function loadRoutineItems(
  reader: Reader,
  dueOccurrences: readonly RoutineOccurrence[],
  today: DateString,
): Promise<RoutineItem[]> {
  const storedIds = dueOccurrences.flatMap(({ occurrence }) => occurrence.storedRow?.id ?? []);
  const records = groupBy(await listRecords(reader, storedIds), (record) => record.occurrenceId);
  const dueRoutines = [...new Set(dueOccurrences.map(({ routine }) => routine))];
  const streaks = await loadCurrentStreaks(reader, dueRoutines, today);
  return dueOccurrences.map(({ occurrence, routine }) => {
    const id = occurrence.storedRow?.id ?? getOccurrenceId(occurrence);
    const streak = streaks[routine.id] ?? 0;
    return { type: 'routine', id, occurrence, routine, records: records.get(id) ?? [], streak };
  });
}

function insertCategoryItems(routineItems: readonly RoutineItem[], today: DateString): TodayItem[] {
  const groups = groupBy(routineItems, ({ routine }) => routine.category);
  return [...groups].flatMap(([category, items]) => {
    const occurrences = items.map(({ occurrence }) => occurrence);
    const completion = summarizeCompletion(occurrences, today);
    const id = category?.id ?? 'uncategorized';
    return [{ type: 'category', id, category, completion }, ...items];
  });
}

function calculateWeek(
  routines: readonly CategorizedRoutine[],
  rows: readonly Occurrence[],
  today: DateString,
): DayCompletion[] {
  return listDates(getPeriodRange('week', today)).map((date) => ({
    date,
    ...calculateCompletion(routines, rows, getDayRange(date), today),
  }));
}

async function loadToday(reader: Reader, today: DateString): Promise<TodayData> {
  const { routines } = await loadRoutineCatalog(reader);
  const end = addDays(today, LOOKAHEAD_DAY_COUNT);
  // The prompt range also covers the past days of this week.
  const rows = await listOccurrences(reader, { start: getPromptRange(today).start, end });
  const upcoming = listDueOccurrences(routines, rows, { start: today, end });
  const dueToday = upcoming.filter(({ date }) => date === today);
  const pending = upcoming.filter(({ status }) => status === 'unsettled');
  const routineItems = await loadRoutineItems(reader, attachRoutines(dueToday, routines), today);
  return {
    today,
    routineCount: routines.length,
    activeRoutineCount: routines.filter(({ active }) => active).length,
    items: insertCategoryItems(routineItems, today),
    completion: summarizeCompletion(dueToday, today),
    week: calculateWeek(routines, rows, today),
    events: await listEvents(reader, getDayRange(today)),
    unsettled: attachRoutines(listUnsettledOccurrences(routines, rows, today), routines),
    next: attachRoutines(pending, routines)[0] ?? null,
  };
}

export const todayQuery = defineQuery({
  name: 'today',
  topics: ['categories', 'routines', 'occurrences', 'records', 'events'],
  load: loadToday,
});
