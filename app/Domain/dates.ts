import { DAY_MS } from '@Constants/time';
import type { DateRange, DateString, TimeString } from '@Types/entities';
import type { PeriodKind } from '@Types/insights';
import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';
const DIGIT_ZERO = '0'.charCodeAt(0);
/** Day number 0, 1970-01-01, is a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Weekday numbers in display order: weeks start on Monday in every language. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

function parseTwoDigits(text: string, index: number): number {
  return (text.charCodeAt(index) - DIGIT_ZERO) * 10 + text.charCodeAt(index + 1) - DIGIT_ZERO;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Days since 1970-01-01. Loops use day numbers, because moment is slow on Hermes. */
export function toDayNumber(date: DateString): number {
  const year = parseTwoDigits(date, 0) * 100 + parseTwoDigits(date, 2);
  return Date.UTC(year, parseTwoDigits(date, 5) - 1, parseTwoDigits(date, 8)) / DAY_MS;
}

export function toDateString(dayNumber: number): DateString {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);
}

/** 0 is Sunday. */
export function getWeekdayOfDayNumber(dayNumber: number): number {
  return (((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** 0 is Sunday. */
export function getWeekday(date: DateString): number {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

export function addDays(date: DateString, dayCount: number): DateString {
  return toDateString(toDayNumber(date) + dayCount);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: DateString, end: DateString): number {
  return toDayNumber(end) - toDayNumber(start);
}

export function getEarlierDate(first: DateString, second: DateString): DateString {
  return first < second ? first : second;
}

export function getLaterDate(first: DateString, second: DateString): DateString {
  return first > second ? first : second;
}

export function getDayOfMonth(date: DateString): number {
  return parseTwoDigits(date, 8);
}

/** The range that contains only `date`. */
export function getDayRange(date: DateString): DateRange {
  return { start: date, end: date };
}

export function isInRange(date: DateString, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

export function listDates({ start, end }: DateRange): DateString[] {
  const startDay = toDayNumber(start);
  const dayCount = Math.max(0, countDaysBetween(start, end) + 1);
  return Array.from({ length: dayCount }, (_, index) => toDateString(startDay + index));
}

/** The week, month or quarter that contains `date`, shifted by `offset` periods. */
export function getPeriodRange(kind: PeriodKind, date: DateString, offset = 0): DateRange {
  const unit = kind === 'week' ? 'isoWeek' : kind;
  const start = moment.utc(date).startOf(unit).add(offset, kind);
  return { start: start.format(DATE_FORMAT), end: start.endOf(unit).format(DATE_FORMAT) };
}

/** The calendar date of `instant` in the device time zone. */
export function getLocalDate(instant: Date): DateString {
  const month = padTwoDigits(instant.getMonth() + 1);
  return `${instant.getFullYear()}-${month}-${padTwoDigits(instant.getDate())}`;
}

/** The wall-clock time of `instant` in the device time zone. */
export function getLocalTime(instant: Date): TimeString {
  return formatMinuteOfDay(instant.getHours() * 60 + instant.getMinutes());
}

/** The instant of a wall-clock time in the device time zone. A skipped time moves forward. */
export function toInstant(date: DateString, time: TimeString): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 0, parseMinuteOfDay(time));
}

export function parseMinuteOfDay(time: TimeString): number {
  return parseTwoDigits(time, 0) * 60 + parseTwoDigits(time, 3);
}

export function formatMinuteOfDay(minuteOfDay: number): TimeString {
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}
