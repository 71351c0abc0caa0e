import { File } from 'expo-file-system';

import type { TemporaryFiles } from './nativePhotoCompression';
import { nativePhotoFiles } from './nativePhotoFiles';
import { createNativePhotoPicker } from './nativePhotoPicker';
import type { PhotoServices } from './photoServices';

const temporaryFiles: TemporaryFiles = {
  read: (uri) => new File(uri).bytes(),
  remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};

export function createNativePhotoServices(): PhotoServices {
  return {
    photoFiles: nativePhotoFiles,
    photoPicker: createNativePhotoPicker(temporaryFiles),
  };
}
