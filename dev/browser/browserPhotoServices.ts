import type { PhotoServices } from '@Services/Photos/photoServices';

import { createBrowserPhotoFiles } from './browserPhotoFiles';
import { getPreviewOption } from './previewOptions';

export function createBrowserPhotoServices(): PhotoServices {
  return { photoFiles: createBrowserPhotoFiles(`photos-${getPreviewOption('seed') ?? 'default'}`) };
}
