export type SqlValue = string | number | null;

/** One SQLite connection. `Database` serializes all access to it. */
export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL; ROLLBACK then fails and must not mask `error`.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
