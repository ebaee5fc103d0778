import {StorageFullError} from '../../../device/StorageFullError';
import {listFailedUploads} from '../../../services/database/repositories/outboxRepository';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../utils/time';
import {
  countUploadRequests,
  getAppliedIds,
  getOutboxCounts,
  launchOutboxApp,
  queueChange,
  reconnectPhone,
} from '../../support/outboxItems';
import type {SignedInApp} from '../../support/testApp';

const TENTH_ATTEMPT_DELAY_MS = 30 * SECOND_MS + 12 * MINUTE_MS + 3 * HOUR_MS;

let app: SignedInApp;

beforeEach(async () => {
  app = await launchOutboxApp();
});

function failUploads(status: number, fields = {}) {
  return app.server.faults.add({
    path: '/sync/outbox',
    type: 'status',
    status,
    ...fields,
  });
}

async function exhaustAttempts() {
  const removeFault = failUploads(503);
  await queueChange(app, 'a');
  await app.clock.advance(TENTH_ATTEMPT_DELAY_MS);
  removeFault();
}

test('nothing is sent while the phone has no connection', async () => {
  app.phone.network.setOnline(false);
  await queueChange(app, 'a');

  await app.clock.advance(HOUR_MS);

  expect(
    await app.userServices.database.query('SELECT attempts FROM outbox'),
  ).toEqual([{attempts: 0}]);
});

test.each([
  [29, 1],
  [30, 2],
  [149, 2],
  [150, 3],
  [750, 4],
  [2549, 4],
  [2550, 5],
])(
  'after %d s of 503 responses the attempt count is %d',
  async (elapsedS, expected) => {
    failUploads(503);
    await queueChange(app, 'a');

    await app.clock.advance(elapsedS * SECOND_MS);

    expect(countUploadRequests(app)).toBe(expected);
  },
);

test('an item fails after 10 attempts', async () => {
  await exhaustAttempts();

  expect(
    await app.userServices.database.query('SELECT state, attempts FROM outbox'),
  ).toEqual([{state: 'exhausted', attempts: 10}]);
});

test('an exhausted item is sent again after a later pull succeeds', async () => {
  await exhaustAttempts();

  await app.clock.advance(35 * MINUTE_MS);

  expect(getAppliedIds(app)).toEqual(['a']);
});

test('an exhausted item is sent again while the licence blocks pulls', async () => {
  await exhaustAttempts();
  app.server.accounts.setLicence(app.user.id, {status: 'revoked'});

  await app.clock.advance(35 * MINUTE_MS);

  expect(getAppliedIds(app)).toEqual(['a']);
});

test.each([
  [29, []],
  [30, ['a']],
])(
  'reconnecting %d minutes after exhaustion uploads %j',
  async (minutes, expected) => {
    await exhaustAttempts();
    app.phone.network.setOnline(false);
    await app.clock.advance(minutes * MINUTE_MS);

    await reconnectPhone(app);

    expect(getAppliedIds(app)).toEqual(expected);
  },
);

test('reconnecting skips the backoff', async () => {
  failUploads(500, {count: 1});
  await queueChange(app, 'a');

  await reconnectPhone(app);

  expect(getAppliedIds(app)).toEqual(['a']);
});

test('Sync now sends an exhausted item at once', async () => {
  await exhaustAttempts();

  await app.userServices.sync.syncNow();

  expect(getAppliedIds(app)).toEqual(['a']);
});

test('a clock set back does not postpone a retry', async () => {
  failUploads(500, {count: 1});
  await queueChange(app, 'a');

  app.clock.setTime(app.clock.now() - 30 * DAY_MS);
  await app.clock.advance(30 * SECOND_MS);

  expect(getAppliedIds(app)).toEqual(['a']);
});

test.each([400, 403, 404, 413])(
  'status %d fails the item at once with lastError',
  async status => {
    failUploads(status, {code: 'refused'});

    await queueChange(app, 'a');

    expect(await listFailedUploads(app.userServices.database)).toMatchObject([
      {entityId: 'a', state: 'rejected', lastError: 'refused'},
    ]);
  },
);

test('a rejected item is not sent again by itself', async () => {
  failUploads(400, {count: 1});
  await queueChange(app, 'a');

  await app.clock.advance(HOUR_MS);
  await reconnectPhone(app);

  expect(countUploadRequests(app)).toBe(1);
});

test.each([408, 429])('status %d is retried', async status => {
  failUploads(status, {count: 1});
  await queueChange(app, 'a');

  await app.clock.advance(30 * SECOND_MS);

  expect(getAppliedIds(app)).toEqual(['a']);
});

test.each([
  [89, []],
  [90, ['a', 'b']],
])(
  '%d s after Retry-After: 90 the uploaded records are %j',
  async (elapsedS, expected) => {
    failUploads(429, {count: 1, headers: {'retry-after': '90'}});
    await queueChange(app, 'a');
    await queueChange(app, 'b');

    await app.clock.advance(elapsedS * SECOND_MS);

    expect(getAppliedIds(app)).toEqual(expected);
  },
);

test('status 401 pauses the outbox', async () => {
  app.server.accounts.revokeUserTokens(app.user.id);
  await queueChange(app, 'a');

  await app.clock.advance(HOUR_MS);

  expect(countUploadRequests(app)).toBe(1);
});

test('a long outbox pauses after 5 consecutive failures', async () => {
  app.phone.network.setOnline(false);
  for (let index = 0; index < 20; index++) {
    await queueChange(app, `record-${index}`);
  }
  failUploads(503);

  await reconnectPhone(app);

  expect(countUploadRequests(app)).toBe(5);
});

test('an acknowledgement that cannot be stored is repeated when the disk has space', async () => {
  app.phone.network.setOnline(false);
  await queueChange(app, 'a');
  app.phone.disk.setFull(true);
  await reconnectPhone(app);

  app.phone.disk.setFull(false);
  await app.clock.advance(30 * SECOND_MS);

  expect(await getOutboxCounts(app)).toEqual({pendingCount: 0, failedCount: 0});
});

test('a disk that stays full limits repeated uploads to one per 5 minutes', async () => {
  app.phone.network.setOnline(false);
  await queueChange(app, 'a');
  app.phone.databases.statements.subscribe(sql => {
    if (sql.startsWith('DELETE')) {
      throw new StorageFullError('database or disk is full');
    }
  });
  await reconnectPhone(app);
  await app.clock.advance(5 * MINUTE_MS);
  const initialRequestCount = countUploadRequests(app);

  await app.clock.advance(HOUR_MS);

  expect(countUploadRequests(app) - initialRequestCount).toBe(12);
});
