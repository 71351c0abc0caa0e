import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { schedulePurge } from '../src/purge/schedule.js';
import { expectProblem } from './support/assertions.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createEvent } from './support/factories.js';
import { startServerWithClient, useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();

// With one connection, a single leaked client makes every later request fail.
async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const environment = { DATABASE_POOL_SIZE: '1' };
  return { proxy, ...(await startServerWithClient(proxy.databaseUrl, { environment })) };
}

describe('database outage', () => {
  it('responds with 503, never 401, while it lasts', async () => {
    const { proxy, client } = await startServerBehindProxy();
    proxy.startOutage();
    expectProblem(await client.request('get', '/health'), 503, 'service_unavailable');
    expectProblem(await client.postSync(), 503, 'service_unavailable');
    expectProblem(await client.refresh(), 503, 'service_unavailable');
    expectProblem(await client.request('delete', '/account'), 503, 'service_unavailable');
  });

  it('serves requests again afterwards', async () => {
    const { proxy, client } = await startServerBehindProxy();
    proxy.startOutage();
    await client.postSync().expect(503);
    proxy.recover();
    expect((await client.request('get', '/health')).body).toEqual({ status: 'ok' });
  });

  it.each(['begin', 'insert into sync_rows', 'commit'])(
    'stores nothing and recovers when the connection drops at "%s"',
    async (sqlText) => {
      const { proxy, client } = await startServerBehindProxy();
      proxy.disconnectOnStatement(sqlText);
      expectProblem(await client.postSync({ events: [createEvent()] }), 503, 'service_unavailable');
      proxy.recover();
      expect((await client.sync()).changes.events).toEqual([]);
    },
  );

  it('recovers when PostgreSQL terminates the connection', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    await expect(
      server.database.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    ).rejects.toThrow();
    expect((await client.postSync()).status).toBe(200);
  });

  it('runs the purge job again after a run fails', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const readLog = () => server.logLines.join('');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    try {
      proxy.startOutage();
      const stopPurge = schedulePurge(server);
      await expect.poll(readLog, { timeout: 30_000 }).toContain('purge failed');
      proxy.recover();
      vi.runOnlyPendingTimers();
      await stopPurge();
    } finally {
      vi.useRealTimers();
    }
    expect(readLog()).toContain('purge finished');
  });
});
