import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Collection, Row } from '../sync/rowSchemas.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

function defineBigint(name: string) {
  return bigint(name, { mode: 'number' });
}

function defineUserId() {
  return uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    provider: text('provider').notNull(),
    subject: text('subject').notNull(),
    email: text('email').notNull(),
    /** The highest `server_updated_at_ms` given to a row of this user. */
    serverUpdatedAtMs: defineBigint('server_updated_at_ms').notNull().default(0),
    rowBytes: defineBigint('row_bytes').notNull().default(0),
    photoBytes: defineBigint('photo_bytes').notNull().default(0),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [unique('users_identity_unique').on(table.provider, table.subject)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    userId: defineUserId(),
    tokenHash: text('token_hash').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.tokenHash] })],
);

/**
 * All five collections share this table, so one index range is one page of a pull. `content` is
 * the row as the API sends it; the other columns are what merging and purging read.
 */
export const syncRows = pgTable(
  'sync_rows',
  {
    userId: defineUserId(),
    id: uuid('id').notNull(),
    collection: text('collection').$type<Collection>().notNull(),
    /** Null in a purge marker. Not jsonb, because a pull sends this text as it is. */
    content: json('content').$type<Row>(),
    contentBytes: integer('content_bytes').notNull(),
    deleted: boolean('deleted').notNull(),
    /** An occurrence's routine, or a record's occurrence. */
    parentId: uuid('parent_id'),
    photoKey: uuid('photo_key'),
    updatedAtMs: defineBigint('updated_at_ms').notNull(),
    /** The last `updatedAt` that was clamped, as pushed. It identifies a retry of that push. */
    clampedFromMs: defineBigint('clamped_from_ms'),
    serverUpdatedAtMs: defineBigint('server_updated_at_ms').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.collection] }),
    // The condition holds for every row. It restricts the index to pulls: for an account that is
    // missing from the statistics, the planner would also choose it for lookups by ID.
    index('sync_rows_pull_index')
      .on(table.userId, table.serverUpdatedAtMs)
      .where(sql`server_updated_at_ms > 0`),
    index('sync_rows_parent_index')
      .on(table.userId, table.parentId)
      .where(sql`parent_id is not null`),
    index('sync_rows_photo_index')
      .on(table.userId, table.photoKey)
      .where(sql`photo_key is not null`),
    index('sync_rows_tombstone_index')
      .on(table.serverUpdatedAtMs)
      .where(sql`deleted and content is not null and collection <> 'occurrences'`),
    index('sync_rows_marker_index')
      .on(table.userId, table.id)
      .where(sql`content is null`),
  ],
);

export const photos = pgTable(
  'photos',
  {
    userId: defineUserId(),
    key: uuid('key').notNull(),
    data: bytea('data').notNull(),
    /** When the photo was uploaded, or a record last stopped referencing it. */
    lastReferencedAt: timestamp('last_referenced_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
