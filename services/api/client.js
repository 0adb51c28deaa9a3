import createClient from 'openapi-fetch';
import { syncServerClock } from '../../state/serverClock';
import { expireSession, useSession } from '../../state/session';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

function createResponseError(response, body) {
  const { status } = response;
  // A proxy's error page is not in the API's error shape.
  if (typeof body?.code !== 'string') {
    return new ApiError({ code: 'server_error', message: `HTTP ${status} without a code`, status });
  }
  return new ApiError({ code: body.code, message: body.message, details: body.details, status });
}

/**
 * Returns a client whose methods take openapi-fetch's `(path, { params, body })`, resolve with the
 * response body and reject with an `ApiError`.
 */
export function createApiClient({ baseUrl, fetch }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl, fetch });

  async function sendWithTimeout(method, path, options) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request(method, path, { ...options, signal: controller.signal });
    } catch (cause) {
      const code = controller.signal.aborted ? 'timeout' : 'network_error';
      throw new ApiError({ code, message: `${method} ${path} failed: ${code}`, cause });
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendRequest(method, path, options = {}) {
    const { token } = useSession.getState();
    const headers = { ...options.headers, Authorization: token ? `Bearer ${token}` : null };
    const { data, error, response } = await sendWithTimeout(method, path, { ...options, headers });
    syncServerClock(response.headers.get('Date'));
    if (response.ok) return data ?? null;
    if (response.status === 401) expireSession(token);
    throw createResponseError(response, error);
  }

  return {
    GET: (path, options) => sendRequest('GET', path, options),
    POST: (path, options) => sendRequest('POST', path, options),
    PUT: (path, options) => sendRequest('PUT', path, options),
    PATCH: (path, options) => sendRequest('PATCH', path, options),
    DELETE: (path, options) => sendRequest('DELETE', path, options),
  };
}
