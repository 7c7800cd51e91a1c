import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../services/adapters';

const SERVICE = 'com.goingtwice.app.session';

export const tokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    // Background tasks read the token while the device is locked, so it requires no prompt.
    await setGenericPassword('session', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
