import { type EventPageRequest, findEvent, listNearestEvents } from '@Database/eventRepository';
import { listOccurrences } from '@Database/occurrenceRepository';
import { findRoutine } from '@Database/routineRepository';
import type { DateRange } from '@Types/entities';

import { defineQuery } from './queries';

export type EventPeriod = EventPageRequest['period'];

export const editedRoutineQuery = defineQuery({
  name: 'editedRoutine',
  topics: ['routines'],
  load: findRoutine,
});

/** Without `routineId`, for a routine that is not saved yet, the result is empty. */
export const routineOccurrencesQuery = defineQuery({
  name: 'editedRoutineOccurrences',
  topics: ['occurrences'],
  load: (reader, { routineId, range }: { routineId?: string; range: DateRange }) =>
    listOccurrences(reader, range, routineId === undefined ? [] : [routineId]),
});

export const editedEventQuery = defineQuery({
  name: 'editedEvent',
  topics: ['events'],
  load: findEvent,
});

export const nearestEventsQuery = defineQuery({
  name: 'nearestEvents',
  topics: ['events'],
  load: listNearestEvents,
});
