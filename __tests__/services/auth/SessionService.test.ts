import {flushPromises} from '../../../dev/standIns/FakeClock';
import {
  getAppliedIds,
  launchOutboxApp,
  queueChange,
} from '../../support/outboxItems';
import {createServices} from '../../../services/createServices';
import {createRegistration} from '../../support/registrationBuilders';
import {
  createEnvironment,
  launchApp,
  launchSignedInApp,
  restartApp,
  signIn,
} from '../../support/testApp';

async function signOutWithPendingRecord() {
  const app = await launchOutboxApp();
  app.phone.network.setOnline(false);
  await queueChange(app, 'a');
  await app.services.session.signOut();
  app.phone.network.setOnline(true);
  return app;
}

test('the session survives a restart without a connection', async () => {
  const app = await launchSignedInApp();
  app.phone.network.setOnline(false);

  const restarted = await restartApp(app);

  expect(restarted.services.session.current.get()).toMatchObject({
    user: app.user,
    needsSignIn: false,
  });
});

test('a locked secure store does not sign the user out', async () => {
  const {phone, user} = await launchSignedInApp();
  const services = createServices(phone.launchApp());
  phone.secureStore.isLocked = true;
  await services.start().catch(() => {});

  phone.secureStore.isLocked = false;
  await services.start();

  expect(services.session.current.get()).toMatchObject({
    user,
    needsSignIn: false,
  });
});

test('a failed licence check leaves the user signed out', async () => {
  const app = await launchApp();
  app.server.faults.add({path: '/licence/check', type: 'offline'});

  await signIn(app).catch(() => {});

  expect(app.services.session.current.get()).toBeNull();
});

test('sign-out lasts across a restart', async () => {
  const app = await launchSignedInApp();
  await app.services.session.signOut();

  const restarted = await launchApp(app);

  expect(restarted.services.session.current.get()).toBeNull();
});

test('sign-out revokes the token on the server', async () => {
  const {services} = await launchSignedInApp();
  const headers = {Authorization: `Bearer ${services.api.token}`};

  await services.session.signOut();
  await flushPromises();

  await expect(
    services.api.post('/licence/check', {}, {headers}),
  ).rejects.toMatchObject({status: 401});
});

test('pending records are uploaded at the same user’s next sign-in', async () => {
  const app = await signOutWithPendingRecord();

  await signIn(app);

  expect(getAppliedIds(app)).toEqual(['a']);
});

test('pending records are not uploaded as another user', async () => {
  const app = await signOutWithPendingRecord();

  await signIn({...app, user: app.server.accounts.createUser()});

  expect(getAppliedIds(app)).toEqual([]);
});

test('a refused token asks for sign-in and keeps the session', async () => {
  const app = await launchOutboxApp();
  app.server.accounts.revokeUserTokens(app.user.id);

  await queueChange(app, 'a');

  expect(app.services.session.current.get()).toMatchObject({
    user: app.user,
    needsSignIn: true,
  });
});

test('signing in again uploads the work done while the token was refused', async () => {
  const app = await launchOutboxApp();
  app.server.accounts.revokeUserTokens(app.user.id);
  await queueChange(app, 'a');
  await queueChange(app, 'b');

  await signIn(app);

  expect(getAppliedIds(app)).toEqual(['a', 'b']);
});

test('signing in again applies a changed role to the services', async () => {
  const app = await launchSignedInApp(createEnvironment({role: 'supervisor'}));
  app.server.accounts.createUser({...app.user, role: 'field_worker'});

  await createRegistration(await signIn(app));
  await flushPromises();

  expect(app.server.registrations.listRecords()).toHaveLength(1);
});
