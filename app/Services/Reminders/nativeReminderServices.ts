import { nativeClock } from '../Device/nativeClock';
import { createNativeQuickActions } from './nativeQuickActions';
import { createNativeReminderScheduler } from './nativeReminderScheduler';
import type { ReminderServices } from './reminderServices';

export function createNativeReminderServices(): ReminderServices {
  return {
    reminderScheduler: createNativeReminderScheduler(nativeClock),
    quickActions: createNativeQuickActions(),
  };
}
