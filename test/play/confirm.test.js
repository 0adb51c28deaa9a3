import { screen, waitFor } from '@testing-library/react-native';

import { buildGamesPage, buildUpcomingDraw } from '../fixtures/games';
import { buildWallet } from '../fixtures/player';
import { buildTicket } from '../fixtures/tickets';
import { refuseWith } from '../support/fakeApi';
import { renderStack } from '../support/render';

const ORDER = {
  game: 'main',
  lines: [{ numbers: [3, 9, 14, 22, 27, 35], bonus: 7 }],
  withBonus: true,
  drawCount: 2,
  drawId: 'main-2202',
};
const refuseAsClosed = refuseWith(409, 'draw_closed', { nextDraw: buildUpcomingDraw('main', 1) });

async function renderConfirm({ order, purchase = buildTicket(), ...options } = {}) {
  const stack = [
    { name: 'Tabs' },
    { name: 'Buy', params: { game: 'main' } },
    { name: 'Confirm', params: { ...ORDER, ...order } },
  ];
  const app = await renderStack(stack, {
    api: {
      'GET /games': buildGamesPage(),
      'GET /wallet': buildWallet({ balanceCents: 2000, pendingWithdrawCents: 500 }),
      'GET /tickets/{id}': buildTicket(),
      'POST /tickets': purchase,
    },
    ...options,
  });
  await screen.findByText('Total');
  return {
    ...app,
    press: async (name) => app.user.press(await screen.findByRole('button', { name })),
    getOrderedDrawIds: () => app.api.getRequests('POST /tickets').map(({ body }) => body.drawId),
  };
}

it('shows the date of each draw', async () => {
  await renderConfirm();
  expect(screen.getAllByText(/Jan, 8:00 pm$/).map((date) => date.props.children)).toEqual([
    'Wed 14 Jan, 8:00 pm',
    'Wed 21 Jan, 8:00 pm',
  ]);
});

it('shows the available balance after the purchase', async () => {
  await renderConfirm();
  expect(await screen.findByText('$12.00')).toBeOnTheScreen();
});

it('sends the order with a location fix', async () => {
  const { api, press } = await renderConfirm();
  await press('Buy for $3.00');
  await screen.findByText('Ticket bought. Good luck!');
  expect(api.getRequests('POST /tickets')[0].body).toEqual({
    ...ORDER,
    location: expect.any(Object),
  });
});

it('replaces Buy and Confirm with the ticket', async () => {
  const { navigation, press } = await renderConfirm();
  await press('Buy for $3.00');
  await screen.findByText('Ticket bought. Good luck!');
  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual([
    'Tabs',
    'TicketDetail',
  ]);
});

it('asks a guest to sign in', async () => {
  const { navigation, press } = await renderConfirm({ isSignedIn: false });
  await press('Sign in to buy');
  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});

it.each([
  [
    403,
    'weekly_limit_exceeded',
    { limitCents: 500, spentCents: 400, costCents: 300 },
    'See Safer play',
  ],
  [403, 'unverified', {}, 'Verify identity'],
  [403, 'self_excluded', {}, 'Get support'],
])('offers a way forward after %i %s', async (status, code, details, actionLabel) => {
  const { press } = await renderConfirm({ purchase: refuseWith(status, code, details) });
  await press('Buy for $3.00');
  expect(await screen.findByRole('button', { name: actionLabel })).toBeOnTheScreen();
});

it('shows an unexpected refusal beside the button', async () => {
  const { press } = await renderConfirm({ purchase: refuseWith(429, 'rate_limited') });
  await press('Buy for $3.00');
  expect(await screen.findByText(/too many tries/)).toBeOnTheScreen();
});

describe('after sales close', () => {
  it('buys nothing when the next draw is declined', async () => {
    const { getOrderedDrawIds, press } = await renderConfirm({ purchase: refuseAsClosed });
    await press('Buy for $3.00');
    await press('Not now');
    expect(getOrderedDrawIds()).toEqual(['main-2202']);
  });

  it('buys for the next draw on confirmation', async () => {
    const purchase = ({ body }) =>
      body.drawId === ORDER.drawId ? refuseAsClosed() : buildTicket();
    const { getOrderedDrawIds, press } = await renderConfirm({ purchase });
    await press('Buy for $3.00');
    await press('Buy for the next draw');
    await waitFor(() => expect(getOrderedDrawIds()).toEqual(['main-2202', 'main-2203']));
  });

  it('asks first when the app already knows of the close', async () => {
    const { getOrderedDrawIds, press } = await renderConfirm({ order: { drawId: 'main-2201' } });
    await press('Buy for $3.00');
    expect(screen.getByText('Sales for that draw have closed')).toBeOnTheScreen();
    expect(getOrderedDrawIds()).toEqual([]);
  });
});
