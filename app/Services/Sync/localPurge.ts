import { DAY_MS } from '@Constants/time';
import type { Transaction } from '@Database/database';
import { removePhotoUploads } from '@Database/photoUploadRepository';
import {
  listReferencedPhotoKeys,
  purgeLeafTombstones,
  purgeRoutines,
} from '@Database/purgeRepository';
import { getSettings, saveSettings } from '@Database/settingsRepository';

import type { PhotoFiles } from '../Photos/photoServices';
import type { ActionContext } from '../services';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;
const PHOTO_SCAN_INTERVAL_MS = 7 * DAY_MS;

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
 * A capture or a restore writes its files before the transaction that references them, so a file
 * is removed only when two consecutive scans find it unreferenced. A scan reads every photo key.
 */
async function purgePhotoFiles(transaction: Transaction, photoFiles: PhotoFiles): Promise<void> {
  const { now } = transaction;
  const { photoScan } = await getSettings(transaction);
  const elapsedMs = photoScan ? now.getTime() - Date.parse(photoScan.scannedAt) : Infinity;
  if (Math.abs(elapsedMs) < PHOTO_SCAN_INTERVAL_MS) return;

  const referencedKeys = new Set(await listReferencedPhotoKeys(transaction));
  const previousKeys = new Set(photoScan?.unreferencedKeys);
  const keys = (await photoFiles.listKeys()).filter((key) => !referencedKeys.has(key));
  const expiredKeys = keys.filter((key) => previousKeys.has(key));
  for (const key of expiredKeys) await photoFiles.remove(key);
  await removePhotoUploads(transaction, expiredKeys);

  const unreferencedKeys = keys.filter((key) => !previousKeys.has(key));
  await saveSettings(transaction, {
    photoScan: { scannedAt: now.toISOString(), unreferencedKeys },
  });
}

/** Call it at launch, when no restore can be in progress. It changes nothing that a screen shows. */
export async function purgeLocalData({ database, services }: ActionContext): Promise<void> {
  await database.write(purgeTombstones, 'remote');
  await database.write(
    (transaction) => purgePhotoFiles(transaction, services.photoFiles),
    'remote',
  );
}
