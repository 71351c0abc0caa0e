import { countExportRows, listExportPage, listExportPhotoKeys } from '@Database/backupRepository';
import type { Reader } from '@Database/database';
import { COLLECTIONS, type Timestamp } from '@Types/entities';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { ActionContext } from '../services';
import { BACKUP_JSON_NAME, FORMAT_VERSION, getPhotoEntryName } from './backupFormat';
import type { ExportFile } from './backupServices';
import { assertWithinLimit } from './sizeLimits';
import { createSubtask, reportProgress, type Task } from './task';

const ROWS_PER_PAGE = 500;
/** The fraction of the progress for the rows; the remainder is for the photos. */
const ROW_PROGRESS_FRACTION = 0.4;

async function writeRows(reader: Reader, zip: Zip, exportedAt: Timestamp, task: Task) {
  const entry = new ZipDeflate(BACKUP_JSON_NAME, { level: 1 });
  zip.add(entry);
  const totalRowCount = await countExportRows(reader);
  let rowCount = 0;

  entry.push(strToU8(`{"formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt}"`));
  for (const collection of COLLECTIONS) {
    entry.push(strToU8(`,\n"${collection}":[\n`));
    let page = await listExportPage(reader, collection, '', ROWS_PER_PAGE);
    for (let separator = ''; page.length > 0; separator = ',\n') {
      entry.push(strToU8(separator + page.map((row) => JSON.stringify(row)).join(',\n')));
      rowCount += page.length;
      await reportProgress(task, rowCount / totalRowCount);
      page = await listExportPage(reader, collection, page.at(-1)?.id ?? '', ROWS_PER_PAGE);
    }
    entry.push(strToU8('\n]'));
  }
  entry.push(strToU8('}\n'), true);
  assertWithinLimit('backupJson', entry.size);
}

/**
 * Streams a backup into `file`, holding one page of rows or one photo at a time. It enforces the
 * limits of the reader, so that a finished backup can always be restored.
 */
export async function writeBackup(
  { database, services }: ActionContext,
  file: Pick<ExportFile, 'append'>,
  task: Task,
): Promise<void> {
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    assertWithinLimit('archive', byteCount);
    file.append(chunk);
  });

  // One read, so that a sync cannot change the rows between two pages.
  const photoKeys = await database.read(async (reader) => {
    const exportedAt = services.clock.getNow().toISOString();
    await writeRows(reader, zip, exportedAt, createSubtask(task, 0, ROW_PROGRESS_FRACTION));
    return listExportPhotoKeys(reader);
  });

  const photoTask = createSubtask(task, ROW_PROGRESS_FRACTION, 1);
  for (const [index, key] of photoKeys.entries()) {
    const bytes = await services.photoFiles.read(key);
    if (bytes) {
      assertWithinLimit('photo', bytes.length);
      const entry = new ZipPassThrough(getPhotoEntryName(key));
      zip.add(entry);
      entry.push(bytes, true);
    }
    await reportProgress(photoTask, (index + 1) / photoKeys.length);
  }
  zip.end();
}
