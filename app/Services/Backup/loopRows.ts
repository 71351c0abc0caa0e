import { DEFAULT_ROUTINE_ICON_NAME } from '@Constants/icons';
import { MAX_LENGTH, SORT_INDEX_GAP } from '@Constants/limits';
import { listDates, toInstant } from '@Domain/dates';
import { getPromptRange } from '@Domain/missedDays';
import { getOccurrenceId, getRegularKey } from '@Domain/occurrenceId';
import { isScheduledOnDate } from '@Domain/schedule';
import {
  type Category,
  CATEGORY_COLORS,
  type CompletionRecord,
  type DateString,
  type Occurrence,
  type Routine,
} from '@Types/entities';
import { v5 as createUuidV5 } from 'uuid';

import { shortenName, splitText } from './importText';
import type { LoopCheckmark } from './loopCheckmarks';
import type { LoopHabit } from './loopHabits';
import { createLoopSchedule } from './loopSchedule';

/** Part of the stored format: another namespace would import every habit a second time. */
const LOOP_NAMESPACE = 'c3a7e0d2-58b4-4f19-a6c1-92d7f04b6e35';
/** Older than any edit in Taproot, so an import never overwrites one, on any device. */
const IMPORTED_FIELDS = { updatedAt: '2000-01-01T00:00:00.000Z', deleted: false };
/** Older than `IMPORTED_FIELDS.updatedAt`, so a later export with a value replaces the blank row. */
const BLANK_UPDATED_AT = new Date(0).toISOString();
/** Loop records no time of day. */
const NOTE_TIME = '12:00';

export interface ImportedHabit {
  habit: LoopHabit;
  category: Category | null;
  routine: Routine;
  occurrences: Occurrence[];
  records: CompletionRecord[];
}

function createCategory({ categoryName, position }: LoopHabit): Category | null {
  if (categoryName === '') return null;
  const name = shortenName(categoryName, MAX_LENGTH.categoryName);
  return {
    ...IMPORTED_FIELDS,
    id: createUuidV5(`category/${name.toLowerCase()}`, LOOP_NAMESPACE),
    name,
    color: CATEGORY_COLORS[position % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0],
    sortIndex: position * SORT_INDEX_GAP,
  };
}

function createOccurrence(
  routine: Routine,
  { date, status }: LoopCheckmark,
  today: DateString,
): Occurrence {
  const key = getRegularKey(routine.id, date);
  const isBlank = status === 'unsettled';
  return {
    ...key,
    id: getOccurrenceId(key),
    status,
    resolution: null,
    movedToDate: null,
    promptedAt: isBlank && date < today ? toInstant(today, '00:00').toISOString() : null,
    updatedAt: isBlank ? BLANK_UPDATED_AT : IMPORTED_FIELDS.updatedAt,
    deleted: false,
  };
}

/** A note above the length limit continues in further records, 1 ms apart to keep their order. */
function createRecords({ id, date }: Occurrence, note: string): CompletionRecord[] {
  return splitText(note, MAX_LENGTH.note).map((part, index) => ({
    ...IMPORTED_FIELDS,
    id: createUuidV5(`record/${id}/${index}`, LOOP_NAMESPACE),
    occurrenceId: id,
    note: part,
    photoRemoteKey: null,
    completedAt: new Date(toInstant(date, NOTE_TIME).getTime() + index).toISOString(),
  }));
}

/** The blank days that Today would otherwise ask about. */
function listRecentBlanks(routine: Routine, checkmarks: LoopCheckmark[], today: DateString) {
  const knownDates = new Set(checkmarks.map(({ date }) => date));
  return listDates(getPromptRange(today))
    .filter((date) => !knownDates.has(date) && isScheduledOnDate(routine, date))
    .map((date): LoopCheckmark => ({ date, status: 'unsettled', note: '' }));
}

export function convertLoopHabit(
  habit: LoopHabit,
  allCheckmarks: LoopCheckmark[],
  today: DateString,
): ImportedHabit {
  const checkmarks = allCheckmarks.filter(({ date }) => date <= today);
  const category = createCategory(habit);
  const routine: Routine = {
    ...IMPORTED_FIELDS,
    ...createLoopSchedule(habit, checkmarks, today),
    id: createUuidV5(`routine/${habit.position}/${habit.name.normalize()}`, LOOP_NAMESPACE),
    categoryId: category?.id ?? null,
    name: shortenName(habit.name, MAX_LENGTH.routineName),
    iconName: DEFAULT_ROUTINE_ICON_NAME,
    reminderTime: null,
    sortIndex: habit.position * SORT_INDEX_GAP,
  };
  const occurrences: Occurrence[] = [];
  const records: CompletionRecord[] = [];
  for (const checkmark of [...checkmarks, ...listRecentBlanks(routine, checkmarks, today)]) {
    const occurrence = createOccurrence(routine, checkmark, today);
    occurrences.push(occurrence);
    records.push(...createRecords(occurrence, checkmark.note));
  }
  return { habit, category, routine, occurrences, records };
}
