import {findRegistration} from '../../../services/database/repositories/registrationRepository';
import {countPendingRecords} from '../../support/outboxItems';
import {
  createPhoto,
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

const createPhotos = (count: number) =>
  Promise.all(Array.from({length: count}, () => createPhoto(app)));
const listLivePhotos = () =>
  app.server.photos.listRecords().filter(photo => !photo.deleted);

function syncOnline() {
  app.phone.network.setOnline(true);
  return app.userServices.sync.syncNow();
}

describe('deleting a registration', () => {
  describe('with unsent photos', () => {
    beforeEach(async () => {
      const id = await createRegistration(app, {
        addedPhotos: await createPhotos(2),
      });
      await getServices().records.deleteRegistration(id);
    });

    test('counts as 1 pending', async () => {
      expect(await countPendingRecords(app)).toBe(1);
    });

    test('uploads no photo', async () => {
      await syncOnline();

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
    await syncOnline();
    app.phone.network.setOnline(false);
    await getServices().photos.addToRegistration(photo, id);

    await getServices().records.deleteRegistration(id);
    await syncOnline();

    expect(listLivePhotos()).toEqual([]);
  });

  test('wins over a later edit from another phone', async () => {
    const id = await createRegistration(app);
    await syncOnline();
    const otherApp = await launchSignedInApp(addPhone(app));
    await otherApp.userServices.registrations.records.deleteRegistration(id);
    await otherApp.userServices.sync.run();

    await createRegistration(app, {
      id,
      comment: 'Edited',
      addedPhotos: await createPhotos(1),
    });
    await syncOnline();

    expect([
      await readRegistration(id),
      await countPendingRecords(app),
      listLivePhotos(),
    ]).toEqual([null, 0, []]);
  });
});
