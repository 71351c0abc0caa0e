import type { Transaction } from '@Database/database';
import { deleteMakeups, listPendingMakeups } from '@Database/makeupRepository';
import { findRoutine, listRoutines } from '@Database/routineRepository';
import { saveRows } from '@Database/saveRows';
import { getLocalDate } from '@Domain/dates';
import {
  type RoutineInput,
  routineInputSchema,
  type RoutinePatch,
  routinePatchSchema,
} from '@Domain/inputSchemas';
import { getNextSortIndex, planMove } from '@Domain/ordering';
import { changeSchedule, normalizeSchedule } from '@Domain/schedule';
import type { ActionContext } from '@Services/services';
import type { DateString, Routine } from '@Types/entities';

import { DeletedRowError } from './deletedRowError';
import { loadRoutineCatalog } from './routineQueries';
import { saveReorderedRows } from './saveReorderedRows';

interface RoutineMove {
  routineId: string;
  categoryId: string | null;
  /** Null makes it the first routine of the category. */
  afterRoutineId: string | null;
}

export async function getRoutine(transaction: Transaction, routineId: string): Promise<Routine> {
  const routine = await findRoutine(transaction, routineId);
  if (!routine) throw new DeletedRowError(`routineId ${routineId} names no live routine`);
  return routine;
}

/** Adds a routine at the end of its category, due from today. Resolves to its ID. */
export function addRoutine(
  { database, services }: ActionContext,
  input: RoutineInput,
): Promise<string> {
  return database.write(async (transaction) => {
    const fields = routineInputSchema.parse(input);
    const routine = {
      ...fields,
      ...normalizeSchedule(fields),
      id: services.createUuid(),
      sortIndex: getNextSortIndex(await listRoutines(transaction)),
      createdAt: getLocalDate(transaction.now),
      previousSchedules: [],
      deleted: false,
    };
    await saveRows(transaction, 'routines', [routine]);
    return routine.id;
  });
}

/**
 * Changes only the fields in `patch`. A schedule change applies from `today`, turning off deletes
 * pending makeups, and a new category puts the routine at its end.
 */
export async function applyRoutinePatch(
  transaction: Transaction,
  routineId: string,
  patch: RoutinePatch,
  today: DateString,
): Promise<void> {
  const stored = await getRoutine(transaction, routineId);
  const repeat = patch.weekdays && { repeatType: stored.repeatType };
  const {
    repeatType = stored.repeatType,
    weekdays = stored.weekdays,
    active = stored.active,
    ...fields
  } = routinePatchSchema.parse({ ...repeat, ...patch });

  const routine = { ...changeSchedule(stored, { repeatType, weekdays, active }, today), ...fields };
  if (routine.categoryId !== stored.categoryId) {
    routine.sortIndex = getNextSortIndex(await listRoutines(transaction));
  }
  await saveRows(transaction, 'routines', [routine]);
  if (stored.active && !active) {
    await deleteMakeups(transaction, await listPendingMakeups(transaction, [routineId], today));
  }
}

export function updateRoutine(
  { database }: ActionContext,
  routineId: string,
  patch: RoutinePatch,
): Promise<void> {
  return database.write((transaction) =>
    applyRoutinePatch(transaction, routineId, patch, getLocalDate(transaction.now)),
  );
}

/** Tombstones only the routine, which hides its occurrences and records until they are purged. */
export function deleteRoutine({ database }: ActionContext, routineId: string): Promise<void> {
  return database.write(async (transaction) => {
    const routine = await findRoutine(transaction, routineId);
    if (routine) await saveRows(transaction, 'routines', [{ ...routine, deleted: true }]);
  });
}

/** Every other routine keeps its relative order, whether or not the caller displays it. */
export function moveRoutine(
  { database }: ActionContext,
  { routineId, categoryId, afterRoutineId }: RoutineMove,
): Promise<void> {
  return database.write(async (transaction) => {
    const routine = await getRoutine(transaction, routineId);
    const { routines } = await loadRoutineCatalog(transaction);
    const siblings = routines.filter(({ category }) => (category?.id ?? null) === categoryId);
    const changedRows = planMove<Routine>(siblings, { ...routine, categoryId }, afterRoutineId);
    await saveReorderedRows(transaction, 'routines', changedRows, routineId);
  });
}
