import NetInfo from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';

import {baseApi} from '@core/api/baseApi';
import {createAppRuntime} from '@core/store/createAppRuntime';

import {API_URL, stubApi} from './apiServer';
import {buildFund, buildUser, COLLEAGUE} from './builders';
import {createFakePlatform} from './fakePlatform';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach(stopRuntime => stopRuntime()));

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

/**
 * Starts the real store, offline queue and socket client, signed in as `profile` unless it is null.
 * Passing the `storage` of a stopped runtime simulates a restart of the app.
 */
export async function startRuntime({
  profile = buildUser(),
  storage = createMemoryStorage(),
  platformOverrides = {},
} = {}) {
  if (profile) {
    stubApi('GET /me', profile);
    stubApi('GET /fund', buildFund([profile, COLLEAGUE]));
  }
  const tokens = profile && {accessToken: 'access-1', refreshToken: 'refresh-1'};
  const platform = {...createFakePlatform(tokens), ...platformOverrides};
  const runtime = await createAppRuntime({apiUrl: API_URL, platform, storage});
  const stopRuntime = runtime.startBackgroundTasks();
  // The reset clears the cache's week-long expiry timers, which would keep Jest alive.
  stopFunctions.push(stopRuntime, () => runtime.store.dispatch(baseApi.util.resetApiState()));
  return {...runtime, platform, storage, stopRuntime};
}

export async function setNetworkConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({isConnected}));
}
