export const MEGABYTE = 1024 * 1024;

export const MAX_AUTH_BODY_BYTES = 16 * 1024;
export const MAX_SYNC_BODY_BYTES = 2 * MEGABYTE;
export const MAX_PHOTO_BYTES = 2 * MEGABYTE;
export const MAX_PUSH_ROW_COUNT = 500;

/** A page of a pull ends at the first `serverUpdatedAt` that reaches either target. */
export const PAGE_TARGET_ROW_COUNT = 2000;
export const PAGE_TARGET_BYTES = 2 * MEGABYTE;

/** The limits that an operator can configure. */
export interface Limits {
  authRequestsPerMinute: number;
  accountRequestsPerMinute: number;
  maxRowStorageBytes: number;
  maxPhotoStorageBytes: number;
}
