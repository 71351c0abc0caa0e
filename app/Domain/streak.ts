import type { DateString, Occurrence, OccurrenceStatus, Routine } from '@Types/entities';

import { getWeekdayOfDayNumber, toDateString, toDayNumber } from './dates';
import { includesWeekday } from './schedule';

export interface Streak {
  currentStreak: number;
  bestStreak: number;
}

export type StreakRow = Pick<Occurrence, 'date' | 'status' | 'isMakeup' | 'deleted'>;

/** The dates that `advanceStreak` evaluates. */
export interface StreakInterval {
  /** Exclusive. Null starts at the beginning of the routine's history. */
  after: DateString | null;
  /** Inclusive, and not later than `today`. */
  through: DateString;
  today: DateString;
}

export const ZERO_STREAK: Streak = { currentStreak: 0, bestStreak: 0 };

// The outcome of a date. Of several makeups, the one with the highest value decides.
const NOT_DUE = 0;
const RESTED = 1;
const RESET = 2;
const PENDING = 3;
const DONE = 4;

/** About 11 years. */
const MAX_MEMOIZED_DATE_COUNT = 4096;

/** Routines share their dates, and without a JIT a lookup is several times faster than parsing. */
const dayNumberByDate = new Map<DateString, number>();

function memoizeDayNumber(date: DateString): number {
  if (dayNumberByDate.size >= MAX_MEMOIZED_DATE_COUNT) dayNumberByDate.clear();
  const dayNumber = toDayNumber(date);
  dayNumberByDate.set(date, dayNumber);
  return dayNumber;
}

function getOutcome(status: OccurrenceStatus, isToday: boolean): number {
  if (status === 'done') return DONE;
  if (status === 'rested') return RESTED;
  return status === 'unsettled' && isToday ? PENDING : RESET;
}

/** One outcome for each day from `startDay` through `endDay`, as if no row were stored. */
function listBlankOutcomes(routine: Routine, startDay: number, endDay: number, today: DateString) {
  const outcomes = new Uint8Array(Math.max(0, endDay - startDay + 1));
  let firstIndex = Math.max(0, toDayNumber(routine.createdAt) - startDay);
  for (const schedule of [...routine.previousSchedules, { ...routine, endDate: today }]) {
    const endIndex = Math.min(outcomes.length, toDayNumber(schedule.endDate) - startDay + 1);
    if (endIndex <= firstIndex) continue;
    for (let index = firstIndex; index < Math.min(firstIndex + 7, endIndex); index++) {
      const weekday = getWeekdayOfDayNumber(startDay + index);
      if (includesWeekday(schedule, weekday)) outcomes[index] = RESET;
    }
    // Repeats the first week, doubling the filled length each time.
    for (let length = 7; firstIndex + length < endIndex; length *= 2) {
      outcomes.subarray(firstIndex, endIndex).copyWithin(length, 0, length);
    }
    firstIndex = endIndex;
  }
  const todayIndex = toDayNumber(today) - startDay;
  if (outcomes[todayIndex] === RESET) outcomes[todayIndex] = PENDING;
  return outcomes;
}

/** One outcome for each day of `interval`. It makes one pass over `rows`, in any order. */
function listOutcomes(
  routine: Routine,
  rows: readonly StreakRow[],
  interval: StreakInterval,
): Uint8Array {
  const { after, through, today } = interval;
  const startDay = after ? toDayNumber(after) + 1 : toDayNumber(routine.createdAt);
  const outcomes = listBlankOutcomes(routine, startDay, toDayNumber(through), today);
  const makeupOutcomes = new Map<number, number>();
  let minIndex = 0;

  // Without a JIT, `for...of` allocates an iterator result for every row.
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const { date, status, isMakeup, deleted } = rows[rowIndex] as StreakRow;
    if (deleted) continue;
    const index = (dayNumberByDate.get(date) ?? memoizeDayNumber(date)) - startDay;
    // A typed array ignores a write past its end, so rows after the interval drop out.
    if (index < 0) {
      minIndex = Math.min(minIndex, index);
    } else if (isMakeup) {
      const outcome = getOutcome(status, date === today);
      makeupOutcomes.set(index, Math.max(makeupOutcomes.get(index) ?? NOT_DUE, outcome));
    } else if (status === 'done') {
      outcomes[index] = DONE;
    } else if (status !== 'unsettled') {
      outcomes[index] = getOutcome(status, false);
    }
  }
  for (const [index, outcome] of makeupOutcomes) {
    if (outcomes[index] === NOT_DUE) outcomes[index] = outcome;
  }

  const hasRowsBeforeCreation = after === null && minIndex < 0;
  return hasRowsBeforeCreation
    ? listOutcomes(routine, rows, { ...interval, after: toDateString(startDay + minIndex - 1) })
    : outcomes;
}

function countDone(outcomes: Uint8Array, startIndex: number, endIndex: number): number {
  let doneCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    if (outcomes[index] === DONE) doneCount++;
  }
  return doneCount;
}

/** Continues `initial`, the streak at the end of `interval.after`, over the interval. */
export function advanceStreak(
  initial: Streak,
  routine: Routine,
  rows: readonly StreakRow[],
  interval: StreakInterval,
): Streak & { hasReset: boolean } {
  const outcomes = listOutcomes(routine, rows, interval);
  let { currentStreak, bestStreak } = initial;
  let runStart = 0;
  let runEnd = outcomes.indexOf(RESET);
  while (runEnd !== -1) {
    // A finished run matters only if it is long enough to be the best one.
    if (currentStreak + runEnd - runStart > bestStreak) {
      bestStreak = Math.max(bestStreak, currentStreak + countDone(outcomes, runStart, runEnd));
    }
    currentStreak = 0;
    runStart = runEnd + 1;
    runEnd = outcomes.indexOf(RESET, runStart);
  }
  currentStreak += countDone(outcomes, runStart, outcomes.length);
  return { currentStreak, bestStreak: Math.max(bestStreak, currentStreak), hasReset: runStart > 0 };
}

/** `occurrences` is the routine's whole history, in any order. */
export function calculateStreak(
  routine: Routine,
  occurrences: readonly StreakRow[],
  today: DateString,
): Streak {
  const interval = { after: null, through: today, today };
  const { currentStreak, bestStreak } = advanceStreak(ZERO_STREAK, routine, occurrences, interval);
  return { currentStreak, bestStreak };
}
