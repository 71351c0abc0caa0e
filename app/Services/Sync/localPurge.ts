import type { Transaction } from '@Database/database';
import { removePhotoUploads } from '@Database/photoUploadRepository';
import {
  listReferencedPhotoKeys,
  purgeLeafTombstones,
  purgeRoutines,
} from '@Database/purgeRepository';
import { getSettings, saveSettings } from '@Database/settingsRepository';
import type { Timestamp } from '@Types/entities';

import type { PhotoFiles } from '../Photos/photoServices';
import type { ActionContext } from '../services';

const DAY_MS = 86_400_000;
const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;
const UNREFERENCED_PHOTO_RETENTION_MS = 7 * DAY_MS;

async function purgeTombstones(transaction: Transaction): Promise<void> {
  const { mode, userId, clockOffsetMs } = await getSettings(transaction);
  const cutoffMs = transaction.now.getTime() + clockOffsetMs - TOMBSTONE_RETENTION_MS;
  const options = { cutoff: new Date(cutoffMs).toISOString(), keepsDirtyRows: userId !== null };
  await purgeLeafTombstones(transaction, options);

  // Until the server purges a routine, another device's edit can bring it back, and an incremental
  // pull would not resend its history. So a signed-in device waits for the server's `purgedRows`,
  // and a signed-out one pulls everything again when it next signs in.
  if (mode === 'cloud') return;
  const routineCount = await purgeRoutines(transaction, options);
  if (routineCount > 0) await saveSettings(transaction, { syncCursor: null });
}

/**
 * A capture or a restore writes its files before the transaction that references them. So one run
 * only notes an unreferenced file, and a run after the retention period removes it.
 */
async function purgePhotoFiles(transaction: Transaction, photoFiles: PhotoFiles): Promise<void> {
  const previousTimes = (await getSettings(transaction)).unreferencedPhotoTimes;
  const referencedKeys = new Set(await listReferencedPhotoKeys(transaction));
  const unreferencedPhotoTimes: Record<string, Timestamp> = {};
  const removedKeys: string[] = [];

  for (const key of await photoFiles.listKeys()) {
    if (referencedKeys.has(key)) continue;
    const foundAt = previousTimes[key] ?? transaction.now.toISOString();
    if (transaction.now.getTime() - Date.parse(foundAt) < UNREFERENCED_PHOTO_RETENTION_MS) {
      unreferencedPhotoTimes[key] = foundAt;
    } else {
      await photoFiles.remove(key);
      removedKeys.push(key);
    }
  }

  if (removedKeys.length > 0) await removePhotoUploads(transaction, removedKeys);
  if (JSON.stringify(unreferencedPhotoTimes) !== JSON.stringify(previousTimes)) {
    await saveSettings(transaction, { unreferencedPhotoTimes });
  }
}

/** Call it at launch, when no restore can be in progress. It changes nothing that a screen shows. */
export async function purgeLocalData({ database, services }: ActionContext): Promise<void> {
  await database.write(purgeTombstones, 'remote');
  await database.write(
    (transaction) => purgePhotoFiles(transaction, services.photoFiles),
    'remote',
  );
}
