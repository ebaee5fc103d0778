import {openNativeSocket} from '../../../device/native/openNativeSocket';

function openSocket() {
  const socket: Record<string, jest.Mock> = {
    send: jest.fn(),
    close: jest.fn(() => socket.onclose?.()),
  };
  Object.assign(globalThis, {WebSocket: jest.fn(() => socket)});
  const handlers = {onMessage: jest.fn(), onClose: jest.fn()};
  const closeSocket = openNativeSocket({
    url: 'wss://vegmeter.test/live',
    firstMessage: 'first',
    ...handlers,
  });
  return {socket, closeSocket, ...handlers};
}

test('sends firstMessage once the connection is open', () => {
  const {socket} = openSocket();

  socket.onopen();

  expect(socket.send.mock.calls).toEqual([['first']]);
});

test('passes the text of a frame to onMessage', () => {
  const {socket, onMessage} = openSocket();

  socket.onmessage({data: 'changed'});

  expect(onMessage).toHaveBeenCalledWith('changed');
});

test('calls onClose when the server closes the connection', () => {
  const {socket, onClose} = openSocket();

  socket.onclose();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes without calling onClose', () => {
  const {socket, closeSocket, onClose} = openSocket();

  closeSocket();

  expect(socket.close).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
