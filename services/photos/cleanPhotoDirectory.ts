import type {PhotoVariant} from '../../models/photo';
import type {UserContext} from '../contexts';
import {listDrafts} from '../database/repositories/draftRepository';
import {findUploadFlags} from '../database/repositories/photoRepository';
import {selectExcessFiles} from '../selectExcessFiles';
import {getPhotoDirectory, parsePhotoId} from './photoPaths';

interface CleanupOptions {
  variant: PhotoVariant;
  maxCacheBytes: number;
  /** Photos that are in use although no row or draft refers to them. */
  retainedIds: ReadonlySet<string>;
}

/** Removes orphan files, and evicts uploaded photos beyond `maxCacheBytes`. */
export async function cleanPhotoDirectory(
  {database, device: {fileSystem}, user}: UserContext,
  {variant, maxCacheBytes, retainedIds}: CleanupOptions,
): Promise<void> {
  const entries = await fileSystem.listDirectory(
    getPhotoDirectory(user.id, variant),
  );
  const files = entries.map(entry => ({
    ...entry,
    id: parsePhotoId(entry.path),
  }));
  // Drafts are read before rows, so a draft saved in between is in one of them.
  const draftPhotoIds = new Set(
    (await listDrafts(database)).flatMap(({draft}) =>
      draft.addedPhotos.map(photo => photo.id),
    ),
  );
  const uploadFlags = await findUploadFlags(
    database,
    files.map(file => file.id),
  );

  const orphanFiles = files.filter(
    ({id}) =>
      !uploadFlags.has(id) && !draftPhotoIds.has(id) && !retainedIds.has(id),
  );
  const uploadedFiles = files.filter(({id}) => uploadFlags.get(id));
  const excessFiles = selectExcessFiles(uploadedFiles, maxCacheBytes);
  for (const {path} of [...orphanFiles, ...excessFiles]) {
    await fileSystem.remove(path);
  }
}
