import type { CompletionRecord, DateRange, DateString, Occurrence, Routine } from '@Types/entities';
import type { RateCounts, RoutineSuggestion, Suggestion } from '@Types/insights';

import { compareStrings, groupBy } from './arrays';
import {
  addDays,
  countDaysBetween,
  formatMinuteOfDay,
  getEarlierDate,
  getLaterDate,
  getLocalDate,
  getLocalTime,
  getPeriodRange,
  getWeekday,
  parseMinuteOfDay,
} from './dates';
import { type DueOccurrence, listDueOccurrences } from './dueOccurrences';
import { countSamples, isBelowPercent } from './rates';
import { listScheduledWeekdays } from './schedule';

export const REQUIRED_DAY_COUNT = 7;
const WINDOW_DAY_COUNT = 28;
const LOW_WEEKDAY_RATE_PERCENT = 50;
const HIGH_ROUTINE_RATE_PERCENT = 70;
const LOW_ROUTINE_RATE_PERCENT = 40;
const MIN_WEEKDAY_SAMPLE_COUNT = 2;
const MIN_SAMPLE_COUNT = 3;
const MAX_DELAY_MINUTES = 120;
const REMINDER_STEP_MINUTES = 15;

interface SuggestionInput {
  routines: readonly Routine[];
  occurrences: readonly Occurrence[];
  records: readonly CompletionRecord[];
  today: DateString;
}

/** One active routine's data in the window. */
interface Evidence {
  routine: Routine;
  due: DueOccurrence[];
  recordsByOccurrenceId: Map<string, CompletionRecord[]>;
  today: DateString;
}

interface Candidate {
  suggestion: RoutineSuggestion;
  /** The candidate with the lowest rank is selected. */
  rank: number;
  sampleCount: number;
}

function countDaysOfData(routines: readonly Routine[], today: DateString): number {
  const createdDates = routines.filter(({ deleted }) => !deleted).map(({ createdAt }) => createdAt);
  return countDaysBetween(createdDates.reduce(getEarlierDate, today), today);
}

/** The dates that this week's suggestion is based on. */
export function getSuggestionWindow(routines: readonly Routine[], today: DateString): DateRange {
  const firstDate = addDays(today, -countDaysOfData(routines, today));
  const monday = getPeriodRange('week', today).start;
  return countDaysBetween(firstDate, monday) < REQUIRED_DAY_COUNT
    ? { start: firstDate, end: addDays(firstDate, REQUIRED_DAY_COUNT - 1) }
    : {
        start: getLaterDate(firstDate, addDays(monday, -WINDOW_DAY_COUNT)),
        end: addDays(monday, -1),
      };
}

function rankByLowestRate({ doneCount, sampleCount }: RateCounts) {
  return { rank: doneCount / sampleCount, sampleCount };
}

function findLowRateWeekdays({ routine, due, today }: Evidence): Candidate[] {
  const weekdays = listScheduledWeekdays(routine);
  const regular = due.filter(({ isMakeup }) => !isMakeup);
  const overallCounts = countSamples(regular, today);
  if (weekdays.length < 2 || isBelowPercent(overallCounts, HIGH_ROUTINE_RATE_PERCENT)) return [];

  const dueByWeekday = groupBy(regular, ({ date }) => getWeekday(date));
  return weekdays.flatMap((weekday): Candidate[] => {
    const weekdayCounts = countSamples(dueByWeekday.get(weekday) ?? [], today);
    if (weekdayCounts.sampleCount < MIN_WEEKDAY_SAMPLE_COUNT) return [];
    if (!isBelowPercent(weekdayCounts, LOW_WEEKDAY_RATE_PERCENT)) return [];
    const details = { routineId: routine.id, weekday, weekdayCounts, overallCounts };
    return [
      { suggestion: { kind: 'removeWeekday', ...details }, ...rankByLowestRate(weekdayCounts) },
    ];
  });
}

function findLowRateRoutine({ routine, due, today }: Evidence): Candidate[] {
  const overallCounts = countSamples(due, today);
  if (overallCounts.sampleCount < MIN_SAMPLE_COUNT) return [];
  if (!isBelowPercent(overallCounts, LOW_ROUTINE_RATE_PERCENT)) return [];
  const suggestion = { kind: 'reduceRoutine' as const, routineId: routine.id, overallCounts };
  return [{ suggestion, ...rankByLowestRate(overallCounts) }];
}

/** The minute of the day of each completion that was entered on its own date. */
function listCompletionMinutes({ due, recordsByOccurrenceId }: Evidence): number[] {
  return due.flatMap(({ status, date, storedRow }) => {
    const records = status === 'done' && storedRow && recordsByOccurrenceId.get(storedRow.id);
    if (!records) return [];
    const instant = new Date(
      Math.min(...records.map(({ completedAt }) => Date.parse(completedAt))),
    );
    return getLocalDate(instant) === date ? parseMinuteOfDay(getLocalTime(instant)) : [];
  });
}

function findEarlyReminder(evidence: Evidence): Candidate[] {
  const { id, reminderTime } = evidence.routine;
  if (reminderTime === null) return [];
  const minutes = listCompletionMinutes(evidence);
  if (minutes.length < MIN_SAMPLE_COUNT) return [];
  const averageMinute = minutes.reduce((sum, minute) => sum + minute) / minutes.length;
  const delayMinutes = averageMinute - parseMinuteOfDay(reminderTime);
  if (delayMinutes <= MAX_DELAY_MINUTES) return [];

  const suggestedMinute = Math.floor(averageMinute / REMINDER_STEP_MINUTES) * REMINDER_STEP_MINUTES;
  const suggestion = {
    kind: 'moveReminder' as const,
    routineId: id,
    reminderTime,
    suggestedTime: formatMinuteOfDay(suggestedMinute),
    averageDelayMinutes: Math.round(delayMinutes),
    completionCount: minutes.length,
  };
  return [{ suggestion, rank: -delayMinutes, sampleCount: minutes.length }];
}

function findCompletedRoutine({ routine, due, today }: Evidence): Candidate[] {
  const overallCounts = countSamples(due, today);
  if (overallCounts.doneCount === 0) return [];
  const { rank, sampleCount } = rankByLowestRate(overallCounts);
  const suggestion = {
    kind: 'highlightBestRoutine' as const,
    routineId: routine.id,
    overallCounts,
  };
  return [{ suggestion, rank: -rank, sampleCount }];
}

/** In order of precedence. */
const RULES = [findLowRateWeekdays, findLowRateRoutine, findEarlyReminder, findCompletedRoutine];

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    first.rank - second.rank ||
    second.sampleCount - first.sampleCount ||
    compareStrings(first.suggestion.routineId, second.suggestion.routineId)
  );
}

/** The best candidate of the first rule that has one, or null when no rule matches. */
export function selectSuggestion(input: SuggestionInput): Suggestion | null {
  const { routines, occurrences, records, today } = input;
  const remainingDayCount = REQUIRED_DAY_COUNT - countDaysOfData(routines, today);
  if (remainingDayCount > 0) return { kind: 'insufficientData', remainingDayCount };

  const activeRoutines = routines.filter(({ active }) => active);
  const due = listDueOccurrences(activeRoutines, occurrences, getSuggestionWindow(routines, today));
  const dueByRoutineId = groupBy(due, ({ routineId }) => routineId);
  const recordsByOccurrenceId = groupBy(
    records.filter(({ deleted }) => !deleted),
    ({ occurrenceId }) => occurrenceId,
  );
  for (const findCandidates of RULES) {
    const candidates = activeRoutines.flatMap((routine) => {
      const routineDue = dueByRoutineId.get(routine.id) ?? [];
      return findCandidates({ routine, due: routineDue, recordsByOccurrenceId, today });
    });
    const [best] = candidates.sort(compareCandidates);
    if (best) return best.suggestion;
  }
  return null;
}
