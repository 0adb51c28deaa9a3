import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../fixtures/page';
import { buildPlayer, buildWallet } from '../fixtures/player';
import { buildTransaction } from '../fixtures/wallet';
import { failConnection } from '../support/fakeApi';
import { createFakeLocation, createFakeStorage } from '../support/fakeServices';
import { renderStack } from '../support/render';

const CARD_NUMBER = '4111111111111111';

function renderTopUp({ params = { amountCents: 2000 }, api, ...options } = {}) {
  return renderStack([{ name: 'Wallet' }, { name: 'TopUp', params }], {
    api: {
      'GET /wallet/transactions': buildPage([]),
      'POST /location/check': { allowed: true, reason: null },
      'POST /wallet/topup': buildTransaction(),
      ...api,
    },
    ...options,
  });
}

async function pressContinue(user) {
  await user.press(await screen.findByRole('button', { name: 'Continue to payment' }));
}

async function payByCard(user, number = CARD_NUMBER) {
  await pressContinue(user);
  fireEvent.changeText(await screen.findByLabelText('Card number'), number);
  fireEvent.changeText(screen.getByLabelText('Expiry'), '1299');
  fireEvent.changeText(screen.getByLabelText('Security code'), '737');
  fireEvent.changeText(screen.getByLabelText('Name on card'), 'Aroha Ngata');
  await user.press(screen.getByRole('button', { name: /^Pay \$/ }));
}

const waitForRoute = (navigation, name) =>
  waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name));

describe('Top up', () => {
  it('sends the typed amount and the card', async () => {
    const { user, api, navigation } = await renderTopUp();
    fireEvent.changeText(await screen.findByLabelText('Amount'), '$20.50');

    await payByCard(user);

    await waitForRoute(navigation, 'Wallet');
    expect(api.getRequests('POST /wallet/topup')[0].body).toMatchObject({
      amountCents: 2050,
      card: { number: CARD_NUMBER, expiryMonth: 12, expiryYear: 2099, securityCode: '737' },
    });
  });

  it('fills the amount from a quick amount', async () => {
    const { user } = await renderTopUp();

    await user.press(await screen.findByRole('radio', { name: '$50' }));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
  });

  it.each([
    [120, '5'],
    [1430, '14.30'],
  ])('suggests at least the minimum for a shortfall of %d cents', async (amountCents, text) => {
    await renderTopUp({ params: { amountCents } });

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue(text);
  });

  it('names the limit for an amount above it', async () => {
    const { user } = await renderTopUp();
    fireEvent.changeText(await screen.findByLabelText('Amount'), '501');

    await pressContinue(user);

    expect(await screen.findByText('The largest top-up is $500.')).toBeOnTheScreen();
  });

  it('sends nothing for a mistyped card number', async () => {
    const { user, api } = await renderTopUp();

    await payByCard(user, '4111111111111112');

    expect(await screen.findByText(/Check each digit/)).toBeOnTheScreen();
    expect(api.getRequests('POST /wallet/topup')).toHaveLength(0);
  });

  it('keeps the sheet open after a decline', async () => {
    const { user } = await renderTopUp({
      api: { 'POST /wallet/topup': buildTransaction({ status: 'failed' }) },
    });

    await payByCard(user);

    expect(await screen.findByText('Your card was declined')).toBeOnTheScreen();
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4111 1111 1111 1111');
  });

  it('explains a top-up that stays pending', async () => {
    const transaction = buildTransaction({ status: 'pending' });
    const { user } = await renderTopUp({
      api: { 'POST /wallet/topup': transaction, 'GET /wallet/transactions/{id}': transaction },
    });

    await payByCard(user);

    expect(await screen.findByText(/we’ll tell you when we do/)).toBeOnTheScreen();
  });

  it('asks before a second top-up while one is pending', async () => {
    const { user } = await renderTopUp({
      api: { 'GET /wallet': buildWallet({ pendingTopUpCents: 2000 }) },
    });

    await pressContinue(user);

    expect(await screen.findByText('You already have a top-up pending')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Card number')).toBeNull();
  });

  it('asks when a pending top-up is discovered after the sheet has opened', async () => {
    const { user, api, services } = await renderTopUp();
    await pressContinue(user);
    await screen.findByLabelText('Card number');
    api.setHandler('GET /wallet', buildWallet({ pendingTopUpCents: 2000 }));

    act(() => services.liveEvents.connection.onRefresh({ resources: ['wallet'] }));

    expect(await screen.findByText('You already have a top-up pending')).toBeOnTheScreen();
  });

  it('opens the location gate before the card sheet without permission', async () => {
    const location = createFakeLocation({ getPermission: async () => 'denied' });
    const { user, navigation } = await renderTopUp({ services: { location } });

    await pressContinue(user);

    await waitForRoute(navigation, 'LocationGate');
  });

  it('opens the location gate before the card sheet outside New Zealand', async () => {
    const { user, navigation } = await renderTopUp({
      api: { 'POST /location/check': { allowed: false, reason: 'outside_new_zealand' } },
    });

    await pressContinue(user);

    await waitForRoute(navigation, 'LocationGate');
  });

  it('stays at the amount when the location check is unreachable', async () => {
    const { user } = await renderTopUp({ api: { 'POST /location/check': failConnection } });

    await pressContinue(user);

    expect(await screen.findByText(/We couldn’t reach Fantail/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Card number')).toBeNull();
  });

  it('stores no card details while the outcome is unknown', async () => {
    const storage = createFakeStorage();
    const setItem = jest.spyOn(storage, 'setItem');
    const { user } = await renderTopUp({
      services: { storage },
      api: {
        'POST /wallet/topup': failConnection,
        'POST /idempotency-keys/{key}/resolve': failConnection,
      },
    });

    await payByCard(user);

    await screen.findByText('We’re checking what happened');
    expect(setItem).toHaveBeenCalled();
    expect(JSON.stringify(setItem.mock.calls)).not.toMatch(/4111 ?1111/);
  });

  it('is blocked offline', async () => {
    const { setOnline } = await renderTopUp();
    const button = await screen.findByRole('button', { name: 'Continue to payment' });

    await setOnline(false);

    expect(button).toBeDisabled();
  });

  it.each([
    ['You’re taking a break', { 'GET /me': buildPlayer({ status: 'selfExcluded' }) }],
    ['Verify your identity first', { 'GET /me': buildPlayer({ verified: false }) }],
    [
      'Payments aren’t available right now',
      { 'GET /wallet': buildWallet({ paymentsAvailable: false }) },
    ],
  ])('shows “%s” instead of the form', async (title, api) => {
    await renderTopUp({ api });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});
