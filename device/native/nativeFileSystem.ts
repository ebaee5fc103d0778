import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../FileSystem';
import {StorageFullError} from '../StorageFullError';

const FILE_SCHEME = 'file://';
/** A file system refuses writes before its reported free space reaches 0. */
const RESERVED_BYTES = 10_000_000;

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

function getUri(path: string): string {
  return FILE_SCHEME + encodeURI(getAbsolutePath(path));
}

function convertUriToPath(uri: string): string {
  return decodeURI(uri.replace(FILE_SCHEME, ''));
}

async function getFreeBytes(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

async function writeBase64(path: string, content: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
    await writeFile(absolutePath, content, 'base64');
  } catch (error) {
    // The library reports a full disk as ENOENT on iOS, so measure instead.
    const isFull = (await getFreeBytes()) < content.length + RESERVED_BYTES;
    await removeIfPresent(absolutePath);
    throw isFull ? new StorageFullError(`No space to write ${path}`) : error;
  }
}

export const nativeFileSystem: FileSystem = {
  getAbsolutePath,
  getUri,
  getFreeBytes,
  writeBase64,
  exists: path => exists(getAbsolutePath(path)),
  readUriAsBase64: uri => readFile(convertUriToPath(uri), 'base64'),
  removeUri: uri => removeIfPresent(convertUriToPath(uri)),
  remove: path => removeIfPresent(getAbsolutePath(path)),

  async listDirectory(path) {
    const directory = getAbsolutePath(path);
    const entries = (await exists(directory)) ? await readDir(directory) : [];
    return entries.map(entry => ({
      path: `${path}/${entry.name}`,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.size,
      modifiedAt: entry.mtime?.getTime() ?? 0,
    }));
  },

  async createUploadPart(path) {
    return {uri: getUri(path), name: 'photo.jpg', type: 'image/jpeg'};
  },
};
