import type { components } from './api.generated';
import type { Collection, DateString, Timestamp } from './entities';

/** The request and response bodies of the server's API. */
export type ApiSchemas = components['schemas'];

export interface AccountSettings {
  mode: 'local' | 'cloud';
  /** The account that the local data belongs to. It outlives the session when the data is kept. */
  userId: string | null;
  email: string | null;
  lastSyncAt: Timestamp | null;
  syncCursor: string | null;
  /** Server clock minus device clock. */
  clockOffsetMs: number;
  /** True from a rejected refresh until the user signs in again or dismisses the banner. */
  isSessionExpired: boolean;
  /** The local purge's latest scan for photo files that have no record. */
  photoScan: { scannedAt: Timestamp; unreferencedKeys: string[] } | null;
}

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  mode: 'local',
  userId: null,
  email: null,
  lastSyncAt: null,
  syncCursor: null,
  clockOffsetMs: 0,
  isSessionExpired: false,
  photoScan: null,
};

export type PhotoAvailability = 'available' | 'waitingForUpload' | 'unavailable';

export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

/** Live rows only. */
export interface LocalDataCounts {
  categoryCount: number;
  routineCount: number;
  eventCount: number;
  completionCount: number;
  noteCount: number;
  photoCount: number;
}

/** A row or photo that the server rejected. */
export interface FailedItem {
  kind: Collection | 'photos';
  id: string;
  failureCode: string;
  /** The row's name or title, or its routine's. Null when the routine is unknown. */
  title: string | null;
  date: DateString | null;
}
