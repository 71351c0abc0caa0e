import { createOccurrence, createRecord, createRoutine } from '@Test/support/factories';
import { createHistory, type RoutineHistory } from '@Test/support/histories';
import { setTimeZone } from '@Test/support/timeZone';
import type { CompletionRecord } from '@Types/entities';

import { addDays } from './dates';
import { getSuggestionWindow, selectSuggestion } from './suggestion';

/** A Wednesday. Its window is March 1 to 28. */
const TODAY = '2027-03-31';

type History = RoutineHistory & { records?: CompletionRecord[] };

/** Always done, with a reminder at 07:00. The first completions have a record at these times. */
function createTimedHistory(...times: string[]): History {
  const history = createHistory('x'.repeat(28), { reminderTime: '07:00' });
  const records = history.occurrences
    .slice(0, times.length)
    .map((row, index) => createRecord(row, { completedAt: `${row.date}T${times[index] ?? ''}Z` }));
  return { ...history, records };
}

function selectFromHistories(histories: History[], today = TODAY) {
  return selectSuggestion({
    routines: histories.map(({ routine }) => routine),
    occurrences: histories.flatMap(({ occurrences }) => occurrences),
    records: histories.flatMap(({ records = [] }) => records),
    today,
  });
}

function selectKind(...histories: History[]) {
  return selectFromHistories(histories)?.kind;
}

const LOW_RATE_FRIDAY = 'xxxxxxx xxxx.xx xxxx.xx xxxx.xx';

describe('the data requirement', () => {
  it.each([
    ['2027-03-01', 7],
    ['2027-03-04', 4],
    ['2027-03-07', 1],
  ])('on %s has %i days remaining', (today, remainingDayCount) => {
    const expected = { kind: 'insufficientData', remainingDayCount };
    expect(selectFromHistories([createHistory('xxx')], today)).toEqual(expected);
  });

  it('is met 7 days after the earliest createdAt', () => {
    expect(selectFromHistories([createHistory('xxxxxxx')], '2027-03-08')?.kind).toBe(
      'highlightBestRoutine',
    );
  });

  it('ignores a deleted routine', () => {
    const histories = [
      createHistory('xxx', { deleted: true }),
      createHistory('', { createdAt: TODAY }),
    ];
    expect(selectKind(...histories)).toBe('insufficientData');
  });
});

describe('getSuggestionWindow', () => {
  it("is the 28 days before this week's Monday", () => {
    const expected = { start: '2027-03-01', end: '2027-03-28' };
    expect(getSuggestionWindow([createRoutine()], TODAY)).toEqual(expected);
  });

  it('starts no earlier than the first day of data', () => {
    const expected = { start: '2027-03-01', end: '2027-03-14' };
    expect(getSuggestionWindow([createRoutine()], '2027-03-17')).toEqual(expected);
  });

  it('is the first 7 days of data when the 28 days hold fewer', () => {
    const routines = [createRoutine({ createdAt: '2027-03-04' })];
    const expected = { start: '2027-03-04', end: '2027-03-10' };
    expect(getSuggestionWindow(routines, '2027-03-12')).toEqual(expected);
  });
});

describe('removeWeekday', () => {
  it('names the weekday with its counts', () => {
    expect(selectFromHistories([createHistory(LOW_RATE_FRIDAY)])).toMatchObject({
      kind: 'removeWeekday',
      weekday: 5,
      weekdayCounts: { doneCount: 1, sampleCount: 4 },
      overallCounts: { doneCount: 25, sampleCount: 28 },
    });
  });

  it('does not match a weekday at exactly 50%', () => {
    const history = createHistory('xxxxxxx xxxxxxx xxxx.xx xxxx.xx');
    expect(selectKind(history)).toBe('highlightBestRoutine');
  });

  it.each([
    ['matches at exactly 70% overall', 'xxxx... xxxx... xxxx... xx.....', 'removeWeekday'],
    ['does not match at 65% overall', 'xxxx... xxxx... xxxx... x......', 'highlightBestRoutine'],
  ])('%s', (_, pattern, expectedKind) => {
    expect(selectKind(createHistory(pattern, { weekdays: [1, 2, 3, 4, 5] }))).toBe(expectedKind);
  });

  it('needs 2 samples of the weekday', () => {
    const history = createHistory('xxxxrxx xxxxrxx xxxxrxx xxxx.xx');
    expect(selectKind(history)).toBe('highlightBestRoutine');
  });

  it('does not count makeups', () => {
    const history = createHistory(LOW_RATE_FRIDAY);
    for (const date of ['2027-03-12', '2027-03-19']) {
      const originalDate = addDays(date, -1);
      history.occurrences.push(createOccurrence(history.routine, date, { originalDate }));
    }
    expect(selectFromHistories([history])).toMatchObject({ weekdayCounts: { doneCount: 1 } });
  });

  it.each([
    ['the only weekday', [5]],
    ['a weekday that is already removed', [1, 2, 3]],
  ])('never names %s', (_, weekdays) => {
    const history = createHistory(LOW_RATE_FRIDAY, {
      weekdays,
      previousSchedules: [
        { endDate: '2027-03-29', repeatType: 'daily', weekdays: [], active: true },
      ],
    });
    expect(selectKind(history)).toBe('highlightBestRoutine');
  });

  it('names the worse of two weekdays', () => {
    const history = createHistory('xxxxxx. xxxx.x. xxxx.x. xxxx.x.');
    expect(selectFromHistories([history])).toMatchObject({ weekday: 0 });
  });
});

describe('reduceRoutine', () => {
  it.each([
    ['does not match at exactly 40%', 'xxxxx.. xxx', 'highlightBestRoutine'],
    ['matches at 35%', 'xxxxx.. xx', 'reduceRoutine'],
  ])('%s', (_, pattern, expectedKind) => {
    expect(selectKind(createHistory(pattern, { weekdays: [1, 2, 3, 4, 5] }))).toBe(expectedKind);
  });

  it.each([
    ['2027-03-26', 'reduceRoutine'],
    ['2027-03-27', 'highlightBestRoutine'],
  ])('needs 3 samples: a blank routine created on %s gives %s', (createdAt, expectedKind) => {
    const histories = [createHistory('x'.repeat(28)), createHistory('', { createdAt })];
    expect(selectKind(...histories)).toBe(expectedKind);
  });

  it('ignores a routine that is turned off', () => {
    expect(selectFromHistories([createHistory('x', { active: false })])).toBeNull();
  });

  it('breaks a tie by the larger sample, then by ID', () => {
    const histories = [
      createHistory('', { id: 'a', weekdays: [1] }),
      createHistory('', { id: 'c' }),
      createHistory('', { id: 'b' }),
    ];
    expect(selectFromHistories(histories)).toMatchObject({ routineId: 'b' });
  });
});

describe('moveReminder', () => {
  it('does not match an average delay of exactly 2 hours', () => {
    expect(selectKind(createTimedHistory('08:00', '09:00', '10:00'))).toBe('highlightBestRoutine');
  });

  it('matches just over 2 hours', () => {
    expect(selectKind(createTimedHistory('08:00', '09:00', '10:01'))).toBe('moveReminder');
  });

  it('suggests the quarter hour before the average completion', () => {
    expect(selectFromHistories([createTimedHistory('09:30', '09:40', '09:50')])).toMatchObject({
      suggestedTime: '09:30',
      averageDelayMinutes: 160,
      completionCount: 3,
    });
  });

  it('needs 3 completions', () => {
    expect(selectKind(createTimedHistory('12:00', '12:00'))).toBe('highlightBestRoutine');
  });

  it('leaves out an entry that was made on a later date', () => {
    const history = createTimedHistory('07:10', '07:20', '07:30');
    const lateEntry = createRecord(createOccurrence(history.routine, '2027-03-04'), {
      completedAt: '2027-03-06T23:00:00.000Z',
    });
    history.records?.push(lateEntry);
    expect(selectKind(history)).toBe('highlightBestRoutine');
  });

  it("uses an occurrence's earliest record", () => {
    const history = createTimedHistory('07:00', '07:00', '07:00');
    for (const row of history.occurrences.slice(0, 3)) {
      history.records?.unshift(createRecord(row, { completedAt: `${row.date}T20:00:00.000Z` }));
    }
    expect(selectKind(history)).toBe('highlightBestRoutine');
  });

  it('measures in the device time zone', () => {
    setTimeZone('Asia/Tokyo');
    const history = createTimedHistory('01:00', '01:00', '01:00');
    expect(selectFromHistories([history])).toMatchObject({ averageDelayMinutes: 180 });
  });
});

describe('highlightBestRoutine', () => {
  it('names the routine with the highest rate', () => {
    const best = createHistory('x'.repeat(28));
    const suggestion = selectFromHistories([createHistory('x'.repeat(27)), best]);
    expect(suggestion).toMatchObject({ kind: 'highlightBestRoutine', routineId: best.routine.id });
  });

  it('needs a completion', () => {
    expect(selectFromHistories([createHistory('r'.repeat(27))])).toBeNull();
  });
});

it('applies the rules in order of precedence', () => {
  const histories = [
    createHistory('x'.repeat(28)),
    createTimedHistory('12:00', '12:00', '12:00'),
    createHistory('x'),
    createHistory(LOW_RATE_FRIDAY),
  ];
  const kinds = [4, 3, 2, 1].map((count) => selectKind(...histories.slice(0, count)));
  expect(kinds).toEqual(['removeWeekday', 'reduceRoutine', 'moveReminder', 'highlightBestRoutine']);
});
