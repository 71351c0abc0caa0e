export function createFakeBackupServices() {
  return { backupPlaceholder: undefined };
}
