import { createZip, exportToBytes } from './backupFiles';
import {
  createCategory,
  createEvent,
  createOccurrence,
  createRecord,
  createRoutine,
  PHOTO_KEY,
} from './factories';
import { createTestRuntime } from './testRuntime';

/** Contains every ZIP signature, which ends a streamed entry early for a reader that scans. */
export const PHOTO = Uint8Array.from(
  Buffer.concat([
    Buffer.from('\xff\xd8\xffPK\x07\x08PK\x03\x04PK\x01\x02', 'latin1'),
    createZip({ 'backup.json': '{}' }),
    Buffer.alloc(300_000, 'PK\x07\x08'),
  ]),
);
export const category = createCategory();
export const routine = createRoutine({ categoryId: category.id, reminderTime: '07:00' });
export const occurrence = createOccurrence(routine, '2027-03-01');
export const record = createRecord(occurrence, {
  note: '첫째 줄 🌱\n\n"둘째" 줄',
  photoRemoteKey: PHOTO_KEY,
});
export const rows = {
  categories: [category],
  routines: [routine],
  occurrences: [occurrence],
  records: [record],
  events: [createEvent({ time: '09:30', note: 'Bring the card', reminderOffsetMin: 10 })],
};

export async function createBackedUpDevice() {
  const runtime = await createTestRuntime(rows);
  await runtime.services.photoFiles.write(PHOTO_KEY, PHOTO);
  const backup = await exportToBytes(runtime);
  runtime.services.clock.setNow('2027-03-02T08:00');
  return { runtime, backup };
}
