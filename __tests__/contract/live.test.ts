import {backend} from '../support/backend';

/** Resolves to the server's first message, or to null if it closes the socket. */
function receiveFirstMessage(token: string) {
  const {apiBaseUrl, openSocket} = backend.connection;
  return new Promise(resolve => {
    const closeSocket = openSocket({
      url: `${apiBaseUrl.replace(/^http/, 'ws')}/live`,
      firstMessage: JSON.stringify({token}),
      onMessage: message => {
        closeSocket();
        resolve(JSON.parse(message));
      },
      onClose: () => resolve(null),
    });
  });
}

test('the socket confirms a valid token', async () => {
  const {token} = await backend.createAccount();

  expect(await receiveFirstMessage(token)).toEqual({type: 'ready'});
});

test('the socket closes for an invalid token', async () => {
  expect(await receiveFirstMessage('invalid')).toBeNull();
});

test('the socket closes for a revoked licence', async () => {
  const {token} = await backend.createAccount({licenceStatus: 'revoked'});

  expect(await receiveFirstMessage(token)).toBeNull();
});
