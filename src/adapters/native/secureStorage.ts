import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../types';

/** The library stores one password per service, so each key is a service. */
export const secureStorageAdapter: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // iOS: a backup must not restore this register's token to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a shared register has no owner to answer a biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service "${key}"`);
    }
  },

  async removeItem(key) {
    const isRemoved = await resetGenericPassword({ service: key });
    if (!isRemoved) {
      throw new Error(`resetGenericPassword failed for service "${key}"`);
    }
  },
};
