import defaultCategories from '../../../assets/defaultCategories.json';
import {LIMITS} from '../../../models/limits';
import type {RegistrationType} from '../../../models/registration';
import {countCharacters} from '../../../models/userText';
import type {Schemas, User} from '../../../services/api/types';
import {AuthoredStore} from '../AuthoredStore';
import {HttpError} from '../HttpError';
import {RecordStore} from '../RecordStore';
import type {ServerCore} from '../serverCore';
import {addPhotoRoutes} from './photoRoutes';

export interface RegistrationState {
  categories: RecordStore<Schemas['Category']>;
  projects: AuthoredStore<Schemas['Project']>;
  registrations: AuthoredStore<Schemas['Registration']>;
  photos: AuthoredStore<Schemas['Photo']>;
  /** The uploaded bytes by photo id. */
  photoFiles: Map<string, Uint8Array>;
  /** The project ids that each client is granted, by user id. */
  projectGrants: Map<string, string[]>;
  canSeeProject(user: User, projectId: string | null): boolean;
}

function assertInRange(
  name: string,
  value: number,
  min: number,
  max: number,
): void {
  if (!(value >= min && value <= max)) {
    throw new HttpError(400, 'validation_error', `${name} is out of range.`);
  }
}

function addCategoryRoutes(
  server: ServerCore,
  {categories}: RegistrationState,
): void {
  server.router.get('/categories', ({user, query}) => {
    if (categories.listRecords(user.orgId).length === 0) {
      defaultCategories.forEach((category, sortOrder) =>
        categories.saveRecord(user.orgId, {
          ...category,
          type: category.type as RegistrationType,
          id: crypto.randomUUID(),
          sortOrder,
          deleted: false,
          updatedAt: server.getTimestamp(),
        }),
      );
    }
    return categories.getPullPage(user.orgId, query.since);
  });
}

function addProjectRoutes(
  server: ServerCore,
  {projects, canSeeProject}: RegistrationState,
): void {
  server.router.get('/projects', ({user, query}) =>
    projects.getPullPage(user.orgId, query.since, ({id}) =>
      canSeeProject(user, id),
    ),
  );
  server.outbox.setHandler<Schemas['ProjectPayloadRequest']>('project', {
    store: projects,
    applyItem({entityId, op, payload}, user) {
      if (op === 'delete') {
        projects.deleteOwnRecord(user, entityId);
        return;
      }
      assertInRange(
        'name',
        countCharacters(payload.name),
        1,
        LIMITS.projectNameMaxLength,
      );
      assertInRange(
        'radiusM',
        payload.radiusM,
        LIMITS.projectRadiusMinM,
        LIMITS.projectRadiusMaxM,
      );
      projects.saveOwnRecord(user, entityId, {...payload, orgId: user.orgId});
    },
  });
}

function addRecordRoutes(
  server: ServerCore,
  {projects, registrations, photos, canSeeProject}: RegistrationState,
): void {
  server.router.get('/registrations', ({user, query}) =>
    registrations.getPullPage(user.orgId, query.since, ({projectId}) =>
      canSeeProject(user, projectId),
    ),
  );
  server.outbox.setHandler<Schemas['RegistrationPayloadRequest']>(
    'registration',
    {
      store: registrations,
      applyItem({entityId, op, payload}, user) {
        if (op === 'delete') {
          registrations.deleteOwnRecord(user, entityId);
          photos
            .listRecords(user.orgId)
            .filter(photo => photo.registrationId === entityId)
            .forEach(photo => photos.deleteOwnRecord(user, photo.id));
          return;
        }
        assertInRange(
          'comment',
          countCharacters(payload.comment),
          0,
          LIMITS.commentMaxLength,
        );
        const project = projects.resolveReference(user, payload.projectId);
        registrations.saveOwnRecord(user, entityId, {
          ...payload,
          projectId: project?.id ?? null,
        });
      },
    },
  );
}

export function addRegistrationRoutes(server: ServerCore): RegistrationState {
  const projectGrants = new Map<string, string[]>();
  const state: RegistrationState = {
    categories: new RecordStore(),
    projects: new AuthoredStore(server.getTimestamp),
    registrations: new AuthoredStore(server.getTimestamp),
    photos: new AuthoredStore(server.getTimestamp),
    photoFiles: new Map(),
    projectGrants,
    canSeeProject: (user, projectId) =>
      user.role !== 'client' ||
      (projectGrants.get(user.id) ?? []).some(id => id === projectId),
  };
  addCategoryRoutes(server, state);
  addProjectRoutes(server, state);
  addRecordRoutes(server, state);
  addPhotoRoutes(server, state);
  return state;
}
