import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { BackupServices, ExportFile, ExportFormat, PickedFile } from './backupServices';

const SHARING_OPTIONS: Record<ExportFormat, SharingOptions> = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: Android providers label a ZIP with several types. The cache copy is seekable,
  // which a provider's stream need not be.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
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
