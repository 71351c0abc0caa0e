import type { DateRange, DateString, Occurrence, Routine } from '@Types/entities';

import { getEarlierDate } from './dates';
import { type DueOccurrence, listDueOccurrences } from './dueOccurrences';

export interface Completion {
  doneCount: number;
  /** Includes rested occurrences. */
  dueCount: number;
  restedCount: number;
  /** Today's unsettled occurrences. */
  pendingCount: number;
  /** `doneCount / (dueCount - restedCount)`, or null when the denominator is 0. */
  completionRate: number | null;
}

/** The denominator of `completionRate`, which screens show as "done of total". */
export function getCompletionTotal({ dueCount, restedCount }: Completion): number {
  return dueCount - restedCount;
}

/** Occurrences after `today` count in no figure. */
export function summarizeCompletion(
  dueOccurrences: readonly DueOccurrence[],
  today: DateString,
): Completion {
  const countedOccurrences = dueOccurrences.filter(({ date }) => date <= today);
  const doneCount = countedOccurrences.filter(({ status }) => status === 'done').length;
  const restedCount = countedOccurrences.filter(({ status }) => status === 'rested').length;
  const pending = countedOccurrences.filter(
    ({ status, date }) => status === 'unsettled' && date === today,
  );
  const denominator = countedOccurrences.length - restedCount;
  return {
    doneCount,
    dueCount: countedOccurrences.length,
    restedCount,
    pendingCount: pending.length,
    completionRate: denominator === 0 ? null : doneCount / denominator,
  };
}

export function calculateCompletion(
  routines: readonly Routine[],
  occurrences: readonly Occurrence[],
  { start, end }: DateRange,
  today: DateString,
): Completion {
  const range = { start, end: getEarlierDate(end, today) };
  return summarizeCompletion(listDueOccurrences(routines, occurrences, range), today);
}
