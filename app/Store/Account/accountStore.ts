import type { SyncProgress } from '@Services/Sync/syncRows';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface AccountState {
  /** True until the device reports otherwise. */
  isOnline: boolean;
  /** True from launch, resume or sign-in until the sync that it triggers has ended. */
  isLaunchSyncPending: boolean;
  /** Null until the current run has applied its first response. */
  progress: SyncProgress | null;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(isSignedIn: boolean): AccountStore {
  return createStore<AccountState>(() => ({
    isOnline: true,
    isLaunchSyncPending: isSignedIn,
    progress: null,
  }));
}
