import { MAX_LENGTH } from '@Constants/limits';
import type { Transaction } from '@Database/database';
import { findOccurrence } from '@Database/occurrenceRepository';
import { enqueuePhotoUpload } from '@Database/photoUploadRepository';
import { listRecords } from '@Database/recordRepository';
import { saveRows } from '@Database/saveRows';
import { getOccurrenceId } from '@Domain/occurrenceId';
import { measureLength } from '@Domain/text';
import type { ActionContext } from '@Services/services';
import type { CompletionRecord, OccurrenceKey } from '@Types/entities';
import type { RecordTarget } from '@Types/photos';

/** An omitted field keeps its stored value, and null removes it. */
export interface RecordChanges {
  note?: string | null;
  photoBytes?: Uint8Array | null;
}

/** A note on a blank day needs an occurrence row, which must not override another device's answer. */
async function createOccurrenceIfMissing(transaction: Transaction, key: OccurrenceKey) {
  const id = getOccurrenceId(key);
  if (await findOccurrence(transaction, id)) return;
  const { routineId, date, isMakeup, originalDate } = key;
  await saveRows(
    transaction,
    'occurrences',
    [
      {
        id,
        routineId,
        date,
        isMakeup,
        originalDate,
        status: 'unsettled',
        resolution: null,
        movedToDate: null,
        promptedAt: null,
        deleted: false,
      },
    ],
    { yieldsToOtherDevices: true },
  );
}

async function writeRecord(
  transaction: Transaction,
  { recordId, occurrence }: RecordTarget,
  patch: Partial<Pick<CompletionRecord, 'note' | 'photoRemoteKey'>>,
) {
  const occurrenceId = getOccurrenceId(occurrence);
  const stored = (await listRecords(transaction, [occurrenceId])).find(({ id }) => id === recordId);
  const record = {
    id: recordId,
    occurrenceId,
    note: null,
    photoRemoteKey: null,
    completedAt: transaction.now.toISOString(),
    deleted: false,
    ...stored,
    ...patch,
  };
  if (!stored && record.note === null && record.photoRemoteKey === null) return;

  await createOccurrenceIfMissing(transaction, occurrence);
  await saveRows(transaction, 'records', [record]);
  if (patch.photoRemoteKey) await enqueuePhotoUpload(transaction, patch.photoRemoteKey);
}

function parseNote(note: string | null): string | null {
  const length = measureLength(note ?? '');
  if (length > MAX_LENGTH.note) {
    throw new Error(`note length ${length} exceeds the limit ${MAX_LENGTH.note}`);
  }
  return length === 0 ? null : (note ?? '').trim();
}

async function storePhoto({ services }: ActionContext, bytes: Uint8Array): Promise<string> {
  const key = services.createUuid();
  await services.photoFiles.write(key, bytes);
  return key;
}

/** Creates or updates a record. Clearing both fields keeps the row, which holds the completion time. */
export async function saveRecord(
  context: ActionContext,
  target: RecordTarget,
  { note, photoBytes }: RecordChanges,
): Promise<void> {
  // The file is written first, so a stored key always has its file.
  const patch = {
    ...(note !== undefined && { note: parseNote(note) }),
    ...(photoBytes !== undefined && {
      photoRemoteKey: photoBytes && (await storePhoto(context, photoBytes)),
    }),
  };
  await context.database.write((transaction) => writeRecord(transaction, target, patch));
}
