import { DAYS_PER_WEEK } from '@Constants/time';
import type { DateRange, DateString } from '@Types/entities';
import { type Period, type RateCounts, TREND_LABELS, type TrendLabel } from '@Types/insights';

import { groupBy } from './arrays';
import { addDays, countDaysBetween, getEarlierDate, getPeriodRange, isInRange } from './dates';
import type { DueOccurrence } from './dueOccurrences';
import { compareRates, countSamples, getRate, isBelowPercent } from './rates';

const TAKING_ROOT_WEEK_COUNT = 3;
const TAKING_ROOT_PERCENT = 80;
const SLIPPING_POINTS = 20;
const MIN_SAMPLE_COUNT = 3;

export interface Trend {
  label: TrendLabel;
  /** 0 to 1, without today's pending occurrences; null for a zero denominator. */
  rate: number | null;
  previousRate: number | null;
  hasSufficientSamples: boolean;
}

export interface TrendWindow {
  today: DateString;
  current: DateRange;
  previous: DateRange;
  /** The last Sunday that is before today and not after the period. */
  lastFinishedWeekEnd: DateString;
  /** The dates that every trend needs. It starts on a Monday. */
  range: DateRange;
}

export function getTrendWindow({ kind, offset }: Period, today: DateString): TrendWindow {
  const current = getPeriodRange(kind, today, offset);
  const previous = getPeriodRange(kind, today, offset - 1);
  const firstOpenDate = getEarlierDate(addDays(current.end, 1), today);
  const lastFinishedWeekEnd = getPeriodRange('week', firstOpenDate, -1).end;
  const start = getEarlierDate(
    getPeriodRange('week', previous.start).start,
    getPeriodRange('week', firstOpenDate, -TAKING_ROOT_WEEK_COUNT).start,
  );
  const range = { start, end: getEarlierDate(current.end, today) };
  return { today, current, previous, lastFinishedWeekEnd, range };
}

/** The last three finished weeks that have a denominator. `dueOccurrences` is sorted by date. */
function listFinishedWeekCounts(
  dueOccurrences: readonly DueOccurrence[],
  { lastFinishedWeekEnd, today }: TrendWindow,
): RateCounts[] {
  const samples = dueOccurrences.filter(
    ({ date, status }) => date <= lastFinishedWeekEnd && status !== 'rested',
  );
  const weeks = groupBy(samples, ({ date }) =>
    Math.floor(countDaysBetween(date, lastFinishedWeekEnd) / DAYS_PER_WEEK),
  );
  return [...weeks.values()]
    .slice(-TAKING_ROOT_WEEK_COUNT)
    .map((week) => countSamples(week, today));
}

/** True when weeks before `dueOccurrences` could still change the label, as after a pause. */
export function needsEarlierWeeks(
  dueOccurrences: readonly DueOccurrence[],
  trendWindow: TrendWindow,
): boolean {
  const weeks = listFinishedWeekCounts(dueOccurrences, trendWindow);
  return weeks.length < TAKING_ROOT_WEEK_COUNT && !weeks.some(isBelowTakingRoot);
}

function isBelowTakingRoot(counts: RateCounts): boolean {
  return isBelowPercent(counts, TAKING_ROOT_PERCENT);
}

function hasSlipped(current: RateCounts, previous: RateCounts): boolean {
  const denominator = current.sampleCount * previous.sampleCount;
  return denominator > 0 && compareRates(previous, current) * 100 >= SLIPPING_POINTS * denominator;
}

/** `dueOccurrences` are one routine's, by date, in whole weeks through `trendWindow.range`. */
export function calculateTrend(
  dueOccurrences: readonly DueOccurrence[],
  trendWindow: TrendWindow,
): Trend {
  const countRange = (range: DateRange) =>
    countSamples(
      dueOccurrences.filter(({ date }) => isInRange(date, range)),
      trendWindow.today,
    );
  const current = countRange(trendWindow.current);
  const previous = countRange(trendWindow.previous);
  const hasSufficientSamples =
    trendWindow.current.end < trendWindow.today || current.sampleCount >= MIN_SAMPLE_COUNT;

  const weeks = listFinishedWeekCounts(dueOccurrences, trendWindow);
  const isTakingRoot =
    weeks.length === TAKING_ROOT_WEEK_COUNT &&
    !weeks.some(isBelowTakingRoot) &&
    !(hasSufficientSamples && isBelowTakingRoot(current));
  const isSlipping = hasSufficientSamples && hasSlipped(current, previous);

  return {
    label: isTakingRoot ? 'takingRoot' : isSlipping ? 'slipping' : 'steady',
    rate: getRate(current),
    previousRate: getRate(previous),
    hasSufficientSamples,
  };
}

/** Best established first: by label, then by descending rate. */
export function compareTrends(first: Trend, second: Trend): number {
  return (
    TREND_LABELS.indexOf(first.label) - TREND_LABELS.indexOf(second.label) ||
    (second.rate ?? -1) - (first.rate ?? -1)
  );
}
