import { readdir, readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase, generateDatabaseUrl, prepareDatabase } from '../dev/databaseAdmin.js';
import { migrateDatabase } from '../src/database/migrations.js';
import * as tables from '../src/database/tables.js';
import { createEvent } from './support/factories.js';
import { startSignedIn, useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();

async function readLatestSnapshot(): Promise<unknown> {
  const directory = new URL('../migrations/meta/', import.meta.url);
  const names = (await readdir(directory)).filter((name) => name.endsWith('_snapshot.json'));
  return JSON.parse(await readFile(new URL(String(names.toSorted().at(-1)), directory), 'utf8'));
}

describe('migrations', () => {
  it('cover every change to the table definitions', async () => {
    const statements = await generateMigration(
      await readLatestSnapshot(),
      generateDrizzleJson(tables),
    );
    expect(statements).toEqual([]);
  });

  it('keep stored data when they run again', async () => {
    const { client } = await startSignedIn(databaseUrl);
    const events = [createEvent()];
    await client.sync({ events });
    await migrateDatabase(databaseUrl);
    expect((await client.pullFromStart()).changes.events).toEqual(events);
  });

  it('can run from several processes at once on a new database', async () => {
    const newDatabaseUrl = generateDatabaseUrl('taproot_test');
    onTestFinished(() => dropDatabase(newDatabaseUrl));
    await Promise.all([1, 2, 3].map(() => prepareDatabase(newDatabaseUrl)));
    const { client } = await startSignedIn(newDatabaseUrl);
    expect((await client.postSync()).status).toBe(200);
  });
});
