import {backend, type ContractAccount} from '../support/backend';
import {
  createObject,
  createOrder,
  deleteObject,
  deleteOrder,
  updateOrder,
} from '../support/workOrderFixtures';

const TIME = '2027-01-05T08:00:00Z';
const LATER_TIME = '2027-01-05T09:00:00Z';

let worker: ContractAccount;
let objectIds: string[];
let orderId: string;

async function addObject(fields = {}) {
  return (await createObject({orgId: worker.user.orgId, ...fields})).id;
}

beforeEach(async () => {
  worker = await backend.createAccount();
  objectIds = [await addObject(), await addObject()];
  orderId = (
    await createOrder({
      assigneeId: worker.user.id,
      dueDate: '2027-01-20',
      objectIds,
    })
  ).id;
});

async function pullRecord(path: string, id: string, account = worker) {
  return (await account.client.get(path)).data.items.find(
    (item: {id: string}) => item.id === id,
  );
}

const pullOrder = () => pullRecord('/workorders', orderId);

function sendTransition(transition: string, fields = {}, entityId = orderId) {
  return worker.sendOutboxItem({
    entity: 'workOrder',
    entityId,
    op: 'update',
    payload: {transition, occurredAt: TIME, ...fields},
  });
}

const sendCompletion = (comment = '') =>
  sendTransition('complete', {comment, knownObjectIds: objectIds});

async function sendEntry(objectId: string | null, fields = {}) {
  const entityId = crypto.randomUUID();
  await worker.sendOutboxItem({
    entity: 'registration',
    entityId,
    op: 'create',
    payload: {
      type: 'work_performed',
      workOrderId: orderId,
      objectId,
      projectId: null,
      category: '',
      comment: '',
      lat: 67.25,
      lon: 15.4,
      accuracyM: null,
      roadRef: null,
      createdAt: TIME,
      ...fields,
    },
  });
  return entityId;
}

function deleteEntry(entityId: string) {
  return worker.sendOutboxItem({
    entity: 'registration',
    entityId,
    op: 'delete',
    payload: {},
  });
}

test('a new order is pulled as assigned, with its objects', async () => {
  expect(await pullOrder()).toMatchObject({
    title: 'Clear culverts',
    status: 'assigned',
    dueDate: '2027-01-20',
    assigneeName: worker.user.displayName,
    objectIds,
    startedAt: null,
    completedAt: null,
    completionComment: '',
    completionConflictAt: null,
  });
});

test('an object keeps the names of its attributes', async () => {
  const attributes = {inner_diameter: '600', 'Høyde, mm': '12'};

  const id = await addObject({attributes});

  expect(await pullRecord('/objects', id)).toMatchObject({
    attributes,
    roadRef: null,
    externalId: '',
    lastWorkAt: null,
  });
});

test.each([
  ['field_worker', false, true],
  ['supervisor', true, true],
  ['client', false, false],
] as const)(
  'another %s sees the order: %s, and its object: %s',
  async (role, isOrderVisible, isObjectVisible) => {
    const account = await backend.createAccount({
      orgId: worker.user.orgId,
      role,
    });

    expect(!!(await pullRecord('/workorders', orderId, account))).toBe(
      isOrderVisible,
    );
    expect(!!(await pullRecord('/objects', objectIds[0], account))).toBe(
      isObjectVisible,
    );
  },
);

test('a transition on an unknown order answers 404', async () => {
  expect((await sendTransition('start', {}, crypto.randomUUID())).status).toBe(
    404,
  );
});

test('a done entry starts the order, also after it is undone', async () => {
  await deleteEntry(await sendEntry(objectIds[0]));

  expect(await pullOrder()).toMatchObject({
    status: 'in_progress',
    startedAt: TIME,
  });
});

test('a completion without a comment waits for the last done entry', async () => {
  await sendCompletion();
  await sendEntry(objectIds[0]);
  expect((await pullOrder()).status).toBe('in_progress');

  await sendEntry(objectIds[1], {createdAt: LATER_TIME});

  expect(await pullOrder()).toMatchObject({
    status: 'completed',
    completedAt: LATER_TIME,
  });
});

test('reopen undoes a partial completion', async () => {
  await sendCompletion('Frozen');
  expect((await pullOrder()).status).toBe('completed');

  await sendTransition('reopen');

  expect(await pullOrder()).toMatchObject({
    status: 'in_progress',
    completedAt: null,
    completionComment: '',
  });
});

test.each(['before', 'after'])(
  'an object that is added %s the completion arrives overrules it',
  async sequence => {
    const steps = [
      async () =>
        updateOrder({orderId, objectIds: [...objectIds, await addObject()]}),
      () => sendCompletion('Frozen'),
    ];

    for (const runStep of sequence === 'before' ? steps : steps.reverse()) {
      await runStep();
    }

    expect(await pullOrder()).toMatchObject({
      status: 'in_progress',
      completionComment: '',
      completionConflictAt: expect.any(String),
    });
  },
);

test('lastWorkAt is the latest undeleted entry, whatever the upload order', async () => {
  const laterId = await sendEntry(objectIds[0], {createdAt: LATER_TIME});
  await sendEntry(objectIds[0]);
  expect((await pullRecord('/objects', objectIds[0])).lastWorkAt).toBe(
    LATER_TIME,
  );

  await deleteEntry(laterId);

  expect((await pullRecord('/objects', objectIds[0])).lastWorkAt).toBe(TIME);
});

test('a reassigned order is removed for its previous assignee', async () => {
  const colleague = await backend.createAccount({orgId: worker.user.orgId});
  const since = (await worker.client.get('/workorders')).data.cursor;
  await updateOrder({orderId, assigneeId: colleague.user.id});

  const response = await worker.client.get('/workorders', {params: {since}});

  expect(response.data.removedIds).toEqual([orderId]);
});

test("a reassigned order ignores its previous assignee's transition", async () => {
  const colleague = await backend.createAccount({orgId: worker.user.orgId});
  await updateOrder({orderId, assigneeId: colleague.user.id});

  const response = await sendTransition('start');

  expect(response.status).toBe(200);
  expect((await pullRecord('/workorders', orderId, colleague)).status).toBe(
    'assigned',
  );
});

test('removedIds omits an order that the user was never sent', async () => {
  const colleague = await backend.createAccount({orgId: worker.user.orgId});
  const since = (await worker.client.get('/workorders')).data.cursor;
  await createOrder({assigneeId: colleague.user.id, objectIds});

  const {data: page} = await worker.client.get('/workorders', {
    params: {since},
  });

  expect(page).toMatchObject({items: [], removedIds: []});
});

test('a done entry for a deleted order is stored', async () => {
  await deleteOrder({orderId});

  await sendEntry(objectIds[0]);

  expect((await pullRecord('/objects', objectIds[0])).lastWorkAt).toBe(TIME);
});

test('a deleted object leaves its open order', async () => {
  await deleteObject({objectId: objectIds[0]});

  expect((await pullOrder()).objectIds).toEqual([objectIds[1]]);
});

test("a finding is resolved by its object's done entry", async () => {
  const findingId = await sendEntry(objectIds[0], {
    type: 'damage',
    workOrderId: null,
  });
  const {id: workOrderId} = await createOrder({
    assigneeId: worker.user.id,
    title: 'Repair',
    findingIds: [findingId],
  });

  await sendEntry(objectIds[0], {workOrderId, createdAt: LATER_TIME});

  expect((await pullRecord('/registrations', findingId)).followUp).toEqual({
    workOrderId,
    title: 'Repair',
    resolvedAt: LATER_TIME,
  });
});
