import {nativeFileSystem} from '../../../device/native/nativeFileSystem';
import {StorageFullError} from '../../../device/StorageFullError';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app files',
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const library = jest.requireMock('@dr.pogodin/react-native-fs');

function runFailingWrite(freeSpace: number) {
  library.writeFile.mockRejectedValue(new Error('ENOENT'));
  library.getFSInfo.mockResolvedValue({freeSpace});
  return nativeFileSystem.writeBase64('photos/a.jpg', 'AAAA');
}

beforeEach(() => jest.resetAllMocks());

test('creates the parent directory, excluded from backups', async () => {
  await nativeFileSystem.writeBase64('photos/a.jpg', 'AAAA');

  expect(library.mkdir).toHaveBeenCalledWith('/app files/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('writes base64 under the documents directory', async () => {
  await nativeFileSystem.writeBase64('photos/a.jpg', 'AAAA');

  expect(library.writeFile).toHaveBeenCalledWith(
    '/app files/photos/a.jpg',
    'AAAA',
    'base64',
  );
});

test('reports a failed write on a full disk as StorageFullError', async () => {
  await expect(runFailingWrite(4096)).rejects.toBeInstanceOf(StorageFullError);
});

test('keeps the original error when the disk has space', async () => {
  await expect(runFailingWrite(1e9)).rejects.toThrow('ENOENT');
});

test('deletes the partial file of a failed write', async () => {
  library.exists.mockResolvedValue(true);

  await Promise.allSettled([runFailingWrite(0)]);

  expect(library.unlink).toHaveBeenCalledWith('/app files/photos/a.jpg');
});

test('reads its own percent-encoded URI', async () => {
  await nativeFileSystem.readUriAsBase64(nativeFileSystem.getUri('a.jpg'));

  expect(library.readFile).toHaveBeenCalledWith('/app files/a.jpg', 'base64');
});

test('ignores the removal of a missing path', async () => {
  await nativeFileSystem.remove('photos');

  expect(library.unlink).not.toHaveBeenCalled();
});

test('lists a missing directory as empty', async () => {
  expect(await nativeFileSystem.listDirectory('tiles')).toEqual([]);
});

test('lists entries with relative paths', async () => {
  library.exists.mockResolvedValue(true);
  library.readDir.mockResolvedValue([
    {name: '12', size: 64, mtime: new Date(5000), isDirectory: () => true},
  ]);

  expect(await nativeFileSystem.listDirectory('tiles')).toEqual([
    {path: 'tiles/12', sizeBytes: 64, modifiedAt: 5000, isDirectory: true},
  ]);
});

test('uploads a file by URI', async () => {
  expect(await nativeFileSystem.createUploadPart('a.jpg')).toEqual({
    uri: 'file:///app%20files/a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
