import { dateSchema } from '@Domain/inputSchemas';
import type { DateString } from '@Types/entities';

import { type Cell, createCellError } from './csvTable';

/** Three numbers, and the midnight that a spreadsheet can append. */
const DATE_PATTERN = /^(\d{1,4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,4})\.?(?:[ T]0?0:00(?::00)?)?$/;
const MIN_DATE = '1970-01-01';

/** The index of each field among the three numbers. */
type FieldOrder = Record<'year' | 'month' | 'day', number>;

const YEAR_FIRST: FieldOrder = { year: 0, month: 1, day: 2 };
const DAY_FIRST: FieldOrder = { day: 0, month: 1, year: 2 };
const MONTH_FIRST: FieldOrder = { month: 0, day: 1, year: 2 };

function startsWithYear({ value }: Cell): boolean {
  return /^\d{4}/.test(value);
}

function parseDate(text: string, { year, month, day }: FieldOrder): DateString | null {
  const numbers = DATE_PATTERN.exec(text)?.slice(1) ?? [];
  const yearText = numbers[year] ?? '';
  const date = [
    yearText.length === 2 ? `20${yearText}` : yearText,
    numbers[month]?.padStart(2, '0'),
    numbers[day]?.padStart(2, '0'),
  ].join('-');
  return date >= MIN_DATE && dateSchema.safeParse(date).success ? date : null;
}

/**
 * Returns a parser for a column of dates that a spreadsheet may have rewritten in its own locale.
 * The column determines the field order: 25/01/2027 makes every row day-first. The parser throws for
 * a date that the remaining orders read differently, such as 01/02/2027 by itself.
 */
export function createDateParser(column: readonly Cell[]): (cell: Cell) => DateString {
  let orders = [YEAR_FIRST, DAY_FIRST, MONTH_FIRST];
  for (const cell of column.filter((candidate) => !startsWithYear(candidate))) {
    orders = orders.filter((order) => parseDate(cell.value, order) !== null);
    if (orders.length === 0) throw createCellError('invalidDate', cell);
  }
  return (cell) => {
    const cellOrders = startsWithYear(cell) ? [YEAR_FIRST] : orders;
    const [date, otherDate] = new Set(cellOrders.map((order) => parseDate(cell.value, order)));
    if (!date) throw createCellError('invalidDate', cell);
    if (otherDate) throw createCellError('ambiguousDate', cell);
    return date;
  };
}
