import type { DateString } from '@Types/entities';
import type { RateCounts } from '@Types/insights';

import { getCompletionTotal, summarizeCompletion } from './completion';
import type { DueOccurrence } from './dueOccurrences';

/** Rested occurrences and today's pending ones are not samples. */
export function countSamples(
  dueOccurrences: readonly DueOccurrence[],
  today: DateString,
): RateCounts {
  const completion = summarizeCompletion(dueOccurrences, today);
  const sampleCount = getCompletionTotal(completion) - completion.pendingCount;
  return { doneCount: completion.doneCount, sampleCount };
}

export function getRate({ doneCount, sampleCount }: RateCounts): number | null {
  return sampleCount === 0 ? null : doneCount / sampleCount;
}

/** Compares integers, so that a rate exactly on the threshold is not lost to rounding. */
export function isBelowPercent({ doneCount, sampleCount }: RateCounts, percent: number): boolean {
  return doneCount * 100 < percent * sampleCount;
}

/** Ascending by rate. Both denominators must be positive. */
export function compareRates(first: RateCounts, second: RateCounts): number {
  return first.doneCount * second.sampleCount - second.doneCount * first.sampleCount;
}
