import { readFileSync } from 'node:fs';

import { photoUploads } from '@Database/schema';
import { getStoredRowsById } from '@Database/storedRows';
import {
  createZip,
  exportToBytes,
  planRestoreFromBytes,
  restoreFromBytes,
} from '@Test/support/backupFiles';
import {
  category,
  createBackedUpDevice,
  occurrence,
  PHOTO,
  record,
  routine,
} from '@Test/support/backupScenario';
import {
  createDailyOccurrences,
  createOccurrence,
  createRecord,
  PHOTO_KEY,
} from '@Test/support/factories';
import { createTestRuntime, insertRows, readAllRows, readRows } from '@Test/support/testRuntime';
import { unzipSync } from 'fflate';

import { setOccurrenceStatus } from '../occurrenceActions';

describe('round trip', () => {
  it('restores identical rows and photo bytes on an empty device', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    const newDevice = await createTestRuntime({ now: '2027-06-01T08:00' });
    await restoreFromBytes(newDevice, backup);
    expect(await readAllRows(newDevice)).toEqual(await readAllRows(runtime));
    expect(await newDevice.services.photoFiles.read(PHOTO_KEY)).toEqual(PHOTO);
  });

  it('restores a history of several pages', async () => {
    const occurrences = createDailyOccurrences(routine, '2021-01-01', '2026-12-31');
    const records = occurrences.map((row) => createRecord(row, { note: `한글 메모 ${row.id}` }));
    const runtime = await createTestRuntime({ routines: [routine], occurrences, records });
    const newDevice = await createTestRuntime();
    await restoreFromBytes(newDevice, await exportToBytes(runtime));
    expect(await readAllRows(newDevice)).toEqual(await readAllRows(runtime));
  });

  it('restores a backup that was zipped again inside a directory', async () => {
    const { backup } = await createBackedUpDevice();
    const entries = Object.entries(unzipSync(backup));
    const zip = createZip(
      Object.fromEntries(entries.map(([name, bytes]) => [`백업/${name}`, bytes])),
    );
    const newDevice = await createTestRuntime();
    await restoreFromBytes(newDevice, zip);
    expect(await newDevice.services.photoFiles.read(PHOTO_KEY)).toEqual(PHOTO);
  });

  // Users keep backups for years. Never regenerate these fixtures; add new ones for a new version.
  it('restores the version 1 fixture', async () => {
    const runtime = await createTestRuntime();
    await restoreFromBytes(runtime, readFileSync('test/fixtures/backup-v1.zip'));
    const expectedRows = JSON.parse(readFileSync('test/fixtures/backup-v1.json', 'utf8')) as object;
    expect(await readAllRows(runtime)).toMatchObject(expectedRows);
    expect(await runtime.services.photoFiles.listKeys()).toEqual([PHOTO_KEY]);
  });
});

describe('merge', () => {
  it('previews the counts without writing', async () => {
    const { backup } = await createBackedUpDevice();
    const runtime = await createTestRuntime({ now: '2027-03-05T08:00', categories: [category] });
    expect((await planRestoreFromBytes(runtime, backup)).counts).toMatchObject({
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
    await restoreFromBytes(runtime, backup);
    const listener = jest.fn();
    runtime.database.subscribe(listener);
    await restoreFromBytes(runtime, backup);
    expect((await planRestoreFromBytes(runtime, backup)).hasChanges).toBe(false);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['keeps a newer live row', '2027-03-05T08:00', 'Edited'],
    ['replaces an older live row', '2027-02-20T08:00', 'Stretch'],
  ])('%s', async (_, now, expectedName) => {
    const { backup } = await createBackedUpDevice();
    const runtime = await createTestRuntime({ now, routines: [{ ...routine, name: 'Edited' }] });
    await restoreFromBytes(runtime, backup);
    expect(await readRows(runtime, 'routines')).toMatchObject([{ name: expectedName }]);
  });

  it('undeletes a row with an updatedAt 1 ms after its tombstone', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    await insertRows(runtime, { routines: [{ ...routine, deleted: true }] });
    runtime.services.clock.setNow('2027-03-20T08:00');
    await restoreFromBytes(runtime, backup);
    expect(await readRows(runtime, 'routines')).toMatchObject([
      { deleted: false, updatedAt: '2027-03-02T08:00:00.001Z' },
    ]);
  });

  it("queues an undeleted routine's records and photos for sync again", async () => {
    const { runtime, backup } = await createBackedUpDevice();
    await insertRows(runtime, { routines: [{ ...routine, deleted: true }] });
    await restoreFromBytes(runtime, backup);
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
    await restoreFromBytes(runtime, backup);
    expect(await runtime.services.photoFiles.listKeys()).toEqual([PHOTO_KEY]);
  });

  it('does not restore a photo that a newer record has removed', async () => {
    const { runtime, backup } = await createBackedUpDevice();
    await insertRows(runtime, { records: [{ ...record, photoRemoteKey: null }] });
    await runtime.services.photoFiles.remove(PHOTO_KEY);
    await restoreFromBytes(runtime, backup);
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
    await restoreFromBytes(target, await exportToBytes(source));
    const liveRows = (await readRows(target, 'occurrences')).filter(({ deleted }) => !deleted);
    expect(liveRows).toMatchObject([{ id: moved.id, status: 'done' }]);
  });
});
