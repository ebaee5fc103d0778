import {screen} from '@testing-library/react-native';
import {Gallery} from 'react-native-zoom-toolkit';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {getMapProps, pressMap} from '../../support/mapDriver';
import {renderOnRoad} from '../../support/navigatorDriver';
import {
  createPhoto,
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {actAsync} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import type {SignedInApp} from '../../support/testApp';
import {enterText, openTab, pressButton} from '../../support/userActions';

async function openProjects(app?: SignedInApp) {
  const renderedApp = await renderOnRoad(app);
  await openTab('Register');
  await pressButton('Projects');
  return renderedApp;
}

/** Opens a project that has one registration and one photo in its list. */
async function openProject() {
  const app = await launchAppWithRoadData();
  const projectId = await createProject(app);
  const registrationId = await createRegistration(app, {projectId});
  await app.userServices.registrations.photos.addToProject(
    await createPhoto(app),
    projectId,
  );
  await app.userServices.sync.run();
  await openProjects(app);
  await pressButton(/Fauske centre/);
  return {...app, projectId, registrationId};
}

test('a new project is centred on the current position', async () => {
  const {server} = await openProjects();
  await pressButton('New project');

  await enterText('Name', ' Fauske centre ');
  await pressButton('Save project');

  expect(
    await screen.findByText('Radius 500 m · You are here'),
  ).toBeOnTheScreen();
  expect(server.projects.listRecords()).toMatchObject([
    {name: 'Fauske centre', centerLat: getE6Coordinate(4219).lat},
  ]);
});

test('the form draws the typed radius around a centre picked on the map', async () => {
  await openProjects();
  await pressButton('New project');

  await pressMap(getE6Coordinate(1000));
  await enterText('Radius in metres', '2 000');

  expect(getMapProps().circles).toContainEqual(
    expect.objectContaining({center: getE6Coordinate(1000), radiusM: 2000}),
  );
});

test.each([
  ['Name', ' ', 'Enter a name of 1 to 80 characters.'],
  ['Radius in metres', '49', 'Enter a whole number from 50 to 50,000.'],
])('the form names the limits of "%s"', async (label, text, expected) => {
  await openProjects();
  await pressButton('New project');

  await enterText(label, text);
  await pressButton('Save project');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an untouched form closes without a question', async () => {
  await openProjects();
  await pressButton('New project');

  await pressButton('Close');

  expect(screen.queryByRole('button', {name: 'Save project'})).toBeNull();
});

test('a changed form asks before it closes', async () => {
  await openProjects();
  await pressButton('New project');
  await enterText('Name', 'Fauske');
  await pressButton('Close');

  expect(screen.getByText('Discard the changes?')).toBeOnTheScreen();
});

test("the detail shows the project's registrations on the map", async () => {
  const {registrationId} = await openProject();

  expect(getMapProps().markers.map(marker => marker.id)).toContain(
    registrationId,
  );
});

test('an edit renames the project', async () => {
  const {server, projectId} = await openProject();

  await pressButton('Edit');
  await enterText('Name', 'Fauske north');
  await pressButton('Save project');

  expect(
    await screen.findByRole('heading', {name: 'Fauske north'}),
  ).toBeOnTheScreen();
  expect(server.projects.listRecords()).toMatchObject([
    {id: projectId, name: 'Fauske north'},
  ]);
});

test('the photos of a deleted project stay within reach', async () => {
  await openProject();

  await pressButton('Delete');
  await pressButton('Delete project');
  await pressButton(/Photos without a project/);

  expect(
    await screen.findByRole('button', {name: 'Photo 1 of 1'}),
  ).toBeOnTheScreen();
});

test('a photo in the list can be deleted from the viewer', async () => {
  const {server} = await openProject();
  await pressButton(/Photo list/);
  await pressButton('Photo 1 of 1');

  await pressButton('Delete');
  await pressButton('Delete photo');

  expect(await screen.findByText('No photos here')).toBeOnTheScreen();
  expect(server.photos.listRecords()).toMatchObject([{deleted: true}]);
});

test('a sync does not render the gallery again, which would reset its zoom', async () => {
  const {userServices} = await openProject();
  await pressButton(/Photo list/);
  await pressButton('Photo 1 of 1');
  const {props} = screen.UNSAFE_getByType(Gallery);

  await actAsync(() => userServices.changes.emit(['photos']));

  expect(screen.UNSAFE_getByType(Gallery).props).toBe(props);
});
