import type { Request } from 'express';
import type { z } from 'zod';
import { ProblemError } from './problem.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Names the invalid fields without quoting their values. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ProblemError('invalid_request', describeIssues(result.error));
  return result.data;
}

export function parseBody<Output>(
  schema: z.ZodType<Output>,
  request: Request,
  contentType = 'application/json',
): Output {
  if (!request.is(contentType)) {
    throw new ProblemError('unsupported_media_type', `Expected a body of type ${contentType}`);
  }
  return parseInput(schema, request.body);
}
