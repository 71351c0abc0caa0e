import type { Collection, EntityByCollection, EntityCollections, Timestamp } from '@Types/entities';
import type { z } from 'zod/v3';

import {
  documentSchema,
  FORMAT_VERSION,
  getPhotoEntryName,
  rowSchemas,
  versionSchema,
} from './backupFormat';
import { FileError } from './fileError';
import { assertWithinLimit } from './sizeLimits';
import { createSubtask, reportProgress, ROWS_PER_STEP, type Task } from './task';
import { readEntry, readEntryChunks, type ZipArchive } from './zipReader';

interface Backup {
  exportedAt: Timestamp | null;
  rows: EntityCollections;
  /** The photos that a record references and the archive contains. */
  photoKeys: Set<string>;
  /** Photos that a record references and the archive lacks. */
  missingPhotoCount: number;
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, ...path: PropertyKey[]) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fullPath = [...path, ...(result.error.issues[0]?.path ?? [])];
  throw new FileError({ code: 'invalidBackup', path: fullPath.join('.') });
}

async function readJson(archive: ZipArchive, task: Task): Promise<unknown> {
  const entry = archive.rootEntry;
  assertWithinLimit('backupJson', entry.size);
  // Expo's TextDecoder is written in JavaScript, so decoding in one call would block the screen.
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (const chunk of readEntryChunks(archive, entry)) {
    text += decoder.decode(chunk, { stream: true });
    byteCount += chunk.length;
    await reportProgress(task, byteCount / Math.max(1, entry.size));
  }
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new FileError({ code: 'damagedEntry', entryName: entry.name }, { cause });
  }
}

async function readDocument(archive: ZipArchive, task: Task) {
  const json = await readJson(archive, task);
  const version = versionSchema.safeParse(json);
  if (!version.success) throw new FileError({ code: 'unknownKind' });
  if (version.data.formatVersion > FORMAT_VERSION) throw new FileError({ code: 'newerVersion' });
  return parseValue(documentSchema, json);
}

/** Empties `values`, so that the raw and the validated rows are not in memory together. */
async function parseRows<C extends Collection>(collection: C, values: unknown[], task: Task) {
  const rows: EntityByCollection[C][] = [];
  const ids = new Set<string>();
  while (values.length > 0) {
    for (const value of values.splice(0, ROWS_PER_STEP)) {
      const row = parseValue(rowSchemas[collection], value, collection, rows.length);
      if (ids.has(row.id)) {
        throw new FileError({ code: 'invalidBackup', path: `${collection}.${rows.length}.id` });
      }
      ids.add(row.id);
      rows.push(row);
    }
    await reportProgress(task, rows.length / (rows.length + values.length));
  }
  return rows;
}

async function readRows(archive: ZipArchive, task: Task) {
  const json = await readDocument(archive, createSubtask(task, 0, 0.4));
  const parseCollection = <C extends Collection>(collection: C, start: number, end: number) =>
    parseRows(collection, json[collection], createSubtask(task, start, end));
  const rows: EntityCollections = {
    categories: await parseCollection('categories', 0.4, 0.42),
    routines: await parseCollection('routines', 0.42, 0.45),
    occurrences: await parseCollection('occurrences', 0.45, 0.7),
    records: await parseCollection('records', 0.7, 0.95),
    events: await parseCollection('events', 0.95, 1),
  };
  return { exportedAt: json.exportedAt ?? null, rows };
}

/** Null when the archive lacks the photo. The entry is looked up by key, never the reverse. */
export function readBackupPhoto(archive: ZipArchive, key: string): Uint8Array | null {
  const entry = archive.entries.get(getPhotoEntryName(key));
  if (!entry) return null;
  assertWithinLimit('photo', entry.size);
  return readEntry(archive, entry);
}

/** Validates every row and the checksum of every photo. It keeps no photo in memory. */
export async function readBackup(archive: ZipArchive, task: Task): Promise<Backup> {
  const { exportedAt, rows } = await readRows(archive, createSubtask(task, 0, 0.5));
  const referencedKeys = [...new Set(rows.records.flatMap((row) => row.photoRemoteKey ?? []))];
  const photoTask = createSubtask(task, 0.5, 1);
  const photoKeys = new Set<string>();
  for (const [index, key] of referencedKeys.entries()) {
    if (readBackupPhoto(archive, key)) photoKeys.add(key);
    await reportProgress(photoTask, (index + 1) / referencedKeys.length);
  }
  return { exportedAt, rows, photoKeys, missingPhotoCount: referencedKeys.length - photoKeys.size };
}
