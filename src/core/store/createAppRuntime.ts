import {configureStore} from '@reduxjs/toolkit';
import {persistStore, type Persistor, type Storage} from 'redux-persist';

import {i18n} from '@shared/i18n';
import type {PlatformServices} from '@shared/types/platform';

import {baseApi} from '../api/baseApi';
import {createAuthorizedClient, createHttpClient} from '../api/httpClient';
import {monitorConnection} from '../connection/monitorConnection';
import {startQueueProcessor} from '../offlineQueue/queueProcessor';
import {startRealtime} from '../realtime/startRealtime';
import {endSession, restoreSession} from '../session/sessionThunks';
import {createTokenManager} from '../session/tokenManager';
import {toastShown} from '../toasts/toastSlice';
import {startUploadProcessor} from '../uploads/uploadProcessor';
import {retainOfflineResults} from './offlineCache';
import {createRootReducer} from './rootReducer';
import type {AppServices} from './services';
import type {AppStore} from './types';

interface AppRuntimeOptions {
  apiUrl: string;
  platform: PlatformServices;
  storage: Storage;
}

export interface AppRuntime {
  store: AppStore;
  services: AppServices;
  /** Starts the offline queue, uploads and WebSocket; returns the function that stops them. */
  startBackgroundTasks(): () => void;
}

/** Resolves once the persisted state and the session are restored. */
export async function createAppRuntime({
  apiUrl,
  platform,
  storage,
}: AppRuntimeOptions): Promise<AppRuntime> {
  const tokenManager = createTokenManager({
    httpClient: createHttpClient(apiUrl),
    tokenStorage: platform.tokenStorage,
    onSessionRejected() {
      store.dispatch(endSession());
      store.dispatch(toastShown({tone: 'info', message: i18n.t('errors.unauthorized')}));
    },
  });
  const httpClient = createAuthorizedClient(apiUrl, tokenManager);
  const services: AppServices = {apiUrl, httpClient, platform, tokenManager};

  const store: AppStore = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks walk the whole cache on every action, which stalls gestures.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainOfflineResults, baseApi.middleware),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const rehydratingPersistor = persistStore(store, null, () => resolve(rehydratingPersistor));
  });
  await store.dispatch(restoreSession());

  function startBackgroundTasks(): () => void {
    const stopFunctions = [
      monitorConnection(store.dispatch),
      startQueueProcessor(store, () => persistor.flush()),
      startUploadProcessor(store),
      startRealtime(store, services),
    ];
    return () => stopFunctions.forEach(stopTask => stopTask());
  }

  return {store, services, startBackgroundTasks};
}
