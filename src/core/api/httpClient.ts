import axios, {isAxiosError, type AxiosInstance} from 'axios';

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

/** Returns a client that adds the bearer token and retries a 401 once, after a refresh. */
export function createAuthorizedClient(apiUrl: string, tokenManager: TokenManager): AxiosInstance {
  const client = createHttpClient(apiUrl);
  const retryClient = createHttpClient(apiUrl);

  client.interceptors.request.use(config => {
    const accessToken = tokenManager.getAccessToken();
    if (accessToken) {
      config.headers.setAuthorization(`Bearer ${accessToken}`);
    }
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) && error.status === 401 ? error.config : undefined;
    if (!config?.headers.Authorization) {
      throw error;
    }
    const rejectedToken = String(config.headers.Authorization).replace('Bearer ', '');
    const accessToken = await tokenManager.refreshAccessToken(rejectedToken);
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return retryClient.request(config);
  });

  return client;
}
