import type { Reader, Transaction } from '@Database/database';
import { deleteObsoleteMakeups } from '@Database/makeupRepository';
import { findOccurrence } from '@Database/occurrenceRepository';
import { listRecords } from '@Database/recordRepository';
import { findRoutine } from '@Database/routineRepository';
import { saveRows } from '@Database/saveRows';
import { getLocalDate } from '@Domain/dates';
import { getOccurrenceId, pickOccurrenceKey } from '@Domain/occurrenceId';
import type { ActionContext } from '@Services/services';
import type {
  CompletionRecord,
  Draft,
  Occurrence,
  OccurrenceKey,
  OccurrenceStatus,
} from '@Types/entities';

import { DeletedRowError } from './deletedRowError';

/** `moved` is set only by `moveOccurrence`, which also creates the makeup. */
export type SelectableStatus = Exclude<OccurrenceStatus, 'moved'>;

export function createUnsettledDraft(key: OccurrenceKey): Draft<Occurrence> {
  return {
    ...pickOccurrenceKey(key),
    id: getOccurrenceId(key),
    status: 'unsettled',
    resolution: null,
    movedToDate: null,
    promptedAt: null,
    deleted: false,
  };
}

/** The stored row or an unsettled draft. Null when the routine or the makeup has been deleted. */
export async function findOccurrenceDraft(
  reader: Reader,
  key: OccurrenceKey,
): Promise<Draft<Occurrence> | null> {
  if (!(await findRoutine(reader, key.routineId))) return null;
  const draft = createUnsettledDraft(key);
  return (await findOccurrence(reader, draft.id)) ?? (key.isMakeup ? null : draft);
}

/** Throws unless the occurrence exists and its date is today or earlier. */
export async function getEditableOccurrence(
  transaction: Transaction,
  key: OccurrenceKey,
): Promise<Draft<Occurrence>> {
  const occurrence = await findOccurrenceDraft(transaction, key);
  if (!occurrence) {
    throw new DeletedRowError(`routineId ${key.routineId} has no occurrence on date ${key.date}`);
  }
  const today = getLocalDate(transaction.now);
  if (occurrence.date > today) {
    throw new RangeError(`date ${occurrence.date} is after today ${today}`);
  }
  return occurrence;
}

/** Changes the status, which clears the resolution and deletes a pending makeup. */
export async function applyStatus(
  transaction: Transaction,
  key: OccurrenceKey,
  status: SelectableStatus,
): Promise<Draft<Occurrence>> {
  const previous = await getEditableOccurrence(transaction, key);
  if (previous.status === status) return previous;
  // Clearing a past status is deliberate, so the missed-day card must not ask about that date.
  const suppressesPrompt = status === 'unsettled' && previous.date < getLocalDate(transaction.now);
  const occurrence = {
    ...previous,
    status,
    resolution: null,
    movedToDate: null,
    promptedAt: previous.promptedAt ?? (suppressesPrompt ? transaction.now.toISOString() : null),
  };
  await saveRows(transaction, 'occurrences', [occurrence]);
  await deleteObsoleteMakeups(transaction, [occurrence]);
  return occurrence;
}

/** Idempotent. Resolves to the occurrence's earliest record, and creates an empty one if needed. */
export function completeOccurrence(
  { database, services }: ActionContext,
  key: OccurrenceKey,
): Promise<CompletionRecord> {
  return database.write(async (transaction) => {
    const { id: occurrenceId } = await applyStatus(transaction, key, 'done');
    const [existingRecord] = await listRecords(transaction, [occurrenceId]);
    if (existingRecord) return existingRecord;
    const completedAt = transaction.now.toISOString();
    const record = {
      id: services.createUuid(),
      occurrenceId,
      note: null,
      photoRemoteKey: null,
      completedAt,
      updatedAt: completedAt,
      deleted: false,
    };
    await saveRows(transaction, 'records', [record]);
    return record;
  });
}

/** Sets `unsettled` and deletes the records, with their notes and photos. */
export function undoCompletion({ database }: ActionContext, key: OccurrenceKey): Promise<void> {
  return database.write(async (transaction) => {
    const { id: occurrenceId } = await applyStatus(transaction, key, 'unsettled');
    const records = await listRecords(transaction, [occurrenceId]);
    const tombstones = records.map((record) => ({ ...record, deleted: true }));
    await saveRows(transaction, 'records', tombstones);
  });
}

/** Keeps the notes and photos, unlike `undoCompletion`. */
export async function setOccurrenceStatus(
  context: ActionContext,
  key: OccurrenceKey,
  status: SelectableStatus,
): Promise<void> {
  if (status === 'done') {
    await completeOccurrence(context, key);
  } else {
    await context.database.write((transaction) => applyStatus(transaction, key, status));
  }
}
