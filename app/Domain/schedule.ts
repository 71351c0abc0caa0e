import type { DateString, Routine, Schedule } from '@Types/entities';

import { getWeekday } from './dates';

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
