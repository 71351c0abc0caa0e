import type { DateString, Occurrence, Routine, Schedule } from '@Types/entities';

import { getWeekdayOfDayNumber, toDayNumber } from './dates';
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

function getOutcome({ status, date }: StreakRow, today: DateString): number {
  if (status === 'done') return DONE;
  if (status === 'rested') return RESTED;
  return status === 'unsettled' && date === today ? PENDING : RESET;
}

function findFirstDate(routine: Routine, rows: readonly StreakRow[]): DateString {
  let firstDate = routine.createdAt;
  for (const row of rows) {
    if (row.date < firstDate && !row.deleted) firstDate = row.date;
  }
  return firstDate;
}

/** Bit `n` is set when `schedule` includes weekday `n`. */
function getWeekdayMask(schedule: Schedule): number {
  let mask = 0;
  for (let weekday = 0; weekday < 7; weekday++) {
    if (includesWeekday(schedule, weekday)) mask |= 1 << weekday;
  }
  return mask;
}

/** One outcome for each day from `startDay` through `endDay`. */
function listOutcomes(
  routine: Routine,
  rows: readonly StreakRow[],
  startDay: number,
  endDay: number,
  today: DateString,
): Uint8Array {
  const outcomes = new Uint8Array(Math.max(0, endDay - startDay + 1));
  const todayDay = toDayNumber(today);

  // Each pass overrides the one before: makeups, scheduled dates, settled regular occurrences.
  for (const row of rows) {
    if (!row.isMakeup || row.deleted) continue;
    const index = toDayNumber(row.date) - startDay;
    outcomes[index] = Math.max(outcomes[index] ?? NOT_DUE, getOutcome(row, today));
  }

  let day = Math.max(startDay, toDayNumber(routine.createdAt));
  for (const schedule of [...routine.previousSchedules, { ...routine, endDate: today }]) {
    const mask = getWeekdayMask(schedule);
    const lastDay = Math.min(endDay, toDayNumber(schedule.endDate));
    for (let weekday = getWeekdayOfDayNumber(day); day <= lastDay; day++) {
      if (mask & (1 << weekday)) outcomes[day - startDay] = day === todayDay ? PENDING : RESET;
      weekday = (weekday + 1) % 7;
    }
  }

  for (const row of rows) {
    if (row.isMakeup || row.deleted || row.status === 'unsettled') continue;
    // A typed array ignores a write outside its bounds, so rows outside the interval drop out.
    outcomes[toDayNumber(row.date) - startDay] = getOutcome(row, today);
  }
  return outcomes;
}

/** Continues `initial`, the streak at the end of `after`, over the interval. */
export function advanceStreak(
  initial: Streak,
  routine: Routine,
  rows: readonly StreakRow[],
  { after, through, today }: StreakInterval,
): Streak & { hasReset: boolean } {
  const startDay = after ? toDayNumber(after) + 1 : toDayNumber(findFirstDate(routine, rows));
  const outcomes = listOutcomes(routine, rows, startDay, toDayNumber(through), today);
  let { currentStreak, bestStreak } = initial;
  let hasReset = false;
  for (let index = 0; index < outcomes.length; index++) {
    const outcome = outcomes[index];
    if (outcome === DONE) {
      currentStreak++;
      if (currentStreak > bestStreak) bestStreak = currentStreak;
    } else if (outcome === RESET) {
      currentStreak = 0;
      hasReset = true;
    }
  }
  return { currentStreak, bestStreak, hasReset };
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
