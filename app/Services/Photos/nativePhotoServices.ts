import { nativePhotoFiles } from './nativePhotoFiles';
import type { PhotoServices } from './photoServices';

export function createNativePhotoServices(): PhotoServices {
  return { photoFiles: nativePhotoFiles };
}
