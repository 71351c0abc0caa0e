import { type Cell, createCellError } from './csvTable';

const NUMBER_PATTERN = /^-?\d+([.,]\d+)?(E[+-]?\d+)?$/i;
/** 12,000 and 12.000 are each twelve thousand in one locale and twelve in another. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Accepts a decimal comma and an exponent, as a spreadsheet writes them. */
export function parseDecimal(cell: Cell, minimum: number): number {
  const isWellFormed = NUMBER_PATTERN.test(cell.value) && !AMBIGUOUS_PATTERN.test(cell.value);
  const value = Number(cell.value.replace(',', '.'));
  if (!isWellFormed || value < minimum) throw createCellError('invalidValue', cell);
  return value;
}

export function parseInteger(cell: Cell, minimum: number): number {
  const value = parseDecimal(cell, minimum);
  if (!Number.isSafeInteger(value)) throw createCellError('invalidValue', cell);
  return value;
}
