import type {Middleware} from '@reduxjs/toolkit';
import {QueryStatus} from '@reduxjs/toolkit/query';
import sortBy from 'lodash-es/sortBy';
import {createTransform} from 'redux-persist';

import {baseApi, CACHE_LIFETIME_SEC} from '../api/baseApi';

type ApiState = ReturnType<typeof baseApi.reducer>;
type CacheEntry = ApiState['queries'][string];

// Android cannot read back a stored value of about 2 MB.
const MAX_PERSISTED_LENGTH = 800_000;

/** Results of `search…` endpoints are one per keystroke, so they are not kept. */
function isUsefulOffline(entry: CacheEntry): boolean {
  return entry?.data !== undefined && !entry.endpointName?.startsWith('search');
}

function selectPersistedQueries(queries: ApiState['queries']): Record<string, unknown> {
  const entries = Object.entries(queries).filter(([, entry]) => isUsefulOffline(entry));
  const persistedQueries: Record<string, unknown> = {};
  let remainingLength = MAX_PERSISTED_LENGTH;
  for (const [key, entry] of sortBy(
    entries,
    ([, {fulfilledTimeStamp = 0} = {}]) => -fulfilledTimeStamp,
  )) {
    const {length} = JSON.stringify(entry);
    if (length <= remainingLength) {
      // RTK Query skips an entry that was persisted during a refetch unless it reads as fulfilled.
      persistedQueries[key] = {...entry, status: QueryStatus.fulfilled, error: undefined};
      remainingLength -= length;
    }
  }
  return persistedQueries;
}

/** Persists the most recently fetched query results that fit `MAX_PERSISTED_LENGTH`. */
export const cacheTransform = createTransform(
  ({queries}: ApiState) => ({
    queries: selectPersistedQueries(queries),
    mutations: {},
    provided: {tags: {}, keys: {}},
  }),
  null,
  {whitelist: [baseApi.reducerPath]},
);

/**
 * RTK Query deletes a result without subscribers when it is invalidated or the app reconnects.
 * This keeps it readable offline; it is refetched anyway when a screen next mounts it.
 */
export const retainOfflineResults: Middleware<object, {api: ApiState}> =
  store => next => action => {
    if (baseApi.internalActions.removeQueryResult.match(action)) {
      const entry = store.getState().api.queries[action.payload.queryCacheKey];
      const ageSec = (Date.now() - (entry?.fulfilledTimeStamp ?? 0)) / 1000;
      if (isUsefulOffline(entry) && ageSec < CACHE_LIFETIME_SEC) {
        return action;
      }
    }
    return next(action);
  };
