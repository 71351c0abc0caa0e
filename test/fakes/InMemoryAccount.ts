import type { ApiSchemas } from '@Types/account';
import { type Collection, COLLECTIONS, type EntityByCollection } from '@Types/entities';
import { z } from 'zod/mini';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

type Row = EntityByCollection[Collection];

interface Entry {
  collection: Collection;
  id: string;
  /** Null once purged. */
  row: Row | null;
  sequence: number;
  clampedFrom?: string;
}

function getParentId(row: Row): string | null {
  if ('routineId' in row) return row.routineId;
  return 'occurrenceId' in row ? row.occurrenceId : null;
}

/** A subset of the real server's validation: NUL characters and impossible dates. */
function isValid(row: Row): boolean {
  const hasValidDate = !('date' in row) || z.iso.date().safeParse(row.date).success;
  return hasValidDate && !JSON.stringify(row).includes('\\u0000');
}

/** One account of `InMemoryApiServer`. */
export class InMemoryAccount {
  readonly photos = new Map<string, Uint8Array>();
  private readonly entries = new Map<string, Entry>();
  private sequence = 0;

  constructor(readonly user: ApiSchemas['User']) {}

  listRows<C extends Collection>(collection: C): EntityByCollection[C][] {
    return [...this.entries.values()].flatMap((entry) =>
      entry.collection === collection && entry.row ? (entry.row as EntityByCollection[C]) : [],
    );
  }

  sync(
    { since, changes }: ApiSchemas['SyncRequest'],
    now: Date,
    pageSize: number,
  ): ApiSchemas['SyncResponse'] {
    const sinceSequence = since === null ? 0 : Date.parse(since);
    const previousSequence = this.sequence++;
    const rejectedRows: ApiSchemas['RejectedRow'][] = [];
    const corrections: Entry[] = [];
    for (const collection of COLLECTIONS) {
      for (const { isRestore = false, ...row } of changes[collection]) {
        if (isValid(row)) {
          const entry = this.mergeRow(collection, row, isRestore, sinceSequence, now);
          if (entry.row !== row) corrections.push(entry);
        } else {
          rejectedRows.push({ collection, id: row.id, status: 422, code: 'invalid_row' });
        }
      }
    }

    const unseenEntries = [...this.entries.values()]
      .filter(({ sequence }) => sequence > sinceSequence && sequence <= previousSequence)
      .sort((first, second) => first.sequence - second.sequence);
    const pageEnd = unseenEntries[pageSize - 1]?.sequence ?? Infinity;
    const page = unseenEntries.filter(({ sequence }) => sequence <= pageEnd);
    const hasMore = page.length < unseenEntries.length;
    const entries = [...new Set([...page, ...corrections])];
    const rowsByCollection = COLLECTIONS.map((name) => [
      name,
      entries.flatMap(({ collection, row }) => (collection === name && row ? row : [])),
    ]);
    return {
      serverTime: new Date(hasMore ? pageEnd : this.sequence).toISOString(),
      serverClockTime: now.toISOString(),
      changes: Object.fromEntries(rowsByCollection) as ApiSchemas['Changes'],
      hasMore,
      rejectedRows,
      purgedRows: entries.flatMap(({ collection, id, row }) => (row ? [] : { collection, id })),
    };
  }

  /** Does what the purge job does once every tombstone's 30 days have passed. */
  purge(): void {
    this.sequence += 1;
    for (const collection of COLLECTIONS) {
      for (const row of this.listRows(collection)) {
        const isExpired = row.deleted && collection !== 'occurrences';
        if (!isExpired && this.entries.get(getParentId(row) ?? '')?.row !== null) continue;
        if ('photoRemoteKey' in row) this.photos.delete(row.photoRemoteKey ?? '');
        this.entries.set(row.id, { collection, id: row.id, row: null, sequence: this.sequence });
      }
    }
  }

  /** Returns the entry that is stored afterwards. */
  private mergeRow(
    collection: Collection,
    pushed: Row,
    isRestore: boolean,
    sinceSequence: number,
    now: Date,
  ): Entry {
    const stored = this.entries.get(pushed.id);
    const hasLiveRoutine = 'routineId' in pushed && this.entries.get(pushed.routineId)?.row;
    if (stored?.row === null && !isRestore && !hasLiveRoutine) return stored;
    if (stored?.clampedFrom === pushed.updatedAt) return stored;

    const isClamped = Date.parse(pushed.updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS;
    const isUnseen = stored && stored.sequence > sinceSequence;
    if (isClamped && isUnseen && pushed.updatedAt < (stored.clampedFrom ?? '')) return stored;
    const row = isClamped ? { ...pushed, updatedAt: now.toISOString() } : pushed;
    if (stored?.row && stored.row.updatedAt >= row.updatedAt) return stored;
    const clampedFrom = isClamped ? pushed.updatedAt : stored?.clampedFrom;
    const entry = { collection, id: row.id, row, sequence: this.sequence, clampedFrom };
    this.entries.set(row.id, entry);
    return entry;
  }
}
