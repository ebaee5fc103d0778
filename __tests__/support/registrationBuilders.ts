import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {createTestImage} from '../../dev/standIns/testImage';
import type {CapturedPhoto} from '../../models/photo';
import type {ProjectFields} from '../../models/project';
import type {RecordLocation} from '../../models/recordLocation';
import type {UserServices} from '../../services/createUserServices';
import type {RegistrationInput} from '../../services/registrations/RegistrationService';
import {buildReference} from './roadBuilders';

interface App {
  userServices: UserServices;
}

/** A GPS position at `EV6 S141D1 m<metre>`. */
export function buildLocation(metre = 4219): RecordLocation {
  return {
    ...getE6Coordinate(metre),
    accuracyM: 4,
    roadRef: buildReference(metre),
  };
}

function buildRegistrationInput(
  overrides?: Partial<RegistrationInput>,
): RegistrationInput {
  return {
    id: crypto.randomUUID(),
    type: 'damage',
    category: 'damage.guardrail',
    comment: '',
    location: buildLocation(),
    projectId: null,
    objectId: null,
    workOrderId: null,
    ...overrides,
  };
}

/** Saves a registration and resolves to its id. With `overrides.id`, it is an edit. */
export async function createRegistration(
  {userServices}: App,
  overrides?: Partial<RegistrationInput>,
): Promise<string> {
  const input = buildRegistrationInput(overrides);
  await userServices.registrations.records.saveRegistration(input);
  return input.id;
}

export async function createProject(
  {userServices}: App,
  overrides?: Partial<ProjectFields>,
): Promise<string> {
  const id = crypto.randomUUID();
  await userServices.registrations.projects.saveProject(id, {
    name: 'Fauske centre',
    center: getE6Coordinate(4000),
    radiusM: 500,
    ...overrides,
  });
  return id;
}

/** Writes the files of a photo that has no row yet. */
export async function createPhoto({userServices}: App): Promise<CapturedPhoto> {
  const id = crypto.randomUUID();
  const size = {width: 16, height: 12};
  const image = await createTestImage(size);
  await userServices.registrations.photoFiles.writePhoto(id, {
    image,
    thumbnail: image,
  });
  return {
    id,
    ...size,
    ...getE6Coordinate(4219),
    stampText: 'EV6 S141D1 m4219',
    takenAt: userServices.device.clock.now(),
  };
}

export function createPhotos(
  app: App,
  count: number,
): Promise<CapturedPhoto[]> {
  return Promise.all(Array.from({length: count}, () => createPhoto(app)));
}
