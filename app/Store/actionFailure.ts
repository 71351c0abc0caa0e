import type { CoreRuntime } from './coreRuntime';
import { DeletedRowError } from './deletedRowError';

/** Shows a toast for a failed store action. A `DeletedRowError` is expected, so it is not logged. */
export function reportActionFailure(
  { services, i18n, interfaceStore }: CoreRuntime,
  error: unknown,
): void {
  const isDeleted = error instanceof DeletedRowError;
  if (!isDeleted) services.reportError(error);
  const message = i18n.t(isDeleted ? 'editor.deletedElsewhere' : 'common.saveFailed');
  interfaceStore.setState({ toast: { kind: 'error', message } });
}
