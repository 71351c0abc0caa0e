import type { CoreRuntime } from '../coreRuntime';

export interface ReminderController {
  /** Subscribes to every trigger until the returned function is called. */
  start(): () => void;
}

export function createReminderController(_core: CoreRuntime): ReminderController {
  return { start: () => () => undefined };
}
