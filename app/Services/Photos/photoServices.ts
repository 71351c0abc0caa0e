/** JPEG files, each named by its record's `photoRemoteKey`. */
export interface PhotoFiles {
  /** A URI that an image view can display, or null when this device lacks the file. */
  getUri(key: string): Promise<string | null>;
  /** Null when this device lacks the file. */
  read(key: string): Promise<Uint8Array | null>;
  /** Atomic: a failed write leaves no partial file. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export interface PhotoServices {
  photoFiles: PhotoFiles;
}
