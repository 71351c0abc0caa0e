import {
  listUploadablePhotoKeys,
  markPhotoUploadFailed,
  removePhotoUploads,
} from '@Database/photoUploadRepository';
import type { PhotoAvailability } from '@Types/account';

import { ApiError, hasStatus } from '../Api/apiError';
import { type Session, SessionClosedError } from '../Auth/session';
import type { PhotoFiles } from '../Photos/photoServices';

/** The codes that reject one photo. Any other error applies to the whole queue. */
const PHOTO_REJECTION_CODES = ['invalid_request', 'payload_too_large', 'unsupported_media_type'];

async function uploadPhoto(session: Session, photoFiles: PhotoFiles, key: string): Promise<void> {
  const bytes = await photoFiles.read(key);
  try {
    if (bytes) {
      await session.request((api, authorization) => api.uploadPhoto(authorization, key, bytes));
    }
  } catch (error) {
    const code = error instanceof ApiError ? error.code : null;
    if (code === null || !PHOTO_REJECTION_CODES.includes(code)) throw error;
    await session.write((transaction) => markPhotoUploadFailed(transaction, key, code));
    return;
  }
  await session.write((transaction) => removePhotoUploads(transaction, [key]));
}

export async function uploadQueuedPhotos(session: Session, photoFiles: PhotoFiles): Promise<void> {
  for (const key of await session.write(listUploadablePhotoKeys)) {
    await uploadPhoto(session, photoFiles, key);
  }
}

export async function downloadPhotoFile(
  session: Session,
  photoFiles: PhotoFiles,
  key: string,
): Promise<PhotoAvailability> {
  try {
    const bytes = await session.request((api, authorization) =>
      api.downloadPhoto(authorization, key),
    );
    // Inside the transaction, the file cannot appear after the local data has been erased.
    await session.write(() => photoFiles.write(key, bytes));
    return 'available';
  } catch (error) {
    if (hasStatus(error, 404)) return 'waitingForUpload';
    if (error instanceof ApiError || error instanceof SessionClosedError) return 'unavailable';
    throw error;
  }
}
