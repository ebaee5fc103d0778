import {flushPromises} from '../../../dev/standIns/FakeClock';
import {countWorkOrders} from '../../../services/database/repositories/workOrderRepository';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../utils/time';
import {
  createEnvironment,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';
import {assignOrder} from '../../support/workOrders';

function getAccess(app: SignedInApp) {
  return app.userServices.licence.state.get().access;
}

async function skipTime(app: SignedInApp, durationMs: number) {
  app.clock.setTime(app.clock.now() + durationMs);
  await app.clock.advance(MINUTE_MS);
}

test.each([
  [23 * HOUR_MS, 1],
  [24 * HOUR_MS, 2],
])('%d ms after sign-in the check count is %d', async (elapsedMs, expected) => {
  const app = await launchSignedInApp();

  await skipTime(app, elapsedMs);

  expect(app.server.getRequests('/licence/check')).toHaveLength(expected);
});

test('blocks a running app when the offline window ends', async () => {
  const app = await launchSignedInApp();
  app.phone.network.setOnline(false);

  await skipTime(app, 7 * DAY_MS);

  expect(getAccess(app)).toEqual({state: 'blocked', cause: 'checkRequired'});
});

test('unblocks without user action when the connection returns', async () => {
  const app = await launchSignedInApp();
  app.phone.network.setOnline(false);
  await skipTime(app, 8 * DAY_MS);

  app.phone.network.setOnline(true);
  await flushPromises();

  expect(getAccess(app)).toEqual({state: 'allowed'});
});

test.each([{type: 'status', status: 500}, {type: 'captivePortal'}] as const)(
  'a check that fails with $type keeps the previous one',
  async fault => {
    const app = await launchSignedInApp();
    const {check} = app.userServices.licence.state.get();
    app.server.faults.add(fault);

    await skipTime(app, DAY_MS);

    expect(app.userServices.licence.state.get().check).toEqual(check);
  },
);

test('a pull refused for the licence starts a check', async () => {
  const app = await launchSignedInApp();
  app.server.accounts.setLicence(app.user.id, {status: 'revoked'});

  await app.userServices.sync.syncNow();
  await flushPromises();

  expect(getAccess(app)).toEqual({state: 'blocked', cause: 'revoked'});
});

test('a licence message on the socket starts a check', async () => {
  const app = await launchSignedInApp();
  app.server.accounts.setLicence(app.user.id, {status: 'revoked'});

  app.server.live.publishChange(app.user.orgId, 'licence');
  await flushPromises();

  expect(getAccess(app)).toEqual({state: 'blocked', cause: 'revoked'});
});

describe('when a blocked licence is renewed', () => {
  let app: SignedInApp;

  const countOrders = async () =>
    (await countWorkOrders(app.userServices.database)).totalCount;

  beforeEach(async () => {
    app = await launchSignedInApp(
      createEnvironment({licenceStatus: 'revoked'}),
    );
    app.server.live.closeSockets();
    app.server.accounts.setLicence(app.user.id, {status: 'active'});
    assignOrder(app, []);
    await app.userServices.licence.checkLicence();
    await flushPromises();
  });

  test('the app pulls at once', async () => {
    expect(await countOrders()).toBe(1);
  });

  test('the socket reconnects at once', async () => {
    assignOrder(app, []);

    app.server.live.publishChange(app.user.orgId, 'workOrders');
    await flushPromises();

    expect(await countOrders()).toBe(2);
  });
});
