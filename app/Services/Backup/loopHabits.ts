import { parseDecimal, parseInteger } from './csvNumbers';
import { type Cell, createCellError, type CsvRow, parseCsvTable } from './csvTable';

export const LOOP_HABITS_NAME = 'Habits.csv';

const NUMERATOR_COLUMNS = ['FrequencyNumerator', 'NumRepetitions'];
const DENOMINATOR_COLUMNS = ['FrequencyDenominator', 'Interval'];

export interface LoopHabit {
  position: number;
  name: string;
  /** Empty when the habit has none. */
  categoryName: string;
  /** `repetitionCount` times in `dayCount` days. */
  frequency: { repetitionCount: number; dayCount: number };
  /** Null before Loop 2.3.1, which has no Type column. */
  type: 'YES_NO' | 'NUMERICAL' | null;
  unit: string;
  dailyTarget: { isMaximum: boolean; amount: number } | null;
  isArchived: boolean;
}

/** A spreadsheet in Spanish translates `true` and `false`. */
const TRUE_KEYWORDS = ['TRUE', '1', 'VERDADERO'];
const FALSE_KEYWORDS = ['FALSE', '0', 'FALSO'];

/** Null for an empty cell. */
function parseKeyword<Keyword extends string>(cell: Cell, keywords: Keyword[]): Keyword | null {
  if (cell.value === '') return null;
  const keyword = keywords.find((candidate) => candidate === cell.value.toUpperCase());
  if (!keyword) throw createCellError('invalidValue', cell);
  return keyword;
}

function parseDailyTarget(getCell: CsvRow) {
  const amountCell = getCell('Target Value');
  if (amountCell.value === '') return null;
  const amount = parseDecimal(amountCell, 0);
  const isMaximum = parseKeyword(getCell('Target Type'), ['AT_LEAST', 'AT_MOST']) === 'AT_MOST';
  return isMaximum || amount > 0 ? { isMaximum, amount } : null;
}

function parseHabit(getCell: CsvRow): LoopHabit {
  const nameCell = getCell('Name');
  if (nameCell.value === '') throw createCellError('invalidValue', nameCell);
  const type = parseKeyword(getCell('Type'), ['YES_NO', 'NUMERICAL']);
  const dayCount = parseInteger(getCell(...DENOMINATOR_COLUMNS), 1);
  const archivedKeyword = parseKeyword(getCell('Archived?'), [...TRUE_KEYWORDS, ...FALSE_KEYWORDS]);
  return {
    position: parseInteger(getCell('Position'), 0),
    name: nameCell.value,
    categoryName: getCell('Category').value,
    frequency: { repetitionCount: parseInteger(getCell(...NUMERATOR_COLUMNS), 1), dayCount },
    type,
    unit: getCell('Unit').value,
    dailyTarget: type === 'NUMERICAL' && dayCount === 1 ? parseDailyTarget(getCell) : null,
    isArchived: archivedKeyword !== null && TRUE_KEYWORDS.includes(archivedKeyword),
  };
}

/** The habits of `Habits.csv`, by position. */
export function parseLoopHabits(bytes: Uint8Array): LoopHabit[] {
  const rows = parseCsvTable(bytes, LOOP_HABITS_NAME, {
    requiredColumns: [['Position'], ['Name'], NUMERATOR_COLUMNS, DENOMINATOR_COLUMNS],
  });
  const habitsByPosition = new Map<number, LoopHabit>();
  for (const getCell of rows) {
    const habit = parseHabit(getCell);
    if (habitsByPosition.has(habit.position)) {
      throw createCellError('duplicateValue', getCell('Position'));
    }
    habitsByPosition.set(habit.position, habit);
  }
  return [...habitsByPosition.values()].sort((first, second) => first.position - second.position);
}
