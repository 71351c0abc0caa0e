import type { CalendarEvent, DateString, Occurrence } from '@Types/entities';
import type { ScheduledNotification } from '@Types/reminders';
import { and, gte, isNotNull, not, or } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader, Transaction } from './database';
import { events, occurrences, snoozes } from './schema';
import { isOneOf } from './storedRows';

/** Live rows of these routines on these dates, unsorted. */
export async function listOccurrencesOnDates(
  { orm }: Reader,
  routineIds: readonly string[],
  dates: readonly DateString[],
): Promise<Occurrence[]> {
  return orm
    .select(entityColumns.occurrences)
    .from(occurrences)
    .where(
      and(
        isOneOf(occurrences.routineId, routineIds),
        isOneOf(occurrences.date, dates),
        not(occurrences.deleted),
      ),
    );
}

/** Live events that have a reminder: those from `startDate` on, and those in `extraIds`. */
export async function listEventsWithReminder(
  { orm }: Reader,
  startDate: DateString,
  extraIds: readonly string[],
): Promise<CalendarEvent[]> {
  return orm
    .select(entityColumns.events)
    .from(events)
    .where(
      and(
        or(gte(events.date, startDate), isOneOf(events.id, extraIds)),
        isNotNull(events.reminderOffsetMin),
        not(events.deleted),
      ),
    );
}

export async function listSnoozes({ orm }: Reader): Promise<ScheduledNotification[]> {
  return orm.select().from(snoozes);
}

export async function saveSnooze(
  { orm, change }: Transaction,
  snooze: ScheduledNotification,
): Promise<void> {
  await orm
    .insert(snoozes)
    .values(snooze)
    .onConflictDoUpdate({ target: snoozes.id, set: { fireAt: snooze.fireAt } });
  change.topics.add('snoozes');
}

/** Deletes every snooze when `ids` is omitted. */
export async function deleteSnoozes(
  { orm, change }: Transaction,
  ids?: readonly string[],
): Promise<void> {
  await orm.delete(snoozes).where(ids && isOneOf(snoozes.id, ids));
  change.topics.add('snoozes');
}
