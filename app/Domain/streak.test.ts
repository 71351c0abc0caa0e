import { dateArbitrary, historyArbitrary } from '@Test/support/arbitraries';
import { createDailyOccurrences, createOccurrence, createRoutine } from '@Test/support/factories';
import type { DateString, Occurrence, OccurrenceStatus, Routine } from '@Types/entities';
import fc from 'fast-check';

import { groupBy } from './arrays';
import { addDays } from './dates';
import { listDueOccurrences } from './dueOccurrences';
import { calculateStreak } from './streak';

const daily = createRoutine();
const monWedFri = createRoutine({ weekdays: [1, 3, 5] });

function createDone(routine: Routine, ...daysOfMarch: number[]): Occurrence[] {
  return daysOfMarch.map((day) => createOccurrence(routine, addDays('2027-02-28', day)));
}

function getCurrentStreak(routine: Routine, rows: Occurrence[], today: DateString): number {
  return calculateStreak(routine, rows, today).currentStreak;
}

/** The rule as written, over the due occurrences that every screen shows. */
function calculateReferenceStreak(routine: Routine, rows: Occurrence[], today: DateString) {
  const due = listDueOccurrences([routine], rows, { start: '2026-07-01', end: today });
  let currentStreak = 0;
  let bestStreak = 0;
  for (const [date, dueOnDate] of groupBy(due, (occurrence) => occurrence.date)) {
    const regular = dueOnDate.find(({ isMakeup }) => !isMakeup);
    const statuses = (regular ? [regular] : dueOnDate).map(({ status }) => status);
    const isRested = statuses.every((status) => status === 'rested');
    const isPending = date === today && statuses.includes('unsettled');
    if (statuses.includes('done')) currentStreak += 1;
    else if (!isRested && !isPending) currentStreak = 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
}

describe('calculateStreak', () => {
  it('is 0 for a new routine', () => {
    expect(calculateStreak(daily, [], '2027-03-01')).toEqual({ currentStreak: 0, bestStreak: 0 });
  });

  it('skips dates that are not due', () => {
    expect(getCurrentStreak(monWedFri, createDone(monWedFri, 1, 3, 5, 8), '2027-03-09')).toBe(4);
  });

  it('is unchanged by a blank today', () => {
    expect(getCurrentStreak(daily, createDone(daily, 1, 2, 3), '2027-03-04')).toBe(3);
  });

  it('acceptance check 6: continues over a rested day without counting it', () => {
    const rested = createOccurrence(daily, '2027-03-04', { status: 'rested' });
    expect(getCurrentStreak(daily, [...createDone(daily, 1, 2, 3, 5), rested], '2027-03-05')).toBe(
      4,
    );
  });

  it.each(['missed', 'moved', 'unsettled'] as const)('resets on a past %s day', (status) => {
    const rows = [...createDone(daily, 1, 2, 4), createOccurrence(daily, '2027-03-03', { status })];
    expect(calculateStreak(daily, rows, '2027-03-04')).toEqual({ currentStreak: 1, bestStreak: 2 });
  });

  it('treats a deleted row as blank', () => {
    const deleted = createOccurrence(daily, '2027-03-02', { deleted: true });
    expect(getCurrentStreak(daily, [...createDone(daily, 1, 3), deleted], '2027-03-03')).toBe(1);
  });

  it('ignores dates after today', () => {
    expect(getCurrentStreak(daily, createDone(daily, 1, 2, 3), '2027-03-02')).toBe(2);
  });

  it('counts completions from before createdAt', () => {
    const rows = createDailyOccurrences(daily, '2027-02-27', '2027-03-01');
    expect(getCurrentStreak(daily, rows, '2027-03-01')).toBe(3);
  });

  it('is unchanged by a schedule edit', () => {
    const edited = createRoutine({
      previousSchedules: [
        { endDate: '2027-03-14', repeatType: 'weekdays', weekdays: [1, 3, 5], active: true },
      ],
    });
    expect(getCurrentStreak(edited, createDone(edited, 1, 3, 5, 8, 10, 12), '2027-03-15')).toBe(6);
  });

  it('continues over a pause', () => {
    const schedule = { repeatType: 'daily' as const, weekdays: [] };
    const resumed = createRoutine({
      previousSchedules: [
        { ...schedule, endDate: '2027-03-05', active: true },
        { ...schedule, endDate: '2027-03-12', active: false },
      ],
    });
    expect(getCurrentStreak(resumed, createDone(resumed, 1, 2, 3, 4, 5, 13), '2027-03-13')).toBe(6);
  });

  it('counts a date once when a makeup shares it', () => {
    const makeup = createOccurrence(daily, '2027-03-01', { originalDate: '2027-02-28' });
    expect(getCurrentStreak(daily, [...createDone(daily, 1), makeup], '2027-03-01')).toBe(1);
  });

  it('lets a blank regular occurrence decide over a done makeup', () => {
    const makeup = createOccurrence(daily, '2027-03-02', { originalDate: '2027-02-28' });
    expect(getCurrentStreak(daily, [...createDone(daily, 1), makeup], '2027-03-03')).toBe(0);
  });

  it.each<[OccurrenceStatus[], DateString, number]>([
    [['missed', 'done'], '2027-03-03', 2],
    [['rested', 'rested'], '2027-03-03', 1],
    [['missed', 'unsettled'], '2027-03-02', 1],
    [['rested', 'unsettled'], '2027-03-03', 0],
    [['rested', 'missed'], '2027-03-02', 0],
  ])('with only the makeups %j on March 2, is on %s %i', (statuses, today, expectedStreak) => {
    const makeups = statuses.map((status, index) =>
      createOccurrence(monWedFri, '2027-03-02', { status, originalDate: `2027-02-2${index}` }),
    );
    const rows = [...createDone(monWedFri, 1), ...makeups];
    expect(getCurrentStreak(monWedFri, rows, today)).toBe(expectedStreak);
  });

  it('equals the reference implementation for any history', () => {
    fc.assert(
      fc.property(historyArbitrary, dateArbitrary, ({ routine, occurrences }, today) => {
        expect(calculateStreak(routine, occurrences, today)).toEqual(
          calculateReferenceStreak(routine, occurrences, today),
        );
      }),
      { numRuns: 300 },
    );
  });
});
