import type { Language } from '@Types/settings';

/** moment format strings. */
export const DATE_PATTERNS = {
  /** Thursday, March 18 */
  weekdayLong: {
    en: 'dddd, MMMM D',
    ko: 'M월 D일 dddd',
    ja: 'M月D日 dddd',
    zh: 'M月D日 dddd',
    es: 'dddd, D [de] MMMM',
  },
  /** Thursday, March 18, 2027 */
  weekdayLongWithYear: {
    en: 'dddd, MMMM D, YYYY',
    ko: 'YYYY년 M월 D일 dddd',
    ja: 'YYYY年M月D日 dddd',
    zh: 'YYYY年M月D日 dddd',
    es: 'dddd, D [de] MMMM [de] YYYY',
  },
  /** Thu, Mar 18 */
  weekdayShort: {
    en: 'ddd, MMM D',
    ko: 'M월 D일 (ddd)',
    ja: 'M月D日(ddd)',
    zh: 'M月D日 ddd',
    es: 'ddd D MMM',
  },
  /** Mar 18 */
  monthDay: { en: 'MMM D', ko: 'M월 D일', ja: 'M月D日', zh: 'M月D日', es: 'D MMM' },
  /** Mar 18, 2027 */
  monthDayYear: {
    en: 'MMM D, YYYY',
    ko: 'YYYY년 M월 D일',
    ja: 'YYYY年M月D日',
    zh: 'YYYY年M月D日',
    es: 'D MMM YYYY',
  },
  /** March 2027 */
  monthYear: {
    en: 'MMMM YYYY',
    ko: 'YYYY년 M월',
    ja: 'YYYY年M月',
    zh: 'YYYY年M月',
    es: 'MMMM [de] YYYY',
  },
  /** Mar */
  month: { en: 'MMM', ko: 'M월', ja: 'M月', zh: 'M月', es: 'MMM' },
  /** 2027 */
  year: { en: 'YYYY', ko: 'YYYY년', ja: 'YYYY年', zh: 'YYYY年', es: 'YYYY' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

interface LocaleConventions {
  momentLocale: string;
  twelveHourPattern: string;
  listSeparator: string;
  /** Sunday first. */
  narrowWeekdays: string[];
}

export const LOCALE_CONVENTIONS: Record<Language, LocaleConventions> = {
  en: {
    momentLocale: 'en',
    twelveHourPattern: 'h:mm A',
    listSeparator: ', ',
    narrowWeekdays: 'SMTWTFS'.split(''),
  },
  ko: {
    momentLocale: 'ko',
    twelveHourPattern: 'A h:mm',
    listSeparator: ', ',
    narrowWeekdays: '일월화수목금토'.split(''),
  },
  ja: {
    momentLocale: 'ja',
    twelveHourPattern: 'Ah:mm',
    listSeparator: '・',
    narrowWeekdays: '日月火水木金土'.split(''),
  },
  zh: {
    momentLocale: 'zh-cn',
    twelveHourPattern: 'Ah:mm',
    listSeparator: '、',
    narrowWeekdays: '日一二三四五六'.split(''),
  },
  es: {
    momentLocale: 'es',
    twelveHourPattern: 'h:mm a',
    listSeparator: ', ',
    narrowWeekdays: 'DLMXJVS'.split(''),
  },
};
