import { randomUUID } from 'node:crypto';

import { listDates } from '@Domain/dates';
import { getOccurrenceId } from '@Domain/occurrenceId';
import type {
  CalendarEvent,
  Category,
  CompletionRecord,
  DateString,
  Occurrence,
  OccurrenceStatus,
  Routine,
} from '@Types/entities';

/** The key of the photo in `test/fixtures/backup-v1.zip`, and of any test that needs one. */
export const PHOTO_KEY = '11111111-1111-4111-8111-111111111111';

function createSyncedFields() {
  return { id: randomUUID(), updatedAt: '2027-03-01T00:00:00.000Z', deleted: false };
}

export function createCategory(overrides: Partial<Category> = {}): Category {
  return { ...createSyncedFields(), name: 'Morning', color: 'amber', sortIndex: 0, ...overrides };
}

/** Daily since Monday 2027-03-01. Passing `weekdays` makes it a weekday routine. */
export function createRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    ...createSyncedFields(),
    categoryId: null,
    name: 'Stretch',
    iconName: 'body',
    repeatType: overrides.weekdays ? 'weekdays' : 'daily',
    weekdays: [],
    reminderTime: null,
    active: true,
    sortIndex: 0,
    createdAt: '2027-03-01',
    previousSchedules: [],
    ...overrides,
  };
}

/** Done by default. Passing `originalDate` makes it a makeup. */
export function createOccurrence(
  routine: Routine,
  date: DateString,
  overrides: Partial<Occurrence> = {},
): Occurrence {
  const originalDate = overrides.originalDate ?? null;
  const key = { routineId: routine.id, date, isMakeup: originalDate !== null, originalDate };
  return {
    ...createSyncedFields(),
    ...key,
    id: getOccurrenceId(key),
    status: 'done',
    resolution: null,
    movedToDate: null,
    promptedAt: null,
    ...overrides,
  };
}

/** One occurrence for each day from `start` through `end`. */
export function createDailyOccurrences(
  routine: Routine,
  start: DateString,
  end: DateString,
  status: OccurrenceStatus = 'done',
): Occurrence[] {
  return listDates({ start, end }).map((date) => createOccurrence(routine, date, { status }));
}

export function createRecord(
  occurrence: Occurrence,
  overrides: Partial<CompletionRecord> = {},
): CompletionRecord {
  return {
    ...createSyncedFields(),
    occurrenceId: occurrence.id,
    note: null,
    photoRemoteKey: null,
    completedAt: `${occurrence.date}T08:00:00.000Z`,
    ...overrides,
  };
}

export function createEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...createSyncedFields(),
    title: 'Dentist',
    date: '2027-03-01',
    time: null,
    note: null,
    reminderOffsetMin: null,
    ...overrides,
  };
}

export function createEvents(eventCount: number): CalendarEvent[] {
  return Array.from({ length: eventCount }, () => createEvent());
}
