import { COLLECTIONS, type Timestamp } from '@Types/entities';
import { and, inArray, is, isNotNull, lt, not, type SQL, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Reader, Transaction } from './database';
import * as schema from './schema';
import { isOneOf } from './storedRows';

const { categories, events, occurrences, records, routines, settings, syncedTables } = schema;

type SyncedTable = (typeof syncedTables)[keyof typeof syncedTables];

export interface PurgeOptions {
  /** Tombstones older than this are erased. */
  cutoff: Timestamp;
  keepsDirtyRows: boolean;
}

function isErasable(table: SyncedTable, { keepsDirtyRows }: PurgeOptions): SQL | undefined {
  return keepsDirtyRows ? not(table.dirty) : undefined;
}

function isExpiredTombstone(table: SyncedTable, options: PurgeOptions): SQL | undefined {
  // The literal matches the partial index.
  return and(sql`deleted = 1`, lt(table.updatedAt, options.cutoff), isErasable(table, options));
}

/** Occurrence tombstones hold no user text, and stay until their routine is purged. */
export async function purgeLeafTombstones({ orm }: Transaction, options: PurgeOptions) {
  for (const table of [categories, records, events]) {
    await orm.delete(table).where(isExpiredTombstone(table, options));
  }
}

/** Erases expired routines with their occurrences and records, and returns the routine count. */
export async function purgeRoutines({ orm }: Transaction, options: PurgeOptions): Promise<number> {
  const purgedRoutines = await orm
    .delete(routines)
    .where(isExpiredTombstone(routines, options))
    .returning({ id: routines.id });
  const routineIds = purgedRoutines.map(({ id }) => id);
  const isChild = isOneOf(occurrences.routineId, routineIds);
  const childIds = orm.select({ id: occurrences.id }).from(occurrences).where(isChild);
  await orm
    .delete(records)
    .where(and(inArray(records.occurrenceId, childIds), isErasable(records, options)));
  await orm.delete(occurrences).where(and(isChild, isErasable(occurrences, options)));
  return routineIds.length;
}

/** Includes the photos of tombstones, which another device's later edit can bring back. */
export async function listReferencedPhotoKeys({ orm }: Reader): Promise<string[]> {
  const rows = await orm
    .select({ key: records.photoRemoteKey })
    .from(records)
    .where(isNotNull(records.photoRemoteKey));
  return rows.flatMap(({ key }) => key ?? []);
}

/** Empties every table of the schema except the settings, and writes no tombstones. */
export async function eraseAllRows({ orm, change }: Transaction): Promise<void> {
  // Without this, the erased text stays readable in the file's free pages.
  await orm.run(sql`pragma secure_delete = on`);
  // Synced tables come first, so that a trigger on one cannot refill a derived table.
  const tables = new Set<unknown>([...Object.values(syncedTables), ...Object.values(schema)]);
  tables.delete(settings);
  for (const table of tables) {
    if (is(table, SQLiteTable)) await orm.delete(table);
  }
  for (const topic of [...COLLECTIONS, 'snoozes', 'photos'] as const) change.topics.add(topic);
}
