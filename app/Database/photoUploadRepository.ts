import { and, count, eq, exists, isNull, not, type SQL, sql } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { photoUploads, records } from './schema';
import { isOneOf } from './storedRows';

/** Call it in the transaction that first references a photo file written on this device. */
export async function enqueuePhotoUpload({ orm, change }: Transaction, key: string): Promise<void> {
  await orm.insert(photoUploads).values({ key }).onConflictDoNothing();
  change.topics.add('photos');
}

/** Replaces the queue, for an account that has none of the photos. */
export async function replacePhotoUploads(
  { orm, change }: Transaction,
  keys: readonly string[],
): Promise<void> {
  await orm.delete(photoUploads);
  await orm.run(
    sql`insert into ${photoUploads} (key) select value from json_each(${JSON.stringify(keys)})`,
  );
  change.topics.add('photos');
}

/** A replaced photo is not sent, but stays queued in case another device's edit brings it back. */
function hasLiveRecord({ orm }: Reader, condition?: SQL): SQL {
  return exists(
    orm
      .select({ id: records.id })
      .from(records)
      .where(and(eq(records.photoRemoteKey, photoUploads.key), not(records.deleted), condition)),
  );
}

/** Only photos whose record is synced, because the server erases a photo that has no record. */
export async function listUploadablePhotoKeys(reader: Reader): Promise<string[]> {
  const rows = await reader.orm
    .select({ key: photoUploads.key })
    .from(photoUploads)
    .where(and(isNull(photoUploads.failureCode), hasLiveRecord(reader, not(records.dirty))));
  return rows.map(({ key }) => key);
}

export async function countPhotoUploads(reader: Reader) {
  const [row] = await reader.orm
    .select({ totalCount: count(), failedCount: count(photoUploads.failureCode) })
    .from(photoUploads)
    .where(hasLiveRecord(reader));
  const { totalCount = 0, failedCount = 0 } = row ?? {};
  return { queuedCount: totalCount - failedCount, failedCount };
}

export async function removePhotoUploads(
  { orm, change }: Transaction,
  keys: readonly string[],
): Promise<void> {
  await orm.delete(photoUploads).where(isOneOf(photoUploads.key, keys));
  change.topics.add('photos');
}

export async function markPhotoUploadFailed(
  { orm, change }: Transaction,
  key: string,
  failureCode: string,
): Promise<void> {
  await orm.update(photoUploads).set({ failureCode }).where(eq(photoUploads.key, key));
  change.topics.add('photos');
}

export async function requeueFailedPhotoUploads({ orm, change }: Transaction): Promise<void> {
  await orm.update(photoUploads).set({ failureCode: null });
  change.topics.add('photos');
}
