import {StorageFullError} from '../../../device/StorageFullError';
import {listFailedUploads} from '../../../services/database/repositories/outboxRepository';
import {PhotoFiles} from '../../../services/photos/PhotoFiles';
import {getPhotoPath} from '../../../services/photos/photoPaths';
import {HOUR_MS} from '../../../utils/time';
import {
  createPhoto,
  createRegistration,
} from '../../support/registrationBuilders';
import {
  addPhone,
  launchSignedInApp,
  restartApp,
  type SignedInApp,
} from '../../support/testApp';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
});

async function savePhoto() {
  const photo = await createPhoto(app);
  await createRegistration(app, {addedPhotos: [photo]});
  await app.userServices.sync.run();
  await app.clock.advance(1000);
  return photo.id;
}

function getImage(photoId: string, {phone, user} = app) {
  return phone.fileSystem.getBase64(getPhotoPath(user.id, photoId, 'image'));
}

async function readDisplayedImage(
  {phone, userServices}: SignedInApp,
  photoId: string,
) {
  return phone.fileSystem.readUriAsBase64(
    await userServices.registrations.photoFiles.loadUri(photoId, 'image'),
  );
}

function cleanCache(maxBytes: number) {
  return new PhotoFiles(app.userServices, {
    image: maxBytes,
    thumbnail: maxBytes,
  }).cleanDirectories();
}

describe('after the documents directory moves', () => {
  let photoId: string;

  beforeEach(async () => {
    app.phone.network.setOnline(false);
    photoId = await savePhoto();
    app.phone.fileSystem.moveDocumentsDirectory();
    app = await restartApp(app);
  });

  test('a photo still displays', async () => {
    expect(await readDisplayedImage(app, photoId)).toBe(getImage(photoId));
  });

  test('a photo still uploads', async () => {
    app.phone.network.setOnline(true);
    await app.userServices.sync.run();

    expect(
      Buffer.from(app.server.photoFiles.get(photoId)!).toString('base64'),
    ).toBe(getImage(photoId));
  });
});

describe("another phone's photo", () => {
  test('is fetched once, with the token', async () => {
    const photoId = await savePhoto();
    const otherApp = await launchSignedInApp(addPhone(app));

    await readDisplayedImage(otherApp, photoId);

    expect(await readDisplayedImage(otherApp, photoId)).toBe(getImage(photoId));
    expect(app.server.getRequests(`/photos/${photoId}`)).toMatchObject([
      {token: otherApp.services.api.token},
    ]);
  });

  test("is not replaced by a captive portal's page", async () => {
    const photoId = await savePhoto();
    const otherApp = await launchSignedInApp(addPhone(app));
    app.server.faults.add({type: 'captivePortal'});

    await expect(readDisplayedImage(otherApp, photoId)).rejects.toMatchObject({
      code: 'invalid_response',
    });

    expect(getImage(photoId, otherApp)).toBeUndefined();
  });
});

describe('clean-up', () => {
  test('evicts the oldest uploaded photos beyond the bound', async () => {
    const [olderId, newerId] = [await savePhoto(), await savePhoto()];

    await cleanCache(atob(getImage(newerId)!).length);

    expect([getImage(olderId), getImage(newerId)]).toEqual([
      undefined,
      expect.any(String),
    ]);
  });

  test.each([
    ['pending', {type: 'offline'}],
    ['refused', {type: 'status', status: 400}],
  ] as const)('never evicts a %s photo', async (_name, fault) => {
    app.server.faults.add({...fault, method: 'post', path: '/photos'});
    const photoId = await savePhoto();

    await cleanCache(0);

    expect(getImage(photoId)).toBeDefined();
  });

  test('makes room for a new photo on a full disk', async () => {
    const uploadedId = await savePhoto();
    jest.spyOn(app.phone.disk, 'assertFreeSpace').mockImplementation(() => {
      if (getImage(uploadedId)) {
        throw new StorageFullError();
      }
    });

    const photo = await createPhoto(app);

    expect([getImage(uploadedId), getImage(photo.id)]).toEqual([
      undefined,
      expect.any(String),
    ]);
  });

  test('keeps a photo that an open form holds', async () => {
    const photo = await createPhoto(app);

    await app.userServices.registrations.photoFiles.cleanDirectories();

    expect(getImage(photo.id)).toBeDefined();
  });

  test('removes an abandoned photo at the next start', async () => {
    await createPhoto(app);

    await restartApp(app);

    expect(app.phone.fileSystem.listFilePaths('photos')).toEqual([]);
  });

  test("keeps another user's unsent photo on a shared phone", async () => {
    app.server.faults.add({type: 'offline', method: 'post', path: '/photos'});
    const photoId = await savePhoto();
    await app.services.session.signOut();

    await launchSignedInApp({...app, user: app.server.accounts.createUser()});

    expect(getImage(photoId)).toBeDefined();
  });
});

test('a photo whose file is lost fails as unreadable, and is not sent', async () => {
  app.phone.network.setOnline(false);
  await savePhoto();
  await app.phone.fileSystem.remove('photos');

  app.phone.network.setOnline(true);
  await app.clock.advance(4 * HOUR_MS);

  expect(await listFailedUploads(app.userServices.database)).toMatchObject([
    {entity: 'photo', lastError: 'unreadable'},
  ]);
  expect(app.server.photos.listRecords()).toEqual([]);
});
