import NetInfo from '@react-native-community/netinfo';
import {createNativeNetwork} from '../../../device/native/createNativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({isConnected});
}

test('disables the third-party reachability request', () => {
  createNativeNetwork();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test('treats an unknown connection as online', () => {
  const network = createNativeNetwork();

  emitState(null);

  expect(network.isOnline()).toBe(true);
});

test('notifies only when the connection state changes', () => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
