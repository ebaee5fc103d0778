import {
  getLocationLabel,
  getRegistrationTitle,
} from '../../locales/registrationTexts';
import {findCategoryNames} from '../../models/category';
import {LIMITS} from '../../models/limits';
import type {OutboxChange, OutboxOperation} from '../../models/outbox';
import type {CapturedPhoto, Photo} from '../../models/photo';
import {
  type RegistrationFields,
  type RegistrationRecord,
  registrationSchema,
} from '../../models/registration';
import {formatIsoTime} from '../../utils/time';
import type {Schemas} from '../api/types';
import type {UserContext} from '../contexts';
import {listCategories} from '../database/repositories/categoryRepository';
import {buildDraftDelete} from '../database/repositories/draftRepository';
import {listRegistrationPhotos} from '../database/repositories/photoRepository';
import {
  buildRegistrationRow,
  findRegistration,
} from '../database/repositories/registrationRepository';
import {buildUpsert} from '../database/sqlBuilders';
import {
  assertCanChange,
  type LocalWrite,
  mergeWrites,
  resolveAuthorship,
} from '../localWrite';
import {PhotoError} from '../photos/PhotoError';
import type {PhotoFiles} from '../photos/PhotoFiles';
import {buildPhotoCreate, buildPhotoDelete} from '../photos/photoWrites';

export interface RegistrationInput extends RegistrationFields {
  id: string;
  addedPhotos?: CapturedPhoto[];
  removedPhotoIds?: string[];
}

function buildPayload(
  record: RegistrationRecord,
): Schemas['RegistrationPayloadRequest'] {
  return {
    ...record.location,
    projectId: record.projectId,
    objectId: record.objectId,
    workOrderId: record.workOrderId,
    type: record.type,
    category: record.category,
    comment: record.comment,
    createdAt: formatIsoTime(record.createdAt),
  };
}

/** Writes a registration with its photos and any `relatedWrites` in one transaction. */
export class RegistrationService {
  constructor(
    private readonly context: UserContext,
    private readonly photoFiles: PhotoFiles,
  ) {}

  /** Creates the registration `input.id`, or overwrites it. */
  async saveRegistration(
    input: RegistrationInput,
    relatedWrites: LocalWrite[] = [],
  ): Promise<void> {
    await this.commitWrites([await this.buildSave(input), ...relatedWrites]);
    this.photoFiles.removePhotos(input.removedPhotoIds ?? []);
  }

  async deleteRegistration(
    id: string,
    relatedWrites: LocalWrite[] = [],
  ): Promise<void> {
    const photos = await listRegistrationPhotos(this.context.database, id);
    await this.commitWrites([
      await this.buildDelete(id, photos),
      ...relatedWrites,
    ]);
    this.photoFiles.removePhotos(photos.map(photo => photo.id));
  }

  private async buildSave(input: RegistrationInput): Promise<LocalWrite> {
    const stored = await findRegistration(this.context.database, input.id);
    const record: RegistrationRecord = {
      id: input.id,
      followUp: stored?.followUp ?? null,
      ...registrationSchema.parse(input),
      ...resolveAuthorship(this.context, stored),
    };
    const change = await this.buildChange(record, stored ? 'update' : 'create');
    const write = {
      statements: [
        buildUpsert('registrations', buildRegistrationRow(record)),
        buildDraftDelete(record.id),
      ],
      changes: [
        {...change, parentIds: record.projectId ? [record.projectId] : []},
      ],
    };
    return mergeWrites([write, ...(await this.buildPhotoWrites(input))]);
  }

  /** The write is empty for a registration that is already deleted. */
  private async buildDelete(id: string, photos: Photo[]): Promise<LocalWrite> {
    const registration = await findRegistration(this.context.database, id);
    if (!registration) {
      return mergeWrites([]);
    }
    assertCanChange(this.context, registration);
    const write = {
      statements: [
        {sql: 'DELETE FROM registrations WHERE id = ?', params: [id]},
        {sql: 'DELETE FROM photos WHERE registration_id = ?', params: [id]},
        buildDraftDelete(id),
      ],
      changes: [await this.buildChange(registration, 'delete')],
    };
    // The server deletes the synced photos with their registration.
    const photoWrites = photos
      .filter(photo => photo.syncState !== 'synced')
      .map(photo => buildPhotoDelete(this.context, photo, {isUncounted: true}));
    return mergeWrites([write, ...photoWrites]);
  }

  private async commitWrites(writes: LocalWrite[]): Promise<void> {
    const {statements, changes} = mergeWrites(writes);
    await this.context.outbox.commit(statements, changes);
    this.context.changes.emit(['drafts']);
  }

  private async buildChange(
    record: RegistrationRecord,
    op: OutboxOperation,
  ): Promise<OutboxChange> {
    const {database, translator} = this.context;
    const categories = await listCategories(database);
    const name = getRegistrationTitle(translator, {
      type: record.type,
      categoryNames: findCategoryNames(categories, record.category),
    });
    return {
      entity: 'registration',
      entityId: record.id,
      op,
      payload: buildPayload(record),
      title: `${name} · ${getLocationLabel(record.location)}`,
    };
  }

  /** Deletes come first, so that the server never sees too many photos. */
  private async buildPhotoWrites({
    id,
    addedPhotos = [],
    removedPhotoIds = [],
  }: RegistrationInput): Promise<LocalWrite[]> {
    const stored = await listRegistrationPhotos(this.context.database, id);
    const storedIds = new Set(stored.map(photo => photo.id));
    const removed = stored.filter(photo => removedPhotoIds.includes(photo.id));
    const added = addedPhotos.filter(photo => !storedIds.has(photo.id));
    const photoCount = stored.length - removed.length + added.length;
    if (added.length > 0 && photoCount > LIMITS.photosPerRegistration) {
      throw new PhotoError('tooMany');
    }
    const links = {registrationId: id, projectId: null};
    return [
      ...removed.map(photo => buildPhotoDelete(this.context, photo)),
      ...added.map(photo => buildPhotoCreate(this.context, photo, links)),
    ];
  }
}
