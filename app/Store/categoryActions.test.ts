import { createCategory, createRoutine } from '@Test/support/factories';
import { createTestRuntime, readRows } from '@Test/support/testRuntime';

import { addCategory, deleteCategory, updateCategory } from './categoryActions';
import { loadRoutineCatalog } from './routineQueries';

const morning = createCategory({ name: 'Morning', sortIndex: 1024 });
const evening = createCategory({ name: 'Evening', sortIndex: 2048 });

it('reuses a category whose name differs only in case and outer spaces', async () => {
  const runtime = await createTestRuntime({ categories: [morning] });

  const categoryId = await addCategory(runtime, { name: '  mORNING ', color: 'blue' });

  expect(categoryId).toBe(morning.id);
  expect(await readRows(runtime, 'categories')).toMatchObject([{ color: morning.color }]);
});

it('does not reuse a deleted category', async () => {
  const runtime = await createTestRuntime({ categories: [{ ...morning, deleted: true }] });

  expect(await addCategory(runtime, { name: 'Morning', color: 'blue' })).not.toBe(morning.id);
});

it("rejects a rename to another category's name", async () => {
  const runtime = await createTestRuntime({ categories: [morning, evening] });

  await expect(updateCategory(runtime, evening.id, { name: 'morning' })).rejects.toThrow(
    'belongs to another category',
  );
});

it('recolors one of two categories that sync gave the same name', async () => {
  const runtime = await createTestRuntime({ categories: [morning, createCategory()] });

  await updateCategory(runtime, morning.id, { color: 'teal' });

  expect(await readRows(runtime, 'categories')).toContainEqual(
    expect.objectContaining({ id: morning.id, color: 'teal' }),
  );
});

it('refuses to delete a category whose only routine is inactive', async () => {
  const routines = [createRoutine({ categoryId: morning.id, active: false })];
  const runtime = await createTestRuntime({ categories: [morning], routines });

  await expect(deleteCategory(runtime, morning.id)).rejects.toThrow('still has 1 routines');
});

it("moves a deleted category's routines to the end of Uncategorized, in order", async () => {
  const routines = [
    createRoutine({ name: 'A', categoryId: morning.id, sortIndex: 1 }),
    createRoutine({ name: 'B', categoryId: morning.id, sortIndex: 2 }),
    createRoutine({ name: 'C', sortIndex: 3 }),
  ];
  const runtime = await createTestRuntime({ categories: [morning], routines });

  await deleteCategory(runtime, morning.id, { shouldUncategorize: true });

  expect(await runtime.database.read(loadRoutineCatalog)).toMatchObject({
    categories: [],
    routines: ['C', 'A', 'B'].map((name) => ({ name, categoryId: null })),
  });
});

it('stamps an uncategorized routine so that an edit on another device wins', async () => {
  const rows = { categories: [morning], routines: [createRoutine({ categoryId: morning.id })] };
  const runtime = await createTestRuntime({ ...rows, now: '2027-03-15T08:00' });
  runtime.services.clock.setNow('2027-03-15T20:00');

  await deleteCategory(runtime, morning.id, { shouldUncategorize: true });

  expect(await readRows(runtime, 'routines')).toMatchObject([
    { updatedAt: '2027-03-15T08:00:00.001Z' },
  ]);
});
