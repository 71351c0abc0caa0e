import { addDays } from '@Domain/dates';
import type { Occurrence, Routine } from '@Types/entities';

import { createOccurrence, createRoutine } from './factories';

export interface RoutineHistory {
  routine: Routine;
  occurrences: Occurrence[];
}

/** One character a day from `createdAt`: `x` done, `r` rested, `.` blank. Spaces are skipped. */
export function createHistory(pattern: string, overrides: Partial<Routine> = {}): RoutineHistory {
  const routine = createRoutine(overrides);
  const marks = pattern.replaceAll(' ', '').split('');
  const occurrences = marks.flatMap((mark, index) => {
    const date = addDays(routine.createdAt, index);
    const status = mark === 'x' ? 'done' : 'rested';
    return mark === '.' ? [] : createOccurrence(routine, date, { status });
  });
  return { routine, occurrences };
}
