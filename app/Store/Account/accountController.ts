import { ApiError, hasStatus } from '@Services/Api/apiError';
import { SessionClosedError } from '@Services/Auth/session';
import { purgeLocalData } from '@Services/Sync/localPurge';

import type { CoreRuntime } from '../coreRuntime';
import { updateSettings } from '../settingsStore';
import { createAccountStore } from './accountStore';
import { type EraseContext, eraseLocalData } from './eraseLocalData';
import { createPhotoDownloads } from './photoDownloads';
import { SessionManager } from './sessionManager';
import { createSignInAction } from './signInActions';
import { createSyncEngine } from './syncEngine';
import { startSyncTriggers } from './syncTriggers';

export type AccountController = ReturnType<typeof createAccountController>;

/** `unconfirmed`: no response arrived, so the server may have deleted the account. */
type AccountDeletionResult = 'deleted' | 'failed' | 'unconfirmed';

export function createAccountController(core: CoreRuntime, reminders: EraseContext['reminders']) {
  const { services, settingsStore } = core;
  const context = { ...core, reminders };
  const store = createAccountStore(settingsStore.getState().mode === 'cloud');
  const sessions = new SessionManager(core);
  const engine = createSyncEngine(core, sessions, store);

  /** Signs out and erases this device only. The account keeps its data. */
  function deleteAllData(): Promise<void> {
    return sessions.endSession(() => eraseLocalData(context));
  }

  return {
    ...createPhotoDownloads(core, sessions),
    store,
    rowSyncStore: engine.rowTask.store,
    photoSyncStore: engine.photoTask.store,
    isSignInAvailable: services.apiConfig !== null && services.googleSignIn !== null,
    signIn: createSignInAction(context, sessions, engine),
    syncNow: engine.syncNow,
    retryFailedItems: engine.retryFailedItems,
    deleteAllData,

    /** Keeps the local data and its queue. Call `syncNow` and `downloadMissingPhotos` first. */
    signOut: (): Promise<void> =>
      sessions.endSession(() => updateSettings(core, { mode: 'local' })),

    /**
     * Erases the device only after the server has confirmed. Sync pauses until `resumeSync`: after
     * an unconfirmed deletion, its 401 would end the session that the retry needs.
     */
    async deleteAccount(): Promise<AccountDeletionResult> {
      engine.pause();
      const session = sessions.getSession();
      if (!session) return 'failed';
      try {
        await session.request((api, authorization) => api.deleteAccount(authorization));
      } catch (error) {
        if (!(error instanceof ApiError || error instanceof SessionClosedError)) throw error;
        return hasStatus(error, null) && store.getState().isOnline ? 'unconfirmed' : 'failed';
      }
      await deleteAllData();
      engine.resume();
      return 'deleted';
    },

    resumeSync: engine.resume,

    /** Subscribes to every trigger until the returned function is called. */
    start(): () => void {
      // Keychain items survive an uninstall, so a fresh database may find an earlier user's tokens.
      if (settingsStore.getState().mode === 'local') {
        services.tokenStorage.clear().catch(services.reportError);
      }
      purgeLocalData(core).catch(services.reportError);
      engine.resume();
      const stopTriggers = startSyncTriggers(core, engine, store);
      return () => {
        stopTriggers();
        engine.pause();
      };
    },
  };
}
