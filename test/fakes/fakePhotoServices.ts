import { InMemoryPhotoFiles } from './InMemoryPhotoFiles';

export function createFakePhotoServices() {
  return { photoFiles: new InMemoryPhotoFiles() };
}
