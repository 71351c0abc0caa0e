import type { SizeLimit } from './sizeLimits';

export interface CellLocation {
  entryName: string;
  /** Starts at 1 and counts the header and empty rows, as a spreadsheet does. */
  rowNumber: number;
}

/** Why a file is rejected. Each code has a message that shows the other fields. */
export type FileProblem =
  | { code: 'unknownKind' | 'truncated' | 'unsupportedZip' | 'newerVersion' }
  | { code: 'damagedEntry' | 'duplicateEntry' | 'unlistedEntry' | 'notUtf8'; entryName: string }
  | { code: 'tooLarge'; subject: SizeLimit }
  | { code: 'invalidBackup'; path: string }
  | { code: 'missingColumn'; entryName: string; column: string }
  | ({ code: 'malformedRow' } & CellLocation)
  | ({ code: CellProblemCode; value: string } & CellLocation);

export type CellProblemCode = 'invalidValue' | 'invalidDate' | 'ambiguousDate' | 'duplicateValue';

export class FileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem, options?: ErrorOptions) {
    super(`File rejected: ${JSON.stringify(problem)}`, options);
    this.problem = problem;
  }
}
