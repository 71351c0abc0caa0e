import { sanitizeText } from '@Domain/text';
import Papa from 'papaparse';

import { type CellLocation, type CellProblemCode, FileError } from './fileError';

export interface Cell extends CellLocation {
  /** Trimmed; empty for a column that the file lacks. */
  value: string;
}

/** Returns the row's cell in the column that has one of `columnNames`. */
export type CsvRow = (...columnNames: string[]) => Cell;

interface TableLayout {
  /** The header must have one name of each list. */
  requiredColumns: string[][];
  /** The columns of a file whose first row is data, which starts with a digit. */
  defaultHeader?: string[];
}

export function createCellError(code: CellProblemCode, cell: Cell): FileError {
  const { entryName, rowNumber, value } = cell;
  return new FileError(
    value === '' ? { code: 'malformedRow', entryName, rowNumber } : { code, ...cell },
  );
}

function decodeText(bytes: Uint8Array, entryName: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new FileError({ code: 'notUtf8', entryName }, { cause });
  }
}

function parseLines(bytes: Uint8Array, entryName: string) {
  const text = decodeText(bytes, entryName).replace(/\r\n?/g, '\n');
  // The first cell is a column name or a date. Commas in notes break Papa's delimiter detection.
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ',';
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0]) {
    throw new FileError({ code: 'malformedRow', entryName, rowNumber: (errors[0].row ?? 0) + 1 });
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(sanitizeText) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

/** Reads a CSV file by column name, ignoring case and empty rows. */
export function parseCsvTable(bytes: Uint8Array, entryName: string, layout: TableLayout): CsvRow[] {
  const lines = parseLines(bytes, entryName);
  const startsWithData = /^\d/.test(lines[0]?.cells[0] ?? '0');
  const header = (startsWithData ? layout.defaultHeader : lines.shift()?.cells) ?? [];
  const normalizedHeader = header.map((name) => name.toLowerCase());
  const findColumn = (names: string[]) =>
    normalizedHeader.findIndex((column) => names.some((name) => name.toLowerCase() === column));

  const [column] = layout.requiredColumns.find((names) => findColumn(names) < 0) ?? [];
  if (column) throw new FileError({ code: 'missingColumn', entryName, column });

  return lines.map(({ cells, rowNumber }) => {
    // An unquoted delimiter shifts every later cell into the wrong column.
    if (cells.slice(header.length).some((cell) => cell !== '')) {
      throw new FileError({ code: 'malformedRow', entryName, rowNumber });
    }
    return (...names: string[]) => ({
      entryName,
      rowNumber,
      value: cells[findColumn(names)] ?? '',
    });
  });
}
