import { requeueFailedPhotoUploads } from '@Database/photoUploadRepository';
import { requeueFailedRows } from '@Database/syncQueueRepository';
import type { Session } from '@Services/Auth/session';
import type { ActionContext } from '@Services/services';
import { uploadQueuedPhotos } from '@Services/Sync/photoTransfer';
import { syncRows } from '@Services/Sync/syncRows';

import type { AccountStore } from './accountStore';
import type { SessionManager } from './sessionManager';
import { createSyncTask } from './syncTask';

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Rows and photos have separate queues, so a long upload never delays an edit. It has no timers. */
export function createSyncEngine(
  { database, services }: ActionContext,
  sessions: SessionManager,
  store: AccountStore,
) {
  let isPaused = false;
  let launchSyncCount = 0;

  function createTask(operation: (session: Session) => Promise<void>) {
    return createSyncTask(async () => {
      const session = isPaused ? null : sessions.getSession();
      if (session) await operation(session);
    }, services.reportError);
  }

  const photoTask = createTask((session) => uploadQueuedPhotos(session, services.photoFiles));
  const rowTask = createTask(async (session) => {
    store.setState({ progress: null });
    await syncRows(session, services.clock, (progress) => store.setState({ progress }));
  });

  /** Resolves when the rows and the photos have each had one attempt. */
  async function syncNow(): Promise<void> {
    await rowTask.run();
    if (!rowTask.store.getState().failure) await photoTask.run();
  }

  return {
    rowTask,
    photoTask,
    syncNow,

    /** The missed-day card waits for this sync, which may bring another device's answers. */
    async runLaunchSync(): Promise<void> {
      const launchSyncIndex = ++launchSyncCount;
      store.setState({ isLaunchSyncPending: true });
      await rowTask.run();
      if (launchSyncIndex === launchSyncCount) store.setState({ isLaunchSyncPending: false });
    },

    async retryFailedItems(): Promise<void> {
      await database.write(async (transaction) => {
        await requeueFailedRows(transaction);
        await requeueFailedPhotoUploads(transaction);
      }, 'remote');
      await syncNow();
    },

    /** Aborts the current runs, and makes later ones do nothing until `resume`. */
    pause(): void {
      isPaused = true;
      sessions.closeSession();
    },

    resume(): void {
      if (!isPaused) return;
      isPaused = false;
      void rowTask.run();
    },
  };
}
