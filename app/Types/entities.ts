/** Calendar date as `YYYY-MM-DD`. It is never converted between time zones. */
export type DateString = string;
/** Wall-clock time as `HH:mm`. */
export type TimeString = string;
/** Instant as an ISO 8601 string in UTC with milliseconds. */
export type Timestamp = string;

/** Both bounds are inclusive. */
export interface DateRange {
  start: DateString;
  end: DateString;
}

export const CATEGORY_COLORS = ['amber', 'green', 'violet', 'blue', 'rose', 'teal'] as const;
export const REPEAT_TYPES = ['daily', 'weekdays'] as const;
export const OCCURRENCE_STATUSES = ['done', 'missed', 'rested', 'unsettled', 'moved'] as const;
export const RESOLUTIONS = ['pickup', 'moved', 'turnedOff'] as const;
export const COLLECTIONS = ['categories', 'routines', 'occurrences', 'records', 'events'] as const;

export type CategoryColor = (typeof CATEGORY_COLORS)[number];
export type RepeatType = (typeof REPEAT_TYPES)[number];
export type OccurrenceStatus = (typeof OCCURRENCE_STATUSES)[number];
export type Resolution = (typeof RESOLUTIONS)[number];
export type Collection = (typeof COLLECTIONS)[number];

export interface SyncedEntity {
  id: string;
  updatedAt: Timestamp;
  deleted: boolean;
}

export interface Category extends SyncedEntity {
  name: string;
  color: CategoryColor;
  sortIndex: number;
}

export interface Schedule {
  repeatType: RepeatType;
  /** 0 is Sunday. Ignored when `repeatType` is `daily`. */
  weekdays: number[];
  active: boolean;
}

export interface PreviousSchedule extends Schedule {
  endDate: DateString;
}

export interface Routine extends SyncedEntity, Schedule {
  categoryId: string | null;
  name: string;
  iconName: string;
  reminderTime: TimeString | null;
  sortIndex: number;
  createdAt: DateString;
  /** Ascending by `endDate`. */
  previousSchedules: PreviousSchedule[];
}

export interface Occurrence extends SyncedEntity {
  routineId: string;
  date: DateString;
  status: OccurrenceStatus;
  resolution: Resolution | null;
  movedToDate: DateString | null;
  isMakeup: boolean;
  /** Date of the moved occurrence; null unless `isMakeup`. */
  originalDate: DateString | null;
  promptedAt: Timestamp | null;
}

/** A row of the `records` collection. The name `Record` is a TypeScript built-in. */
export interface CompletionRecord extends SyncedEntity {
  occurrenceId: string;
  note: string | null;
  /** Names the photo on the server and on the device, where the file is `<key>.jpg`. */
  photoRemoteKey: string | null;
  completedAt: Timestamp;
}

export interface CalendarEvent extends SyncedEntity {
  title: string;
  date: DateString;
  time: TimeString | null;
  note: string | null;
  reminderOffsetMin: number | null;
}

export interface EntityByCollection {
  categories: Category;
  routines: Routine;
  occurrences: Occurrence;
  records: CompletionRecord;
  events: CalendarEvent;
}

export type EntityCollections = { [C in Collection]: EntityByCollection[C][] };

/** An entity before the repository assigns its `updatedAt`. */
export type Draft<Entity extends SyncedEntity> = Omit<Entity, 'updatedAt'>;

/** Identifies an occurrence whether or not it has a stored row. */
export type OccurrenceKey = Pick<Occurrence, 'routineId' | 'date' | 'isMakeup' | 'originalDate'>;
