import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {
  type DraftSource,
  registrationDraftSchema,
} from '../../../models/registrationDraft';
import {listDrafts} from '../../../services/database/repositories/draftRepository';
import {findRegistration} from '../../../services/database/repositories/registrationRepository';
import {
  buildLocation,
  createPhoto,
  createRegistration,
} from '../../support/registrationBuilders';
import {failRoadReads} from '../../support/roadData';
import {
  emitFixes,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
  app.phone.network.setOnline(false);
});

async function openDraft(source: DraftSource = {}) {
  return (await app.userServices.registrations.drafts.openDraft(source))!.draft;
}

test("a new draft has the type of the user's last registration", async () => {
  await createRegistration(app, {type: 'deviation', category: ''});

  expect(await openDraft()).toMatchObject({type: 'deviation'});
});

test('a new draft takes no position from an invalid fix', async () => {
  app.services.roads.position.subscribe(() => {});
  await emitFixes(app, [{...getE6Coordinate(100), accuracyM: -1}]);

  expect(await openDraft()).toMatchObject({location: null});
});

test("keeping a photo in a project deletes the camera's draft", async () => {
  const {database, registrations} = app.userServices;
  const photo = await createPhoto(app);
  await registrations.drafts.createPhotoDraft({photo, location: null});

  await registrations.photos.addToProject(photo, null);

  expect(await listDrafts(database)).toEqual([]);
});

test('saving a registration deletes its draft', async () => {
  const {database, registrations} = app.userServices;
  const draft = await openDraft();
  await registrations.drafts.saveDraft(draft);

  await createRegistration(app, {id: draft.id});

  expect(await listDrafts(database)).toEqual([]);
});

test('saving an older edit keeps a photo that was added meanwhile', async () => {
  const {database, registrations} = app.userServices;
  const registrationId = await createRegistration(app);
  const draft = await openDraft({registrationId});
  await registrations.photos.addToRegistration(
    await createPhoto(app),
    registrationId,
  );

  await registrations.records.saveRegistration(
    registrationDraftSchema.parse(draft),
  );

  expect(await findRegistration(database, registrationId)).toMatchObject({
    photoCount: 1,
  });
});

test('discarding a draft keeps the files of a photo that is already saved', async () => {
  const {drafts, records} = app.userServices.registrations;
  const draft = await drafts.createPhotoDraft({
    location: buildLocation(),
    photo: await createPhoto(app),
  });
  await records.saveRegistration(registrationDraftSchema.parse(draft));

  await drafts.discardDraft(draft);

  expect(app.phone.fileSystem.listFilePaths('photos')).toHaveLength(2);
});

test('a pin keeps its coordinates when the road data cannot be read', async () => {
  const coordinate = getE6Coordinate(100);
  failRoadReads(app);

  expect(await openDraft({coordinate})).toMatchObject({
    location: {...coordinate, roadRef: null},
  });
});
