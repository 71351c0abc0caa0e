import type { Reader } from '@Database/database';
import { findRoutine } from '@Database/routineRepository';
import {
  listStreakCheckpoints,
  listStreakRows,
  saveStreakCheckpoints,
  type StreakCheckpoint,
} from '@Database/streakRepository';
import { groupBy } from '@Domain/arrays';
import { addDays, getPeriodRange } from '@Domain/dates';
import { advanceStreak, type Streak, type StreakInterval, ZERO_STREAK } from '@Domain/streak';
import type { DateString, Routine } from '@Types/entities';

const FIRST_PAGE_DAY_COUNT = 32;

interface CheckpointRequest {
  date: DateString;
  today: DateString;
  needsBestStreak: boolean;
}

/** A Sunday 8 to 14 days ago, so that settling a missed day never invalidates a checkpoint. */
function getCheckpointDate(today: DateString): DateString {
  return getPeriodRange('week', today, -2).end;
}

function toStreak(checkpoint: StreakCheckpoint | undefined): Streak {
  return { currentStreak: checkpoint?.currentStreak ?? 0, bestStreak: checkpoint?.bestStreak ?? 0 };
}

async function advanceStreakOverStoredRows(
  reader: Reader,
  initial: Streak,
  routine: Routine,
  interval: StreakInterval,
) {
  const rows = await listStreakRows(reader, [routine.id], interval);
  return advanceStreak(initial, routine, rows, interval);
}

/** Reads backward in pages of doubling size until the streak resets or the history ends. */
async function countStreakBackward(
  reader: Reader,
  routine: Routine,
  { date, today }: CheckpointRequest,
): Promise<number> {
  let currentStreak = 0;
  let through: DateString | null = date;
  for (let dayCount = FIRST_PAGE_DAY_COUNT; through !== null; dayCount *= 2) {
    const boundary = addDays(through, -dayCount);
    const after: DateString | null = boundary < routine.createdAt ? null : boundary;
    const page = await advanceStreakOverStoredRows(reader, ZERO_STREAK, routine, {
      after,
      through,
      today,
    });
    currentStreak += page.currentStreak;
    through = page.hasReset ? null : after;
  }
  return currentStreak;
}

async function buildCheckpoint(
  reader: Reader,
  routine: Routine,
  previousCheckpoint: StreakCheckpoint | undefined,
  request: CheckpointRequest,
): Promise<StreakCheckpoint> {
  const { date, today, needsBestStreak } = request;
  const key = { routineId: routine.id, date };
  if (!previousCheckpoint && !needsBestStreak) {
    const currentStreak = await countStreakBackward(reader, routine, request);
    return { ...key, currentStreak, bestStreak: null };
  }
  const interval = { after: previousCheckpoint?.date ?? null, through: date, today };
  const streak = await advanceStreakOverStoredRows(
    reader,
    toStreak(previousCheckpoint),
    routine,
    interval,
  );
  const bestStreak = previousCheckpoint?.bestStreak === null ? null : streak.bestStreak;
  return { ...key, currentStreak: streak.currentStreak, bestStreak };
}

/**
 * For each routine, a checkpoint from `request.date` on. Missing ones are calculated and stored. A
 * later one is kept: the missed-day card asks for the streak on a past date.
 */
async function loadCheckpoints(
  reader: Reader,
  routineIds: readonly string[],
  request: CheckpointRequest,
): Promise<Map<string, StreakCheckpoint>> {
  const usableCheckpoints = (await listStreakCheckpoints(reader)).filter(
    ({ date, bestStreak }) =>
      date < request.today && (bestStreak !== null || !request.needsBestStreak),
  );
  const checkpoints = new Map(
    usableCheckpoints.map((checkpoint) => [checkpoint.routineId, checkpoint]),
  );
  const rebuiltCheckpoints: StreakCheckpoint[] = [];
  for (const routineId of routineIds) {
    const previousCheckpoint = checkpoints.get(routineId);
    if (previousCheckpoint && previousCheckpoint.date >= request.date) continue;
    // The caller's copy may be outdated, and the cache must follow the stored routine.
    const routine = await findRoutine(reader, routineId);
    if (!routine) continue;
    const checkpoint = await buildCheckpoint(reader, routine, previousCheckpoint, request);
    checkpoints.set(routineId, checkpoint);
    rebuiltCheckpoints.push(checkpoint);
  }
  // A full disk must not fail a read: the next call calculates the same checkpoints again.
  await Promise.allSettled([saveStreakCheckpoints(reader, rebuiltCheckpoints)]);
  return checkpoints;
}

async function loadStreakEntries(
  reader: Reader,
  routines: readonly Routine[],
  today: DateString,
  needsBestStreak: boolean,
): Promise<[string, Streak][]> {
  const date = getCheckpointDate(today);
  const routineIds = routines.map(({ id }) => id);
  const checkpoints = await loadCheckpoints(reader, routineIds, { date, today, needsBestStreak });
  const interval = { after: date, through: today, today };
  const recentRows = await listStreakRows(reader, routineIds, interval);
  const rowsByRoutineId = groupBy(recentRows, (row) => row.routineId);
  return routines.map((routine) => {
    const checkpoint = checkpoints.get(routine.id);
    const rows = rowsByRoutineId.get(routine.id) ?? [];
    const { currentStreak, bestStreak } = advanceStreak(toStreak(checkpoint), routine, rows, {
      ...interval,
      after: checkpoint?.date ?? date,
    });
    return [routine.id, { currentStreak, bestStreak }];
  });
}

/** By routine ID. Without a checkpoint it reads back only as far as each streak goes. */
export async function loadCurrentStreaks(
  reader: Reader,
  routines: readonly Routine[],
  today: DateString,
): Promise<Record<string, number>> {
  const entries = await loadStreakEntries(reader, routines, today, false);
  return Object.fromEntries(entries.map(([id, { currentStreak }]) => [id, currentStreak]));
}

/** By routine ID. Without a checkpoint it reads the routine's whole history, once. */
export async function loadStreaks(
  reader: Reader,
  routines: readonly Routine[],
  today: DateString,
): Promise<Record<string, Streak>> {
  return Object.fromEntries(await loadStreakEntries(reader, routines, today, true));
}
