import { createNativeAccountServices } from './Auth/nativeAccountServices';
import { createNativeBackupServices } from './Backup/nativeBackupServices';
import { createNativeDeviceServices } from './Device/nativeDeviceServices';
import { createNativePhotoServices } from './Photos/nativePhotoServices';
import { createNativeReminderServices } from './Reminders/nativeReminderServices';
import type { Services } from './services';

export function createNativeServices(): Services {
  return {
    ...createNativeDeviceServices(),
    ...createNativePhotoServices(),
    ...createNativeReminderServices(),
    ...createNativeAccountServices(),
    ...createNativeBackupServices(),
  };
}
