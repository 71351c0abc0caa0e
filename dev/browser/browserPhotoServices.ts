import { createNativePhotoPicker } from '@Services/Photos/nativePhotoPicker';
import type { PhotoServices } from '@Services/Photos/photoServices';

import { createBrowserPhotoFiles } from './browserPhotoFiles';
import { getPreviewOption } from './previewOptions';

async function fetchBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function createBrowserPhotoServices(): PhotoServices {
  const picker = createNativePhotoPicker({
    read: fetchBytes,
    remove: (uri) => URL.revokeObjectURL(uri),
  });
  const isCameraDenied = getPreviewOption('camera') === 'denied';
  return {
    photoFiles: createBrowserPhotoFiles(`photos-${getPreviewOption('seed') ?? 'default'}`),
    photoPicker: {
      ...picker,
      pick: async (source) =>
        source === 'camera' && isCameraDenied ? { status: 'denied' } : picker.pick(source),
    },
  };
}
