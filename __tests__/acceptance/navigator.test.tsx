import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {driveThrough, setOnline} from '../support/appEvents';
import {renderNavigator} from '../support/navigatorDriver';
import {renderApp} from '../support/renderApp';
import {pressButton, submitSignIn} from '../support/userActions';

test('check 1: after the first sign-in, the Navigator is disabled until a county is ready', async () => {
  const app = await renderApp();

  await submitSignIn(app.user.email);
  expect(await screen.findByRole('heading', {name: 'Road data'})).toBeVisible();

  await pressButton('Back');
  expect(screen.getByText('Download a county first')).toBeVisible();

  await pressButton('Download road data');
  await pressButton('Download Nordland');
  await pressButton('Open Navigator');
  await driveThrough(app, getE6Coordinate(100));
  expect(screen.getByLabelText('EV6 S141D1 m100')).toBeVisible();
});

test('check 3: offline, the metre value changes as the position moves', async () => {
  const app = await renderNavigator();
  await setOnline(app, false);

  await driveThrough(app, getE6Coordinate(4200, 2));
  expect(screen.getByText('EV6 S141D1')).toBeVisible();
  expect(screen.getByText('4200')).toBeVisible();

  await driveThrough(app, getE6Coordinate(4219, 2));
  expect(screen.getByText('4219')).toBeVisible();
});

test('check 4: 60 m from any road, the panel shows "Not on road network" and the distance', async () => {
  const app = await renderNavigator();

  await driveThrough(app, getE6Coordinate(4200, 60));

  expect(screen.getByText('Not on road network')).toBeVisible();
  expect(screen.getByText('60 m')).toBeVisible();
});
