export type ExportFormat = 'zip' | 'csv';

/** Random access to a file, so that a large archive is never in memory as a whole. */
export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Uint8Array;
}

export interface PickedFile extends ByteSource {
  name: string;
  /** Closes the file and deletes its temporary copy. */
  release(): void;
}

export interface ExportFile {
  append(bytes: Uint8Array): void;
  close(): void;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was saved. */
  share(): Promise<void>;
}

export interface BackupFiles {
  /** Null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  createExport(fileName: string, format: ExportFormat): ExportFile;
  /** Deletes every file that `createExport` created. */
  removeExports(): void;
}

export interface BackupServices {
  backupFiles: BackupFiles;
}
