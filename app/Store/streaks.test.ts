import { saveRows } from '@Database/saveRows';
import { occurrences as occurrenceTable, routines as routineTable } from '@Database/schema';
import { upsertStoredRows } from '@Database/storedRows';
import { addDays } from '@Domain/dates';
import { calculateStreak } from '@Domain/streak';
import {
  dateArbitrary,
  historyArbitrary,
  occurrenceFieldsArbitrary,
  scheduleArbitrary,
} from '@Test/support/arbitraries';
import { createOccurrence } from '@Test/support/factories';
import { createHistory, type RoutineHistory } from '@Test/support/histories';
import { createTestRuntime, readRows } from '@Test/support/testRuntime';
import type { DateString, EntityByCollection } from '@Types/entities';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { loadCurrentStreaks, loadStreaks } from './streaks';

const SYNC_STATE_BY_WRITER = {
  sync: { revision: 0, dirty: false, isRestore: false, failureCode: null },
  import: { revision: 1, dirty: true, isRestore: true, failureCode: null },
};

async function createDevice({ routine, occurrences }: RoutineHistory) {
  const runtime = await createTestRuntime({ routines: [routine], occurrences });
  const { database } = runtime;
  const { sqlite } = runtime.services;
  return {
    runtime,
    sqlite,
    async loadCurrentStreak(today: DateString, stored = routine) {
      sqlite.readRowCount = 0;
      const streaks = await database.read((reader) => loadCurrentStreaks(reader, [stored], today));
      return streaks[routine.id];
    },
    async loadStreak(today: DateString, stored = routine) {
      sqlite.readRowCount = 0;
      return (await database.read((reader) => loadStreaks(reader, [stored], today)))[routine.id];
    },
    /** Writes as an edit, a sync or an import does. */
    writeRow: <C extends 'routines' | 'occurrences'>(
      writer: 'edit' | 'sync' | 'import',
      collection: C,
      row: EntityByCollection[C],
    ) =>
      database.write((transaction) =>
        writer === 'edit'
          ? saveRows(transaction, collection, [row])
          : upsertStoredRows(transaction, collection, [
              { ...row, ...SYNC_STATE_BY_WRITER[writer] },
            ]),
      ),
  };
}

describe('with 1,000 days of history', () => {
  const today = addDays('2027-03-01', 1000);
  const unbroken = createHistory('x'.repeat(1000));
  const broken = createHistory(`${'x'.repeat(979)}.${'x'.repeat(20)}`);

  it('does not truncate an unbroken streak', async () => {
    const device = await createDevice(unbroken);
    expect(await device.loadCurrentStreak(today)).toBe(1000);
  });

  it('reads back only as far as the current streak goes', async () => {
    const device = await createDevice(broken);
    expect(await device.loadCurrentStreak(today)).toBe(20);
    expect(device.sqlite.readRowCount).toBeLessThan(50);
  });

  it('reads the history for the best streak only once', async () => {
    const device = await createDevice(broken);
    await device.loadStreak(today);
    expect(await device.loadStreak(addDays(today, 7))).toEqual({
      currentStreak: 0,
      bestStreak: 979,
    });
    expect(device.sqlite.readRowCount).toBeLessThan(20);
  });

  it('uses the checkpoint for a date in the last week', async () => {
    const device = await createDevice(unbroken);
    await device.loadCurrentStreak(today);
    expect(await device.loadCurrentStreak(addDays(today, -7))).toBe(994);
    expect(device.sqlite.readRowCount).toBeLessThan(20);
  });

  it('keeps the checkpoint when a day of the last week is settled', async () => {
    const device = await createDevice(unbroken);
    await device.loadCurrentStreak(today);
    const rested = createOccurrence(unbroken.routine, addDays(today, -7), { status: 'rested' });
    await device.writeRow('edit', 'occurrences', rested);
    expect(await device.loadCurrentStreak(today)).toBe(999);
    expect(device.sqlite.readRowCount).toBeLessThan(20);
  });
});

it('loads a streak when the checkpoint cannot be written', async () => {
  const device = await createDevice(createHistory('x'.repeat(30)));
  await device.sqlite.execute('PRAGMA query_only = ON');
  expect(await device.loadCurrentStreak('2027-03-31')).toBe(30);
});

it('drops the checkpoint with its routine', async () => {
  const history = createHistory('x'.repeat(30));
  const device = await createDevice(history);
  await device.loadStreak('2027-03-31');
  await device.runtime.database.write(({ orm }) => orm.delete(routineTable));
  expect(await device.sqlite.query('select * from streak_checkpoints')).toEqual([]);
});

it('equals the uncached streak after any edits, syncs, imports, purges and date changes', async () => {
  const stepArbitrary = fc.record({
    writer: fc.constantFrom('edit', 'sync', 'import'),
    change: fc.oneof(
      fc.record({ occurrence: occurrenceFieldsArbitrary }),
      fc.record({ schedule: scheduleArbitrary }),
      fc.record({ createdAt: dateArbitrary }),
      fc.record({ purgedDate: dateArbitrary }),
      fc.record({ elapsedDayCount: fc.integer({ min: -10, max: 20 }) }),
    ),
    needsBestStreak: fc.boolean(),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(historyArbitrary, stepsArbitrary, async (history, steps) => {
      const device = await createDevice(history);
      let { routine } = history;
      let today = '2027-03-01';
      for (const { writer, change, needsBestStreak } of steps) {
        if ('occurrence' in change) {
          const row = createOccurrence(routine, change.occurrence.date, change.occurrence);
          await device.writeRow(writer, 'occurrences', row);
        } else if ('purgedDate' in change) {
          await device.runtime.database.write(({ orm }) =>
            orm.delete(occurrenceTable).where(eq(occurrenceTable.date, change.purgedDate)),
          );
        } else if ('elapsedDayCount' in change) {
          today = addDays(today, change.elapsedDayCount);
        } else {
          routine = { ...routine, ...('schedule' in change ? change.schedule : change) };
          await device.writeRow(writer, 'routines', routine);
        }
        const rows = await readRows(device.runtime, 'occurrences');
        const expected = calculateStreak(routine, rows, today);
        expect(await device.loadCurrentStreak(today, routine)).toBe(expected.currentStreak);
        if (needsBestStreak) expect(await device.loadStreak(today, routine)).toEqual(expected);
      }
    }),
    { numRuns: 40 },
  );
});
