import { getPeriodRange } from '@Domain/dates';
import type { Trend } from '@Domain/trend';
import { capitalize } from '@Locales/formatter';
import type { DateRange } from '@Types/entities';
import type { Period } from '@Types/insights';
import { useTranslation } from 'react-i18next';

import { useToday } from './useClock';
import { useFormatter } from './useFormatter';

export function useTrendLabels() {
  const { t } = useTranslation();
  const { formatDate, formatRate } = useFormatter();
  const today = useToday();

  /** "Mar 15 – Mar 21", with the year when the range ends in another year. */
  function getRangeLabel({ start, end }: DateRange): string {
    const style = end.startsWith(today.slice(0, 4)) ? 'monthDay' : 'monthDayYear';
    if (start === end) return formatDate(end, style);
    const startStyle = start.startsWith(end.slice(0, 4)) ? 'monthDay' : style;
    return t('trend.range', { start: formatDate(start, startStyle), end: formatDate(end, style) });
  }

  /** "Mar 15 – Mar 21", "March 2027" or "Q1 2027" */
  function getPeriodLabel({ kind, offset }: Period): string {
    const range = getPeriodRange(kind, today, offset);
    if (kind === 'week') return getRangeLabel(range);
    if (kind === 'month') return capitalize(formatDate(range.start, 'monthYear'));
    const quarter = Number(range.end.slice(5, 7)) / 3;
    return t('trend.quarter', { quarter, year: formatDate(range.start, 'year') });
  }

  /** "vs last week", or "vs the week before" for an earlier period. */
  function getComparisonLabel({ kind, offset }: Period): string {
    return t(offset === 0 ? `trend.versusLast.${kind}` : `trend.versusPrevious.${kind}`);
  }

  /** "67% · was 71%" */
  function getRatesLabel({ rate, previousRate }: Trend): string {
    return t('trend.rates', { rate: formatRate(rate), previousRate: formatRate(previousRate) });
  }

  return { getRangeLabel, getPeriodLabel, getComparisonLabel, getRatesLabel };
}
