import type { QueueCounts } from './accountQueries';
import type { FailureReason, SyncTaskState } from './syncTask';

export type SyncStatus =
  'offline' | 'syncing' | 'uploadingPhotos' | FailureReason | 'failedItems' | 'waiting' | 'synced';

interface SyncStatusInput {
  isOnline: boolean;
  rowSync: SyncTaskState;
  photoSync: SyncTaskState;
  counts: QueueCounts;
}

/** The first condition that applies. */
export function getSyncStatus({
  isOnline,
  rowSync,
  photoSync,
  counts,
}: SyncStatusInput): SyncStatus {
  const hasQueuedPhotos = counts.queuedPhotoCount > 0;
  if (!isOnline) return 'offline';
  if (rowSync.isRunning) return 'syncing';
  if (rowSync.failure) return rowSync.failure.reason;
  if (hasQueuedPhotos && photoSync.isRunning) return 'uploadingPhotos';
  if (hasQueuedPhotos && photoSync.failure) return photoSync.failure.reason;
  if (counts.failedCount > 0) return 'failedItems';
  return counts.queuedRowCount > 0 || hasQueuedPhotos ? 'waiting' : 'synced';
}
