import type {Database, SqlStatement} from '../../../device/Database';
import type {Photo, PhotoLinks, PhotoRecord} from '../../../models/photo';
import {splitIntoChunks} from '../../../utils/collections';
import {
  buildPlaceholders,
  buildUpdate,
  MAX_VARIABLE_COUNT,
  type SqlRow,
} from '../sqlBuilders';
import {
  buildKeysetCondition,
  joinConditions,
  type PageOptions,
} from '../sqlConditions';
import {buildSyncStateSql} from '../syncSql';

const SELECT_PHOTOS_SQL = `SELECT id, registration_id AS registrationId,
  project_id AS projectId, remote_key AS remoteKey, width, height,
  stamp_text AS stampText, taken_at AS takenAt, lat, lon,
  created_by AS createdBy, created_by_name AS createdByName,
  ${buildSyncStateSql('photos.id')} AS syncState
FROM photos`;

const HAS_NO_PROJECT_SQL =
  'NOT EXISTS (SELECT 1 FROM projects WHERE projects.id = photos.project_id)';

export async function findPhoto(
  database: Database,
  id: string,
): Promise<Photo | null> {
  const [photo] = await database.query<Photo>(
    `${SELECT_PHOTOS_SQL} WHERE id = ?`,
    [id],
  );
  return photo ?? null;
}

/** Oldest first. */
export function listRegistrationPhotos(
  database: Database,
  registrationId: string,
): Promise<Photo[]> {
  return database.query<Photo>(
    `${SELECT_PHOTOS_SQL} WHERE registration_id = ? ORDER BY taken_at, id`,
    [registrationId],
  );
}

/**
 * Lists a project's photos that have no registration, newest first. A null
 * `projectId` gives those without a project, or whose project is deleted.
 */
export function listProjectPhotos(
  database: Database,
  projectId: string | null,
  {limit, after}: PageOptions,
): Promise<Photo[]> {
  const {sql, params} = joinConditions([
    projectId
      ? {sql: 'project_id = ?', params: [projectId]}
      : {sql: HAS_NO_PROJECT_SQL, params: []},
    after && buildKeysetCondition('taken_at', after),
  ]);
  return database.query<Photo>(
    `${SELECT_PHOTOS_SQL} WHERE registration_id IS NULL AND ${sql}
    ORDER BY taken_at DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
}

/** Maps each of `ids` that has a row to whether the server holds its image. */
export async function findUploadFlags(
  database: Database,
  ids: string[],
): Promise<Map<string, boolean>> {
  const flags = new Map<string, boolean>();
  for (const chunk of splitIntoChunks(ids, MAX_VARIABLE_COUNT)) {
    const rows = await database.query<Pick<Photo, 'id' | 'remoteKey'>>(
      `SELECT id, remote_key AS remoteKey FROM photos
      WHERE id IN (${buildPlaceholders(chunk.length)})`,
      chunk,
    );
    rows.forEach(({id, remoteKey}) => flags.set(id, remoteKey !== null));
  }
  return flags;
}

export function buildPhotoRow(photo: PhotoRecord): SqlRow & {id: string} {
  return {
    id: photo.id,
    registration_id: photo.registrationId,
    project_id: photo.projectId,
    remote_key: photo.remoteKey,
    width: photo.width,
    height: photo.height,
    stamp_text: photo.stampText,
    taken_at: photo.takenAt,
    lat: photo.lat,
    lon: photo.lon,
    created_by: photo.createdBy,
    created_by_name: photo.createdByName,
  };
}

export function buildPhotoLinksUpdate(
  id: string,
  {registrationId, projectId}: PhotoLinks,
): SqlStatement {
  return buildUpdate(
    'photos',
    {id},
    {registration_id: registrationId, project_id: projectId},
  );
}

export function buildRemoteKeyUpdate(
  id: string,
  remoteKey: string,
): SqlStatement {
  return buildUpdate('photos', {id}, {remote_key: remoteKey});
}
