import {QueryStatus} from '@reduxjs/toolkit/query';
import pickBy from 'lodash-es/pickBy';
import sortBy from 'lodash-es/sortBy';
import {shallowEqual} from 'react-redux';
import type {Storage} from 'redux-persist';

import {isUsefulOffline, type ApiState} from './offlineCache';

// Android cannot read back a stored value of about 2 MB.
const MAX_PERSISTED_LENGTH = 800_000;

const lengthByResult = new WeakMap<object, number>();

function measureResult(result: unknown): number {
  if (typeof result !== 'object' || result === null) {
    return String(result).length;
  }
  const length = lengthByResult.get(result) ?? JSON.stringify(result).length;
  lengthByResult.set(result, length);
  return length;
}

/** Returns the most recently fetched of `queries` that fit `MAX_PERSISTED_LENGTH`. */
function selectNewestQueries(queries: ApiState['queries']): Record<string, unknown> {
  const entries = sortBy(Object.entries(queries), ([, entry]) => -(entry?.fulfilledTimeStamp ?? 0));
  const newestQueries: Record<string, unknown> = {};
  let remainingLength = MAX_PERSISTED_LENGTH;
  for (const [key, entry] of entries) {
    const length =
      measureResult(entry?.data) + JSON.stringify([key, {...entry, data: null}]).length;
    if (length <= remainingLength) {
      // RTK Query skips an entry that was persisted during a refetch unless it reads as fulfilled.
      newestQueries[key] = {...entry, status: QueryStatus.fulfilled, error: undefined};
      remainingLength -= length;
    }
  }
  return newestQueries;
}

/**
 * Serializes the cached slices for redux-persist, and only when a result or slice has changed.
 * RTK Query's state also changes on every request and subscription, which would stall gestures.
 */
export function createCacheStorage(storage: Storage): Storage {
  let storedContents: unknown[] = [];

  return {
    getItem: async (key: string) => JSON.parse((await storage.getItem(key)) ?? 'null'),

    async setItem(key: string, {api, ...slices}: {api?: ApiState}) {
      const queries = pickBy(api?.queries, isUsefulOffline);
      const results = Object.values(queries).map(entry => entry?.data);
      const contents = [...Object.values(slices), ...results];
      if (shallowEqual(contents, storedContents)) {
        return;
      }
      storedContents = contents;
      const storedApi = {
        queries: selectNewestQueries(queries),
        mutations: {},
        provided: {tags: {}, keys: {}},
      };
      await storage.setItem(key, JSON.stringify({...slices, api: storedApi}));
    },

    removeItem: (key: string) => storage.removeItem(key),
  };
}
