import type { BackupServices, ExportFile, PickedFile } from '@Services/Backup/backupServices';
import { createByteSource } from '@Services/Backup/zipReader';
import { getDocumentAsync } from 'expo-document-picker';

/** A browser has no synchronous file handles, so the preview holds the whole file in memory. */
async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { ...createByteSource(bytes), name: file.name, release: () => undefined };
}

/** A download stands in for the share sheet. */
function createExport(fileName: string): ExportFile {
  const chunks: BlobPart[] = [];
  return {
    append: (bytes) => chunks.push(bytes.slice()),
    close: () => undefined,
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}

export function createBrowserBackupServices(): BackupServices {
  return { backupFiles: { pickFile, createExport, removeExports: () => undefined } };
}
