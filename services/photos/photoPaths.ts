import type {PhotoVariant} from '../../models/photo';

const EXTENSION = '.jpg';

export function getPhotoDirectory(
  userId: string,
  variant: PhotoVariant,
): string {
  return `photos/${userId}/${variant}`;
}

/** Relative to the documents directory. It is derived from the ids, never stored. */
export function getPhotoPath(
  userId: string,
  photoId: string,
  variant: PhotoVariant,
): string {
  return `${getPhotoDirectory(userId, variant)}/${photoId}${EXTENSION}`;
}

export function parsePhotoId(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1, -EXTENSION.length);
}
