import type { Reader, Transaction } from '@Database/database';
import { deleteObsoleteMakeups } from '@Database/makeupRepository';
import { getStoredRowsById, type StoredRow, upsertStoredRows } from '@Database/storedRows';
import { splitIntoChunks } from '@Domain/arrays';
import { getOccurrenceId } from '@Domain/occurrenceId';
import { hasContent } from '@Domain/records';
import {
  type Collection,
  COLLECTIONS,
  type EntityByCollection,
  type EntityCollections,
  type Occurrence,
  type SyncedEntity,
} from '@Types/entities';

import { reportProgress, ROWS_PER_STEP, type Task } from './task';

export const MERGE_OUTCOMES = ['added', 'undeleted', 'updated', 'kept'] as const;

type MergeOutcome = (typeof MERGE_OUTCOMES)[number];
export type OutcomeCounts = Record<MergeOutcome, number>;

interface MergeResult {
  counts: Record<Collection, OutcomeCounts>;
  /** The photo key of each merged record, and what happens to that record. */
  outcomeByPhotoKey: Map<string, MergeOutcome>;
  /** The merged version of each changed occurrence that was stored as `moved`. */
  replacedMoves: Occurrence[];
}

type Entity = EntityByCollection[Collection];
type ChunkWriter = (collection: Collection, rows: StoredRow<Collection>[]) => Promise<void>;

export function createOutcomeCounts(): OutcomeCounts {
  return { added: 0, undeleted: 0, updated: 0, kept: 0 };
}

function isMoved(row: Entity | undefined): boolean {
  return row !== undefined && 'status' in row && row.status === 'moved';
}

function getParentId(row: Entity): string | null {
  if ('routineId' in row) return row.routineId;
  return 'occurrenceId' in row ? row.occurrenceId : null;
}

/**
 * A row keeps the `updatedAt` from the file, so it loses to a newer edit on any device. Over a
 * tombstone it takes the smallest value that wins, and so still loses to every later edit.
 */
function resolveRow<Row extends SyncedEntity>(
  row: Row,
  stored: Row | undefined,
  isParentRestored: boolean,
): { outcome: MergeOutcome; merged: Row } {
  if (!stored) return { outcome: 'added', merged: row };
  if (stored.deleted) {
    const updatedAtMs = Math.max(Date.parse(row.updatedAt), Date.parse(stored.updatedAt) + 1);
    const updatedAt = new Date(updatedAtMs).toISOString();
    return { outcome: 'undeleted', merged: { ...row, updatedAt } };
  }
  const merged = row.updatedAt > stored.updatedAt ? row : stored;
  // A deleted routine's children stay live here, while the server may have purged them already.
  if (isParentRestored) return { outcome: 'undeleted', merged };
  return { outcome: merged === row ? 'updated' : 'kept', merged };
}

/** False for rows that the preview does not count: an unsettled occurrence, an empty record. */
function isRowCounted(row: Entity, outcome: MergeOutcome): boolean {
  if ('status' in row) return row.status !== 'unsettled' || row.isMakeup || outcome === 'updated';
  if ('occurrenceId' in row) return hasContent(row);
  return true;
}

/** Drops a pending makeup whose moved original has since been given another status here. */
async function omitObsoleteMakeups(reader: Reader, rows: Occurrence[]): Promise<Occurrence[]> {
  const movedRows = rows.filter(isMoved);
  const movedIds = movedRows.map(({ id }) => id);
  const storedRows = await getStoredRowsById(reader, 'occurrences', movedIds);
  const obsoleteIds = new Set(
    movedRows
      .filter((row) => !isMoved(resolveRow(row, storedRows.get(row.id), false).merged))
      .map((row) => getOccurrenceId({ ...row, isMakeup: true })),
  );
  return rows.filter(({ id, status }) => status !== 'unsettled' || !obsoleteIds.has(id));
}

async function mergeRows(
  reader: Reader,
  fileRows: EntityCollections,
  task: Task,
  writeChunk?: ChunkWriter,
): Promise<MergeResult> {
  const occurrences = await omitObsoleteMakeups(reader, fileRows.occurrences);
  const rows = { ...fileRows, occurrences };
  const counts: MergeResult['counts'] = {
    categories: createOutcomeCounts(),
    routines: createOutcomeCounts(),
    occurrences: createOutcomeCounts(),
    records: createOutcomeCounts(),
    events: createOutcomeCounts(),
  };
  const outcomeByPhotoKey = new Map<string, MergeOutcome>();
  const replacedMoves: Occurrence[] = [];
  const restoredIds = new Set<string | null>();
  const totalRowCount = COLLECTIONS.reduce((sum, collection) => sum + rows[collection].length, 0);
  let rowCount = 0;

  for (const collection of COLLECTIONS) {
    for (const chunk of splitIntoChunks<Entity>(rows[collection], ROWS_PER_STEP)) {
      const ids = chunk.map(({ id }) => id);
      const storedRows = await getStoredRowsById(reader, collection, ids);
      const changedRows: StoredRow<Collection>[] = [];
      for (const row of chunk) {
        const stored = storedRows.get(row.id);
        const { outcome, merged } = resolveRow(row, stored, restoredIds.has(getParentId(row)));
        if (isRowCounted(row, outcome)) counts[collection][outcome] += 1;
        if ('photoRemoteKey' in merged && merged.photoRemoteKey !== null) {
          outcomeByPhotoKey.set(merged.photoRemoteKey, outcome);
        }
        if (outcome === 'kept') continue;
        if (outcome !== 'updated') restoredIds.add(row.id);
        if (isMoved(stored) && 'status' in merged) replacedMoves.push(merged);
        const revision = (stored?.revision ?? 0) + 1;
        changedRows.push({ ...merged, revision, dirty: true, isRestore: true, failureCode: null });
      }
      await writeChunk?.(collection, changedRows);
      rowCount += chunk.length;
      await reportProgress(task, rowCount / totalRowCount);
    }
  }
  return { counts, outcomeByPhotoKey, replacedMoves };
}

/** The result of `applyMerge`, without writing a row. */
export function previewMerge(reader: Reader, rows: EntityCollections, task: Task) {
  return mergeRows(reader, rows, task);
}

/** Adds missing rows, undeletes deleted ones and keeps a live row unless the file's is newer. */
export async function applyMerge(transaction: Transaction, rows: EntityCollections, task: Task) {
  const result = await mergeRows(transaction, rows, task, (collection, changedRows) =>
    upsertStoredRows(transaction, collection, changedRows),
  );
  await deleteObsoleteMakeups(transaction, result.replacedMoves);
  return result;
}
