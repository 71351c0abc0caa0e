import { ProblemError } from '../http/problem.js';

/** A write that does not grow the account always passes, so a full account can still delete. */
export function checkStorageLimit(usedBytes: number, addedBytes: number, maxBytes: number): void {
  if (addedBytes > 0 && usedBytes + addedBytes > maxBytes) {
    throw new ProblemError(
      'storage_limit_exceeded',
      `Adding ${addedBytes} bytes to ${usedBytes} exceeds the account's limit of ${maxBytes}`,
    );
  }
}
