import type { CapturedPhoto, PhotoPickResult, PhotoSource } from '@Services/Photos/photoServices';

import { InMemoryPhotoFiles } from './InMemoryPhotoFiles';

/** What the fake picker returns by default. The bytes are a JPEG's start and end markers. */
export const CAPTURED_PHOTO: CapturedPhoto = {
  uri: 'memory://cache/captured.jpg',
  bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9),
};

export function createFakePhotoServices() {
  return {
    photoFiles: new InMemoryPhotoFiles(),
    photoPicker: {
      pick: jest.fn((_source: PhotoSource) =>
        Promise.resolve<PhotoPickResult>({ status: 'picked', photo: CAPTURED_PHOTO }),
      ),
      getPendingPhoto: jest.fn(() => Promise.resolve<CapturedPhoto | null>(null)),
    },
  };
}
