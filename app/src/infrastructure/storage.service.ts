import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { StoredText, TokenVault } from '../domain';

const KEYCHAIN_ITEM = { service: 'com.noonwatt.app.session' };

export const tokenVault: TokenVault = {
  async read() {
    const item = await getGenericPassword(KEYCHAIN_ITEM);
    return item ? item.password : null;
  },
  async write(text) {
    await setGenericPassword('session', text, {
      ...KEYCHAIN_ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};

const storage = createAsyncStorage('noonwatt');

export const preferences: StoredText = {
  read: () => storage.getItem('preferences'),
  write: text => storage.setItem('preferences', text),
};
