import type {Authorship} from './authorship';
import {LIMITS} from './limits';
import type {SyncState} from './outbox';
import type {PhotoQuality} from './settings';

export interface ImageSize {
  width: number;
  height: number;
}

/** A photo whose files are written. It may not have a row yet. */
export interface CapturedPhoto extends ImageSize {
  id: string;
  /** Empty for a photo from the gallery. */
  stampText: string;
  takenAt: number;
  lat: number | null;
  lon: number | null;
}

/** A photo without a registration is in the photo list of `projectId`. */
export interface PhotoLinks {
  registrationId: string | null;
  projectId: string | null;
}

export interface PhotoRecord
  extends CapturedPhoto, PhotoLinks, Omit<Authorship, 'createdAt'> {
  /** Null until the server has acknowledged the upload. */
  remoteKey: string | null;
}

export interface Photo extends PhotoRecord {
  syncState: SyncState;
}

export const PHOTO_VARIANTS = ['image', 'thumbnail'] as const;

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export interface JpegEncoding {
  maxEdgePx: number;
  /** From 0 to 100. */
  quality: number;
}

export const ENCODING_BY_QUALITY: Record<PhotoQuality, JpegEncoding> = {
  low: {maxEdgePx: 1280, quality: 72},
  standard: {maxEdgePx: 2048, quality: 82},
  high: {maxEdgePx: 3264, quality: 90},
};

export const THUMBNAIL_ENCODING: JpegEncoding = {maxEdgePx: 480, quality: 80};

/** Scales `size` down, never up, so that no edge exceeds `maxEdgePx`. */
export function fitImageSize(size: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function exceedsPhotoLimits(
  image: ImageSize & {sizeBytes: number},
): boolean {
  return (
    image.sizeBytes > LIMITS.photoMaxBytes ||
    image.width * image.height > LIMITS.photoMaxPixels
  );
}
