import {decodeBase64, FakeFileSystem} from '../../standIns/FakeFileSystem';

/** Its URIs are blob URLs, because a browser cannot display `file://` images. */
export class BlobFileSystem extends FakeFileSystem {
  private readonly urisByPath = new Map<string, string>();

  getUri(path: string): string {
    const content = this.getBase64(path);
    if (content === undefined) {
      return 'data:,';
    }
    const uri = this.urisByPath.get(path) ?? this.createTemporaryUri(content);
    this.urisByPath.set(path, uri);
    return uri;
  }

  writeBase64(path: string, content: string): Promise<void> {
    this.urisByPath.delete(path);
    return super.writeBase64(path, content);
  }

  protected createTemporaryUri(base64: string): string {
    return URL.createObjectURL(new Blob([decodeBase64(base64)]));
  }

  protected findPathOfUri(uri: string): string | undefined {
    return [...this.urisByPath].find(([, pathUri]) => pathUri === uri)?.[0];
  }
}
