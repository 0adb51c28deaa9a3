import { screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../fixtures/page';
import { buildWallet } from '../fixtures/player';
import { buildPausedSubscription, buildSubscription } from '../fixtures/subscriptions';
import { buildTicket } from '../fixtures/tickets';
import { failConnection } from '../support/fakeApi';
import { createFakeLocation } from '../support/fakeServices';
import { renderScreen } from '../support/render';

const findButton = (name) => screen.findByRole('button', { name });

function renderDetail(subscription, api, options) {
  return renderScreen('SubscriptionDetail', {
    params: { subscriptionId: subscription.id },
    api: { 'GET /subscriptions/{id}': subscription, ...api },
    ...options,
  });
}

it('offers Resume after a pause', async () => {
  const { user } = await renderDetail(buildSubscription(), {
    'POST /subscriptions/{id}/pause': buildPausedSubscription(),
  });

  await user.press(await findButton('Pause'));

  expect(await findButton('Resume')).toBeOnTheScreen();
});

it('says so when a pause fails', async () => {
  const { user } = await renderDetail(buildSubscription(), {
    'POST /subscriptions/{id}/pause': failConnection,
  });

  await user.press(await findButton('Pause'));

  expect(await screen.findByText(/couldn’t reach Fantail/)).toBeOnTheScreen();
});

it('names the draw that a resumed subscription starts with', async () => {
  const { user } = await renderDetail(buildPausedSubscription(), {
    'POST /subscriptions/{id}/resume': buildSubscription(),
  });

  await user.press(await findButton('Resume'));

  expect(await screen.findByText('Resumed from Sat 16 Jan')).toBeOnTheScreen();
});

it('opens the location gate instead of resuming without permission', async () => {
  const location = createFakeLocation({ getPermission: async () => 'blocked' });
  const { user, navigation } = await renderDetail(
    buildPausedSubscription(),
    {},
    { services: { location } },
  );

  await user.press(await findButton('Resume'));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('LocationGate'));
});

it('cancels only after confirmation', async () => {
  const route = 'POST /subscriptions/{id}/cancel';
  const { user, api } = await renderDetail(buildSubscription(), {
    [route]: buildPausedSubscription({ status: 'cancelled' }),
  });

  await user.press(await findButton('Cancel subscription'));
  expect(api.getRequests(route)).toHaveLength(0);
  await user.press(await findButton('Yes, cancel it'));

  expect(await findButton('Subscribe again')).toBeOnTheScreen();
});

it('offers a top-up of the shortfall', async () => {
  const { user, navigation } = await renderDetail(
    buildSubscription({
      status: 'insufficientFunds',
      refusal: 'insufficient_funds',
      costCents: 900,
    }),
    { 'GET /wallet': buildWallet({ availableCents: 150 }) },
  );

  await user.press(await findButton('Top up'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TopUp',
    params: { amountCents: 750 },
  });
});

it.each([
  [
    buildSubscription({ refusal: 'weekly_limit_exceeded' }),
    'Your weekly limit stopped this ticket',
  ],
  [buildPausedSubscription({ refusal: 'self_excluded' }), 'Paused by your self-exclusion'],
])('says why a purchase was stopped (%#)', async (subscription, expectedText) => {
  await renderDetail(subscription);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens a ticket that the subscription bought', async () => {
  const { user, navigation } = await renderDetail(buildSubscription({ ticketCount: 1 }), {
    'GET /subscriptions/{id}/tickets': buildPage([buildTicket({ id: '81' })]),
  });

  await user.press(await findButton(/Draw 2201/));

  expect(navigation.getCurrentRoute().params).toEqual({ ticketId: '81' });
});
