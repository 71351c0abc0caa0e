import type { SqliteConnection, SqlValue } from '@Database/connection';
import initSqlJs, { type Database } from 'sql.js';

const sqlJsPromise = initSqlJs();

/** Real SQLite in memory. The data outlives `close`, as a file does. */
export class TestSqlite implements SqliteConnection {
  /** Rows returned by all queries, for tests of how much a screen reads. */
  readRowCount = 0;
  /** While set, every commit fails with it. */
  writeError: Error | null = null;
  private readonly databasePromise: Promise<Database> = sqlJsPromise.then(
    (sqlJs) => new sqlJs.Database(),
  );

  async execute(sql: string): Promise<void> {
    if (sql === 'COMMIT' && this.writeError) throw this.writeError;
    (await this.databasePromise).exec(sql);
  }

  async query(sql: string, parameters: SqlValue[] = []): Promise<SqlValue[][]> {
    const [result] = (await this.databasePromise).exec(sql, parameters);
    // sql.js also types BLOB values, which no column holds.
    const rows = (result?.values ?? []) as SqlValue[][];
    this.readRowCount += rows.length;
    return rows;
  }

  close(): Promise<void> {
    return Promise.resolve();
  }
}
