import {screen, waitFor} from '@testing-library/react-native';
import {lightTheme} from '../../../components/common/theme';
import {
  getE6Coordinate,
  getStreetCoordinate,
} from '../../../dev/fakeServer/roadFixture';
import {getDistanceM} from '../../../models/geometry';
import type {Coordinate} from '../../../models/position';
import {driveThrough} from '../../support/appEvents';
import {corruptTable} from '../../support/corruption';
import {getMapProps, longPressMap, panMap} from '../../support/mapDriver';
import {renderNavigator} from '../../support/navigatorDriver';
import {createRegistration} from '../../support/registrationBuilders';
import {actAsync} from '../../support/renderApp';
import {createEnvironment} from '../../support/testApp';
import {openTab, pressButton} from '../../support/userActions';

const GREYED_OUT = {color: lightTheme.colors.outline};

/** The cards shift the centre of the visible map a little. */
function isMapCentredOn(coordinate: Coordinate) {
  return getDistanceM(getMapProps().camera.center, coordinate) < 100;
}

test('Copy includes the municipality of a municipal road', async () => {
  const app = await renderNavigator();
  await driveThrough(app, getStreetCoordinate(120));

  await pressButton('Copy');

  expect(app.phone.system.clipboardText).toBe('1841 KV1010 S1D1 m120');
});

test('an accuracy over 25 m greys out the reference', async () => {
  const app = await renderNavigator();

  await driveThrough(app, {...getE6Coordinate(4200), accuracyM: 26});

  expect(screen.getByText('±26 m · low accuracy')).toBeVisible();
  expect(screen.getByText('4200')).toHaveStyle(GREYED_OUT);
});

test('a stale reference is greyed out and shows its age', async () => {
  const app = await renderNavigator();
  await driveThrough(app, getE6Coordinate(4200));

  await actAsync(() => app.clock.advance(12_000));

  expect(screen.getByText('No GPS for 12 s')).toBeVisible();
  expect(screen.getByText('4200')).toHaveStyle(GREYED_OUT);
});

test('says that there is no road data outside the stored counties', async () => {
  const app = await renderNavigator();

  await driveThrough(app, {lat: 59.9, lon: 10.7});

  expect(screen.getByText('No road data for this area')).toBeVisible();
});

test('says that the road data is unreadable when a lookup finds corruption', async () => {
  const app = await renderNavigator();
  corruptTable(app, 'road_segments');

  await driveThrough(app, getE6Coordinate(4200));

  expect(screen.getByText('The road data cannot be read')).toBeVisible();
});

test('offers the system settings when location services are off', async () => {
  const {phone} = await renderNavigator();
  await actAsync(() => phone.geolocation.setAvailable(false));

  await pressButton('Open settings');

  expect(phone.permissions.settingsOpenCount).toBe(1);
});

test('keeps the screen on only while it is shown', async () => {
  const {phone} = await renderNavigator();
  const wasKeptAwake = phone.system.isKeptAwake;

  await openTab('Settings');

  expect([wasKeptAwake, phone.system.isKeptAwake]).toEqual([true, false]);
});

test('stops GPS when another tab is shown', async () => {
  const {phone} = await renderNavigator();

  await openTab('Settings');

  expect(phone.geolocation.getWatcherCount()).toBe(0);
});

describe('after a pan', () => {
  beforeEach(async () => {
    const app = await renderNavigator();
    await driveThrough(app, getE6Coordinate(100));
    await panMap(getE6Coordinate(3000));
    await driveThrough(app, getE6Coordinate(120));
  });

  test('the map does not follow the position', () => {
    expect(isMapCentredOn(getE6Coordinate(3000))).toBe(true);
  });

  test('the recentre button returns to the position', async () => {
    await pressButton('Follow my position');

    expect(isMapCentredOn(getE6Coordinate(120))).toBe(true);
  });
});

test('following resumes by itself while driving', async () => {
  const app = await renderNavigator();
  await panMap(getE6Coordinate(3000));

  await actAsync(() => app.clock.advance(15_000));
  await driveThrough(app, {...getE6Coordinate(100), speedMps: 15});

  expect(isMapCentredOn(getE6Coordinate(100))).toBe(true);
});

test('shows a nearby registration on the map', async () => {
  const app = await renderNavigator();
  await driveThrough(app, getE6Coordinate(100));
  const coordinate = getE6Coordinate(180);

  await actAsync(() =>
    createRegistration(app, {
      location: {...coordinate, accuracyM: 4, roadRef: null},
    }),
  );

  await waitFor(() =>
    expect(getMapProps().markers).toContainEqual(
      expect.objectContaining({
        coordinate: expect.objectContaining(coordinate),
      }),
    ),
  );
});

describe('a long press', () => {
  test('copies the nearest reference', async () => {
    const {phone} = await renderNavigator();
    await longPressMap(getE6Coordinate(2500, 7));

    await pressButton('Copy');

    expect(phone.system.clipboardText).toBe('EV6 S141D100 m500');
  });

  test("gives the pin the panel's part of the map", async () => {
    await renderNavigator();
    const paddingWithPanel = getMapProps().padding.top;

    await longPressMap(getE6Coordinate(2500));

    expect(getMapProps().padding.top).toBeLessThan(paddingWithPanel);
  });

  test('shares the reference with its name and coordinates', async () => {
    const {phone} = await renderNavigator();
    await longPressMap(getE6Coordinate(1000));

    await pressButton('Share');

    expect(phone.system.sharedTexts).toEqual([
      'EV6 S141D1 m1000\nFollaveien\n67.25899, 15.39000',
    ]);
  });

  test('starts a registration at that point', async () => {
    await renderNavigator();
    await longPressMap(getE6Coordinate(1000));

    await pressButton('New registration here');

    expect(
      await screen.findByRole('heading', {name: 'New registration'}),
    ).toBeVisible();
    expect(await screen.findByText('EV6 S141D1 m1000')).toBeVisible();
  });
});

test('a supervisor gets no button that writes', async () => {
  await renderNavigator(createEnvironment({role: 'supervisor'}));

  await longPressMap(getE6Coordinate(1000));

  await screen.findByRole('button', {name: 'Route here'});
  expect(screen.queryByRole('button', {name: /registration|photo/})).toBeNull();
});
