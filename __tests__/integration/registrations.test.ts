import fc from 'fast-check';
import type {NodeApp} from '../../dev/standIns/launchNodeApp';
import type {Schemas} from '../../services/api/types';
import {countOutboxRecords} from '../../services/database/repositories/outboxRepository';
import {findRegistration} from '../../services/database/repositories/registrationRepository';
import {backend, type ContractAccount} from '../support/backend';
import {decodePixels} from '../support/photoPixels';
import {
  createPhoto,
  createProject,
  createRegistration,
} from '../support/registrationBuilders';
import {launchAppOnServer} from '../support/serverApp';

const DIFFICULT_CHARACTERS = [
  'a',
  'ø',
  '🚧',
  '\0',
  '\ud83d',
  '\udea7',
  '\n',
  '\r',
  ' ',
  '\u001f',
  '\u0085',
  '\ufeff',
  '"',
  '\\',
  '%',
];

let worker: ContractAccount;
let app: NodeApp;

beforeEach(async () => {
  worker = await backend.createAccount();
  app = await launchAppOnServer(worker);
});

async function findOnServer(id: string, account = worker) {
  const items: Schemas['Registration'][] = (
    await account.client.get('/registrations')
  ).data.items;
  return items.find(item => item.id === id && !item.deleted);
}

async function assertCommentArrives(comment: string) {
  const {database, sync} = app.userServices;
  app.phone.network.setOnline(false);
  const id = await createRegistration(app, {comment});
  const saved = await findRegistration(database, id);

  app.phone.network.setOnline(true);
  await sync.run();

  expect((await findOnServer(id))?.comment).toBe(saved!.comment);
}

test.each([
  ['emoji', 'Blåis 🚧 👷🏽‍♀️'],
  ['NUL', 'before\0after'],
  ['lone surrogates', 'high \ud83d, low \udea7'],
  ['2,000 letters', 'ø'.repeat(2000)],
  ['2,000 emoji', '🚧'.repeat(2000)],
  ['2,000 NUL characters', '\0'.repeat(2000)],
])('a comment with %s arrives as the phone saved it', (_name, comment) =>
  assertCommentArrives(comment),
);

test('any mix of difficult characters arrives as the phone saved it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({unit: fc.constantFrom(...DIFFICULT_CHARACTERS)}),
      assertCommentArrives,
    ),
    {
      seed: 4,
      numRuns: 15,
    },
  ));

test.each(['x', '🚧'])(
  'the phone refuses a comment of 2,001 times %s',
  async character => {
    await expect(
      createRegistration(app, {comment: character.repeat(2001)}),
    ).rejects.toMatchObject({name: 'ZodError'});
  },
);

test("check 7: offline work reaches a colleague's phone with its project and photos", async () => {
  app.phone.network.setOnline(false);
  const projectId = await createProject(app);
  const addedPhotos = [await createPhoto(app), await createPhoto(app)];
  const id = await createRegistration(app, {projectId, addedPhotos});
  const saved = await findRegistration(app.userServices.database, id);

  app.phone.network.setOnline(true);
  await app.userServices.sync.run();
  const colleague = await launchAppOnServer(
    await backend.createAccount({orgId: worker.user.orgId}),
  );
  const {database, registrations, sync} = colleague.userServices;
  await sync.run();

  expect(
    (await countOutboxRecords(app.userServices.database)).pendingCount,
  ).toBe(0);
  expect(await findRegistration(database, id)).toEqual({
    ...saved,
    syncState: 'synced',
  });
  const uri = await registrations.photoFiles.loadUri(
    addedPhotos[0].id,
    'image',
  );
  expect(
    await decodePixels(await colleague.phone.fileSystem.readUriAsBase64(uri)),
  ).toMatchObject({width: 16, height: 12});
});

test('check 11: a deleted registration is absent for the supervisor', async () => {
  const {registrations, sync} = app.userServices;
  const supervisor = await backend.createAccount({
    orgId: worker.user.orgId,
    role: 'supervisor',
  });
  const id = await createRegistration(app);
  await sync.run();
  expect(await findOnServer(id, supervisor)).toBeDefined();

  await registrations.records.deleteRegistration(id);
  await sync.run();

  expect(await findOnServer(id, supervisor)).toBeUndefined();
});
