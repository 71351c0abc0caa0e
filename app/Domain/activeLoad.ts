import type { CalendarEvent, DateRange, DateString, Occurrence, Routine } from '@Types/entities';

import { addDays, getLocalDate, getPeriodRange, isInRange } from './dates';
import { listDueOccurrences } from './dueOccurrences';
import { getEventReminderInstant } from './reminders';
import { listScheduledWeekdays } from './schedule';

const WINDOW_DAY_COUNT = 14;

export interface ActiveLoad {
  routineCount: number;
  weeklySessionCount: number;
  weeklyReminderCount: number;
}

interface ActiveLoadInput {
  routines: readonly Routine[];
  occurrences: readonly Occurrence[];
  events: readonly CalendarEvent[];
  today: DateString;
}

export function getActiveLoadWindow(today: DateString): DateRange {
  return { start: addDays(today, 1 - WINDOW_DAY_COUNT), end: today };
}

function countWeeklySessions(routines: readonly Routine[]): number {
  return routines.flatMap(listScheduledWeekdays).length;
}

/** An event counts in the week in which its reminder fires. */
function countEventReminders(events: readonly CalendarEvent[], week: DateRange): number {
  return events.filter((event) => {
    const instant = event.deleted ? null : getEventReminderInstant(event);
    return instant !== null && isInRange(getLocalDate(instant), week);
  }).length;
}

export function calculateActiveLoad(input: ActiveLoadInput): ActiveLoad {
  const { routines, occurrences, events, today } = input;
  const dueOccurrences = listDueOccurrences(routines, occurrences, getActiveLoadWindow(today));
  const dueRoutineIds = new Set(dueOccurrences.map(({ routineId }) => routineId));
  const activeRoutines = routines.filter(({ id, active }) => active && dueRoutineIds.has(id));
  const remindedRoutines = activeRoutines.filter(({ reminderTime }) => reminderTime !== null);
  return {
    routineCount: activeRoutines.length,
    weeklySessionCount: countWeeklySessions(activeRoutines),
    weeklyReminderCount:
      countWeeklySessions(remindedRoutines) +
      countEventReminders(events, getPeriodRange('week', today)),
  };
}
