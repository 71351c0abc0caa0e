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

export type PhotoSource = 'camera' | 'library';

/** A JPEG within the size limits, without metadata, that is not stored yet. */
export interface CapturedPhoto {
  /** A temporary file, for the preview. */
  uri: string;
  bytes: Uint8Array;
}

export type PhotoPickResult =
  { status: 'picked'; photo: CapturedPhoto } | { status: 'canceled' | 'denied' };

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<PhotoPickResult>;
  /** The photo picked while Android had destroyed the activity, if any. */
  getPendingPhoto(): Promise<CapturedPhoto | null>;
}

export interface PhotoServices {
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
}
