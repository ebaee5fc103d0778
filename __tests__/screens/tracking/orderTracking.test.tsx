import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {createProject} from '../../support/registrationBuilders';
import {actAsync} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import {driveOnE6, recordTrack, startTrack} from '../../support/tracking';
import {renderTrackingTab} from '../../support/trackingDriver';
import {openTab, pressButton, selectOption} from '../../support/userActions';

async function launchAppWithOrder(title = 'Plough the E6') {
  const app = await launchAppWithRoadData();
  const projectId = await createProject(app, {center: {lat: 60, lon: 10}});
  const order = app.server.supervisor.createOrder({
    assigneeId: app.user.id,
    title,
    projectId,
  });
  await app.userServices.sync.syncNow();
  return {app, projectId, workOrderId: order.id};
}

async function pressTrackOrder(): Promise<void> {
  await openTab('Work Orders');
  await pressButton(/Plough the E6/);
  await pressButton(/Track this order/);
}

test('a track started from an order gets its project, not the nearest one', async () => {
  const {app, ...ids} = await launchAppWithOrder();
  await createProject(app, {center: getE6Coordinate(0)});
  await renderTrackingTab(app);

  await pressTrackOrder();
  await pressButton('Start tracking');
  await actAsync(() => driveOnE6(app, 0, 60));

  expect(app.server.tracks.listRecords()).toMatchObject([
    {name: 'Plough the E6', ...ids},
  ]);
});

test('a track started from an order keeps it when a route is picked', async () => {
  const {app, projectId, workOrderId} = await launchAppWithOrder();
  const route = app.server.createMaintenanceRoute(app.user.orgId, {projectId});
  await app.userServices.sync.syncNow();
  await renderTrackingTab(app);

  await pressTrackOrder();
  await pressButton('Pick a stretch');
  await selectOption(/Route 1/);
  await pressButton('Start tracking');

  expect(app.server.tracks.listRecords()).toMatchObject([
    {workOrderId, maintenanceRouteId: route.id},
  ]);
});

test('a start from an order is refused while a track records', async () => {
  const {app} = await launchAppWithOrder();
  await startTrack(app);
  await renderTrackingTab(app);

  await pressTrackOrder();

  expect(screen.getByText('A track is already recording')).toBeVisible();
});

test('a picked order names an unnamed stretch, within the length limit', async () => {
  const {app, workOrderId} = await launchAppWithOrder('x'.repeat(120));
  await renderTrackingTab(app);

  await pressButton('Start');
  await pressButton(/No work order/);
  await selectOption(/xxx/);
  await pressButton('Start tracking');

  expect(app.server.tracks.listRecords()).toMatchObject([
    {name: 'x'.repeat(80), workOrderId},
  ]);
});

test('a repeated start leaves out an order that is completed', async () => {
  const {app, workOrderId} = await launchAppWithOrder();
  await recordTrack(app, {workOrderId});
  await app.userServices.workOrders.orders.completeOrder(workOrderId);
  await renderTrackingTab(app);

  await pressButton('Start');

  expect(app.server.tracks.listRecords()).toMatchObject([
    {workOrderId},
    {workOrderId: null},
  ]);
});
