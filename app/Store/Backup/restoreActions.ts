import { enqueuePhotoUpload } from '@Database/photoUploadRepository';
import { getLocalDate } from '@Domain/dates';
import { BACKUP_JSON_NAME } from '@Services/Backup/backupFormat';
import { readBackup, readBackupPhoto } from '@Services/Backup/backupReader';
import type { ByteSource } from '@Services/Backup/backupServices';
import { LOOP_HABITS_NAME } from '@Services/Backup/loopHabits';
import { collectLoopRows, readLoopExport } from '@Services/Backup/loopImport';
import type { ImportedHabit } from '@Services/Backup/loopRows';
import {
  applyMerge,
  createOutcomeCounts,
  type OutcomeCounts,
  previewMerge,
} from '@Services/Backup/mergeRows';
import { createSubtask, reportProgress, type Task } from '@Services/Backup/task';
import { openZipArchive, type ZipArchive } from '@Services/Backup/zipReader';
import type { ActionContext } from '@Services/services';
import type { Collection, EntityCollections, Timestamp } from '@Types/entities';

import { reconcileLoopRows } from './reconcileLoopRows';

export type RestoreCounts = Record<Collection | 'photos', OutcomeCounts>;

type RestoreSource =
  | { kind: 'backup'; exportedAt: Timestamp | null; missingPhotoCount: number }
  | { kind: 'loop'; habits: ImportedHabit[] };

interface FileContent {
  source: RestoreSource;
  rows: EntityCollections;
  photoKeys: Set<string>;
}

/** A validated file. It reads photos from the file, which must stay open until `applyRestore`. */
export interface RestorePlan extends FileContent {
  archive: ZipArchive;
  counts: RestoreCounts;
  hasChanges: boolean;
}

async function readContent(
  { database, services }: ActionContext,
  archive: ZipArchive,
  task: Task,
): Promise<FileContent> {
  if (archive.rootEntry.name === BACKUP_JSON_NAME) {
    const { rows, photoKeys, ...details } = await readBackup(archive, task);
    return { source: { kind: 'backup', ...details }, rows, photoKeys };
  }
  const habits = await readLoopExport(archive, getLocalDate(services.clock.getNow()), task);
  const rows = await database.read((reader) => reconcileLoopRows(reader, collectLoopRows(habits)));
  return { source: { kind: 'loop', habits }, rows: { ...rows, events: [] }, photoKeys: new Set() };
}

/** Validates a backup or a Loop export and counts what it would change. It writes nothing. */
export async function planRestore(
  context: ActionContext,
  file: ByteSource,
  task: Task,
): Promise<RestorePlan> {
  const archive = openZipArchive(file, [BACKUP_JSON_NAME, LOOP_HABITS_NAME]);
  const content = await readContent(context, archive, createSubtask(task, 0, 0.85));
  const { counts: rowCounts, outcomeByPhotoKey } = await context.database.read((reader) =>
    previewMerge(reader, content.rows, createSubtask(task, 0.85, 1)),
  );
  // A newer record on this device may have replaced or removed its photo.
  const photoKeys = [...content.photoKeys].filter((key) => outcomeByPhotoKey.has(key));
  const deviceKeys = new Set(await context.services.photoFiles.listKeys());
  const photos = createOutcomeCounts();
  for (const key of photoKeys) {
    const isUnchanged = outcomeByPhotoKey.get(key) === 'kept';
    if (deviceKeys.has(key)) photos[isUnchanged ? 'kept' : 'undeleted'] += 1;
    else photos.added += 1;
  }
  const counts = { ...rowCounts, photos };
  const hasChanges = Object.values(counts).some(
    ({ added, undeleted, updated }) => added + undeleted + updated > 0,
  );
  return { ...content, archive, photoKeys: new Set(photoKeys), counts, hasChanges };
}

/** Merges the rows in one transaction. A failure or cancellation leaves the device as it was. */
export async function applyRestore(
  { database, services: { photoFiles } }: ActionContext,
  plan: RestorePlan,
  task: Task,
): Promise<RestoreCounts> {
  const deviceKeys = new Set(await photoFiles.listKeys());
  const newKeys = new Set([...plan.photoKeys].filter((key) => !deviceKeys.has(key)));
  const photoProgressFraction = newKeys.size > 0 ? 0.5 : 0;
  try {
    // The files come first, so that no committed record references a photo that is not there yet.
    for (const [index, key] of [...newKeys].entries()) {
      const bytes = readBackupPhoto(plan.archive, key);
      if (bytes) await photoFiles.write(key, bytes);
      await reportProgress(task, (photoProgressFraction * (index + 1)) / newKeys.size);
    }
    return await database.write(async (transaction) => {
      const mergeTask = createSubtask(task, photoProgressFraction, 1);
      const { counts, outcomeByPhotoKey } = await applyMerge(transaction, plan.rows, mergeTask);
      // The server purges a photo with its record, so a file that was already here uploads too.
      for (const [key, outcome] of outcomeByPhotoKey) {
        if (newKeys.has(key) || (deviceKeys.has(key) && outcome !== 'kept')) {
          await enqueuePhotoUpload(transaction, key);
        }
      }
      return { ...counts, photos: plan.counts.photos };
    });
  } catch (error) {
    await Promise.allSettled([...newKeys].map((key) => photoFiles.remove(key)));
    throw error;
  }
}
