import { DAYS_PER_WEEK } from '@Constants/time';
import type { DateRange, DateString } from '@Types/entities';

import { splitIntoChunks } from './arrays';
import type { Completion } from './completion';
import { getPeriodRange, isInRange, listDates } from './dates';

export type HeatmapStatus = 'done' | 'rested' | 'notDone';

/** The Monday-to-Sunday weeks that cover `range`, with null for each day outside it. */
export function listWeeks(range: DateRange): (DateString | null)[][] {
  const dates = listDates({
    start: getPeriodRange('week', range.start).start,
    end: getPeriodRange('week', range.end).end,
  });
  return splitIntoChunks(
    dates.map((date) => (isInRange(date, range) ? date : null)),
    DAYS_PER_WEEK,
  );
}

/** `weekCount` weeks. Page 0 ends today, and each further page ends where the last one began. */
export function getHeatmapRange(
  today: DateString,
  weekCount: number,
  pageIndex: number,
): DateRange {
  const lastWeekOffset = -pageIndex * weekCount;
  return {
    start: getPeriodRange('week', today, lastWeekOffset - weekCount + 1).start,
    end: pageIndex === 0 ? today : getPeriodRange('week', today, lastWeekOffset).end,
  };
}

/** `completion` covers one routine on one date, which can hold makeups too. */
export function getHeatmapStatus({ doneCount, dueCount, restedCount }: Completion): HeatmapStatus {
  if (doneCount > 0) return 'done';
  return restedCount === dueCount ? 'rested' : 'notDone';
}
