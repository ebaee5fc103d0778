import {NORDLAND} from '../../../dev/fakeServer/roadFixture';
import {findRegistration} from '../../../services/database/repositories/registrationRepository';
import {locatePin} from '../../../services/registrations/locatePin';
import {countPendingRecords, syncOnline} from '../../support/outboxItems';
import {
  buildLocation,
  createPhoto,
  createPhotos,
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {storeRoadData} from '../../support/roadData';
import {
  launchColleague,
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

test('a registration with two photos counts as 3 pending, also after an edit', async () => {
  const id = await createRegistration(app, {
    addedPhotos: await createPhotos(app, 2),
  });

  await createRegistration(app, {id, comment: 'Edited'});

  expect(await countPendingRecords(app)).toBe(3);
});

test('saving the same form twice uploads each photo once', async () => {
  const addedPhotos = await createPhotos(app, 1);
  const id = await createRegistration(app, {addedPhotos});

  await createRegistration(app, {id, addedPhotos});
  await syncOnline(app);

  expect(
    app.server.getRequests('/photos').filter(({method}) => method === 'post'),
  ).toHaveLength(1);
});

test('a failed photo row rolls back the registration and its outbox items', async () => {
  const id = crypto.randomUUID();
  const addedPhotos = await createPhotos(app, 1);
  app.phone.databases.statements.subscribe(sql => {
    if (sql.includes('INTO photos')) {
      throw new Error('disk I/O error');
    }
  });

  await expect(createRegistration(app, {id, addedPhotos})).rejects.toThrow(
    'disk I/O error',
  );

  expect([await readRegistration(id), await countPendingRecords(app)]).toEqual([
    null,
    0,
  ]);
});

test('an edit keeps the time of creation', async () => {
  const createdAt = app.clock.now();
  const id = await createRegistration(app);
  await app.clock.advance(60_000);

  await createRegistration(app, {id, comment: 'Edited'});

  expect(await readRegistration(id)).toMatchObject({
    comment: 'Edited',
    createdAt,
  });
});

test("an offline edit keeps the finding's work order", async () => {
  const id = await createRegistration(app);
  await syncOnline(app);
  const followUp = {
    workOrderId: crypto.randomUUID(),
    title: 'Replace posts',
    resolvedAt: null,
  };
  app.server.registrations.patchRecord(id, {followUp});
  await syncOnline(app);
  app.phone.network.setOnline(false);

  await createRegistration(app, {id, comment: 'Edited'});

  expect(await readRegistration(id)).toMatchObject({followUp});
});

describe('an eleventh photo', () => {
  let id: string;

  beforeEach(async () => {
    id = await createRegistration(app, {
      addedPhotos: await createPhotos(app, 10),
    });
  });

  test('is refused in an edit', async () => {
    const addedPhotos = await createPhotos(app, 1);

    await expect(
      createRegistration(app, {id, addedPhotos}),
    ).rejects.toMatchObject({reason: 'tooMany'});
  });

  test('is refused from the camera', async () => {
    const photo = await createPhoto(app);

    await expect(
      getServices().photos.addToRegistration(photo, id),
    ).rejects.toMatchObject({reason: 'tooMany'});
  });
});

test('a registration is not shown as synced while its photo is pending', async () => {
  app.server.faults.add({type: 'offline', method: 'post', path: '/photos'});
  const id = await createRegistration(app, {
    addedPhotos: await createPhotos(app, 1),
  });

  await syncOnline(app);

  expect(app.server.registrations.listRecords()).toHaveLength(1);
  expect(await readRegistration(id)).toMatchObject({syncState: 'pending'});
});

test('a registration and its photo wait for their new project', async () => {
  app.server.faults.add({
    type: 'status',
    status: 503,
    path: '/sync/outbox',
    count: 1,
  });
  const projectId = await createProject(app);
  await createRegistration(app, {
    projectId,
    addedPhotos: await createPhotos(app, 1),
  });

  await syncOnline(app);
  await syncOnline(app);

  expect(await countPendingRecords(app)).toBe(0);
  expect(app.server.registrations.listRecords()).toMatchObject([{projectId}]);
});

test('a record keeps the label and data version of its capture', async () => {
  await syncOnline(app);
  await storeRoadData(app);
  const location = await locatePin(app.services.roads.network, buildLocation());
  const id = await createRegistration(app, {location});
  app.server.roads.publishArea({
    ...NORDLAND,
    segments: NORDLAND.segments.map(segment => ({...segment, section: 999})),
  });
  await storeRoadData(app);

  const {draft} = (await getServices().drafts.openDraft({registrationId: id}))!;

  expect(
    (await locatePin(app.services.roads.network, location)).roadRef?.label,
  ).toBe('EV6 S999D1 m4219');
  expect(draft.location).toEqual(location);
});

test("an unsent photo moves from a project's list to a registration", async () => {
  const photo = await createPhoto(app);
  await getServices().photos.addToProject(photo, await createProject(app));
  const registrationId = await createRegistration(app);

  await getServices().photos.addToRegistration(photo, registrationId);
  await syncOnline(app);

  expect(app.server.photos.listRecords()).toMatchObject([
    {id: photo.id, registrationId},
  ]);
});

describe('authorship', () => {
  test("a colleague's registration cannot be edited", async () => {
    const id = await createRegistration(app);
    await syncOnline(app);
    const colleague = await launchColleague(app);

    await expect(createRegistration(colleague, {id})).rejects.toThrow(
      'cannot change',
    );
  });

  test("a colleague's registration cannot be deleted", async () => {
    const id = await createRegistration(app);
    await syncOnline(app);
    const {userServices} = await launchColleague(app);

    await expect(
      userServices.registrations.records.deleteRegistration(id),
    ).rejects.toThrow('cannot change');
  });

  test('a supervisor cannot create a registration', async () => {
    await expect(
      createRegistration(await launchColleague(app, {role: 'supervisor'})),
    ).rejects.toThrow('role=supervisor');
  });
});
