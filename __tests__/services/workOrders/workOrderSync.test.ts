import {findWorkOrder} from '../../../services/database/repositories/workOrderRepository';
import {countPendingRecords} from '../../support/outboxItems';
import {
  addPhone,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';
import {createProject} from '../../support/registrationBuilders';
import {assignOrder} from '../../support/workOrders';

let app: SignedInApp;
let order: ReturnType<typeof assignOrder>['order'];
let objects: ReturnType<typeof assignOrder>['objects'];

const syncApp = () => app.userServices.sync.syncNow();
const readOrder = async ({userServices} = app) =>
  (await findWorkOrder(userServices.database, order.id))!;
const markDone = (index: number) =>
  app.userServices.workOrders.orders.markDone(order, objects[index]);

beforeEach(async () => {
  app = await launchSignedInApp();
  ({order, objects} = assignOrder(app, [1000, 2000]));
  await syncApp();
});

test("a pull applies the supervisor's edit and keeps a pending Start", async () => {
  app.server.faults.add({path: '/sync/outbox', type: 'status', status: 503});
  await app.userServices.workOrders.orders.startOrder(order.id);
  app.server.supervisor.updateOrder({
    orderId: order.id,
    title: 'Steam culverts',
    objectIds: [objects[0].id],
  });

  await syncApp();

  expect(await readOrder()).toMatchObject({
    title: 'Steam culverts',
    objectCount: 1,
    status: 'in_progress',
    syncState: 'pending',
  });
});

test('a refused entry leaves its completed order completed, and marks it as failed', async () => {
  app.phone.network.setOnline(false);
  await markDone(0);
  await markDone(1);
  app.server.faults.add({
    path: '/sync/outbox',
    type: 'status',
    status: 400,
    count: 1,
  });

  app.phone.network.setOnline(true);
  await syncApp();

  expect(app.server.workOrders.listRecords()).toMatchObject([
    {status: 'in_progress'},
  ]);
  expect(await readOrder()).toMatchObject({
    status: 'completed',
    syncState: 'failed',
  });
});

test.each(['reassigned', 'deleted'])(
  'offline entries are kept when the order is %s',
  async change => {
    const {accounts, supervisor, registrations} = app.server;
    app.phone.network.setOnline(false);
    const ids = [await markDone(0), await markDone(1)];
    if (change === 'deleted') {
      supervisor.deleteOrder({orderId: order.id});
    } else {
      supervisor.updateOrder({
        orderId: order.id,
        assigneeId: accounts.createUser().id,
      });
    }

    app.phone.network.setOnline(true);
    await syncApp();

    expect(await readOrder()).toBeNull();
    expect(registrations.listRecords().map(entry => entry.id)).toEqual(ids);
    expect(await countPendingRecords(app)).toBe(0);
  },
);

test('an order that is reassigned and assigned back keeps its pending Start', async () => {
  const {accounts, faults, supervisor} = app.server;
  faults.add({path: '/sync/outbox', type: 'status', status: 503});
  await app.userServices.workOrders.orders.startOrder(order.id);
  supervisor.updateOrder({
    orderId: order.id,
    assigneeId: accounts.createUser().id,
  });
  await syncApp();
  expect(await readOrder()).toBeNull();

  supervisor.updateOrder({orderId: order.id, assigneeId: app.user.id});
  await syncApp();

  expect(await readOrder()).toMatchObject({
    status: 'in_progress',
    syncState: 'pending',
  });
});

test('an opened order does not become new again when it is edited', async () => {
  expect((await readOrder()).isUnread).toBe(true);
  await app.userServices.workOrders.orders.markRead(await readOrder());
  await app.clock.advance(1000);

  app.server.supervisor.updateOrder({
    orderId: order.id,
    title: 'Steam culverts',
  });
  await syncApp();

  expect((await readOrder()).isUnread).toBe(false);
});

test('a started order is not new on a second phone', async () => {
  await markDone(0);
  await syncApp();

  const secondApp = await launchSignedInApp(addPhone(app));

  expect((await readOrder(secondApp)).isUnread).toBe(false);
});

test("a reassigned order is new to its assignee, with the colleague's progress", async () => {
  const user = app.server.accounts.createUser();
  await markDone(0);
  await app.clock.advance(1000);
  app.server.supervisor.updateOrder({orderId: order.id, assigneeId: user.id});

  const colleagueApp = await launchSignedInApp(addPhone({...app, user}));

  expect(await readOrder(colleagueApp)).toMatchObject({
    isUnread: true,
    status: 'in_progress',
    doneCount: 1,
  });
});

test("a client with the order's project sees its progress", async () => {
  const projectId = await createProject(app);
  await markDone(0);
  await syncApp();
  app.server.supervisor.updateOrder({orderId: order.id, projectId});
  const user = app.server.accounts.createUser({role: 'client'});
  app.server.projectGrants.set(user.id, [projectId]);

  const clientApp = await launchSignedInApp(addPhone({...app, user}));

  expect(await readOrder(clientApp)).toMatchObject({
    doneCount: 1,
    objectCount: 2,
  });
});
