import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase, prepareDatabase } from '../dev/databaseAdmin.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../src/database/migrations.js';
import * as tables from '../src/database/tables.js';
import {
  startServerWithClient,
  startTestServer,
  reserveDatabaseUrl,
} from './support/testServer.js';
import { runWithClient } from '../src/database/connection.js';

async function readLatestSnapshot(): Promise<unknown> {
  const directory = join(MIGRATIONS_DIRECTORY, 'meta');
  const names = (await readdir(directory)).filter((name) => name.endsWith('_snapshot.json'));
  return JSON.parse(await readFile(join(directory, String(names.toSorted().at(-1))), 'utf8'));
}

/** Returns a copy of the migrations directory whose journal lists only the first migration. */
async function copyInitialMigration(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'taproot-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta', '_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8')) as { entries: unknown[] };
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, 1) }));
  return directory;
}

describe('migrations', () => {
  it('cover every change to the table definitions', async () => {
    const snapshot = await readLatestSnapshot();
    expect(await generateMigration(snapshot, generateDrizzleJson(tables))).toEqual([]);
  });

  it('keep the data that the initial schema stored', async () => {
    const databaseUrl = reserveDatabaseUrl();
    await createDatabase(databaseUrl);
    await runWithClient(databaseUrl, async (client) => {
      await migrate(drizzle(client), { migrationsFolder: await copyInitialMigration() });
      const fixtureUrl = new URL('fixtures/initialSchemaData.sql', import.meta.url);
      await client.query(await readFile(fixtureUrl, 'utf8'));
    });

    await migrateDatabase(databaseUrl);

    const client = await (await startTestServer(databaseUrl)).signIn('user@example.com');
    const photoRemoteKey = '00000000-0000-4000-8000-000000000004';
    expect(await client.sync()).toMatchObject({
      changes: { records: [{ note: '10 min', photoRemoteKey }] },
      purgedRows: [{ collection: 'events' }],
    });
    expect((await client.getPhoto(photoRemoteKey)).body).toEqual(Buffer.from('ffd8ff', 'hex'));
  });

  it('can run on several connections at once', async () => {
    const databaseUrl = reserveDatabaseUrl();
    await Promise.all([1, 2, 3].map(() => prepareDatabase(databaseUrl)));
    const { client } = await startServerWithClient(databaseUrl);
    expect((await client.postSync()).status).toBe(200);
  });
});
