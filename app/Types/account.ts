import type { Timestamp } from './entities';

export interface AccountSettings {
  mode: 'local' | 'cloud';
  /** The account that the local data belongs to. */
  userId: string | null;
  lastSyncAt: Timestamp | null;
  syncCursor: string | null;
  /** Server clock minus device clock. */
  clockOffsetMs: number;
}

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  mode: 'local',
  userId: null,
  lastSyncAt: null,
  syncCursor: null,
  clockOffsetMs: 0,
};
