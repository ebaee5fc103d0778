import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyValueStore} from '../KeyValueStore';

export const nativeSecureStore: KeyValueStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    // Background uploads read the value while the screen is locked.
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
