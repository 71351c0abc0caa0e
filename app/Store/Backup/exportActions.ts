import { countExportRows, listExportPhotoKeys } from '@Database/backupRepository';
import { getLocalDate } from '@Domain/dates';
import type { ExportFormat } from '@Services/Backup/backupServices';
import { writeBackup } from '@Services/Backup/backupWriter';
import { type Task, throwIfCanceled } from '@Services/Backup/task';
import type { ActionContext } from '@Services/services';

import { defineQuery } from '../queries';
import type { Runtime } from '../runtime';
import { writeCsv } from './csvExport';

const EXPORTERS = {
  zip: { baseName: 'taproot-backup', writeFile: writeBackup },
  csv: { baseName: 'taproot-history', writeFile: writeCsv },
};

export interface FinishedExport {
  format: ExportFormat;
  fileName: string;
  byteCount: number;
  share: () => Promise<void>;
}

export const hasExportableRowsQuery = defineQuery({
  name: 'hasExportableRows',
  topics: ['categories', 'routines', 'events'],
  load: async (reader) => (await countExportRows(reader)) > 0,
});

/** Downloads what it can when signed in, and returns how many photos a backup would still lack. */
export async function fetchMissingPhotos(
  { database, services, account }: Runtime,
  { signal, onProgress }: Task,
): Promise<number> {
  await account.downloadMissingPhotos({
    signal,
    onProgress: ({ completedCount, totalCount }) =>
      onProgress(completedCount / Math.max(1, totalCount)),
  });
  throwIfCanceled(signal);
  const deviceKeys = new Set(await services.photoFiles.listKeys());
  const keys = await database.read(listExportPhotoKeys);
  return keys.filter((key) => !deviceKeys.has(key)).length;
}

/**
 * A failed or canceled export leaves no file. A finished one stays until the next export, because
 * on Android the receiving app can still be reading it after the share sheet has closed.
 */
export async function exportData(
  context: ActionContext,
  format: ExportFormat,
  task: Task,
): Promise<FinishedExport> {
  const { backupFiles, clock } = context.services;
  const { baseName, writeFile } = EXPORTERS[format];
  const fileName = `${baseName}-${getLocalDate(clock.getNow())}.${format}`;
  backupFiles.removeExports();
  const file = backupFiles.createExport(fileName, format);
  let byteCount = 0;

  function appendBytes(bytes: Uint8Array) {
    byteCount += bytes.length;
    file.append(bytes);
  }

  try {
    await writeFile(context, { append: appendBytes }, task).finally(() => file.close());
  } catch (error) {
    backupFiles.removeExports();
    throw error;
  }
  return { format, fileName, byteCount, share: file.share };
}
