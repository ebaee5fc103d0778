import type {SqlStatement} from '../../device/Database';
import type {Coordinate} from '../../models/position';
import {
  getFreshLocation,
  type RecordLocation,
} from '../../models/recordLocation';
import {
  type RegistrationFields,
  registrationSchema,
} from '../../models/registration';
import type {
  DraftSource,
  RegistrationDraft,
} from '../../models/registrationDraft';
import type {UserContext} from '../contexts';
import {
  buildDraftDelete,
  buildDraftUpsert,
  listDrafts,
} from '../database/repositories/draftRepository';
import {findUploadFlags} from '../database/repositories/photoRepository';
import {findSuggestedProject} from '../database/repositories/projectRepository';
import {
  findRegistration,
  listRegistrations,
} from '../database/repositories/registrationRepository';
import type {Capture} from '../photos/PhotoCapture';
import type {PhotoFiles} from '../photos/PhotoFiles';
import {locatePin} from './locatePin';

export interface OpenedDraft {
  draft: RegistrationDraft;
  /** Whether it was stored by an earlier form. */
  isRestored: boolean;
}

/** Keeps a registration's form values in the database until they are saved. */
export class DraftService {
  constructor(
    private readonly context: UserContext,
    private readonly photoFiles: PhotoFiles,
  ) {}

  /** Resolves to null if `source.registrationId` no longer exists. */
  async openDraft(source: DraftSource): Promise<OpenedDraft | null> {
    const {registrationId, photoDraft, coordinate, objectId = null} = source;
    if (!registrationId) {
      const draft = photoDraft ?? {
        ...(await this.buildNewDraft(await this.findLocation(coordinate))),
        objectId,
      };
      return {draft, isRestored: false};
    }
    const storedDrafts = await listDrafts(this.context.database);
    const stored = storedDrafts.find(({draft}) => draft.id === registrationId);
    const draft = stored?.draft ?? (await this.buildEditDraft(registrationId));
    return draft && {draft, isRestored: !!stored};
  }

  /** The stored draft for the order and the object of `entry`, or a new one with its fields. */
  async openDoneEntryDraft(entry: RegistrationFields): Promise<OpenedDraft> {
    const stored = (await listDrafts(this.context.database)).find(
      ({draft}) =>
        draft.isNew &&
        draft.workOrderId === entry.workOrderId &&
        draft.objectId === entry.objectId,
    );
    const draft = stored?.draft ?? {
      ...(await this.buildNewDraft(null)),
      ...entry,
      isProjectChosen: true,
    };
    return {draft, isRestored: !!stored};
  }

  /** Stores a new draft that has the photo and the position at its shutter. */
  async createPhotoDraft({
    photo,
    location,
  }: Capture): Promise<RegistrationDraft> {
    const draft = {
      ...(await this.buildNewDraft(location)),
      addedPhotos: [photo],
    };
    await this.saveDraft(draft);
    return draft;
  }

  saveDraft(draft: RegistrationDraft): Promise<void> {
    const savedAt = this.context.device.clock.now();
    return this.executeStatement(buildDraftUpsert({draft, savedAt}));
  }

  /** Also removes the files of its added photos, except those that have a row. */
  async discardDraft(draft: RegistrationDraft): Promise<void> {
    await this.executeStatement(buildDraftDelete(draft.id));
    const photoIds = draft.addedPhotos.map(({id}) => id);
    const savedPhotos = await findUploadFlags(this.context.database, photoIds);
    await this.photoFiles.removePhotos(
      photoIds.filter(id => !savedPhotos.has(id)),
    );
  }

  private async executeStatement(statement: SqlStatement): Promise<void> {
    await this.context.database.executeBatch([statement]);
    this.context.changes.emit(['drafts']);
  }

  private async findLocation(
    coordinate: Coordinate | undefined,
  ): Promise<RecordLocation | null> {
    const {network, position} = this.context.roads;
    return coordinate
      ? locatePin(network, coordinate)
      : getFreshLocation(position.getState());
  }

  private async buildNewDraft(
    location: RecordLocation | null,
  ): Promise<RegistrationDraft> {
    const {database, device, user} = this.context;
    const project =
      location && (await findSuggestedProject(database, location));
    const [previous] = await listRegistrations(
      database,
      {createdBy: user.id},
      {limit: 1},
    );
    return {
      id: device.system.createUuid(),
      isNew: true,
      // An inspection is a run of one type. Done entries are not part of it.
      type: previous && !previous.workOrderId ? previous.type : 'condition',
      category: '',
      comment: '',
      location,
      projectId: project?.id ?? null,
      isProjectChosen: false,
      objectId: null,
      workOrderId: null,
      addedPhotos: [],
      removedPhotoIds: [],
    };
  }

  private async buildEditDraft(id: string): Promise<RegistrationDraft | null> {
    const registration = await findRegistration(this.context.database, id);
    return (
      registration && {
        ...registrationSchema.parse(registration),
        id,
        isNew: false,
        isProjectChosen: true,
        addedPhotos: [],
        removedPhotoIds: [],
      }
    );
  }
}
