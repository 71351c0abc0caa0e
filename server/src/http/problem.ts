import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

const STATUS_BY_CODE = {
  invalid_request: 400,
  malformed_json: 400,
  invalid_id_token: 401,
  invalid_access_token: 401,
  invalid_refresh_token: 401,
  not_found: 404,
  payload_too_large: 413,
  too_many_rows: 413,
  storage_limit_exceeded: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof STATUS_BY_CODE;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_CODE) as ProblemCode[]),
    detail: z.string(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details. Clients branch on `code`.' });

type Problem = z.infer<typeof problemSchema>;

/** An error that the error handler sends to the client. `message` becomes `detail`. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ProblemError';
  }

  toProblem(): Problem {
    const status = STATUS_BY_CODE[this.code];
    return { title: STATUS_CODES[status] ?? '', status, code: this.code, detail: this.message };
  }
}
