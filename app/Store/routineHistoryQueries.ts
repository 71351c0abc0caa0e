import { listJournalEntries } from '@Database/journalRepository';
import { listOccurrences } from '@Database/occurrenceRepository';
import { findRoutine } from '@Database/routineRepository';
import { groupBy } from '@Domain/arrays';
import { getHeatmapStatus, type HeatmapStatus } from '@Domain/calendarGrid';
import { calculateCompletion, type Completion, summarizeCompletion } from '@Domain/completion';
import { getPeriodRange } from '@Domain/dates';
import { type Streak, ZERO_STREAK } from '@Domain/streak';
import type { Trend } from '@Domain/trend';
import type { DateRange, DateString } from '@Types/entities';
import type { Period } from '@Types/insights';
import type { JournalEntry } from '@Types/journal';

import { defineQuery } from './queries';
import { type CategorizedRoutine, loadDueOccurrences, loadRoutineCatalog } from './routineQueries';
import { loadStreaks } from './streaks';
import { loadRoutineTrend } from './trends';

export const RECENT_ENTRY_COUNT = 3;

export interface RoutineHistory {
  routine: CategorizedRoutine;
  streak: Streak;
  /** Over the requested period. */
  completion: Completion;
  trend: Trend;
  recentEntries: JournalEntry[];
  recentPhotos: JournalEntry[];
}

/** Null when the routine is deleted or unknown. */
export const routineHistoryQuery = defineQuery<
  RoutineHistory | null,
  { routineId: string; period: Period; today: DateString }
>({
  name: 'routineHistory',
  topics: ['categories', 'routines', 'occurrences', 'records'],
  async load(reader, { routineId, period, today }) {
    const { routines } = await loadRoutineCatalog(reader);
    const routine = routines.find(({ id }) => id === routineId);
    if (!routine) return null;
    const range = getPeriodRange(period.kind, today, period.offset);
    const occurrences = await listOccurrences(reader, range, [routineId]);
    const streaks = await loadStreaks(reader, [routine], today);
    const page = { limit: RECENT_ENTRY_COUNT };
    return {
      routine,
      streak: streaks[routineId] ?? ZERO_STREAK,
      completion: calculateCompletion([routine], occurrences, range, today),
      trend: await loadRoutineTrend(reader, routine, period.kind, today, period.offset),
      recentEntries: await listJournalEntries(reader, { routineId }, page),
      recentPhotos: await listJournalEntries(reader, { routineId, isPhotoRequired: true }, page),
    };
  },
});

export interface Heatmap {
  range: DateRange;
  /** Lacks the dates on which nothing was due. */
  statuses: Record<DateString, HeatmapStatus>;
}

export const heatmapQuery = defineQuery<Heatmap, { routineId: string; range: DateRange }>({
  name: 'heatmap',
  topics: ['routines', 'occurrences'],
  async load(reader, { routineId, range }) {
    const routine = await findRoutine(reader, routineId);
    const dueOccurrences = routine ? await loadDueOccurrences(reader, routine, range) : [];
    const entries = [...groupBy(dueOccurrences, ({ date }) => date)].map(
      ([date, due]) => [date, getHeatmapStatus(summarizeCompletion(due, date))] as const,
    );
    return { range, statuses: Object.fromEntries(entries) };
  },
});
