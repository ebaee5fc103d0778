import {listProjectPhotos} from '../../../services/database/repositories/photoRepository';
import {findRegistration} from '../../../services/database/repositories/registrationRepository';
import {countPendingRecords, syncOnline} from '../../support/outboxItems';
import {
  createPhoto,
  createPhotos,
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {
  addPhone,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
  app.phone.network.setOnline(false);
});

const getServices = () => app.userServices.registrations;
const readRegistration = (id: string) =>
  findRegistration(app.userServices.database, id);
const listLivePhotos = () =>
  app.server.photos.listRecords().filter(photo => !photo.deleted);

describe('deleting a registration', () => {
  describe('with unsent photos', () => {
    beforeEach(async () => {
      const id = await createRegistration(app, {
        addedPhotos: await createPhotos(app, 2),
      });
      await getServices().records.deleteRegistration(id);
    });

    test('counts as 1 pending', async () => {
      expect(await countPendingRecords(app)).toBe(1);
    });

    test('uploads no photo', async () => {
      await syncOnline(app);

      expect(app.server.photoFiles.size).toBe(0);
    });

    test('removes the photo files', () => {
      expect(app.phone.fileSystem.listFilePaths('photos')).toEqual([]);
    });
  });

  test('deletes a photo whose move to it was not yet sent', async () => {
    const photo = await createPhoto(app);
    await getServices().photos.addToProject(photo, null);
    const id = await createRegistration(app);
    await syncOnline(app);
    app.phone.network.setOnline(false);
    await getServices().photos.addToRegistration(photo, id);

    await getServices().records.deleteRegistration(id);
    await syncOnline(app);

    expect(listLivePhotos()).toEqual([]);
  });

  test('wins over a later edit from another phone', async () => {
    const id = await createRegistration(app);
    await syncOnline(app);
    const otherApp = await launchSignedInApp(addPhone(app));
    await otherApp.userServices.registrations.records.deleteRegistration(id);
    await otherApp.userServices.sync.run();

    await createRegistration(app, {
      id,
      comment: 'Edited',
      addedPhotos: await createPhotos(app, 1),
    });
    await syncOnline(app);

    expect([
      await readRegistration(id),
      await countPendingRecords(app),
      listLivePhotos(),
    ]).toEqual([null, 0, []]);
  });
});

test('deleting a project keeps its registrations and photos', async () => {
  const projectId = await createProject(app);
  const id = await createRegistration(app, {projectId});
  await getServices().photos.addToProject(await createPhoto(app), projectId);

  await getServices().projects.deleteProject(projectId);
  await syncOnline(app);

  expect(await readRegistration(id)).toMatchObject({syncState: 'synced'});
  expect(
    await listProjectPhotos(app.userServices.database, null, {limit: 10}),
  ).toMatchObject([{syncState: 'synced'}]);
});
