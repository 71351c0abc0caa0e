import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { purgeExpiredData } from '../src/purge/job.js';
import type { ApiClient } from './support/apiClient.js';
import { expectProblem } from './support/assertions.js';
import {
  createEvent,
  createJpeg,
  createOccurrence,
  createRecord,
  createRoutine,
  createTombstone,
  LATER_TIME,
} from './support/factories.js';
import { startServerWithClient, useTestDatabase, type TestServer } from './support/testServer.js';

const databaseUrl = useTestDatabase();

const photoKey = randomUUID();
const photo = createJpeg();
const routine = createRoutine();
const occurrence = createOccurrence({ routineId: routine.id });
const record = createRecord({ occurrenceId: occurrence.id, photoRemoteKey: photoKey });
const changes = { routines: [routine], occurrences: [occurrence], records: [record] };

async function uploadData(client: ApiClient): Promise<void> {
  await client.sync(changes);
  await client.putPhoto(photoKey, photo).expect(204);
}

async function startServerWithData() {
  const { server, client: owner } = await startServerWithClient(databaseUrl);
  await uploadData(owner);
  return { server, owner, otherUser: await server.signIn() };
}

async function expectDataIntact(owner: ApiClient): Promise<void> {
  expect(await owner.pullFromStart()).toMatchObject({ changes, purgedRows: [] });
  expect((await owner.getPhoto(photoKey)).body).toEqual(photo);
}

/** Searches every column of every table, so that a table added later is covered too. */
async function listTablesContaining({ database }: TestServer, text: string): Promise<string[]> {
  const { rows: tables } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await database.execute(
      sql`select from ${sql.identifier(name)} as entry where strpos(entry::text, ${text}) > 0`,
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

describe('another user with the same IDs', () => {
  it('cannot pull the rows', async () => {
    const { otherUser } = await startServerWithData();
    await otherUser.createSecondDevice().sync({ events: [createEvent()] });
    expect((await otherUser.sync()).changes).toMatchObject({ routines: [], records: [] });
  });

  it('cannot read a row by losing a conflict with it', async () => {
    const { otherUser } = await startServerWithData();
    const response = await otherUser.sync({ records: [{ ...record, note: 'Another note' }] });
    expect(response.changes.records).toEqual([]);
  });

  it('cannot read the photo', async () => {
    const { otherUser } = await startServerWithData();
    expectProblem(await otherUser.getPhoto(photoKey), 404, 'not_found');
  });

  it('cannot overwrite a row or the photo', async () => {
    const { owner, otherUser } = await startServerWithData();
    await otherUser.sync({ records: [{ ...record, note: 'Edited', updatedAt: LATER_TIME }] });
    await otherUser.putPhoto(photoKey, createJpeg(32, 2)).expect(204);
    await expectDataIntact(owner);
  });

  it('cannot delete anything through a tombstone and its purge', async () => {
    const { server, owner, otherUser } = await startServerWithData();
    await uploadData(otherUser);
    await otherUser.sync({ routines: [createTombstone(routine)] });
    const summary = await purgeExpiredData(server, { retentionMs: -1000 });
    expect(summary.rowCount).toBe(3);
    await expectDataIntact(owner);
  });

  it('cannot delete anything by deleting their own account', async () => {
    const { owner, otherUser } = await startServerWithData();
    await uploadData(otherUser);
    await otherUser.request('delete', '/account').expect(204);
    await expectDataIntact(owner);
  });
});

describe('DELETE /account', () => {
  it('leaves no row of the account', async () => {
    const { server, owner } = await startServerWithData();
    const { id } = owner.session.user;
    const allTables = ['photos', 'refresh_tokens', 'sync_rows', 'users'];
    expect(await listTablesContaining(server, id)).toEqual(allTables);
    await owner.request('delete', '/account').expect(204);
    expect(await listTablesContaining(server, id)).toEqual([]);
  });

  it('invalidates the access and refresh tokens at once', async () => {
    const { owner } = await startServerWithData();
    await owner.request('delete', '/account').expect(204);
    expectProblem(await owner.postSync(), 401, 'invalid_access_token');
    expectProblem(await owner.postSync(changes), 401, 'invalid_access_token');
    expectProblem(await owner.getPhoto(photoKey), 401, 'invalid_access_token');
    expectProblem(await owner.putPhoto(photoKey, photo), 401, 'invalid_access_token');
    expectProblem(await owner.refresh(), 401, 'invalid_refresh_token');
  });

  it('succeeds when it is repeated', async () => {
    const { owner } = await startServerWithData();
    await owner.request('delete', '/account').expect(204);
    expect((await owner.request('delete', '/account')).status).toBe(204);
  });

  it('does not let an old token reach a new account of the same identity', async () => {
    const { server, owner } = await startServerWithData();
    await owner.request('delete', '/account').expect(204);
    await server.signIn(owner.session.user.email);
    expectProblem(await owner.postSync(), 401, 'invalid_access_token');
  });

  it('leaves no row when writes race with it', async () => {
    const { server, owner } = await startServerWithData();
    const createWrites = () => [
      owner.postSync({ events: [createEvent()] }),
      owner.putPhoto(randomUUID(), photo),
    ];
    const responses = await Promise.all([
      ...createWrites(),
      owner.request('delete', '/account'),
      ...createWrites(),
    ]);
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await listTablesContaining(server, owner.session.user.id)).toEqual([]);
  });
});
