import { createOccurrence, createRecord, createRoutine } from '@Test/support/factories';
import { createTestRuntime, readRows, type TestRuntimeOptions } from '@Test/support/testRuntime';

import { completeOccurrence, setOccurrenceStatus, undoCompletion } from './occurrenceActions';

const routine = createRoutine();
const todayRow = createOccurrence(routine, '2027-03-10');
const yesterdayRow = createOccurrence(routine, '2027-03-09');

function createRuntime(options: TestRuntimeOptions = {}) {
  return createTestRuntime({ now: '2027-03-10T08:00', routines: [routine], ...options });
}

describe('completeOccurrence', () => {
  it('writes a done occurrence and an empty record', async () => {
    const runtime = await createRuntime();

    const record = await completeOccurrence(runtime, todayRow);

    expect(await readRows(runtime, 'occurrences')).toMatchObject([
      { id: todayRow.id, status: 'done' },
    ]);
    expect(await readRows(runtime, 'records')).toMatchObject([
      { id: record.id, note: null, completedAt: '2027-03-10T08:00:00.000Z' },
    ]);
  });

  it('writes one record for two concurrent calls', async () => {
    const runtime = await createRuntime();

    await Promise.all([1, 2].map(() => completeOccurrence(runtime, todayRow)));

    expect(await readRows(runtime, 'records')).toHaveLength(1);
  });

  it('applies to the date of its key after midnight', async () => {
    const runtime = await createRuntime({ now: '2027-03-11T00:01' });

    await completeOccurrence(runtime, todayRow);

    expect(await readRows(runtime, 'occurrences')).toMatchObject([{ date: '2027-03-10' }]);
  });

  it('rejects a date after today', async () => {
    const runtime = await createRuntime();

    await expect(
      completeOccurrence(runtime, createOccurrence(routine, '2027-03-11')),
    ).rejects.toThrow('date 2027-03-11 is after today 2027-03-10');
  });

  it('rejects an occurrence of a deleted routine', async () => {
    const runtime = await createRuntime({ routines: [{ ...routine, deleted: true }] });

    await expect(completeOccurrence(runtime, todayRow)).rejects.toThrow('has no occurrence');
  });

  it('does not recreate a deleted makeup', async () => {
    const makeup = createOccurrence(routine, '2027-03-10', {
      originalDate: '2027-03-08',
      deleted: true,
    });
    const runtime = await createRuntime({ occurrences: [makeup] });

    await expect(completeOccurrence(runtime, makeup)).rejects.toThrow('has no occurrence');
  });
});

describe('undoCompletion', () => {
  it('sets unsettled and deletes every record', async () => {
    const records = [createRecord(todayRow), createRecord(todayRow, { note: 'From the tablet' })];
    const runtime = await createRuntime({ occurrences: [todayRow], records });

    await undoCompletion(runtime, todayRow);

    expect(await readRows(runtime, 'occurrences')).toMatchObject([
      { status: 'unsettled', promptedAt: null, deleted: false },
    ]);
    expect(await readRows(runtime, 'records')).toMatchObject([
      { deleted: true },
      { deleted: true },
    ]);
  });
});

describe('setOccurrenceStatus', () => {
  it('keeps the note and photo when done becomes another status', async () => {
    const content = { note: '10 min', photoRemoteKey: 'photo-key', deleted: false };
    const records = [createRecord(yesterdayRow, content)];
    const runtime = await createRuntime({ occurrences: [yesterdayRow], records });

    await setOccurrenceStatus(runtime, yesterdayRow, 'missed');

    expect(await readRows(runtime, 'records')).toMatchObject([content]);
  });

  it.each([
    ['today', todayRow],
    ['a date that is years old', createOccurrence(routine, '2020-01-01')],
  ])('marks %s as rested', async (_, key) => {
    const runtime = await createRuntime({ routines: [{ ...routine, createdAt: '2020-01-01' }] });

    await setOccurrenceStatus(runtime, key, 'rested');

    expect(await readRows(runtime, 'occurrences')).toMatchObject([
      { date: key.date, status: 'rested' },
    ]);
  });

  it('leaves the resolution null for missed', async () => {
    const runtime = await createRuntime();

    await setOccurrenceStatus(runtime, yesterdayRow, 'missed');

    expect(await readRows(runtime, 'occurrences')).toMatchObject([
      { status: 'missed', resolution: null },
    ]);
  });

  it('sets promptedAt when a past status is cleared', async () => {
    const runtime = await createRuntime({ occurrences: [yesterdayRow] });

    await setOccurrenceStatus(runtime, yesterdayRow, 'unsettled');

    expect(await readRows(runtime, 'occurrences')).toMatchObject([
      { promptedAt: '2027-03-10T08:00:00.000Z' },
    ]);
  });
});
