import { getPeriodRange } from '@Domain/dates';
import { setTimeZone } from '@Test/support/timeZone';
import moment from 'moment';

import { createFormatter } from './formatter';
import { LOCALE_CONVENTIONS } from './patterns';

it.each([
  ['en', 'Thursday, March 18'],
  ['ko', '3월 18일 목요일'],
  ['ja', '3月18日 木曜日'],
  ['zh', '3月18日 星期四'],
  ['es', 'jueves, 18 de marzo'],
] as const)('formats a date in %s', (language, expectedText) => {
  expect(createFormatter(language, true).formatDate('2027-03-18', 'weekdayLong')).toBe(
    expectedText,
  );
});

it('does not shift a date in a zone behind UTC', () => {
  setTimeZone('America/Los_Angeles');

  expect(createFormatter('en', true).formatDate('2027-02-09', 'monthDay')).toBe('Feb 9');
});

it.each([
  ['en', true, '21:05'],
  ['en', false, '9:05 PM'],
  ['ko', false, '오후 9:05'],
  ['ja', false, '午後9:05'],
] as const)(
  'formats a time in %s with uses24HourClock %s',
  (language, uses24HourClock, expectedText) => {
    expect(createFormatter(language, uses24HourClock).formatTime('21:05')).toBe(expectedText);
  },
);

it('shows a dash for a rate without a denominator', () => {
  expect(createFormatter('en', true).formatRate(null)).toBe('—');
});

describe('weeks', () => {
  afterEach(() => moment.locale('en'));

  it.each(Object.values(LOCALE_CONVENTIONS))(
    'start on Monday in $momentLocale',
    ({ momentLocale }) => {
      moment.locale(momentLocale);

      expect(getPeriodRange('week', '2027-03-07')).toEqual({
        start: '2027-03-01',
        end: '2027-03-07',
      });
    },
  );
});
