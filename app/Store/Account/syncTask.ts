import { ApiError } from '@Services/Api/apiError';
import { SessionClosedError } from '@Services/Auth/session';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export type FailureReason = 'unreachable' | 'server' | 'storageFull' | 'device';

export interface SyncTaskState {
  isRunning: boolean;
  /** The outcome of the latest run; null after a success. */
  failure: { reason: FailureReason; attemptCount: number; retryDelayMs: number } | null;
}

export interface SyncTask {
  store: StoreApi<SyncTaskState>;
  /** Resolves after a run that starts after this call. A failure goes to `store` and never rejects. */
  run(): Promise<void>;
}

export function getFailureReason(error: unknown): FailureReason {
  if (!(error instanceof ApiError)) return 'device';
  if (error.status === null) return 'unreachable';
  return error.code === 'storage_limit_exceeded' ? 'storageFull' : 'server';
}

function describeFailure(error: unknown, attemptCount: number): SyncTaskState['failure'] {
  const backoffMs = MIN_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
  const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
  const retryDelayMs = Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS);
  return { reason: getFailureReason(error), attemptCount, retryDelayMs };
}

/** Runs `operation` one at a time. The calls made during a run share one further run. */
export function createSyncTask(
  operation: () => Promise<void>,
  reportError: (error: unknown) => void,
): SyncTask {
  const store = createStore<SyncTaskState>(() => ({ isRunning: false, failure: null }));
  const enqueue = pLimit(1);
  let queuedRun: Promise<void> | null = null;

  async function runOperation(): Promise<SyncTaskState['failure']> {
    try {
      await operation();
      return null;
    } catch (error) {
      if (error instanceof SessionClosedError) return null;
      if (!(error instanceof ApiError)) reportError(error);
      return describeFailure(error, (store.getState().failure?.attemptCount ?? 0) + 1);
    }
  }

  return {
    store,
    run: () =>
      (queuedRun ??= enqueue(async () => {
        queuedRun = null;
        store.setState({ isRunning: true });
        store.setState({ failure: await runOperation(), isRunning: false });
      })),
  };
}
