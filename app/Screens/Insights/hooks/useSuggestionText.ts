import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import type { SuggestionState } from '@Store/insightQueries';
import type { Routine } from '@Types/entities';
import type { Adjustment, RateCounts, RoutineSuggestion } from '@Types/insights';
import { useTranslation } from 'react-i18next';

interface SuggestionText {
  title: string;
  message: string;
}

function toPlaceholders({ doneCount, sampleCount }: RateCounts) {
  return { done: doneCount, total: sampleCount };
}

export function useSuggestionText(state: SuggestionState): SuggestionText {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatter();
  const { getScheduleLabel } = useDateLabels();

  function formatDelay(delayMinutes: number): string {
    const duration = { hours: Math.floor(delayMinutes / 60), minutes: delayMinutes % 60 };
    return t(duration.minutes === 0 ? 'suggestion.hours' : 'suggestion.hoursAndMinutes', duration);
  }

  function describeSuggestion(suggestion: RoutineSuggestion, { name }: Routine): SuggestionText {
    switch (suggestion.kind) {
      case 'removeWeekday': {
        const weekday = formatWeekday(suggestion.weekday, 'long');
        return {
          title: t('suggestion.removeWeekday.title', { weekday, name }),
          message: t('suggestion.removeWeekday.evidence', {
            ...toPlaceholders(suggestion.overallCounts),
            weekday,
            weekdayDone: suggestion.weekdayCounts.doneCount,
            weekdayTotal: suggestion.weekdayCounts.sampleCount,
          }),
        };
      }
      case 'moveReminder':
        return {
          title: t('suggestion.moveReminder.title', { name }),
          message: t('suggestion.moveReminder.evidence', {
            total: suggestion.completionCount,
            delay: formatDelay(suggestion.averageDelayMinutes),
            time: formatTime(suggestion.reminderTime),
          }),
        };
      default:
        return {
          title: t(`suggestion.${suggestion.kind}.title`, { name }),
          message: t(
            `suggestion.${suggestion.kind}.evidence`,
            toPlaceholders(suggestion.overallCounts),
          ),
        };
    }
  }

  function describeApplied({ kind }: Adjustment, routine: Routine): SuggestionText {
    const { name, active, reminderTime } = routine;
    if (!active) {
      return {
        title: t('suggestion.applied.turnedOff', { name }),
        message: t('suggestion.applied.historyKept'),
      };
    }
    if (kind === 'moveReminder' && reminderTime !== null) {
      return {
        title: t('suggestion.applied.reminderMoved'),
        message: t('suggestion.applied.newTime', { name, time: formatTime(reminderTime) }),
      };
    }
    return {
      title: t('suggestion.applied.lighter', { name }),
      message: t('suggestion.applied.newSchedule', { schedule: getScheduleLabel(routine) }),
    };
  }

  switch (state.status) {
    case 'waiting':
      return {
        title: t('suggestion.waiting.title'),
        message: t('suggestion.waiting.message', { count: state.remainingDayCount }),
      };
    case 'none':
      return { title: t('suggestion.none.title'), message: t('suggestion.none.message') };
    case 'open':
      return describeSuggestion(state.suggestion, state.routine);
    case 'applied':
      return describeApplied(state.adjustment, state.routine);
  }
}
