import type {Storage} from 'redux-persist';

/** redux-persist starts empty after a failed read; this stops it from overwriting the stored value. */
export function guardAgainstFailedRead(storage: Storage): Storage {
  let hasReadFailed = false;
  return {
    async getItem(key: string) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        hasReadFailed = true;
        throw error;
      }
    },
    async setItem(key: string, value: string) {
      if (!hasReadFailed) {
        await storage.setItem(key, value);
      }
    },
    removeItem: (key: string) => storage.removeItem(key),
  };
}
