import { getErrorCode, unwrapQueryError } from './database/errors.js';

/** Connection errors can have an empty message, so the code is the fallback. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof Error && cause.message !== '') return cause.message;
  return getErrorCode(cause) ?? String(cause);
}

/** Runs an entry point. A failure prints one line, without a stack trace, and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
