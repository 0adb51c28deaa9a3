import { createApiClient, REQUEST_TIMEOUT_MS } from '../../services/api/client';
import { getErrorMessage } from '../../services/api/errorMessages';
import { getServerTime } from '../../state/serverClock';
import { startSession, useSession } from '../../state/session';
import {
  API_URL,
  createFakeApi,
  failConnection,
  neverRespond,
  refuseWith,
} from '../support/fakeApi';
import { TEST_SESSION } from '../support/fakeServices';

function createClient(walletHandler) {
  const fakeApi = createFakeApi({ 'GET /wallet': walletHandler });
  return { fakeApi, api: createApiClient({ baseUrl: API_URL, fetch: fakeApi.fetch }) };
}

afterEach(() => jest.useRealTimers());

it('sends the session token as a bearer header', async () => {
  const { api, fakeApi } = createClient({});
  startSession(TEST_SESSION);

  await api.GET('/wallet');

  expect(fakeApi.getRequests('GET /wallet')[0].headers.authorization).toBe('Bearer token-1');
});

it('sends no authorization header for a guest', async () => {
  const { api, fakeApi } = createClient({});

  await api.GET('/wallet');

  expect(fakeApi.getRequests('GET /wallet')[0].headers).not.toHaveProperty('authorization');
});

it('accepts a response that is not an instance of Response, as Expo returns', async () => {
  const response = { ok: true, status: 200, headers: new Headers(), text: async () => '{"id":1}' };
  const api = createApiClient({ baseUrl: API_URL, fetch: async () => response });

  await expect(api.GET('/me')).resolves.toEqual({ id: 1 });
});

it('rejects with the code, status and details of a refusal', async () => {
  const { api } = createClient(refuseWith(402, 'insufficient_funds', { costCents: 600 }));

  await expect(api.GET('/wallet')).rejects.toMatchObject({
    code: 'insufficient_funds',
    status: 402,
    details: { costCents: 600 },
  });
});

it('rejects with server_error for a proxy error page', async () => {
  const { api } = createClient(() => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(api.GET('/wallet')).rejects.toMatchObject({ code: 'server_error', status: 502 });
});

it('rejects with timeout after 15 seconds', async () => {
  jest.useFakeTimers();
  const { api } = createClient(neverRespond);

  const outcome = api.GET('/wallet').catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'timeout', status: null });
});

it('expires the session on a 401', async () => {
  const { api } = createClient(refuseWith(401, 'unauthorized'));
  startSession(TEST_SESSION);

  await expect(api.GET('/wallet')).rejects.toMatchObject({ status: 401 });

  expect(useSession.getState()).toMatchObject({ token: null, isExpired: true });
});

it('keeps a newer session when an older token gets a 401', async () => {
  const { api } = createClient(refuseWith(401, 'unauthorized'));
  startSession(TEST_SESSION);

  const request = api.GET('/wallet');
  startSession({ ...TEST_SESSION, token: 'token-2' });
  await expect(request).rejects.toMatchObject({ status: 401 });

  expect(useSession.getState().token).toBe('token-2');
});

it('keeps the session when the server is unreachable', async () => {
  const { api } = createClient(failConnection);
  startSession(TEST_SESSION);

  await expect(api.GET('/wallet')).rejects.toMatchObject({ code: 'network_error' });

  expect(useSession.getState().token).toBe(TEST_SESSION.token);
});

it('follows the server clock in the Date header', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-01T00:00:00Z') });
  const headers = { Date: 'Sat, 16 Jan 2027 06:30:00 GMT' };
  const { api } = createClient(() => Response.json({}, { headers }));

  await api.GET('/wallet');

  expect(getServerTime()).toBe(Date.parse('2027-01-16T06:30:00Z'));
});

it('shows neither the code nor the technical message of an unknown error', () => {
  const message = getErrorMessage({ code: 'deadlock_detected', message: 'deadlock detected' });

  expect(message).toBe('Something went wrong on our side. Please try again.');
});
