import { act, screen, waitFor } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../services/api/client';
import { RECOVERY_INTERVAL_MS } from '../../hooks/useSpendRecovery';
import { startSession } from '../../state/session';
import { failConnection, neverRespond, refuseWith } from '../support/fakeApi';
import { createFakeStorage, TEST_SESSION } from '../support/fakeServices';
import {
  COMPLETED_RESOLUTION,
  renderSpend,
  RESOLVE_ROUTE,
  SPEND_ROUTE,
  TICKET,
  VOID_RESOLUTION,
} from './renderSpend';

const STORAGE_KEY = 'fantail.pendingSpend.player-1';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function buyWith(spendHandler, resolveHandler) {
  const api = { [SPEND_ROUTE]: spendHandler, [RESOLVE_ROUTE]: resolveHandler };
  const app = await renderSpend({ api });
  await app.pressButton('Buy');
  return app;
}

async function buyWithUnknownOutcome() {
  const app = await buyWith(failConnection, failConnection);
  await screen.findByText('We’re checking what happened');
  return app;
}

async function startWithStoredKey(kind, resolution, storageKey = STORAGE_KEY) {
  const storage = createFakeStorage();
  await storage.setItem(storageKey, JSON.stringify({ idempotencyKey: 'key-1', kind }));
  return renderSpend({ services: { storage }, api: { [RESOLVE_ROUTE]: resolution } });
}

it('stores the key before the response arrives', async () => {
  const { api, services } = await buyWith(neverRespond);

  await waitFor(() => expect(api.getRequests(SPEND_ROUTE)).toHaveLength(1));

  const sentKey = api.getRequests(SPEND_ROUTE)[0].headers['idempotency-key'];
  expect(JSON.parse(await services.storage.getItem(STORAGE_KEY)).idempotencyKey).toBe(sentKey);
});

it('removes the key after a refusal', async () => {
  const { services } = await buyWith(refuseWith(409, 'draw_closed'));

  await screen.findByText('Screen error: draw_closed');

  expect(await services.storage.getItem(STORAGE_KEY)).toBeNull();
});

it('continues with the ticket when a timed-out purchase had completed', async () => {
  const { onSuccess } = await buyWith(neverRespond, COMPLETED_RESOLUTION);

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

  await waitFor(() => expect(onSuccess).toHaveBeenCalledWith(TICKET));
});

it('reports that no money moved when the key is void after a 500', async () => {
  await buyWith(refuseWith(500, 'internal_server_error'), VOID_RESOLUTION);

  expect(await screen.findByText('That didn’t go through')).toBeOnTheScreen();
});

it('does not resolve the key of a request in flight on reconnection', async () => {
  const { api, setOnline } = await buyWith(neverRespond, VOID_RESOLUTION);
  await waitFor(() => expect(api.getRequests(SPEND_ROUTE)).toHaveLength(1));

  await setOnline(false);
  await setOnline(true);

  expect(api.getRequests(RESOLVE_ROUTE)).toHaveLength(0);
});

it('retries an unresolved key until the server answers', async () => {
  const { api } = await buyWithUnknownOutcome();

  api.setHandler(RESOLVE_ROUTE, COMPLETED_RESOLUTION);
  await act(() => jest.advanceTimersByTimeAsync(RECOVERY_INTERVAL_MS));

  expect(await screen.findByText('Your ticket was bought')).toBeOnTheScreen();
  expect(api.getRequests(SPEND_ROUTE)).toHaveLength(1);
});

it('sends no second purchase while the first is unresolved', async () => {
  const { api, pressButton } = await buyWithUnknownOutcome();
  await pressButton('OK');

  await pressButton('Buy');

  await screen.findByText('We’re checking what happened');
  expect(api.getRequests(SPEND_ROUTE)).toHaveLength(1);
});

it('shows the first ticket in place of a second purchase', async () => {
  const { api, pressButton } = await buyWithUnknownOutcome();
  await pressButton('OK');
  api.setHandler(RESOLVE_ROUTE, COMPLETED_RESOLUTION);

  await pressButton('Buy');

  await screen.findByText('Your ticket was bought');
  expect(api.getRequests(SPEND_ROUTE)).toHaveLength(1);
});

it('opens Sign in above the current screen after a 401', async () => {
  const { navigation } = await buyWith(refuseWith(401, 'unauthorized'));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SignIn'));

  const routeNames = navigation.getRootState().routes.map(({ name }) => name);
  expect(routeNames).toEqual(['Start', 'Spend', 'SignIn']);
});

it('resolves the key at the sign-in that follows a 401', async () => {
  const { navigation } = await buyWith(refuseWith(401, 'unauthorized'), VOID_RESOLUTION);
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SignIn'));

  act(() => startSession(TEST_SESSION));

  expect(await screen.findByText('Your ticket purchase didn’t go through')).toBeOnTheScreen();
});

it('shows the outcome to a player who left the screen during the request', async () => {
  let sendResponse;
  const respondLater = () => new Promise((resolve) => (sendResponse = resolve));
  const { api, navigation } = await buyWith(respondLater, COMPLETED_RESOLUTION);
  await waitFor(() => expect(api.getRequests(SPEND_ROUTE)).toHaveLength(1));

  act(() => navigation.goBack());
  await act(async () => sendResponse(TICKET));

  expect(await screen.findByText('Your ticket was bought')).toBeOnTheScreen();
});

describe('after a restart', () => {
  it.each([
    ['instant', { instantPlay: { id: 'play-1', stakeCents: 200 } }, 'Your instant game is ready'],
    ['topup', { transaction: { status: 'done', amountCents: 2000 } }, 'Your top-up went through'],
    ['topup', { transaction: { status: 'pending', amountCents: 2000 } }, /top-up is on its way/],
    ['topup', { transaction: { status: 'failed', amountCents: 2000 } }, /didn’t go through/],
    ['withdrawal', { transaction: { status: 'pending', amountCents: -2000 } }, /for \$20\.00/],
  ])('reports a %s resolved as %j', async (kind, fields, expectedText) => {
    await startWithStoredKey(kind, { status: 'completed', ...fields });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the recovered ticket', async () => {
    const { navigation, pressButton } = await startWithStoredKey('ticket', COMPLETED_RESOLUTION);

    await pressButton('View ticket');

    expect(navigation.getCurrentRoute().params).toEqual({ ticketId: TICKET.id });
  });

  it('removes the key once the player has seen the outcome', async () => {
    const { services, pressButton } = await startWithStoredKey('ticket', VOID_RESOLUTION);

    await pressButton('OK');

    expect(await services.storage.getItem(STORAGE_KEY)).toBeNull();
  });

  it('leaves the key of another player unresolved', async () => {
    const otherKey = 'fantail.pendingSpend.player-2';
    const { api, onSuccess, pressButton } = await startWithStoredKey('ticket', {}, otherKey);

    await pressButton('Buy');

    await waitFor(() => expect(onSuccess).toHaveBeenCalled());
    expect(api.getRequests(RESOLVE_ROUTE)).toHaveLength(0);
  });
});
