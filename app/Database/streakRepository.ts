import type { StreakInterval, StreakRow } from '@Domain/streak';
import { and, gt, lte, not, sql } from 'drizzle-orm';

import type { Reader } from './database';
import { occurrences, streakCheckpoints } from './schema';
import { isOneOf } from './storedRows';

export type StreakCheckpoint = typeof streakCheckpoints.$inferSelect;

/** Only the columns that a streak depends on, unsorted. */
export async function listStreakRows(
  { orm }: Reader,
  routineIds: readonly string[],
  { after, through }: StreakInterval,
): Promise<(StreakRow & { routineId: string })[]> {
  const { routineId, date, status, isMakeup, deleted } = occurrences;
  return orm
    .select({ routineId, date, status, isMakeup, deleted })
    .from(occurrences)
    .where(
      and(isOneOf(routineId, routineIds), gt(date, after ?? ''), lte(date, through), not(deleted)),
    );
}

export async function listStreakCheckpoints({ orm }: Reader): Promise<StreakCheckpoint[]> {
  return orm.select().from(streakCheckpoints);
}

/** Takes a `Reader`: filling the cache changes no result, so no subscriber is notified. */
export async function saveStreakCheckpoints(
  { orm }: Reader,
  checkpoints: StreakCheckpoint[],
): Promise<void> {
  if (checkpoints.length === 0) return;
  await orm
    .insert(streakCheckpoints)
    .values(checkpoints)
    .onConflictDoUpdate({
      target: streakCheckpoints.routineId,
      set: {
        date: sql`excluded.date`,
        currentStreak: sql`excluded.current_streak`,
        bestStreak: sql`excluded.best_streak`,
      },
    });
}
