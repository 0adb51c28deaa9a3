import { screen } from '@testing-library/react-native';

import { buildGame, buildGamesPage } from '../fixtures/games';
import { buildWallet } from '../fixtures/player';
import { failConnection, neverRespond } from '../support/fakeApi';
import { renderApp } from '../support/render';

function renderHome({ api, ...options } = {}) {
  return renderApp({ api: { 'GET /games': buildGamesPage(), ...api }, ...options });
}

it.each(['$17 million', '$1 million', '$400,000', '$250,000', '$100,000'])(
  'shows the top prize of %s',
  async (amount) => {
    await renderHome();
    expect(await screen.findByText(amount)).toBeOnTheScreen();
  },
);

it('says that an unpublished jackpot is to be announced', async () => {
  const nextDraw = { ...buildGame('bonus').nextDraw, jackpotCents: null };
  await renderHome({ api: { 'GET /games': buildGamesPage({ bonus: { nextDraw } }) } });
  expect(await screen.findByText('To be announced')).toBeOnTheScreen();
});

it('says that a suspended game is paused', async () => {
  await renderHome({ api: { 'GET /games': buildGamesPage({ keno: { salesSuspended: true } }) } });
  expect(await screen.findByText('Sales paused')).toBeOnTheScreen();
});

it('shows the latest Big Six numbers in drawn order', async () => {
  await renderHome();
  expect(
    await screen.findByLabelText('Winning numbers: 22, 3, 40, 14, 31, 9. Extra 18. Bonus Ball 7'),
  ).toBeOnTheScreen();
});

it('shows the balance that is available to play', async () => {
  await renderHome({
    api: {
      'GET /wallet': buildWallet({ balanceCents: 6250, pendingWithdrawCents: 2000 }),
    },
  });
  expect(await screen.findByRole('button', { name: 'Wallet, $42.50' })).toBeOnTheScreen();
});

it('shows no amount when the balance fails to load', async () => {
  await renderHome({ api: { 'GET /wallet': failConnection } });
  await screen.findByText('$17 million');
  expect(screen.getByRole('button', { name: 'Wallet' })).toBeOnTheScreen();
});

it('offers a guest Sign in', async () => {
  await renderHome({ isSignedIn: false });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows a skeleton while the games load', async () => {
  await renderHome({ api: { 'GET /games': neverRespond } });
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the games on retry after a failure', async () => {
  const { api, user } = await renderHome({ api: { 'GET /games': failConnection } });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setHandler('GET /games', buildGamesPage());
  await user.press(retryButton);
  expect(await screen.findByText('$17 million')).toBeOnTheScreen();
});

it('keeps the games on screen with a timestamp while offline', async () => {
  const { setOnline } = await renderHome();
  await screen.findByText('$17 million');
  await setOnline(false);
  expect(screen.getByText(/^Last updated /)).toBeOnTheScreen();
  expect(screen.getByText('$17 million')).toBeOnTheScreen();
});

it('opens a game through the chooser', async () => {
  const { navigation, user } = await renderHome();
  await screen.findByText('$17 million');
  await user.press(screen.getByRole('button', { name: 'Buy' }));
  await user.press(await screen.findByText('Get close to a 6-digit number'));
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Buy', params: { game: 'target' } });
});
