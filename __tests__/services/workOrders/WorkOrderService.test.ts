import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {findObject} from '../../../services/database/repositories/objectRepository';
import {findRegistration} from '../../../services/database/repositories/registrationRepository';
import {findWorkOrder} from '../../../services/database/repositories/workOrderRepository';
import type {WorkOrderService} from '../../../services/workOrders/WorkOrderService';
import {
  createPhoto,
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {storeRoadData} from '../../support/roadData';
import {
  addPhone,
  emitFixes,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';
import {assignOrder} from '../../support/workOrders';

let app: SignedInApp;
let orders: WorkOrderService;

beforeEach(async () => {
  app = await launchSignedInApp();
  orders = app.userServices.workOrders.orders;
});

/** Leaves the phone offline with the order stored. */
async function receiveOrder(metres = [1000, 2000], fields = {}) {
  const assignment = assignOrder(app, metres, fields);
  await app.userServices.sync.syncNow();
  app.phone.network.setOnline(false);
  return assignment;
}

const readOrder = (id: string) => findWorkOrder(app.userServices.database, id);
const readRegistration = (id: string) =>
  findRegistration(app.userServices.database, id);

test('the first done entry starts an assigned order', async () => {
  const {order, objects} = await receiveOrder();

  await orders.markDone(order, objects[0]);

  expect(await readOrder(order.id)).toMatchObject({
    status: 'in_progress',
    doneCount: 1,
    startedAt: app.clock.now(),
  });
});

test("a done entry is work performed in the order's project, with its comment and photos", async () => {
  const projectId = await createProject(app);
  const {order, objects} = await receiveOrder([1000], {projectId});

  const id = await orders.markDone(order, objects[0], {
    comment: ' Steamed ',
    addedPhotos: [await createPhoto(app)],
  });

  expect(await readRegistration(id)).toMatchObject({
    type: 'work_performed',
    workOrderId: order.id,
    objectId: objects[0].id,
    projectId,
    comment: 'Steamed',
    photoCount: 1,
  });
});

test.each([
  ['the GPS position on site', 1040, 'EV6 S141D1 m1040', 5],
  ["the object's position from elsewhere", 3000, 'EV6 S141D1 m1000', null],
])('a done entry gets %s', async (_name, metre, label, accuracyM) => {
  await storeRoadData(app);
  const {order, objects} = await receiveOrder();
  app.services.roads.position.subscribe(() => {});
  await emitFixes(app, [{...getE6Coordinate(metre), accuracyM: 5}]);

  const id = await orders.markDone(order, objects[0]);

  expect((await readRegistration(id))?.location).toMatchObject({
    accuracyM,
    roadRef: {label},
  });
});

test("a done entry outside the stored counties gets the object's reference", async () => {
  const {order, objects} = await receiveOrder([1000]);

  const id = await orders.markDone(order, objects[0]);

  expect((await readRegistration(id))?.location.roadRef).toMatchObject({
    label: 'EV6 S141D1 m1000',
    metre: 1000,
  });
});

test('a second entry for a done object does not complete the order', async () => {
  const {order, objects} = await receiveOrder();
  await orders.markDone(order, objects[0]);

  await orders.markDone(order, objects[0]);

  expect(await readOrder(order.id)).toMatchObject({
    status: 'in_progress',
    doneCount: 1,
  });
});

test('undoing the entry that completed the order returns it to in progress', async () => {
  const {order, objects} = await receiveOrder([1000]);
  const id = await orders.markDone(order, objects[0]);
  expect((await readOrder(order.id))?.status).toBe('completed');

  await orders.deleteRegistration(id);

  expect(await readOrder(order.id)).toMatchObject({
    status: 'in_progress',
    doneCount: 0,
    completedAt: null,
  });
});

test('undoing one of two entries restores the earlier lastWorkAt and keeps the order completed', async () => {
  const {order, objects} = await receiveOrder([1000]);
  const firstTime = app.clock.now();
  await orders.markDone(order, objects[0]);
  await app.clock.advance(60_000);
  const id = await orders.markDone(order, objects[0]);

  await orders.deleteRegistration(id);

  expect(
    (await findObject(app.userServices.database, objects[0].id))?.lastWorkAt,
  ).toBe(firstTime);
  expect((await readOrder(order.id))?.status).toBe('completed');
});

test.each(['', '  \n', 'x'.repeat(2001)])(
  'a partial completion refuses a blank or oversized comment (%#)',
  async comment => {
    const {order} = await receiveOrder();

    await expect(orders.completeOrder(order.id, comment)).rejects.toMatchObject(
      {name: 'ZodError'},
    );
  },
);

test('a failed transition also rolls back its done entry', async () => {
  const {order, objects} = await receiveOrder([1000]);
  app.phone.databases.statements.subscribe(sql => {
    if (sql.startsWith('UPDATE work_order_states')) {
      throw new Error('disk I/O error');
    }
  });

  await expect(orders.markDone(order, objects[0])).rejects.toThrow(
    'disk I/O error',
  );

  expect(await readOrder(order.id)).toMatchObject({
    status: 'assigned',
    doneCount: 0,
    syncState: 'synced',
  });
});

test('a supervisor cannot start an order or mark an object done', async () => {
  const {order, objects} = await receiveOrder();
  const user = app.server.accounts.createUser({role: 'supervisor'});
  const {workOrders} = (await launchSignedInApp(addPhone({...app, user})))
    .userServices;

  await expect(workOrders.orders.startOrder(order.id)).rejects.toThrow(
    'role=supervisor',
  );
  await expect(workOrders.orders.markDone(order, objects[0])).rejects.toThrow(
    'role=supervisor',
  );
});

describe('a finding, offline', () => {
  async function receiveFindingOrder(objectId: string | null) {
    const id = await createRegistration(app, {objectId});
    await app.userServices.sync.syncNow();
    const assignment = await receiveOrder([1000], {findingIds: [id]});
    return {
      ...assignment,
      readResolvedAt: async () =>
        (await readRegistration(id))?.followUp?.resolvedAt,
    };
  }

  test('is resolved when its object is done', async () => {
    const object = app.server.supervisor.createObject({orgId: app.user.orgId});
    const {order, readResolvedAt} = await receiveFindingOrder(object.id);
    expect(await readResolvedAt()).toBeNull();

    await orders.markDone(order, object);

    expect(await readResolvedAt()).toBe(app.clock.now());
  });

  test('without an object is resolved by a full completion', async () => {
    const {order, objects, readResolvedAt} = await receiveFindingOrder(null);

    await orders.markDone(order, objects[0]);

    expect(await readResolvedAt()).toBe(app.clock.now());
  });

  test('without an object is not resolved by a partial completion', async () => {
    const {order, readResolvedAt} = await receiveFindingOrder(null);

    await orders.completeOrder(order.id, 'Frozen');

    expect(await readResolvedAt()).toBeNull();
  });
});
