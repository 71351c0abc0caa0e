export interface BackupServices {
  backupPlaceholder?: never;
}
