import { indexById, splitIntoChunks } from '@Domain/arrays';
import { normalizeSearchText } from '@Domain/text';
import type { Collection, EntityByCollection } from '@Types/entities';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Reader, Transaction } from './database';
import { syncedTables } from './schema';

/** Bounds the size of one statement's JSON parameter. */
const ROWS_PER_STATEMENT = 1000;

export interface SyncState {
  revision: number;
  dirty: boolean;
  isRestore: boolean;
  failureCode: string | null;
}

export type StoredRow<C extends Collection> = EntityByCollection[C] & SyncState;

/** `column IN values` with one bound parameter, so the list has no length limit. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** The rows with these IDs, tombstones included. */
export async function getStoredRowsById<C extends Collection>(
  { orm }: Reader,
  collection: C,
  ids: readonly string[],
): Promise<Map<string, StoredRow<C>>> {
  const table = syncedTables[collection];
  const rows = await orm.select().from(table).where(isOneOf(table.id, ids));
  // Drizzle cannot narrow the row type from the generic `collection`.
  return indexById(rows as unknown as StoredRow<C>[]);
}

function addSearchText(row: EntityByCollection[Collection]) {
  return 'occurrenceId' in row
    ? { ...row, searchText: row.note === null ? null : normalizeSearchText(row.note) }
    : row;
}

/**
 * Inserts or replaces rows exactly as given. Sync and restore call it; an edit calls `saveRows`.
 * The rows are bound as one JSON array, which is far faster than one parameter per value.
 */
export async function upsertStoredRows<C extends Collection>(
  { orm, change }: Transaction,
  collection: C,
  rows: readonly StoredRow<C>[],
): Promise<void> {
  const table = syncedTables[collection];
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`);
  const values = columns.map(([field]) => `value ->> '${field}'`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await orm.run(sql`
      insert into ${table} (${sql.raw(names.join())})
      select ${sql.raw(values.join())} from json_each(${JSON.stringify(chunk.map(addSearchText))})
      where true
      on conflict (id) do update set ${sql.raw(assignments.join())}`);
    change.topics.add(collection);
  }
}
