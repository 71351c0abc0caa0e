import type { Reader } from '@Database/database';
import { listEvents } from '@Database/eventRepository';
import { hasSettledOccurrence, listOccurrences } from '@Database/occurrenceRepository';
import { listRecords } from '@Database/recordRepository';
import { listRoutines } from '@Database/routineRepository';
import { getSettings } from '@Database/settingsRepository';
import { calculateActiveLoad, getActiveLoadWindow } from '@Domain/activeLoad';
import { isAdjustmentInEffect } from '@Domain/adjustment';
import { groupBy } from '@Domain/arrays';
import { addDays, getPeriodRange } from '@Domain/dates';
import { listDueOccurrences } from '@Domain/dueOccurrences';
import { summarizePeriod } from '@Domain/periodSummary';
import { getSuggestionWindow, selectSuggestion } from '@Domain/suggestion';
import { compareTrends, getTrendWindow, type Trend } from '@Domain/trend';
import type { DateRange, DateString, Routine } from '@Types/entities';
import type { Adjustment, Period, RoutineSuggestion } from '@Types/insights';

import { defineQuery } from './queries';
import { type CategorizedRoutine, loadRoutineCatalog } from './routineQueries';
import { loadStreaks } from './streaks';
import { resolveTrend } from './trends';

export interface RoutineTrend {
  routine: CategorizedRoutine;
  trend: Trend;
}

export interface LongestStreak {
  dayCount: number;
  /** Undefined while `dayCount` is 0. */
  routineName?: string;
}

export type SuggestionState =
  | { status: 'waiting'; remainingDayCount: number }
  | { status: 'none' }
  | { status: 'open'; suggestion: RoutineSuggestion; routine: Routine; evidenceRange: DateRange }
  | { status: 'applied'; adjustment: Adjustment; routine: Routine };

function listIds(entities: readonly { id: string }[]): string[] {
  return entities.map(({ id }) => id);
}

/** The chart and the routine trends of one period. */
export const periodInsightsQuery = defineQuery({
  name: 'periodInsights',
  topics: ['categories', 'routines', 'occurrences'],
  async load(reader, { period, today }: { period: Period; today: DateString }) {
    const { routines } = await loadRoutineCatalog(reader);
    const trendWindow = getTrendWindow(period, today);
    const occurrences = await listOccurrences(reader, trendWindow.range, listIds(routines));
    const dueOccurrences = listDueOccurrences(routines, occurrences, trendWindow.range);
    const dueByRoutineId = groupBy(dueOccurrences, ({ routineId }) => routineId);

    const trends: RoutineTrend[] = [];
    for (const routine of routines) {
      const routineDue = dueByRoutineId.get(routine.id) ?? [];
      const isDueInPeriod = routineDue.some(({ date }) => date >= trendWindow.current.start);
      if (isDueInPeriod || (period.offset === 0 && routine.active)) {
        trends.push({
          routine,
          trend: await resolveTrend(reader, routine, routineDue, trendWindow),
        });
      }
    }
    return {
      summary: summarizePeriod(dueOccurrences, period, today),
      hasEarlierPeriod: routines.some(({ createdAt }) => createdAt < trendWindow.current.start),
      precedesHistory: routines.every(({ createdAt }) => createdAt > trendWindow.current.end),
      trends: trends.sort((first, second) => compareTrends(first.trend, second.trend)),
    };
  },
});

async function loadSuggestionState(
  reader: Reader,
  routines: readonly Routine[],
  today: DateString,
): Promise<SuggestionState> {
  const { appliedSuggestion } = await getSettings(reader);
  if (appliedSuggestion?.weekStart === getPeriodRange('week', today).start) {
    const { adjustment } = appliedSuggestion;
    const routine = routines.find(({ id }) => id === adjustment.routineId);
    if (routine && isAdjustmentInEffect(appliedSuggestion, routine)) {
      return { status: 'applied', adjustment, routine };
    }
  }

  const evidenceRange = getSuggestionWindow(routines, today);
  const occurrences = await listOccurrences(reader, evidenceRange, listIds(routines));
  const records = await listRecords(reader, listIds(occurrences));
  const suggestion = selectSuggestion({ routines, occurrences, records, today });
  if (suggestion?.kind === 'insufficientData') {
    return { status: 'waiting', remainingDayCount: suggestion.remainingDayCount };
  }
  const routine = routines.find(({ id }) => id === suggestion?.routineId);
  return suggestion && routine
    ? { status: 'open', suggestion, routine, evidenceRange }
    : { status: 'none' };
}

function findLongestStreak(
  routines: readonly Routine[],
  getDayCount: (routineId: string) => number | undefined,
): LongestStreak {
  let longest: LongestStreak = { dayCount: 0 };
  for (const { id, name } of routines) {
    const dayCount = getDayCount(id) ?? 0;
    if (dayCount > longest.dayCount) longest = { dayCount, routineName: name };
  }
  return longest;
}

async function loadActiveLoad(reader: Reader, routines: readonly Routine[], today: DateString) {
  const occurrences = await listOccurrences(reader, getActiveLoadWindow(today), listIds(routines));
  const week = getPeriodRange('week', today);
  // A reminder fires up to one day before its event.
  const events = await listEvents(reader, { ...week, end: addDays(week.end, 1) });
  return calculateActiveLoad({ routines, occurrences, events, today });
}

/** Everything on Insights that does not depend on the selected period. */
export const insightsOverviewQuery = defineQuery({
  name: 'insightsOverview',
  topics: ['routines', 'occurrences', 'records', 'events', 'settings'],
  async load(reader, today: DateString) {
    const routines = await listRoutines(reader);
    const streaks = await loadStreaks(reader, routines, today);
    const activeRoutines = routines.filter(({ active }) => active);
    return {
      hasRoutines: routines.length > 0,
      hasSettledOccurrence: await hasSettledOccurrence(reader, listIds(routines)),
      currentStreak: findLongestStreak(activeRoutines, (id) => streaks[id]?.currentStreak),
      bestStreak: findLongestStreak(routines, (id) => streaks[id]?.bestStreak),
      suggestionState: await loadSuggestionState(reader, routines, today),
      activeLoad: await loadActiveLoad(reader, routines, today),
    };
  },
});
