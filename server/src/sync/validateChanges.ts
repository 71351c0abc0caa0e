import { z } from 'zod';
import { ProblemError } from '../http/problem.js';
import { describeIssues } from '../http/validation.js';
import { MAX_PUSH_ROW_COUNT } from '../limits.js';
import { COLLECTIONS, rowSchemas, type Collection, type Row } from './rowSchemas.js';
import type { RejectedRow, SyncEnvelope } from './schemas.js';

export interface PushedRow {
  collection: Collection;
  /** The row without `isRestore`, which is never stored. */
  content: Row;
  isRestore: boolean;
}

const identifiedRowSchema = z.object({ id: z.string() });

function createRejectedRow(collection: Collection, row: unknown, error: z.ZodError): RejectedRow {
  const id = identifiedRowSchema.safeParse(row).data?.id ?? null;
  return { collection, id, status: 422, code: 'invalid_row', detail: describeIssues(error) };
}

/** Validates each row separately. `pushedRows` lists parents before their children. */
export function validateChanges(changes: SyncEnvelope['changes']) {
  const rowCount = Object.values(changes).reduce((count, rows) => count + rows.length, 0);
  if (rowCount > MAX_PUSH_ROW_COUNT) {
    const detail = `changes has ${rowCount} rows; the limit is ${MAX_PUSH_ROW_COUNT}`;
    throw new ProblemError('too_many_rows', detail);
  }

  const pushedRows: PushedRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  for (const collection of COLLECTIONS) {
    for (const row of changes[collection] ?? []) {
      const result = rowSchemas[collection].safeParse(row);
      if (result.success) {
        const { isRestore = false, ...content } = result.data;
        pushedRows.push({ collection, content, isRestore });
      } else {
        rejectedRows.push(createRejectedRow(collection, row, result.error));
      }
    }
  }
  return { pushedRows, rejectedRows };
}
