import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {TokenManager} from '../session/tokenManager';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as repeated keys without brackets.
    paramsSerializer: {indexes: null},
  });
}

function getBearerToken({headers}: InternalAxiosRequestConfig): string | undefined {
  return headers.Authorization?.toString().replace('Bearer ', '');
}

/**
 * Returns a client that adds the bearer token and retries a 401 once, after a refresh. A request
 * that outlives its session is rejected, so it is neither cached for nor repeated as the next user.
 */
export function createAuthorizedClient(apiUrl: string, tokenManager: TokenManager): AxiosInstance {
  const client = createHttpClient(apiUrl);
  const retryClient = createHttpClient(apiUrl);

  function acceptResponse(response: AxiosResponse): AxiosResponse {
    const accessToken = getBearerToken(response.config);
    if (accessToken) {
      tokenManager.assertCurrentSession(accessToken);
    }
    return response;
  }

  client.interceptors.request.use(config => {
    const accessToken = tokenManager.getAccessToken();
    if (accessToken) {
      config.headers.setAuthorization(`Bearer ${accessToken}`);
    }
    return config;
  });

  client.interceptors.response.use(acceptResponse, async (error: unknown) => {
    const config = isAxiosError(error) && error.status === 401 ? error.config : undefined;
    const rejectedToken = config && getBearerToken(config);
    if (!rejectedToken) {
      throw error;
    }
    tokenManager.assertCurrentSession(rejectedToken);
    const accessToken = await tokenManager.refreshAccessToken(rejectedToken);
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return acceptResponse(await retryClient.request(config));
  });

  return client;
}
