import {http, HttpResponse} from 'msw';
import {setupServer} from 'msw/native';

export const API_URL = 'http://api.test';

/** Answers the app's HTTP requests in process. A path without a stub is a 404. */
export const apiServer = setupServer(
  http.all(`${API_URL}/*`, () => buildErrorResponse(404, 'not_found')),
);

export function buildErrorResponse(status, code, extraFields = {}) {
  return HttpResponse.json({code, message: code, ...extraFields}, {status});
}

/**
 * Stubs a route such as 'PATCH /applications/:id' and returns the list of requests it receives.
 * `reply` is a JSON body, or a function from `{params, query, body, headers}` to a body or Response.
 */
export function stubApi(route, reply) {
  const [method, path] = route.split(' ');
  const requests = [];
  apiServer.use(
    http[method.toLowerCase()](`${API_URL}${path}`, async ({request, params}) => {
      const isJson = request.headers.get('content-type')?.includes('json');
      const received = {
        params,
        query: Object.fromEntries(new URL(request.url).searchParams),
        body: isJson ? await request.json() : undefined,
        headers: request.headers,
      };
      requests.push(received);
      const result = typeof reply === 'function' ? await reply(received) : reply;
      return result instanceof Response ? result.clone() : HttpResponse.json(result ?? null);
    }),
  );
  return requests;
}
