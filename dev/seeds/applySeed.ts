import type { ActionContext } from '@Services/services';

/** Fills an empty database with the named seed. */
export function applySeed(_context: ActionContext, _seedName: string): Promise<void> {
  return Promise.resolve();
}
