import { COLLECTIONS } from '@Types/entities';

import type { CoreRuntime } from '../coreRuntime';
import type { AccountStore } from './accountStore';
import type { SyncEngine } from './syncEngine';
import type { SyncTask, SyncTaskState } from './syncTask';

const EDIT_DELAY_MS = 2_000;

/** A failed task always has a retry scheduled, also offline, where the attempt fails at once. */
function startRetries(task: SyncTask): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleRetry({ isRunning, failure }: SyncTaskState) {
    clearTimeout(timer);
    if (failure && !isRunning) timer = setTimeout(() => void task.run(), failure.retryDelayMs);
  }
  scheduleRetry(task.store.getState());
  const unsubscribe = task.store.subscribe(scheduleRetry);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Syncs on launch, resume, reconnect, backgrounding and after an edit, and retries failures. */
export function startSyncTriggers(
  { database, services, settingsStore }: CoreRuntime,
  { rowTask, photoTask, syncNow, runLaunchSync }: SyncEngine,
  store: AccountStore,
): () => void {
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  const canSync = () => settingsStore.getState().mode === 'cloud' && store.getState().isOnline;

  /** A task that is backing off waits for its retry. */
  function runUnlessFailed(task: SyncTask) {
    if (canSync() && !task.store.getState().failure) void task.run();
  }

  const stopFunctions = [
    startRetries(rowTask),
    startRetries(photoTask),

    rowTask.store.subscribe(({ isRunning, failure }) => {
      if (!isRunning && !failure) runUnlessFailed(photoTask);
    }),

    database.subscribe(({ origin, topics }) => {
      const isEdit = topics.has('photos') || COLLECTIONS.some((name) => topics.has(name));
      if (origin === 'remote' || !isEdit || !canSync()) return;
      clearTimeout(editTimer);
      editTimer = setTimeout(() => runUnlessFailed(rowTask), EDIT_DELAY_MS);
    }),

    services.lifecycle.subscribe((event) => {
      if (!canSync()) return;
      clearTimeout(editTimer);
      void (event === 'foreground' ? runLaunchSync() : rowTask.run());
    }),

    services.network.subscribe((isOnline) => {
      if (isOnline === store.getState().isOnline) return;
      store.setState({ isOnline });
      if (canSync()) void syncNow();
    }),
  ];

  if (settingsStore.getState().mode === 'cloud') void runLaunchSync();

  return () => {
    clearTimeout(editTimer);
    stopFunctions.forEach((stop) => stop());
  };
}
