import {backend} from '../support/backend';

function logIn(email: string, password: string) {
  return backend.createClient().post('/auth/login', {email, password});
}

test('sign-in answers with a token and the user', async () => {
  const {email, password, user} = await backend.createAccount();

  const response = await logIn(email, password);

  expect(response.status).toBe(200);
  expect(response.data).toEqual({token: expect.any(String), user});
});

test('the token from a sign-in authenticates a request', async () => {
  const {email, password, user} = await backend.createAccount();
  const {token} = (await logIn(email, password)).data;

  const response = await backend.createClient(token).post('/licence/check');

  expect(response.data.userId).toBe(user.id);
});

test('sign-in ignores case and surrounding spaces in the e-mail', async () => {
  const {email, password} = await backend.createAccount();

  const response = await logIn(` ${email.toUpperCase()} `, password);

  expect(response.status).toBe(200);
});

test('sign-in needs no licence', async () => {
  const account = await backend.createAccount({licenceStatus: 'missing'});

  const response = await logIn(account.email, account.password);

  expect(response.status).toBe(200);
});

test('a wrong password answers 401', async () => {
  const {email} = await backend.createAccount();

  const response = await logIn(email, 'wrong-password');

  expect(response.status).toBe(401);
  expect(response.data.code).toBe('invalid_credentials');
});

test('a request without a token answers 401', async () => {
  const response = await backend.createClient().post('/licence/check');

  expect(response.status).toBe(401);
  expect(response.data.code).toBe('not_authenticated');
});

test('sign-out revokes the token', async () => {
  const {client} = await backend.createAccount();
  await client.post('/auth/logout');

  const response = await client.post('/licence/check');

  expect(response.status).toBe(401);
  expect(response.data.code).toBe('invalid_token');
});

test("sign-out keeps the user's other phones signed in", async () => {
  const {client, email, password} = await backend.createAccount();
  const {token} = (await logIn(email, password)).data;
  await client.post('/auth/logout');

  const response = await backend.createClient(token).post('/licence/check');

  expect(response.status).toBe(200);
});
