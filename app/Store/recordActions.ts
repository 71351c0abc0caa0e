import type { Transaction } from '@Database/database';
import { findOccurrence } from '@Database/occurrenceRepository';
import { enqueuePhotoUpload } from '@Database/photoUploadRepository';
import { listRecords } from '@Database/recordRepository';
import { saveRows } from '@Database/saveRows';
import { noteSchema } from '@Domain/inputSchemas';
import { getOccurrenceId, pickOccurrenceKey } from '@Domain/occurrenceId';
import { hasContent } from '@Domain/records';
import type { ActionContext, Services } from '@Services/services';
import type { CompletionRecord, OccurrenceKey } from '@Types/entities';
import type { RecordTarget } from '@Types/photos';

import { createUnsettledDraft } from './occurrenceActions';
import { getRoutine } from './routineActions';

/** An omitted field keeps its stored value, and null removes it. */
export interface RecordChanges {
  note?: string | null;
  photoBytes?: Uint8Array | null;
}

/**
 * A first note or photo gets a new ID. Other devices share the completion's empty record, so their
 * undo or their own note would overwrite content in it that they have never shown.
 */
export function createRecordTarget(
  { createUuid }: Pick<Services, 'createUuid'>,
  key: OccurrenceKey,
  record: CompletionRecord | null,
): RecordTarget {
  return {
    recordId: record && hasContent(record) ? record.id : createUuid(),
    occurrence: pickOccurrenceKey(key),
  };
}

/** A note on a blank day needs an occurrence row, which must not override another device's answer. */
async function createOccurrenceIfMissing(transaction: Transaction, key: OccurrenceKey) {
  const draft = createUnsettledDraft(key);
  if (await findOccurrence(transaction, draft.id)) return;
  await saveRows(transaction, 'occurrences', [draft], { yieldsToOtherDevices: true });
}

async function writeRecord(
  transaction: Transaction,
  { recordId, occurrence }: RecordTarget,
  patch: Partial<Pick<CompletionRecord, 'note' | 'photoRemoteKey'>>,
) {
  const occurrenceId = getOccurrenceId(occurrence);
  const records = await listRecords(transaction, [occurrenceId]);
  const stored = records.find(({ id }) => id === recordId);
  // A new record replaces the empty ones, and takes over the completion time.
  const replacedRecords = stored ? [] : records.filter((record) => !hasContent(record));
  const record = {
    id: recordId,
    occurrenceId,
    note: null,
    photoRemoteKey: null,
    completedAt: replacedRecords[0]?.completedAt ?? transaction.now.toISOString(),
    deleted: false,
    ...stored,
    ...patch,
  };
  if (!stored && !hasContent(record)) return;

  // No screen shows the records of a deleted routine, so the save must not appear to succeed.
  await getRoutine(transaction, occurrence.routineId);
  await createOccurrenceIfMissing(transaction, occurrence);
  const tombstones = replacedRecords.map((replaced) => ({ ...replaced, deleted: true }));
  await saveRows(transaction, 'records', [record, ...tombstones]);
  if (patch.photoRemoteKey) await enqueuePhotoUpload(transaction, patch.photoRemoteKey);
}

async function storePhoto({ services }: ActionContext, bytes: Uint8Array): Promise<string> {
  const key = services.createUuid();
  await services.photoFiles.write(key, bytes);
  return key;
}

/** Creates or updates a record. Clearing both fields keeps the row for its `completedAt`. */
export async function saveRecord(
  context: ActionContext,
  target: RecordTarget,
  { note, photoBytes }: RecordChanges,
): Promise<void> {
  // The file is written first, so a stored key always has its file.
  const patch = {
    ...(note !== undefined && { note: noteSchema.parse(note ?? '') || null }),
    ...(photoBytes !== undefined && {
      photoRemoteKey: photoBytes && (await storePhoto(context, photoBytes)),
    }),
  };
  await context.database.write((transaction) => writeRecord(transaction, target, patch));
}
