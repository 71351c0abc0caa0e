import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createNativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_RESULT = {
  canceled: false as const,
  assets: [{ uri: 'file:///a.heic', width: 0, height: 0 }],
};

/** Stubs a source image whose successive encodings have `byteCounts` bytes. */
function createPicker(width: number, height: number, byteCounts = [1000]) {
  const resize = jest.fn();
  const saveAsync = jest.fn(() => Promise.resolve({ uri: 'file:///a.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize, renderAsync: () => Promise.resolve(image), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);
  const remove = jest.fn();
  const read = async () => new Uint8Array(byteCounts.shift() ?? 0);
  return { picker: createNativePhotoPicker({ read, remove }), resize, saveAsync, remove };
}

beforeEach(() => jest.clearAllMocks());

it('limits the longest edge of a portrait photo to 1600 pixels', async () => {
  const { picker, resize } = createPicker(3000, 4000);

  await picker.pick('library');

  expect(resize.mock.calls).toEqual([[{ height: 1600 }]]);
});

it('re-encodes a small photo without upscaling it', async () => {
  const { picker, resize, saveAsync } = createPicker(800, 600);

  await picker.pick('library');

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('lowers the quality until the photo fits 500 KB', async () => {
  const { picker } = createPicker(4000, 3000, [900_000, 500_001, 500_000, 100]);

  expect(await picker.pick('library')).toMatchObject({ photo: { bytes: { length: 500_000 } } });
});

it("deletes the oversized encodings and the picker's copy, and keeps the result", async () => {
  const { picker, saveAsync, remove } = createPicker(4000, 3000, [900_000, 100]);
  saveAsync.mockResolvedValueOnce({ uri: 'file:///oversized.jpg' });

  await picker.pick('library');

  expect(remove.mock.calls).toEqual([['file:///oversized.jpg'], ['file:///a.heic']]);
});

it("deletes the picker's copy when encoding fails", async () => {
  const { picker, saveAsync, remove } = createPicker(800, 600);
  saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(picker.pick('library')).rejects.toThrow('ENOSPC');

  expect(remove.mock.calls).toEqual([['file:///a.heic']]);
});

it('asks for no permission to open the library', async () => {
  await createPicker(800, 600).picker.pick('library');

  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a denied camera permission', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as never);

  expect(await createPicker(800, 600).picker.pick('camera')).toEqual({ status: 'denied' });
});

it('compresses the pending result of a destroyed activity', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(PICKED_RESULT);

  expect(await createPicker(800, 600).picker.getPendingPhoto()).toMatchObject({
    uri: 'file:///a.jpg',
  });
});
