import type {Clock} from '../../device/Clock';
import type {DirectoryEntry, FileSystem} from '../../device/FileSystem';
import type {FakeDisk} from './FakeDisk';

interface StoredFile {
  base64: string;
  sizeBytes: number;
  modifiedAt: number;
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

export class FakeFileSystem implements FileSystem {
  /** Base64 content by URI, from the camera and the image picker. */
  readonly temporaryFiles = new Map<string, string>();
  private readonly files: Map<string, StoredFile>;
  private containerIndex = 1;

  constructor(
    private readonly disk: FakeDisk,
    private readonly clock: Clock,
  ) {
    this.files = disk.createStore('files');
  }

  getAbsolutePath(path: string): string {
    return `/containers/${this.containerIndex}/Documents/${path}`;
  }

  getUri(path: string): string {
    return `file://${this.getAbsolutePath(path)}`;
  }

  async exists(path: string): Promise<boolean> {
    return this.files.has(path) || this.listFilePaths(path).length > 0;
  }

  async writeBase64(path: string, content: string): Promise<void> {
    const sizeBytes = atob(content).length;
    this.disk.assertFreeSpace(sizeBytes);
    const modifiedAt = this.clock.now();
    this.files.set(path, {base64: content, sizeBytes, modifiedAt});
  }

  async readUriAsBase64(uri: string): Promise<string> {
    const path = this.findPathOfUri(uri);
    const content = path ? this.getBase64(path) : this.temporaryFiles.get(uri);
    if (content === undefined) {
      throw new Error(`ENOENT: no file at uri ${uri}`);
    }
    return content;
  }

  async removeUri(uri: string): Promise<void> {
    this.temporaryFiles.delete(uri);
  }

  async remove(path: string): Promise<void> {
    [path, ...this.listFilePaths(path)].forEach(filePath =>
      this.files.delete(filePath),
    );
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    const depth = path.split('/').filter(Boolean).length + 1;
    const entries = new Map<string, DirectoryEntry>();
    for (const filePath of this.listFilePaths(path)) {
      const {sizeBytes, modifiedAt} = this.files.get(filePath)!;
      const entryPath = filePath.split('/').slice(0, depth).join('/');
      const isDirectory = entryPath !== filePath;
      entries.set(entryPath, {
        path: entryPath,
        isDirectory,
        sizeBytes: isDirectory ? 0 : sizeBytes,
        modifiedAt,
      });
    }
    return [...entries.values()];
  }

  async getFreeBytes(): Promise<number> {
    return this.disk.freeBytes;
  }

  async createUploadPart(path: string): Promise<File> {
    const content = await this.readUriAsBase64(this.getUri(path));
    return new File([decodeBase64(content)], 'photo.jpg', {type: 'image/jpeg'});
  }

  getBase64(path: string): string | undefined {
    return this.files.get(path)?.base64;
  }

  /** The paths of all files below `directory`, at any depth. */
  listFilePaths(directory = ''): string[] {
    const prefix = directory && `${directory}/`;
    return [...this.files.keys()].filter(path => path.startsWith(prefix));
  }

  /** Returns the new file's URI. */
  addTemporaryFile(base64: string): string {
    const uri = this.createTemporaryUri(base64);
    this.temporaryFiles.set(uri, base64);
    return uri;
  }

  /** Invalidates every absolute path and URI, as an app update does on iOS. */
  moveDocumentsDirectory(): void {
    this.containerIndex += 1;
  }

  protected createTemporaryUri(_base64: string): string {
    return `file:///tmp/${crypto.randomUUID()}.jpg`;
  }

  protected findPathOfUri(uri: string): string | undefined {
    const rootUri = `file://${this.getAbsolutePath('')}`;
    return uri.startsWith(rootUri) ? uri.slice(rootUri.length) : undefined;
  }
}
