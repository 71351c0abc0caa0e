import { compareStrings } from '@Domain/arrays';
import type { DateString, OccurrenceStatus } from '@Types/entities';

import { createDateParser } from './csvDates';
import { parseInteger } from './csvNumbers';
import { type Cell, createCellError, parseCsvTable } from './csvTable';
import type { LoopHabit } from './loopHabits';

/** Loop writes these names for a numerical habit too, so its amount of zero appears as `NO`. */
const VALUE_BY_NAME = new Map([
  ['UNKNOWN', -1],
  ['NO', 0],
  ['YES_AUTO', 1],
  ['YES_MANUAL', 2],
  ['SKIP', 3],
]);

const STATUS_BY_VALUE = new Map<number, OccurrenceStatus>([
  [-1, 'unsettled'],
  [0, 'missed'],
  [1, 'rested'],
  [2, 'done'],
  [3, 'rested'],
]);

/** Loop stores an amount multiplied by this. */
const AMOUNT_SCALE = 1000;

export interface LoopCheckmark {
  date: DateString;
  /** `unsettled` for a day that has only a note. */
  status: OccurrenceStatus;
  /** Empty when the day has none. */
  note: string;
}

function parseValue(cell: Cell, { type }: LoopHabit): number {
  const value = VALUE_BY_NAME.get(cell.value.toUpperCase()) ?? parseInteger(cell, -1);
  if (type === 'YES_NO' && !STATUS_BY_VALUE.has(value)) throw createCellError('invalidValue', cell);
  return value;
}

function isTargetMet(amount: number, target: LoopHabit['dailyTarget']): boolean {
  if (!target) return amount > 0;
  return target.isMaximum ? amount <= target.amount : amount >= target.amount;
}

function interpretValue(
  value: number,
  note: string,
  { type, unit, dailyTarget }: LoopHabit,
): Omit<LoopCheckmark, 'date'> {
  const status = STATUS_BY_VALUE.get(value);
  if (status && !(type === 'NUMERICAL' && value === 0)) return { status, note };
  const amount = value / AMOUNT_SCALE;
  const amountText = `${amount} ${unit}`.trim();
  return {
    status: isTargetMet(amount, dailyTarget) ? 'done' : 'missed',
    note: `${amountText}\n${note}`.trim(),
  };
}

/** The days of one habit's `Checkmarks.csv` that have a value or a note, oldest first. */
export function parseLoopCheckmarks(
  bytes: Uint8Array,
  entryName: string,
  habit: LoopHabit,
): LoopCheckmark[] {
  const rows = parseCsvTable(bytes, entryName, {
    requiredColumns: [['Date'], ['Value']],
    defaultHeader: ['Date', 'Value', 'Notes'],
  });
  const parseDate = createDateParser(rows.map((getCell) => getCell('Date')));
  const checkmarksByDate = new Map<DateString, LoopCheckmark>();
  for (const getCell of rows) {
    const date = parseDate(getCell('Date'));
    if (checkmarksByDate.has(date)) throw createCellError('duplicateValue', getCell('Date'));
    const value = parseValue(getCell('Value'), habit);
    checkmarksByDate.set(date, { date, ...interpretValue(value, getCell('Notes').value, habit) });
  }
  return [...checkmarksByDate.values()]
    .filter(({ status, note }) => status !== 'unsettled' || note !== '')
    .sort((first, second) => compareStrings(first.date, second.date));
}
