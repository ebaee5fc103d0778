import * as Keychain from 'react-native-keychain';
import {nativeSecureStore} from '../../../device/native/nativeSecureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const getGenericPassword = Keychain.getGenericPassword as jest.Mock;

test('stores a value that stays readable while the screen is locked', async () => {
  await nativeSecureStore.setItem('token', 'value');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('token', 'value', {
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test.each([
  [{password: 'value'}, 'value'],
  [false, null],
])('reads the entry %j as %j', async (entry, expected) => {
  getGenericPassword.mockResolvedValue(entry);

  expect(await nativeSecureStore.getItem('token')).toBe(expected);
});

test('rejects a read before the first unlock instead of returning null', async () => {
  getGenericPassword.mockRejectedValue(new Error('Interaction not allowed'));

  await expect(nativeSecureStore.getItem('token')).rejects.toThrow();
});

test('removes the entry of the given key', async () => {
  await nativeSecureStore.removeItem('token');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'token',
  });
});
