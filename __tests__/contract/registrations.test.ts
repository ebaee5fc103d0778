import {decodeBase64} from '../../dev/standIns/FakeFileSystem';
import {createTestImage} from '../../dev/standIns/testImage';
import {DEFAULT_CATEGORIES} from '../../models/category';
import {backend, type ContractAccount} from '../support/backend';
import {buildLocation} from '../support/registrationBuilders';

const CREATED_AT = '2027-01-05T08:00:00Z';
const PAYLOADS = {
  project: {
    name: 'Fauske centre',
    centerLat: 67.26,
    centerLon: 15.39,
    radiusM: 500,
    createdAt: CREATED_AT,
  },
  registration: {
    ...buildLocation(),
    projectId: null,
    objectId: null,
    workOrderId: null,
    type: 'damage',
    category: 'damage.guardrail',
    comment: 'Two posts bent',
    createdAt: CREATED_AT,
  },
};

type Entity = keyof typeof PAYLOADS;

let worker: ContractAccount;

beforeEach(async () => {
  worker = await backend.createAccount();
});

function sendRecord(
  entity: Entity,
  entityId: string,
  overrides = {},
  account = worker,
) {
  return account.sendOutboxItem({
    entity,
    entityId,
    op: 'create',
    payload: {...PAYLOADS[entity], ...overrides},
  });
}

function sendDelete(entity: Entity | 'photo', entityId: string) {
  return worker.sendOutboxItem({entity, entityId, op: 'delete', payload: {}});
}

async function createRecord(entity: Entity, overrides = {}) {
  return (await sendRecord(entity, crypto.randomUUID(), overrides)).data.id;
}

async function uploadPhoto(fields = {}, base64?: string) {
  const form = new FormData();
  Object.entries({
    id: crypto.randomUUID(),
    takenAt: CREATED_AT,
    ...fields,
  }).forEach(entry => form.append(...entry));
  form.append(
    'file',
    new File([decodeBase64(base64 ?? (await createTestImage()))], 'photo.jpg'),
  );
  return worker.client.post('/photos', form);
}

async function pullItems(path: string, account = worker) {
  return (await account.client.get(path)).data.items;
}

test("a new organisation has the app's default categories", async () => {
  const keys = (await pullItems('/categories')).map(
    ({key}: {key: string}) => key,
  );

  expect(keys.sort()).toEqual(DEFAULT_CATEGORIES.map(({key}) => key).sort());
});

describe.each(['project', 'registration'] as const)('a %s', entity => {
  const path = `/${entity}s`;

  test('is pulled as it was sent, with its author', async () => {
    const id = await createRecord(entity);

    expect(await pullItems(path)).toMatchObject([
      {...PAYLOADS[entity], id, createdBy: worker.user.id, deleted: false},
    ]);
  });

  test('stays deleted after a later edit', async () => {
    const id = await createRecord(entity);
    await sendDelete(entity, id);

    await sendRecord(entity, id);

    expect(await pullItems(path)).toMatchObject([{id, deleted: true}]);
  });

  test("refuses a colleague's edit with 403", async () => {
    const colleague = await backend.createAccount({orgId: worker.user.orgId});

    const response = await sendRecord(
      entity,
      await createRecord(entity),
      {},
      colleague,
    );

    expect(response).toMatchObject({status: 403, data: {code: 'not_owner'}});
  });

  test('is hidden from a client without a grant', async () => {
    await createRecord(entity);
    const client = await backend.createAccount({
      orgId: worker.user.orgId,
      role: 'client',
    });

    expect(await pullItems(path, client)).toEqual([]);
  });
});

test.each([
  ['project', {name: ''}, 400],
  ['project', {radiusM: 49}, 400],
  ['registration', {comment: 'x'.repeat(2001)}, 400],
  ['registration', {projectId: crypto.randomUUID()}, 404],
] as const)(
  'an invalid %s is refused (case %#)',
  async (entity, overrides, expected) => {
    expect(
      (await sendRecord(entity, crypto.randomUUID(), overrides)).status,
    ).toBe(expected);
  },
);

test('an unreadable cursor restarts the pull', async () => {
  const id = await createRecord('project');

  expect(await pullItems('/projects?since=unreadable')).toMatchObject([{id}]);
});

test('a registration can refer to a deleted project', async () => {
  const projectId = await createRecord('project');
  await sendDelete('project', projectId);

  await createRecord('registration', {projectId});

  expect(await pullItems('/registrations')).toMatchObject([
    {projectId, deleted: false},
  ]);
});

describe('a photo', () => {
  test('is stored once when it is uploaded twice', async () => {
    const fields = {id: crypto.randomUUID(), stampText: 'EV6 S141D1 m4219'};

    const [first, second] = [
      await uploadPhoto(fields),
      await uploadPhoto(fields),
    ];

    expect(second.data).toMatchObject({
      id: fields.id,
      remoteKey: first.data.remoteKey,
    });
    expect(await pullItems('/photos')).toMatchObject([
      {...fields, width: 160, height: 120, lat: null},
    ]);
  });

  test('is refused when it is not an image', async () => {
    expect(await uploadPhoto({}, btoa('not an image'))).toMatchObject({
      status: 400,
      data: {code: 'invalid_image'},
    });
  });

  test.each(['image', 'thumbnail'])(
    'has its %s served only within the organisation',
    async variant => {
      const path = `/photos/${(await uploadPhoto()).data.id}/${variant}`;
      const clients = [
        worker.client,
        (await backend.createAccount()).client,
        backend.createClient(),
      ];

      const responses = await Promise.all(
        clients.map(client => client.get(path, {responseType: 'arraybuffer'})),
      );

      expect(responses.map(({status}) => status)).toEqual([200, 404, 401]);
    },
  );

  test('moves to a registration through the outbox', async () => {
    const entityId = (await uploadPhoto()).data.id;
    const payload = {
      registrationId: await createRecord('registration'),
      projectId: null,
    };

    await worker.sendOutboxItem({
      entity: 'photo',
      entityId,
      op: 'update',
      payload,
    });

    expect(await pullItems('/photos')).toMatchObject([payload]);
  });

  test('is deleted with its registration, also when it arrives later', async () => {
    const registrationId = await createRecord('registration');
    await uploadPhoto({registrationId});

    await sendDelete('registration', registrationId);
    await uploadPhoto({registrationId});

    expect(await pullItems('/photos')).toMatchObject([
      {deleted: true},
      {deleted: true},
    ]);
  });

  test('stays deleted when its upload arrives after its delete', async () => {
    const id = crypto.randomUUID();
    await sendDelete('photo', id);

    await uploadPhoto({id});

    expect(await pullItems('/photos')).toMatchObject([{id, deleted: true}]);
  });
});
