import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../services/adapters';

const SESSION_SERVICE = 'com.goingtwice.app.session';
const SIGNED_OUT_SERVICE = 'com.goingtwice.app.signed-out-sessions-v1';

async function readSecret(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  // Background tasks read the secret while the device is locked, so it requires no prompt.
  await setGenericPassword('session', secret, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export const tokenStore: TokenStore = {
  readToken: () => readSecret(SESSION_SERVICE),
  writeToken: token => writeSecret(SESSION_SERVICE, token),

  async clearToken() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },

  readSignedOutTokens: async () =>
    JSON.parse((await readSecret(SIGNED_OUT_SERVICE)) ?? '[]'),
  writeSignedOutTokens: tokens =>
    writeSecret(SIGNED_OUT_SERVICE, JSON.stringify(tokens)),
};
