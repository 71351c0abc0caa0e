import { createRoutine } from '@Test/support/factories';
import { createTestRuntime, insertRows, type TestRuntime } from '@Test/support/testRuntime';
import fc from 'fast-check';

import { saveRows } from './saveRows';
import { getStoredRowsById } from './storedRows';

const NOW = '2027-03-10T08:00:00.000Z';
const routine = createRoutine({ weekdays: [1, 3] });

async function readStoredRoutine({ database }: TestRuntime) {
  const rows = await database.read((reader) => getStoredRowsById(reader, 'routines', [routine.id]));
  return rows.get(routine.id);
}

it('stamps a new row and queues it for sync', async () => {
  const runtime = await createTestRuntime({ now: NOW, routines: [routine] });

  expect(await readStoredRoutine(runtime)).toMatchObject({
    ...routine,
    updatedAt: NOW,
    revision: 1,
    dirty: true,
  });
});

it('writes nothing when the content is unchanged', async () => {
  const runtime = await createTestRuntime({ now: NOW, routines: [routine] });

  await insertRows(runtime, { routines: [routine] });

  expect(await readStoredRoutine(runtime)).toMatchObject({ updatedAt: NOW, revision: 1 });
});

it('advances updatedAt when the clock has gone backward', async () => {
  const runtime = await createTestRuntime({ now: NOW, routines: [routine] });
  runtime.services.clock.setNow('2027-03-09T08:00Z');

  await insertRows(runtime, { routines: [{ ...routine, name: 'Walk' }] });

  expect(await readStoredRoutine(runtime)).toMatchObject({
    updatedAt: '2027-03-10T08:00:00.001Z',
    revision: 2,
  });
});

it('corrects updatedAt by the server clock offset', async () => {
  const runtime = await createTestRuntime({
    now: NOW,
    settings: { clockOffsetMs: -3_600_000 },
    routines: [routine],
  });

  expect(await readStoredRoutine(runtime)).toMatchObject({ updatedAt: '2027-03-10T07:00:00.000Z' });
});

it('stamps a new row with the epoch when it yields to other devices', async () => {
  const runtime = await createTestRuntime({ now: NOW });

  await runtime.database.write((transaction) =>
    saveRows(transaction, 'routines', [routine], { yieldsToOtherDevices: true }),
  );

  expect(await readStoredRoutine(runtime)).toMatchObject({ updatedAt: '1970-01-01T00:00:00.000Z' });
});

it('stores any text unchanged', async () => {
  const runtime = await createTestRuntime();
  const names = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom("'); drop table routines; --", '{"a":1}', 'null', '007', 'a\\n"b"\n\t'),
  );

  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      await insertRows(runtime, { routines: [{ ...routine, name }] });

      expect((await readStoredRoutine(runtime))?.name).toBe(name);
    }),
  );
});
