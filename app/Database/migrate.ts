import { runInTransaction, type SqliteConnection } from './connection';
import generated from './migrations/migrations';

/** The SQL of each migration, oldest first. `PRAGMA user_version` counts the applied ones. */
export const MIGRATIONS: readonly string[] = Object.values<string>(generated.migrations);

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than supportedVersion ${supportedVersion}`);
  }
}

export async function applyMigrations(
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const schemaVersion = Number(row?.[0]);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  for (const [index, migration] of migrations.slice(schemaVersion).entries()) {
    await runInTransaction(connection, async () => {
      await connection.execute(migration);
      await connection.execute(`PRAGMA user_version = ${schemaVersion + index + 1}`);
    });
  }
}
