import { DAYS_PER_WEEK } from '@Constants/time';
import { addDays, getEarlierDate, getWeekday, WEEKDAYS_FROM_MONDAY } from '@Domain/dates';
import type { DateString, Routine, Schedule } from '@Types/entities';

import type { LoopCheckmark } from './loopCheckmarks';
import type { LoopHabit } from './loopHabits';

const DAILY_SCHEDULE: Schedule = { repeatType: 'daily', weekdays: [], active: true };

/** Ties go to the earlier weekday, from Monday. */
function selectWeekdays(checkmarks: LoopCheckmark[], weekdayCount: number): number[] {
  const doneWeekdays = checkmarks
    .filter(({ status }) => status === 'done')
    .map(({ date }) => getWeekday(date));
  return WEEKDAYS_FROM_MONDAY.map((weekday, index) => ({
    weekday,
    index,
    doneCount: doneWeekdays.filter((doneWeekday) => doneWeekday === weekday).length,
  }))
    .sort((first, second) => second.doneCount - first.doneCount || first.index - second.index)
    .slice(0, weekdayCount)
    .map(({ weekday }) => weekday)
    .sort((first, second) => first - second);
}

function getCurrentSchedule(habit: LoopHabit, checkmarks: LoopCheckmark[]): Schedule {
  const { repetitionCount, dayCount } = habit.frequency;
  const weekdayCount = Math.max(1, Math.round((DAYS_PER_WEEK * repetitionCount) / dayCount));
  const active = !habit.isArchived;
  return weekdayCount >= DAYS_PER_WEEK
    ? { ...DAILY_SCHEDULE, active }
    : { repeatType: 'weekdays', weekdays: selectWeekdays(checkmarks, weekdayCount), active };
}

/** The history is daily, because Loop marks the days that a habit was not required. */
export function createLoopSchedule(
  habit: LoopHabit,
  checkmarks: LoopCheckmark[],
  today: DateString,
): Schedule & Pick<Routine, 'createdAt' | 'previousSchedules'> {
  const schedule = getCurrentSchedule(habit, checkmarks);
  const createdAt = checkmarks[0]?.date ?? today;
  const lastDate = habit.isArchived ? (checkmarks.at(-1)?.date ?? today) : today;
  const endDate = getEarlierDate(lastDate, addDays(today, -1));
  const staysDaily = schedule.active && schedule.repeatType === 'daily';
  const previousSchedules =
    staysDaily || endDate < createdAt ? [] : [{ ...DAILY_SCHEDULE, endDate }];
  return { ...schedule, createdAt, previousSchedules };
}
