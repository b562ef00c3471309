import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {TokenStorage} from '@shared/types/platform';

const KEYCHAIN_SERVICE = 'com.dealwave.app.session';

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    await setGenericPassword('session', JSON.stringify(tokens), {
      service: KEYCHAIN_SERVICE,
      // Tokens rotate while a recording runs under the lock screen, and must not enter backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearTokens() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
