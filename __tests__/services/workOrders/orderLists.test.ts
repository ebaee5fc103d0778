import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {buildRelativeDateRange} from '../../../models/dateRange';
import {getRegion} from '../../../models/mapCamera';
import type {WorkOrderFilter} from '../../../models/workOrder';
import {listOrderClusters} from '../../../services/database/repositories/objectClusterRepository';
import {listOrderItems} from '../../../services/database/repositories/orderItemRepository';
import {listWorkOrders} from '../../../services/database/repositories/workOrderRepository';
import {launchSignedInApp, type SignedInApp} from '../../support/testApp';
import {assignOrder} from '../../support/workOrders';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
});

describe('orders on 15 January', () => {
  beforeEach(async () => {
    const assign = (title: string, dueDate: string | null) =>
      assignOrder(app, [], {title, dueDate}).order.id;
    assign('undated', null);
    assign('day 22', '2027-01-22');
    assign('today', '2027-01-15');
    assign('late', '2027-01-14');
    const startedId = assign('started', '2027-01-21');
    const completedId = assign('completed', '2027-01-01');
    await app.userServices.sync.syncNow();
    await app.userServices.workOrders.orders.startOrder(startedId);
    await app.userServices.workOrders.orders.completeOrder(completedId);
  });

  async function listTitles(filter: WorkOrderFilter) {
    return (await listWorkOrders(app.userServices.database, filter, 50)).map(
      order => order.title,
    );
  }

  test('are grouped by status and ordered by due date', async () => {
    expect(await listTitles({})).toEqual([
      'started',
      'late',
      'today',
      'day 22',
      'undated',
      'completed',
    ]);
  });

  test('are overdue from the day after the due date, unless completed', async () => {
    expect(await listTitles({overdueOn: '2027-01-15'})).toEqual(['late']);
  });

  test('match a due range on its first and last day', async () => {
    expect(
      await listTitles({dueRange: buildRelativeDateRange(app.clock.now(), 6)}),
    ).toEqual(['started', 'today']);
  });
});

test('open objects come first by distance, then done ones with the latest first', async () => {
  const {database, sync, workOrders} = app.userServices;
  const {order, objects} = assignOrder(app, [3000, 100, 1000, 2500, 4000]);
  await sync.syncNow();
  await workOrders.orders.markDone(order, objects[0]);
  await app.clock.advance(1000);
  await workOrders.orders.markDone(order, objects[1]);

  const items = await listOrderItems(database, order.id, {
    origin: getE6Coordinate(3000),
    limit: 50,
  });

  expect(items.map(item => item.name)).toEqual(
    [2500, 4000, 1000, 100, 3000].map(metre => `Culvert ${metre}`),
  );
});

test('an order with 5,000 objects is a few map markers that count every object', async () => {
  const {database, sync, workOrders} = app.userServices;
  const {order, objects} = assignOrder(
    app,
    Array.from({length: 5000}, (_, metre) => metre),
  );
  await sync.syncNow();
  app.phone.network.setOnline(false);
  await workOrders.orders.markDone(order, objects[7]);
  const region = getRegion(
    {center: getE6Coordinate(2500), zoom: 11},
    {width: 390, height: 260},
  );

  const clusters = await listOrderClusters(database, region, order.id);

  expect(clusters.length).toBeLessThan(10);
  expect(clusters.reduce((sum, cluster) => sum + cluster.objectCount, 0)).toBe(
    5000,
  );
  expect(clusters.reduce((sum, cluster) => sum + cluster.doneCount, 0)).toBe(1);
});
