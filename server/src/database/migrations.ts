import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Runs `operation` on a dedicated connection, which is closed afterwards. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Applies pending migrations. An advisory lock serializes concurrent callers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('taproot_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
