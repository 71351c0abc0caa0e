import { dateArbitrary, historyArbitrary, scheduleArbitrary } from '@Test/support/arbitraries';
import { createHistory, type RoutineHistory } from '@Test/support/histories';
import type { DateString } from '@Types/entities';
import { PERIOD_KINDS, type PeriodKind } from '@Types/insights';
import fc from 'fast-check';

import { calculateCompletion } from './completion';
import { getPeriodRange } from './dates';
import { listDueOccurrences } from './dueOccurrences';
import { summarizePeriod } from './periodSummary';
import { changeSchedule } from './schedule';

const kindArbitrary = fc.constantFrom(...PERIOD_KINDS);

function summarizeHistory(
  history: RoutineHistory,
  kind: PeriodKind,
  today: DateString,
  offset = 0,
) {
  const range = getPeriodRange(kind, today, offset);
  const due = listDueOccurrences([history.routine], history.occurrences, range);
  return summarizePeriod(due, { kind, offset }, today);
}

describe('summarizePeriod', () => {
  it('clips the first and last week of a quarter that starts mid-week', () => {
    const { bars } = summarizeHistory(createHistory('x'.repeat(40)), 'quarter', '2027-04-20');
    expect(bars).toHaveLength(14);
    expect(bars[0]).toMatchObject({
      range: { start: '2027-04-01', end: '2027-04-04' },
      completion: { doneCount: 4, dueCount: 4 },
    });
    expect(bars.at(-1)?.range).toEqual({ start: '2027-06-28', end: '2027-06-30' });
  });

  it('has 29 days in February 2028', () => {
    const { bars, completion } = summarizeHistory(createHistory(''), 'month', '2028-03-31', -1);
    expect([bars.length, completion.dueCount]).toEqual([29, 29]);
  });

  it('keeps a week that spans New Year whole', () => {
    const history = createHistory('xxxxxxx', { createdAt: '2027-12-27' });
    const { bars, completion } = summarizeHistory(history, 'week', '2028-01-02');
    expect([bars[0]?.range.start, bars[6]?.range.end]).toEqual(['2027-12-27', '2028-01-02']);
    expect(completion).toMatchObject({ doneCount: 7, dueCount: 7 });
  });

  it('counts a routine created mid-period from its first day', () => {
    const history = createHistory('x.', { createdAt: '2027-03-04' });
    const { bars } = summarizeHistory(history, 'week', '2027-03-05');
    const rates = bars.map(({ completion }) => completion.completionRate);
    expect(rates).toEqual([null, null, null, 1, 0, null, null]);
  });

  it('counts a routine paused mid-period up to its pause', () => {
    const { routine, occurrences } = createHistory('xx.');
    const paused = changeSchedule(routine, { ...routine, active: false }, '2027-03-04');
    const { completion } = summarizeHistory({ routine: paused, occurrences }, 'week', '2027-03-07');
    expect(completion).toMatchObject({ doneCount: 2, dueCount: 3 });
  });

  it('has bars that sum to the totals of calculateCompletion', () => {
    fc.assert(
      fc.property(historyArbitrary, kindArbitrary, dateArbitrary, (history, kind, today) => {
        const { bars, completion } = summarizeHistory(history, kind, today);
        const range = getPeriodRange(kind, today);
        expect(completion).toEqual(
          calculateCompletion([history.routine], history.occurrences, range, today),
        );
        for (const field of ['doneCount', 'dueCount', 'restedCount', 'pendingCount'] as const) {
          expect(bars.reduce((sum, bar) => sum + bar.completion[field], 0)).toBe(completion[field]);
        }
      }),
    );
  });

  it('is unchanged for an earlier period by a schedule edit', () => {
    fc.assert(
      fc.property(
        historyArbitrary,
        scheduleArbitrary,
        kindArbitrary,
        dateArbitrary,
        (history, schedule, kind, today) => {
          const edited = { ...history, routine: changeSchedule(history.routine, schedule, today) };
          expect(summarizeHistory(edited, kind, today, -1)).toEqual(
            summarizeHistory(history, kind, today, -1),
          );
        },
      ),
    );
  });
});
