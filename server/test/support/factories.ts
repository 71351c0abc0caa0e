import { randomUUID } from 'node:crypto';
import type { RowOf } from '../../src/sync/rowSchemas.js';

export const EARLIER_TIME = '2020-03-01T08:00:00.000Z';
export const DEFAULT_TIME = '2020-03-02T08:00:00.000Z';
export const LATER_TIME = '2020-03-03T08:00:00.000Z';

function createCommonFields() {
  return { id: randomUUID(), updatedAt: DEFAULT_TIME, deleted: false };
}

export function createCategory(overrides?: Partial<RowOf<'categories'>>): RowOf<'categories'> {
  return { ...createCommonFields(), name: 'Morning', color: 'amber', sortIndex: 0, ...overrides };
}

export function createRoutine(overrides?: Partial<RowOf<'routines'>>): RowOf<'routines'> {
  return {
    ...createCommonFields(),
    categoryId: null,
    name: 'Stretch',
    iconName: 'leaf',
    repeatType: 'daily',
    weekdays: [],
    reminderTime: '07:30',
    active: true,
    sortIndex: 1024,
    createdAt: '2020-03-01',
    previousSchedules: [],
    ...overrides,
  };
}

export function createOccurrence(overrides?: Partial<RowOf<'occurrences'>>): RowOf<'occurrences'> {
  return {
    ...createCommonFields(),
    routineId: randomUUID(),
    date: '2020-03-02',
    status: 'done',
    resolution: null,
    movedToDate: null,
    isMakeup: false,
    originalDate: null,
    promptedAt: null,
    ...overrides,
  };
}

export function createRecord(overrides?: Partial<RowOf<'records'>>): RowOf<'records'> {
  return {
    ...createCommonFields(),
    occurrenceId: randomUUID(),
    note: '10 min',
    photoRemoteKey: null,
    completedAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function createEvent(overrides?: Partial<RowOf<'events'>>): RowOf<'events'> {
  return {
    ...createCommonFields(),
    title: 'Dentist',
    date: '2020-03-09',
    time: '14:00',
    note: null,
    reminderOffsetMin: 60,
    ...overrides,
  };
}

export function createEvents(count: number, overrides?: Partial<RowOf<'events'>>) {
  return Array.from({ length: count }, () => createEvent(overrides));
}

export function createTombstone<Row>(row: Row): Row {
  return { ...row, deleted: true, updatedAt: LATER_TIME };
}

/** Returns bytes with a JPEG signature, which is all that the server inspects. */
export function createJpeg(byteLength = 64, fillByte = 1): Buffer {
  const data = Buffer.alloc(byteLength, fillByte);
  data.set([0xff, 0xd8, 0xff]);
  return data;
}
