import {isAxiosError, type AxiosInstance} from 'axios';

import type {SessionTokens, TokenStorage} from '@shared/types/platform';

import type {ApiError} from '../api/errors';

const SIGNED_OUT_ERROR: ApiError = {status: 401, code: 'unauthorized'};

export interface TokenManager {
  /** Resolves to whether stored tokens were found. */
  restoreTokens(): Promise<boolean>;
  setTokens(tokens: SessionTokens | null): Promise<void>;
  getAccessToken(): string | undefined;
  /** Throws a 401 `ApiError` when `accessToken` belongs to a session that has since ended. */
  assertCurrentSession(accessToken: string): void;
  /** Resolves to a token newer than `rejectedToken`. Concurrent callers share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

interface TokenManagerOptions {
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  onSessionRejected: () => void;
}

export function createTokenManager({
  httpClient,
  tokenStorage,
  onSessionRejected,
}: TokenManagerOptions): TokenManager {
  let tokens: SessionTokens | null = null;
  const rotatedAccessTokens = new Set<string>();
  let pendingRefresh: Promise<void> | null = null;

  async function storeTokens(nextTokens: SessionTokens | null): Promise<void> {
    tokens = nextTokens;
    await (nextTokens ? tokenStorage.saveTokens(nextTokens) : tokenStorage.clearTokens());
  }

  /** Resolves to null only when the server rejects `refreshToken`; other failures throw. */
  async function requestTokens(refreshToken: string): Promise<SessionTokens | null> {
    try {
      return (await httpClient.post<SessionTokens>('/auth/refresh', {refreshToken})).data;
    } catch (error) {
      if (isAxiosError(error) && error.status === 401) {
        return null;
      }
      throw error;
    }
  }

  async function rotateTokens(expiredTokens: SessionTokens): Promise<void> {
    const nextTokens = await requestTokens(expiredTokens.refreshToken);
    const hasSessionChanged = tokens !== expiredTokens;
    if (hasSessionChanged) {
      throw SIGNED_OUT_ERROR;
    }
    rotatedAccessTokens.add(expiredTokens.accessToken);
    await storeTokens(nextTokens);
    if (nextTokens === null) {
      onSessionRejected();
    }
  }

  return {
    setTokens(nextTokens) {
      rotatedAccessTokens.clear();
      return storeTokens(nextTokens);
    },

    getAccessToken: () => tokens?.accessToken,

    assertCurrentSession(accessToken) {
      const isKnown = tokens?.accessToken === accessToken || rotatedAccessTokens.has(accessToken);
      if (tokens === null || !isKnown) {
        throw SIGNED_OUT_ERROR;
      }
    },

    async restoreTokens() {
      tokens = await tokenStorage.loadTokens();
      return tokens !== null;
    },

    async refreshAccessToken(rejectedToken) {
      if (tokens?.accessToken === rejectedToken) {
        pendingRefresh ??= rotateTokens(tokens).finally(() => {
          pendingRefresh = null;
        });
        await pendingRefresh;
      }
      if (tokens === null) {
        throw SIGNED_OUT_ERROR;
      }
      return tokens.accessToken;
    },
  };
}
