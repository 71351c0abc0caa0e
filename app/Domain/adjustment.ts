import { DAYS_PER_WEEK } from '@Constants/time';
import type { Routine } from '@Types/entities';
import type { Adjustment, AppliedSuggestion } from '@Types/insights';

import type { RoutinePatch } from './inputSchemas';
import { listScheduledWeekdays } from './schedule';

/** The routine's weekdays, whether or not it is turned off. */
function listWeekdays(routine: Routine): number[] {
  return listScheduledWeekdays({ ...routine, active: true });
}

/** The change that the suggestion's button makes. For `reduceRoutine` that is turning it off. */
export function getAdjustmentPatch(adjustment: Adjustment, routine: Routine): RoutinePatch {
  switch (adjustment.kind) {
    case 'removeWeekday': {
      const weekdays = listWeekdays(routine).filter((weekday) => weekday !== adjustment.weekday);
      return { repeatType: 'weekdays', weekdays };
    }
    case 'reduceRoutine':
      return { active: false };
    case 'moveReminder':
      return { reminderTime: adjustment.suggestedTime };
  }
}

/** Reverts the adjustment, and keeps the user's other edits. */
export function getUndoPatch(applied: AppliedSuggestion, routine: Routine): RoutinePatch {
  const { adjustment, previousSchedule } = applied;
  switch (adjustment.kind) {
    case 'removeWeekday': {
      const weekdays = [...new Set([...listWeekdays(routine), adjustment.weekday])];
      const repeatType =
        weekdays.length === DAYS_PER_WEEK ? previousSchedule.repeatType : 'weekdays';
      return { repeatType, weekdays };
    }
    case 'reduceRoutine':
      return previousSchedule;
    case 'moveReminder':
      return { reminderTime: adjustment.reminderTime };
  }
}

/** False when the change was reverted in the editor or on another device, or was never saved. */
export function isAdjustmentInEffect(applied: AppliedSuggestion, routine: Routine): boolean {
  const { adjustment, previousSchedule } = applied;
  switch (adjustment.kind) {
    case 'removeWeekday':
      return !listWeekdays(routine).includes(adjustment.weekday);
    case 'reduceRoutine':
      return listScheduledWeekdays(routine).length < listScheduledWeekdays(previousSchedule).length;
    case 'moveReminder':
      return routine.reminderTime !== null && routine.reminderTime !== adjustment.reminderTime;
  }
}
