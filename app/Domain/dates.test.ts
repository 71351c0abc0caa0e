import { setTimeZone } from '@Test/support/timeZone';
import fc from 'fast-check';
import moment from 'moment';

import { addDays, getLocalDate, getPeriodRange, getWeekday, listDates, toInstant } from './dates';

it('agrees with moment on date arithmetic and weekdays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -30_000, max: 30_000 }), (dayCount) => {
      const expected = moment.utc('2027-03-01').add(dayCount, 'days');
      const date = addDays('2027-03-01', dayCount);

      expect([date, getWeekday(date)]).toEqual([expected.format('YYYY-MM-DD'), expected.day()]);
    }),
  );
});

it('lists no dates for a range that ends before it starts', () => {
  expect(listDates({ start: '2027-03-02', end: '2027-03-01' })).toEqual([]);
});

it.each([
  ['week', '2027-01-01', 0, '2026-12-28', '2027-01-03'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['quarter', '2027-02-15', -1, '2026-10-01', '2026-12-31'],
] as const)('finds the %s of %s at offset %i', (kind, date, offset, start, end) => {
  expect(getPeriodRange(kind, date, offset)).toEqual({ start, end });
});

it('takes the local date from the device time zone', () => {
  setTimeZone('America/New_York');

  expect(getLocalDate(new Date('2027-03-02T01:25:00Z'))).toBe('2027-03-01');
});

it('moves a time that daylight saving skips forward', () => {
  setTimeZone('Europe/Berlin');

  expect(toInstant('2027-03-28', '02:30').toISOString()).toBe('2027-03-28T01:30:00.000Z');
});
