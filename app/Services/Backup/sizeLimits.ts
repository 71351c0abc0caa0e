import { FileError } from './fileError';

export const MEGABYTE = 1_000_000;

/** Uncompressed sizes, except `archive`. */
export const MAX_BYTES = {
  archive: 16_000 * MEGABYTE,
  backupJson: 128 * MEGABYTE,
  photo: 10 * MEGABYTE,
  loopCsv: 10 * MEGABYTE,
} as const;

export type SizeLimit = keyof typeof MAX_BYTES;

export function assertWithinLimit(subject: SizeLimit, byteCount: number): void {
  if (byteCount > MAX_BYTES[subject]) throw new FileError({ code: 'tooLarge', subject });
}
