import {backend, defineFixture} from '../support/backend';

const setLicence = defineFixture(
  'accounts.set_licence',
  (server, args: {userId: string; status: 'revoked'; reason: string}) =>
    server.accounts.setLicence(args.userId, args),
);

test.each([
  ['active', ''],
  ['expired', 'licence expired'],
  ['revoked', 'licence revoked'],
  ['missing', 'no licence'],
] as const)('the check reports status %s with 200', async (status, reason) => {
  const {client} = await backend.createAccount({licenceStatus: status});

  const response = await client.post('/licence/check');

  expect(response.status).toBe(200);
  expect(response.data).toMatchObject({status, reason});
});

test('an active licence is valid beyond the time of the check', async () => {
  const {client} = await backend.createAccount();

  const {data: licence} = await client.post('/licence/check');

  expect(Date.parse(licence.validUntil)).toBeGreaterThan(
    Date.parse(licence.lastCheckedAt),
  );
});

test('a missing licence has no end date', async () => {
  const {client} = await backend.createAccount({licenceStatus: 'missing'});

  const {data: licence} = await client.post('/licence/check');

  expect(licence.validUntil).toBeNull();
});

test("the check gives the administrator's reason for a revocation", async () => {
  const {client, user} = await backend.createAccount();
  await setLicence({userId: user.id, status: 'revoked', reason: 'Sold'});

  const {data: licence} = await client.post('/licence/check');

  expect(licence.reason).toBe('Sold');
});

test('road data answers 403 without an active licence', async () => {
  const {client} = await backend.createAccount({licenceStatus: 'expired'});

  const response = await client.get('/roaddata/areas');

  expect(response.status).toBe(403);
  expect(response.data.code).toBe('licence_required');
});

test('road data answers 403 for a licence administrator', async () => {
  const {client} = await backend.createAccount({role: 'licence_admin'});

  const response = await client.get('/roaddata/areas');

  expect(response.status).toBe(403);
  expect(response.data.code).toBe('role_not_allowed');
});
