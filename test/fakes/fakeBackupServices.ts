import type { BackupFiles, ExportFile, PickedFile } from '@Services/Backup/backupServices';
import { createByteSource } from '@Services/Backup/zipReader';

class InMemoryBackupFiles implements BackupFiles {
  /** What the picker returns; null is a canceled picker. */
  selection: { name: string; bytes: Uint8Array } | null = null;
  /** While set, every write to an export fails with it. */
  writeError: Error | null = null;
  /** Picked files that have not been released. */
  openFileCount = 0;
  readonly sharedFiles: { name: string; bytes: Uint8Array }[] = [];
  readonly chunksByFileName = new Map<string, Uint8Array[]>();

  async pickFile(): Promise<PickedFile | null> {
    if (!this.selection) return null;
    this.openFileCount += 1;
    const release = () => {
      this.openFileCount -= 1;
    };
    return { ...createByteSource(this.selection.bytes), name: this.selection.name, release };
  }

  createExport(name: string): ExportFile {
    const chunks: Uint8Array[] = [];
    this.chunksByFileName.set(name, chunks);
    return {
      append: (bytes) => {
        if (this.writeError) throw this.writeError;
        chunks.push(bytes.slice());
      },
      close: () => undefined,
      share: async () => {
        this.sharedFiles.push({ name, bytes: new Uint8Array(Buffer.concat(chunks)) });
      },
    };
  }

  removeExports(): void {
    this.chunksByFileName.clear();
  }
}

export function createFakeBackupServices() {
  return { backupFiles: new InMemoryBackupFiles() };
}
