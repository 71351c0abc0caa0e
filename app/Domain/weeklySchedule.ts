import type { Schedule } from '@Types/entities';

import { WEEKDAYS_FROM_MONDAY } from './dates';
import { includesWeekday } from './schedule';

/** Monday first. Empty for a schedule that is turned off. */
export function listScheduledWeekdays(schedule: Schedule): number[] {
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => includesWeekday(schedule, weekday));
}
