import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeBackupServices } from './nativeBackupServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { backupFiles } = createNativeBackupServices();

async function pickCachedFile() {
  const copy = new File(Paths.cache, 'picked-copy');
  copy.write(Uint8Array.of(0, 1, 2, 3, 4));
  const assets = [{ uri: copy.uri, name: 'backup.zip', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return { copy, pickedFile: await backupFiles.pickFile() };
}

it('returns null when the picker is canceled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await backupFiles.pickFile()).toBeNull();
});

it('reads a picked file at any offset', async () => {
  const { pickedFile } = await pickCachedFile();
  expect(pickedFile).toMatchObject({ name: 'backup.zip', size: 5 });
  expect(pickedFile?.read(3, 10)).toEqual(Uint8Array.of(3, 4));
  expect(pickedFile?.read(1, 1)).toEqual(Uint8Array.of(1));
});

it("deletes the picker's copy on release", async () => {
  const { copy, pickedFile } = await pickCachedFile();
  pickedFile?.release();
  expect(copy.exists).toBe(false);
});

it('shares the appended bytes with the type of the format', async () => {
  const exportFile = backupFiles.createExport('history.csv', 'csv');
  exportFile.append(Uint8Array.of(1, 2));
  exportFile.append(Uint8Array.of(3));
  exportFile.close();
  await exportFile.share();

  const file = new File(Paths.cache, 'exports', 'history.csv');
  expect(await file.bytes()).toEqual(Uint8Array.of(1, 2, 3));
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('removes exports, also when there are none', () => {
  backupFiles.createExport('backup.zip', 'zip').close();
  backupFiles.removeExports();
  backupFiles.removeExports();
  expect(new File(Paths.cache, 'exports', 'backup.zip').exists).toBe(false);
});
