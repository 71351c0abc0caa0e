import { calculateCompletion } from '@Domain/completion';
import type { RoutineInput } from '@Domain/inputSchemas';
import { createCategory, createOccurrence, createRoutine } from '@Test/support/factories';
import { createTestRuntime, readRows, type TestRuntime } from '@Test/support/testRuntime';

import { addRoutine, deleteRoutine, moveRoutine, updateRoutine } from './routineActions';
import { loadRoutineCatalog } from './routineQueries';

const NOW = '2027-03-15T08:00';
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const INPUT: RoutineInput = {
  name: 'Walk',
  iconName: 'walk',
  categoryId: null,
  repeatType: 'daily',
  weekdays: [],
  reminderTime: null,
  active: true,
};

async function listRoutineNames({ database }: TestRuntime): Promise<string[]> {
  const { routines } = await database.read(loadRoutineCatalog);
  return routines.map(({ name }) => name);
}

describe('addRoutine', () => {
  it('stores a sanitized name, due from today, after the existing routines', async () => {
    const routines = [createRoutine({ sortIndex: 5000 })];
    const runtime = await createTestRuntime({ now: NOW, routines });

    const id = await addRoutine(runtime, { ...INPUT, name: ' Wa\0lk\ud83d ' });

    expect(await readRows(runtime, 'routines')).toContainEqual(
      expect.objectContaining({ id, name: 'Walk', createdAt: '2027-03-15', sortIndex: 6024 }),
    );
  });

  it('counts a family emoji as one character', async () => {
    const runtime = await createTestRuntime();

    await addRoutine(runtime, { ...INPUT, name: FAMILY_EMOJI.repeat(60) });

    expect(await listRoutineNames(runtime)).toEqual([FAMILY_EMOJI.repeat(60)]);
  });

  it.each<[string, Partial<RoutineInput>]>([
    ['a blank name', { name: ' \0 ' }],
    ['a name of 61 characters', { name: 'a'.repeat(61) }],
    ['no weekday', { repeatType: 'weekdays' }],
    ['weekday 7', { repeatType: 'weekdays', weekdays: [7] }],
    ['an impossible time', { reminderTime: '24:00' }],
  ])('rejects %s', async (_, fields) => {
    const runtime = await createTestRuntime();

    await expect(addRoutine(runtime, { ...INPUT, ...fields })).rejects.toThrow();

    expect(await readRows(runtime, 'routines')).toEqual([]);
  });
});

describe('updateRoutine', () => {
  const routine = createRoutine({ weekdays: [1, 3, 5] });

  it('keeps the past at 6 of 6 when Mon/Wed/Fri becomes daily', async () => {
    const occurrences = ['01', '03', '05', '08', '10', '12'].map((day) =>
      createOccurrence(routine, `2027-03-${day}`),
    );
    const runtime = await createTestRuntime({ now: NOW, routines: [routine], occurrences });

    await updateRoutine(runtime, routine.id, { repeatType: 'daily' });

    const routines = await readRows(runtime, 'routines');
    const range = { start: '2027-03-01', end: '2027-03-14' };
    expect(routines).toMatchObject([{ repeatType: 'daily' }]);
    expect(calculateCompletion(routines, occurrences, range, '2027-03-15')).toMatchObject({
      doneCount: 6,
      dueCount: 6,
    });
  });

  it('writes nothing when the patch changes nothing', async () => {
    const runtime = await createTestRuntime({ now: NOW, routines: [routine] });
    const listener = jest.fn();
    runtime.database.subscribe(listener);

    await updateRoutine(runtime, routine.id, { name: 'Stretch ', weekdays: [5, 3, 1] });

    expect(listener).not.toHaveBeenCalled();
  });

  it('rejects the removal of every weekday', async () => {
    const runtime = await createTestRuntime({ now: NOW, routines: [routine] });

    await expect(updateRoutine(runtime, routine.id, { weekdays: [] })).rejects.toThrow();
  });

  it('does not restore a deleted routine', async () => {
    const runtime = await createTestRuntime({ routines: [{ ...routine, deleted: true }] });

    await expect(updateRoutine(runtime, routine.id, { name: 'Yoga' })).rejects.toThrow(routine.id);
  });

  it('deletes only the pending makeups from today on when it turns the routine off', async () => {
    const createMakeup = (date: string, originalDate: string, status: 'done' | 'unsettled') =>
      createOccurrence(routine, date, { originalDate, status });
    const occurrences = [
      createMakeup('2027-03-14', '2027-03-05', 'unsettled'),
      createMakeup('2027-03-15', '2027-03-08', 'done'),
      createMakeup('2027-03-15', '2027-03-10', 'unsettled'),
      createMakeup('2027-03-18', '2027-03-12', 'unsettled'),
    ];
    const runtime = await createTestRuntime({ now: NOW, routines: [routine], occurrences });

    await updateRoutine(runtime, routine.id, { active: false });

    const tombstones = (await readRows(runtime, 'occurrences')).filter(({ deleted }) => deleted);
    expect(tombstones.map((row) => row.originalDate).sort()).toEqual(['2027-03-10', '2027-03-12']);
  });

  it("stamps a makeup's tombstone so that a completion on another device wins", async () => {
    const occurrences = [
      createOccurrence(routine, '2027-03-15', { originalDate: '2027-03-12', status: 'unsettled' }),
    ];
    const runtime = await createTestRuntime({ now: NOW, routines: [routine], occurrences });
    runtime.services.clock.setNow('2027-03-15T20:00');

    await updateRoutine(runtime, routine.id, { active: false });

    expect(await readRows(runtime, 'occurrences')).toMatchObject([
      { deleted: true, updatedAt: '2027-03-15T08:00:00.001Z' },
    ]);
  });
});

it('tombstones only the routine on deletion', async () => {
  const routine = createRoutine();
  const occurrences = [createOccurrence(routine, '2027-03-01')];
  const runtime = await createTestRuntime({ routines: [routine], occurrences });

  await deleteRoutine(runtime, routine.id);

  expect(await readRows(runtime, 'routines')).toMatchObject([{ deleted: true }]);
  expect(await readRows(runtime, 'occurrences')).toMatchObject([{ deleted: false }]);
});

describe('ordering', () => {
  const category = createCategory();
  const first = createRoutine({ name: 'A', categoryId: category.id, sortIndex: 1024 });
  const second = createRoutine({ name: 'B', categoryId: category.id, sortIndex: 2048 });
  const orphan = createRoutine({ name: 'C', categoryId: createCategory().id, sortIndex: 0 });
  const rows = { categories: [category], routines: [first, second, orphan] };

  it('writes only the moved row', async () => {
    const runtime = await createTestRuntime(rows);
    const rowsBefore = await readRows(runtime, 'routines');

    const move = { routineId: orphan.id, categoryId: category.id, afterRoutineId: first.id };
    await moveRoutine(runtime, move);

    expect(await listRoutineNames(runtime)).toEqual(['A', 'C', 'B']);
    expect(await readRows(runtime, 'routines')).toEqual(
      expect.arrayContaining(rowsBefore.filter(({ id }) => id !== orphan.id)),
    );
  });

  it('stamps a renumbered row so that an edit on another device wins', async () => {
    const routines = [first, { ...second, sortIndex: first.sortIndex + 1 }, orphan];
    const runtime = await createTestRuntime({ ...rows, now: NOW, routines });
    runtime.services.clock.setNow('2027-03-15T20:00');

    const move = { routineId: orphan.id, categoryId: category.id, afterRoutineId: first.id };
    await moveRoutine(runtime, move);

    expect((await runtime.database.read(loadRoutineCatalog)).routines).toMatchObject([
      { name: 'A' },
      { name: 'C', updatedAt: '2027-03-15T20:00:00.000Z' },
      { name: 'B', updatedAt: '2027-03-15T08:00:00.001Z' },
    ]);
  });

  it('treats a routine of an unknown category as uncategorized', async () => {
    const runtime = await createTestRuntime(rows);

    await moveRoutine(runtime, { routineId: first.id, categoryId: null, afterRoutineId: null });

    expect(await listRoutineNames(runtime)).toEqual(['B', 'A', 'C']);
  });

  it('puts a routine last in the category that an edit gives it', async () => {
    const runtime = await createTestRuntime(rows);

    await updateRoutine(runtime, orphan.id, { categoryId: category.id });

    expect(await listRoutineNames(runtime)).toEqual(['A', 'B', 'C']);
  });
});
