import { createTask, exportToBytes } from '@Test/support/backupFiles';
import {
  createCategory,
  createDailyOccurrences,
  createOccurrence,
  createRecord,
  createRoutine,
  PHOTO_KEY,
} from '@Test/support/factories';
import { createTestRuntime } from '@Test/support/testRuntime';
import { setTimeZone } from '@Test/support/timeZone';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { exportData } from './exportActions';

const routine = createRoutine();
const occurrence = createOccurrence(routine, '2027-03-01');

async function exportCsvLines(options: Parameters<typeof createTestRuntime>[0]) {
  const bytes = await exportToBytes(await createTestRuntime(options), 'csv');
  return Papa.parse<string[]>(strFromU8(bytes), { skipEmptyLines: true }).data.slice(1);
}

function createRowsWithDeletions() {
  const deletedRoutine = createRoutine({ deleted: true });
  const hiddenOccurrence = createOccurrence(deletedRoutine, '2027-03-01');
  const deletedOccurrence = createOccurrence(routine, '2027-03-02', { deleted: true });
  return {
    routines: [routine, deletedRoutine],
    occurrences: [occurrence, hiddenOccurrence, deletedOccurrence],
    records: [
      createRecord(hiddenOccurrence, { photoRemoteKey: PHOTO_KEY }),
      createRecord(deletedOccurrence),
      createRecord(occurrence, { note: 'Deleted', deleted: true }),
    ],
  };
}

describe('backup', () => {
  it('leaves out tombstones, and the children and photos of deleted routines', async () => {
    const runtime = await createTestRuntime(createRowsWithDeletions());
    await runtime.services.photoFiles.write(PHOTO_KEY, Uint8Array.of(1));
    const files = unzipSync(await exportToBytes(runtime));
    expect(Object.keys(files)).toEqual(['backup.json']);
    expect(JSON.parse(strFromU8(files['backup.json'] ?? new Uint8Array()))).toMatchObject({
      formatVersion: 1,
      routines: [{ id: routine.id }],
      occurrences: [{ id: occurrence.id }],
      records: [],
    });
  });

  it('leaves no file when it is canceled', async () => {
    const runtime = await createTestRuntime({ routines: [routine] });
    await expect(exportData(runtime, 'zip', createTask(0))).rejects.toThrow('canceled');
    expect(runtime.services.backupFiles.chunksByFileName.size).toBe(0);
  });

  it('fails with the write error and leaves no file when the disk is full', async () => {
    const runtime = await createTestRuntime({ routines: [routine] });
    runtime.services.backupFiles.writeError = new Error('ENOSPC');
    await expect(exportData(runtime, 'zip', createTask())).rejects.toThrow('ENOSPC');
    expect(runtime.services.backupFiles.chunksByFileName.size).toBe(0);
  });
});

describe('CSV', () => {
  it('starts with a BOM and the header', async () => {
    const bytes = await exportToBytes(await createTestRuntime(), 'csv');
    expect(Buffer.from(bytes).toString()).toBe(
      '\uFEFFDate,Routine,Category,Status,Makeup,Completed at,Notes\r\n',
    );
  });

  it('has one line per settled occurrence, with joined notes and the earliest local time', async () => {
    setTimeZone('Asia/Seoul');
    const category = createCategory();
    const lines = await exportCsvLines({
      categories: [category],
      routines: [{ ...routine, categoryId: category.id }],
      occurrences: [
        occurrence,
        createOccurrence(routine, '2027-03-02', { status: 'moved' }),
        createOccurrence(routine, '2027-03-03', { status: 'unsettled' }),
        createOccurrence(routine, '2027-03-03', { status: 'rested', originalDate: '2027-03-02' }),
      ],
      records: [
        createRecord(occurrence, { note: '둘째, "메모"', completedAt: '2027-03-01T09:00:00.000Z' }),
        createRecord(occurrence, { note: 'First', completedAt: '2027-02-28T23:30:00.000Z' }),
      ],
    });
    expect(lines).toEqual([
      [
        '2027-03-01',
        'Stretch',
        'Morning',
        'done',
        'false',
        '2027-03-01 08:30',
        'First\n둘째, "메모"',
      ],
      ['2027-03-02', 'Stretch', 'Morning', 'moved', 'false', '', ''],
      ['2027-03-03', 'Stretch', 'Morning', 'rested', 'true', '', ''],
    ]);
  });

  it('writes each date of a long history once, in order', async () => {
    const occurrences = createDailyOccurrences(routine, '2026-01-01', '2026-06-30');
    const lines = await exportCsvLines({ routines: [routine], occurrences });
    expect(lines.map(([date]) => date)).toEqual(occurrences.map(({ date }) => date));
  });

  it('leaves out deleted rows and the children of deleted routines', async () => {
    expect(await exportCsvLines(createRowsWithDeletions())).toEqual([
      ['2027-03-01', 'Stretch', '', 'done', 'false', '', ''],
    ]);
  });

  it.each(['=1+1', '@SUM(A1)', '+1', '-1', '=1+1\nsecond line'])(
    'keeps %j as text',
    async (text) => {
      const [line] = await exportCsvLines({
        routines: [{ ...routine, name: text }],
        occurrences: [occurrence],
        records: [createRecord(occurrence, { note: text })],
      });
      expect([line?.[1], line?.[6]]).toEqual([`'${text}`, `'${text}`]);
    },
  );
});
