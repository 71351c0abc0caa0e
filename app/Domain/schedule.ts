import type { DateString, Routine, Schedule } from '@Types/entities';

import { addDays, getWeekday, WEEKDAYS_FROM_MONDAY } from './dates';

export function getScheduleOnDate(routine: Routine, date: DateString): Schedule {
  return routine.previousSchedules.find((schedule) => schedule.endDate >= date) ?? routine;
}

export function includesWeekday(schedule: Schedule, weekday: number): boolean {
  return (
    schedule.active && (schedule.repeatType === 'daily' || schedule.weekdays.includes(weekday))
  );
}

export function isScheduledOnDate(routine: Routine, date: DateString): boolean {
  return (
    date >= routine.createdAt && includesWeekday(getScheduleOnDate(routine, date), getWeekday(date))
  );
}

/** True when the routine is turned off now, or was on any day from `date` on. */
export function isPausedSince(routine: Routine, date: DateString): boolean {
  return (
    !routine.active ||
    routine.previousSchedules.some(({ active, endDate }) => !active && endDate >= date)
  );
}

function sortWeekdays(weekdays: readonly number[]): number[] {
  return [...new Set(weekdays)].sort((first, second) => first - second);
}

/** Only the schedule fields, with `weekdays` ascending, distinct, and empty for a daily one. */
export function normalizeSchedule({ repeatType, weekdays, active }: Schedule): Schedule {
  return { repeatType, weekdays: repeatType === 'daily' ? [] : sortWeekdays(weekdays), active };
}

function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return JSON.stringify(normalizeSchedule(first)) === JSON.stringify(normalizeSchedule(second));
}

/**
 * Applies `schedule` from `today` on. Every earlier date keeps its schedule, and a day adds at most
 * one entry to `previousSchedules`.
 */
export function changeSchedule(routine: Routine, schedule: Schedule, today: DateString): Routine {
  if (isSameSchedule(routine, schedule)) return routine;
  const yesterday = addDays(today, -1);
  const previousSchedules = routine.previousSchedules.filter(({ endDate }) => endDate < yesterday);
  const scheduleYesterday = getScheduleOnDate(routine, yesterday);
  if (routine.createdAt <= yesterday && !isSameSchedule(scheduleYesterday, schedule)) {
    previousSchedules.push({ endDate: yesterday, ...normalizeSchedule(scheduleYesterday) });
  }
  return { ...routine, ...normalizeSchedule(schedule), previousSchedules };
}

/** `weekdays` with `weekday` added or removed, ascending. */
export function toggleWeekday(weekdays: readonly number[], weekday: number): number[] {
  return weekdays.includes(weekday)
    ? weekdays.filter((other) => other !== weekday)
    : sortWeekdays([...weekdays, weekday]);
}

/** Monday first. Empty for a schedule that is turned off. */
export function listScheduledWeekdays(schedule: Schedule): number[] {
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => includesWeekday(schedule, weekday));
}
