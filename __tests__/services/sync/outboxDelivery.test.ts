import type {Fault, RequestFilter} from '../../../dev/fakeServer/Faults';
import {flushPromises} from '../../../dev/standIns/FakeClock';
import {SECOND_MS} from '../../../utils/time';
import {
  countUploadRequests,
  getAppliedIds,
  getOutboxCounts,
  launchOutboxApp,
  queueChange,
  reconnectPhone,
} from '../../support/outboxItems';
import {restartApp, type SignedInApp} from '../../support/testApp';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchOutboxApp();
});

function failNextUpload(fault: Fault & RequestFilter) {
  return app.server.faults.add({path: '/sync/outbox', count: 1, ...fault});
}

test('a failed statement stores no outbox item', async () => {
  app.phone.network.setOnline(false);
  const change = {
    entity: 'project',
    entityId: 'a',
    op: 'create',
    payload: {},
    title: '',
  } as const;

  await app.userServices.outbox
    .commit([{sql: 'DELETE FROM missing'}], [change])
    .catch(() => {});

  expect(await getOutboxCounts(app)).toMatchObject({pendingCount: 0});
});

test('a queued item survives a killed process', async () => {
  app.phone.network.setOnline(false);
  await queueChange(app, 'a');

  await reconnectPhone(await restartApp(app));

  expect(getAppliedIds(app)).toEqual(['a']);
});

test('an HTML 200 is not an acknowledgement', async () => {
  failNextUpload({type: 'captivePortal'});

  await queueChange(app, 'a');

  expect(await getOutboxCounts(app)).toMatchObject({pendingCount: 1});
});

test('a JSON 200 without the record id is not an acknowledgement', async () => {
  failNextUpload({type: 'status', status: 200});

  await queueChange(app, 'a');

  expect(await getOutboxCounts(app)).toMatchObject({pendingCount: 1});
});

test('an item whose response is lost is applied once', async () => {
  failNextUpload({type: 'dropResponse'});
  await queueChange(app, 'a');

  await app.clock.advance(30 * SECOND_MS);

  expect([countUploadRequests(app), getAppliedIds(app)]).toEqual([2, ['a']]);
});

test('concurrent sync requests send an item once', async () => {
  failNextUpload({type: 'holdResponse'});
  await queueChange(app, 'a');

  app.userServices.sync.syncNow();
  await reconnectPhone(app);

  expect(countUploadRequests(app)).toBe(1);
});

test('the changes of one record arrive in order', async () => {
  failNextUpload({type: 'offline'});
  await queueChange(app, 'a');
  await queueChange(app, 'a', {op: 'update'});
  await queueChange(app, 'a', {op: 'delete'});

  await app.clock.advance(30 * SECOND_MS);

  expect(app.server.outbox.appliedItems.map(item => item.op)).toEqual([
    'create',
    'update',
    'delete',
  ]);
});

test('a child is sent after its parent', async () => {
  failNextUpload({type: 'offline'});
  await queueChange(app, 'parent', {entity: 'project'});
  await queueChange(app, 'child', {parentIds: ['parent']});

  await app.clock.advance(30 * SECOND_MS);

  expect(getAppliedIds(app)).toEqual(['parent', 'child']);
});

test('a rejected item holds back only its dependants', async () => {
  failNextUpload({type: 'status', status: 400});
  await queueChange(app, 'parent', {entity: 'project'});

  await queueChange(app, 'child', {parentIds: ['parent']});
  await queueChange(app, 'unrelated');

  expect(getAppliedIds(app)).toEqual(['unrelated']);
});

test('a rejected update of a parent does not hold back its child', async () => {
  failNextUpload({type: 'status', status: 403});
  await queueChange(app, 'parent', {entity: 'project', op: 'update'});

  await queueChange(app, 'child', {parentIds: ['parent']});

  expect(getAppliedIds(app)).toEqual(['child']);
});

test('records are sent before photos', async () => {
  app.phone.network.setOnline(false);
  await queueChange(app, 'photo', {entity: 'photo', op: 'delete'});
  await queueChange(app, 'record');

  await reconnectPhone(app);

  expect(getAppliedIds(app)).toEqual(['record', 'photo']);
});

test('an edit replaces a rejected create', async () => {
  failNextUpload({type: 'status', status: 400, count: 2});
  await queueChange(app, 'a', {payload: {comment: 'invalid'}});

  await queueChange(app, 'a', {op: 'update', payload: {comment: 'valid'}});

  expect(app.server.outbox.appliedItems).toMatchObject([
    {op: 'create', payload: {comment: 'valid'}},
  ]);
});

test('a record edited during its upload stays pending', async () => {
  const releaseResponse = failNextUpload({type: 'holdResponse'});
  await queueChange(app, 'a');
  await queueChange(app, 'a', {op: 'update'});
  failNextUpload({type: 'offline'});

  releaseResponse();
  await flushPromises();

  expect(await getOutboxCounts(app)).toMatchObject({pendingCount: 1});
});

test('the pending count is of distinct records', async () => {
  app.phone.network.setOnline(false);

  await queueChange(app, 'a');
  await queueChange(app, 'a', {op: 'update'});
  await queueChange(app, 'b');

  expect(await getOutboxCounts(app)).toMatchObject({pendingCount: 2});
});

test('uploads continue while the licence blocks the app', async () => {
  app.server.accounts.setLicence(app.user.id, {status: 'revoked'});
  await app.userServices.licence.checkLicence();

  await queueChange(app, 'a');

  expect(getAppliedIds(app)).toEqual(['a']);
});
