import type { Database } from '@Database/database';

import type { AccountServices } from './Auth/accountServices';
import type { BackupServices } from './Backup/backupServices';
import type { DeviceServices } from './Device/deviceServices';
import type { PhotoServices } from './Photos/photoServices';
import type { ReminderServices } from './Reminders/reminderServices';

/** Every device capability that the app uses. The entry point passes the implementations. */
export type Services = DeviceServices &
  PhotoServices &
  ReminderServices &
  AccountServices &
  BackupServices;

/** First argument of every store action. */
export interface ActionContext {
  services: Services;
  database: Database;
}
