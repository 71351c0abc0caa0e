import 'moment/locale/es';
import 'moment/locale/ja';
import 'moment/locale/ko';
import 'moment/locale/zh-cn';

import { getLocalTime } from '@Domain/dates';
import type { DateString, Timestamp, TimeString } from '@Types/entities';
import type { Language } from '@Types/settings';
import moment from 'moment';

import { DATE_PATTERNS, type DateStyle, LOCALE_CONVENTIONS } from './patterns';

// Importing a locale makes it the global one.
moment.locale('en');

export type Formatter = ReturnType<typeof createFormatter>;

/** For a date that starts a heading: Spanish weekday and month names are lowercase. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter(language: Language, uses24HourClock: boolean) {
  const { momentLocale, twelveHourPattern, listSeparator, narrowWeekdays } =
    LOCALE_CONVENTIONS[language];
  const localeData = moment.localeData(momentLocale);
  const numberFormat = new Intl.NumberFormat(language);
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });

  function formatTime(time: TimeString): string {
    if (uses24HourClock) return time;
    return moment.utc(`2000-01-01T${time}`).locale(momentLocale).format(twelveHourPattern);
  }

  return {
    formatTime,

    formatDate: (date: DateString, style: DateStyle): string =>
      moment.utc(date).locale(momentLocale).format(DATE_PATTERNS[style][language]),

    /** The wall-clock time of `timestamp` in the device time zone. */
    formatTimeOfInstant: (timestamp: Timestamp): string =>
      formatTime(getLocalTime(new Date(timestamp))),

    /** "2 minutes ago" */
    formatTimeSince: (timestamp: Timestamp, now: Date): string =>
      moment.min(moment(timestamp), moment(now)).locale(momentLocale).from(now),

    /** `weekday` 0 is Sunday. */
    formatWeekday(weekday: number, width: 'long' | 'short' | 'narrow'): string {
      const names = {
        long: localeData.weekdays(),
        short: localeData.weekdaysShort().map((name) => name.replace('.', '')),
        narrow: narrowWeekdays,
      };
      return names[width][weekday] ?? '';
    },

    formatList: (items: readonly string[]): string => items.join(listSeparator),

    formatNumber: (value: number): string => numberFormat.format(value),

    /** `rate` is 0 to 1; null, for a zero denominator, gives a dash. */
    formatRate: (rate: number | null): string => (rate === null ? '—' : percentFormat.format(rate)),
  };
}
