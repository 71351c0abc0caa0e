import { createRoutine } from '@Test/support/factories';
import { createTestRuntime, insertRows, readRows } from '@Test/support/testRuntime';

import { saveRows } from './saveRows';

it('notifies subscribers once per transaction, with the topics that changed', async () => {
  const runtime = await createTestRuntime();
  const listener = jest.fn();
  runtime.database.subscribe(listener);

  await insertRows(runtime, { routines: [createRoutine(), createRoutine()] });

  expect(listener.mock.calls).toEqual([
    [{ origin: 'local', topics: new Set(['routines']), settingsPatch: {} }],
  ]);
});

it('rolls back a failed transaction and notifies no subscriber', async () => {
  const runtime = await createTestRuntime();
  const listener = jest.fn();
  runtime.database.subscribe(listener);

  const write = runtime.database.write(async (transaction) => {
    await saveRows(transaction, 'routines', [createRoutine()]);
    throw new Error('SQLITE_FULL');
  });

  await expect(write).rejects.toThrow('SQLITE_FULL');
  expect(await readRows(runtime, 'routines')).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

it('keeps a concurrent write out of a transaction that fails', async () => {
  const runtime = await createTestRuntime();

  await Promise.allSettled([
    runtime.database.write(() => Promise.reject(new Error('SQLITE_FULL'))),
    insertRows(runtime, { routines: [createRoutine()] }),
  ]);

  expect(await readRows(runtime, 'routines')).toHaveLength(1);
});
