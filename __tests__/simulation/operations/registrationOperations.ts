import type {CapturedPhoto} from '../../../models/photo';
import {findPhoto} from '../../../services/database/repositories/photoRepository';
import {findProject} from '../../../services/database/repositories/projectRepository';
import {findRegistration} from '../../../services/database/repositories/registrationRepository';
import {
  createPhoto,
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import type {ExpectedRecord} from '../ExpectedRecord';
import type {WeightedItems} from '../Random';
import type {SimulatedPhone} from '../SimulatedPhone';
import type {Operation, Simulation} from '../Simulation';

/** Writes the files of up to two photos. */
export async function takePhotos(
  {random}: Simulation,
  phone: SimulatedPhone,
): Promise<CapturedPhoto[]> {
  const length = random.getInteger(0, 2);
  const photos = await Promise.all(
    Array.from({length}, () => createPhoto(phone)),
  );
  // Equal times would be ordered by the ids, which the seed does not determine.
  return photos.map((photo, index) => ({
    ...photo,
    takenAt: photo.takenAt + index,
  }));
}

export function addPhotoRecords(
  simulation: Simulation,
  registration: ExpectedRecord,
  photos: CapturedPhoto[],
): void {
  for (const {id} of photos) {
    const record = simulation.addRecord(
      'photo',
      id,
      registration.author,
      registration.id,
    );
    record.parent = registration;
  }
}

const addProject: Operation = async (simulation, phone) => {
  const name = simulation.createUniqueText();
  const id = await createProject(phone, {name});
  simulation.addRecord('project', id, phone.user, name);
};

const editProject: Operation = async (simulation, phone) => {
  const {database, registrations} = phone.userServices;
  const record = await simulation.pickOwnRecord(phone, 'project');
  const project = record && (await findProject(database, record.id));
  if (project) {
    const name = simulation.createUniqueText();
    await registrations.projects.saveProject(project.id, {...project, name});
    record.setValue(phone, name);
  }
};

const deleteProject: Operation = async (simulation, phone) => {
  const record = await simulation.pickOwnRecord(phone, 'project');
  if (record) {
    await phone.userServices.registrations.projects.deleteProject(record.id);
    record.deletingPhones.add(phone);
  }
};

const addRegistration: Operation = async (simulation, phone) => {
  const comment = simulation.createUniqueText();
  const projectId = await simulation.pickProjectId(phone);
  const addedPhotos = await takePhotos(simulation, phone);
  const id = await createRegistration(phone, {comment, projectId, addedPhotos});
  const record = simulation.addRecord('registration', id, phone.user, comment);
  addPhotoRecords(simulation, record, addedPhotos);
};

const editRegistration: Operation = async (simulation, phone) => {
  const {database, registrations} = phone.userServices;
  const record = await simulation.pickOwnRecord(phone, 'registration');
  const registration = record && (await findRegistration(database, record.id));
  if (!registration) {
    return;
  }
  const comment = simulation.createUniqueText();
  const removedPhoto = simulation.random.getBoolean(0.3)
    ? simulation.records.get(registration.firstPhotoId ?? '')
    : undefined;
  await registrations.records.saveRegistration({
    ...registration,
    comment,
    removedPhotoIds: removedPhoto && [removedPhoto.id],
  });
  record.setValue(phone, comment);
  removedPhoto?.deletingPhones.add(phone);
};

const deleteRegistration: Operation = async (simulation, phone) => {
  const {database, workOrders} = phone.userServices;
  const record = await simulation.pickOwnRecord(phone, 'registration');
  const registration = record && (await findRegistration(database, record.id));
  if (!registration) {
    return;
  }
  await workOrders.orders.deleteRegistration(record.id);
  record.deletingPhones.add(phone);
  if (registration.workOrderId) {
    simulation.records.get(registration.workOrderId)!.isValuePredictable =
      false;
  }
};

const addProjectPhoto: Operation = async (simulation, phone) => {
  const projectId = await simulation.pickProjectId(phone);
  const photo = await createPhoto(phone);
  await phone.userServices.registrations.photos.addToProject(photo, projectId);
  simulation.addRecord('photo', photo.id, phone.user, null);
};

const attachProjectPhoto: Operation = async (simulation, phone) => {
  const {database, registrations} = phone.userServices;
  const registration = await simulation.pickOwnRecord(phone, 'registration');
  const record = await simulation.pickRecord(
    phone,
    'photo',
    ({author, parent}) => author.id === phone.user.id && !parent,
  );
  const photo = record && (await findPhoto(database, record.id));
  if (registration && photo) {
    await registrations.photos.addToRegistration(photo, registration.id);
    record.setValue(phone, registration.id);
    record.parent = registration;
  }
};

const deletePhoto: Operation = async (simulation, phone) => {
  const record = await simulation.pickOwnRecord(phone, 'photo');
  if (record) {
    await phone.userServices.registrations.photos.deletePhoto(record.id);
    record.deletingPhones.add(phone);
  }
};

const killBetweenFileAndRow: Operation = async (_simulation, phone) => {
  await createPhoto(phone);
  phone.terminateApp();
};

export const REGISTRATION_OPERATIONS: WeightedItems<Operation> = [
  [5, addProject],
  [4, editProject],
  [2, deleteProject],
  [12, addRegistration],
  [12, editRegistration],
  [5, deleteRegistration],
  [4, addProjectPhoto],
  [3, attachProjectPhoto],
  [2, deletePhoto],
  [1, killBetweenFileAndRow],
];
