import { createOccurrence, createRoutine } from '@Test/support/factories';
import type { Occurrence, Routine } from '@Types/entities';

import { getDayOfMonth } from './dates';
import { listDueOccurrences } from './dueOccurrences';

const FIRST_WEEK = { start: '2027-03-01', end: '2027-03-07' };

function listDueDays(routine: Routine, rows: Occurrence[] = []): number[] {
  return listDueOccurrences([routine], rows, FIRST_WEEK).map(({ date }) => getDayOfMonth(date));
}

it('lists a weekday routine on its weekdays only, with 0 as Sunday', () => {
  expect(listDueDays(createRoutine({ weekdays: [0, 1, 3] }))).toEqual([1, 3, 7]);
});

it('lists nothing before createdAt', () => {
  expect(listDueDays(createRoutine({ createdAt: '2027-03-06' }))).toEqual([6, 7]);
});

it('lists nothing for an inactive routine', () => {
  expect(listDueDays(createRoutine({ active: false }))).toEqual([]);
});

it('uses the first previous schedule that ends on or after the date', () => {
  const routine = createRoutine({
    previousSchedules: [
      { endDate: '2027-03-02', repeatType: 'weekdays', weekdays: [2], active: true },
      { endDate: '2027-03-05', repeatType: 'daily', weekdays: [], active: false },
    ],
  });

  expect(listDueDays(routine)).toEqual([2, 6, 7]);
});

it.each([
  ['done', [1, 2]],
  ['missed', [1, 2]],
  ['rested', [1, 2]],
  ['moved', [1, 2]],
  ['unsettled', [1]],
] as const)('with a %s row on unscheduled day 2, lists days %j', (status, expectedDays) => {
  const routine = createRoutine({ weekdays: [1] });
  const row = createOccurrence(routine, '2027-03-02', { status });

  expect(listDueDays(routine, [row])).toEqual(expectedDays);
});

it('lists a makeup on its own date', () => {
  const routine = createRoutine({ weekdays: [1] });
  const makeup = createOccurrence(routine, '2027-03-04', {
    status: 'unsettled',
    originalDate: '2027-03-01',
  });

  expect(listDueDays(routine, [makeup])).toEqual([1, 4]);
});

it('lists a makeup after the regular occurrence of the same date', () => {
  const routine = createRoutine();
  const makeup = createOccurrence(routine, '2027-03-02', { originalDate: '2027-03-01' });

  const due = listDueOccurrences([routine], [makeup], { start: '2027-03-02', end: '2027-03-02' });

  expect(due.map(({ isMakeup }) => isMakeup)).toEqual([false, true]);
});

it('ignores a deleted row', () => {
  const routine = createRoutine({ weekdays: [1] });
  const row = createOccurrence(routine, '2027-03-02', { deleted: true });

  expect(listDueDays(routine, [row])).toEqual([1]);
});

it('ignores a deleted routine and its rows', () => {
  const routine = createRoutine({ deleted: true });

  expect(listDueDays(routine, [createOccurrence(routine, '2027-03-02')])).toEqual([]);
});
