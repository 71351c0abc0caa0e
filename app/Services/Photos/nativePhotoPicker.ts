import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { compressPhoto, type ReadBytes } from './nativePhotoCompression';
import type { PhotoPicker } from './photoServices';

export function createNativePhotoPicker(readBytes: ReadBytes): PhotoPicker {
  async function compressResult({ assets }: ImagePickerResult) {
    const asset = assets?.[0];
    return asset ? compressPhoto(asset.uri, readBytes) : null;
  }

  return {
    async pick(source) {
      // The system's library picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const photo = await compressResult(await launchPicker({ mediaTypes: ['images'] }));
      return photo ? { status: 'picked', photo } : { status: 'cancelled' };
    },
    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      return result && 'canceled' in result ? compressResult(result) : null;
    },
  };
}
