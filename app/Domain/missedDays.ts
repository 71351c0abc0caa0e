import type { DateRange, DateString, Occurrence, OccurrenceKey, Routine } from '@Types/entities';

import { compareStrings } from './arrays';
import { addDays, isInRange } from './dates';
import { type DueOccurrence, listDueOccurrences } from './dueOccurrences';
import { isPausedSince } from './schedule';

const PROMPT_DAY_COUNT = 7;
const MAX_MOVE_DAY_COUNT = 7;

/** The dates that the missed-day card covers. */
export function getPromptRange(today: DateString): DateRange {
  return { start: addDays(today, -PROMPT_DAY_COUNT), end: addDays(today, -1) };
}

/** The dates on which a makeup can be scheduled. */
export function getMoveRange(today: DateString): DateRange {
  return { start: today, end: addDays(today, MAX_MOVE_DAY_COUNT) };
}

export function getMakeupKey(original: OccurrenceKey, date = original.date): OccurrenceKey {
  return { routineId: original.routineId, date, isMakeup: true, originalDate: original.date };
}

export function canMoveOccurrence(
  occurrence: OccurrenceKey,
  hasMakeup: boolean,
  today: DateString,
): boolean {
  return !occurrence.isMakeup && !hasMakeup && isInRange(occurrence.date, getPromptRange(today));
}

/**
 * Unsettled occurrences in the prompt range, prompted or not: most recent first, then in the order
 * of `routines`. Deactivating a routine drops its earlier ones, also after it is active again.
 */
export function listUnsettledOccurrences(
  routines: readonly Routine[],
  occurrences: readonly Occurrence[],
  today: DateString,
): DueOccurrence[] {
  return routines
    .flatMap((routine) =>
      listDueOccurrences([routine], occurrences, getPromptRange(today)).filter(
        ({ status, date }) => status === 'unsettled' && !isPausedSince(routine, date),
      ),
    )
    .sort((first, second) => compareStrings(second.date, first.date));
}
