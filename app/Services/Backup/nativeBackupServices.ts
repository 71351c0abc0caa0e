import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupServices, ExportFile, ExportFormat, PickedFile } from './backupServices';

const SHARING_OPTIONS: Record<ExportFormat, SharingOptions> = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function copyToCache(uri: string): Promise<File> {
  const copy = new File(Paths.cache, `import-${randomUUID()}`);
  try {
    await new File(uri).copy(copy);
  } catch (error) {
    if (copy.exists) copy.delete();
    throw error;
  }
  return copy;
}

async function pickFile(): Promise<PickedFile | null> {
  // A cache copy is seekable, which a provider's stream need not be. Android's picker would make it
  // on the main thread, and freeze the app for as long as a large backup takes to download.
  const isCopiedByPicker = Platform.OS !== 'android';
  // No MIME filter: providers label a ZIP with several different types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: isCopiedByPicker });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = isCopiedByPicker ? new File(asset.uri) : await copyToCache(asset.uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    name: asset.name,
    size: file.size,
    read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    release() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

function createExport(fileName: string, format: ExportFormat): ExportFile {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: (bytes) => handle.writeBytes(bytes),
    close: () => handle.close(),
    share: () => shareAsync(file.uri, SHARING_OPTIONS[format]),
  };
}

function removeExports(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export function createNativeBackupServices(): BackupServices {
  return { backupFiles: { pickFile, createExport, removeExports } };
}
