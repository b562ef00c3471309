import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';

import {serverReachabilityChanged} from '../connection/connectionSlice';
import type {AppServices} from '../store/services';
import {isConnectionError, toApiError, type ApiError} from './errors';

export const CACHE_PERSIST_KEY = 'cache';
export const CACHE_LIFETIME_SEC = 7 * 24 * 60 * 60;

interface RequestArguments {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
}

const sendRequest: BaseQueryFn<RequestArguments, unknown, ApiError> = async (
  {url, method, body, params},
  {dispatch, extra},
) => {
  // RTK Query does not type the thunk's extra argument.
  const {httpClient} = extra as AppServices;
  try {
    const response = await httpClient.request<unknown>({url, method, params, data: body});
    dispatch(serverReachabilityChanged(true));
    return {data: response.data};
  } catch (cause) {
    const error = toApiError(cause);
    dispatch(serverReachabilityChanged(!isConnectionError(error)));
    return {error};
  }
};

/** `generated.ts` injects the endpoints into this API. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  keepUnusedDataFor: CACHE_LIFETIME_SEC,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action) {
    if (action.type === REHYDRATE && action.key === CACHE_PERSIST_KEY) {
      // The payload is this API's own state, as `createCacheStorage` wrote it.
      return (action.payload as {api?: never} | undefined)?.api;
    }
  },
});
