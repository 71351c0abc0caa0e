import type { Collection } from '@Types/entities';
import type { Settings } from '@Types/settings';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import { runInTransaction, type SqliteConnection, type SqlValue } from './connection';
import { applyMigrations } from './migrate';

/** What a change notification can name. `photos` stands for photo files and their upload queue. */
export type ChangeTopic = Collection | 'settings' | 'snoozes' | 'photos';

export interface DatabaseChange {
  /** `remote` for a write that sync makes, which must not trigger another sync. */
  origin: 'local' | 'remote';
  topics: Set<ChangeTopic>;
  settingsPatch: Partial<Settings>;
}

/** First argument of a repository function that reads. */
export interface Reader {
  orm: SqliteRemoteDatabase;
}

/** First argument of a repository function that writes. */
export interface Transaction extends Reader {
  /** Device time at the start of the transaction. */
  now: Date;
  /** Repositories add to it; subscribers receive it after the commit. */
  change: DatabaseChange;
}

/**
 * One connection behind a queue. An operation has exclusive access, so calling `read` or `write`
 * from inside another operation deadlocks: pass the reader or the transaction on instead.
 */
export interface Database {
  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    origin?: DatabaseChange['origin'],
  ): Promise<Result>;
  subscribe(listener: (change: DatabaseChange) => void): () => void;
}

function createOrm(connection: SqliteConnection): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.query(sql, parameters);
    // For `get`, drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

/** Migrates the database. On failure the connection is closed and the file is left as it was. */
export async function openDatabase(
  connection: SqliteConnection,
  getNow: () => Date,
): Promise<Database> {
  try {
    await connection.execute('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const orm = createOrm(connection);
  const enqueue = pLimit(1);
  const listeners = new Set<(change: DatabaseChange) => void>();

  return {
    read: (operation) => enqueue(() => operation({ orm })),
    write: (operation, origin = 'local') =>
      enqueue(async () => {
        const change: DatabaseChange = { origin, topics: new Set(), settingsPatch: {} };
        const result = await runInTransaction(connection, () =>
          operation({ orm, now: getNow(), change }),
        );
        if (change.topics.size > 0) {
          listeners.forEach((listener) => listener(change));
        }
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
