import axios from 'axios';
import {createEnvironment} from '../../support/testApp';

function createSignedInClient() {
  const {server, clock, user} = createEnvironment();
  const token = server.accounts.issueToken(user.id);
  const client = axios.create({
    baseURL: server.connection.apiBaseUrl,
    adapter: server.connection.httpAdapter,
    headers: {Authorization: `Bearer ${token}`},
    timeout: 30_000,
  });
  return {server, clock, token, client};
}

test('a fault ends after count requests', async () => {
  const {server, client} = createSignedInClient();
  server.faults.add({type: 'status', status: 503, count: 1});

  const responses = await Promise.allSettled([
    client.post('/licence/check'),
    client.post('/licence/check'),
  ]);

  expect(responses).toMatchObject([
    {reason: {status: 503}},
    {value: {status: 200}},
  ]);
});

test('a fault with a path leaves other paths alone', async () => {
  const {server, client} = createSignedInClient();
  server.faults.add({type: 'offline', path: '/sync'});

  const response = await client.post('/licence/check');

  expect(response.status).toBe(200);
});

test('the server handles a request whose response is dropped', async () => {
  const {server, client, token} = createSignedInClient();
  server.faults.add({type: 'dropResponse'});

  await expect(client.post('/auth/logout')).rejects.toThrow('Network Error');

  expect(server.accounts.findUserByToken(token)).toBeUndefined();
});

test("a delay beyond the client's timeout fails the request", async () => {
  const {server, clock, client} = createSignedInClient();
  server.faults.add({type: 'delay', delayMs: 31_000});
  const errorCode = client.post('/licence/check').catch(error => error.code);

  await clock.advance(30_000);

  expect(await errorCode).toBe('ECONNABORTED');
});
