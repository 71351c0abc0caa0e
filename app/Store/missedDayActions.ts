import { saveRows } from '@Database/saveRows';
import { getLocalDate, isInRange } from '@Domain/dates';
import { getMakeupKey, getMoveRange } from '@Domain/missedDays';
import type { ActionContext } from '@Services/services';
import type { DateString, OccurrenceKey } from '@Types/entities';

import { isOccurrenceMovable } from './missedDayQueries';
import {
  applyStatus,
  createUnsettledDraft,
  findOccurrenceDraft,
  getEditableOccurrence,
} from './occurrenceActions';
import { applyRoutinePatch } from './routineActions';

/** Records that the card has shown this occurrence. It loses to an answer from another device. */
export function markPrompted({ database }: ActionContext, key: OccurrenceKey): Promise<void> {
  return database.write(async (transaction) => {
    const occurrence = await findOccurrenceDraft(transaction, key);
    if (occurrence?.status !== 'unsettled' || occurrence.promptedAt !== null) return;
    const prompted = { ...occurrence, promptedAt: transaction.now.toISOString() };
    await saveRows(transaction, 'occurrences', [prompted], { yieldsToOtherDevices: true });
  });
}

/** Sets `rested` on those of `keys` that are still unsettled. */
export function restOccurrences(
  { database }: ActionContext,
  keys: readonly OccurrenceKey[],
): Promise<void> {
  return database.write(async (transaction) => {
    for (const key of keys) {
      const occurrence = await findOccurrenceDraft(transaction, key);
      if (occurrence?.status === 'unsettled') await applyStatus(transaction, key, 'rested');
    }
  });
}

/** `pickup` leaves the schedule as it is; `turnedOff` deactivates the routine from today on. */
export function resolveMissedOccurrence(
  { database }: ActionContext,
  key: OccurrenceKey,
  resolution: 'pickup' | 'turnedOff',
): Promise<void> {
  return database.write(async (transaction) => {
    const occurrence = await applyStatus(transaction, key, 'missed');
    await saveRows(transaction, 'occurrences', [{ ...occurrence, resolution }]);
    if (resolution === 'turnedOff') {
      const today = getLocalDate(transaction.now);
      await applyRoutinePatch(transaction, key.routineId, { active: false }, today);
    }
  });
}

/** Sets `moved` and creates the one makeup of this occurrence on `movedToDate`. */
export function moveOccurrence(
  { database }: ActionContext,
  key: OccurrenceKey,
  movedToDate: DateString,
): Promise<void> {
  return database.write(async (transaction) => {
    const today = getLocalDate(transaction.now);
    const range = getMoveRange(today);
    if (!isInRange(movedToDate, range)) {
      throw new RangeError(`movedToDate ${movedToDate} is outside ${range.start}..${range.end}`);
    }
    if (!(await isOccurrenceMovable(transaction, { key, today }))) {
      throw new Error(`occurrence on date ${key.date} cannot be moved when today is ${today}`);
    }
    const original = await getEditableOccurrence(transaction, key);
    await saveRows(transaction, 'occurrences', [
      { ...original, status: 'moved', resolution: 'moved', movedToDate },
      createUnsettledDraft(getMakeupKey(key, movedToDate)),
    ]);
  });
}
