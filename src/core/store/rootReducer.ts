import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, type Storage} from 'redux-persist';

import {baseApi, CACHE_PERSIST_KEY} from '../api/baseApi';
import {receivedCardsSlice} from '../applications/receivedCardsSlice';
import {reviewSlice} from '../applications/reviewSlice';
import {undoSlice} from '../applications/undoSlice';
import {recorderSlice} from '../audio/recorderSlice';
import {connectionSlice} from '../connection/connectionSlice';
import {draftsSlice} from '../drafts/draftsSlice';
import {queueSlice} from '../offlineQueue/queueSlice';
import {preferencesSlice} from '../preferences/preferencesSlice';
import {sessionSlice} from '../session/sessionSlice';
import {toastSlice} from '../toasts/toastSlice';
import {uploadsSlice} from '../uploads/uploadsSlice';
import {createCacheStorage} from './cacheStorage';
import {guardAgainstFailedRead} from './guardedStorage';

/** Raise it, and add a `migrate` step, when the shape of a persisted slice changes. */
const PERSISTED_STATE_VERSION = 1;

export function createRootReducer(storage: Storage) {
  // A timeout of 0 waits for the read, where the default would start empty after 5 s.
  const baseConfig = {version: PERSISTED_STATE_VERSION, timeout: 0};

  /** For the user's own data, which the server cannot send again. */
  function persistDurably<State>(key: string, reducer: Reducer<State>) {
    return persistReducer({...baseConfig, key, storage: guardAgainstFailedRead(storage)}, reducer);
  }

  const reducer = combineReducers({
    api: baseApi.reducer,
    session: sessionSlice.reducer,
    receivedCards: receivedCardsSlice.reducer,
    review: reviewSlice.reducer,
    connection: connectionSlice.reducer,
    toast: toastSlice.reducer,
    undo: undoSlice.reducer,
    preferences: persistDurably('preferences', preferencesSlice.reducer),
    queue: persistDurably('queue', queueSlice.reducer),
    uploads: persistDurably('uploads', uploadsSlice.reducer),
    drafts: persistDurably('drafts', draftsSlice.reducer),
    recorder: persistDurably('recorder', recorderSlice.reducer),
  });

  const cacheConfig = {
    ...baseConfig,
    key: CACHE_PERSIST_KEY,
    storage: createCacheStorage(storage),
    serialize: false,
    deserialize: false,
    whitelist: ['api', 'session', 'receivedCards', 'review'],
  };
  return persistReducer<ReturnType<typeof reducer>>(cacheConfig, reducer);
}
