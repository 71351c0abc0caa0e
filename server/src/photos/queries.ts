import { and, eq, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection.js';
import { photos } from '../database/tables.js';

export const photoByteLength = sql<number>`octet_length(${photos.data})`;

function matchPhoto(userId: string, key: string) {
  return and(eq(photos.userId, userId), eq(photos.key, key));
}

export async function findPhoto(
  executor: QueryExecutor,
  userId: string,
  key: string,
): Promise<Buffer | undefined> {
  const [photo] = await executor
    .select({ data: photos.data })
    .from(photos)
    .where(matchPhoto(userId, key));
  return photo?.data;
}

/** Returns 0 when the photo does not exist. */
export async function getPhotoByteLength(
  executor: QueryExecutor,
  userId: string,
  key: string,
): Promise<number> {
  const [photo] = await executor
    .select({ byteLength: photoByteLength })
    .from(photos)
    .where(matchPhoto(userId, key));
  return photo?.byteLength ?? 0;
}

export async function upsertPhoto(
  transaction: QueryExecutor,
  photo: typeof photos.$inferInsert,
): Promise<void> {
  await transaction
    .insert(photos)
    .values(photo)
    .onConflictDoUpdate({
      target: [photos.userId, photos.key],
      set: { data: sql`excluded.data`, lastReferencedAt: photo.lastReferencedAt },
    });
}

/** Restarts the retention period of photos that a record has stopped referencing. */
export async function releasePhotos(
  transaction: QueryExecutor,
  userId: string,
  keys: string[],
  nowMs: number,
): Promise<void> {
  if (keys.length === 0) return;
  await transaction
    .update(photos)
    .set({ lastReferencedAt: new Date(nowMs) })
    .where(and(eq(photos.userId, userId), inArray(photos.key, keys)));
}
