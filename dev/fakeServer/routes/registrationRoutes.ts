import defaultCategories from '../../../assets/defaultCategories.json';
import {LIMITS} from '../../../models/limits';
import type {RegistrationType} from '../../../models/registration';
import {countCharacters} from '../../../models/userText';
import type {Schemas, User} from '../../../services/api/types';
import {EventEmitter} from '../../../utils/EventEmitter';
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
  /** Project ids by work order id. The work order routes maintain it. */
  orderProjectIds: Map<string, string | null>;
  /** Emits the stored record after each save or delete from the outbox. */
  registrationReceived: EventEmitter<Schemas['Registration']>;
  canSeeProject(user: User, projectId: string | null): boolean;
  canSeeRegistration(
    user: User,
    registration: Schemas['Registration'],
  ): boolean;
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
        categories.upsertRecord(user.orgId, {
          ...category,
          type: category.type as RegistrationType,
          id: crypto.randomUUID(),
          sortOrder,
          deleted: false,
          updatedAt: server.getTimestamp(),
        }),
      );
    }
    return categories.getPullPage(user, query.since);
  });
}

function addProjectRoutes(
  server: ServerCore,
  {projects, canSeeProject}: RegistrationState,
): void {
  server.router.get('/projects', ({user, query}) =>
    projects.getPullPage(user, query.since, ({id}) => canSeeProject(user, id)),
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

function saveRegistration(
  {projects, registrations}: RegistrationState,
  user: User,
  id: string,
  payload: Schemas['RegistrationPayloadRequest'],
): void {
  assertInRange(
    'comment',
    countCharacters(payload.comment),
    0,
    LIMITS.commentMaxLength,
  );
  registrations.saveOwnRecord(user, id, {
    ...payload,
    projectId: projects.resolveReference(user, payload.projectId)?.id ?? null,
    followUp: registrations.findOwnRecord(user, id)?.followUp ?? null,
  });
}

function deleteRegistration(
  {registrations, photos}: RegistrationState,
  user: User,
  id: string,
): void {
  registrations.deleteOwnRecord(user, id);
  photos
    .listRecords(user.orgId)
    .filter(photo => photo.registrationId === id)
    .forEach(photo => photos.deleteOwnRecord(user, photo.id));
}

function addRecordRoutes(server: ServerCore, state: RegistrationState): void {
  const {registrations} = state;
  server.router.get('/registrations', ({user, query}) =>
    registrations.getPullPage(user, query.since, registration =>
      state.canSeeRegistration(user, registration),
    ),
  );
  server.outbox.setHandler<Schemas['RegistrationPayloadRequest']>(
    'registration',
    {
      store: registrations,
      applyItem({entityId, op, payload}, user) {
        if (op === 'delete') {
          deleteRegistration(state, user, entityId);
        } else {
          saveRegistration(state, user, entityId, payload);
        }
        const stored = registrations.findRecord(user.orgId, entityId);
        if (stored) {
          state.registrationReceived.emit(stored);
        }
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
    orderProjectIds: new Map(),
    registrationReceived: new EventEmitter(),
    canSeeProject: (user, projectId) =>
      user.role !== 'client' ||
      (projectGrants.get(user.id) ?? []).some(id => id === projectId),
    canSeeRegistration: (user, {projectId, workOrderId}) =>
      state.canSeeProject(user, projectId) ||
      state.canSeeProject(
        user,
        state.orderProjectIds.get(workOrderId ?? '') ?? null,
      ),
  };
  addCategoryRoutes(server, state);
  addProjectRoutes(server, state);
  addRecordRoutes(server, state);
  addPhotoRoutes(server, state);
  return state;
}
