import type { Transaction } from '@Database/database';
import { listPendingMakeups, listStoredPendingMakeups } from '@Database/makeupRepository';
import { findOccurrence } from '@Database/occurrenceRepository';
import { findRoutine } from '@Database/routineRepository';
import { saveRows } from '@Database/saveRows';
import { getSettings, saveSettings } from '@Database/settingsRepository';
import { getAdjustmentPatch, getUndoPatch } from '@Domain/adjustment';
import { getLocalDate, getPeriodRange } from '@Domain/dates';
import { getOccurrenceId } from '@Domain/occurrenceId';
import { normalizeSchedule } from '@Domain/schedule';
import type { ActionContext } from '@Services/services';
import type { Routine } from '@Types/entities';
import type { Adjustment, AppliedSuggestion } from '@Types/insights';

import { applyRoutinePatch, getRoutine } from './routineActions';

/** Stores what undo needs, and resolves to the routine as it is before the change. */
async function saveUndoState(transaction: Transaction, adjustment: Adjustment): Promise<Routine> {
  const routine = await getRoutine(transaction, adjustment.routineId);
  const today = getLocalDate(transaction.now);
  const makeups = await listPendingMakeups(transaction, [routine.id], today);
  const appliedSuggestion = {
    weekStart: getPeriodRange('week', today).start,
    adjustment,
    previousSchedule: normalizeSchedule(routine),
    pendingMakeupIds: makeups.map(({ id }) => id),
  };
  await saveSettings(transaction, { appliedSuggestion });
  return routine;
}

/** Undeletes each of `pendingMakeupIds` from today on whose original is still `moved`. */
async function restoreMakeups(transaction: Transaction, applied: AppliedSuggestion): Promise<void> {
  const { routineId } = applied.adjustment;
  const today = getLocalDate(transaction.now);
  for (const makeup of await listStoredPendingMakeups(transaction, [routineId], today)) {
    if (!applied.pendingMakeupIds.includes(makeup.id)) continue;
    const originalId = getOccurrenceId({ ...makeup, isMakeup: false });
    const original = await findOccurrence(transaction, originalId);
    if (original?.status !== 'moved') continue;
    await saveRows(transaction, 'occurrences', [{ ...makeup, deleted: false }]);
  }
}

export function applySuggestion(
  { database }: ActionContext,
  adjustment: Adjustment,
): Promise<void> {
  return database.write(async (transaction) => {
    const routine = await saveUndoState(transaction, adjustment);
    const patch = getAdjustmentPatch(adjustment, routine);
    await applyRoutinePatch(transaction, routine.id, patch, getLocalDate(transaction.now));
  });
}

/** Call it before opening the editor. The suggestion counts as applied after a weekday is removed. */
export async function beginManualAdjustment(
  { database }: ActionContext,
  adjustment: Adjustment,
): Promise<void> {
  await database.write((transaction) => saveUndoState(transaction, adjustment));
}

export function undoSuggestion({ database }: ActionContext): Promise<void> {
  return database.write(async (transaction) => {
    const { appliedSuggestion } = await getSettings(transaction);
    if (!appliedSuggestion) return;
    await saveSettings(transaction, { appliedSuggestion: null });
    const routine = await findRoutine(transaction, appliedSuggestion.adjustment.routineId);
    if (!routine) return;
    const patch = getUndoPatch(appliedSuggestion, routine);
    await applyRoutinePatch(transaction, routine.id, patch, getLocalDate(transaction.now));
    if (patch.active) await restoreMakeups(transaction, appliedSuggestion);
  });
}
