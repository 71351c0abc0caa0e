import { File } from 'expo-file-system';

import { nativePhotoFiles } from './nativePhotoFiles';
import { createNativePhotoPicker } from './nativePhotoPicker';
import type { PhotoServices } from './photoServices';

export function createNativePhotoServices(): PhotoServices {
  return {
    photoFiles: nativePhotoFiles,
    photoPicker: createNativePhotoPicker((uri) => new File(uri).bytes()),
  };
}
