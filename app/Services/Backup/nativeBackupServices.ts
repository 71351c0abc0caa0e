import type { BackupServices } from './backupServices';

export function createNativeBackupServices(): BackupServices {
  return {};
}
