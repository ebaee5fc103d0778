import {fromByteArray} from 'base64-js';
import {StorageFullError} from '../../device/StorageFullError';
import {PHOTO_VARIANTS, type PhotoVariant} from '../../models/photo';
import {ApiError} from '../api/ApiError';
import type {UserContext} from '../contexts';
import {cleanPhotoDirectory} from './cleanPhotoDirectory';
import {getPhotoPath} from './photoPaths';
import {PHOTO_TRANSFER_TIMEOUT_MS} from './uploadPhoto';

/** The bound on files that can be fetched again. Unsent photos do not count. */
const MAX_CACHE_BYTES: Record<PhotoVariant, number> = {
  image: 250_000_000,
  thumbnail: 50_000_000,
};
/** A clean-up runs each time this much base64 text has been written. */
const CLEANUP_INTERVAL_LENGTH = 20_000_000;

function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** The user's photo directory: own photos, and a cache of downloaded ones. */
export class PhotoFiles {
  /** Created by this process, so an open form can hold them without a row. */
  private readonly capturedIds = new Set<string>();
  private writtenLength = 0;

  constructor(
    private readonly context: UserContext,
    private readonly maxCacheBytes = MAX_CACHE_BYTES,
  ) {}

  /** Writes the files of a new photo from base64 JPEG data. */
  async writePhoto(
    photoId: string,
    contents: Record<PhotoVariant, string>,
  ): Promise<void> {
    this.capturedIds.add(photoId);
    try {
      for (const variant of PHOTO_VARIANTS) {
        await this.writeFile(this.getPath(photoId, variant), contents[variant]);
      }
    } catch (error) {
      await this.removePhotos([photoId]);
      throw error;
    }
  }

  /** Downloads a missing file first. The URI is valid in this process only. */
  async loadUri(photoId: string, variant: PhotoVariant): Promise<string> {
    const {fileSystem} = this.context.device;
    const path = this.getPath(photoId, variant);
    if (!(await fileSystem.exists(path))) {
      await this.writeFile(path, await this.downloadFile(photoId, variant));
    }
    return fileSystem.getUri(path);
  }

  /** Never rejects: a file that remains is an orphan for the next clean-up. */
  async removePhotos(photoIds: string[]): Promise<void> {
    const {fileSystem} = this.context.device;
    photoIds.forEach(photoId => this.capturedIds.delete(photoId));
    const paths = photoIds.flatMap(photoId =>
      PHOTO_VARIANTS.map(variant => this.getPath(photoId, variant)),
    );
    await Promise.allSettled(paths.map(path => fileSystem.remove(path)));
  }

  /** Never rejects: the next clean-up repeats whatever failed. */
  async cleanDirectories(): Promise<void> {
    this.writtenLength = 0;
    await Promise.allSettled(
      PHOTO_VARIANTS.map(variant =>
        this.cleanDirectory(variant, this.maxCacheBytes[variant]),
      ),
    );
  }

  private cleanDirectory(
    variant: PhotoVariant,
    maxCacheBytes: number,
  ): Promise<void> {
    const retainedIds = this.capturedIds;
    return cleanPhotoDirectory(this.context, {
      variant,
      maxCacheBytes,
      retainedIds,
    });
  }

  private getPath(photoId: string, variant: PhotoVariant): string {
    return getPhotoPath(this.context.user.id, photoId, variant);
  }

  /** On a full disk, evicts the images that can be fetched again. */
  private async writeFile(path: string, base64: string): Promise<void> {
    const {fileSystem} = this.context.device;
    try {
      await fileSystem.writeBase64(path, base64);
    } catch (error) {
      if (!(error instanceof StorageFullError)) {
        throw error;
      }
      await this.cleanDirectory('image', 0);
      await fileSystem.writeBase64(path, base64);
    }
    this.writtenLength += base64.length;
    if (this.writtenLength > CLEANUP_INTERVAL_LENGTH) {
      this.cleanDirectories();
    }
  }

  private async downloadFile(
    photoId: string,
    variant: PhotoVariant,
  ): Promise<string> {
    const body = await this.context.api.get<ArrayBuffer>(
      `/photos/${photoId}/${variant}`,
      {responseType: 'arraybuffer', timeout: PHOTO_TRANSFER_TIMEOUT_MS},
    );
    const bytes = new Uint8Array(body);
    // A captive portal's page must not be cached as the photo.
    if (!isJpeg(bytes)) {
      throw new ApiError('invalid_response');
    }
    return fromByteArray(bytes);
  }
}
