import type { ReminderSource } from '@Types/reminders';

const REMINDER_ID_PATTERN = /^(routine|event):([^:]+):(\d{4}-\d{2}-\d{2})(?::snooze)?$/;

/** Deterministic, so that scheduling a reminder again replaces the pending request. */
export function getReminderId({ sourceType, sourceId, date }: ReminderSource): string {
  return `${sourceType}:${sourceId}:${date}`;
}

export function getSnoozeId(source: ReminderSource): string {
  return `${getReminderId(source)}:snooze`;
}

/** The inverse of `getReminderId` and `getSnoozeId`. Null for any other `id`. */
export function parseReminderId(id: string): ReminderSource | null {
  const [, sourceType, sourceId, date] = REMINDER_ID_PATTERN.exec(id) ?? [];
  if (!sourceId || !date) return null;
  return { sourceType: sourceType === 'routine' ? 'routine' : 'event', sourceId, date };
}
