import { HOUR_MS } from '../time.js';
import { purgeExpiredData, type PurgeDependencies } from './job.js';

const PURGE_INTERVAL_MS = HOUR_MS;

/** Runs the purge job now, then an interval after each run. Returns a function that stops it. */
export function schedulePurge(dependencies: PurgeDependencies): () => Promise<void> {
  const { logger } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runPurge();

  async function runPurge(): Promise<void> {
    try {
      logger.info(await purgeExpiredData(dependencies, { signal }), 'purge finished');
    } catch (error) {
      logger.error({ err: error }, 'purge failed');
    }
    if (signal.aborted) return;
    timer = setTimeout(() => {
      currentRun = runPurge();
    }, PURGE_INTERVAL_MS);
  }

  return async () => {
    abortController.abort();
    clearTimeout(timer);
    await currentRun;
  };
}
