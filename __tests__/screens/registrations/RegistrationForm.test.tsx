import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {
  addPhotoToForm,
  driveToMetre,
  launchAppWithRoads,
  renderOnRoad,
} from '../../support/fieldApp';
import {dragPin, longPressMap, pressMap} from '../../support/mapDriver';
import {
  buildLocation,
  createPhoto,
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {actAsync, renderApp} from '../../support/renderApp';
import {
  addPhone,
  createEnvironment,
  emitFixes,
  launchSignedInApp,
  restartApp,
  type SignedInApp,
} from '../../support/testApp';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../support/userActions';

async function openForm(app?: SignedInApp) {
  const renderedApp = await renderOnRoad(app);
  await pressButton('New registration');
  return renderedApp;
}

async function saveForm({server, userServices}: SignedInApp) {
  await pressButton('Save registration');
  await actAsync(() => userServices.sync.run());
  return server.registrations.listRecords().at(-1);
}

async function movePinToMetre(metre: number) {
  await pressButton('Adjust position');
  await dragPin(getE6Coordinate(metre));
  await pressButton('Use this position');
}

describe('position', () => {
  test('is taken when the form opens, and stays while the vehicle moves', async () => {
    const app = await openForm();

    await driveToMetre(app, 4240);

    expect(await saveForm(app)).toMatchObject({
      accuracyM: 4,
      roadRef: {metre: 4219},
    });
  });

  test('is saved with its accuracy when that is low', async () => {
    const app = await renderOnRoad();
    await actAsync(() =>
      emitFixes(app, [{...getE6Coordinate(4219), accuracyM: 40}]),
    );

    await pressButton('New registration');

    expect(screen.getByText(/Low accuracy ±40 m/)).toBeOnTheScreen();
    expect(await saveForm(app)).toMatchObject({accuracyM: 40});
  });

  test('comes from the long-pressed point for "New registration here"', async () => {
    const app = await renderOnRoad();

    await longPressMap(getE6Coordinate(3000));
    await pressButton('New registration here');

    expect(await saveForm(app)).toMatchObject({
      accuracyM: null,
      roadRef: {metre: 3000},
    });
  });

  test('gets a new reference and project from a dragged pin', async () => {
    const app = await launchAppWithRoads();
    const projectId = await createProject(app, {center: getE6Coordinate(5500)});
    await openForm(app);

    await movePinToMetre(5400);

    expect(await saveForm(app)).toMatchObject({
      projectId,
      accuracyM: null,
      roadRef: {metre: 5400},
    });
  });

  test('loses its reference when the pin is dragged off the road', async () => {
    const app = await openForm();

    await pressButton('Adjust position');
    await dragPin(getE6Coordinate(4219, 200));
    await pressButton('Use this position');

    expect(await saveForm(app)).toMatchObject({
      ...getE6Coordinate(4219, 200),
      roadRef: null,
    });
  });

  test('does not replace a project that the user chose', async () => {
    const app = await launchAppWithRoads();
    await createProject(app, {center: getE6Coordinate(5500)});
    const projectId = await createProject(app, {
      name: 'Winter contract',
      center: getE6Coordinate(0),
    });
    await openForm(app);
    await pressButton('Project: No project');
    await selectOption('Winter contract');

    await movePinToMetre(5400);

    expect(await saveForm(app)).toMatchObject({projectId});
  });
});

describe('without a fresh fix', () => {
  async function openFormInTunnel() {
    const app = await renderOnRoad();
    await actAsync(() => app.clock.advance(10_000));
    await pressButton('New registration');
    return app;
  }

  test('the form refuses to save the stale position', async () => {
    const app = await openFormInTunnel();

    expect(await saveForm(app)).toBeUndefined();
    expect(
      screen.getByText('Set the position before you save.'),
    ).toBeOnTheScreen();
  });

  test('a typed reference sets the position', async () => {
    const app = await openFormInTunnel();

    await pressButton('Type reference');
    await enterText('Road reference', 'e6 s141 d1 m4800');
    await pressButton(/EV6 S141D1 m4800/);
    await pressButton('Use this position');

    expect(await saveForm(app)).toMatchObject({
      lat: expect.closeTo(getE6Coordinate(4800).lat, 5),
      roadRef: {metre: 4800},
    });
  });

  test('a pin sets the position', async () => {
    const app = await openFormInTunnel();

    await pressButton('Place pin');
    await pressMap(getE6Coordinate(4700));
    await pressButton('Use this position');

    expect(await saveForm(app)).toMatchObject({roadRef: {metre: 4700}});
  });

  test('a fix right after the form opens is taken', async () => {
    const app = await openFormInTunnel();

    await driveToMetre(app, 4230);

    expect(await saveForm(app)).toMatchObject({roadRef: {metre: 4230}});
  });

  test('a fix a minute later is only offered', async () => {
    const app = await openFormInTunnel();

    await actAsync(() => app.clock.advance(60_000));
    await driveToMetre(app, 5500);

    expect(screen.queryByText('EV6 S141D1 m5500')).toBeNull();
    expect(
      screen.getByRole('button', {name: 'Use my position'}),
    ).toBeOnTheScreen();
  });
});

describe('draft', () => {
  test('survives a killed process with its comment, position and photo', async () => {
    const app = await openForm();
    await addPhotoToForm();
    await enterText('Comment', 'Two posts bent');
    app.phone.terminateApp();
    screen.unmount();

    const restartedApp = await renderApp(await restartApp(app));
    await openTab('Register');
    await pressButton(/Unfinished registration/);

    expect(await saveForm(restartedApp)).toMatchObject({
      comment: 'Two posts bent',
      roadRef: {metre: 4219},
    });
    expect(app.server.photos.listRecords()).toHaveLength(1);
    expect(screen.queryByText('Unfinished registration')).toBeNull();
  });

  test('is discarded with its photo files after a question', async () => {
    const {phone} = await openForm();
    await addPhotoToForm();

    await pressButton('Close');
    await pressButton('Discard');
    await openTab('Register');

    expect(screen.queryByText('Unfinished registration')).toBeNull();
    expect(phone.fileSystem.listFilePaths('photos')).toEqual([]);
  });

  test('is not made by a form that is closed untouched', async () => {
    await openForm();

    await pressButton('Close');
    await openTab('Register');

    expect(screen.queryByText('Unfinished registration')).toBeNull();
  });
});

test('offers the default categories before the first pull', async () => {
  const environment = createEnvironment();
  environment.server.faults.add({type: 'offline', path: '/categories'});
  const app = await openForm(await launchAppWithRoads(environment));

  await selectOption('Damage');
  await selectOption('Pothole');

  expect(await saveForm(app)).toMatchObject({category: 'damage.pothole'});
});

test("shows colleagues' registrations within 50 m", async () => {
  const app = await launchAppWithRoads();
  const user = app.server.accounts.createUser({
    orgId: app.user.orgId,
    displayName: 'Truck 7',
  });
  const colleague = await launchSignedInApp(addPhone({...app, user}));
  await createRegistration(colleague, {location: buildLocation(4259)});
  await createRegistration(colleague, {location: buildLocation(4279)});
  await colleague.userServices.sync.run();
  await app.userServices.sync.syncNow();

  await openForm(app);

  expect(screen.getByText('1 registration within 50 m')).toBeOnTheScreen();
  expect(screen.getByText('40 m · Truck 7 · 15 Jan')).toBeOnTheScreen();
});

test('links the registration to a nearby object', async () => {
  const app = await launchAppWithRoads();
  const object = app.server.supervisor.createObject({
    orgId: app.user.orgId,
    name: 'Culvert 7896',
    ...getE6Coordinate(4225),
  });
  await app.userServices.sync.syncNow();
  await openForm(app);

  await pressButton(/^Object/);
  await selectOption('Culvert 7896');

  expect(await saveForm(app)).toMatchObject({objectId: object.id});
});

test('names the limit of a comment that is too long, and does not save it', async () => {
  const app = await openForm();

  await enterText('Comment', 'x'.repeat(2001));

  expect(await saveForm(app)).toBeUndefined();
  expect(
    screen.getByText(
      'A comment can have at most 2,000 characters. This one has 2,001.',
    ),
  ).toBeOnTheScreen();
});

test('keeps the form on a full disk, and saves once there is space', async () => {
  const app = await openForm();
  app.phone.disk.setFull(true);
  await enterText('Comment', 'Two posts bent');
  await pressButton('Save registration');
  expect(screen.getByText('The phone is full')).toBeOnTheScreen();

  await pressButton('OK');
  app.phone.disk.setFull(false);

  expect(await saveForm(app)).toMatchObject({comment: 'Two posts bent'});
});

describe('editing', () => {
  async function openEditForm(photoCount: number) {
    const app = await launchAppWithRoads();
    const addedPhotos = await Promise.all(
      Array.from({length: photoCount}, () => createPhoto(app)),
    );
    const id = await createRegistration(app, {
      addedPhotos,
      location: buildLocation(100),
    });
    await app.userServices.sync.run();
    await renderOnRoad(app);
    await openTab('Register');
    await pressButton(/Guardrail/);
    await pressButton('Edit');
    return {app, id};
  }

  test('changes the record in place, and shows the change in the detail', async () => {
    const {app, id} = await openEditForm(0);

    await enterText('Comment', 'Three posts');

    expect(await saveForm(app)).toMatchObject({
      id,
      comment: 'Three posts',
      roadRef: buildLocation(100).roadRef,
    });
    expect(screen.getByText('Three posts')).toBeOnTheScreen();
  });

  test('deletes a removed photo on save', async () => {
    const {app} = await openEditForm(1);

    await pressButton('Remove photo 1');
    await pressButton('Remove photo');
    await saveForm(app);

    expect(app.server.photos.listRecords()).toMatchObject([{deleted: true}]);
  });

  test('offers no eleventh photo', async () => {
    await openEditForm(10);

    expect(screen.getByText('Photos · 10 of 10')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Take stamped photo'}),
    ).toBeNull();
  });
});
