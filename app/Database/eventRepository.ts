import type { CalendarEvent, DateRange, DateString } from '@Types/entities';
import { and, asc, between, desc, eq, gte, isNotNull, lt, not, or } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { events } from './schema';
import { isOneOf } from './storedRows';

/** Live events in `range` by date and time, untimed ones first. */
export async function listEvents(
  { orm }: Reader,
  { start, end }: DateRange,
): Promise<CalendarEvent[]> {
  return orm
    .select(entityColumns.events)
    .from(events)
    .where(and(between(events.date, start, end), not(events.deleted)))
    .orderBy(events.date, events.time, events.id);
}

export async function findEvent({ orm }: Reader, id: string): Promise<CalendarEvent | null> {
  const [event] = await orm
    .select(entityColumns.events)
    .from(events)
    .where(and(eq(events.id, id), not(events.deleted)));
  return event ?? null;
}

export interface EventPageRequest {
  /** `upcoming` includes `today`. */
  period: 'upcoming' | 'past';
  today: DateString;
  limit: number;
}

/** The live events nearest to `today`, nearest first. */
export async function listNearestEvents(
  { orm }: Reader,
  { period, today, limit }: EventPageRequest,
): Promise<CalendarEvent[]> {
  const [compareDate, order] = period === 'upcoming' ? [gte, asc] : [lt, desc];
  return orm
    .select(entityColumns.events)
    .from(events)
    .where(and(compareDate(events.date, today), not(events.deleted)))
    .orderBy(order(events.date), order(events.time), order(events.id))
    .limit(limit);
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
