import type {
  DateRange,
  DateString,
  Occurrence,
  OccurrenceKey,
  OccurrenceStatus,
  Routine,
} from '@Types/entities';

import { compareStrings, groupBy } from './arrays';
import { listDates } from './dates';
import { isScheduledOnDate } from './schedule';

export interface DueOccurrence extends OccurrenceKey {
  status: OccurrenceStatus;
  /** Null when nothing is stored for the date. */
  storedRow: Occurrence | null;
}

function toDueOccurrence(row: Occurrence): DueOccurrence {
  const { routineId, date, isMakeup, originalDate, status } = row;
  return { routineId, date, isMakeup, originalDate, status, storedRow: row };
}

function createBlankOccurrence(routineId: string, date: DateString): DueOccurrence {
  return {
    routineId,
    date,
    isMakeup: false,
    originalDate: null,
    status: 'unsettled',
    storedRow: null,
  };
}

function listDueOnDate(routine: Routine, date: DateString, rows: Occurrence[]): DueOccurrence[] {
  const regularRow = rows.find((row) => !row.isMakeup);
  const regular = regularRow
    ? toDueOccurrence(regularRow)
    : createBlankOccurrence(routine.id, date);
  const makeups = rows
    .filter((row) => row.isMakeup)
    .sort((first, second) => compareStrings(first.originalDate ?? '', second.originalDate ?? ''))
    .map(toDueOccurrence);
  const isRegularDue = regular.status !== 'unsettled' || isScheduledOnDate(routine, date);
  return isRegularDue ? [regular, ...makeups] : makeups;
}

/**
 * Everything due in `range`, future dates included: by date, then in the order of `routines`, with
 * a regular occurrence before its makeups. Deleted routines and rows are ignored.
 */
export function listDueOccurrences(
  routines: readonly Routine[],
  occurrences: readonly Occurrence[],
  range: DateRange,
): DueOccurrence[] {
  const liveRoutines = routines.filter((routine) => !routine.deleted);
  const rowsByDate = groupBy(
    occurrences.filter((row) => !row.deleted),
    (row) => row.date,
  );
  return listDates(range).flatMap((date) => {
    const rowsByRoutineId = groupBy(rowsByDate.get(date) ?? [], (row) => row.routineId);
    return liveRoutines.flatMap((routine) =>
      listDueOnDate(routine, date, rowsByRoutineId.get(routine.id) ?? []),
    );
  });
}
