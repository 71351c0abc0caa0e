import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeBackupServices } from './nativeBackupServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { backupFiles } = createNativeBackupServices();

const original = new File(Paths.document, 'backup.zip');

function pickOriginal() {
  original.write(Uint8Array.of(0, 1, 2, 3, 4));
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    const copy = new File(Paths.cache, 'picker-copy');
    if (options?.copyToCacheDirectory) await original.copy(copy);
    const { uri } = options?.copyToCacheDirectory ? copy : original;
    return { canceled: false, assets: [{ uri, name: original.name, lastModified: 0 }] };
  });
  return backupFiles.pickFile();
}

it('returns null when the picker is canceled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await backupFiles.pickFile()).toBeNull();
});

it('reads a picked file at any offset', async () => {
  const pickedFile = await pickOriginal();
  expect(pickedFile).toMatchObject({ name: 'backup.zip', size: 5 });
  expect(pickedFile?.read(3, 10)).toEqual(Uint8Array.of(3, 4));
  expect(pickedFile?.read(1, 1)).toEqual(Uint8Array.of(1));
  pickedFile?.release();
});

it("deletes the temporary copy on release, and never the user's file", async () => {
  const pickedFile = await pickOriginal();
  expect(Paths.cache.list()).toHaveLength(1);
  pickedFile?.release();
  expect(Paths.cache.list()).toEqual([]);
  expect(original.exists).toBe(true);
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
