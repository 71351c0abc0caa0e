import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { getErrorCode, unwrapQueryError } from './database/errors.js';

/** Copies an allowlist of fields: other fields of database errors can hold row values. */
export function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return {
    type: cause.name,
    code: getErrorCode(cause),
    message: cause.message,
    stack: cause.stack,
  };
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
