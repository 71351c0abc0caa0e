import { DAYS_PER_WEEK } from '@Constants/time';
import type { Reader } from '@Database/database';
import { addDays } from '@Domain/dates';
import type { DueOccurrence } from '@Domain/dueOccurrences';
import {
  calculateTrend,
  getTrendWindow,
  needsEarlierWeeks,
  type Trend,
  type TrendWindow,
} from '@Domain/trend';
import type { DateString, Routine } from '@Types/entities';
import type { PeriodKind } from '@Types/insights';

import { loadDueOccurrences } from './routineQueries';

const FIRST_PAGE_WEEK_COUNT = 4;

/** `dueInWindow` covers `trendWindow.range`. Earlier weeks are read only if the label needs them. */
export async function resolveTrend(
  reader: Reader,
  routine: Routine,
  dueInWindow: readonly DueOccurrence[],
  trendWindow: TrendWindow,
): Promise<Trend> {
  let dueOccurrences = dueInWindow;
  let start = trendWindow.range.start;
  let weekCount = FIRST_PAGE_WEEK_COUNT;
  while (start > routine.createdAt && needsEarlierWeeks(dueOccurrences, trendWindow)) {
    const page = { start: addDays(start, -DAYS_PER_WEEK * weekCount), end: addDays(start, -1) };
    dueOccurrences = [...(await loadDueOccurrences(reader, routine, page)), ...dueOccurrences];
    start = page.start;
    weekCount *= 2;
  }
  return calculateTrend(dueOccurrences, trendWindow);
}

export async function loadRoutineTrend(
  reader: Reader,
  routine: Routine,
  periodKind: PeriodKind,
  today: DateString,
  periodOffset = 0,
): Promise<Trend> {
  const trendWindow = getTrendWindow({ kind: periodKind, offset: periodOffset }, today);
  const dueOccurrences = await loadDueOccurrences(reader, routine, trendWindow.range);
  return resolveTrend(reader, routine, dueOccurrences, trendWindow);
}
