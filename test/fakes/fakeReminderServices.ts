export function createFakeReminderServices() {
  return { reminderPlaceholder: undefined };
}
