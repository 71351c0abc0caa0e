import { createLoopZip, planRestoreFromBytes, restoreFromBytes } from '@Test/support/backupFiles';
import { createCategory, createRoutine } from '@Test/support/factories';
import { createTestRuntime, insertRows, readAllRows, readRows } from '@Test/support/testRuntime';

import { loadRoutineCatalog } from '../routineQueries';

const NOW = '2027-03-03T08:00';
const HABIT = 'Floss,YES_NO,,,1,1,#000000,,,,false,morning';
const zip = createLoopZip(HABIT, ['2027-03-01,YES_MANUAL,First']);

async function createImportedDevice() {
  const runtime = await createTestRuntime({ now: NOW });
  await restoreFromBytes(runtime, zip);
  return runtime;
}

it('adds nothing the second time', async () => {
  const runtime = await createImportedDevice();
  const expectedRows = await readAllRows(runtime);
  await restoreFromBytes(runtime, zip);
  expect(await readAllRows(runtime)).toEqual(expectedRows);
});

it('offers nothing to import from the same file on a later day', async () => {
  const runtime = await createImportedDevice();
  runtime.services.clock.setNow('2027-03-20T08:00');
  expect((await planRestoreFromBytes(runtime, zip)).hasChanges).toBe(false);
});

it('fills a blank day from a later export', async () => {
  const runtime = await createImportedDevice();
  await restoreFromBytes(runtime, createLoopZip(HABIT, ['2027-03-02,2,', '2027-03-01,2,First']));
  expect(await readRows(runtime, 'occurrences')).toMatchObject([
    { status: 'done' },
    { status: 'done' },
  ]);
});

it.each([
  ['keeps an edit made after the first import', { name: 'Floss well' }, 'Floss well'],
  ['restores a routine deleted after the first import', { deleted: true }, 'Floss'],
])('%s', async (_, patch, expectedName) => {
  const runtime = await createImportedDevice();
  const routines = await readRows(runtime, 'routines');
  await insertRows(runtime, { routines: routines.map((routine) => ({ ...routine, ...patch })) });
  await restoreFromBytes(runtime, zip);
  expect(await readRows(runtime, 'routines')).toMatchObject([
    { name: expectedName, deleted: false },
  ]);
});

it("joins the category that has the same name, after the user's routines", async () => {
  const category = createCategory({ name: 'Morning' });
  const routine = createRoutine({ categoryId: category.id, sortIndex: 9000 });
  const runtime = await createTestRuntime({
    now: NOW,
    categories: [category],
    routines: [routine],
  });
  await restoreFromBytes(runtime, zip);
  expect(await runtime.database.read(loadRoutineCatalog)).toMatchObject({
    categories: [{ id: category.id }],
    routines: [{ name: 'Stretch' }, { name: 'Floss', categoryId: category.id }],
  });
});
