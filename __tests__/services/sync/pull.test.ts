import {listProjects} from '../../../services/database/repositories/projectRepository';
import {MINUTE_MS, SECOND_MS} from '../../../utils/time';
import {createProject} from '../../support/registrationBuilders';
import {
  addPhone,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';

let app: SignedInApp;
let otherPhone: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
  otherPhone = await launchSignedInApp(addPhone(app));
});

async function createRemoteProject(name: string) {
  const id = await createProject(otherPhone, {name});
  await otherPhone.userServices.sync.run();
  return id;
}

async function renameProject(
  {userServices}: SignedInApp,
  id: string,
  name: string,
) {
  await userServices.registrations.projects.saveProject(id, {
    name,
    center: {lat: 67, lon: 15},
    radiusM: 500,
  });
  await userServices.sync.run();
}

async function listProjectNames() {
  const projects = await listProjects(app.userServices.database);
  return projects.map(project => project.name);
}

test('a pull follows every page', async () => {
  app.server.projects.pageSize = 1;
  await createRemoteProject('A');
  await createRemoteProject('B');

  await app.userServices.sync.syncNow();

  expect(await listProjectNames()).toEqual(['A', 'B']);
});

test('changes arrive within 5 minutes without the socket', async () => {
  await createRemoteProject('A');

  await app.clock.advance(5 * MINUTE_MS);

  expect(await listProjectNames()).toEqual(['A']);
});

test('a failed pull is repeated after 30 s', async () => {
  await createRemoteProject('A');
  app.server.faults.add({path: '/projects', type: 'captivePortal', count: 1});
  await app.userServices.sync.syncNow();

  await app.clock.advance(30 * SECOND_MS);

  expect(await listProjectNames()).toEqual(['A']);
});

test('a page that cannot be stored does not advance the cursor', async () => {
  await createRemoteProject('A');
  app.phone.disk.setFull(true);
  await app.userServices.sync.syncNow();

  app.phone.disk.setFull(false);
  await app.userServices.sync.syncNow();

  expect(await listProjectNames()).toEqual(['A']);
});

test('a deletion is pulled', async () => {
  const id = await createRemoteProject('A');
  await app.userServices.sync.syncNow();
  await otherPhone.userServices.registrations.projects.deleteProject(id);
  await otherPhone.userServices.sync.run();

  await app.userServices.sync.syncNow();

  expect(await listProjectNames()).toEqual([]);
});

test('a pull does not overwrite a pending change', async () => {
  const id = await createRemoteProject('A');
  await app.userServices.sync.syncNow();
  await renameProject(otherPhone, id, 'Remote');
  app.server.faults.add({path: '/sync/outbox', type: 'offline'});
  await renameProject(app, id, 'Local');

  await app.userServices.sync.syncNow();

  expect(await listProjectNames()).toEqual(['Local']);
});

test('a change skipped for a pending item arrives after its acknowledgement', async () => {
  const id = await createRemoteProject('A');
  await app.userServices.sync.syncNow();
  app.server.faults.add({path: '/sync/outbox', type: 'dropResponse', count: 1});
  await renameProject(app, id, 'Earlier arrival');
  await renameProject(otherPhone, id, 'Later arrival');
  await app.userServices.sync.pullAll();

  await app.clock.advance(30 * SECOND_MS);

  expect(await listProjectNames()).toEqual(['Later arrival']);
});
