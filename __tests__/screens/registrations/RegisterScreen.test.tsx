import {fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../../utils/time';
import {setOnline} from '../../support/appEvents';
import {
  createPhoto,
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {actAsync, renderApp} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import {
  addPhone,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';
import {openTab, pressButton, selectOption} from '../../support/userActions';

async function openRegister(app: SignedInApp) {
  await renderApp(app);
  await openTab('Register');
}

/** Another user of an organisation that has one registration with a photo. */
async function launchReader(role: 'field_worker' | 'supervisor' | 'client') {
  const author = await launchSignedInApp();
  const projectId = await createProject(author);
  await createRegistration(author, {
    projectId,
    addedPhotos: [await createPhoto(author)],
  });
  await author.userServices.sync.run();
  const user = author.server.accounts.createUser({
    orgId: author.user.orgId,
    role,
  });
  author.server.projectGrants.set(user.id, [projectId]);
  return launchAppWithRoadData(addPhone({...author, user}));
}

test.each([
  ['Project', 'Fauske centre'],
  ['Type', 'Deviation'],
  ['Any date', 'Today'],
])(
  'the %s filter shows only the matching registration',
  async (chip, option) => {
    const app = await launchAppWithRoadData();
    await createRegistration(app);
    await app.clock.advance(DAY_MS);
    await createRegistration(app, {
      type: 'deviation',
      category: 'deviation.friction',
      projectId: await createProject(app),
    });
    await openRegister(app);

    await pressButton(chip);
    await selectOption(option);

    expect(await screen.findByText('Low friction')).toBeOnTheScreen();
    expect(screen.queryByText('Guardrail')).toBeNull();
  },
);

test('a filter without matches can be cleared', async () => {
  const app = await launchAppWithRoadData();
  await createRegistration(app);
  await openRegister(app);
  await pressButton('Type');
  await selectOption('Condition');

  await pressButton('Clear filters');

  expect(await screen.findByText('Guardrail')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const app = await launchAppWithRoadData();
  app.phone.network.setOnline(false);
  for (let index = 0; index < 35; index++) {
    await createRegistration(app);
  }
  await openRegister(app);
  const getList = () => screen.getByTestId('registration-list');
  expect(getList().props.data).toHaveLength(30);

  await actAsync(() => fireEvent(getList(), 'endReached'));

  expect(getList().props.data).toHaveLength(35);
});

test('a refused registration shows as failed and leads to the reason', async () => {
  const app = await launchAppWithRoadData();
  app.server.faults.add({type: 'status', status: 400, path: '/sync/outbox'});
  await createRegistration(app);
  await openRegister(app);

  await pressButton(/Failed/);
  await pressButton(/The upload failed/);

  expect(screen.getByText('Guardrail · EV6 S141D1 m4219')).toBeOnTheScreen();
});

test.each(['supervisor', 'client'] as const)(
  'a %s reads the list without location access, and cannot add to it',
  async role => {
    const app = await launchReader(role);
    app.phone.permissions.setStatuses({location: 'blocked'});

    await openRegister(app);

    expect(await screen.findByText('Guardrail')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'New registration'})).toBeNull();
  },
);

test("a colleague's registration cannot be edited or deleted", async () => {
  await openRegister(await launchReader('field_worker'));

  await pressButton(/Guardrail/);

  expect(screen.getByText('Registered by')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Edit|Delete/})).toBeNull();
});

test("the viewer fetches a colleague's photo when coverage returns", async () => {
  const app = await launchReader('supervisor');
  app.phone.network.setOnline(false);
  await openRegister(app);
  await pressButton(/Guardrail/);
  await pressButton('Photo 1 of 1');
  expect(
    await screen.findByText(
      'The full photo is fetched when you have coverage.',
    ),
  ).toBeOnTheScreen();

  await actAsync(() => app.clock.advance(1000));
  await setOnline(app, true);

  expect(
    await screen.findByRole('img', {name: 'EV6 S141D1 m4219'}),
  ).toBeOnTheScreen();
});

test('a saved registration is listed while a thumbnail download is pending', async () => {
  const app = await launchReader('field_worker');
  app.server.faults.add({type: 'holdResponse', path: '/photos/'});
  await openRegister(app);

  await actAsync(() =>
    createRegistration(app, {
      type: 'deviation',
      category: 'deviation.friction',
    }),
  );

  expect(screen.getByText('Low friction')).toBeOnTheScreen();
});

test('an open registration that is deleted elsewhere says so', async () => {
  const app = await launchReader('supervisor');
  await openRegister(app);
  await pressButton(/Guardrail/);
  const [{id}] = app.server.registrations.listRecords();

  app.server.registrations.patchRecord(id, {deleted: true});
  await actAsync(() => app.userServices.sync.syncNow());

  expect(
    await screen.findByText('The registration is no longer here'),
  ).toBeOnTheScreen();
});

test.each([
  ['Work ordered', null],
  ['Resolved', '2027-01-15T07:00:00Z'],
])('a finding shows its work order as "%s"', async (expected, resolvedAt) => {
  const app = await launchReader('field_worker');
  const [{id}] = app.server.registrations.listRecords();
  const followUp = {
    workOrderId: crypto.randomUUID(),
    title: 'Replace posts',
    resolvedAt,
  };
  app.server.registrations.patchRecord(id, {followUp});
  await app.userServices.sync.syncNow();
  await openRegister(app);

  await pressButton(new RegExp(expected));

  expect(screen.getByText('Replace posts')).toBeOnTheScreen();
});
