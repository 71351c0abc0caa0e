import type { DateRange, DateString } from '@Types/entities';
import type { Period } from '@Types/insights';

import { groupBy } from './arrays';
import { type Completion, summarizeCompletion } from './completion';
import {
  getDayRange,
  getEarlierDate,
  getPeriodRange,
  getWeekday,
  isInRange,
  listDates,
} from './dates';
import type { DueOccurrence } from './dueOccurrences';

const MONDAY = 1;

export interface ChartBar {
  range: DateRange;
  completion: Completion;
}

export interface PeriodSummary {
  period: Period;
  completion: Completion;
  /** One per day, or for a quarter one per week, clipped to the quarter. */
  bars: ChartBar[];
}

function splitIntoWeeks(range: DateRange): DateRange[] {
  return listDates(range)
    .filter((date) => date === range.start || getWeekday(date) === MONDAY)
    .map((start) => ({ start, end: getEarlierDate(getPeriodRange('week', start).end, range.end) }));
}

/** `dueOccurrences` may extend beyond the period. */
export function summarizePeriod(
  dueOccurrences: readonly DueOccurrence[],
  period: Period,
  today: DateString,
): PeriodSummary {
  const periodRange = getPeriodRange(period.kind, today, period.offset);
  const dueInPeriod = dueOccurrences.filter(({ date }) => isInRange(date, periodRange));
  const dueByDate = groupBy(dueInPeriod, ({ date }) => date);
  const barRanges =
    period.kind === 'quarter'
      ? splitIntoWeeks(periodRange)
      : listDates(periodRange).map(getDayRange);
  const bars = barRanges.map((range) => {
    const dueInBar = listDates(range).flatMap((date) => dueByDate.get(date) ?? []);
    return { range, completion: summarizeCompletion(dueInBar, today) };
  });
  return { period, completion: summarizeCompletion(dueInPeriod, today), bars };
}
