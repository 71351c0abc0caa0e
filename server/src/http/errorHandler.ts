import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailableError } from '../database/errors.js';
import { PROBLEM_CONTENT_TYPE, ProblemError } from './problem.js';

/** The shape of the errors that Express and its body parsers raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.int().optional(),
});

// The parsers' own messages quote the body, so they are not passed on.
function convertClientError({ status, type, limit }: z.infer<typeof clientErrorSchema>) {
  if (type === 'entity.parse.failed') {
    return new ProblemError('malformed_json', 'The body is not a JSON object');
  }
  if (status === 413) {
    const detail = limit ? `The body exceeds ${limit} bytes` : 'The body is too large';
    return new ProblemError('payload_too_large', detail);
  }
  if (status === 415) {
    return new ProblemError('unsupported_media_type', 'Unsupported charset or content encoding');
  }
  return new ProblemError('invalid_request', 'The URL or the body cannot be decoded');
}

function convertError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) return convertClientError(clientError.data);
  return isDatabaseUnavailableError(error)
    ? new ProblemError('service_unavailable', 'The database is unavailable', { cause: error })
    : new ProblemError('internal_error', 'The request failed on the server', { cause: error });
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const problemError = convertError(error);
  const problem = problemError.toProblem();
  if (problem.status >= 500) request.log.error({ err: problemError.cause }, problem.detail);
  if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(problem.status).type(PROBLEM_CONTENT_TYPE).json(problem);
};

export const handleUnknownRoute: RequestHandler = () => {
  throw new ProblemError('not_found', 'No route matches the method and path');
};
