import { createDailyOccurrences, createOccurrence, createRoutine } from '@Test/support/factories';
import type { Occurrence, Routine } from '@Types/entities';

import { getDayOfMonth } from './dates';
import { canMoveOccurrence, listUnsettledOccurrences } from './missedDays';

const TODAY = '2027-03-10';
const routine = createRoutine();

function listUnsettledDays(target: Routine, rows: Occurrence[] = []): number[] {
  return listUnsettledOccurrences([target], rows, TODAY).map(({ date }) => getDayOfMonth(date));
}

describe('listUnsettledOccurrences', () => {
  it('covers March 3 to 9 on March 10, most recent first', () => {
    expect(listUnsettledDays(routine)).toEqual([9, 8, 7, 6, 5, 4, 3]);
  });

  it.each(['done', 'missed', 'rested', 'moved'] as const)('omits %s dates', (status) => {
    const rows = createDailyOccurrences(routine, '2027-03-04', '2027-03-09', status);

    expect(listUnsettledDays(routine, rows)).toEqual([3]);
  });

  it('keeps the order of routines within a date', () => {
    const routines = [1, 2].map(() => createRoutine({ createdAt: '2027-03-08' }));
    const ids = routines.map(({ id }) => id);

    const unsettled = listUnsettledOccurrences(routines, [], TODAY);

    expect(unsettled.map(({ routineId }) => routineId)).toEqual([...ids, ...ids]);
  });

  it('includes a makeup that was left blank', () => {
    const weekly = createRoutine({ weekdays: [1] });
    const makeup = createOccurrence(weekly, '2027-03-04', {
      status: 'unsettled',
      originalDate: '2027-03-01',
    });

    expect(listUnsettledDays(weekly, [makeup])).toEqual([8, 4]);
  });

  it('omits dates before a pause after the routine is active again', () => {
    const resumed = createRoutine({
      previousSchedules: [
        { endDate: '2027-03-05', repeatType: 'daily', weekdays: [], active: true },
        { endDate: '2027-03-07', repeatType: 'daily', weekdays: [], active: false },
      ],
    });

    expect(listUnsettledDays(resumed)).toEqual([9, 8]);
  });
});

describe('canMoveOccurrence', () => {
  it.each([
    ['2027-03-02', false],
    ['2027-03-03', true],
    ['2027-03-09', true],
    ['2027-03-10', false],
  ])('on March 10, for %s, is %s', (date, expected) => {
    expect(canMoveOccurrence(createOccurrence(routine, date), false, TODAY)).toBe(expected);
  });
});
