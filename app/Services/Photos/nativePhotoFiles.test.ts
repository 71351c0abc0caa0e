import { File, Paths } from 'expo-file-system';

import { nativePhotoFiles } from './nativePhotoFiles';

const KEY = 'first';
const BYTES = Uint8Array.of(1, 2, 3);

afterEach(async () => {
  jest.restoreAllMocks();
  for (const key of await nativePhotoFiles.listKeys()) await nativePhotoFiles.remove(key);
});

it('stores a photo in the directory that the Android backup rules name', async () => {
  await nativePhotoFiles.write(KEY, BYTES);

  const expectedUri = new File(Paths.document, 'photos', 'first.jpg').uri;
  expect(await nativePhotoFiles.getUri(KEY)).toBe(expectedUri);
  expect(await nativePhotoFiles.read(KEY)).toEqual(BYTES);
});

it('returns null for a missing photo', async () => {
  expect(await nativePhotoFiles.getUri(KEY)).toBeNull();
  expect(await nativePhotoFiles.read(KEY)).toBeNull();
});

it('replaces an existing photo and leaves no temporary file', async () => {
  await nativePhotoFiles.write(KEY, BYTES);
  await nativePhotoFiles.write(KEY, Uint8Array.of(9));

  expect(await nativePhotoFiles.read(KEY)).toEqual(Uint8Array.of(9));
  expect(Paths.cache.list()).toEqual([]);
});

it('keeps the existing photo when a write fails partway', async () => {
  await nativePhotoFiles.write(KEY, BYTES);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write(Uint8Array.of(9));
    throw new Error('ENOSPC');
  });

  await expect(nativePhotoFiles.write(KEY, Uint8Array.of(9, 9))).rejects.toThrow('ENOSPC');

  expect(await nativePhotoFiles.read(KEY)).toEqual(BYTES);
});

it('removes a photo, also when it is already missing', async () => {
  await nativePhotoFiles.write(KEY, BYTES);

  await nativePhotoFiles.remove(KEY);
  await nativePhotoFiles.remove(KEY);

  expect(await nativePhotoFiles.listKeys()).toEqual([]);
});

it('lists the keys of JPEG files only', async () => {
  await nativePhotoFiles.write(KEY, BYTES);
  new File(Paths.document, 'photos', '.nomedia').create();

  expect(await nativePhotoFiles.listKeys()).toEqual([KEY]);
});
