import {LIMITS} from '../../models/limits';
import type {CapturedPhoto, PhotoLinks} from '../../models/photo';
import type {Registration} from '../../models/registration';
import type {UserContext} from '../contexts';
import {
  buildDraftDelete,
  listDrafts,
} from '../database/repositories/draftRepository';
import {findPhoto} from '../database/repositories/photoRepository';
import {
  findRegistration,
  listNearbyRegistrations,
  listRegistrations,
} from '../database/repositories/registrationRepository';
import {assertCanChange} from '../localWrite';
import {PhotoError} from './PhotoError';
import type {PhotoFiles} from './PhotoFiles';
import {
  buildPhotoCreate,
  buildPhotoDelete,
  buildPhotoMove,
} from './photoWrites';

const RECENT_TARGET_COUNT = 20;

/** Writes to one photo. A photo that already has a row is moved. */
export class PhotoService {
  constructor(
    private readonly context: UserContext,
    private readonly files: PhotoFiles,
  ) {}

  /** The user's registrations that can take `photo`: nearby ones, then recent ones. */
  async listAttachTargets({lat, lon}: CapturedPhoto): Promise<Registration[]> {
    const {database, user} = this.context;
    const nearby =
      lat === null || lon === null
        ? []
        : await listNearbyRegistrations(database, {lat, lon});
    const recent = await listRegistrations(
      database,
      {createdBy: user.id},
      {limit: RECENT_TARGET_COUNT},
    );
    const candidates = new Map(
      [...nearby, ...recent].map(item => [item.id, item]),
    );
    return [...candidates.values()].filter(
      ({createdBy, photoCount}) =>
        createdBy === user.id && photoCount < LIMITS.photosPerRegistration,
    );
  }

  async addToRegistration(
    photo: CapturedPhoto,
    registrationId: string,
  ): Promise<void> {
    const {database} = this.context;
    const registration = await findRegistration(database, registrationId);
    if (!registration) {
      throw new Error(`No registration with id=${registrationId}`);
    }
    assertCanChange(this.context, registration);
    if (registration.photoCount >= LIMITS.photosPerRegistration) {
      throw new PhotoError('tooMany');
    }
    await this.savePhoto(photo, {registrationId, projectId: null});
  }

  addToProject(photo: CapturedPhoto, projectId: string | null): Promise<void> {
    return this.savePhoto(photo, {registrationId: null, projectId});
  }

  async deletePhoto(id: string): Promise<void> {
    const photo = await findPhoto(this.context.database, id);
    if (!photo) {
      return;
    }
    assertCanChange(this.context, photo);
    const {statements, changes} = buildPhotoDelete(this.context, photo);
    await this.context.outbox.commit(statements, changes);
    this.files.removePhotos([id]);
  }

  private async savePhoto(
    photo: CapturedPhoto,
    links: PhotoLinks,
  ): Promise<void> {
    const stored = await findPhoto(this.context.database, photo.id);
    if (stored) {
      assertCanChange(this.context, stored);
    }
    const buildWrite = stored ? buildPhotoMove : buildPhotoCreate;
    const {statements, changes} = buildWrite(this.context, photo, links);
    // The camera holds a photo in a draft until it is saved.
    const draftDeletes = (await listDrafts(this.context.database))
      .filter(({draft}) => draft.addedPhotos.some(({id}) => id === photo.id))
      .map(({draft}) => buildDraftDelete(draft.id));
    await this.context.outbox.commit([...statements, ...draftDeletes], changes);
    this.context.changes.emit(['drafts']);
  }
}
