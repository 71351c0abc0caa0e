import type { CalendarEvent, DateString } from '@Types/entities';
import { and, asc, desc, gte, lt, not } from 'drizzle-orm';

import { entityColumns } from './columns';
import type { Reader } from './database';
import { events } from './schema';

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
