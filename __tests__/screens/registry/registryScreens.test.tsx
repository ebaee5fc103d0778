import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {setOnline, syncRenderedApp} from '../../support/appEvents';
import {getMapProps, panMap} from '../../support/mapDriver';
import {createPhoto} from '../../support/registrationBuilders';
import {
  addPhone,
  createEnvironment,
  launchSignedInApp,
  type TestEnvironment,
} from '../../support/testApp';
import {
  enterText,
  openTab,
  pressButton,
  pressByLabel,
} from '../../support/userActions';
import {renderOrderList} from '../../support/workOrderDriver';
import {assignOrder, createCulvert} from '../../support/workOrders';

let environment: TestEnvironment;

beforeEach(() => {
  environment = createEnvironment();
});

async function renderRegistry() {
  const app = await renderOrderList(environment);
  await pressButton('Object Registry');
  return app;
}

describe('offline', () => {
  beforeEach(async () => {
    createCulvert(environment, 4200);
    createCulvert(environment, 4300, {name: 'Sand trap', kind: 'manhole'});
    await setOnline(await renderRegistry(), false);
  });

  test('a search shows only the matching objects', async () => {
    await enterText('Name, kind or reference', 'sand');

    expect(screen.getByText('Sand trap')).toBeOnTheScreen();
    expect(screen.queryByText('Culvert 4200')).toBeNull();
  });

  test('a search and a kind that match nothing together can be cleared', async () => {
    await enterText('Name, kind or reference', 'sand');
    await pressButton('Culvert');

    await pressButton('Show all objects');

    expect(await screen.findByText('Culvert 4200')).toBeOnTheScreen();
    expect(screen.getByText('Sand trap')).toBeOnTheScreen();
  });
});

test('a cluster zooms in, and then lists the objects that share a position', async () => {
  createCulvert(environment, 4200, {name: 'Speed limit'});
  createCulvert(environment, 4200, {name: 'Moose warning'});
  await renderRegistry();
  await pressButton('Show on the map');
  await panMap(getE6Coordinate(4200), 16);

  await pressByLabel('2 objects');
  expect(getMapProps().camera.zoom).toBe(18);
  await pressByLabel('2 objects');
  await screen.findByText('Speed limit');
  await pressButton(/Moose warning/);

  expect(
    await screen.findByRole('heading', {name: 'Moose warning'}),
  ).toBeOnTheScreen();
});

test("the detail shows attributes, and a colleague's entry with its photo", async () => {
  const colleagueEnvironment = addPhone({
    ...environment,
    user: environment.server.accounts.createUser(),
  });
  const {order, objects} = assignOrder(colleagueEnvironment, [4200]);
  environment.server.objects.patchRecord(objects[0].id, {
    attributes: {Material: 'Concrete'},
  });
  const colleague = await launchSignedInApp(colleagueEnvironment);
  await colleague.userServices.workOrders.orders.markDone(order, objects[0], {
    comment: 'Steamed open',
    addedPhotos: [await createPhoto(colleague)],
  });
  await colleague.userServices.sync.syncNow();
  await renderRegistry();

  await pressButton(/Culvert 4200/);

  expect(await screen.findByText('Concrete')).toBeOnTheScreen();
  expect(await screen.findByText('Steamed open')).toBeOnTheScreen();
  expect(screen.getByText('15 Jan, 09:00 · Truck 2')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: 'Photo 1 of 1'}),
  ).toBeOnTheScreen();
});

test('a new registration for a distant object is linked to it and placed on it', async () => {
  const {id: objectId} = createCulvert(environment, 1000);
  const app = await renderRegistry();
  await pressButton(/Culvert 1000/);

  await pressButton('New registration');
  await pressButton('Save registration');
  await syncRenderedApp(app);

  expect(app.server.registrations.listRecords()).toMatchObject([
    {objectId, roadRef: {label: 'EV6 S141D1 m1000'}},
  ]);
  expect(screen.getByText('15 Jan, 09:00 · Truck 1')).toBeOnTheScreen();
});

test('the registration form suggests an object on site, and one tap links it', async () => {
  const {id: objectId} = createCulvert(environment, 4225);
  createCulvert(environment, 5000);
  const app = await renderOrderList(environment);
  await openTab('Navigator');
  await pressButton('New registration');
  await screen.findByText(/Culvert 4225/);
  expect(screen.queryByText(/Culvert 5000/)).toBeNull();

  await pressButton(/^Culvert 4225/);
  await screen.findByRole('button', {name: /Object: Culvert 4225 · 6\sm away/});
  await pressButton('Save registration');
  await syncRenderedApp(app);

  expect(app.server.registrations.listRecords()).toMatchObject([{objectId}]);
});
