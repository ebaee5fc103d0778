import type {SqlStatement} from '../../device/Database';
import {getFreshLocation} from '../../models/recordLocation';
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
    const {registrationId} = source;
    if (!registrationId) {
      return {draft: await this.buildNewDraft(source), isRestored: false};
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
      ...(await this.buildNewDraft({})),
      ...entry,
      isProjectChosen: true,
    };
    return {draft, isRestored: !!stored};
  }

  saveDraft(draft: RegistrationDraft): Promise<void> {
    const savedAt = this.context.device.clock.now();
    return this.executeStatement(buildDraftUpsert({draft, savedAt}));
  }

  async discardDraft(draft: RegistrationDraft): Promise<void> {
    await this.executeStatement(buildDraftDelete(draft.id));
    // A slow gallery import can store a draft again after its save.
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

  private async buildNewDraft(source: DraftSource): Promise<RegistrationDraft> {
    const {database, device, roads, user} = this.context;
    const location = source.coordinate
      ? await locatePin(roads.network, source.coordinate)
      : (source.location ?? getFreshLocation(roads.position.getState()));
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
      objectId: source.objectId ?? null,
      workOrderId: null,
      addedPhotos: source.photo ? [source.photo] : [],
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
