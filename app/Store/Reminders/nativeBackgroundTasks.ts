import type { Services } from '@Services/services';

/** Call it at module scope of the entry point: the system can start the app without an interface. */
export function defineBackgroundTasks(_services: Services): void {
  return undefined;
}
