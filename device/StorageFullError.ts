/** Thrown by `Database` and `FileSystem` writes when the disk has no space. */
export class StorageFullError extends Error {
  name = 'StorageFullError';
}
