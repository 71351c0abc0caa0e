import { startRuntime } from '@Store/runtime';

import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './testRuntime';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Resolves after queued replans: sql.js and the fakes settle within one turn of the event loop. */
export function waitForReplan(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A runtime whose subscriptions run, as they do while the interface is mounted. */
export async function startTestRuntime(options: TestRuntimeOptions): Promise<TestRuntime> {
  const runtime = await createTestRuntime(options);
  stopFunctions.push(startRuntime(runtime));
  await waitForReplan();
  return runtime;
}

/** The UTC time of each pending notification, as `YYYY-MM-DDTHH:mm`. */
export function listPendingTimes({ services }: TestRuntime): string[] {
  return services.reminderScheduler.pendingRequests.map(({ fireAt }) => fireAt.slice(0, 16));
}
