import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs queries, inside or outside a transaction. */
export type QueryExecutor = Pick<
  NodePgDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'execute'
>;

export type Database = QueryExecutor & { $client: pg.Pool };

export interface DatabaseOptions {
  url: string;
  poolSize: number;
}

export function openDatabase({ url, poolSize }: DatabaseOptions, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: 60_000,
    // Releases the user's row lock if this process stalls in a transaction.
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
  });
  // Without listeners, the 'error' event of a dropped connection terminates the process. The pool
  // listens only while a client is idle, so each client needs its own.
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      logger.warn({ err: error }, 'database connection lost');
    });
  });
  pool.on('error', () => {
    logger.debug('idle database connection removed from the pool');
  });
  return drizzle(pool);
}

/**
 * Drizzle's pooled `transaction` never releases the client when BEGIN fails, which would exhaust
 * the pool across PostgreSQL restarts. This function owns the client instead.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(operation);
  } finally {
    client.release();
  }
}

/** Runs `operation` on a dedicated connection, which is closed afterwards. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
