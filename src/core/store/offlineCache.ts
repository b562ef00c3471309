import type {Middleware} from '@reduxjs/toolkit';

import {baseApi, CACHE_LIFETIME_SEC} from '../api/baseApi';

export type ApiState = ReturnType<typeof baseApi.reducer>;
type CacheEntry = ApiState['queries'][string];

/** Results of `search…` endpoints are one per keystroke, so they are not kept. */
export function isUsefulOffline(entry: CacheEntry): boolean {
  return entry?.data !== undefined && !entry.endpointName?.startsWith('search');
}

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
