import type {Schemas, User} from '../../../services/api/types';
import {createNotFoundError, HttpError} from '../HttpError';
import type {ServerCore} from '../serverCore';
import type {RegistrationState} from './registrationRoutes';

type Photo = Schemas['Photo'];
type PhotoLinks = Schemas['PhotoPayloadRequest'];

const JPEG_START_MARKER = 0xffd8;
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

function readJpegSize(bytes: Uint8Array): Pick<Photo, 'width' | 'height'> {
  const view = new DataView(bytes.buffer);
  const isJpeg = bytes.length > 2 && view.getUint16(0) === JPEG_START_MARKER;
  let offset = 2;
  while (isJpeg && offset + 9 <= bytes.length) {
    if (JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) {
      return {
        height: view.getUint16(offset + 5),
        width: view.getUint16(offset + 7),
      };
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  throw new HttpError(400, 'invalid_image');
}

/** A photo that arrives after its registration's deletion is deleted too. */
function resolveLinks(
  {projects, registrations}: RegistrationState,
  user: User,
  {registrationId, projectId}: PhotoLinks,
): PhotoLinks & {deleted: boolean} {
  const target = registrations.resolveReference(user, registrationId);
  const registration = target && registrations.findOwnRecord(user, target.id);
  return {
    registrationId: registration?.id ?? null,
    projectId: projects.resolveReference(user, projectId)?.id ?? null,
    deleted: !!registrationId && (registration?.deleted ?? true),
  };
}

async function storePhoto(
  state: RegistrationState,
  user: User,
  form: FormData,
): Promise<Photo> {
  const getText = (name: string) => form.get(name) as string | null;
  const getNumber = (name: string) =>
    form.get(name) ? Number(form.get(name)) : null;
  const bytes = new Uint8Array(await (form.get('file') as File).arrayBuffer());
  const id = String(form.get('id'));
  if (state.photos.findOwnRecord(user, id)) {
    return state.photos.patchRecord(id, {});
  }
  const {deleted, ...links} = resolveLinks(state, user, {
    registrationId: getText('registrationId'),
    projectId: getText('projectId'),
  });
  const takenAt = String(form.get('takenAt'));
  const photo = state.photos.saveOwnRecord(user, id, {
    ...links,
    ...readJpegSize(bytes),
    remoteKey: `photos/${user.orgId}/${id}.jpg`,
    stampText: getText('stampText') ?? '',
    takenAt,
    createdAt: takenAt,
    lat: getNumber('lat'),
    lon: getNumber('lon'),
  });
  state.photoFiles.set(id, bytes);
  return deleted ? state.photos.patchRecord(id, {deleted}) : photo;
}

/** An attached photo is visible with its registration. */
function isPhotoVisible(
  state: RegistrationState,
  user: User,
  photo: Photo,
): boolean {
  return photo.registrationId
    ? state.canSeeRegistration(
        user,
        state.registrations.getRecord(user.orgId, photo.registrationId),
      )
    : state.canSeeProject(user, photo.projectId);
}

export function addPhotoRoutes(
  {router, outbox}: ServerCore,
  state: RegistrationState,
): void {
  const {photos, photoFiles} = state;
  router.get('/photos', ({user, query}) =>
    photos.getPullPage(user, query.since, photo =>
      isPhotoVisible(state, user, photo),
    ),
  );
  router.post('/photos', ({user, body}) => storePhoto(state, user, body), {
    access: 'upload',
    status: 201,
  });
  for (const path of [
    '/photos/{id}/image',
    '/photos/{id}/thumbnail',
  ] as const) {
    router.get(path, ({user, params}) => {
      const photo = photos.getRecord(user.orgId, params.id);
      if (photo.deleted || !isPhotoVisible(state, user, photo)) {
        throw createNotFoundError();
      }
      return photoFiles.get(photo.id);
    });
  }
  outbox.setHandler<PhotoLinks>('photo', {
    store: photos,
    applyItem({entityId, op, payload}, user) {
      if (op === 'delete') {
        photos.deleteOwnRecord(user, entityId);
        return;
      }
      const photo = photos.resolveReference(user, entityId);
      if (photo && !photos.findOwnRecord(user, entityId)?.deleted) {
        photos.patchRecord(entityId, resolveLinks(state, user, payload));
      }
    },
  });
}
