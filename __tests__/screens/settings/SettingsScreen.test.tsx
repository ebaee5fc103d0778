import {screen} from '@testing-library/react-native';
import {TEST_PASSWORD} from '../../../dev/fakeServer/FakeAccounts';
import {DAY_MS} from '../../../utils/time';
import {setForeground, setOnline} from '../../support/appEvents';
import {
  getAppliedIds,
  launchOutboxApp,
  queueChange,
} from '../../support/outboxItems';
import {createRegistration} from '../../support/registrationBuilders';
import {actAsync, renderApp} from '../../support/renderApp';
import {storeRoadData} from '../../support/roadData';
import {restartApp, type SignedInApp} from '../../support/testApp';
import {recordTrack} from '../../support/tracking';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../support/userActions';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchOutboxApp();
  await storeRoadData(app);
  await renderApp(app);
  await openTab('Settings');
});

function queueFailingChange(status: number) {
  app.server.faults.add({
    path: '/sync/outbox',
    type: 'status',
    status,
    count: 1,
  });
  return actAsync(() => queueChange(app, 'a'));
}

test('the language changes at once', async () => {
  await pressButton(/Language/);

  await selectOption('Norsk bokmål');

  expect(screen.getByText('Bildekvalitet')).toBeOnTheScreen();
});

test("the language follows a change in the phone's settings", async () => {
  await setForeground(app, false);
  app.phone.system.languageCodes = ['nb'];

  await setForeground(app, true);

  expect(screen.getByText('Bildekvalitet')).toBeOnTheScreen();
});

test('the GPS interval is kept across a restart', async () => {
  await pressButton(/GPS interval/);
  await pressButton('Longer interval');
  screen.unmount();

  const {services} = await restartApp(app);

  expect(services.settings.values.get().gpsIntervalS).toBe(6);
});

test('a failed upload is shown with its reason', async () => {
  await queueFailingChange(400);

  expect(screen.getByText(/The server refused its content/)).toBeOnTheScreen();
});

test('the banner counts a failed upload once', async () => {
  await queueFailingChange(400);

  expect(screen.getByText('1 upload failed')).toBeOnTheScreen();
});

test('a failed upload opens its record', async () => {
  app.server.faults.add({path: '/sync/outbox', type: 'status', status: 400});
  await actAsync(() => createRegistration(app, {comment: 'Two posts bent'}));

  await pressButton(/Registration ·/);

  expect(await screen.findByText('Two posts bent')).toBeOnTheScreen();
});

test('Retry sends a failed upload', async () => {
  await queueFailingChange(400);

  await pressButton('Retry');

  expect(getAppliedIds(app)).toEqual(['a']);
});

test('a blocked permission opens the system settings', async () => {
  await actAsync(() => {
    app.phone.lifecycle.setForeground(false);
    app.phone.permissions.setStatuses({camera: 'blocked'});
    app.phone.lifecycle.setForeground(true);
  });
  await pressButton(/Permissions/);

  await pressButton('Open settings: Camera');

  expect(app.phone.permissions.settingsOpenCount).toBe(1);
});

test('the pending count drops when a pull deletes the edited track', async () => {
  const {server, userServices} = app;
  await actAsync(() => recordTrack(app));
  const [{id}] = server.tracks.listRecords();
  server.faults.add({type: 'status', status: 500, path: '/sync/outbox'});
  await actAsync(() =>
    userServices.tracking.tracks.changeProject(id, crypto.randomUUID()),
  );
  await screen.findByText('1 pending');

  server.tracks.patchRecord(id, {deleted: true});
  await actAsync(() => userServices.sync.pullAll());

  expect(screen.queryByText('1 pending')).toBeNull();
});

test('sign-out uploads pending records first', async () => {
  await queueFailingChange(500);
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(getAppliedIds(app)).toEqual(['a']);
});

test('sign-out leads to the sign-in screen', async () => {
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('sign-out without pending records does not wait for the server', async () => {
  app.server.faults.add({type: 'holdResponse'});
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('sign-out asks again with the count of records that stay pending', async () => {
  await setOnline(app, false);
  await actAsync(() => queueChange(app, 'a'));
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(screen.getByText('1 record is not uploaded')).toBeOnTheScreen();
});

test('the banner for a refused token leads through sign-in and back', async () => {
  app.server.accounts.revokeUserTokens(app.user.id);
  await pressButton('Sync now');

  await pressButton('Sign in again to sync');
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(screen.getByText(/Last synced/)).toBeOnTheScreen();
});

test('a banner warns after 5 days without a licence check', async () => {
  app.clock.setTime(app.clock.now() + 5 * DAY_MS);

  await setOnline(app, false);

  expect(screen.getByText(/Go online before 22 Jan, 09:00/)).toBeOnTheScreen();
});
