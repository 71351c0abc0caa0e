import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { refreshTokens, syncRows } from '../src/database/tables.js';
import { purgeExpiredData } from '../src/purge/job.js';
import { DAY_MS } from '../src/time.js';
import {
  createCategory,
  createEvent,
  createOccurrence,
  createRecord,
  createRoutine,
  createTombstone,
} from './support/factories.js';
import { startPurgeScenario } from './support/purgeScenario.js';
import { useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();

const routine = createRoutine({ name: 'Private routine' });
const occurrence = createOccurrence({ routineId: routine.id });
const record = createRecord({ occurrenceId: occurrence.id, note: 'Private note' });
const changes = { routines: [routine], occurrences: [occurrence], records: [record] };
const markers = [
  { collection: 'routines', id: routine.id },
  { collection: 'occurrences', id: occurrence.id },
  { collection: 'records', id: record.id },
];

/** `client` holds the routine, and has not pulled its deletion by a second device. */
async function startWithDeletedRoutine() {
  const scenario = await startPurgeScenario(databaseUrl);
  await scenario.client.sync(changes);
  await scenario.client.createSecondDevice().sync({ routines: [createTombstone(routine)] });
  return scenario;
}

async function startWithPurgedRoutine() {
  const scenario = await startWithDeletedRoutine();
  await scenario.purgeAfterDays(35);
  return scenario;
}

describe('retention', () => {
  it('keeps a tombstone and its children for 30 days after receiving it', async () => {
    const { client, purgeAfterDays } = await startWithDeletedRoutine();
    await purgeAfterDays(29.9);
    expect(await client.pullFromStart()).toMatchObject({
      changes: { ...changes, routines: [createTombstone(routine)] },
      purgedRows: [],
    });
  });

  it('then keeps only the IDs', async () => {
    const { server, client, purgeAfterDays } = await startWithDeletedRoutine();
    await purgeAfterDays(30.1);
    const rows = await server.database
      .select()
      .from(syncRows)
      .where(eq(syncRows.userId, client.session.user.id));
    expect(rows.map(({ content }) => content)).toEqual([null, null, null]);
  });

  it('erases children that are newer than the tombstone', async () => {
    const { client, advanceDays, purgeAfterDays } = await startWithDeletedRoutine();
    await advanceDays(29);
    await client.sync({ records: [createRecord({ occurrenceId: occurrence.id })] });
    await purgeAfterDays(2);
    expect((await client.pullFromStart()).changes.records).toEqual([]);
  });

  it('erases a child 30 days after it arrives for a purged parent', async () => {
    const { client, purgeAfterDays } = await startWithPurgedRoutine();
    const lateRecord = createRecord({ occurrenceId: occurrence.id });
    await client.sync({ records: [lateRecord] });
    await purgeAfterDays(29);
    expect((await client.pullFromStart()).changes.records).toEqual([lateRecord]);
    await purgeAfterDays(2);
    expect((await client.pullFromStart()).changes.records).toEqual([]);
  });

  it('purges category, record and event tombstones, and keeps occurrence tombstones', async () => {
    const { client, purgeAfterDays } = await startPurgeScenario(databaseUrl);
    await client.sync({
      categories: [createTombstone(createCategory())],
      occurrences: [createTombstone(occurrence)],
      records: [createTombstone(record)],
      events: [createTombstone(createEvent())],
    });
    await purgeAfterDays(31);
    const { purgedRows } = await client.sync();
    const collections = purgedRows.map(({ collection }) => collection);
    expect(collections.toSorted()).toEqual(['categories', 'events', 'records']);
  });

  it('keeps the routines of a purged category', async () => {
    const { client, purgeAfterDays } = await startPurgeScenario(databaseUrl);
    const category = createTombstone(createCategory());
    const routines = [createRoutine({ categoryId: category.id })];
    await client.sync({ categories: [category], routines });
    await purgeAfterDays(31);
    expect((await client.pullFromStart()).changes).toMatchObject({ categories: [], routines });
  });

  it('deletes expired refresh tokens', async () => {
    const { server } = await startPurgeScenario(databaseUrl);
    server.clock.advance(400 * DAY_MS);
    await purgeExpiredData(server);
    expect(await server.database.select().from(refreshTokens)).toEqual([]);
  });

  it('purges each row once when several replicas run the job', async () => {
    const { server, advanceDays } = await startWithDeletedRoutine();
    await advanceDays(31);
    const summaries = await Promise.all([1, 2, 3].map(() => purgeExpiredData(server)));
    expect(summaries.map(({ rowCount }) => rowCount).toSorted()).toEqual([0, 0, 3]);
    expect(summaries.map(({ failedAccountCount }) => failedAccountCount)).toEqual([0, 0, 0]);
  });
});

describe('a device that returns after 35 days', () => {
  it('receives the purge markers', async () => {
    const { client } = await startWithPurgedRoutine();
    expect(new Set((await client.sync()).purgedRows)).toEqual(new Set(markers));
  });

  it('cannot undo it with later edits', async () => {
    const { server, client } = await startWithPurgedRoutine();
    await client.sync();
    const updatedAt = server.clock.formatTime();

    const response = await client.sync({
      routines: [{ ...routine, updatedAt }],
      occurrences: [{ ...occurrence, updatedAt }],
      records: [{ ...record, updatedAt }],
    });

    expect(new Set(response.purgedRows)).toEqual(new Set(markers));
    expect((await client.pullFromStart()).purgedRows).toHaveLength(3);
  });
});

describe('isRestore', () => {
  it('clears the markers, whatever the age of the rows', async () => {
    const { client, purgeAfterDays } = await startWithPurgedRoutine();
    const response = await client.sync({
      routines: [{ ...routine, isRestore: true }],
      occurrences: [{ ...occurrence, isRestore: true }],
      records: [{ ...record, isRestore: true }],
    });
    await purgeAfterDays(31);
    expect(response.purgedRows).toEqual([]);
    expect(await client.pullFromStart()).toMatchObject({ changes, purgedRows: [] });
  });

  it('does not overwrite a later row that is not purged', async () => {
    const { client } = await startWithDeletedRoutine();
    const response = await client.sync({ routines: [{ ...routine, isRestore: true }] });
    expect(response.changes.routines).toEqual([createTombstone(routine)]);
  });

  it('lets a restored routine be completed on a date that was purged', async () => {
    const { client } = await startWithPurgedRoutine();
    await client.sync({ routines: [{ ...routine, isRestore: true }] });
    await client.sync({ occurrences: [occurrence] });
    expect((await client.pullFromStart()).changes.occurrences).toEqual([occurrence]);
  });
});
