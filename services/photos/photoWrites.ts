import type {OutboxChange} from '../../models/outbox';
import type {CapturedPhoto, PhotoLinks} from '../../models/photo';
import {formatIsoTime} from '../../utils/time';
import type {UserContext} from '../contexts';
import {buildDiscardStatements} from '../database/repositories/outboxStatements';
import {
  buildPhotoLinksUpdate,
  buildPhotoRow,
} from '../database/repositories/photoRepository';
import {buildUpsert} from '../database/sqlBuilders';
import {type LocalWrite, resolveAuthorship} from '../localWrite';
import type {PhotoUploadFields} from './uploadPhoto';

function describePhoto(
  {translator}: UserContext,
  photo: CapturedPhoto,
): Pick<OutboxChange, 'entity' | 'entityId' | 'title'> {
  const title = photo.stampText || translator.t('photos.fromGallery');
  return {entity: 'photo', entityId: photo.id, title};
}

function listParentIds({registrationId, projectId}: PhotoLinks): string[] {
  return [registrationId, projectId].filter(id => id !== null);
}

export function buildPhotoCreate(
  context: UserContext,
  photo: CapturedPhoto,
  links: PhotoLinks,
): LocalWrite {
  const authorship = resolveAuthorship(context, null);
  const row = buildPhotoRow({
    ...photo,
    ...links,
    ...authorship,
    remoteKey: null,
  });
  const payload: PhotoUploadFields = {
    id: photo.id,
    registrationId: links.registrationId ?? undefined,
    projectId: links.projectId ?? undefined,
    stampText: photo.stampText,
    takenAt: formatIsoTime(photo.takenAt),
    lat: photo.lat ?? undefined,
    lon: photo.lon ?? undefined,
  };
  const parentIds = listParentIds(links);
  return {
    statements: [buildUpsert('photos', row)],
    changes: [
      {...describePhoto(context, photo), op: 'create', payload, parentIds},
    ],
  };
}

export function buildPhotoMove(
  context: UserContext,
  photo: CapturedPhoto,
  links: PhotoLinks,
): LocalWrite {
  const parentIds = listParentIds(links);
  return {
    statements: [buildPhotoLinksUpdate(photo.id, links)],
    changes: [
      {
        ...describePhoto(context, photo),
        op: 'update',
        payload: links,
        parentIds,
      },
    ],
  };
}

/**
 * Drops a queued upload. The delete is sent all the same, because the upload
 * can have arrived although its response was lost.
 */
export function buildPhotoDelete(
  context: UserContext,
  photo: CapturedPhoto,
  {isUncounted}: Pick<OutboxChange, 'isUncounted'> = {},
): LocalWrite {
  return {
    statements: [
      ...buildDiscardStatements(photo.id),
      {sql: 'DELETE FROM photos WHERE id = ?', params: [photo.id]},
    ],
    changes: [
      {
        ...describePhoto(context, photo),
        op: 'delete',
        payload: {},
        isUncounted,
      },
    ],
  };
}
