import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {driveThrough, setOnline} from '../../support/appEvents';
import {renderNavigator} from '../../support/navigatorDriver';
import {createProject} from '../../support/registrationBuilders';
import {actAsync} from '../../support/renderApp';
import {enterText, pressButton} from '../../support/userActions';

async function enterSearchText(text: string) {
  await pressButton('Search');
  await enterText('Road, reference or object', text);
}

test('choosing a reference shows the route to it', async () => {
  const app = await renderNavigator();
  await driveThrough(app, getE6Coordinate(600));

  await enterSearchText('E6 141 4200');
  await pressButton(/EV6 S141D1 m4200/);

  expect(screen.getByText('3.6 km · 3 min')).toBeVisible();
});

test('a chosen result is offered as a recent search', async () => {
  await renderNavigator();
  await enterSearchText('folla');
  await pressButton(/Follaveien/);
  await pressButton('End route');

  await pressButton('Search');

  expect(await screen.findByText('Follaveien')).toBeVisible();
});

test('the server adds roads in counties that are not stored', async () => {
  await renderNavigator();

  await enterSearchText('veien');

  expect(await screen.findByText('Tromsøysundvegen')).toBeVisible();
  expect(screen.getAllByText('Follaveien')).toHaveLength(1);
});

test('stored results do not wait for a slow server', async () => {
  const {server} = await renderNavigator();
  server.faults.add({type: 'holdResponse', path: '/search'});

  await enterSearchText('E6 S141 m7000');

  expect(
    await screen.findByText('There is no m7000. The range is m0–6000.'),
  ).toBeVisible();
});

test('finds a project offline', async () => {
  const app = await renderNavigator();
  await setOnline(app, false);
  await actAsync(() => createProject(app, {name: 'Sørfold bridges'}));

  await enterSearchText('sorfold');

  expect(await screen.findByText('Sørfold bridges')).toBeVisible();
});

test('an empty offline result says that only stored counties were searched', async () => {
  await setOnline(await renderNavigator(), false);

  await enterSearchText('Tromsøysundvegen');

  expect(
    await screen.findByText(/only the counties stored on this phone/),
  ).toBeVisible();
});

test('finds an object offline', async () => {
  const app = await renderNavigator();
  app.server.supervisor.createObject({
    orgId: app.user.orgId,
    name: 'Culvert 7896',
  });
  await actAsync(() => app.userServices.sync.syncNow());
  await setOnline(app, false);

  await enterSearchText('culvert 78');

  expect(await screen.findByText('Culvert 7896')).toBeVisible();
});
