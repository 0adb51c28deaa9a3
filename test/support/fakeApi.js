import { buildPlayer, buildWallet } from '../fixtures/player';

export const API_URL = 'https://api.fantail.test';

/** A handler that answers with the API's error shape. */
export function refuseWith(status, code, details = {}) {
  return () => Response.json({ code, message: `Refused with ${code}`, details }, { status });
}

/** A handler whose connection fails. */
export function failConnection() {
  throw new TypeError('Network request failed');
}

/** A handler that stays pending until the request is aborted. */
export function neverRespond({ signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

function matchesRoute(route, request) {
  const pattern = route.replace(/\{\w+\}/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(`${request.method} ${request.path}`);
}

async function describeRequest(request) {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(request.headers),
    body: isJson ? await request.json() : undefined,
    signal: request.signal,
  };
}

/**
 * Returns a `fetch` for the real API client.
 *
 * @param {Record<string, unknown>} handlers Keyed by route, such as `GET /tickets/{id}`. A value is
 *   a response body, or a function from the request to a body or a `Response`. Later routes win.
 */
export function createFakeApi(handlers = {}) {
  const requests = [];
  const routes = [
    ['GET /me', buildPlayer()],
    ['GET /wallet', buildWallet()],
    ...Object.entries(handlers),
  ];

  return {
    setHandler: (route, handler) => routes.push([route, handler]),
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request)),

    async fetch(fetchRequest) {
      const request = await describeRequest(fetchRequest);
      requests.push(request);
      const [, handler = refuseWith(501, 'no_fake_handler')] =
        routes.findLast(([route]) => matchesRoute(route, request)) ?? [];
      const result = typeof handler === 'function' ? await handler(request) : handler;
      return result instanceof Response ? result : Response.json(result ?? null);
    },
  };
}
