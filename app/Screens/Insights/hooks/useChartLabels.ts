import { type Completion, getCompletionTotal } from '@Domain/completion';
import { getWeekday, listDates } from '@Domain/dates';
import type { ChartBar } from '@Domain/periodSummary';
import { useToday } from '@Hooks/useClock';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import { useTrendLabels } from '@Hooks/useTrendLabels';
import { capitalize } from '@Locales/formatter';
import type { PeriodKind } from '@Types/insights';
import { useTranslation } from 'react-i18next';

export function useChartLabels(kind: PeriodKind) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const { getRangeLabel } = useTrendLabels();
  const today = useToday();

  /** "Tue, Mar 16" or "Mar 15 – Mar 21" */
  function getBarTitle({ range }: ChartBar, width: 'long' | 'short'): string {
    return kind === 'quarter' ? getRangeLabel(range) : getDateLabel(range.start, width);
  }

  /** "14 of 17 completed · 1 rested · 2 left today". The total leaves out rested days. */
  function getCountsLabel(completion: Completion): string {
    const { doneCount, dueCount, restedCount, pendingCount } = completion;
    if (dueCount === 0) return t('insights.counts.nothingDue');
    const total = getCompletionTotal(completion);
    const parts = [
      total > 0 && t('insights.counts.completed', { done: doneCount, total }),
      restedCount > 0 && t('insights.counts.rested', { count: restedCount }),
      pendingCount > 0 && t('insights.counts.pending', { count: pendingCount }),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  function getBarAccessibilityLabel(bar: ChartBar): string {
    const isUpcoming = bar.range.start > today;
    const counts = isUpcoming ? t('insights.counts.upcoming') : getCountsLabel(bar.completion);
    return t('insights.barLabel', { title: getBarTitle(bar, 'long'), counts });
  }

  /** Every weekday of a week, every seventh day of a month, and each month of a quarter. */
  function getAxisLabel({ range }: ChartBar, index: number): string | null {
    if (kind === 'week') return formatWeekday(getWeekday(range.start), 'narrow');
    if (kind === 'month') return index % 7 === 0 ? String(index + 1) : null;
    const monthStart = listDates(range).find((date) => date.endsWith('-01'));
    return monthStart ? capitalize(formatDate(monthStart, 'month')) : null;
  }

  return { getBarTitle, getCountsLabel, getBarAccessibilityLabel, getAxisLabel };
}
