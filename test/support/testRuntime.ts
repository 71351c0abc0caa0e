import { entityColumns } from '@Database/columns';
import { syncedTables } from '@Database/schema';
import { saveCollections } from '@Dev/seeds/saveCollections';
import type { ActionContext } from '@Services/services';
import { getRuntime, type Runtime } from '@Store/runtime';
import { updateSettings } from '@Store/settingsStore';
import type { Collection, EntityByCollection, EntityCollections } from '@Types/entities';
import type { Settings } from '@Types/settings';

import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

export type TestRuntime = Runtime & { services: FakeServices };

export interface TestRuntimeOptions extends Partial<EntityCollections> {
  /** Wall-clock time, such as `2027-03-10T08:00`. Ignored when `services` is given. */
  now?: string;
  services?: FakeServices;
  /** The launch quote is off unless `isQuoteEnabled` is set here. */
  settings?: Partial<Settings>;
}

/** Saves rows as local edits. */
export function insertRows(
  { database }: ActionContext,
  rows: Partial<EntityCollections>,
): Promise<void> {
  return database.write((transaction) => saveCollections(transaction, rows));
}

/** Every stored row of a collection by ID, tombstones included. */
export async function readRows<C extends Collection>(
  { database }: ActionContext,
  collection: C,
): Promise<EntityCollections[C]> {
  const table = syncedTables[collection];
  const rows = await database.read(({ orm }) =>
    orm.select(entityColumns[collection]).from(table).orderBy(table.id),
  );
  // Drizzle cannot narrow the row type from the generic `collection`.
  return rows as unknown as EntityCollections[C];
}

export async function readLiveRows<C extends Collection>(
  context: ActionContext,
  collection: C,
): Promise<EntityByCollection[C][]> {
  const rows: EntityByCollection[C][] = await readRows(context, collection);
  return rows.filter(({ deleted }) => !deleted);
}

/** The real stores on real SQLite with a fake device. Timers and controllers are not started. */
export async function createTestRuntime(options: TestRuntimeOptions = {}): Promise<TestRuntime> {
  const services = options.services ?? createFakeServices(options.now);
  const runtime = await getRuntime(services);
  await updateSettings(runtime, { isQuoteEnabled: false, ...options.settings });
  await insertRows(runtime, options);
  return { ...runtime, services };
}

export async function readAllRows(runtime: ActionContext): Promise<EntityCollections> {
  return {
    categories: await readRows(runtime, 'categories'),
    routines: await readRows(runtime, 'routines'),
    occurrences: await readRows(runtime, 'occurrences'),
    records: await readRows(runtime, 'records'),
    events: await readRows(runtime, 'events'),
  };
}
