import { DAYS_PER_WEEK, MINUTE_MS, MINUTES_PER_DAY } from '@Constants/time';
import type { CalendarEvent, DateRange, DateString, Occurrence, Routine } from '@Types/entities';
import type { ReminderSource, ScheduledNotification } from '@Types/reminders';

import { compareStrings, indexById } from './arrays';
import { addDays, getDayRange, getLocalDate, toInstant } from './dates';
import { type DueOccurrence, listDueOccurrences } from './dueOccurrences';
import { getReminderId, getSnoozeId } from './reminderId';

export const SNOOZE_MINUTES = 10;
export const UNTIMED_EVENT_REMINDER_TIME = '09:00';

const PLANNED_DAY_COUNT = 14;

interface ReminderRows {
  routines: readonly Routine[];
  occurrences: readonly Occurrence[];
  events: readonly CalendarEvent[];
}

export interface ReminderPlanInput extends ReminderRows {
  snoozes: readonly ScheduledNotification[];
  now: Date;
  maxNotificationCount: number;
}

/** The dates for which routine reminders are planned. */
export function getReminderRange(now: Date): DateRange {
  const today = getLocalDate(now);
  return { start: today, end: addDays(today, PLANNED_DAY_COUNT - 1) };
}

export function hasReminder(routine: Routine): boolean {
  return routine.active && !routine.deleted && routine.reminderTime !== null;
}

/** Null without a reminder. Whole days of the offset keep the wall-clock time across DST. */
export function getEventReminderInstant({
  date,
  time,
  reminderOffsetMin,
}: Pick<CalendarEvent, 'date' | 'time' | 'reminderOffsetMin'>): Date | null {
  if (reminderOffsetMin === null) return null;
  const reminderDate = addDays(date, -Math.floor(reminderOffsetMin / MINUTES_PER_DAY));
  if (time === null) return toInstant(reminderDate, UNTIMED_EVENT_REMINDER_TIME);
  const remainderMs = (reminderOffsetMin % MINUTES_PER_DAY) * MINUTE_MS;
  return new Date(toInstant(reminderDate, time).getTime() - remainderMs);
}

export function listPendingOccurrences(
  routines: readonly Routine[],
  occurrences: readonly Occurrence[],
  range: DateRange,
): DueOccurrence[] {
  return listDueOccurrences(routines, occurrences, range).filter(
    ({ status }) => status === 'unsettled',
  );
}

/** False once the source is settled, turned off, moved, deleted or left without a reminder. */
export function isSourcePending(
  { sourceType, sourceId, date }: ReminderSource,
  { routines, occurrences, events }: ReminderRows,
): boolean {
  if (sourceType === 'event') {
    const event = events.find(({ id }) => id === sourceId);
    return event?.date === date && !event.deleted && event.reminderOffsetMin !== null;
  }
  const matches = routines.filter((routine) => routine.id === sourceId && hasReminder(routine));
  return listPendingOccurrences(matches, occurrences, getDayRange(date)).length > 0;
}

export function createSnooze(source: ReminderSource, now: Date): ScheduledNotification {
  const fireAt = new Date(now.getTime() + SNOOZE_MINUTES * MINUTE_MS).toISOString();
  return { ...source, id: getSnoozeId(source), fireAt };
}

function createNotification(source: ReminderSource, instant: Date): ScheduledNotification {
  return { ...source, id: getReminderId(source), fireAt: instant.toISOString() };
}

function listRoutineReminders(
  routines: readonly Routine[],
  occurrences: readonly Occurrence[],
  range: DateRange,
): ScheduledNotification[] {
  const remindedRoutines = routines.filter(hasReminder);
  const routinesById = indexById(remindedRoutines);
  const reminders = listPendingOccurrences(remindedRoutines, occurrences, range).flatMap(
    ({ routineId, date }) => {
      const time = routinesById.get(routineId)?.reminderTime;
      const source = { sourceType: 'routine', sourceId: routineId, date } as const;
      return time ? createNotification(source, toInstant(date, time)) : [];
    },
  );
  // A makeup and a regular occurrence on the same date share one ID, and so one reminder.
  return [...indexById(reminders).values()];
}

function listEventReminders(events: readonly CalendarEvent[]): ScheduledNotification[] {
  return events.flatMap((event) => {
    const instant = event.deleted ? null : getEventReminderInstant(event);
    const source = { sourceType: 'event', sourceId: event.id, date: event.date } as const;
    return instant ? createNotification(source, instant) : [];
  });
}

/** Every notification after `now`, earliest first, with routine reminders limited to `range`. */
function listUpcomingNotifications(
  input: Omit<ReminderPlanInput, 'maxNotificationCount'>,
  range: DateRange,
): ScheduledNotification[] {
  const nowTimestamp = input.now.toISOString();
  return [
    ...listRoutineReminders(input.routines, input.occurrences, range),
    ...listEventReminders(input.events),
    ...input.snoozes.filter((snooze) => isSourcePending(snooze, input)),
  ]
    .filter(({ fireAt }) => fireAt > nowTimestamp)
    .sort(
      (first, second) =>
        compareStrings(first.fireAt, second.fireAt) || compareStrings(first.id, second.id),
    );
}

/** The earliest `maxNotificationCount` notifications after `now`, sorted by `fireAt`. */
export function planReminders(input: ReminderPlanInput): ScheduledNotification[] {
  const upcoming = listUpcomingNotifications(input, getReminderRange(input.now));
  return upcoming.slice(0, input.maxNotificationCount);
}

/** The earliest notification that `plan` leaves out, because of its limit or its date range. */
export function findFirstUnplannedReminder(
  input: ReminderPlanInput,
  plan: readonly ScheduledNotification[],
): ScheduledNotification | null {
  const { start, end } = getReminderRange(input.now);
  const plannedIds = new Set(plan.map(({ id }) => id));
  // Every schedule repeats within a week.
  const upcoming = listUpcomingNotifications(input, { start, end: addDays(end, DAYS_PER_WEEK) });
  return upcoming.find(({ id }) => !plannedIds.has(id)) ?? null;
}

/** The date of the next reminder of `routine`, or null when it has none. */
export function findNextReminderDate(
  routine: Routine,
  occurrences: readonly Occurrence[],
  now: Date,
): DateString | null {
  const input = { routines: [routine], occurrences, events: [], snoozes: [], now };
  return listUpcomingNotifications(input, getReminderRange(now))[0]?.date ?? null;
}
