import { generateLargeSeed } from '@Dev/seeds/largeSeed';
import { calculateCompletion } from '@Domain/completion';
import { getLocalDate } from '@Domain/dates';
import {
  createCategory,
  createDailyOccurrences,
  createOccurrence,
  createRoutine,
} from '@Test/support/factories';
import { createTestRuntime, readRows, type TestRuntime } from '@Test/support/testRuntime';
import { setTimeZone } from '@Test/support/timeZone';

import { markPrompted } from './missedDayActions';
import { completeOccurrence } from './occurrenceActions';
import { loadQuery } from './queries';
import { updateRoutine } from './routineActions';
import { todayQuery } from './todayQuery';

const LARGE_SEED_TIMEOUT_MS = 120_000;

/** Loads Today at `now`, or at the clock's current time. */
async function loadToday({ database, services }: TestRuntime, now?: string) {
  if (now) services.clock.setNow(now);
  const today = getLocalDate(services.clock.getNow());
  const data = await loadQuery(database, todayQuery, today);
  return {
    ...data,
    rows: data.items.filter((item) => item.type === 'routine'),
    unsettledDates: data.unsettled.map(({ occurrence }) => occurrence.date),
  };
}

async function completeFirstRow(runtime: TestRuntime): Promise<void> {
  const [row] = (await loadToday(runtime)).rows;
  if (!row) throw new Error('Today has no row to complete');
  await completeOccurrence(runtime, row.occurrence);
}

it('groups routines by category in order, with Uncategorized last and no empty category', async () => {
  const evening = createCategory({ name: 'Evening', sortIndex: 2 });
  const morning = createCategory({ name: 'Morning', sortIndex: 1 });
  const weekend = createCategory({ name: 'Weekend', sortIndex: 0 });
  const runtime = await createTestRuntime({
    categories: [evening, morning, weekend],
    routines: [
      createRoutine({ name: 'Orphan', categoryId: 'unknown-category' }),
      createRoutine({ name: 'Read', categoryId: evening.id }),
      createRoutine({ name: 'Water', categoryId: morning.id, sortIndex: 2 }),
      createRoutine({ name: 'Stretch', categoryId: morning.id, sortIndex: 1 }),
      createRoutine({ name: 'Hike', categoryId: weekend.id, weekdays: [6] }),
    ],
  });

  const { items } = await loadToday(runtime);

  const names = items.map((item) => (item.type === 'routine' ? item.routine : item.category)?.name);
  expect(names).toEqual(['Morning', 'Stretch', 'Water', 'Evening', 'Read', undefined, 'Orphan']);
});

describe('after a schedule change', () => {
  it('keeps the past figures and streak, and prompts for nothing', async () => {
    const routine = createRoutine({ weekdays: [1, 3, 5] });
    const occurrences = ['01', '03', '05', '08', '10', '12'].map((day) =>
      createOccurrence(routine, `2027-03-${day}`),
    );
    const now = '2027-03-15T08:00';
    const runtime = await createTestRuntime({ now, routines: [routine], occurrences });

    await updateRoutine(runtime, routine.id, { repeatType: 'daily', weekdays: [] });

    const routines = await readRows(runtime, 'routines');
    const range = { start: '2027-03-01', end: '2027-03-14' };
    expect(calculateCompletion(routines, occurrences, range, '2027-03-15')).toMatchObject({
      doneCount: 6,
      dueCount: 6,
    });
    expect(await loadToday(runtime)).toMatchObject({ rows: [{ streak: 6 }], unsettled: [] });
  });

  it('treats turning off as a pause', async () => {
    const routine = createRoutine();
    const occurrences = createDailyOccurrences(routine, '2027-03-01', '2027-03-05');
    const now = '2027-03-06T08:00';
    const runtime = await createTestRuntime({ now, routines: [routine], occurrences });
    await updateRoutine(runtime, routine.id, { active: false });
    runtime.services.clock.setNow('2027-03-13T08:00');

    await updateRoutine(runtime, routine.id, { active: true });
    await completeFirstRow(runtime);

    expect(await loadToday(runtime)).toMatchObject({ rows: [{ streak: 6 }], unsettled: [] });
  });

  it('drops the remaining prompts of a routine that is turned off', async () => {
    const routine = createRoutine();
    const runtime = await createTestRuntime({ now: '2027-03-10T08:00', routines: [routine] });

    await updateRoutine(runtime, routine.id, { active: false });

    expect(await loadToday(runtime)).toMatchObject({ rows: [], unsettled: [] });
  });
});

describe('across time zones', () => {
  it.each([
    ['Europe/Berlin', '2027-03-29T00:30', '2027-03-28'],
    ['America/Los_Angeles', '2027-02-10T00:30', '2027-02-09'],
    ['America/Los_Angeles', '2027-02-10T23:30', '2027-02-09'],
  ])('in %s at %s, the unsettled date is %s', async (timeZone, now, blankDate) => {
    setTimeZone(timeZone);
    const routines = [createRoutine({ createdAt: blankDate })];
    const runtime = await createTestRuntime({ now, routines });

    expect((await loadToday(runtime)).unsettledDates).toEqual([blankDate]);
  });

  it('keeps a completion through the 25-hour day in America/New_York', async () => {
    setTimeZone('America/New_York');
    const routine = createRoutine({ createdAt: '2026-10-30' });
    const occurrences = createDailyOccurrences(routine, '2026-10-30', '2026-10-31');
    const now = '2026-11-01T00:30';
    const runtime = await createTestRuntime({ now, routines: [routine], occurrences });
    await completeFirstRow(runtime);

    const { rows } = await loadToday(runtime, '2026-11-01T23:30');

    expect(rows).toMatchObject([{ streak: 3, occurrence: { date: '2026-11-01', status: 'done' } }]);
  });

  it('moves no date and prompts for nothing new from Asia/Singapore to Los Angeles', async () => {
    setTimeZone('Asia/Singapore');
    const routine = createRoutine();
    const runtime = await createTestRuntime({ now: '2027-03-02T08:00', routines: [routine] });
    await markPrompted(runtime, createOccurrence(routine, '2027-03-01'));
    await completeFirstRow(runtime);
    const expectedRows = await readRows(runtime, 'occurrences');

    setTimeZone('America/Los_Angeles');
    const onArrival = await loadToday(runtime);
    const nextMorning = await loadToday(runtime, '2027-03-02T08:00');

    expect(onArrival).toMatchObject({ today: '2027-03-01', unsettled: [] });
    expect(nextMorning).toMatchObject({
      rows: [{ occurrence: { date: '2027-03-02', status: 'done' } }],
      unsettled: [{ occurrence: { storedRow: { promptedAt: '2027-03-02T00:00:00.000Z' } } }],
    });
    expect(await readRows(runtime, 'occurrences')).toEqual(expectedRows);
  });
});

it(
  'reads a small part of the large seed',
  async () => {
    const seed = generateLargeSeed('2027-03-18');
    const runtime = await createTestRuntime({ now: '2027-03-18T08:00', ...seed });
    const { sqlite } = runtime.services;
    const countReadRows = async () => {
      sqlite.readRowCount = 0;
      await loadToday(runtime);
      return sqlite.readRowCount;
    };

    const firstLoadRowCount = await countReadRows();
    const reloadRowCount = await countReadRows();

    // The first load also follows each current streak back to its start.
    expect(firstLoadRowCount).toBeLessThan(seed.occurrences.length / 20);
    expect(reloadRowCount).toBeLessThan(seed.routines.length * 30);
  },
  LARGE_SEED_TIMEOUT_MS,
);
