import { deleteObsoleteMakeups } from '@Database/makeupRepository';
import { getMakeupKey } from '@Domain/missedDays';
import { createDailyOccurrences, createOccurrence, createRoutine } from '@Test/support/factories';
import {
  createTestRuntime,
  readRows,
  type TestRuntime,
  type TestRuntimeOptions,
} from '@Test/support/testRuntime';

import {
  markPrompted,
  moveOccurrence,
  resolveMissedOccurrence,
  restOccurrences,
} from './missedDayActions';
import { recoverableStreakQuery } from './missedDayQueries';
import { completeOccurrence, setOccurrenceStatus } from './occurrenceActions';
import { loadQuery } from './queries';

const TODAY = '2027-03-10';
const routine = createRoutine();
const original = createOccurrence(routine, '2027-03-09', { status: 'unsettled' });

function createRuntime(options: TestRuntimeOptions = {}) {
  return createTestRuntime({ now: `${TODAY}T08:00`, routines: [routine], ...options });
}

async function readOccurrence(runtime: TestRuntime, kind: 'original' | 'makeup') {
  const rows = await readRows(runtime, 'occurrences');
  return rows.find((row) => (kind === 'makeup' ? row.isMakeup : row.id === original.id));
}

describe('markPrompted', () => {
  it('stamps a new row with the epoch, so that any answer from another device wins', async () => {
    const runtime = await createRuntime();

    await markPrompted(runtime, original);

    expect(await readOccurrence(runtime, 'original')).toMatchObject({
      status: 'unsettled',
      promptedAt: '2027-03-10T08:00:00.000Z',
      updatedAt: '1970-01-01T00:00:00.000Z',
    });
  });

  it('advances updatedAt of a stored row by 1 ms', async () => {
    const runtime = await createRuntime({ now: '2027-03-09T20:00', occurrences: [original] });
    runtime.services.clock.setNow(`${TODAY}T08:00`);

    await markPrompted(runtime, original);

    expect(await readOccurrence(runtime, 'original')).toMatchObject({
      updatedAt: '2027-03-09T20:00:00.001Z',
    });
  });

  it('leaves a row that was answered in the meantime unchanged', async () => {
    const runtime = await createRuntime({ occurrences: [{ ...original, status: 'done' }] });
    const expectedRow = await readOccurrence(runtime, 'original');

    await markPrompted(runtime, original);

    expect(await readOccurrence(runtime, 'original')).toEqual(expectedRow);
  });
});

describe('restOccurrences', () => {
  it('skips an occurrence that was answered in the meantime', async () => {
    const doneRow = createOccurrence(routine, '2027-03-08');
    const runtime = await createRuntime({ occurrences: [doneRow] });

    await restOccurrences(runtime, [original, doneRow]);

    const rows = await readRows(runtime, 'occurrences');
    expect(Object.fromEntries(rows.map(({ date, status }) => [date, status]))).toEqual({
      '2027-03-08': 'done',
      '2027-03-09': 'rested',
    });
  });
});

describe('resolveMissedOccurrence', () => {
  it.each([
    ['pickup', true],
    ['turnedOff', false],
  ] as const)('stores %s and leaves active %s', async (resolution, active) => {
    const runtime = await createRuntime();

    await resolveMissedOccurrence(runtime, original, resolution);

    expect(await readRows(runtime, 'occurrences')).toMatchObject([
      { status: 'missed', resolution },
    ]);
    expect(await readRows(runtime, 'routines')).toMatchObject([{ active }]);
  });

  it('deletes pending makeups for turnedOff', async () => {
    const runtime = await createRuntime();
    await moveOccurrence(runtime, createOccurrence(routine, '2027-03-08'), TODAY);

    await resolveMissedOccurrence(runtime, original, 'turnedOff');

    expect(await readOccurrence(runtime, 'makeup')).toMatchObject({ deleted: true });
  });
});

describe('moveOccurrence', () => {
  it.each([TODAY, '2027-03-17'])('creates one makeup on %s', async (movedToDate) => {
    const runtime = await createRuntime();

    await moveOccurrence(runtime, original, movedToDate);

    expect(await readOccurrence(runtime, 'original')).toMatchObject({
      status: 'moved',
      resolution: 'moved',
      movedToDate,
    });
    expect(await readOccurrence(runtime, 'makeup')).toMatchObject({
      status: 'unsettled',
      date: movedToDate,
      originalDate: original.date,
    });
  });

  it.each(['2027-03-09', '2027-03-18'])('rejects movedToDate %s', async (movedToDate) => {
    const runtime = await createRuntime();

    await expect(moveOccurrence(runtime, original, movedToDate)).rejects.toThrow(RangeError);
  });

  it('rejects an occurrence older than 7 days', async () => {
    const runtime = await createRuntime();
    const key = createOccurrence(routine, '2027-03-02');

    await expect(moveOccurrence(runtime, key, TODAY)).rejects.toThrow('cannot be moved');
  });

  it('rejects a makeup', async () => {
    const makeup = createOccurrence(routine, '2027-03-09', { originalDate: '2027-03-08' });
    const runtime = await createRuntime({ occurrences: [makeup] });

    await expect(moveOccurrence(runtime, makeup, TODAY)).rejects.toThrow('cannot be moved');
  });

  it('rejects an original that has a makeup', async () => {
    const runtime = await createRuntime();
    await moveOccurrence(runtime, original, TODAY);

    await expect(moveOccurrence(runtime, original, '2027-03-12')).rejects.toThrow(
      'cannot be moved',
    );
  });
});

describe('a status change of a moved original', () => {
  async function createRuntimeWithMakeup() {
    const runtime = await createRuntime();
    await moveOccurrence(runtime, original, TODAY);
    return runtime;
  }

  it('deletes its pending makeup and clears the move', async () => {
    const runtime = await createRuntimeWithMakeup();

    await setOccurrenceStatus(runtime, original, 'done');

    expect(await readOccurrence(runtime, 'makeup')).toMatchObject({ deleted: true });
    expect(await readOccurrence(runtime, 'original')).toMatchObject({
      resolution: null,
      movedToDate: null,
    });
  });

  it('stamps the tombstone so that a completion on another device wins', async () => {
    const runtime = await createRuntimeWithMakeup();
    runtime.services.clock.setNow(`${TODAY}T20:00`);

    await setOccurrenceStatus(runtime, original, 'done');

    expect(await readOccurrence(runtime, 'makeup')).toMatchObject({
      updatedAt: '2027-03-10T08:00:00.001Z',
    });
  });

  it('keeps a completed makeup', async () => {
    const runtime = await createRuntimeWithMakeup();
    await completeOccurrence(runtime, getMakeupKey(original, TODAY));

    await setOccurrenceStatus(runtime, original, 'rested');

    expect(await readOccurrence(runtime, 'makeup')).toMatchObject({ deleted: false });
  });

  it.each([
    [{ status: 'done' }, true],
    [{ status: 'moved' }, false],
    [{ status: 'done', date: '2027-03-08' }, false],
  ] as const)('for the pulled row %j sets deleted of the makeup to %s', async (patch, deleted) => {
    const runtime = await createRuntimeWithMakeup();

    await runtime.database.write(
      (transaction) => deleteObsoleteMakeups(transaction, [{ ...original, ...patch }]),
      'remote',
    );

    expect(await readOccurrence(runtime, 'makeup')).toMatchObject({ deleted });
  });
});

describe('recoverableStreakQuery', () => {
  it.each([
    ['the streak before the date', '2027-03-08', '2027-03-09', 8],
    ['0 when a later date is blank too', '2027-03-07', '2027-03-08', 0],
  ])('gives %s', async (_, lastDoneDate, date, expectedStreak) => {
    const occurrences = createDailyOccurrences(routine, '2027-03-01', lastDoneDate);
    const { database } = await createRuntime({ occurrences });
    const parameters = { key: createOccurrence(routine, date), today: TODAY };

    const streak = await loadQuery(database, recoverableStreakQuery, parameters);

    expect(streak).toBe(expectedStreak);
  });
});
