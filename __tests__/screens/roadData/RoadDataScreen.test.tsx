import {screen} from '@testing-library/react-native';
import {NORDLAND} from '../../../dev/fakeServer/roadFixture';
import {ROAD_DATABASE_FILE_NAME} from '../../../services/database/RoadDatabase';
import {setOnline} from '../../support/appEvents';
import {corruptFile} from '../../support/corruption';
import {getMapProps} from '../../support/mapDriver';
import {renderNavigator} from '../../support/navigatorDriver';
import {renderApp, renderRestartedApp} from '../../support/renderApp';
import {matchPageRequest} from '../../support/roadData';
import {launchSignedInApp} from '../../support/testApp';
import {openTab, pressButton} from '../../support/userActions';

async function renderFirstRun() {
  return renderApp(await launchSignedInApp());
}

test('the first run mounts a map, which Android must start once online', async () => {
  await renderFirstRun();

  expect(getMapProps()).toBeDefined();
});

test('a download shows its progress', async () => {
  const {server} = await renderFirstRun();
  server.faults.add({type: 'holdResponse', matches: matchPageRequest(3)});

  await pressButton('Download Nordland');

  expect(screen.getByText('3.2 of 8.0 MB')).toBeVisible();
});

test('a cancelled county can be downloaded again', async () => {
  const {server} = await renderFirstRun();
  server.faults.add({
    type: 'holdResponse',
    matches: matchPageRequest(3),
    count: 1,
  });
  await pressButton('Download Nordland');

  await pressButton('Cancel');
  await pressButton('Download Nordland');

  expect(screen.getByText('8.0 MB · downloaded today')).toBeVisible();
});

describe('a failed download', () => {
  beforeEach(async () => {
    const {server} = await renderFirstRun();
    server.faults.add({
      type: 'offline',
      matches: matchPageRequest(3),
      count: 1,
    });
    await pressButton('Download Nordland');
  });

  test('says where it stopped', () => {
    expect(screen.getByText('Connection lost at 40%')).toBeVisible();
  });

  test('can be retried', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Ready')).toBeVisible();
  });
});

describe('a corrupt file', () => {
  beforeEach(async () => {
    const app = await renderNavigator();
    corruptFile(app, ROAD_DATABASE_FILE_NAME);
    await renderRestartedApp(app);
  });

  test('is reported again by Try again', async () => {
    await pressButton('Try again');

    expect(screen.getByText('It still does not work.')).toBeOnTheScreen();
  });

  test('can be replaced by a new download', async () => {
    await pressButton('Remove road data');
    await pressButton('Remove');

    await pressButton('Download Nordland');

    expect(screen.getByText('Ready')).toBeVisible();
  });
});

test('says how much space a county needs', async () => {
  const {server, phone} = await renderFirstRun();
  server.roads.publishArea(NORDLAND, {segmentCount: 100_000});
  phone.disk.freeBytes = 10_000_000;

  await pressButton('Download Nordland');

  expect(
    screen.getByText('Not enough space. It needs about 30 MB on the phone.'),
  ).toBeVisible();
});

test('the list loads when the connection returns', async () => {
  const app = await launchSignedInApp();
  app.phone.network.setOnline(false);
  await renderApp(app);
  expect(screen.getByText('No connection')).toBeVisible();

  await setOnline(app, true);

  expect(await screen.findByText('Nordland')).toBeVisible();
});

test('a list that failed to load can be retried', async () => {
  const app = await launchSignedInApp();
  app.server.faults.add({type: 'offline', path: '/roaddata/areas', count: 1});
  await renderApp(app);
  await screen.findByText('Could not load the counties');

  await pressButton('Try again');

  expect(await screen.findByText('Nordland')).toBeVisible();
});

test('Settings leads to an available update', async () => {
  const {server} = await renderNavigator();
  server.roads.publishArea(NORDLAND);

  await openTab('Settings');
  await pressButton(/Update available/);
  await pressButton('Update');

  expect(await screen.findByText('Ready')).toBeVisible();
});

test('removing the last county disables the Navigator', async () => {
  await renderNavigator();
  await openTab('Settings');
  await pressButton(/Road data/);

  await pressButton('Remove Nordland');
  await pressButton('Remove');

  await pressButton('Back');
  await openTab('Navigator');
  expect(screen.getByText('Download a county first')).toBeVisible();
});
