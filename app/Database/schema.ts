import type {
  CategoryColor,
  OccurrenceStatus,
  PreviousSchedule,
  RepeatType,
  Resolution,
} from '@Types/entities';
import { sql } from 'drizzle-orm';
import { index, integer, type SQLiteColumn, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Synced tables have no foreign keys: a child row can arrive before its parent.
const syncedColumns = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  /** Incremented by every local write, to detect an edit made while a request is in flight. */
  revision: integer('revision').notNull(),
  dirty: integer('dirty', { mode: 'boolean' }).notNull(),
  /** The row comes from a backup or an import, and is pushed with `isRestore`. */
  isRestore: integer('is_restore', { mode: 'boolean' }).notNull(),
  /** The server's reason for rejecting the current revision. */
  failureCode: text('failure_code'),
};

function createSyncIndexes(
  tableName: string,
  table: { id: SQLiteColumn; updatedAt: SQLiteColumn },
) {
  return [
    index(`${tableName}_dirty`)
      .on(table.id)
      .where(sql`dirty = 1`),
    index(`${tableName}_tombstones`)
      .on(table.updatedAt)
      .where(sql`deleted = 1`),
  ];
}

export const categories = sqliteTable(
  'categories',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    color: text('color').$type<CategoryColor>().notNull(),
    sortIndex: integer('sort_index').notNull(),
  },
  (table) => createSyncIndexes('categories', table),
);

export const routines = sqliteTable(
  'routines',
  {
    ...syncedColumns,
    categoryId: text('category_id'),
    name: text('name').notNull(),
    iconName: text('icon_name').notNull(),
    repeatType: text('repeat_type').$type<RepeatType>().notNull(),
    weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
    reminderTime: text('reminder_time'),
    active: integer('active', { mode: 'boolean' }).notNull(),
    sortIndex: integer('sort_index').notNull(),
    createdAt: text('created_at').notNull(),
    previousSchedules: text('previous_schedules', { mode: 'json' })
      .$type<PreviousSchedule[]>()
      .notNull(),
  },
  (table) => createSyncIndexes('routines', table),
);

export const occurrences = sqliteTable(
  'occurrences',
  {
    ...syncedColumns,
    routineId: text('routine_id').notNull(),
    date: text('date').notNull(),
    status: text('status').$type<OccurrenceStatus>().notNull(),
    resolution: text('resolution').$type<Resolution>(),
    movedToDate: text('moved_to_date'),
    isMakeup: integer('is_makeup', { mode: 'boolean' }).notNull(),
    originalDate: text('original_date'),
    promptedAt: text('prompted_at'),
  },
  (table) => [
    ...createSyncIndexes('occurrences', table),
    index('occurrences_date').on(table.date),
    index('occurrences_routine_date').on(table.routineId, table.date),
  ],
);

export const records = sqliteTable(
  'records',
  {
    ...syncedColumns,
    occurrenceId: text('occurrence_id').notNull(),
    note: text('note'),
    /** `normalizeSearchText(note)`; SQLite itself folds only ASCII case. */
    searchText: text('search_text'),
    photoRemoteKey: text('photo_remote_key'),
    completedAt: text('completed_at').notNull(),
  },
  (table) => [
    ...createSyncIndexes('records', table),
    index('records_occurrence').on(table.occurrenceId),
    index('records_photo')
      .on(table.photoRemoteKey)
      .where(sql`photo_remote_key is not null`),
  ],
);

export const events = sqliteTable(
  'events',
  {
    ...syncedColumns,
    title: text('title').notNull(),
    date: text('date').notNull(),
    time: text('time'),
    note: text('note'),
    reminderOffsetMin: integer('reminder_offset_min'),
  },
  (table) => [...createSyncIndexes('events', table), index('events_date').on(table.date)],
);

/** One JSON value per field of `Settings`. */
export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});

/** Photo files that the server does not have yet. */
export const photoUploads = sqliteTable('photo_uploads', {
  key: text('key').primaryKey(),
  failureCode: text('failure_code'),
});

export const snoozes = sqliteTable('snoozes', {
  id: text('id').primaryKey(),
  sourceType: text('source_type').$type<'routine' | 'event'>().notNull(),
  sourceId: text('source_id').notNull(),
  date: text('date').notNull(),
  fireAt: text('fire_at').notNull(),
});

/**
 * Cache of each routine's streak at the end of `date`. Triggers in the migration
 * `streak_checkpoint_triggers` delete a row when anything that it was calculated from changes.
 */
export const streakCheckpoints = sqliteTable('streak_checkpoints', {
  routineId: text('routine_id').primaryKey(),
  date: text('date').notNull(),
  currentStreak: integer('current_streak').notNull(),
  /** Null until the whole history has been read once. */
  bestStreak: integer('best_streak'),
});

/**
 * One row per live record that has a note or a photo, with its occurrence's routine and date, so
 * that a journal page is one index range. Triggers maintain it; no code writes to it.
 */
export const journalEntries = sqliteTable(
  'journal_entries',
  {
    recordId: text('record_id').primaryKey(),
    routineId: text('routine_id').notNull(),
    date: text('date').notNull(),
    completedAt: text('completed_at').notNull(),
    hasPhoto: integer('has_photo', { mode: 'boolean' }).notNull(),
    searchText: text('search_text'),
  },
  ({ routineId, date, completedAt, recordId }) => [
    index('journal_entries_date').on(date, completedAt, recordId),
    index('journal_entries_routine').on(routineId, date, completedAt, recordId),
    index('journal_entries_photo')
      .on(date, completedAt, recordId)
      .where(sql`has_photo = 1`),
    index('journal_entries_routine_photo')
      .on(routineId, date, completedAt, recordId)
      .where(sql`has_photo = 1`),
  ],
);

export const syncedTables = { categories, routines, occurrences, records, events };
