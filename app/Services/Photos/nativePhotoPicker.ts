import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { compressPhoto, type TemporaryFiles } from './nativePhotoCompression';
import type { PhotoPicker } from './photoServices';

export function createNativePhotoPicker(files: TemporaryFiles): PhotoPicker {
  async function compressResult({ assets }: ImagePickerResult) {
    const asset = assets?.[0];
    if (!asset) return null;
    try {
      return await compressPhoto(asset.uri, files);
    } finally {
      // `asset.uri` is the picker's full-size copy, which still has its location data.
      files.remove(asset.uri);
    }
  }

  return {
    async pick(source) {
      // The system's library picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const photo = await compressResult(await launchPicker({ mediaTypes: ['images'] }));
      return photo ? { status: 'picked', photo } : { status: 'canceled' };
    },
    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      return result && 'canceled' in result ? compressResult(result) : null;
    },
  };
}
