import type { CalendarEvent, DateRange } from '@Types/entities';
import { and, between, eq, not } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { events } from './schema';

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
