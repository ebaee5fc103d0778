import {waitUntil} from '../../dev/stack/waitUntil';
import type {NodeApp} from '../../dev/standIns/launchNodeApp';
import {findObject} from '../../services/database/repositories/objectRepository';
import {countOutboxRecords} from '../../services/database/repositories/outboxRepository';
import {listRegistrations} from '../../services/database/repositories/registrationRepository';
import {findWorkOrder} from '../../services/database/repositories/workOrderRepository';
import {backend, type ContractAccount} from '../support/backend';
import {createPhoto} from '../support/registrationBuilders';
import {launchAppOnServer} from '../support/serverApp';
import {
  createObject,
  createOrder,
  deleteOrder,
  updateOrder,
} from '../support/workOrderFixtures';

let worker: ContractAccount;
let app: NodeApp;
let objectIds: string[];
let orderId: string;

const addObject = async () =>
  (await createObject({orgId: worker.user.orgId})).id;
const readOrder = () => findWorkOrder(app.userServices.database, orderId);

beforeEach(async () => {
  worker = await backend.createAccount();
  objectIds = [await addObject(), await addObject()];
  orderId = (await createOrder({assigneeId: worker.user.id, objectIds})).id;
  app = await launchAppOnServer(worker);
  await app.userServices.sync.syncNow();
  app.phone.network.setOnline(false);
});

function markDone(id: string, fields = {}) {
  return app.userServices.workOrders.orders.markDone(
    {id: orderId, projectId: null},
    {id, lat: 67.25, lon: 15.4, roadRef: null},
    fields,
  );
}

async function reconnectAndSync() {
  app.phone.network.setOnline(true);
  await app.userServices.sync.syncNow();
  expect(await countOutboxRecords(app.userServices.database)).toMatchObject({
    pendingCount: 0,
  });
}

async function pullItems(path: string) {
  return (await worker.client.get(path)).data.items;
}

test("check 10: offline work completes the order and shows in a colleague's object history", async () => {
  await markDone(objectIds[0], {
    comment: 'Steamed open',
    addedPhotos: [await createPhoto(app)],
  });
  await markDone(objectIds[1]);

  await reconnectAndSync();
  const colleague = await launchAppOnServer(
    await backend.createAccount({orgId: worker.user.orgId}),
  );
  const {database, sync} = colleague.userServices;
  await sync.syncNow();

  const [entry] = await listRegistrations(
    database,
    {objectId: objectIds[0]},
    {limit: 10},
  );
  expect(await pullItems('/workorders')).toMatchObject([{status: 'completed'}]);
  expect(await pullItems('/objects')).toMatchObject([
    {lastWorkAt: expect.any(String)},
    {lastWorkAt: expect.any(String)},
  ]);
  expect(entry).toMatchObject({comment: 'Steamed open', photoCount: 1});
  expect((await findObject(database, objectIds[0]))?.lastWorkAt).toBe(
    entry.createdAt,
  );
});

test('undoing the last entry after a sync returns the order to in progress', async () => {
  await markDone(objectIds[0]);
  const entryId = await markDone(objectIds[1]);
  await reconnectAndSync();

  await app.userServices.workOrders.orders.deleteRegistration(entryId);
  await reconnectAndSync();

  expect(await pullItems('/workorders')).toMatchObject([
    {status: 'in_progress'},
  ]);
});

test('an offline completion survives an unrelated edit', async () => {
  await app.userServices.workOrders.orders.completeOrder(orderId, 'Frozen');
  await updateOrder({orderId, title: 'Steam culverts'});

  await reconnectAndSync();

  expect(await readOrder()).toMatchObject({
    title: 'Steam culverts',
    status: 'completed',
    completionComment: 'Frozen',
  });
});

test('an added object keeps an order that was completed offline in progress', async () => {
  await markDone(objectIds[0]);
  await markDone(objectIds[1]);
  await updateOrder({orderId, objectIds: [...objectIds, await addObject()]});

  await reconnectAndSync();

  expect(await readOrder()).toMatchObject({
    status: 'in_progress',
    doneCount: 2,
    objectCount: 3,
    isUnread: true,
    completionConflictAt: expect.any(Number),
  });
});

test('offline entries reach the server after the order was deleted', async () => {
  const id = await markDone(objectIds[0]);
  await deleteOrder({orderId});

  await reconnectAndSync();

  expect(await readOrder()).toBeNull();
  expect(await pullItems('/registrations')).toMatchObject([
    {id, deleted: false},
  ]);
});

test('an assignment reaches an open app through the socket, without polling', async () => {
  const {database, sync} = app.userServices;
  app.phone.network.setOnline(true);
  const pullAll = jest.spyOn(sync, 'pullAll');
  // The socket's "ready" message starts the last full pull.
  await waitUntil(() => pullAll.mock.calls.length > 0);
  await sync.waitUntilIdle();
  pullAll.mockClear();

  const {id} = await createOrder({assigneeId: worker.user.id});
  await waitUntil(async () => (await findWorkOrder(database, id)) !== null);

  expect(pullAll).not.toHaveBeenCalled();
});
