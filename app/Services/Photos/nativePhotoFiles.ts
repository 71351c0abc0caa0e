import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './photoServices';

const EXTENSION = '.jpg';

/** Resolved on each use, because the iOS container path changes with an app update. */
function getPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getPhotoFile(key: string): File {
  return new File(getPhotoDirectory(), `${key}${EXTENSION}`);
}

export const nativePhotoFiles: PhotoFiles = {
  async getUri(key) {
    const file = getPhotoFile(key);
    return file.exists ? file.uri : null;
  },
  async read(key) {
    const file = getPhotoFile(key);
    return file.exists ? file.bytes() : null;
  },
  async write(key, bytes) {
    const temporaryFile = new File(Paths.cache, `${key}.partial`);
    temporaryFile.write(bytes);
    await temporaryFile.move(getPhotoFile(key), { overwrite: true });
  },
  async remove(key) {
    const file = getPhotoFile(key);
    if (file.exists) file.delete();
  },
  async listKeys() {
    return getPhotoDirectory()
      .list()
      .filter(({ name }) => name.endsWith(EXTENSION))
      .map(({ name }) => name.slice(0, -EXTENSION.length));
  },
};
