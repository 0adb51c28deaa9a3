import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useServerClock } from '../../state/serverClock';
import { HOUR_MS } from '../../utils/time';
import { refuseWith } from '../support/fakeApi';
import { createFakeLocation } from '../support/fakeServices';
import { renderSpend, SPEND_ROUTE, TICKET } from './renderSpend';

const SHORTFALL = { costCents: 1500, availableCents: 100, shortfallCents: 1400 };

describe('sending', () => {
  it('passes the response to onSuccess', async () => {
    const { pressButton, onSuccess } = await renderSpend();

    await pressButton('Buy');

    await waitFor(() => expect(onSuccess).toHaveBeenCalledWith(TICKET));
  });

  it('sends one request for a double tap', async () => {
    const { api, onSuccess } = await renderSpend();
    const button = screen.getByRole('button', { name: 'Buy' });

    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(onSuccess).toHaveBeenCalled());
    expect(api.getRequests(SPEND_ROUTE)).toHaveLength(1);
  });

  it('uses a new key and a new fix for each request', async () => {
    const { api, services, pressButton, onSuccess } = await renderSpend();
    await pressButton('Buy');
    await screen.findByRole('button', { name: 'Buy', busy: false });

    await pressButton('Buy');

    await waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(2));
    const keys = api.getRequests(SPEND_ROUTE).map(({ headers }) => headers['idempotency-key']);
    expect(new Set(keys).size).toBe(2);
    expect(services.location.getFix).toHaveBeenCalledTimes(2);
  });

  it('dates the fix by the server clock', async () => {
    useServerClock.setState({ offsetMs: HOUR_MS });
    const { api, pressButton, onSuccess } = await renderSpend();

    await pressButton('Buy');

    await waitFor(() => expect(onSuccess).toHaveBeenCalled());
    const { fixTimestamp } = api.getRequests(SPEND_ROUTE)[0].body.location;
    expect((Date.parse(fixTimestamp) - Date.now()) / HOUR_MS).toBeCloseTo(1, 1);
  });

  it('takes no fix for a withdrawal', async () => {
    const { services, pressButton, onSuccess } = await renderSpend({ kind: 'withdrawal' });

    await pressButton('Buy');

    await waitFor(() => expect(onSuccess).toHaveBeenCalled());
    expect(services.location.getFix).not.toHaveBeenCalled();
  });

  it('sends nothing when the player leaves before the fix arrives', async () => {
    let deliverFix;
    const getFix = () => new Promise((resolve) => (deliverFix = resolve));
    const location = createFakeLocation({ getFix });
    const { api, navigation, pressButton } = await renderSpend({ services: { location } });
    await pressButton('Buy');

    act(() => navigation.goBack());
    await act(async () => deliverFix({ lat: -41, lng: 174, timestamp: Date.now() }));

    expect(api.getRequests(SPEND_ROUTE)).toHaveLength(0);
  });

  it('opens Sign in for a guest', async () => {
    const { navigation, pressButton } = await renderSpend({ isSignedIn: false });

    await pressButton('Buy');

    expect(navigation.getCurrentRoute().name).toBe('SignIn');
  });

  it('sends nothing offline, nor on reconnection', async () => {
    const { api, pressButton, setOnline } = await renderSpend({ isOnline: false });
    await pressButton('Buy');
    await screen.findByText('You’re offline');

    await setOnline(true);

    expect(api.getRequests(SPEND_ROUTE)).toHaveLength(0);
  });
});

describe('refusals', () => {
  async function renderRefusal(status, code, details, options) {
    const api = { [SPEND_ROUTE]: refuseWith(status, code, details) };
    const app = await renderSpend({ api, ...options });
    await app.pressButton('Buy');
    return app;
  }

  it('shows the cost, the available funds and the shortfall', async () => {
    await renderRefusal(402, 'insufficient_funds', SHORTFALL);

    expect(await screen.findByText('$15.00')).toBeOnTheScreen();
    expect(screen.getByText('$1.00')).toBeOnTheScreen();
    expect(screen.getByText('$14.00')).toBeOnTheScreen();
  });

  it('opens Top up with the shortfall', async () => {
    const { navigation, pressButton } = await renderRefusal(402, 'insufficient_funds', SHORTFALL);

    await pressButton('Top up');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TopUp',
      params: { amountCents: 1400 },
    });
  });

  it.each([
    ['weekly_limit_exceeded', { limitCents: 5000, spentCents: 4800, costCents: 600 }, '$2.00'],
    ['unverified', {}, 'Verify your identity first'],
    ['self_excluded', { selfExcludedUntil: '2027-07-10T13:00:00Z' }, /until 11 Jul 2027/],
    ['sales_suspended', {}, 'Sales are paused'],
  ])('explains %s', async (code, details, expectedText) => {
    await renderRefusal(403, code, details);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves draw_closed to the screen', async () => {
    await renderRefusal(409, 'draw_closed');

    expect(await screen.findByText('Screen error: draw_closed')).toBeOnTheScreen();
  });

  it('leaves the insufficient funds of a withdrawal to the screen', async () => {
    await renderRefusal(402, 'insufficient_funds', SHORTFALL, { kind: 'withdrawal' });

    expect(await screen.findByText('Screen error: insufficient_funds')).toBeOnTheScreen();
  });
});
