import { readFileSync } from 'node:fs';

import { photoUploads } from '@Database/schema';
import { getStoredRowsById } from '@Database/storedRows';
import {
  captureProblem,
  createBackupJson,
  createTask,
  createZip,
  exportBytes,
  planBytes,
  readAllRows,
  restoreBytes,
} from '@Test/support/backupFiles';
import {
  createCategory,
  createDailyOccurrences,
  createEvent,
  createOccurrence,
  createRecord,
  createRoutine,
} from '@Test/support/factories';
import { createTestRuntime, insertRows, readRows } from '@Test/support/testRuntime';
import { unzipSync } from 'fflate';

import { setOccurrenceStatus } from '../occurrenceActions';
import { applyRestore } from './restoreActions';

const PHOTO_KEY = '11111111-1111-4111-8111-111111111111';
/** Contains every ZIP signature, which ends a streamed entry early for a reader that scans. */
const PHOTO = Uint8Array.from(
  Buffer.concat([
    Buffer.from('\xff\xd8\xffPK\x07\x08PK\x03\x04PK\x01\x02', 'latin1'),
    createZip({ 'backup.json': '{}' }),
    Buffer.alloc(300_000, 'PK\x07\x08'),
  ]),
);
const category = createCategory();
const routine = createRoutine({ categoryId: category.id, reminderTime: '07:00' });
const occurrence = createOccurrence(routine, '2027-03-01');
const record = createRecord(occurrence, {
  note: '첫째 줄 🌱\n\n"둘째" 줄',
  photoRemoteKey: PHOTO_KEY,
});
const rows = {
  categories: [category],
  routines: [routine],
  occurrences: [occurrence],
  records: [record],
  events: [createEvent({ time: '09:30', note: 'Bring the card', reminderOffsetMin: 10 })],
};

async function createBackedUpDevice() {
  const runtime = await createTestRuntime(rows);
  await runtime.services.photoFiles.write(PHOTO_KEY, PHOTO);
  const backup = await exportBytes(runtime);
  runtime.services.clock.setNow('2027-03-02T08:00');
  return { runtime, backup };
}

describe('round trip', () => {
  it('restores identical rows and photo bytes on an empty device', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    const newDevice = await createTestRuntime({ now: '2027-06-01T08:00' });
    await restoreBytes(newDevice, backup);
    expect(await readAllRows(newDevice)).toEqual(await readAllRows(runtime));
    expect(await newDevice.services.photoFiles.read(PHOTO_KEY)).toEqual(PHOTO);
  });

  it('restores a history of several pages', async () => {
    const occurrences = createDailyOccurrences(routine, '2021-01-01', '2026-12-31');
    const records = occurrences.map((row) => createRecord(row, { note: `한글 메모 ${row.id}` }));
    const runtime = await createTestRuntime({ routines: [routine], occurrences, records });
    const newDevice = await createTestRuntime();
    await restoreBytes(newDevice, await exportBytes(runtime));
    expect(await readAllRows(newDevice)).toEqual(await readAllRows(runtime));
  });

  it('restores a backup that was zipped again inside a directory', async () => {
    const { backup } = await createBackedUpDevice();
    const entries = Object.entries(unzipSync(backup));
    const zip = createZip(
      Object.fromEntries(entries.map(([name, bytes]) => [`백업/${name}`, bytes])),
    );
    const newDevice = await createTestRuntime();
    await restoreBytes(newDevice, zip);
    expect(await newDevice.services.photoFiles.read(PHOTO_KEY)).toEqual(PHOTO);
  });

  // Users keep backups for years. Never regenerate these fixtures; add new ones for a new version.
  it('restores the version 1 fixture', async () => {
    const runtime = await createTestRuntime();
    await restoreBytes(runtime, readFileSync('test/fixtures/backup-v1.zip'));
    const expectedRows = JSON.parse(readFileSync('test/fixtures/backup-v1.json', 'utf8')) as object;
    expect(await readAllRows(runtime)).toMatchObject(expectedRows);
    expect(await runtime.services.photoFiles.listKeys()).toEqual([PHOTO_KEY]);
  });
});

describe('merge', () => {
  it('previews the counts without writing', async () => {
    const { backup } = await createBackedUpDevice();
    const runtime = await createTestRuntime({ now: '2027-03-05T08:00', categories: [category] });
    expect((await planBytes(runtime, backup)).counts).toMatchObject({
      categories: { added: 0, kept: 1 },
      routines: { added: 1 },
      photos: { added: 1 },
    });
    expect(await readRows(runtime, 'routines')).toEqual([]);
    expect(await runtime.services.photoFiles.listKeys()).toEqual([]);
  });

  it('writes nothing the second time', async () => {
    const { backup } = await createBackedUpDevice();
    const runtime = await createTestRuntime();
    await restoreBytes(runtime, backup);
    const listener = jest.fn();
    runtime.database.subscribe(listener);
    await restoreBytes(runtime, backup);
    expect((await planBytes(runtime, backup)).hasChanges).toBe(false);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['keeps a newer live row', '2027-03-05T08:00', 'Edited'],
    ['replaces an older live row', '2027-02-20T08:00', 'Stretch'],
  ])('%s', async (_, now, expectedName) => {
    const { backup } = await createBackedUpDevice();
    const runtime = await createTestRuntime({ now, routines: [{ ...routine, name: 'Edited' }] });
    await restoreBytes(runtime, backup);
    expect(await readRows(runtime, 'routines')).toMatchObject([{ name: expectedName }]);
  });

  it('undeletes a row with an updatedAt 1 ms after its tombstone', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    await insertRows(runtime, { routines: [{ ...routine, deleted: true }] });
    runtime.services.clock.setNow('2027-03-20T08:00');
    await restoreBytes(runtime, backup);
    expect(await readRows(runtime, 'routines')).toMatchObject([
      { deleted: false, updatedAt: '2027-03-02T08:00:00.001Z' },
    ]);
  });

  it("queues an undeleted routine's records and photos for sync again", async () => {
    const { runtime, backup } = await createBackedUpDevice();
    await insertRows(runtime, { routines: [{ ...routine, deleted: true }] });
    await restoreBytes(runtime, backup);
    const { database } = runtime;
    const stored = await database.read((reader) =>
      getStoredRowsById(reader, 'records', [record.id]),
    );
    expect(stored.get(record.id)).toMatchObject({ dirty: true, isRestore: true });
    expect(await database.read(({ orm }) => orm.select().from(photoUploads))).toMatchObject([
      { key: PHOTO_KEY },
    ]);
  });

  it('restores the lost file of a photo whose record is unchanged', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    await runtime.services.photoFiles.remove(PHOTO_KEY);
    await restoreBytes(runtime, backup);
    expect(await runtime.services.photoFiles.listKeys()).toEqual([PHOTO_KEY]);
  });

  it('does not restore a photo that a newer record has removed', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    await insertRows(runtime, { records: [{ ...record, photoRemoteKey: null }] });
    await runtime.services.photoFiles.remove(PHOTO_KEY);
    await restoreBytes(runtime, backup);
    expect(await runtime.services.photoFiles.listKeys()).toEqual([]);
  });

  it.each([
    ['the device', false],
    ['the backup', true],
  ])('leaves no pending makeup when its original was completed in %s', async (_, isBackupNewer) => {
    const moved = { ...occurrence, status: 'moved', movedToDate: '2027-03-04' } as const;
    const makeup = createOccurrence(routine, '2027-03-04', {
      status: 'unsettled',
      originalDate: moved.date,
    });
    const options = { routines: [routine], occurrences: [moved, makeup] };
    const [older, newer] = [await createTestRuntime(options), await createTestRuntime(options)];
    await setOccurrenceStatus(newer, moved, 'done');
    const [source, target] = isBackupNewer ? [newer, older] : [older, newer];
    await restoreBytes(target, await exportBytes(source));
    const liveRows = (await readRows(target, 'occurrences')).filter(({ deleted }) => !deleted);
    expect(liveRows).toMatchObject([{ id: moved.id, status: 'done' }]);
  });
});

describe('failures', () => {
  it.each([
    ['canceled while writing photos', 0.1, null],
    ['canceled while writing rows', 0.8, null],
    ['the commit fails', Infinity, new Error('SQLITE_FULL')],
  ])('changes nothing when %s', async (_, cancelFraction, writeError) => {
    const { backup } = await createBackedUpDevice();
    const runtime = await createTestRuntime();
    const plan = await planBytes(runtime, backup);
    runtime.services.sqlite.writeError = writeError;
    await expect(applyRestore(runtime, plan, createTask(cancelFraction))).rejects.toThrow();
    expect(Object.values(await readAllRows(runtime)).flat()).toEqual([]);
    expect(await runtime.services.photoFiles.listKeys()).toEqual([]);
  });

  it.each([
    [{ formatVersion: 2, routines: 'another shape' }, { code: 'newerVersion' }],
    [{ formatVersion: undefined }, { code: 'unknownKind' }],
    [{ events: undefined }, { code: 'invalidBackup', path: 'events' }],
    [{ routines: [routine, routine] }, { code: 'invalidBackup', path: 'routines.1.id' }],
    [
      { routines: [{ ...routine, name: 'x'.repeat(61) }] },
      { code: 'invalidBackup', path: 'routines.0.name' },
    ],
    [
      { events: [createEvent({ date: '2027-02-30' })] },
      { code: 'invalidBackup', path: 'events.0.date' },
    ],
    [
      { records: [{ ...record, photoRemoteKey: '../taproot' }] },
      { code: 'invalidBackup', path: 'records.0.photoRemoteKey' },
    ],
  ])('refuses an invalid backup.json (%#)', async (fields, expected) => {
    const zip = createZip({ 'backup.json': createBackupJson(fields) });
    const runtime = await createTestRuntime();
    expect(await captureProblem(() => planBytes(runtime, zip))).toEqual(expected);
  });

  it('names a damaged photo before the preview', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    backup.fill(0, 100_000, 100_001);
    expect(await captureProblem(() => planBytes(runtime, backup))).toEqual({
      code: 'damagedEntry',
      entryName: `photos/${PHOTO_KEY}.jpg`,
    });
  });

  it('reports a backup that is cut just after a ZIP inside a photo as truncated', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    const cutBackup = backup.subarray(0, Buffer.from(backup).indexOf('PK\x05\x06') + 22);
    expect(await captureProblem(() => planBytes(runtime, cutBackup))).toEqual({
      code: 'truncated',
    });
  });

  it('refuses a photo above the size limit', async () => {
    const photo = new Uint8Array(10_000_001);
    const zip = createZip({
      'backup.json': createBackupJson(rows),
      [`photos/${PHOTO_KEY}.jpg`]: photo,
    });
    const runtime = await createTestRuntime();
    expect(await captureProblem(() => planBytes(runtime, zip))).toEqual({
      code: 'tooLarge',
      subject: 'photo',
    });
  });

  it('writes no file for an entry that no record names', async () => {
    const names = ['../taproot.db', `photos/../${PHOTO_KEY}.jpg`, 'photos/other.jpg'];
    const extraFiles = Object.fromEntries(names.map((name) => [name, 'x']));
    const runtime = await createTestRuntime();
    const plan = await planBytes(
      runtime,
      createZip({ 'backup.json': createBackupJson(rows), ...extraFiles }),
    );
    await applyRestore(runtime, plan, createTask());
    expect(plan.source).toMatchObject({ missingPhotoCount: 1 });
    expect(await runtime.services.photoFiles.listKeys()).toEqual([]);
  });
});
