import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../services/services';

const SERVICE = 'app.hallway.session';
const USERNAME = 'session';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Readable while the phone is locked, and never restored to another device from a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the token for service ${SERVICE}`);
    }
  },
  async removeToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
