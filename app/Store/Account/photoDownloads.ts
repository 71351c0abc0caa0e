import { listVisiblePhotoKeys } from '@Database/accountDataRepository';
import { splitIntoChunks } from '@Domain/arrays';
import type { ActionContext } from '@Services/services';
import { downloadPhotoFile } from '@Services/Sync/photoTransfer';
import type { PhotoAvailability, TransferProgress } from '@Types/account';
import pLimit from 'p-limit';

import type { SessionManager } from './sessionManager';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 4;

interface DownloadOptions {
  onProgress?: (progress: TransferProgress) => void;
  signal?: AbortSignal;
}

export function createPhotoDownloads(
  { database, services: { photoFiles } }: ActionContext,
  sessions: SessionManager,
) {
  const enqueue = pLimit(MAX_CONCURRENT_DOWNLOAD_COUNT);
  const pendingDownloads = new Map<string, Promise<PhotoAvailability>>();

  /** Downloads the file unless the device has it. Rejects only when the file cannot be written. */
  async function downloadPhoto(key: string): Promise<PhotoAvailability> {
    if ((await photoFiles.getUri(key)) !== null) return 'available';
    const session = sessions.getSession();
    if (!session) return 'unavailable';
    const download =
      pendingDownloads.get(key) ??
      enqueue(() => downloadPhotoFile(session, photoFiles, key)).finally(() =>
        pendingDownloads.delete(key),
      );
    pendingDownloads.set(key, download);
    return download;
  }

  /** `missingCount` is the number of photos that the device still lacks afterwards. */
  async function downloadMissingPhotos({ onProgress, signal }: DownloadOptions = {}) {
    const localKeys = new Set(await photoFiles.listKeys());
    const keys = (await database.read(listVisiblePhotoKeys)).filter((key) => !localKeys.has(key));
    let completedCount = 0;
    let missingCount = keys.length;

    for (const chunk of splitIntoChunks(keys, MAX_CONCURRENT_DOWNLOAD_COUNT)) {
      if (signal?.aborted) break;
      onProgress?.({ completedCount, totalCount: keys.length });
      const results = await Promise.all(chunk.map(downloadPhoto));
      completedCount += chunk.length;
      missingCount -= results.filter((result) => result === 'available').length;
      // With the server unreachable, each remaining photo would wait for its own timeout.
      if (results.every((result) => result === 'unavailable')) break;
    }
    return { missingCount };
  }

  return { downloadPhoto, downloadMissingPhotos };
}
