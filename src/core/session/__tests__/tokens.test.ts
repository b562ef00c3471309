import range from 'lodash-es/range';
import {HttpResponse} from 'msw';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {startRuntime} from '@testing/runtime';

import {selectUser} from '../sessionSlice';

const ROTATED_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};

/** Sends requests whose access token has expired, and waits for all of them to settle. */
async function sendExpiredRequests(requestCount) {
  stubApi('GET /health', ({headers}) =>
    headers.get('authorization') === 'Bearer access-2'
      ? {status: 'ok'}
      : buildErrorResponse(401, 'unauthorized'),
  );
  const runtime = await startRuntime();
  const results = await Promise.allSettled(
    range(requestCount).map(() => runtime.services.httpClient.get('/health')),
  );
  return {...runtime, results};
}

it('refreshes once for five concurrent 401 responses', async () => {
  const refreshRequests = stubApi('POST /auth/refresh', ROTATED_TOKENS);

  await sendExpiredRequests(5);

  expect(refreshRequests).toHaveLength(1);
});

it('repeats the request with the new token', async () => {
  stubApi('POST /auth/refresh', ROTATED_TOKENS);

  const {results} = await sendExpiredRequests(1);

  expect(results[0].value.data).toEqual({status: 'ok'});
});

it('stores the rotated tokens', async () => {
  stubApi('POST /auth/refresh', ROTATED_TOKENS);

  const {platform} = await sendExpiredRequests(1);

  expect(await platform.tokenStorage.loadTokens()).toEqual(ROTATED_TOKENS);
});

it('signs out when the refresh token is rejected', async () => {
  stubApi('POST /auth/refresh', buildErrorResponse(401, 'unauthorized'));

  const {store} = await sendExpiredRequests(1);

  expect(selectUser(store.getState())).toBeNull();
});

it('deletes downloaded documents when the session ends', async () => {
  stubApi('POST /auth/refresh', buildErrorResponse(401, 'unauthorized'));

  const {platform} = await sendExpiredRequests(1);

  expect(platform.files.deleteDownloads).toHaveBeenCalled();
});

it.each([
  ['a network error', () => HttpResponse.error()],
  ['a server error', () => buildErrorResponse(503, 'internal_error')],
])('stays signed in when the refresh ends in %s', async (_name, reply) => {
  stubApi('POST /auth/refresh', reply);

  const {store} = await sendExpiredRequests(1);

  expect(selectUser(store.getState())).not.toBeNull();
});

describe('a request that outlives its session', () => {
  /** Another user signs in before the server answers with `reply`. */
  async function sendOutlivingRequest(reply) {
    const {services} = await startRuntime();
    const requests = stubApi('GET /health', async () => {
      await services.tokenManager.setTokens({accessToken: 'other', refreshToken: 'other'});
      return reply;
    });
    const [result] = await Promise.allSettled([services.httpClient.get('/health')]);
    return {requests, result};
  }

  it('does not deliver its response', async () => {
    const {result} = await sendOutlivingRequest({status: 'ok'});

    expect(result.reason).toMatchObject({status: 401});
  });

  it('is not repeated as the next user', async () => {
    const {requests} = await sendOutlivingRequest(buildErrorResponse(401, 'unauthorized'));

    expect(requests).toHaveLength(1);
  });
});
