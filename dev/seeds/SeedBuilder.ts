import { SORT_INDEX_GAP } from '@Constants/limits';
import { addDays, toInstant } from '@Domain/dates';
import { getOccurrenceId } from '@Domain/occurrenceId';
import type {
  CalendarEvent,
  Category,
  CompletionRecord,
  DateString,
  EntityCollections,
  Occurrence,
  OccurrenceStatus,
  Resolution,
  Routine,
  Timestamp,
  TimeString,
} from '@Types/entities';

import type { Random } from './random';

type RoutineFields = Pick<
  Routine,
  'name' | 'iconName' | 'categoryId' | 'weekdays' | 'reminderTime' | 'createdAt'
>;
type OccurrenceFields = Pick<Occurrence, 'status'> &
  Partial<Pick<Occurrence, 'movedToDate' | 'originalDate'>>;
type CompletionFields = Partial<Pick<CompletionRecord, 'note' | 'photoRemoteKey'>> & {
  time: TimeString;
  originalDate?: DateString;
};
type EventFields = Pick<CalendarEvent, 'title' | 'date'> & Partial<CalendarEvent>;

const RESOLUTION_BY_STATUS: Partial<Record<OccurrenceStatus, Resolution>> = {
  missed: 'pickup',
  moved: 'moved',
};

/** Collects rows in the shape that the store actions write. */
export class SeedBuilder {
  readonly rows: EntityCollections = {
    categories: [],
    routines: [],
    occurrences: [],
    records: [],
    events: [],
  };
  private readonly updatedAt: Timestamp;

  constructor(
    private readonly random: Random,
    today: DateString,
  ) {
    this.updatedAt = `${addDays(today, -1)}T00:00:00.000Z`;
  }

  addCategory(fields: Pick<Category, 'name' | 'color'>): Category {
    const sortIndex = (this.rows.categories.length + 1) * SORT_INDEX_GAP;
    const category = { ...this.createEntity(), ...fields, sortIndex };
    this.rows.categories.push(category);
    return category;
  }

  /** Empty `weekdays` make it daily. */
  addRoutine(fields: RoutineFields): Routine {
    const routine: Routine = {
      ...this.createEntity(),
      ...fields,
      repeatType: fields.weekdays.length === 0 ? 'daily' : 'weekdays',
      active: true,
      sortIndex: (this.rows.routines.length + 1) * SORT_INDEX_GAP,
      previousSchedules: [],
    };
    this.rows.routines.push(routine);
    return routine;
  }

  // Occurrences and records are built without object spread, which is slow at 270,000 rows.
  addOccurrence(routine: Routine, date: DateString, fields: OccurrenceFields): Occurrence {
    const { status, movedToDate = null, originalDate = null } = fields;
    const isMakeup = originalDate !== null;
    const occurrence: Occurrence = {
      id: getOccurrenceId({ routineId: routine.id, date, isMakeup, originalDate }),
      updatedAt: this.updatedAt,
      deleted: false,
      routineId: routine.id,
      date,
      status,
      resolution: RESOLUTION_BY_STATUS[status] ?? null,
      movedToDate,
      isMakeup,
      originalDate,
      promptedAt: null,
    };
    this.rows.occurrences.push(occurrence);
    return occurrence;
  }

  /** A done occurrence and its record. `originalDate` makes it a makeup. */
  addCompletion(routine: Routine, date: DateString, fields: CompletionFields): void {
    const { time, originalDate, note = null, photoRemoteKey = null } = fields;
    const occurrence = this.addOccurrence(routine, date, { status: 'done', originalDate });
    this.rows.records.push({
      id: this.random.createUuid(),
      updatedAt: this.updatedAt,
      deleted: false,
      occurrenceId: occurrence.id,
      note,
      photoRemoteKey,
      completedAt: toInstant(date, time).toISOString(),
    });
  }

  addEvent(fields: EventFields): void {
    const defaults = { time: null, note: null, reminderOffsetMin: null };
    this.rows.events.push({ ...this.createEntity(), ...defaults, ...fields });
  }

  private createEntity() {
    return { id: this.random.createUuid(), updatedAt: this.updatedAt, deleted: false };
  }
}
