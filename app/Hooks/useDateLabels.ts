import { DAYS_PER_WEEK } from '@Constants/time';
import { countDaysBetween, WEEKDAYS_FROM_MONDAY } from '@Domain/dates';
import { capitalize } from '@Locales/formatter';
import type { DateString, Schedule } from '@Types/entities';
import { useTranslation } from 'react-i18next';

import { useToday } from './useClock';
import { useFormatter } from './useFormatter';

const RELATIVE_DAY_KEYS = new Map<number, `common.${'yesterday' | 'today' | 'tomorrow'}`>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

/** Capitalized labels for headings and rows. A date in another year includes the year. */
export function useDateLabels() {
  const { t } = useTranslation();
  const { formatDate, formatList, formatWeekday } = useFormatter();
  const today = useToday();

  /** "Thursday, March 18" or "Thu, Mar 18" */
  function getDateLabel(date: DateString, width: 'long' | 'short' = 'long'): string {
    const styles = date.startsWith(today.slice(0, 4))
      ? ({ long: 'weekdayLong', short: 'weekdayShort' } as const)
      : ({ long: 'weekdayLongWithYear', short: 'monthDayYear' } as const);
    return capitalize(formatDate(date, styles[width]));
  }

  /** "Yesterday", "Today" or "Tomorrow" where one applies. */
  function getRelativeDateLabel(date: DateString, width?: 'long' | 'short'): string {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
    return key ? t(key) : getDateLabel(date, width);
  }

  /** "Every day" or "Mon, Wed, Fri" */
  function getScheduleLabel({ repeatType, weekdays }: Omit<Schedule, 'active'>): string {
    const selected = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
    if (repeatType === 'daily' || selected.length === DAYS_PER_WEEK) return t('common.everyDay');
    return capitalize(formatList(selected.map((weekday) => formatWeekday(weekday, 'short'))));
  }

  return { getDateLabel, getRelativeDateLabel, getScheduleLabel };
}
