import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runTransaction, type Database, type QueryExecutor } from '../src/database/connection.js';
import { pullPage } from '../src/sync/pull.js';
import { findRowsByIds } from '../src/sync/queries.js';
import { createEvents } from './support/factories.js';
import { startTestServer, useTestDatabase, type TestServer } from './support/testServer.js';

const BATCH_COUNT = 16;

const databaseUrl = useTestDatabase();

async function uploadAccount(server: TestServer) {
  const client = await server.signIn();
  const batches = Array.from({ length: BATCH_COUNT }, () => createEvents(500));
  for (const events of batches) await client.sync({ events });
  return { userId: client.session.user.id, ids: batches.flat().map(({ id }) => id) };
}

async function getTransactionReadCount(executor: QueryExecutor): Promise<number> {
  const { rows } = await executor.execute<{ rowCount: string }>(sql`
    select seq_tup_read + idx_tup_fetch as "rowCount"
    from pg_stat_xact_user_tables where relname = 'sync_rows'
  `);
  return Number(rows[0]?.rowCount);
}

function countRowsReadByQuery(
  database: Database,
  query: (executor: QueryExecutor) => Promise<unknown>,
) {
  return runTransaction(database, async (transaction) => {
    const initialCount = await getTransactionReadCount(transaction);
    await query(transaction);
    return (await getTransactionReadCount(transaction)) - initialCount;
  });
}

describe.each(['missing', 'outdated', 'current'])('with %s planner statistics', (statistics) => {
  it('reads only the rows of one request from a large account', async () => {
    const server = await startTestServer(databaseUrl);
    const { database } = server;
    await uploadAccount(server);
    if (statistics === 'outdated') await database.execute('analyze sync_rows');
    const { userId, ids } = await uploadAccount(server);
    if (statistics === 'current') await database.execute('analyze sync_rows');

    const range = { userId, afterMs: 0, throughMs: Number.MAX_SAFE_INTEGER };
    const lookupRowCount = await countRowsReadByQuery(database, (executor) =>
      findRowsByIds(executor, userId, ids.slice(0, 500)),
    );
    const pageRowCount = await countRowsReadByQuery(database, (executor) =>
      pullPage(executor, range),
    );

    expect(lookupRowCount).toBe(500);
    // A pull reads its 2,000 rows twice, and the planner reads a few to find index bounds.
    expect(pageRowCount).toBeLessThan(4100);
  });
});
