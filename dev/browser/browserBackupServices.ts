import type { BackupServices } from '@Services/Backup/backupServices';

export function createBrowserBackupServices(): BackupServices {
  return {};
}
