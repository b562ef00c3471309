import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {TokenStorage} from '@shared/types/platform';

const KEYCHAIN_SERVICE = 'com.dealwave.app.session';
const SESSION_MARKER_KEY = 'hasSession';

export function createTokenStorage(): TokenStorage {
  // The iOS keychain outlives an uninstall. This storage does not, so its marker validates the tokens.
  const markerStorage = createAsyncStorage('installation');

  return {
    async loadTokens() {
      if ((await markerStorage.getItem(SESSION_MARKER_KEY)) === null) {
        await resetGenericPassword({service: KEYCHAIN_SERVICE});
        return null;
      }
      const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
      return credentials ? JSON.parse(credentials.password) : null;
    },

    async saveTokens(tokens) {
      await setGenericPassword('session', JSON.stringify(tokens), {
        service: KEYCHAIN_SERVICE,
        // Tokens rotate while a recording runs under the lock screen, and must not enter backups.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await markerStorage.setItem(SESSION_MARKER_KEY, 'true');
    },

    async clearTokens() {
      await markerStorage.removeItem(SESSION_MARKER_KEY);
      await resetGenericPassword({service: KEYCHAIN_SERVICE});
    },
  };
}
