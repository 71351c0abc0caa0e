import type { Reader } from '@Database/database';
import { findOccurrence } from '@Database/occurrenceRepository';
import { findRoutine } from '@Database/routineRepository';
import { addDays } from '@Domain/dates';
import { canMoveOccurrence, getMakeupKey } from '@Domain/missedDays';
import { getOccurrenceId } from '@Domain/occurrenceId';
import type { DateString, OccurrenceKey } from '@Types/entities';

import { defineQuery } from './queries';
import { loadDueOccurrences } from './routineQueries';
import { loadCurrentStreaks } from './streaks';

interface OccurrenceParameters {
  key: OccurrenceKey;
  today: DateString;
}

export async function isOccurrenceMovable(
  reader: Reader,
  { key, today }: OccurrenceParameters,
): Promise<boolean> {
  const makeup = await findOccurrence(reader, getOccurrenceId(getMakeupKey(key)));
  return canMoveOccurrence(key, makeup !== null, today);
}

export const isMovableQuery = defineQuery({
  name: 'isOccurrenceMovable',
  topics: ['occurrences'],
  load: isOccurrenceMovable,
});

/** The streak that settling `key` as done or rested preserves; 0 when a later date resets it. */
async function loadRecoverableStreak(
  reader: Reader,
  { key, today }: OccurrenceParameters,
): Promise<number> {
  const routine = await findRoutine(reader, key.routineId);
  if (!routine || key.isMakeup) return 0;
  const laterRange = { start: addDays(key.date, 1), end: addDays(today, -1) };
  const laterOccurrences = await loadDueOccurrences(reader, routine, laterRange);
  const isResetLater = laterOccurrences.some(
    ({ status }) => status !== 'done' && status !== 'rested',
  );
  if (isResetLater) return 0;
  // Passing the occurrence's date as `today` ignores its blank status.
  const streaks = await loadCurrentStreaks(reader, [routine], key.date);
  return streaks[routine.id] ?? 0;
}

export const recoverableStreakQuery = defineQuery({
  name: 'recoverableStreak',
  topics: ['routines', 'occurrences'],
  load: loadRecoverableStreak,
});
