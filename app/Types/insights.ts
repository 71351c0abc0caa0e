import type { DateString, Schedule, TimeString } from './entities';

export const PERIOD_KINDS = ['week', 'month', 'quarter'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period {
  kind: PeriodKind;
  /** 0 contains today, and -1 is the period before it. */
  offset: number;
}

/** The numerator and denominator of a completion rate. */
export interface RateCounts {
  doneCount: number;
  sampleCount: number;
}

export const TREND_LABELS = ['takingRoot', 'steady', 'slipping'] as const;

export type TrendLabel = (typeof TREND_LABELS)[number];

interface RemoveWeekdaySuggestion {
  kind: 'removeWeekday';
  routineId: string;
  /** 0 is Sunday. */
  weekday: number;
  weekdayCounts: RateCounts;
  overallCounts: RateCounts;
}

interface ReduceRoutineSuggestion {
  kind: 'reduceRoutine';
  routineId: string;
  overallCounts: RateCounts;
}

interface MoveReminderSuggestion {
  kind: 'moveReminder';
  routineId: string;
  reminderTime: TimeString;
  suggestedTime: TimeString;
  averageDelayMinutes: number;
  completionCount: number;
}

interface HighlightSuggestion {
  kind: 'highlightBestRoutine';
  routineId: string;
  overallCounts: RateCounts;
}

/** A suggestion that changes a routine. */
export type Adjustment = RemoveWeekdaySuggestion | ReduceRoutineSuggestion | MoveReminderSuggestion;

export type RoutineSuggestion = Adjustment | HighlightSuggestion;

export type Suggestion =
  RoutineSuggestion | { kind: 'insufficientData'; remainingDayCount: number };

export interface AppliedSuggestion {
  weekStart: DateString;
  adjustment: Adjustment;
  previousSchedule: Schedule;
  /** Turning the routine off deletes these, and undo restores them. */
  pendingMakeupIds: string[];
}
