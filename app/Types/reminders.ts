import type { DateString, Timestamp } from './entities';

/** What a notification reminds of: a routine on one date, or an event. */
export interface ReminderSource {
  sourceType: 'routine' | 'event';
  sourceId: string;
  /** The date of the occurrence or the event, which can differ from the date of `fireAt`. */
  date: DateString;
}

export interface ScheduledNotification extends ReminderSource {
  id: string;
  fireAt: Timestamp;
}

/**
 * `undetermined`: not granted, and the system prompt can still be shown.
 * `denied`: only the system settings can grant it.
 * `inexact`: granted, but Android may delay delivery because exact alarms are not allowed.
 */
export type ReminderPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';
