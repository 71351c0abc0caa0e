import { listFailedItems } from '@Database/accountDataRepository';
import type { Reader } from '@Database/database';
import { countPhotoUploads } from '@Database/photoUploadRepository';
import { countDirtyRows } from '@Database/syncQueueRepository';
import type { ActionContext } from '@Services/services';
import { COLLECTIONS } from '@Types/entities';

import { defineQuery } from '../queries';

const MAX_LISTED_FAILED_ITEM_COUNT = 20;
/** An acknowledgement publishes only `settings`, with the cursor. */
const QUEUE_TOPICS = [...COLLECTIONS, 'photos', 'settings'] as const;

export interface QueueCounts {
  queuedRowCount: number;
  queuedPhotoCount: number;
  failedCount: number;
}

async function loadQueueCounts(reader: Reader): Promise<QueueCounts> {
  const rows = await countDirtyRows(reader);
  const photos = await countPhotoUploads(reader);
  return {
    queuedRowCount: rows.queuedCount,
    queuedPhotoCount: photos.queuedCount,
    failedCount: rows.failedCount + photos.failedCount,
  };
}

/** The rows and photos that exist only on this device. */
export function sumQueueCounts(counts: QueueCounts): number {
  return counts.queuedRowCount + counts.queuedPhotoCount + counts.failedCount;
}

export async function countUnsentChanges({ database }: ActionContext): Promise<number> {
  return sumQueueCounts(await database.read(loadQueueCounts));
}

export const queueCountsQuery = defineQuery({
  name: 'queueCounts',
  topics: QUEUE_TOPICS,
  load: loadQueueCounts,
});

export const failedItemsQuery = defineQuery({
  name: 'failedItems',
  topics: QUEUE_TOPICS,
  load: (reader) => listFailedItems(reader, MAX_LISTED_FAILED_ITEM_COUNT),
});
