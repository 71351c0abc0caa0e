import type { Transaction } from '@Database/database';
import { eraseAllRows } from '@Database/purgeRepository';
import { saveSettings } from '@Database/settingsRepository';
import { DEFAULT_ACCOUNT_SETTINGS } from '@Types/account';

import type { CoreRuntime } from '../coreRuntime';
import type { ReminderController } from '../Reminders/reminderController';

export interface EraseContext extends CoreRuntime {
  reminders: Pick<ReminderController, 'cancelAll'>;
}

/**
 * Erases the rows, photos, reminders and account, and keeps preferences such as the theme. It writes
 * no tombstones. `writeReplacement` runs in the same transaction.
 */
export async function eraseLocalData(
  { database, services, reminders, queryClient }: EraseContext,
  writeReplacement?: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  services.backupFiles.removeExports();
  const photoKeys = await database.write(async (transaction) => {
    await eraseAllRows(transaction);
    await saveSettings(transaction, {
      ...DEFAULT_ACCOUNT_SETTINGS,
      appliedSuggestion: null,
      pendingPhotoTarget: null,
    });
    await writeReplacement?.(transaction);
    return services.photoFiles.listKeys();
  }, 'remote');

  // The rows are gone, so these cannot fail the operation. The local purge removes a remaining file.
  for (const key of photoKeys) await services.photoFiles.remove(key).catch(services.reportError);
  // With replacement rows, their change notification replans the reminders.
  if (!writeReplacement) await reminders.cancelAll().catch(services.reportError);
  void queryClient.invalidateQueries();
}
