import { NewerSchemaError } from '@Database/migrate';
import type { Services } from '@Services/services';

import { type AccountController, createAccountController } from './Account/accountController';
import { startClock } from './clockStore';
import { type CoreRuntime, createCoreRuntime } from './coreRuntime';
import { attachPendingPhoto } from './photoActions';
import { createReminderController, type ReminderController } from './Reminders/reminderController';

export interface Runtime extends CoreRuntime {
  reminders: ReminderController;
  account: AccountController;
}

const runtimeByServices = new WeakMap<Services, Promise<Runtime>>();

async function createRuntime(services: Services): Promise<Runtime> {
  const core = await createCoreRuntime(services);
  const reminders = createReminderController(core);
  return { ...core, reminders, account: createAccountController(core, reminders) };
}

/**
 * Opens the database on the first call. The screens and the background tasks share the result, and
 * with it one connection. After a failure the next call tries again.
 */
export function getRuntime(services: Services): Promise<Runtime> {
  const existing = runtimeByServices.get(services);
  if (existing) return existing;
  const runtime = createRuntime(services);
  runtimeByServices.set(services, runtime);
  runtime.catch(() => runtimeByServices.delete(services));
  return runtime;
}

/** Starts the timers and subscriptions that run while the interface is mounted. */
export function startRuntime(runtime: Runtime): () => void {
  attachPendingPhoto(runtime).catch(runtime.services.reportError);
  const stopFunctions = [
    startClock(runtime.clockStore, runtime.services),
    runtime.reminders.start(),
    runtime.account.start(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

export type StartupFailure = 'database' | 'newerVersion';

export function getStartupFailure(error: unknown): StartupFailure {
  return error instanceof NewerSchemaError ? 'newerVersion' : 'database';
}
