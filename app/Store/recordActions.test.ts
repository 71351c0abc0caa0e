import { CAPTURED_PHOTO } from '@Test/fakes/fakePhotoServices';
import { createOccurrence, createRecord, createRoutine } from '@Test/support/factories';
import { createTestRuntime, readLiveRows, readRows } from '@Test/support/testRuntime';

import { attachPendingPhoto } from './photoActions';
import { createRecordTarget, saveRecord } from './recordActions';

const routine = createRoutine();
const occurrence = createOccurrence(routine, '2027-03-01');
const record = createRecord(occurrence, { note: 'First draft' });
const target = { recordId: record.id, occurrence };
const completedRows = { routines: [routine], occurrences: [occurrence], records: [record] };

it('stores a photo under a new key and keeps the note', async () => {
  const runtime = await createTestRuntime(completedRows);

  await saveRecord(runtime, target, { photoBytes: CAPTURED_PHOTO.bytes });

  const [saved] = await readRows(runtime, 'records');
  expect(saved?.note).toBe('First draft');
  expect(await runtime.services.photoFiles.read(saved?.photoRemoteKey ?? '')).toEqual(
    CAPTURED_PHOTO.bytes,
  );
});

it('queues a new photo for upload', async () => {
  const runtime = await createTestRuntime(completedRows);

  await saveRecord(runtime, target, { photoBytes: CAPTURED_PHOTO.bytes });

  const queuedKeys = await runtime.services.sqlite.query('select key from photo_uploads');
  expect(queuedKeys).toEqual([await runtime.services.photoFiles.listKeys()]);
});

it('keeps the completion time when the note is cleared', async () => {
  const runtime = await createTestRuntime({ ...completedRows, now: '2027-03-05T20:00' });

  await saveRecord(runtime, target, { note: '  ' });

  expect(await readRows(runtime, 'records')).toMatchObject([
    { note: null, completedAt: record.completedAt, deleted: false },
  ]);
});

it('replaces an empty record with a new one that has its completion time', async () => {
  const emptyRecord = createRecord(occurrence);
  const rows = { ...completedRows, records: [emptyRecord] };
  const runtime = await createTestRuntime({ ...rows, now: '2027-03-05T20:00' });
  const newTarget = createRecordTarget(runtime.services, occurrence, emptyRecord);

  await saveRecord(runtime, newTarget, { note: 'First' });
  await saveRecord(runtime, newTarget, { note: 'Second' });

  expect(newTarget.recordId).not.toBe(emptyRecord.id);
  expect(await readLiveRows(runtime, 'records')).toMatchObject([
    { note: 'Second', completedAt: emptyRecord.completedAt },
  ]);
});

it('counts a family emoji as one character of the limit', async () => {
  const runtime = await createTestRuntime(completedRows);
  const note = '👨‍👩‍👧‍👦'.repeat(1000);

  await saveRecord(runtime, target, { note });

  expect(await readRows(runtime, 'records')).toMatchObject([{ note }]);
});

it('rejects a note past the limit and keeps the stored one', async () => {
  const runtime = await createTestRuntime(completedRows);

  await expect(saveRecord(runtime, target, { note: 'a'.repeat(1001) })).rejects.toThrow('tooLong');

  expect(await readRows(runtime, 'records')).toMatchObject([{ note: 'First draft' }]);
});

it('leaves a blank day unsettled when it gets a note', async () => {
  const runtime = await createTestRuntime({ routines: [routine] });

  await saveRecord(runtime, target, { note: 'Travelling' });

  expect(await readRows(runtime, 'occurrences')).toMatchObject([{ status: 'unsettled' }]);
});

it('creates no record without content', async () => {
  const runtime = await createTestRuntime({ routines: [routine] });

  await saveRecord(runtime, target, { note: '' });

  expect(await readRows(runtime, 'records')).toEqual([]);
});

it('attaches a photo that was picked while Android had destroyed the activity', async () => {
  const runtime = await createTestRuntime({
    ...completedRows,
    settings: { pendingPhotoTarget: target },
  });
  runtime.services.photoPicker.getPendingPhoto.mockResolvedValue(CAPTURED_PHOTO);

  await attachPendingPhoto(runtime);

  const [photoRemoteKey] = await runtime.services.photoFiles.listKeys();
  expect(await readRows(runtime, 'records')).toMatchObject([
    { note: 'First draft', photoRemoteKey },
  ]);
  expect(runtime.settingsStore.getState().pendingPhotoTarget).toBeNull();
});
