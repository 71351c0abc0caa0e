import { createDailyOccurrences, createOccurrence, createRoutine } from '@Test/support/factories';

import { calculateCompletion } from './completion';

const FIRST_WEEK = { start: '2027-03-01', end: '2027-03-07' };
const daily = createRoutine();

it('counts from the start of the period through today, with today pending', () => {
  const rows = createDailyOccurrences(daily, '2027-03-01', '2027-03-02');

  expect(calculateCompletion([daily], rows, FIRST_WEEK, '2027-03-03')).toEqual({
    doneCount: 2,
    dueCount: 3,
    restedCount: 0,
    pendingCount: 1,
    completionRate: 2 / 3,
  });
});

it('sums counts across routines instead of averaging their rates', () => {
  const weekly = createRoutine({ weekdays: [1] });
  const rows = [createOccurrence(weekly, '2027-03-01')];

  const completion = calculateCompletion([daily, weekly], rows, FIRST_WEEK, '2027-03-07');

  expect(completion.completionRate).toBe(1 / 8);
});

it('counts a moved original as due and not done, and its makeup as both', () => {
  const routine = createRoutine({ weekdays: [1, 3, 5] });
  const rows = [
    createOccurrence(routine, '2027-03-01', { status: 'moved', movedToDate: '2027-03-04' }),
    createOccurrence(routine, '2027-03-03'),
    createOccurrence(routine, '2027-03-04', { originalDate: '2027-03-01' }),
    createOccurrence(routine, '2027-03-05'),
  ];

  expect(calculateCompletion([routine], rows, FIRST_WEEK, '2027-03-07')).toMatchObject({
    doneCount: 3,
    dueCount: 4,
  });
});

it('gives a full rate for two done and one rested', () => {
  const rows = [
    ...createDailyOccurrences(daily, '2027-03-01', '2027-03-02'),
    createOccurrence(daily, '2027-03-03', { status: 'rested' }),
  ];

  expect(calculateCompletion([daily], rows, FIRST_WEEK, '2027-03-03')).toMatchObject({
    dueCount: 3,
    restedCount: 1,
    completionRate: 1,
  });
});

it('gives no rate when everything is rested', () => {
  const rows = createDailyOccurrences(daily, '2027-03-01', '2027-03-03', 'rested');

  expect(calculateCompletion([daily], rows, FIRST_WEEK, '2027-03-03').completionRate).toBeNull();
});

it('counts past blanks as due and not as pending', () => {
  expect(calculateCompletion([daily], [], FIRST_WEEK, '2027-03-10')).toMatchObject({
    dueCount: 7,
    pendingCount: 0,
    completionRate: 0,
  });
});

it('counts no date after today, even one that is done', () => {
  const rows = [createOccurrence(daily, '2027-03-02')];

  expect(calculateCompletion([daily], rows, FIRST_WEEK, '2027-03-01')).toMatchObject({
    doneCount: 0,
    dueCount: 1,
  });
});
