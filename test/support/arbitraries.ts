import { addDays } from '@Domain/dates';
import { OCCURRENCE_STATUSES, type Schedule } from '@Types/entities';
import fc from 'fast-check';

import { createOccurrence, createRoutine } from './factories';
import type { RoutineHistory } from './histories';

const HISTORY_START = '2026-12-01';
const HISTORY_DAY_COUNT = 130;

export const dateArbitrary = fc
  .integer({ min: 0, max: HISTORY_DAY_COUNT })
  .map((dayIndex) => addDays(HISTORY_START, dayIndex));

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  repeatType: fc.constantFrom('daily', 'weekdays'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  active: fc.constantFrom(true, true, false),
});

const routineArbitrary = fc
  .tuple(
    scheduleArbitrary,
    dateArbitrary,
    fc.uniqueArray(fc.tuple(dateArbitrary, scheduleArbitrary), {
      maxLength: 3,
      selector: ([endDate]) => endDate,
    }),
  )
  .map(([schedule, createdAt, edits]) =>
    createRoutine({
      ...schedule,
      createdAt,
      previousSchedules: edits
        .map(([endDate, previous]) => ({ ...previous, endDate }))
        .sort((first, second) => first.endDate.localeCompare(second.endDate)),
    }),
  );

/** Any status, as a regular occurrence or a makeup, live or deleted. */
export const occurrenceFieldsArbitrary = fc
  .record({
    date: dateArbitrary,
    status: fc.constantFrom(...OCCURRENCE_STATUSES),
    deleted: fc.constantFrom(false, false, false, true),
    movedDayCount: fc.constantFrom(0, 0, 1, 2),
  })
  .map(({ movedDayCount, ...fields }) => ({
    ...fields,
    originalDate: movedDayCount === 0 ? null : addDays(fields.date, -movedDayCount),
  }));

/** A routine with schedule edits, one long run of completions, and arbitrary rows over it. */
export const historyArbitrary: fc.Arbitrary<RoutineHistory> = fc
  .tuple(
    routineArbitrary,
    dateArbitrary,
    fc.integer({ min: 0, max: HISTORY_DAY_COUNT }),
    fc.array(occurrenceFieldsArbitrary, { maxLength: 40, size: 'max' }),
  )
  .map(([routine, runEnd, runLength, fieldSets]) => {
    const rows = [
      ...Array.from({ length: runLength }, (_, age) =>
        createOccurrence(routine, addDays(runEnd, -age)),
      ),
      ...fieldSets.map((fields) => createOccurrence(routine, fields.date, fields)),
    ];
    return { routine, occurrences: [...new Map(rows.map((row) => [row.id, row])).values()] };
  });
