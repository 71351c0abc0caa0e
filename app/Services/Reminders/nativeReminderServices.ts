import type { ReminderServices } from './reminderServices';

export function createNativeReminderServices(): ReminderServices {
  return {};
}
