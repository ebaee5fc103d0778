import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {renderOnRoad} from '../../support/navigatorDriver';
import {
  buildLocation,
  createPhoto,
  createRegistration,
} from '../../support/registrationBuilders';
import {
  addPhotoToForm,
  openForm,
  saveForm,
} from '../../support/registrationDriver';
import {renderRestartedApp} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import {createEnvironment, launchColleague} from '../../support/testApp';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../support/userActions';

describe('draft', () => {
  test('survives a killed process with its comment, position and photo', async () => {
    const app = await openForm();
    await addPhotoToForm();
    await enterText('Comment', 'Two posts bent');
    const restartedApp = await renderRestartedApp(app);
    await openTab('Register');
    await pressButton(/Unfinished registration/);

    expect(await saveForm(restartedApp)).toMatchObject({
      comment: 'Two posts bent',
      roadRef: {metre: 4219},
    });
    expect(app.server.photos.listRecords()).toHaveLength(1);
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
  const app = await openForm(await launchAppWithRoadData(environment));

  await selectOption('Damage');
  await selectOption('Pothole');

  expect(await saveForm(app)).toMatchObject({category: 'damage.pothole'});
});

test("shows colleagues' registrations within 50 m", async () => {
  const app = await launchAppWithRoadData();
  const colleague = await launchColleague(app, {displayName: 'Truck 7'});
  await createRegistration(colleague, {location: buildLocation(4259)});
  await createRegistration(colleague, {location: buildLocation(4279)});
  await colleague.userServices.sync.run();
  await app.userServices.sync.syncNow();

  await openForm(app);

  expect(screen.getByText('1 registration within 50 m')).toBeOnTheScreen();
  expect(screen.getByText('40 m · Truck 7 · 15 Jan')).toBeOnTheScreen();
});

test('links the registration to a nearby object', async () => {
  const app = await launchAppWithRoadData();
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
    const app = await launchAppWithRoadData();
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

  test('leaves no draft in the list after the registration is deleted', async () => {
    await openEditForm(0);
    await enterText('Comment', 'Three posts');
    await pressButton('Close');
    await pressButton('Keep draft');

    await pressButton('Delete');
    await pressButton('Delete registration');

    await screen.findByText('No registrations yet');
    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });

  test('offers no eleventh photo', async () => {
    await openEditForm(10);

    expect(screen.getByText('Photos · 10 of 10')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Take stamped photo'}),
    ).toBeNull();
  });
});
