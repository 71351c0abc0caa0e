import type { CoreRuntime } from '../coreRuntime';

export interface AccountController {
  /** Subscribes to every trigger until the returned function is called. */
  start(): () => void;
}

export function createAccountController(_core: CoreRuntime): AccountController {
  return { start: () => () => undefined };
}
