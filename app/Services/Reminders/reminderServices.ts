export interface ReminderServices {
  reminderPlaceholder?: never;
}
