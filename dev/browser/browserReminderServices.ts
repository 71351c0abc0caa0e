import type { Clock } from '@Services/Device/deviceServices';
import type { ReminderServices } from '@Services/Reminders/reminderServices';

export function createBrowserReminderServices(_clock: Clock): ReminderServices {
  return {};
}
