import {screen} from '@testing-library/react-native';
import {
  getE6Coordinate,
  getRv80Coordinate,
} from '../../../dev/fakeServer/roadFixture';
import type {Coordinate} from '../../../models/position';
import {HOUR_MS} from '../../../utils/time';
import {driveThrough, setOnline} from '../../support/appEvents';
import {getMapProps, longPressMap} from '../../support/mapDriver';
import {renderNavigator} from '../../support/navigatorDriver';
import {actAsync, renderRestartedApp} from '../../support/renderApp';
import type {SignedInApp} from '../../support/testApp';
import {pressButton} from '../../support/userActions';

async function renderAtMetre(metre: number) {
  const app = await renderNavigator();
  await driveThrough(app, getE6Coordinate(metre));
  return app;
}

async function startRouteTo(coordinate: Coordinate) {
  await longPressMap(coordinate);
  await pressButton('Route here');
}

function hasRouteLine() {
  return getMapProps().polylines.some(({id}) => id === 'route');
}

test('the route and the distance left survive lost coverage', async () => {
  const app = await renderAtMetre(1000);
  await startRouteTo(getE6Coordinate(5000));

  await setOnline(app, false);
  await driveThrough(app, getE6Coordinate(3500));

  expect(hasRouteLine()).toBe(true);
  expect(screen.getByText('1.5 km · 2 min')).toBeVisible();
});

test('leaving the route fetches a new one', async () => {
  const app = await renderAtMetre(1000);
  await startRouteTo(getE6Coordinate(5000));

  await actAsync(() => app.clock.advance(9000));
  await driveThrough(app, getE6Coordinate(700));

  expect(screen.getByText('4.3 km · 4 min')).toBeVisible();
});

test('offline, a destination shows its marker, distance and direction', async () => {
  await setOnline(await renderAtMetre(1000), false);

  await startRouteTo(getRv80Coordinate(1000));

  expect(screen.getByLabelText('Destination: RV80 S1D1 m1000')).toBeVisible();
  expect(screen.getByText('1.4 km south-west')).toBeVisible();
});

test('the route is fetched when coverage returns', async () => {
  const app = await renderAtMetre(1000);
  await setOnline(app, false);
  await startRouteTo(getE6Coordinate(5000));

  await setOnline(app, true);

  expect(await screen.findByText('4.0 km · 4 min')).toBeVisible();
});

test('says why there is no route', async () => {
  await renderAtMetre(1000);

  await startRouteTo(getE6Coordinate(1000, 3000));

  expect(
    screen.getByText('No route. It is too far from a road.'),
  ).toBeVisible();
});

test('a late answer for a replaced destination is ignored', async () => {
  const app = await renderAtMetre(1000);
  const releaseResponse = app.server.faults.add({
    type: 'holdResponse',
    path: '/route',
    count: 1,
  });
  await startRouteTo(getE6Coordinate(5000));
  await startRouteTo(getE6Coordinate(1500));

  await actAsync(releaseResponse);

  expect(screen.getByText('500 m · 1 min')).toBeVisible();
});

test('reports arrival', async () => {
  const app = await renderAtMetre(1000);
  await startRouteTo(getE6Coordinate(1500));

  await driveThrough(app, getE6Coordinate(1480));

  expect(screen.getByText('You have arrived')).toBeVisible();
});

test('ending the route removes its line', async () => {
  await renderAtMetre(1000);
  await startRouteTo(getE6Coordinate(5000));

  await pressButton('End route');

  expect(hasRouteLine()).toBe(false);
});

describe('after the process is killed', () => {
  let app: SignedInApp;

  beforeEach(async () => {
    app = await renderAtMetre(1000);
    await startRouteTo(getE6Coordinate(5000));
  });

  test('the route continues without coverage', async () => {
    await setOnline(app, false);

    await driveThrough(await renderRestartedApp(app), getE6Coordinate(3500));

    expect(screen.getByText('1.5 km · 2 min')).toBeVisible();
  });

  test.each([
    ['was ended', () => pressButton('End route')],
    ['reached its destination', () => driveThrough(app, getE6Coordinate(5000))],
    [
      'is 12 hours old',
      () => app.clock.setTime(app.clock.now() + 12 * HOUR_MS),
    ],
  ])('a route that %s is not restored', async (_name, finishRoute) => {
    await finishRoute();

    await renderRestartedApp(app);

    expect(screen.getByRole('button', {name: 'Search'})).toBeVisible();
  });
});
