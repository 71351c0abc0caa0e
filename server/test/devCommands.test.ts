import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generateDatabaseUrl } from '../dev/databaseAdmin.js';
import { signIn } from './support/apiClient.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createEvent, createTombstone } from './support/factories.js';
import { DEV_ENTRY_ARGUMENTS, spawnNode, startServerProcess } from './support/serverProcess.js';
import { runWithClient } from '../src/database/connection.js';
import { reserveDatabaseUrl } from './support/testServer.js';

/** The database does not exist yet, so each start also tests its creation. */
async function startDevServer() {
  const environment = { DATABASE_URL: reserveDatabaseUrl() };
  const { baseUrl, stop } = await startServerProcess(environment);
  onTestFinished(stop);
  return { baseUrl, environment };
}

describe('dev entry point', () => {
  it('allows cross-origin requests from loopback only', async () => {
    const { baseUrl } = await startDevServer();
    const getAllowedOrigin = async (origin: string) => {
      const response = await supertest(baseUrl).options('/sync').set('Origin', origin);
      return response.get('Access-Control-Allow-Origin');
    };
    expect(await getAllowedOrigin('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await getAllowedOrigin('http://localhost.example.com')).toBeUndefined();
  });

  it('prints one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(generateDatabaseUrl('taproot_test'));
    proxy.startOutage();
    const { exit } = spawnNode(DEV_ENTRY_ARGUMENTS, { DATABASE_URL: proxy.databaseUrl });
    const { exitCode, stderr } = await exit;
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^.*DATABASE_URL.*\n$/);
  });
});

describe('dev commands', () => {
  it('purges as if --days days had passed', async () => {
    const { baseUrl, environment } = await startDevServer();
    const client = await signIn(baseUrl);
    const event = createTombstone(createEvent());
    await client.sync({ events: [event] });
    await spawnNode(['--import', 'tsx', 'dev/purge.ts', '--days', '35'], environment).exit;
    expect((await client.sync()).purgedRows).toEqual([{ collection: 'events', id: event.id }]);
  });

  it('drops the database at DATABASE_URL', async () => {
    const { environment } = await startDevServer();
    await spawnNode(['--import', 'tsx', 'dev/drop.ts'], environment).exit;
    const query = runWithClient(environment.DATABASE_URL, (client) => client.query('select 1'));
    await expect(query).rejects.toMatchObject({ code: '3D000' });
  });
});
