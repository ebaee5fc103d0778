import {flushPromises} from '../../../dev/standIns/FakeClock';
import {SECOND_MS} from '../../../utils/time';
import {launchSignedInApp, type SignedInApp} from '../../support/testApp';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
});

async function listPathsRequestedBy(action: () => unknown) {
  const earlierCount = app.server.getRequests('/').length;
  await action();
  await flushPromises();
  return app.server
    .getRequests('/')
    .slice(earlierCount)
    .map(request => request.path);
}

function announceProjects() {
  app.server.live.publishChange(app.user.orgId, 'projects');
}

test('an announcement pulls only its topic', async () => {
  expect(await listPathsRequestedBy(announceProjects)).toEqual(['/projects']);
});

test('a closed socket is opened again', async () => {
  app.server.live.closeSockets();

  await app.clock.advance(SECOND_MS);

  expect(await listPathsRequestedBy(announceProjects)).toEqual(['/projects']);
});

test('reopening the socket pulls the changes that it missed', async () => {
  app.server.live.closeSockets();

  const paths = await listPathsRequestedBy(() => app.clock.advance(SECOND_MS));

  expect(paths).toContain('/projects');
});

test('the socket is closed in the background', async () => {
  app.phone.lifecycle.setForeground(false);

  expect(await listPathsRequestedBy(announceProjects)).toEqual([]);
});
