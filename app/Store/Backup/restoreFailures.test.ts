import {
  captureProblem,
  createBackupJson,
  createTask,
  createZip,
  planRestoreFromBytes,
} from '@Test/support/backupFiles';
import { createBackedUpDevice, record, routine, rows } from '@Test/support/backupScenario';
import { createEvent, PHOTO_KEY } from '@Test/support/factories';
import { createTestRuntime, readAllRows } from '@Test/support/testRuntime';

import { applyRestore } from './restoreActions';

it.each([
  ['canceled while writing photos', 0.1, null],
  ['canceled while writing rows', 0.8, null],
  ['the commit fails', Infinity, new Error('SQLITE_FULL')],
])('changes nothing when %s', async (_, cancelFraction, writeError) => {
  const { backup } = await createBackedUpDevice();
  const runtime = await createTestRuntime();
  const plan = await planRestoreFromBytes(runtime, backup);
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
])('rejects an invalid backup.json (%#)', async (fields, expected) => {
  const zip = createZip({ 'backup.json': createBackupJson(fields) });
  const runtime = await createTestRuntime();
  expect(await captureProblem(() => planRestoreFromBytes(runtime, zip))).toEqual(expected);
});

it('names a damaged photo before the preview', async () => {
  const { runtime, backup } = await createBackedUpDevice();
  backup.fill(0, 100_000, 100_001);
  expect(await captureProblem(() => planRestoreFromBytes(runtime, backup))).toEqual({
    code: 'damagedEntry',
    entryName: `photos/${PHOTO_KEY}.jpg`,
  });
});

it('reports a backup that is cut just after a ZIP inside a photo as truncated', async () => {
  const { runtime, backup } = await createBackedUpDevice();
  const cutBackup = backup.subarray(0, Buffer.from(backup).indexOf('PK\x05\x06') + 22);
  expect(await captureProblem(() => planRestoreFromBytes(runtime, cutBackup))).toEqual({
    code: 'truncated',
  });
});

it('rejects a photo above the size limit', async () => {
  const photo = new Uint8Array(10_000_001);
  const zip = createZip({
    'backup.json': createBackupJson(rows),
    [`photos/${PHOTO_KEY}.jpg`]: photo,
  });
  const runtime = await createTestRuntime();
  expect(await captureProblem(() => planRestoreFromBytes(runtime, zip))).toEqual({
    code: 'tooLarge',
    subject: 'photo',
  });
});

it('writes no file for an entry that no record names', async () => {
  const names = ['../taproot.db', `photos/../${PHOTO_KEY}.jpg`, 'photos/other.jpg'];
  const extraFiles = Object.fromEntries(names.map((name) => [name, 'x']));
  const runtime = await createTestRuntime();
  const plan = await planRestoreFromBytes(
    runtime,
    createZip({ 'backup.json': createBackupJson(rows), ...extraFiles }),
  );
  await applyRestore(runtime, plan, createTask());
  expect(plan.source).toMatchObject({ missingPhotoCount: 1 });
  expect(await runtime.services.photoFiles.listKeys()).toEqual([]);
});
