import { DrizzleQueryError } from 'drizzle-orm';

// Socket errors, then the SQLSTATE classes for connection exceptions (08), insufficient resources
// (53) and operator intervention (57).
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|(08|53|57)\w{3})$/;

// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns the driver's error. Drizzle's wrapper has the query parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(cause) ?? '') ||
    (cause instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(cause.message))
  );
}
