export interface DirectoryEntry {
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

/**
 * Every `path` is relative to the documents directory, whose absolute path
 * changes on iOS when the app is updated.
 */
export interface FileSystem {
  getAbsolutePath(path: string): string;
  /** A URI that `Image` can display. It must not be stored. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Creates missing parent directories. */
  writeBase64(path: string, content: string): Promise<void>;
  /** Reads a URI from `getUri`, the camera or the image picker. */
  readUriAsBase64(uri: string): Promise<string>;
  /** Deletes a temporary file from the camera or the image picker. */
  removeUri(uri: string): Promise<void>;
  /** Deletes a file or a directory tree; a missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Resolves to an empty list for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  getFreeBytes(): Promise<number>;
  /** The value to append to `FormData` to upload the JPEG file at `path`. */
  createUploadPart(path: string): Promise<unknown>;
}
