import type { Transaction } from './database';
import { photoUploads } from './schema';

/** Call it in the transaction that first references a photo file written on this device. */
export async function enqueuePhotoUpload({ orm, change }: Transaction, key: string): Promise<void> {
  await orm.insert(photoUploads).values({ key }).onConflictDoNothing();
  change.topics.add('photos');
}
